import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';

type ExclusiveMutation<Result> = Pick<
  UseMutationResult<Result>,
  'data' | 'isPending' | 'isError' | 'reset'
> & { start: () => void };

/**
 * Runs one `task` at a time and ignores a `start` during it. The system's share sheet and file
 * picker reject a second call while they are open.
 */
export function useExclusiveMutation<Result>(
  task: () => Promise<Result>,
  onError?: (retry: () => void) => void,
): ExclusiveMutation<Result> {
  // `isPending` updates after a render, which is too late for a double tap.
  const isRunningRef = useRef(false);

  const { mutate, data, isPending, isError, reset } = useMutation({
    mutationFn: (_retry: () => void) => task(),
    onError: (_error, retry) => onError?.(retry),
    onSettled: () => {
      isRunningRef.current = false;
    },
  });

  function start(): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    mutate(start);
  }

  return { start, data, isPending, isError, reset };
}
