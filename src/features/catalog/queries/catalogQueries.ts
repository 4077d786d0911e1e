import { useRequireProAccess } from '@/features/billing';
import type { AppDatabase } from '@/infrastructure/database/appDatabase';
import { useDatabaseMutation, type Mutate } from '@/shared/hooks/useDatabaseMutation';
import { useDatabaseQuery } from '@/shared/hooks/useDatabaseQuery';

import type { Catalog } from '../domain/catalog';
import { readCatalog } from '../repositories/catalogRepository';

const CATALOG_QUERY_KEY = ['catalog'];

export function useCatalog(): Catalog {
  return useDatabaseQuery(CATALOG_QUERY_KEY, readCatalog);
}

/** A mutation of custom records. Without Pro access it opens the Paywall and writes nothing. */
export function useCatalogMutation<Input>(
  write: (database: AppDatabase, input: Input) => void,
): Mutate<Input> {
  const requireProAccess = useRequireProAccess();
  const mutate = useDatabaseMutation(write, [CATALOG_QUERY_KEY]);
  return (input, onSuccess, onRetry) => {
    if (requireProAccess('customization')) mutate(input, onSuccess, onRetry);
  };
}
