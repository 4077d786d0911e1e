import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import type { ReactElement } from 'react';

import { useCatalog } from '@/features/catalog';
import { useAppServices } from '@/infrastructure/appServices';
import { useExclusiveMutation } from '@/shared/hooks/useExclusiveMutation';
import { useFileExport } from '@/shared/hooks/useFileExport';
import { Button, EmptyState, Notice, PushedScreen } from '@/shared/ui';

import { ImportPreview } from '../components/ImportPreview';
import { exportBackup } from '../services/exportBackup';
import { readBackupFile } from '../services/readBackupFile';

export function BackupScreen(): ReactElement {
  const { files } = useAppServices();
  const catalog = useCatalog();
  const { exportFile, isExporting } = useFileExport((database, today) => ({
    name: `kru-corner-backup-${today}.json`,
    mimeType: 'application/json',
    content: JSON.stringify(exportBackup(database)),
  }));
  const {
    start: pickBackup,
    data: result,
    isPending,
    isError,
    reset,
  } = useExclusiveMutation(async () => {
    const file = await files.pickFile();
    return file && readBackupFile(file, catalog);
  });

  if (result && 'backup' in result) return <ImportPreview backup={result.backup} onClose={reset} />;

  const problem = isError
    ? "That file couldn't be read as text. Choose the .json file that Export backup made."
    : result?.problem;
  return (
    <PushedScreen
      title="Backup"
      footer={
        <>
          <Button label="Export backup" isBusy={isExporting} onPress={exportFile} />
          <Button label="Import backup" variant="tinted" isBusy={isPending} onPress={pickBackup} />
        </>
      }
    >
      {problem !== undefined && <Notice isError message={`${problem} Nothing was changed.`} />}
      <EmptyState
        illustration={DatabaseBackup}
        title="Keep a copy"
        message="Your training is stored only on this phone. One file holds your sessions, progress, styles, presets and settings. Pro comes back through Restore a purchase."
      />
    </PushedScreen>
  );
}
