import { readPresets } from '@/features/session-setup';
import {
  insertCombination,
  insertGroup,
  insertStyle,
  readCustomRecords,
} from '@tests/support/customRecords';
import { renderApp } from '@tests/support/renderApp';
import { setDiskFull } from '@tests/support/testDatabase';
import { createTestDevice } from '@tests/support/testDevice';

test.each([
  ['styles', '/styles/edit?styleId=fight-camp', 'Style name'],
  ['combinations', '/combinations/edit?combinationId=finisher', 'Combination name'],
  ['groups', '/groups/gym-group', 'Group name'],
  ['presets', '/presets/edit', 'Preset name'],
])(
  'Retry in the editor of %s stores the text typed since the failure',
  async (kind, url, label) => {
    const device = await createTestDevice({ isPro: true });
    const { database } = device;
    insertGroup(database);
    insertCombination(database);
    insertStyle(database);
    const app = await renderApp(device, url);
    setDiskFull(database, true);
    await app.typeText(label, 'First name');
    await app.press('Save');

    setDiskFull(database, false);
    await app.typeText(label, 'Second name');
    await app.press('Retry');

    const records = { ...readCustomRecords(database), presets: readPresets(database) };
    expect(records[kind].map(({ name }) => name)).toEqual(['Second name']);
  },
);
