import fc from 'fast-check';

export type Fault =
  | { type: 'lock' | 'unlock' | 'endCall' | 'unplugHeadphones' }
  | { type: 'pause' | 'resume' | 'skipRest' | 'kill' }
  | { type: 'startCall'; emitsEvent: boolean }
  | { type: 'stall'; durationMs: number }
  | { type: 'setSpeechMode'; speechMode: 'normal' | 'lostCallbacks' }
  | { type: 'shiftWallClock'; offsetMs: number };

/** `delayMs` counts from the previous step, or from the start of `ready`. */
type FaultStep = { delayMs: number; fault: Fault };

export type FaultScenario = {
  roundCount: number;
  roundSec: number;
  restSec: number;
  betweenCallouts: boolean;
  calisthenics: boolean;
  seed: number;
  /** For `createSimulatedPhone`. */
  phoneOptions: { tickLatenessMs: number; speechEngineStartMs: number };
  steps: FaultStep[];
};

/** Longer than a tick plus a seek, so that one step has taken effect before the next. */
const MIN_STEP_DELAY_MS = 50;

const delayArbitrary = fc.oneof(
  fc.integer({ min: MIN_STEP_DELAY_MS, max: 4000 }),
  fc.integer({ min: MIN_STEP_DELAY_MS, max: 30_000 }),
);

/** Gives each fault a random delay, and keeps their order. */
function createSequence(...faults: fc.Arbitrary<Fault>[]): fc.Arbitrary<FaultStep[]> {
  return fc.tuple(...faults.map((fault) => fc.record({ delayMs: delayArbitrary, fault })));
}

const resume = fc.constant<Fault>({ type: 'resume' });
const endCall = fc.constant<Fault>({ type: 'endCall' });
const startCall = fc.boolean().map<Fault>((emitsEvent) => ({ type: 'startCall', emitsEvent }));

const singleFault = fc.oneof(
  fc.constantFrom<Fault>({ type: 'lock' }, { type: 'unlock' }),
  fc.constant<Fault>({ type: 'skipRest' }),
  fc.integer({ min: 100, max: 5000 }).map<Fault>((durationMs) => ({ type: 'stall', durationMs })),
  fc.constantFrom<Fault>(
    { type: 'setSpeechMode', speechMode: 'lostCallbacks' },
    { type: 'setSpeechMode', speechMode: 'normal' },
  ),
  fc
    .integer({ min: -86_400_000, max: 86_400_000 })
    .map<Fault>((offsetMs) => ({ type: 'shiftWallClock', offsetMs })),
);

const sequenceArbitrary = fc.oneof(
  { weight: 8, arbitrary: createSequence(singleFault) },
  createSequence(fc.constant({ type: 'pause' }), singleFault, resume),
  createSequence(fc.constant({ type: 'unplugHeadphones' }), resume),
  createSequence(startCall, endCall, resume),
  createSequence(fc.constant({ type: 'lock' }), startCall, endCall, resume),
  createSequence(startCall, resume, singleFault, endCall, resume),
);

const killArbitrary = fc.option(fc.record({ index: fc.nat(), delayMs: delayArbitrary }), {
  freq: 2,
});

const stepsArbitrary = fc
  .tuple(fc.array(sequenceArbitrary, { maxLength: 12, size: 'max' }), killArbitrary)
  .map(([sequences, kill]): FaultStep[] => {
    const steps = sequences.flat();
    if (!kill) return steps;
    const stepsBeforeKill = steps.slice(0, kill.index % (steps.length + 1));
    return [...stepsBeforeKill, { delayMs: kill.delayMs, fault: { type: 'kill' } }];
  });

/** Sessions of up to 3 × 1:00 with random faults. About half of them end in a kill. */
export const faultScenarioArbitrary: fc.Arbitrary<FaultScenario> = fc.record({
  roundCount: fc.integer({ min: 1, max: 3 }),
  roundSec: fc.constantFrom(30, 45, 60),
  restSec: fc.constantFrom(0, 15, 30),
  betweenCallouts: fc.boolean(),
  calisthenics: fc.boolean(),
  seed: fc.integer(),
  phoneOptions: fc.record({
    tickLatenessMs: fc.integer({ min: 0, max: 4 }),
    speechEngineStartMs: fc.constantFrom(0, 1500, 15_000),
  }),
  steps: stepsArbitrary,
});
