import { traceArc } from '../geometry/hintPaths';
import type { Pose } from '../geometry/pose';
import { accelerateTo, easeTo, snapTo, type MotionTable } from './motion';
import {
  GUARD,
  LEAD_SIDE_DRIVE,
  LEAD_SIDE_LOAD,
  plantFoot,
  REAR_SIDE_DRIVE,
  REAR_SIDE_LOAD,
  REAR_TOE_X,
  RETURN_TO_GUARD,
} from './stance';

const JAB: Pose = {
  ...GUARD,
  hip: [87, 110],
  leanDeg: 10,
  headDeg: 12,
  twist: -1.2,
  leadArm: [-9, -12],
  rearArm: [66, -70],
  leadLeg: plantFoot(130),
};

const CROSS: Pose = { ...REAR_SIDE_DRIVE, rearArm: [-8, -11] };

const LEAD_BODY_HOOK: Pose = {
  ...LEAD_SIDE_DRIVE,
  hip: [82, 122],
  leanDeg: 24,
  headDeg: 10,
  leadArm: [58, -6],
  rearArm: [66, -72],
};

const OVERHAND: Pose = {
  ...REAR_SIDE_DRIVE,
  hip: [88, 115],
  leanDeg: 32,
  headDeg: 24,
  leadArm: [100, -14],
  rearArm: [-28, 30],
  leadLeg: plantFoot(128),
};

export const PUNCH_MOTIONS: MotionTable = {
  jab: {
    windUp: [easeTo({ ...GUARD, hip: [81, 109], leadArm: [42, -64] }, 130)],
    peak: snapTo(JAB, 190),
    recovery: [easeTo(GUARD, 280)],
  },
  cross: {
    windUp: [easeTo(REAR_SIDE_LOAD, 150)],
    peak: snapTo(CROSS, 220),
    recovery: [RETURN_TO_GUARD],
  },
  lead_hook: {
    windUp: [easeTo({ ...LEAD_SIDE_LOAD, leadArm: [44, -40] }, 220)],
    peak: snapTo({ ...LEAD_SIDE_DRIVE, leadArm: [-38, 24] }, 230),
    recovery: [RETURN_TO_GUARD],
    hints: { arc: traceArc([122, 30], [186, 24], [196, 82], [140, 82]) },
  },
  rear_hook: {
    windUp: [easeTo({ ...REAR_SIDE_LOAD, rearArm: [70, -40] }, 220)],
    peak: snapTo({ ...REAR_SIDE_DRIVE, leanDeg: 10, rearArm: [-34, 26], leadArm: [76, -42] }, 240),
    recovery: [RETURN_TO_GUARD],
    hints: { arc: traceArc([132, 30], [200, 24], [210, 86], [154, 86]) },
  },
  lead_uppercut: {
    windUp: [easeTo({ ...LEAD_SIDE_LOAD, hip: [85, 117], leadArm: [84, -6] }, 240)],
    peak: snapTo(
      {
        ...LEAD_SIDE_DRIVE,
        hip: [88, 110],
        leanDeg: 7,
        leadArm: [8, -70],
        rearLeg: plantFoot(REAR_TOE_X, 36),
      },
      230,
    ),
    recovery: [RETURN_TO_GUARD],
    hints: { arc: traceArc([124, 104], [154, 98], [165, 72], [163, 40]) },
  },
  rear_uppercut: {
    windUp: [easeTo({ ...REAR_SIDE_LOAD, hip: [80, 117], leanDeg: 12, rearArm: [96, 0] }, 240)],
    peak: snapTo({ ...REAR_SIDE_DRIVE, leanDeg: 6, rearArm: [14, -74] }, 240),
    recovery: [RETURN_TO_GUARD],
    hints: { arc: traceArc([124, 106], [152, 100], [162, 74], [160, 42]) },
  },
  lead_body_hook: {
    windUp: [easeTo({ ...LEAD_SIDE_LOAD, hip: [84, 120], leanDeg: 24, leadArm: [104, 6] }, 270)],
    peak: snapTo(LEAD_BODY_HOOK, 230),
    recovery: [RETURN_TO_GUARD],
    hints: { arc: traceArc([150, 80], [200, 80], [204, 124], [156, 124]) },
  },
  overhand: {
    windUp: [
      easeTo({ ...REAR_SIDE_LOAD, rearArm: [30, -100] }, 230),
      accelerateTo({ ...REAR_SIDE_DRIVE, twist: 0.2, rearArm: [-38, -48] }, 150),
    ],
    peak: snapTo(OVERHAND, 170),
    recovery: [easeTo(GUARD, 420)],
    hints: { arc: traceArc([104, 36], [132, 14], [172, 24], [186, 54]) },
  },
};
