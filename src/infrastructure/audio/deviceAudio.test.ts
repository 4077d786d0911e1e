import { Platform } from 'react-native';

import {
  createSimulatedPhone,
  type SimulatedPhone,
} from '@tests/support/simulators/simulatedPhone';

import type { AudioOptions } from './audioOptions';
import { createDeviceAudio } from './deviceAudio';

const OPTIONS: AudioOptions = { bell: 'gong', audioMixMode: 'mix' };
let phone: SimulatedPhone;

beforeEach(() => {
  phone = createSimulatedPhone();
});

function openSession(options = OPTIONS) {
  const listeners = { onTick: jest.fn(), onInterruption: jest.fn(), onUnavailable: jest.fn() };
  return { ...listeners, session: createDeviceAudio().openSession(options, 'Ready', listeners) };
}

describe('openSession', () => {
  test('ticks report the time since the first playing status', async () => {
    const { onTick } = openSession();
    await phone.advanceTime(40);
    expect(onTick.mock.calls).toEqual([[0], [20], [40]]);
  });

  test('mix mode keeps music playing', async () => {
    openSession();
    await phone.advanceTime(0);
    expect(phone.getInterruptionMode()).toBe(
      Platform.OS === 'ios' ? 'mixWithOthers' : 'duckOthers',
    );
  });

  test('exclusive mode stops music', async () => {
    openSession({ ...OPTIONS, audioMixMode: 'exclusive' });
    await phone.advanceTime(0);
    expect(phone.getInterruptionMode()).toBe('doNotMix');
  });

  test('a sound that has ended plays again with no delay', async () => {
    const { session } = openSession();
    await phone.advanceTime(100);
    session.playSound('bell');
    await phone.advanceTime(5000);
    session.playSound('bell');
    expect(phone.sounds).toMatchObject([{ assetName: 'bell-gong', timeMs: 100 }, { timeMs: 5100 }]);
  });

  test('a sound that is still playing restarts after a seek', async () => {
    const { session } = openSession();
    await phone.advanceTime(100);
    session.playSound('bell');
    await phone.advanceTime(1000);
    session.playSound('bell');
    await phone.advanceTime(5000);
    expect(phone.sounds).toMatchObject([{ timeMs: 100 }, { timeMs: 1110, endMs: 4110 }]);
  });

  test('a session that is closed while it opens never ticks', async () => {
    const { session, onTick, onUnavailable } = openSession();
    session.close();
    await phone.advanceTime(5000);
    expect([onTick.mock.calls, onUnavailable.mock.calls]).toEqual([[], []]);
  });

  test.each([{ error: 'Decoding failed' }, { mediaServicesDidReset: true }])(
    'a status with %j is one interruption',
    async (fields) => {
      const { onInterruption } = openSession();
      await phone.advanceTime(100);
      phone.emitPlayerStatus(fields);
      await phone.advanceTime(0);
      expect(onInterruption).toHaveBeenCalledTimes(1);
    },
  );

  test('another music app interrupts a mixing session on Android only', async () => {
    const { onInterruption } = openSession();
    await phone.advanceTime(100);
    phone.startOtherMusicApp();
    await phone.advanceTime(1000);
    expect(onInterruption).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  });
});

describe('previewBell', () => {
  test('the bell plays to its end and its player is released', async () => {
    void createDeviceAudio().previewBell(OPTIONS);
    await phone.advanceTime(4000);
    expect(phone.sounds).toMatchObject([{ assetName: 'bell-gong', timeMs: 0, endMs: 3000 }]);
    expect(phone.getUnreleasedPlayerCount()).toBe(0);
  });

  test('a new preview replaces the previous one', async () => {
    const audio = createDeviceAudio();
    void audio.previewBell(OPTIONS);
    await phone.advanceTime(1000);
    void audio.previewBell({ ...OPTIONS, bell: 'triple' });
    await phone.advanceTime(100);
    expect(phone.sounds).toMatchObject([{ endMs: 1000 }, { assetName: 'bell-triple' }]);
  });

  test('a preview that a call interrupts does not resume', async () => {
    void createDeviceAudio().previewBell(OPTIONS);
    await phone.advanceTime(1000);
    phone.simulateIncomingCall();
    await phone.advanceTime(1000);
    phone.endCall();
    expect(phone.sounds).toHaveLength(1);
  });
});
