import type { AudioMode, AudioPlayerOptions } from 'expo-audio';
import type { SpeechOptions } from 'expo-speech';

import { getCurrentSimulators as mockGetSimulators } from './currentSimulators';
import type { AssetName } from './simulatedPlayer';

jest.mock('expo-audio', () => ({
  createAudioPlayer: (assetName: AssetName, options?: AudioPlayerOptions) =>
    mockGetSimulators().audio.createAudioPlayer(assetName, options),
  setAudioModeAsync: (mode: Partial<AudioMode>) =>
    mockGetSimulators().audio.setAudioModeAsync(mode),
}));

jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: () => mockGetSimulators().speech.getAvailableVoicesAsync(),
  speak: (text: string, options?: SpeechOptions) => mockGetSimulators().speech.speak(text, options),
  stop: () => mockGetSimulators().speech.stop(),
}));

// Jest's asset transformer gives every file the same value, so each sound gets its name instead.
jest.mock('@/assets/sounds/bell-classic.wav', () => 'bell-classic');
jest.mock('@/assets/sounds/bell-triple.wav', () => 'bell-triple');
jest.mock('@/assets/sounds/bell-gong.wav', () => 'bell-gong');
jest.mock('@/assets/sounds/clap.wav', () => 'clap');
jest.mock('@/assets/sounds/whistle.wav', () => 'whistle');
jest.mock('@/assets/sounds/clock.wav', () => 'clock');
