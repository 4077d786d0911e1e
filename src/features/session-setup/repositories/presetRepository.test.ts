import { createTestDatabase } from '@tests/support/testDatabase';

import { DEFAULT_SESSION_CONFIG } from '../domain/sessionConfig';
import { deletePreset, readPresets, savePreset } from './presetRepository';

const config = DEFAULT_SESSION_CONFIG;
const OLDER_PRESET = { id: 'z', name: 'Older', config, createdAt: '2027-01-01T12:00:00.000Z' };
const NEWER_PRESET = { id: 'a', name: 'Newer', config, createdAt: '2027-01-02T12:00:00.000Z' };

async function createDatabaseWithPresets() {
  const database = await createTestDatabase();
  savePreset(database, NEWER_PRESET);
  savePreset(database, OLDER_PRESET);
  return database;
}

test('presets are read in order of creation', async () => {
  expect(readPresets(await createDatabaseWithPresets())).toEqual([OLDER_PRESET, NEWER_PRESET]);
});

test('a save with an existing id replaces that preset', async () => {
  const database = await createDatabaseWithPresets();

  savePreset(database, { ...OLDER_PRESET, name: ' Renamed ' });

  expect(readPresets(database).map(({ name }) => name)).toEqual(['Renamed', 'Newer']);
});

test('a name of 41 characters is rejected', async () => {
  const database = await createTestDatabase();

  expect(() => savePreset(database, { ...OLDER_PRESET, name: 'a'.repeat(41) })).toThrow(
    'Use 40 characters or fewer.',
  );
});

test('a delete removes only that preset', async () => {
  const database = await createDatabaseWithPresets();

  deletePreset(database, 'z');

  expect(readPresets(database)).toEqual([NEWER_PRESET]);
});
