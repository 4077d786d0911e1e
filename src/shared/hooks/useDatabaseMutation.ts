import { useMutation, useQueryClient, type QueryKey } from '@tanstack/react-query';

import type { AppDatabase } from '@/infrastructure/database/appDatabase';
import { useDatabase } from '@/infrastructure/database/databaseContext';
import { hideToast, showToast } from '@/shared/ui';

/**
 * `onSuccess` runs after the queries have been refreshed, and only if the caller is mounted.
 * Retry writes the same `input` unless `onRetry` replaces that. A form passes its submit function,
 * so that Retry includes the edits made since the failure.
 */
export type Mutate<Input> = (input: Input, onSuccess?: () => void, onRetry?: () => void) => void;

/**
 * Returns a function that runs `write` in one transaction and then invalidates `queryKeys`.
 * A failed write changes nothing and shows a toast with Retry.
 */
export function useDatabaseMutation<Input>(
  write: (database: AppDatabase, input: Input) => void,
  queryKeys: readonly QueryKey[],
): Mutate<Input> {
  const database = useDatabase();
  const queryClient = useQueryClient();

  const { mutate, isError } = useMutation({
    mutationFn: async ({ input }: { input: Input; retry: () => void }) =>
      database.transaction((transaction) => write(transaction, input)),
    onSuccess: () =>
      Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey }))),
    onError: (_error, { retry }) =>
      showToast("That couldn't be saved. Your phone's storage may be full.", {
        label: 'Retry',
        onPress: retry,
      }),
  });

  return function runMutation(input, onSuccess, onRetry) {
    // The earlier Retry would write an outdated input over this one.
    if (isError) hideToast();
    mutate(
      { input, retry: onRetry ?? (() => runMutation(input, onSuccess, onRetry)) },
      { onSuccess: () => onSuccess?.() },
    );
  };
}
