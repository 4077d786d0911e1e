import { createPercussionSignal, type PercussionModel } from './percussion.ts';
import {
  computeRampGain,
  computeSine,
  createBandNoise,
  renderSound,
  SAMPLE_RATE_HZ,
  type Signal,
  type Sound,
} from './signal.ts';

/** A steel dish struck by a metal hammer: sparse inharmonic partials, the upper ones shortest. */
const RING_BELL: PercussionModel = {
  partials: [
    { frequencyHz: 452, amplitude: 0.16, decaySec: 2.2, beatHz: 1.3 },
    { frequencyHz: 1046, amplitude: 1, decaySec: 3, beatHz: 4.1 },
    { frequencyHz: 1811, amplitude: 0.62, decaySec: 2.5, beatHz: 6.3 },
    { frequencyHz: 2734, amplitude: 0.74, decaySec: 2.1, beatHz: 8.9 },
    { frequencyHz: 3307, amplitude: 0.2, decaySec: 0.9 },
    { frequencyHz: 3809, amplitude: 0.46, decaySec: 1.5, beatHz: 11.7 },
    { frequencyHz: 5021, amplitude: 0.32, decaySec: 1.05, beatHz: 14.2 },
    { frequencyHz: 5683, amplitude: 0.12, decaySec: 0.45 },
    { frequencyHz: 6362, amplitude: 0.2, decaySec: 0.7, beatHz: 19 },
    { frequencyHz: 7817, amplitude: 0.13, decaySec: 0.45, beatHz: 23 },
    { frequencyHz: 9391, amplitude: 0.08, decaySec: 0.28 },
    { frequencyHz: 11_057, amplitude: 0.05, decaySec: 0.18 },
  ],
  transient: { centerHz: 4200, bandwidthHz: 4500, amplitude: 1.3, decaySec: 0.04 },
  attackSec: 0.0004,
  saturationAmplitude: 3.2,
};

/** Damped, so that the last of three strikes has decayed when the first callout starts at 1 s. */
const DAMPED_RING_BELL: PercussionModel = {
  ...RING_BELL,
  partials: RING_BELL.partials.map((partial) => ({ ...partial, decaySec: partial.decaySec * 0.7 })),
};

/** A bronze gong. Most of its energy is above 400 Hz, the lower limit of a phone speaker. */
const GONG: PercussionModel = {
  partials: [
    { frequencyHz: 221, amplitude: 0.42, decaySec: 3.4, beatHz: 1.1 },
    { frequencyHz: 447, amplitude: 1, decaySec: 3.1, beatHz: 2.9 },
    { frequencyHz: 611, amplitude: 0.6, decaySec: 2.7, beatHz: 3.7 },
    { frequencyHz: 839, amplitude: 0.74, decaySec: 2.6, beatHz: 2.3 },
    { frequencyHz: 1123, amplitude: 0.56, decaySec: 2.2, beatHz: 5.3 },
    { frequencyHz: 1397, amplitude: 0.36, decaySec: 1.9, beatHz: 6.1 },
    { frequencyHz: 1718, amplitude: 0.32, decaySec: 1.6, beatHz: 7.9 },
    { frequencyHz: 2129, amplitude: 0.22, decaySec: 1.3, beatHz: 9.7 },
    { frequencyHz: 2591, amplitude: 0.16, decaySec: 1, beatHz: 12.1 },
    { frequencyHz: 3163, amplitude: 0.1, decaySec: 0.75 },
    { frequencyHz: 3877, amplitude: 0.06, decaySec: 0.5 },
  ],
  transient: { centerHz: 1100, bandwidthHz: 1500, amplitude: 0.9, decaySec: 0.08 },
  attackSec: 0.002,
  saturationAmplitude: 3.2,
};

/** Two hardwood blocks: heavily damped partials under a strong transient. */
const CLAPPER: PercussionModel = {
  partials: [
    { frequencyHz: 683, amplitude: 0.55, decaySec: 0.13 },
    { frequencyHz: 1187, amplitude: 1, decaySec: 0.15 },
    { frequencyHz: 1873, amplitude: 0.8, decaySec: 0.11 },
    { frequencyHz: 2609, amplitude: 0.6, decaySec: 0.08 },
    { frequencyHz: 3701, amplitude: 0.4, decaySec: 0.05 },
    { frequencyHz: 5233, amplitude: 0.25, decaySec: 0.03 },
  ],
  transient: { centerHz: 1900, bandwidthHz: 1600, amplitude: 0.9, decaySec: 0.06 },
  attackSec: 0.0003,
  saturationAmplitude: 1.5,
};

const SINGLE_STRIKE = [{ startSec: 0, gain: 1 }];

export function synthesizeClassicBell(): Sound {
  return renderSound(createPercussionSignal(RING_BELL, SINGLE_STRIKE), 2.6, 0.4);
}

export function synthesizeTripleBell(): Sound {
  const strikes = [
    { startSec: 0, gain: 1 },
    { startSec: 0.192, gain: 0.92 },
    { startSec: 0.381, gain: 1 },
  ];
  return renderSound(createPercussionSignal(DAMPED_RING_BELL, strikes), 2.4, 0.4);
}

export function synthesizeGong(): Sound {
  return renderSound(createPercussionSignal(GONG, SINGLE_STRIKE), 2.9, 0.5);
}

export function synthesizeClap(): Sound {
  const strikes = [
    { startSec: 0, gain: 1 },
    { startSec: 0.22, gain: 0.9 },
    { startSec: 0.44, gain: 1 },
  ];
  return renderSound(createPercussionSignal(CLAPPER, strikes), 0.7, 0.05);
}

/** The pea circles the chamber and modulates both the pitch and the level of the tone. */
function createWhistleSignal(): Signal {
  const toneHz = 2950;
  const peaRotationHz = 38;
  const breathNoise = createBandNoise(toneHz, 1800, 1);
  let phaseRadians = 0;

  return (timeSec) => {
    const pressure = computeRampGain(timeSec / 0.015);
    const onsetPitchRatio = 0.93 + 0.07 * computeRampGain(timeSec / 0.06);
    const rotationJitterSec = 0.003 * computeSine(6.7, timeSec);
    const peaPosition = computeSine(peaRotationHz, timeSec + rotationJitterSec);
    const frequencyHz = toneHz * onsetPitchRatio * (1 + 0.045 * peaPosition);
    phaseRadians += (2 * Math.PI * frequencyHz) / SAMPLE_RATE_HZ;
    const tone =
      Math.sin(phaseRadians) +
      0.12 * Math.sin(2 * phaseRadians) +
      0.05 * Math.sin(3 * phaseRadians);
    return pressure * ((0.68 + 0.32 * peaPosition) * tone + 0.09 * breathNoise(timeSec));
  };
}

export function synthesizeWhistle(): Sound {
  return renderSound(createWhistleSignal(), 0.48, 0.07);
}

/**
 * The loop whose playback status drives the session clock: 50 Hz at -80 dBFS. It is inaudible but
 * not digital silence, and it has a whole number of periods, so the loop boundary is continuous.
 */
export function synthesizeClock(): Sound {
  const sampleRateHz = 8000;
  const samples = Float64Array.from(
    { length: 10 * sampleRateHz },
    (_, index) => 0.0001 * computeSine(50, index / sampleRateHz),
  );
  return { sampleRateHz, samples };
}
