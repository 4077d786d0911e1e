import type { Hints } from '../geometry/framePaths';
import type { Pose } from '../geometry/pose';

export type Easing = 'in' | 'out' | 'inOut' | 'linear';

/** A pose, and the transition that reaches it from the previous keyframe. */
export type Keyframe = {
  pose: Pose;
  durationMs: number;
  easing: Easing;
  /** The opponent's body, in a clinch only. */
  opponent?: Pose;
};

export type Motion = {
  windUp: readonly Keyframe[];
  /** The most telling pose. It is held briefly in the animation and shown as the still. */
  peak: Keyframe;
  /** Ends in the guard, or in the clinch. */
  recovery: readonly Keyframe[];
  hints?: Hints;
};

export type MotionTable = Readonly<Record<string, Motion>>;

/** Starts and ends at rest. */
export function easeTo(pose: Pose, durationMs: number): Keyframe {
  return { pose, durationMs, easing: 'inOut' };
}

/** Starts at rest and passes through `pose` at speed. */
export function accelerateTo(pose: Pose, durationMs: number): Keyframe {
  return { pose, durationMs, easing: 'in' };
}

/** Passes through `pose` at a constant speed. */
export function passThrough(pose: Pose, durationMs: number): Keyframe {
  return { pose, durationMs, easing: 'linear' };
}

/** Starts at speed and stops at `pose`. */
export function snapTo(pose: Pose, durationMs: number): Keyframe {
  return { pose, durationMs, easing: 'out' };
}
