import { act, fireEvent, getControl, renderApp, screen } from '@tests/support/renderApp';
import { insertDailySessions } from '@tests/support/storedSessions';
import { createTestDevice } from '@tests/support/testDevice';

async function openSettings(sessionCount: number) {
  const device = await createTestDevice();
  insertDailySessions(device.database, '2027-01-14', sessionCount);
  const app = await renderApp(device, '/settings');
  return { app, shareTextFile: device.services.files.shareTextFile };
}

test('with no sessions the row is disabled and says why', async () => {
  await openSettings(0);

  expect(getControl('Export history, Available after your first session')).toBeDisabled();
});

test('Export history shares a dated CSV file, oldest session first', async () => {
  const { app, shareTextFile } = await openSettings(2);

  await app.press('Export history');

  expect(shareTextFile).toHaveBeenCalledWith({
    name: 'kru-corner-history-2027-01-14.csv',
    mimeType: 'text/csv',
    content: expect.stringMatching(
      /^\uFEFFid,.*\r\nsession-2027-01-13,.*\r\nsession-2027-01-14,.*$/,
    ),
  });
});

test('a failed export shows a message, and Retry exports again', async () => {
  const { app, shareTextFile } = await openSettings(1);
  shareTextFile.mockRejectedValueOnce(new Error('ENOSPC'));
  await app.press('Export history');
  expect(screen.getByText(/^The file couldn't be exported/)).toBeOnTheScreen();

  await app.press('Retry');

  expect(shareTextFile).toHaveBeenCalledTimes(2);
});

test('a double tap opens one share sheet', async () => {
  const { app, shareTextFile } = await openSettings(1);
  const shareSheet = Promise.withResolvers<undefined>();
  shareTextFile.mockReturnValue(shareSheet.promise);

  await fireEvent.press(getControl('Export history'));
  await fireEvent.press(getControl('Export history'));
  await act(async () => shareSheet.resolve(undefined));
  await app.settle();

  expect(shareTextFile).toHaveBeenCalledTimes(1);
});
