import type { AudioService } from './audio/audioService';
import type { Billing } from './billing/billing';
import { createRequiredContext } from './createRequiredContext';
import type { AppDatabase } from './database/appDatabase';
import type { DisplayService } from './display';
import type { FileService } from './files';
import type { NetworkService } from './network';
import type { SecureStorage } from './secureStorage';
import type { SpeechService } from './speech/speechService';

/** Everything that the app needs from outside. An entry point hands it in. */
export type AppServices = {
  openDatabase(): Promise<AppDatabase>;
  audio: AudioService;
  speech: SpeechService;
  display: DisplayService;
  files: FileService;
  network: NetworkService;
  secureStorage: SecureStorage;
  billing: Billing;
};

export const [AppServicesContext, useAppServices] =
  createRequiredContext<AppServices>('AppServicesContext');
