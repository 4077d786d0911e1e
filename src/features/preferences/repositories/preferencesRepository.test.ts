import { writeSetting } from '@/infrastructure/database/settingsTable';
import { createTestDatabase } from '@tests/support/testDatabase';

import { readPreferences, updatePreferences } from './preferencesRepository';

test('a new install has the default preferences', async () => {
  expect(readPreferences(await createTestDatabase())).toEqual({
    voiceLang: 'en',
    rateOffset: 0,
    volume: 1,
    bell: 'classic',
    sideTerminology: 'leadRear',
    calloutGroupId: null,
    readySec: 10,
    audioMixMode: 'mix',
  });
});

test('an update keeps the other fields', async () => {
  const database = await createTestDatabase();
  updatePreferences(database, { bell: 'gong' });

  updatePreferences(database, { volume: 0.5 });

  expect(readPreferences(database)).toMatchObject({ bell: 'gong', volume: 0.5 });
});

test('a field that the stored preferences lack has its default', async () => {
  const database = await createTestDatabase();
  writeSetting(database, 'preferences', { bell: 'gong' });

  expect(readPreferences(database).readySec).toBe(10);
});

test.each([{ rateOffset: 0.31 }, { rateOffset: -0.31 }, { volume: 1.1 }, { volume: -0.1 }])(
  'the update %j is rejected',
  async (changes) => {
    const database = await createTestDatabase();

    expect(() => updatePreferences(database, changes)).toThrow(Object.keys(changes)[0]);
  },
);
