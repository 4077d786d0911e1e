import { traceArc } from '../geometry/hintPaths';
import type { Pose } from '../geometry/pose';
import { accelerateTo, easeTo, passThrough, snapTo, type MotionTable } from './motion';
import {
  GUARD,
  LEAD_SIDE_DRIVE,
  LEAD_SIDE_LOAD,
  LEAD_TOE_X,
  liftFoot,
  plantFoot,
  REAR_SIDE_DRIVE,
  REAR_SIDE_LOAD,
  REAR_TOE_X,
  RETURN_TO_GUARD,
} from './stance';

const LEAD_ELBOW: Pose = {
  ...LEAD_SIDE_DRIVE,
  hip: [89, 110],
  leanDeg: 8,
  twist: -1.6,
  leadArm: [-14, -178],
  rearArm: [84, -62],
};
const REAR_ELBOW: Pose = {
  ...REAR_SIDE_DRIVE,
  leanDeg: 10,
  twist: 1.5,
  leadArm: [74, -40],
  rearArm: [-16, -200],
};
const UPWARD_ELBOW: Pose = {
  ...LEAD_SIDE_DRIVE,
  hip: [90, 107],
  leanDeg: -2,
  twist: -1.6,
  leadArm: [-46, -170],
  rearArm: [70, -56],
};

const RAISED_ELBOW: Pose = {
  ...GUARD,
  hip: [84, 104],
  leanDeg: -2,
  twist: 0.4,
  rearArm: [-62, -200],
};
const SLASHING_ELBOW: Pose = {
  ...REAR_SIDE_DRIVE,
  hip: [90, 116],
  leanDeg: 27,
  headDeg: 24,
  twist: 1.4,
  leadArm: [96, -20],
  rearArm: [16, -150],
};

const SPIN_STEP: Pose = {
  ...GUARD,
  hip: [92, 108],
  twist: -1,
  facing: 0.5,
  leadArm: [64, -80],
  rearArm: [80, -84],
  leadLeg: plantFoot(LEAD_TOE_X, 44, 0.4),
  rearLeg: plantFoot(REAR_TOE_X, 60, 0.5),
};

const SPIN_HALFWAY: Pose = {
  ...SPIN_STEP,
  hip: [100, 104],
  leanDeg: 0,
  twist: 0,
  facing: -0.6,
  leadArm: [112, -104],
  rearArm: [70, -130],
  leadLeg: plantFoot(100, 40, -0.8),
  rearLeg: liftFoot([84, 170], 70),
};

const SPINNING_ELBOW: Pose = {
  ...SPIN_HALFWAY,
  hip: [100, 110],
  leanDeg: 2,
  headDeg: 4,
  twist: 1.2,
  facing: -1,
  leadArm: [124, -112],
  rearArm: [-16, -196],
  leadLeg: plantFoot(116, 40, -1),
  rearLeg: plantFoot(REAR_TOE_X, 20, -1),
};

export const ELBOW_MOTIONS: MotionTable = {
  lead_horizontal_elbow: {
    windUp: [easeTo({ ...LEAD_SIDE_LOAD, leadArm: [50, -92] }, 220)],
    peak: snapTo(LEAD_ELBOW, 210),
    recovery: [RETURN_TO_GUARD],
    hints: { arc: traceArc([128, 76], [176, 76], [184, 46], [152, 42]) },
  },
  rear_horizontal_elbow: {
    windUp: [easeTo({ ...REAR_SIDE_LOAD, rearArm: [62, -92] }, 220)],
    peak: snapTo(REAR_ELBOW, 230),
    recovery: [RETURN_TO_GUARD],
    hints: { arc: traceArc([142, 76], [184, 76], [190, 46], [158, 42]) },
  },
  lead_upward_elbow: {
    windUp: [easeTo({ ...LEAD_SIDE_LOAD, hip: [85, 115], leadArm: [66, -74] }, 230)],
    peak: snapTo(UPWARD_ELBOW, 220),
    recovery: [RETURN_TO_GUARD],
    hints: { arc: traceArc([124, 94], [144, 80], [148, 54], [139, 32]) },
  },
  rear_diagonal_elbow: {
    windUp: [easeTo(RAISED_ELBOW, 320)],
    peak: snapTo(SLASHING_ELBOW, 230),
    recovery: [easeTo(GUARD, 380)],
    hints: { arc: traceArc([122, 20], [152, 28], [170, 54], [170, 84]) },
  },
  spinning_elbow: {
    windUp: [accelerateTo(SPIN_STEP, 300), passThrough(SPIN_HALFWAY, 170)],
    peak: snapTo(SPINNING_ELBOW, 210),
    recovery: [accelerateTo(SPIN_HALFWAY, 220), passThrough(SPIN_STEP, 150), snapTo(GUARD, 240)],
    hints: { arc: traceArc([72, 82], [4, 112], [176, 112], [152, 72]) },
  },
};
