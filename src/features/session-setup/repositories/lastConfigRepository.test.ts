import { createTestDatabase } from '@tests/support/testDatabase';

import { DEFAULT_SESSION_CONFIG } from '../domain/sessionConfig';
import { readLastConfig, saveLastConfig } from './lastConfigRepository';

test('a new install has no last config', async () => {
  expect(readLastConfig(await createTestDatabase())).toBeNull();
});

test('a save replaces the previous config', async () => {
  const database = await createTestDatabase();

  saveLastConfig(database, DEFAULT_SESSION_CONFIG);
  saveLastConfig(database, { ...DEFAULT_SESSION_CONFIG, rounds: 20 });

  expect(readLastConfig(database)).toEqual({ ...DEFAULT_SESSION_CONFIG, rounds: 20 });
});

test.each([
  ['rounds', 0],
  ['rounds', 21],
  ['roundSec', 15],
  ['roundSec', 40],
  ['roundSec', 615],
  ['restSec', 315],
  ['difficulty', 6],
  ['levelId', 11],
])('a config with %s %i is rejected', async (field, value) => {
  const database = await createTestDatabase();

  expect(() => saveLastConfig(database, { ...DEFAULT_SESSION_CONFIG, [field]: value })).toThrow(
    field,
  );
});
