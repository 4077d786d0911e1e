import { readAllSessions } from '@/features/history';
import * as textFit from '@/features/live-session/domain/textFit';
import { launchApp, screen } from '@tests/support/renderApp';
import { READY_MS, startSession } from '@tests/support/sessionFlows';
import { getSoundTimes } from '@tests/support/simulators/soundTimes';
import { setDiskFull } from '@tests/support/testDatabase';
import { createTestDevice } from '@tests/support/testDevice';

const RECOVERY_MESSAGE = 'Your last session was cut short. 0:10 of work is saved in History.';

describe('after a kill', () => {
  async function killDuringRound() {
    const launched = await startSession();
    await launched.app.advanceTimeBatched(READY_MS + 12_000);
    await launched.app.kill();
    return launched.device;
  }

  test('the next launch stores the session as stopped and says so', async () => {
    const { database } = await launchApp(await killDuringRound());

    expect(screen.getByText(RECOVERY_MESSAGE)).toBeOnTheScreen();
    expect(readAllSessions(database)).toMatchObject([{ status: 'stopped', workSec: 10 }]);
  });

  test('a second launch recovers nothing more', async () => {
    const { app, device } = await launchApp(await killDuringRound());
    await app.kill();

    await launchApp(device);

    expect(screen.queryByText(RECOVERY_MESSAGE)).toBeNull();
    expect(readAllSessions(device.database)).toHaveLength(1);
  });

  test('a launch on a full disk offers Retry, which stores the session', async () => {
    const device = await killDuringRound();
    setDiskFull(device.database, true);
    const { app } = await launchApp(device);

    setDiskFull(device.database, false);
    await app.press('Retry');

    expect(screen.getByText(RECOVERY_MESSAGE)).toBeOnTheScreen();
    expect(screen.queryByText('No sessions yet')).toBeNull();
  });
});

describe('when the disk fills during a session', () => {
  async function completeOnFullDisk() {
    const launched = await startSession();
    await launched.app.advanceTimeBatched(READY_MS + 12_000);
    setDiskFull(launched.database, true);
    await launched.app.advanceTimeBatched(18_000);
    return launched;
  }

  test('the bells continue', async () => {
    const { phone } = await completeOnFullDisk();

    expect(getSoundTimes(phone, 'bell')).toEqual([10_000, 40_000]);
  });

  test('the final screen reports that the session is not saved', async () => {
    await completeOnFullDisk();

    expect(screen.getByText("Your session isn't saved yet")).toBeOnTheScreen();
  });

  test('Retry stores the whole session once there is space', async () => {
    const { app, database } = await completeOnFullDisk();

    setDiskFull(database, false);
    await app.press('Retry');

    expect(screen.getByRole('heading', { name: 'Session complete' })).toBeOnTheScreen();
    expect(readAllSessions(database)).toMatchObject([{ status: 'completed', workSec: 30 }]);
  });

  test('a Retry that fails again says so', async () => {
    const { app } = await completeOnFullDisk();

    await app.press('Retry');

    expect(screen.getByText("It still couldn't be saved.")).toBeOnTheScreen();
  });

  test('the screen may sleep while it waits for Retry', async () => {
    const { exitSessionMode } = await completeOnFullDisk();

    expect(exitSessionMode).toHaveBeenCalledTimes(1);
  });

  test('Discard session asks, and then goes back', async () => {
    const { app } = await completeOnFullDisk();

    await app.press('Discard session');
    await app.press('Discard');

    expect(app.getPathname()).toBe('/setup');
  });
});

describe('a render error during a session', () => {
  async function failRender() {
    const launched = await startSession();
    await launched.app.advanceTimeBatched(READY_MS + 12_000);
    // React logs every error that a boundary catches.
    jest.mocked(console.error).mockImplementation(() => {});
    const fitClockFontSize = jest.spyOn(textFit, 'fitClockFontSize').mockImplementation(() => {
      throw new Error('fitClockFontSize failed');
    });
    await launched.app.advanceTimeBatched(1000);
    fitClockFontSize.mockRestore();
    return launched;
  }

  test('shows the recovery screen', async () => {
    await failRender();

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  test('stores the work', async () => {
    const { database } = await failRender();

    expect(readAllSessions(database)).toMatchObject([{ status: 'stopped', workSec: 13 }]);
  });

  test('releases the audio players', async () => {
    const { phone } = await failRender();

    expect(phone.getUnreleasedPlayerCount()).toBe(0);
  });

  test('Retry leads to Home and starts no second session', async () => {
    const { app, phone } = await failRender();

    await app.press('Retry');

    expect(screen.getByText('Last session')).toBeOnTheScreen();
    expect(phone.getUnreleasedPlayerCount()).toBe(0);
  });
});

test('a database that fails to open shows the cause, and Retry opens the app', async () => {
  const device = await createTestDevice();
  device.services.openDatabase.mockRejectedValueOnce(
    new Error('Failed to run the query', { cause: new Error('database is locked') }),
  );
  const { app } = await launchApp(device);
  expect(screen.getByText('database is locked')).toBeOnTheScreen();

  await app.press('Retry');

  expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
});
