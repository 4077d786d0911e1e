import { traceGhost } from '../geometry/hintPaths';
import type { Pose } from '../geometry/pose';
import { easeTo, snapTo, type MotionTable } from './motion';
import { GUARD, liftFoot, plantFoot, REAR_TOE_X, STEP_IN } from './stance';

const JAB_FEINT: Pose = {
  ...GUARD,
  hip: [86, 112],
  leanDeg: 11,
  twist: -1.1,
  leadArm: [52, -34],
  leadLeg: plantFoot(128),
};

const TEEP_FEINT: Pose = {
  ...GUARD,
  hip: [72, 103],
  leanDeg: -8,
  leadLeg: liftFoot([104, 142], 24),
  rearLeg: plantFoot(REAR_TOE_X, 26),
};

const KICK_FEINT: Pose = {
  ...STEP_IN,
  hip: [90, 105],
  leanDeg: -10,
  twist: 0.5,
  leadArm: [16, -88],
  rearArm: [118, 112],
  leadLeg: plantFoot(120, 28),
  rearLeg: plantFoot(REAR_TOE_X, 84),
};

export const FEINT_MOTIONS: MotionTable = {
  jab_feint: {
    windUp: [],
    peak: snapTo(JAB_FEINT, 190),
    recovery: [easeTo(GUARD, 260)],
    hints: { ghost: traceGhost('punch', [112, 62], -12) },
  },
  teep_feint: {
    windUp: [],
    peak: snapTo(TEEP_FEINT, 280),
    recovery: [easeTo(GUARD, 300)],
    hints: { ghost: traceGhost('teep', [86, 102], -5) },
  },
  kick_feint: {
    windUp: [easeTo(STEP_IN, 180)],
    peak: snapTo(KICK_FEINT, 230),
    recovery: [easeTo(GUARD, 320)],
    hints: { ghost: traceGhost('kick', KICK_FEINT.hip, -16) },
  },
};
