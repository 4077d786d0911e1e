import {
  GROUP_CROSS_ENTRY,
  insertGroup,
  insertStyle,
  LIBRARY_JAB_ENTRY,
  readCustomRecords,
} from '@tests/support/customRecords';
import { getControl, queryControl, renderApp, screen } from '@tests/support/renderApp';
import { listDistinctPhrases } from '@tests/support/simulators/spokenPhrases';
import { createTestDevice } from '@tests/support/testDevice';

const DUPLICATE_NAME_MESSAGE = 'Another technique in this group has that name.';

async function openGroup(groupName: string) {
  const device = await createTestDevice({ isPro: true });
  insertGroup(device.database);
  insertStyle(device.database, { entries: [LIBRARY_JAB_ENTRY, GROUP_CROSS_ENTRY] });
  insertStyle(device.database, { id: 'old-gym', name: 'Old gym', entries: [GROUP_CROSS_ENTRY] });
  const app = await renderApp(device, '/groups');
  await app.press(groupName);
  return { device, app, readGroups: () => readCustomRecords(device.database).groups };
}

test('a built-in group has no field, Save or Delete', async () => {
  await openGroup('Number codes');

  expect(screen.queryAllByDisplayValue(/.*/)).toEqual([]);
  expect(queryControl('Save')).toBeNull();
  expect(queryControl('Delete group')).toBeNull();
});

test('a double tap on Duplicate stores one copy', async () => {
  const { app, readGroups } = await openGroup('Number codes');

  await app.pressTwice('Duplicate');

  expect(readGroups().map(({ name }) => name)).toEqual(['Gym words', 'Number codes copy']);
});

test('duplicating a custom group opens the copy', async () => {
  const { app } = await openGroup('Gym words');

  await app.press('Duplicate');

  expect(screen.getByLabelText('Group name')).toHaveDisplayValue('Gym words copy');
  expect(screen.getByLabelText('Jab')).toHaveDisplayValue('Sting');
});

test('the list shows a renamed group after Save', async () => {
  const { app } = await openGroup('Gym words');

  await app.typeText('Group name', '  Night class ');
  await app.typeText('Cross', 'Bang');
  await app.press('Save');

  expect(queryControl('Night class, Sting, Bang')).toBeOnTheScreen();
});

test('the preview speaks the name as typed', async () => {
  const { device, app } = await openGroup('Gym words');

  await app.typeText('Cross', 'Bang');
  await app.press('Hear Cross');

  expect(listDistinctPhrases(device.phone)).toEqual(['Bang']);
});

test.each([
  ['Jab', ' ', 'Enter a name.'],
  ['Jab', 'a'.repeat(41), 'Use 40 characters or fewer.'],
  ['Group name', 'NUMBER codes', 'That name is already in use. Choose another.'],
])('%s = "%s" shows "%s" and is not stored', async (label, name, message) => {
  const { app, readGroups } = await openGroup('Gym words');

  await app.typeText(label, name);
  await app.press('Save');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(readGroups()).toMatchObject([{ name: 'Gym words', techniqueNames: { jab: 'Sting' } }]);
});

test('a shared name marks both techniques', async () => {
  const { app } = await openGroup('Gym words');

  await app.typeText('Cross', 'sting');
  await app.press('Save');

  expect(screen.getAllByText(DUPLICATE_NAME_MESSAGE)).toHaveLength(2);
});

test('changing one of two shared names clears both errors', async () => {
  const { app } = await openGroup('Gym words');
  await app.typeText('Cross', 'sting');
  await app.press('Save');

  await app.typeText('Cross', 'Bang');

  expect(screen.queryAllByText(DUPLICATE_NAME_MESSAGE)).toHaveLength(0);
});

test('Back asks before it discards a renamed technique', async () => {
  const { app, readGroups } = await openGroup('Gym words');
  await app.typeText('Jab', 'Poke');

  await app.press('Back');
  await app.press('Discard');

  expect(app.getPathname()).toBe('/groups');
  expect(readGroups()).toMatchObject([{ techniqueNames: { jab: 'Sting' } }]);
});

test('Back asks nothing after an edit is reverted', async () => {
  const { app } = await openGroup('Gym words');
  await app.typeText('Jab', 'Poke');
  await app.typeText('Jab', 'Sting');

  await app.press('Back');

  expect(app.getPathname()).toBe('/groups');
});

test('"Build a style from this group" stores the edits and suggests the new names', async () => {
  const { app } = await openGroup('Gym words');
  await app.typeText('Overhand', 'Hammer');

  await app.press('Build a style from this group');

  expect(screen.getByLabelText('Style name')).toHaveDisplayValue('Gym words');
  expect(queryControl('Remove Hammer')).toBeOnTheScreen();
});

test('Back asks nothing once "Build a style from this group" has stored the edits', async () => {
  const { app } = await openGroup('Gym words');
  await app.typeText('Overhand', 'Hammer');
  await app.press('Build a style from this group');
  await app.press('Save');

  await app.press('Back');

  expect(app.getPathname()).toBe('/groups');
});

test('an edit made after building a style is stored too', async () => {
  const { app, readGroups } = await openGroup('Gym words');
  await app.typeText('Overhand', 'Hammer');
  await app.press('Build a style from this group');
  await app.press('Back');

  await app.typeText('Cross', 'Bang');
  await app.press('Save');

  expect(readGroups()).toMatchObject([{ techniqueNames: { overhand: 'Hammer', cross: 'Bang' } }]);
});

test('the delete confirmation names the styles affected', async () => {
  const { app } = await openGroup('Gym words');

  await app.press('Delete group');

  expect(
    screen.getByText(
      'It will be removed from “Fight camp” and “Old gym”. “Old gym” will be empty until you add something.',
    ),
  ).toBeOnTheScreen();
});

test('Cancel in the delete confirmation keeps the group', async () => {
  const { app, readGroups } = await openGroup('Gym words');

  await app.press('Delete group');
  await app.press('Cancel');

  expect(readGroups()).toHaveLength(1);
});

test('deleting an edited group returns to the list with no discard confirmation', async () => {
  const { app } = await openGroup('Gym words');
  await app.typeText('Jab', 'Poke');

  await app.press('Delete group');
  await app.press('Delete');

  expect(screen.getByText("Use your gym's words")).toBeOnTheScreen();
});

test('a style emptied by the delete is disabled in Setup until it is edited', async () => {
  const { app } = await openGroup('Gym words');
  await app.press('Delete group');
  await app.press('Delete');
  await app.openLink('/setup');
  expect(queryControl('Old gym', 'checkbox')).toBeNull();

  await app.press('Old gym (empty), edit');
  await app.press('Add techniques');
  await app.press('Jab', 'checkbox');
  await app.press('Done · 1 picked');
  await app.press('Save');

  expect(getControl('Old gym', 'checkbox')).toBeEnabled();
});
