import { importBackup } from '@/features/backup/services/importBackup';
import { readAllSessions } from '@/features/history';
import type { PickedFile } from '@/infrastructure/files';
import { BACKUP_TEXT, createBackup, createPickedFile } from '@tests/support/backupFixture';
import { act, fireEvent, getControl, renderApp, screen } from '@tests/support/renderApp';
import { readAllTables } from '@tests/support/tableRows';
import { setDiskFull } from '@tests/support/testDatabase';
import { createTestDevice, type TestDevice } from '@tests/support/testDevice';

/** Navigates from Home, so that Home and Settings are mounted during the import. */
async function pickFile(
  device: TestDevice,
  file: PickedFile | null = createPickedFile(BACKUP_TEXT),
) {
  device.services.files.pickFile.mockResolvedValue(file);
  const app = await renderApp(device);
  await app.press('Settings');
  await app.press('Backup');
  await app.press('Import backup');
  return app;
}

test("a Pro user's export contains the documented keys and no entitlement", async () => {
  const device = await createTestDevice({ isPro: true });
  const app = await renderApp(device, '/backup');

  await app.press('Export backup');

  const [{ name, content }] = device.services.files.shareTextFile.mock.lastCall;
  expect(name).toBe('kru-corner-backup-2027-01-14.json');
  expect(Object.keys(JSON.parse(content))).toEqual([
    'format',
    'version',
    'exportedAt',
    'preferences',
    'lastConfig',
    'presets',
    'groups',
    'combinations',
    'styles',
    'levels',
    'achievements',
    'sessions',
  ]);
  expect(content).not.toMatch(/entitlement|lifetime|customerRef/);
});

describe('the preview', () => {
  test('lists what the file contains', async () => {
    await pickFile(await createTestDevice());

    for (const text of [
      '2 sessions',
      '1 completed level',
      '2 achievements',
      '1 style',
      '1 combination',
      '1 technique group',
      '1 preset',
    ])
      expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('says that the settings will be applied on a new install', async () => {
    await pickFile(await createTestDevice());

    expect(screen.getByText(/The backup's settings will be applied\.$/)).toBeOnTheScreen();
  });

  test('says what is already on the phone', async () => {
    const device = await createTestDevice();
    importBackup(
      device.database,
      createBackup(({ sessions }) => sessions.pop()),
    );

    await pickFile(device);

    expect(screen.getByText('1 new')).toBeOnTheScreen();
    expect(screen.getAllByText('Already here')).toHaveLength(6);
  });

  test('changes nothing when it is cancelled', async () => {
    const device = await createTestDevice();
    const tablesBefore = readAllTables(device.database);
    const app = await pickFile(device);

    await app.press('Cancel');

    expect(readAllTables(device.database)).toEqual(tablesBefore);
  });
});

test('a user without Pro imports custom styles', async () => {
  const device = await createTestDevice({ isPro: false });
  const app = await pickFile(device);

  await app.press('Import');

  expect(screen.getByText('Your backup is imported.')).toBeOnTheScreen();
  expect(readAllTables(device.database).fighting_styles).toHaveLength(19);
});

test('screens that were already open show the imported data', async () => {
  const app = await pickFile(await createTestDevice());

  await app.press('Import');
  await app.press('Back');
  expect(getControl('Bell, Gong')).toBeOnTheScreen();
  await app.press('Back');

  expect(getControl('Last session, 2 Dec 2026 · 1 round · 3 min')).toBeOnTheScreen();
});

test('a failed import succeeds through Retry', async () => {
  const device = await createTestDevice();
  const app = await pickFile(device);
  setDiskFull(device.database, true);
  await app.press('Import');
  setDiskFull(device.database, false);

  await app.press('Retry');

  expect(readAllSessions(device.database)).toHaveLength(2);
});

test('a refused file shows the cause and changes nothing', async () => {
  const device = await createTestDevice();
  const tablesBefore = readAllTables(device.database);
  const backup = createBackup(({ sessions }) => (sessions[1].effort = 9));

  await pickFile(device, createPickedFile(JSON.stringify(backup)));

  expect(
    screen.getByText(
      'In session 2 of this backup, the effort is 9. It must be at most 5. Nothing was changed.',
    ),
  ).toBeOnTheScreen();
  expect(readAllTables(device.database)).toEqual(tablesBefore);
});

test('a file that cannot be read shows a message', async () => {
  const file = createPickedFile('');
  file.readText.mockRejectedValue(new Error('invalid encoding'));

  await pickFile(await createTestDevice(), file);

  expect(screen.getByText(/^That file couldn't be read as text/)).toBeOnTheScreen();
});

test('a cancelled picker shows no message', async () => {
  await pickFile(await createTestDevice(), null);

  expect(screen.queryByText(/Nothing was changed/)).toBeNull();
});

test('a double tap opens one picker, and its file is previewed', async () => {
  const device = await createTestDevice();
  const picker = Promise.withResolvers<PickedFile>();
  device.services.files.pickFile
    .mockReturnValueOnce(picker.promise)
    .mockRejectedValueOnce(new Error('picking in progress'));
  const app = await renderApp(device, '/backup');

  await fireEvent.press(getControl('Import backup'));
  await fireEvent.press(getControl('Import backup'));
  await act(async () => picker.resolve(createPickedFile(BACKUP_TEXT)));
  await app.settle();

  expect(screen.getByText('2 sessions')).toBeOnTheScreen();
});
