import { insertGroup, insertStyle, readCustomRecords } from '@tests/support/customRecords';
import { getControl, queryControl, renderApp, screen } from '@tests/support/renderApp';
import { setDiskFull } from '@tests/support/testDatabase';
import { createTestDevice } from '@tests/support/testDevice';

async function openEditor(controlName: 'New style' | 'Fight camp') {
  const device = await createTestDevice({ isPro: true });
  insertGroup(device.database);
  insertStyle(device.database);
  const app = await renderApp(device, '/styles');
  await app.press(controlName);
  return { device, app, readStyles: () => readCustomRecords(device.database).styles };
}

async function fillNewStyle(name: string) {
  const editor = await openEditor('New style');
  await editor.app.typeText('Style name', name);
  await editor.app.press('Add techniques');
  await editor.app.press('Cross', 'checkbox');
  await editor.app.press('Done · 1 picked');
  return editor;
}

test('a Library pick is stored with no group and a weight of 3', async () => {
  const { app, readStyles } = await fillNewStyle(' Sparring ');

  await app.press('Save');

  expect(readStyles()[1]).toMatchObject({
    name: 'Sparring',
    entries: [{ refType: 'technique', refId: 'cross', weight: 3, groupId: null }],
  });
});

test('a pick from a group is found by its name there and stored with the group', async () => {
  const { app, readStyles } = await openEditor('Fight camp');

  await app.press('Add techniques');
  await app.press('Pick from');
  await app.press('Gym words', 'radio');
  await app.typeText('Search', 'sting');
  await app.press('Sting', 'checkbox');
  await app.press('Done · 1 picked');
  await app.press('Save');

  expect(readStyles()).toMatchObject([{ entries: [{ refId: 'jab', groupId: 'gym-group' }] }]);
});

test('a saved style appears in Setup', async () => {
  const { app } = await fillNewStyle('Sparring');

  await app.press('Save');
  await app.openLink('/setup');

  expect(queryControl('Sparring', 'checkbox')).toBeOnTheScreen();
});

test('a double tap on Save stores one style and goes back one screen', async () => {
  const { app, readStyles } = await fillNewStyle('Sparring');

  await app.pressTwice('Save');

  expect(readStyles()).toHaveLength(2);
  expect(app.getPathname()).toBe('/styles');
});

test.each([
  ['', 'Enter a name.'],
  ['fight CAMP', 'That name is already in use. Choose another.'],
  ['Beginner', 'That name is already in use. Choose another.'],
])('the name "%s" shows "%s"', async (name, message) => {
  const { app, readStyles } = await fillNewStyle(name);

  await app.press('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(readStyles()).toHaveLength(1);
});

test('the error for no entries clears after a pick', async () => {
  const { app } = await openEditor('Fight camp');
  await app.press('Remove Jab');
  await app.press('Save');
  expect(screen.getByRole('alert')).toBeOnTheScreen();

  await app.press('Add techniques');
  await app.press('Cross', 'checkbox');
  await app.press('Done · 1 picked');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('a changed weight is stored', async () => {
  const { app, readStyles } = await openEditor('Fight camp');

  await app.press('Weight of Jab: 5', 'radio');
  await app.press('Save');

  expect(readStyles()).toMatchObject([{ id: 'fight-camp', entries: [{ weight: 5 }] }]);
});

test('a failed save keeps the form, and Retry stores it', async () => {
  const { device, app, readStyles } = await fillNewStyle('Sparring');
  setDiskFull(device.database, true);
  await app.press('Save');
  expect(screen.getByLabelText('Style name')).toHaveDisplayValue('Sparring');

  setDiskFull(device.database, false);
  await app.press('Retry');

  expect(readStyles()).toHaveLength(2);
});

test('a deleted style is removed from the list', async () => {
  const { app } = await openEditor('Fight camp');

  await app.press('Delete style');
  await app.press('Delete');

  expect(screen.getByText('No styles of your own yet')).toBeOnTheScreen();
});

test('Back in the picker returns to the form with its name and picks', async () => {
  const { app } = await openEditor('New style');
  await app.typeText('Style name', 'Sparring');
  await app.press('Add techniques');
  await app.press('Cross', 'checkbox');

  await app.press('Back');

  expect(screen.getByLabelText('Style name')).toHaveDisplayValue('Sparring');
  expect(queryControl('Remove Cross')).toBeOnTheScreen();
  expect(screen.queryByText('Discard changes?')).toBeNull();
});

test.each(['New style', 'Fight camp'] as const)(
  'Back asks nothing when "%s" is unchanged after a visit to the picker',
  async (controlName) => {
    const { app } = await openEditor(controlName);
    await app.press('Add techniques');
    await app.press('Cross', 'checkbox');
    await app.press('Cross', 'checkbox');
    await app.press('Back');

    await app.press('Back');

    expect(app.getPathname()).toBe('/styles');
  },
);

test('Back asks before it discards a changed weight', async () => {
  const { app, readStyles } = await openEditor('Fight camp');
  await app.press('Weight of Jab: 5', 'radio');

  await app.press('Back');
  await app.press('Discard');

  expect(app.getPathname()).toBe('/styles');
  expect(readStyles()).toMatchObject([{ entries: [{ weight: 3 }] }]);
});

test('"Keep editing" keeps the picks, and the next Back asks again', async () => {
  const { app } = await fillNewStyle('');

  await app.press('Back');
  await app.press('Keep editing');
  expect(getControl('Remove Cross')).toBeOnTheScreen();
  await app.press('Back');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('a link to a style opens that style while another is being edited', async () => {
  const { app } = await fillNewStyle('Sparring');

  await app.openLink('/styles/edit?styleId=fight-camp');

  expect(screen.getByLabelText('Style name')).toHaveDisplayValue('Fight camp');
});
