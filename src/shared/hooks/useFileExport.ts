import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { useAppServices } from '@/infrastructure/appServices';
import type { AppDatabase } from '@/infrastructure/database/appDatabase';
import { useDatabase } from '@/infrastructure/database/databaseContext';
import type { TextFile } from '@/infrastructure/files';
import { showToast } from '@/shared/ui';
import { toLocalDate } from '@/shared/utils/localDate';

type FileExport = { exportFile: () => void; isExporting: boolean };

/** Builds a file from the database and opens the share sheet. A failure shows a toast with Retry. */
export function useFileExport(
  buildFile: (database: AppDatabase, today: string) => TextFile,
): FileExport {
  const { files } = useAppServices();
  const database = useDatabase();
  // `isPending` updates after a render, which is too late for a double tap.
  const isRunningRef = useRef(false);

  const { mutate, isPending } = useMutation({
    mutationFn: async (_retry: () => void) =>
      files.shareTextFile(buildFile(database, toLocalDate(new Date()))),
    onError: (_error, retry) =>
      showToast("The file couldn't be exported. Your phone's storage may be full.", {
        label: 'Retry',
        onPress: retry,
      }),
    onSettled: () => {
      isRunningRef.current = false;
    },
  });

  function exportFile(): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    mutate(exportFile);
  }

  return { exportFile, isExporting: isPending };
}
