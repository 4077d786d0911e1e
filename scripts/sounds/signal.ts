export const SAMPLE_RATE_HZ = 44_100;

/** -1 dBFS, which leaves headroom for the inter-sample peaks that resampling exposes. */
const PEAK_AMPLITUDE = 0.89;

export type Sound = {
  sampleRateHz: number;
  /** Mono samples in [-1, 1]. */
  samples: Float64Array;
};

/** Returns the amplitude at `timeSec`. A stateful signal is evaluated once per sample, in order. */
export type Signal = (timeSec: number) => number;

export function computeSine(frequencyHz: number, timeSec: number): number {
  return Math.sin(2 * Math.PI * frequencyHz * timeSec);
}

/** Exponential envelope that is 60 dB down after `decaySec`. */
export function computeDecayGain(decaySec: number, timeSec: number): number {
  return 0.001 ** (timeSec / decaySec);
}

/** Raised-cosine ramp from 0 at `progress` <= 0 to 1 at `progress` >= 1. */
export function computeRampGain(progress: number): number {
  return (1 - Math.cos(Math.PI * Math.min(1, Math.max(0, progress)))) / 2;
}

/** Stateful noise in a band around `centerHz`. The same `seed` gives the same samples. */
export function createBandNoise(centerHz: number, bandwidthHz: number, seed: number): Signal {
  const poleRadius = Math.exp((-Math.PI * bandwidthHz) / SAMPLE_RATE_HZ);
  const feedback = 2 * poleRadius * Math.cos((2 * Math.PI * centerHz) / SAMPLE_RATE_HZ);
  const inputGain = Math.sqrt(1 - poleRadius ** 2);
  let randomState = seed;
  let previousState = 0;
  let secondPreviousState = 0;

  return () => {
    // A linear congruential generator drives a two-pole resonator with zeros at DC and Nyquist.
    randomState = (Math.imul(randomState, 1_664_525) + 1_013_904_223) >>> 0;
    const whiteNoise = randomState / 2 ** 31 - 1;
    const state =
      inputGain * whiteNoise + feedback * previousState - poleRadius ** 2 * secondPreviousState;
    const output = state - secondPreviousState;
    secondPreviousState = previousState;
    previousState = state;
    return output;
  };
}

export function mixSignals(signals: readonly Signal[]): Signal {
  return (timeSec) => signals.reduce((sum, signal) => sum + signal(timeSec), 0);
}

/** Samples `signal`, fades its last `fadeOutSec` to zero and normalises the peak to -1 dBFS. */
export function renderSound(signal: Signal, durationSec: number, fadeOutSec: number): Sound {
  const sampleCount = Math.round(durationSec * SAMPLE_RATE_HZ);
  const samples = Float64Array.from({ length: sampleCount }, (_, index) => {
    const remainingSec = (sampleCount - 1 - index) / SAMPLE_RATE_HZ;
    return signal(index / SAMPLE_RATE_HZ) * computeRampGain(remainingSec / fadeOutSec);
  });
  const gain = PEAK_AMPLITUDE / computePeakAmplitude(samples);
  return { sampleRateHz: SAMPLE_RATE_HZ, samples: samples.map((sample) => sample * gain) };
}

export function computePeakAmplitude(samples: Float64Array): number {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}
