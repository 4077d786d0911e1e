import type { Frame, Hints } from './geometry/framePaths';
import { interpolateNumber } from './geometry/point';
import { interpolatePose } from './geometry/pose';
import { getClinchMotion, getMotion } from './motions';
import { easeTo, type Easing, type Keyframe } from './motions/motion';
import { GUARD, RETURN_TO_GUARD } from './motions/stance';

const PEAK_HOLD_MS = 260;
const LOOP_REST_MS = 600;

/** The transition between two keyframes. */
type Segment = {
  startMs: number;
  stepIndex: number;
  from: Keyframe;
  to: Keyframe;
  hints: Hints;
  fromHintOpacity: number;
  toHintOpacity: number;
};

export type Timeline = {
  segments: readonly [Segment, ...Segment[]];
  durationMs: number;
  /** The time at which the first step is in its still pose. */
  stillTimeMs: number;
};

export function getStillFrame(techniqueId: string): Frame {
  const { peak, hints = {} } = getMotion(techniqueId);
  return {
    pose: peak.pose,
    hints,
    hintOpacity: 1,
    opponent: peak.opponent ?? null,
    opponentOpacity: 1,
  };
}

/** One loop: a rest in guard, each technique in order, and the return to guard. */
export function buildTimeline(techniqueIds: readonly string[]): Timeline {
  const rest = easeTo(GUARD, LOOP_REST_MS / 2);
  let lastSegment: Segment = {
    startMs: 0,
    stepIndex: 0,
    from: rest,
    to: rest,
    hints: {},
    fromHintOpacity: 0,
    toHintOpacity: 0,
  };
  const segments: [Segment, ...Segment[]] = [lastSegment];
  let stillTimeMs = 0;

  function appendSegment(to: Keyframe, stepIndex: number, hints: Hints, toHintOpacity: number) {
    lastSegment = {
      startMs: lastSegment.startMs + lastSegment.to.durationMs,
      stepIndex,
      from: lastSegment.to,
      to,
      hints,
      fromHintOpacity: lastSegment.toHintOpacity,
      toHintOpacity,
    };
    segments.push(lastSegment);
  }

  techniqueIds.forEach((techniqueId, stepIndex) => {
    const isInClinch = lastSegment.to.opponent !== undefined;
    const motion = isInClinch ? getClinchMotion(techniqueId) : getMotion(techniqueId);
    const { windUp, peak, recovery, hints = {} } = motion;
    windUp.forEach((keyframe) => appendSegment(keyframe, stepIndex, hints, 0));
    appendSegment(peak, stepIndex, hints, 1);
    appendSegment({ ...peak, durationMs: PEAK_HOLD_MS }, stepIndex, hints, 1);
    if (stepIndex === 0) stillTimeMs = lastSegment.startMs;
    recovery.forEach((keyframe) => appendSegment(keyframe, stepIndex, hints, 0));
  });
  appendSegment(RETURN_TO_GUARD, lastSegment.stepIndex, {}, 0);
  appendSegment(rest, lastSegment.stepIndex, {}, 0);

  return { segments, stillTimeMs, durationMs: lastSegment.startMs + rest.durationMs };
}

function applyEasing(easing: Easing, progress: number): number {
  'worklet';
  switch (easing) {
    case 'in':
      return progress ** 2;
    case 'out':
      return 1 - (1 - progress) ** 2;
    case 'inOut':
      return progress ** 2 * (3 - 2 * progress);
    case 'linear':
      return progress;
  }
}

function findSegment(timeline: Timeline, loopTimeMs: number): Segment {
  'worklet';
  return (
    timeline.segments.findLast((segment) => segment.startMs <= loopTimeMs) ?? timeline.segments[0]
  );
}

/** `timeMs` wraps at the end of the loop. */
export function getStepIndex(timeline: Timeline, timeMs: number): number {
  'worklet';
  return findSegment(timeline, timeMs % timeline.durationMs).stepIndex;
}

/** `timeMs` wraps at the end of the loop. */
export function sampleFrame(timeline: Timeline, timeMs: number): Frame {
  'worklet';
  const loopTimeMs = timeMs % timeline.durationMs;
  const segment = findSegment(timeline, loopTimeMs);
  const { from, to } = segment;
  const progress = applyEasing(to.easing, (loopTimeMs - segment.startMs) / to.durationMs);
  return {
    pose: interpolatePose(from.pose, to.pose, progress),
    hints: segment.hints,
    hintOpacity: interpolateNumber(segment.fromHintOpacity, segment.toHintOpacity, progress),
    opponent:
      from.opponent && to.opponent
        ? interpolatePose(from.opponent, to.opponent, progress)
        : (from.opponent ?? to.opponent ?? null),
    opponentOpacity: interpolateNumber(from.opponent ? 1 : 0, to.opponent ? 1 : 0, progress),
  };
}
