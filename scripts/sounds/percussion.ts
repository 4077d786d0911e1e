import {
  computeDecayGain,
  computeRampGain,
  computeSine,
  createBandNoise,
  mixSignals,
  type Signal,
} from './signal.ts';

/** One vibration mode of a struck body. */
type ModalPartial = {
  frequencyHz: number;
  amplitude: number;
  /** Time to fall by 60 dB. */
  decaySec: number;
  /** An asymmetric body splits a mode into two frequencies this far apart, which beat. */
  beatHz?: number;
};

export type PercussionModel = {
  partials: readonly ModalPartial[];
  /** The noise burst of the contact between the striker and the body. */
  transient: { centerHz: number; bandwidthHz: number; amplitude: number; decaySec: number };
  attackSec: number;
  /** Amplitude above which the sum is compressed, so that the attack does not set the loudness. */
  saturationAmplitude: number;
};

type Strike = { startSec: number; gain: number };

/** Below 1, so that a beating pair never cancels completely. */
const SPLIT_MODE_GAIN = 0.35;

function computePartialAmplitude(partial: ModalPartial, timeSec: number): number {
  const { frequencyHz, amplitude, decaySec, beatHz } = partial;
  const splitMode = beatHz ? SPLIT_MODE_GAIN * computeSine(frequencyHz + beatHz, timeSec) : 0;
  const envelope = amplitude * computeDecayGain(decaySec, timeSec);
  return envelope * (computeSine(frequencyHz, timeSec) + splitMode);
}

function createStrikeSignal(model: PercussionModel, strike: Strike, seed: number): Signal {
  const { partials, transient, attackSec } = model;
  const noise = createBandNoise(transient.centerHz, transient.bandwidthHz, seed);

  return (timeSec) => {
    const elapsedSec = timeSec - strike.startSec;
    if (elapsedSec < 0) return 0;
    const resonance = partials.reduce(
      (sum, partial) => sum + computePartialAmplitude(partial, elapsedSec),
      0,
    );
    const contact =
      transient.amplitude * computeDecayGain(transient.decaySec, elapsedSec) * noise(elapsedSec);
    return strike.gain * computeRampGain(elapsedSec / attackSec) * (resonance + contact);
  };
}

/** Modal synthesis: each strike excites every partial of `model`, and the strikes overlap. */
export function createPercussionSignal(model: PercussionModel, strikes: readonly Strike[]): Signal {
  const signal = mixSignals(
    strikes.map((strike, index) => createStrikeSignal(model, strike, index + 1)),
  );
  return (timeSec) => Math.tanh(signal(timeSec) / model.saturationAmplitude);
}
