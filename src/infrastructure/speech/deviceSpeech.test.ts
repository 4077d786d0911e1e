import {
  createSimulatedPhone,
  type SimulatedPhoneOptions,
} from '@tests/support/simulators/simulatedPhone';

import { createDeviceSpeech } from './deviceSpeech';
import type { VoiceOptions } from './voiceOptions';

const VOICE: VoiceOptions = { voiceLang: 'en', rateOffset: 0, volume: 1 };

async function previewOnce(voice: Partial<VoiceOptions>, phoneOptions?: SimulatedPhoneOptions) {
  const phone = createSimulatedPhone(phoneOptions);
  const pendingResult = createDeviceSpeech().previewPhrase('Jab', { ...VOICE, ...voice });
  await phone.advanceTime(20_000);
  return { result: await pendingResult, utterances: phone.utterances };
}

async function listLanguages(phoneOptions: SimulatedPhoneOptions): Promise<string[]> {
  const phone = createSimulatedPhone(phoneOptions);
  const pendingLanguages = createDeviceSpeech().getLanguages();
  await phone.advanceTime(6000);
  return pendingLanguages;
}

describe('previewPhrase', () => {
  test('English is spoken on a phone with another locale', async () => {
    expect(await previewOnce({})).toMatchObject({
      result: 'spoken',
      utterances: [{ text: 'Jab', language: 'en-US' }],
    });
  });

  test('a regional language is honoured', async () => {
    const { utterances } = await previewOnce({ voiceLang: 'en-GB' });
    expect(utterances).toMatchObject([{ language: 'en-GB' }]);
  });

  test('the rate, the volume and the audio session option are passed', async () => {
    const { utterances } = await previewOnce({ rateOffset: 0.25, volume: 0.5 });
    expect(utterances).toMatchObject([
      { options: { rate: 1.25, volume: 0.5, useApplicationAudioSession: true } },
    ]);
  });

  test('a missing voice falls back to the system default', async () => {
    expect(await previewOnce({ voiceLang: 'th-TH' })).toMatchObject({
      result: 'voiceMissing',
      utterances: [{ language: 'de-DE' }],
    });
  });

  test('no engine gives "unavailable"', async () => {
    const { result } = await previewOnce({}, { speechMode: 'noEngine' });
    expect(result).toBe('unavailable');
  });

  test('a preview that timed out is not spoken when the engine starts', async () => {
    expect(await previewOnce({}, { speechEngineStartMs: 8000 })).toEqual({
      result: 'unavailable',
      utterances: [],
    });
  });

  test('a new preview stops the one that is speaking', async () => {
    const phone = createSimulatedPhone();
    const speech = createDeviceSpeech();
    void speech.previewPhrase('Jab', VOICE);
    await phone.advanceTime(100);
    void speech.previewPhrase('Cross', VOICE);
    await phone.advanceTime(100);
    expect(phone.utterances).toMatchObject([{ endMs: 100 }, { text: 'Cross', startMs: 100 }]);
  });

  test('of the previews requested during the engine start, only the last is spoken', async () => {
    const phone = createSimulatedPhone({ speechEngineStartMs: 2000 });
    const speech = createDeviceSpeech();
    void speech.previewPhrase('Jab', VOICE);
    void speech.previewPhrase('Cross', VOICE);
    await phone.advanceTime(4000);
    expect(phone.utterances).toMatchObject([{ text: 'Cross' }]);
  });
});

describe('getLanguages', () => {
  test('the languages of the offline voices are listed once each, sorted', async () => {
    const voices = [
      { identifier: 'th-th-local', language: 'th-TH' },
      { identifier: 'en-us-first-local', language: 'en-US' },
      { identifier: 'en-us-second-local', language: 'en-US' },
      { identifier: 'fr-fr-network', language: 'fr-FR' },
    ];
    expect(await listLanguages({ voices })).toEqual(['en-US', 'th-TH']);
  });

  test('an engine that does not start has no languages', async () => {
    expect(await listLanguages({ speechEngineStartMs: Infinity })).toEqual([]);
  });
});
