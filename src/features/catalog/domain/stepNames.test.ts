import { insertGroup } from '@tests/support/customRecords';
import { createTestDatabase } from '@tests/support/testDatabase';

import { readCatalog } from '../repositories/catalogRepository';
import type { Step } from './catalog';
import { convertSideWords, getStepName, type SideOptions } from './stepNames';

const ORTHODOX: SideOptions = { sideTerminology: 'leadRear', southpaw: false };
const SOUTHPAW: SideOptions = { sideTerminology: 'leadRear', southpaw: true };
const LEFT_RIGHT: SideOptions = { sideTerminology: 'leftRight', southpaw: false };
const LEFT_RIGHT_SOUTHPAW: SideOptions = { sideTerminology: 'leftRight', southpaw: true };

const LEAD_CHECK: Step = { techniqueId: 'check', sideOverride: 'lead' };

/** The step's name in a group that calls its technique `name`. */
async function getRenamedStepName(step: Step, name: string, sideOptions: SideOptions) {
  const database = await createTestDatabase();
  insertGroup(database, { techniqueNames: { [step.techniqueId]: name } });
  const catalog = readCatalog(database);
  return getStepName(catalog, step, catalog.groups.get('gym-group'), sideOptions);
}

test.each([
  ['Lead kick', 'Lead kick', ORTHODOX],
  ['Lead kick', 'Rear kick', SOUTHPAW],
  ['Rear kick', 'Lead kick', SOUTHPAW],
  ['Lead kick', 'Left kick', LEFT_RIGHT],
  ['Rear kick', 'Right kick', LEFT_RIGHT],
  ['Lead kick', 'Right kick', LEFT_RIGHT_SOUTHPAW],
  ['Left hook', 'Right hook', SOUTHPAW],
  ['LEAD then rear', 'REAR then lead', SOUTHPAW],
  ['Leading upright', 'Leading upright', SOUTHPAW],
  ['Jab', 'Jab', SOUTHPAW],
])('"%s" becomes "%s" with %j', (name, expected, sideOptions) => {
  expect(convertSideWords(name, sideOptions)).toBe(expected);
});

test('a renamed technique with a side is swapped', async () => {
  expect(await getRenamedStepName({ techniqueId: 'jab' }, 'Lead hand', SOUTHPAW)).toBe('Rear hand');
});

test('a technique with no side is not swapped', async () => {
  expect(await getRenamedStepName({ techniqueId: 'slip' }, 'Slip left', SOUTHPAW)).toBe(
    'Slip left',
  );
});

test.each([
  ['Check', 'Lead check', ORTHODOX],
  ['Check', 'Rear check', SOUTHPAW],
  ['Check', 'Right check', LEFT_RIGHT_SOUTHPAW],
  ['CK', 'Lead CK', ORTHODOX],
])('sideOverride turns "%s" into "%s" with %j', async (name, expected, sideOptions) => {
  expect(await getRenamedStepName(LEAD_CHECK, name, sideOptions)).toBe(expected);
});
