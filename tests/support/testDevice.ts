import type { AppServices } from '@/infrastructure/appServices';
import { createDeviceAudio } from '@/infrastructure/audio/deviceAudio';
import type { PickedFile, TextFile } from '@/infrastructure/files';
import { createDeviceSpeech } from '@/infrastructure/speech/deviceSpeech';

import { createFakeBilling, createNewPurchase } from '../../dev/billing/fakeBilling';
import { createPurchaseStore, type PurchaseStore } from '../../dev/billing/purchaseStore';
import { createRandomSequence } from './randomSequence';
import { createSimulatedPhone, type SimulatedPhoneOptions } from './simulators/simulatedPhone';
import { createTestDatabase } from './testDatabase';

export type TestDeviceOptions = {
  isPro?: boolean;
  /** Shared by two devices that reach the same billing service. */
  purchaseStore?: PurchaseStore;
  phoneOptions?: SimulatedPhoneOptions;
  /** The wall clock at the start. The default is a Thursday evening, local time. */
  now?: Date;
};

/** A phone with the app installed. Its database and secure storage outlive an app restart. */
export async function createTestDevice({
  isPro = false,
  purchaseStore = createPurchaseStore(),
  phoneOptions,
  now = new Date(2027, 0, 14, 18, 10),
}: TestDeviceOptions = {}) {
  const database = await createTestDatabase();
  const phone = createSimulatedPhone(phoneOptions);
  jest.setSystemTime(now);
  // A fixed seed makes callouts and restore codes repeatable.
  jest.spyOn(Math, 'random').mockImplementation(createRandomSequence(1));

  const secureItems = new Map<string, string>();
  const openCheckout = jest.fn(async (): Promise<string | null> => 'name@example.com');
  const fakeBilling = createFakeBilling({ purchaseStore, openCheckout });
  if (isPro) {
    fakeBilling.setPurchase(createNewPurchase('lifetime'));
    secureItems.set('entitlement', JSON.stringify(await fakeBilling.getEntitlement()));
  }

  const exitSessionMode = jest.fn();
  const services = {
    openDatabase: jest.fn(async () => database),
    audio: createDeviceAudio(),
    speech: createDeviceSpeech(),
    display: { enterSessionMode: jest.fn(() => exitSessionMode) },
    files: {
      shareTextFile: jest.fn(async (_file: TextFile) => undefined),
      pickFile: jest.fn(async (): Promise<PickedFile | null> => null),
    },
    network: { isOnline: jest.fn(async () => true) },
    secureStorage: {
      readItem: jest.fn(async (key: string) => secureItems.get(key) ?? null),
      writeItem: jest.fn(async (key: string, value: string) => void secureItems.set(key, value)),
    },
    billing: fakeBilling,
  } satisfies AppServices;

  return { database, phone, services, fakeBilling, openCheckout, secureItems, exitSessionMode };
}

export type TestDevice = Awaited<ReturnType<typeof createTestDevice>>;
