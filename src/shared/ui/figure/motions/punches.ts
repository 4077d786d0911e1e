import { traceArc } from '../geometry/hintPaths';
import type { Pose } from '../geometry/pose';
import { easeTo, snapTo, type MotionTable } from './motion';
import {
  GUARD,
  LEAD_SIDE_DRIVE,
  LEAD_SIDE_LOAD,
  plantFoot,
  REAR_SIDE_DRIVE,
  REAR_SIDE_LOAD,
  RETURN_TO_GUARD,
} from './stance';

const JAB: Pose = {
  ...GUARD,
  hip: [89, 110],
  leanDeg: 10,
  headDeg: 12,
  twist: -1.2,
  leadArm: [-9, -12],
  rearArm: [50, -74],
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
  hip: [88, 119],
  leanDeg: 32,
  headDeg: 24,
  leadArm: [92, -30],
  rearArm: [-36, 22],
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
    peak: snapTo({ ...LEAD_SIDE_DRIVE, leadArm: [-4, -72] }, 230),
    recovery: [RETURN_TO_GUARD],
    hints: { arc: traceArc([136, 68], [184, 66], [186, 36], [152, 34]) },
  },
  rear_hook: {
    windUp: [easeTo({ ...REAR_SIDE_LOAD, rearArm: [70, -40] }, 220)],
    peak: snapTo({ ...REAR_SIDE_DRIVE, leanDeg: 10, rearArm: [-4, -68] }, 240),
    recovery: [RETURN_TO_GUARD],
    hints: { arc: traceArc([146, 72], [192, 70], [196, 40], [168, 38]) },
  },
  lead_uppercut: {
    windUp: [easeTo({ ...LEAD_SIDE_LOAD, hip: [85, 117], leadArm: [84, -6] }, 240)],
    peak: snapTo({ ...LEAD_SIDE_DRIVE, hip: [86, 107], leanDeg: 2, leadArm: [28, -58] }, 230),
    recovery: [RETURN_TO_GUARD],
    hints: { arc: traceArc([122, 108], [150, 102], [160, 76], [158, 46]) },
  },
  rear_uppercut: {
    windUp: [easeTo({ ...REAR_SIDE_LOAD, hip: [80, 117], leanDeg: 12, rearArm: [96, 0] }, 240)],
    peak: snapTo({ ...REAR_SIDE_DRIVE, leanDeg: 6, rearArm: [26, -58] }, 240),
    recovery: [RETURN_TO_GUARD],
    hints: { arc: traceArc([130, 112], [158, 106], [170, 80], [168, 48]) },
  },
  lead_body_hook: {
    windUp: [easeTo({ ...LEAD_SIDE_LOAD, hip: [84, 120], leanDeg: 24, leadArm: [104, 6] }, 270)],
    peak: snapTo(LEAD_BODY_HOOK, 230),
    recovery: [RETURN_TO_GUARD],
    hints: { arc: traceArc([136, 126], [190, 128], [198, 100], [178, 94]) },
  },
  overhand: {
    windUp: [easeTo({ ...REAR_SIDE_LOAD, rearArm: [30, -100] }, 230)],
    peak: snapTo(OVERHAND, 270),
    recovery: [easeTo(GUARD, 420)],
    hints: { arc: traceArc([104, 36], [132, 14], [172, 24], [186, 54]) },
  },
};
