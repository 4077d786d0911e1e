import { useAppServices } from '@/infrastructure/appServices';
import type { AppDatabase } from '@/infrastructure/database/appDatabase';
import { useDatabase } from '@/infrastructure/database/databaseContext';
import type { TextFile } from '@/infrastructure/files';
import { showToast } from '@/shared/ui';
import { toLocalDate } from '@/shared/utils/localDate';

import { useExclusiveMutation } from './useExclusiveMutation';

type FileExport = { exportFile: () => void; isExporting: boolean };

/** Builds a file from the database and opens the share sheet. A failure shows a toast with Retry. */
export function useFileExport(
  buildFile: (database: AppDatabase, today: string) => TextFile,
): FileExport {
  const { files } = useAppServices();
  const database = useDatabase();
  const { start, isPending } = useExclusiveMutation(
    async () => files.shareTextFile(buildFile(database, toLocalDate(new Date()))),
    (retry) =>
      showToast("The file couldn't be exported. Your phone's storage may be full.", {
        label: 'Retry',
        onPress: retry,
      }),
  );
  return { exportFile: start, isExporting: isPending };
}
