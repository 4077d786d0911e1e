import { expirePro, grantPro } from '@tests/support/billingActions';
import {
  insertCombination,
  insertGroup,
  insertStyle,
  readCustomRecords,
} from '@tests/support/customRecords';
import { getControl, launchApp, queryControl, screen } from '@tests/support/renderApp';
import { createTestDevice } from '@tests/support/testDevice';

async function renderWithCustomRecords(url: string, isPro: boolean) {
  const device = await createTestDevice({ isPro });
  insertGroup(device.database);
  insertCombination(device.database);
  insertStyle(device.database);
  return launchApp(device, url);
}

test('every custom record is still stored after Pro expires', async () => {
  const { device, app } = await renderWithCustomRecords('/', true);

  await expirePro(app, device);

  expect(readCustomRecords(device.database)).toMatchObject({
    groups: [{ name: 'Gym words', techniqueNames: { jab: 'Sting' } }],
    combinations: [{ name: 'Finisher' }],
    styles: [{ name: 'Fight camp', entries: [{ refId: 'jab' }] }],
  });
});

test.each([
  ['/groups', 'Gym words'],
  ['/styles', 'Fight camp'],
  ['/setup', 'Fight camp'],
  ['/techniques/jab', 'Guard breaker'],
])('on %s, "%s" is locked after Pro expires and returns with Pro', async (url, name) => {
  const { device, app } = await renderWithCustomRecords(url, true);

  await expirePro(app, device);
  expect(getControl(name)).toHaveAccessibleName(/locked$/);

  await grantPro(app, device);
  expect(screen.getByLabelText(new RegExp(`^${name}`))).not.toHaveAccessibleName(/locked$/);
});

test('a custom combination is locked in the Library after Pro expires and returns with Pro', async () => {
  const { device, app } = await renderWithCustomRecords('/library', true);
  await app.press('Show: Combinations', 'radio');
  await app.typeText('Search', 'finisher');

  await expirePro(app, device);
  expect(getControl('Finisher')).toHaveAccessibleName(/locked$/);

  await grantPro(app, device);
  expect(getControl('Finisher')).toHaveAccessibleName(/Yours$/);
});

test.each([
  '/techniques/overhand',
  '/combinations/dutch_six',
  '/combinations/finisher',
  '/combinations/edit',
  '/combinations/edit?combinationId=finisher',
  '/groups/number_codes',
  '/groups/gym-group',
  '/styles/edit',
  '/styles/edit?styleId=fight-camp',
  '/styles/edit?groupId=gym-group',
])('a link to %s offers a free user only Back and the Paywall', async (url) => {
  await renderWithCustomRecords(url, false);

  expect(screen.getAllByRole('button')).toEqual([
    getControl('Back'),
    getControl('Unlock with Pro'),
  ]);
});

test.each([
  '/techniques/unknown',
  '/combinations/unknown',
  '/groups/unknown',
  '/styles/edit?styleId=unknown',
  '/styles/edit?styleId=beginner',
  '/combinations/edit?combinationId=one_two',
])('a link to %s shows the not-found state', async (url) => {
  await renderWithCustomRecords(url, true);

  expect(screen.getByText(/^We can't find that/)).toBeOnTheScreen();
});

test('a purchase from a locked link opens the content in place', async () => {
  const { app } = await renderWithCustomRecords('/techniques/overhand', false);

  await app.press('Unlock with Pro');
  await app.press('Buy · 7 days free');

  expect(queryControl('Drill this')).toBeOnTheScreen();
});

test('Save in an editor that was open when Pro expired opens the Paywall and stores nothing', async () => {
  const { device, app } = await renderWithCustomRecords('/styles/edit?styleId=fight-camp', true);
  await app.typeText('Style name', 'Renamed');

  await expirePro(app, device);
  await app.press('Save');

  expect(app.getPathname()).toBe('/paywall');
  expect(readCustomRecords(device.database).styles).toMatchObject([{ name: 'Fight camp' }]);
});

test('an edit survives an expiry and a new purchase', async () => {
  const { device, app } = await renderWithCustomRecords('/styles/edit?styleId=fight-camp', true);
  await app.typeText('Style name', 'Renamed');
  await expirePro(app, device);
  await app.press('Save');

  await app.press('Buy · 7 days free');
  await app.press('Save');

  expect(readCustomRecords(device.database).styles).toMatchObject([{ name: 'Renamed' }]);
});
