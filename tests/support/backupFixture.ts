import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Backup } from '@/features/backup/domain/backupFormat';
import type { PickedFile } from '@/infrastructure/files';

export const BACKUP_TEXT = readFileSync(join(__dirname, '../fixtures/backup-v1.json'), 'utf8');

/** A new copy of the fixture, after `editBackup` has changed it. */
export function createBackup(editBackup: (backup: Backup) => unknown = () => undefined): Backup {
  const backup = JSON.parse(BACKUP_TEXT);
  editBackup(backup);
  return backup;
}

export function createPickedFile(text: string, sizeBytes = Buffer.byteLength(text)) {
  return {
    name: 'backup.json',
    sizeBytes,
    readText: jest.fn(async () => text),
  } satisfies PickedFile;
}
