import { readCatalog } from '@/features/catalog';
import { BACKUP_TEXT, createPickedFile } from '@tests/support/backupFixture';
import { createTestDatabase } from '@tests/support/testDatabase';

import { readBackupFile } from './readBackupFile';

test('a file over 20 MB is refused before it is read', async () => {
  const file = createPickedFile(BACKUP_TEXT, 20_000_001);

  const result = await readBackupFile(file, readCatalog(await createTestDatabase()));

  expect(result).toEqual({
    problem: 'This file is larger than 20 MB, the most that a backup can be.',
  });
  expect(file.readText).not.toHaveBeenCalled();
});

test('a file of exactly 20 MB is read', async () => {
  const file = createPickedFile(BACKUP_TEXT, 20_000_000);

  const result = await readBackupFile(file, readCatalog(await createTestDatabase()));

  expect(result).toHaveProperty('backup.version', 1);
});
