import fc from 'fast-check';

import { insertAchievementUnlock } from '@/features/achievements';
import {
  readCatalog,
  saveCustomCombination,
  saveCustomGroup,
  saveCustomStyle,
} from '@/features/catalog';
import { insertSessions } from '@/features/history';
import { completeLevel } from '@/features/level-path';
import { updatePreferences } from '@/features/preferences';
import { saveLastConfig, savePreset } from '@/features/session-setup';
import type { AppDatabase } from '@/infrastructure/database/appDatabase';
import { createUserDataArbitrary, type UserData } from '@tests/support/backupArbitrary';
import { readAllTables } from '@tests/support/tableRows';
import { createTestDatabase } from '@tests/support/testDatabase';

import { parseBackup } from '../domain/parseBackup';
import { exportBackup } from './exportBackup';
import { importBackup } from './importBackup';

const RUN_OPTIONS = { seed: 20_270_114, numRuns: 25 };

let newInstallBytes: Uint8Array;
let userData: fc.Arbitrary<UserData>;

beforeAll(async () => {
  const database = await createTestDatabase();
  userData = createUserDataArbitrary(readCatalog(database));
  newInstallBytes = database.connection.export();
});

/** Stores `data` through the repositories, as the screens do. */
async function createInstall(data: UserData) {
  const database = await createTestDatabase(newInstallBytes.slice());
  insertSessions(database, data.sessions);
  for (const group of data.groups) saveCustomGroup(database, group);
  for (const combination of data.combinations) saveCustomCombination(database, combination);
  for (const style of data.styles) saveCustomStyle(database, style);
  for (const preset of data.presets) savePreset(database, preset);
  for (const completion of data.levels) completeLevel(database, completion);
  for (const unlock of data.achievements) insertAchievementUnlock(database, unlock);
  updatePreferences(database, data.preferences);
  if (data.lastConfig) saveLastConfig(database, data.lastConfig);
  return database;
}

function transferBackup(source: AppDatabase, target: AppDatabase) {
  const result = parseBackup(JSON.stringify(exportBackup(source)), readCatalog(target));
  if ('problem' in result) throw new Error(`parseBackup refused an export: ${result.problem}`);
  importBackup(target, result.backup);
}

test('export, then import into a new install, gives the same rows in every table', async () => {
  await fc.assert(
    fc.asyncProperty(userData, async (data) => {
      const source = await createInstall(data);
      const target = await createTestDatabase(newInstallBytes.slice());

      transferBackup(source, target);

      expect(readAllTables(target)).toEqual(readAllTables(source));
    }),
    RUN_OPTIONS,
  );
});

test('a second import changes nothing, whatever the install contained', async () => {
  await fc.assert(
    fc.asyncProperty(userData, userData, async (sourceData, targetData) => {
      const source = await createInstall(sourceData);
      const target = await createInstall(targetData);
      transferBackup(source, target);
      const tablesBefore = readAllTables(target);

      transferBackup(source, target);

      expect(readAllTables(target)).toEqual(tablesBefore);
    }),
    RUN_OPTIONS,
  );
});
