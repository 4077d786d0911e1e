import type { AppServices } from './appServices';
import { createDeviceAudio } from './audio/deviceAudio';
import { openDeviceDatabase } from './database/deviceDatabase';
import { deviceDisplay } from './display';
import { deviceFiles } from './files';
import { deviceNetwork } from './network';
import { deviceSecureStorage } from './secureStorage';
import { createDeviceSpeech } from './speech/deviceSpeech';

/** The phone's implementation of every service except billing, which the entry point chooses. */
export function createDeviceServices(): Omit<AppServices, 'billing'> {
  return {
    openDatabase: openDeviceDatabase,
    audio: createDeviceAudio(),
    speech: createDeviceSpeech(),
    display: deviceDisplay,
    files: deviceFiles,
    network: deviceNetwork,
    secureStorage: deviceSecureStorage,
  };
}
