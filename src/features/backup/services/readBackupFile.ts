import type { Catalog } from '@/features/catalog';
import type { PickedFile } from '@/infrastructure/files';

import { MAX_BACKUP_BYTES, MAX_BACKUP_MEGABYTES } from '../domain/backupFormat';
import { parseBackup, type BackupParseResult } from '../domain/parseBackup';

export async function readBackupFile(
  file: PickedFile,
  catalog: Catalog,
): Promise<BackupParseResult> {
  if (file.sizeBytes > MAX_BACKUP_BYTES) {
    return {
      problem: `This file is larger than ${MAX_BACKUP_MEGABYTES} MB, the most that a backup can be.`,
    };
  }
  return parseBackup(await file.readText(), catalog);
}
