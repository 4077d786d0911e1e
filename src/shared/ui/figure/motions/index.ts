import { CLINCH_MOTIONS, CLINCH_VARIANTS } from './clinch';
import { DEFENSE_MOTIONS } from './defenses';
import { ELBOW_MOTIONS } from './elbows';
import { FEINT_MOTIONS } from './feints';
import { KICK_MOTIONS } from './kicks';
import { KNEE_MOTIONS } from './knees';
import { easeTo, type Motion, type MotionTable } from './motion';
import { PUNCH_MOTIONS } from './punches';
import { GUARD } from './stance';

const GUARD_MOTION: Motion = {
  windUp: [],
  peak: easeTo(GUARD, 200),
  recovery: [easeTo({ ...GUARD, hip: [80, 110] }, 320), easeTo(GUARD, 320)],
};

const MOTIONS: MotionTable = {
  guard: GUARD_MOTION,
  ...PUNCH_MOTIONS,
  ...KICK_MOTIONS,
  ...KNEE_MOTIONS,
  ...ELBOW_MOTIONS,
  ...CLINCH_MOTIONS,
  ...DEFENSE_MOTIONS,
  ...FEINT_MOTIONS,
};

export const FIGURE_IDS: readonly string[] = Object.keys(MOTIONS);

export function hasPoses(techniqueId: string): boolean {
  return FIGURE_IDS.includes(techniqueId);
}

/** A technique without poses, such as one that the user created, is shown as the guard. */
export function getMotion(techniqueId: string): Motion {
  return MOTIONS[techniqueId] ?? GUARD_MOTION;
}

/** The motion of a step that begins in the clinch, where a knee is thrown without letting go. */
export function getClinchMotion(techniqueId: string): Motion {
  return CLINCH_VARIANTS[techniqueId] ?? getMotion(techniqueId);
}
