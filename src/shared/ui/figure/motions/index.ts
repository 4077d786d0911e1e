import { easeTo, type Motion, type MotionTable } from './motion';
import { GUARD } from './stance';

const GUARD_MOTION: Motion = {
  windUp: [],
  peak: easeTo(GUARD, 200),
  recovery: [easeTo({ ...GUARD, hip: [80, 110] }, 320), easeTo(GUARD, 320)],
};

const MOTIONS: MotionTable = { guard: GUARD_MOTION };

export function hasPoses(techniqueId: string): boolean {
  return Object.hasOwn(MOTIONS, techniqueId);
}

/** A technique without poses, such as one that the user created, is shown as the guard. */
export function getMotion(techniqueId: string): Motion {
  return MOTIONS[techniqueId] ?? GUARD_MOTION;
}
