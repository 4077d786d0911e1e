import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { BELL_SOURCES, CLOCK_SOURCE } from '@/infrastructure/audio/soundSources';

import { createSimulatedPhone, type SimulatedPhone } from './simulatedPhone';

const isIos = Platform.OS === 'ios';
let phone: SimulatedPhone;

beforeEach(() => {
  phone = createSimulatedPhone({ speechEngineStartMs: 2000 });
  void setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  });
});

function playLoop(): AudioPlayer {
  const player = createAudioPlayer(CLOCK_SOURCE, { updateInterval: 1000 });
  player.loop = true;
  player.play();
  return player;
}

function startCountingTimer(): jest.Mock {
  const onInterval = jest.fn();
  setInterval(onInterval, 1000);
  return onInterval;
}

test('a timer runs on an unlocked phone', async () => {
  const onInterval = startCountingTimer();
  await phone.advanceTime(10_000);
  expect(onInterval).toHaveBeenCalledTimes(10);
});

test('on a locked phone that plays audio, a timer runs on iOS and is frozen on Android', async () => {
  playLoop();
  const onInterval = startCountingTimer();
  phone.lock();
  await phone.advanceTime(10_000);
  expect(onInterval).toHaveBeenCalledTimes(isIos ? 10 : 0);
});

test('on a locked phone with no audio, a timer stops within a second', async () => {
  const onInterval = startCountingTimer();
  phone.lock();
  await phone.advanceTime(10_000);
  expect(onInterval).toHaveBeenCalledTimes(isIos ? 1 : 0);
});

test('performance.now() stops during device sleep while Date.now() runs', async () => {
  const wallClockStartMs = Date.now();
  phone.lock();
  await phone.advanceTime(60_000);
  expect([performance.now(), Date.now() - wallClockStartMs]).toEqual([2000, 60_000]);
});

test('without the media service, Android stops background playback after 3 minutes', async () => {
  const onStatus = jest.fn();
  playLoop().addListener('playbackStatusUpdate', onStatus);
  phone.lock();
  await phone.advanceTime(185_000);
  expect(onStatus).toHaveBeenLastCalledWith(expect.objectContaining({ playing: isIos }));
});

test('a player that a call paused resumes by itself', async () => {
  createAudioPlayer(BELL_SOURCES.classic).play();
  phone.simulateIncomingCall();
  await phone.advanceTime(5000);
  phone.endCall();
  expect(phone.sounds).toMatchObject([{ timeMs: 0 }, { timeMs: 5000, isResumed: true }]);
});

test('pause() prevents the resume after a call on Android only', () => {
  const player = createAudioPlayer(BELL_SOURCES.classic);
  player.play();
  phone.simulateIncomingCall();
  player.pause();
  phone.endCall();
  expect(phone.sounds).toHaveLength(isIos ? 2 : 1);
});

test('a seek alone restarts a finished sound on Android only', async () => {
  const player = createAudioPlayer(BELL_SOURCES.classic);
  player.play();
  await phone.advanceTime(4000);
  void player.seekTo(0);
  await phone.advanceTime(100);
  expect(phone.sounds).toHaveLength(isIos ? 1 : 2);
});

test('a released player throws', () => {
  const player = playLoop();
  player.release();
  expect(() => player.play()).toThrow('play() was called on the released player of clock');
});

test('Android speaks what was queued during the engine start, even after stop()', async () => {
  Speech.speak('Jab');
  await Speech.stop();
  await phone.advanceTime(5000);
  expect(phone.utterances).toMatchObject([{ text: 'Jab', startMs: isIos ? 0 : 2000 }]);
});

test('Android replaces a regional language with the device language', async () => {
  Speech.speak('Jab', { language: 'en-GB' });
  await phone.advanceTime(5000);
  expect(phone.utterances).toMatchObject([{ language: isIos ? 'en-GB' : 'de-DE' }]);
});

test('time and native events continue after fake timers are installed again', async () => {
  createAudioPlayer(BELL_SOURCES.classic).play();
  await phone.advanceTime(1000);
  jest.useFakeTimers();
  await phone.advanceTime(4000);
  expect(phone.getTimeMs()).toBe(5000);
  expect(phone.sounds).toMatchObject([{ timeMs: 0, endMs: 3000 }]);
});

test('a killed app receives no event and runs no timer', async () => {
  const callback = startCountingTimer();
  playLoop().addListener('playbackStatusUpdate', callback);
  phone.killApp();
  await phone.advanceTime(5000);
  expect(callback).not.toHaveBeenCalled();
});

test('a phone that a newer one has replaced throws', async () => {
  createSimulatedPhone();

  await expect(phone.advanceTime(1000)).rejects.toThrow('createSimulatedPhone() replaced it');
});

test('the use of a replaced phone does not advance the newer one', async () => {
  const newerPhone = createSimulatedPhone();

  await Promise.allSettled([phone.advanceTime(1000)]);

  expect(newerPhone.getTimeMs()).toBe(0);
});
