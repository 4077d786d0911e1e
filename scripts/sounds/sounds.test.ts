import { computePeakAmplitude, type Sound } from './signal.ts';
import {
  synthesizeClap,
  synthesizeClassicBell,
  synthesizeClock,
  synthesizeGong,
  synthesizeTripleBell,
  synthesizeWhistle,
} from './sounds.ts';
import { encodeWav } from './wav.ts';

const WINDOW_SEC = 0.1;

function sliceWindow({ samples, sampleRateHz }: Sound, startSec: number): Float64Array {
  return samples.subarray(startSec * sampleRateHz, (startSec + WINDOW_SEC) * sampleRateHz);
}

/** RMS level, in dBFS, of the window that starts at `startSec`. */
function measureLevelDb(sound: Sound, startSec: number): number {
  const window = sliceWindow(sound, startSec);
  return 10 * Math.log10(window.reduce((sum, sample) => sum + sample ** 2, 0) / window.length);
}

/** Level, in dBFS, of one Fourier component of the Hann window that starts at `startSec`. */
function measureComponentDb(sound: Sound, frequencyHz: number, startSec: number): number {
  const window = sliceWindow(sound, startSec);
  let real = 0;
  let imaginary = 0;
  window.forEach((sample, index) => {
    const weightedSample = sample * (1 - Math.cos((2 * Math.PI * index) / window.length));
    const phaseRadians = (2 * Math.PI * frequencyHz * index) / sound.sampleRateHz;
    real += weightedSample * Math.cos(phaseRadians);
    imaginary += weightedSample * Math.sin(phaseRadians);
  });
  return 20 * Math.log10((2 * Math.hypot(real, imaginary)) / window.length);
}

const classicBell = synthesizeClassicBell();
const bells = [
  { name: 'classic bell', sound: classicBell, maxDurationSec: 3 },
  { name: 'triple bell', sound: synthesizeTripleBell(), maxDurationSec: 3 },
  { name: 'gong', sound: synthesizeGong(), maxDurationSec: 3 },
];
const audibleSounds = [
  ...bells,
  { name: 'clap', sound: synthesizeClap(), maxDurationSec: 1 },
  { name: 'whistle', sound: synthesizeWhistle(), maxDurationSec: 0.6 },
];

describe.each(audibleSounds)('$name', ({ sound, maxDurationSec }) => {
  test('peaks at -1 dBFS', () => {
    expect(20 * Math.log10(computePeakAmplitude(sound.samples))).toBeCloseTo(-1, 1);
  });

  test('is audible within the first 10 ms', () => {
    expect(computePeakAmplitude(sound.samples.subarray(0, 441))).toBeGreaterThan(0.3);
  });

  test('fades to silence, so the end does not click', () => {
    expect(computePeakAmplitude(sound.samples.subarray(-20))).toBeLessThan(0.001);
  });

  test(`is shorter than ${maxDurationSec} s`, () => {
    expect(sound.samples.length / sound.sampleRateHz).toBeLessThan(maxDurationSec);
  });
});

test.each(bells)('$name is below -27 dBFS when the first callout starts at 1 s', ({ sound }) => {
  expect(measureLevelDb(sound, 1)).toBeLessThan(-27);
});

describe('classic bell spectrum', () => {
  test.each([1046, 1811, 2734, 3809, 5021])('has a partial at %d Hz', (frequencyHz) => {
    expect(measureComponentDb(classicBell, frequencyHz, 0)).toBeGreaterThan(-30);
  });

  test('has no partial at 2092 Hz, the second harmonic of the strongest one', () => {
    expect(measureComponentDb(classicBell, 2092, 0)).toBeLessThan(-45);
  });

  test('decays faster at 5021 Hz than at 1046 Hz', () => {
    const measureDecayDb = (frequencyHz: number) =>
      measureComponentDb(classicBell, frequencyHz, 0) -
      measureComponentDb(classicBell, frequencyHz, 0.5);

    expect(measureDecayDb(5021) - measureDecayDb(1046)).toBeGreaterThan(10);
  });
});

describe('clock', () => {
  const clock = synthesizeClock();

  test('peaks at 3 of 32767, which is inaudible but not digital silence', () => {
    expect(Math.round(computePeakAmplitude(clock.samples) * 32_767)).toBe(3);
  });

  test('ends with the period that it starts with, so the loop is continuous', () => {
    const encodedSamples = encodeWav(clock).subarray(44);

    expect(encodedSamples.subarray(-320)).toEqual(encodedSamples.subarray(0, 320));
  });
});

test('synthesis with a noise component is deterministic', () => {
  expect(encodeWav(synthesizeClap()).equals(encodeWav(synthesizeClap()))).toBe(true);
});
