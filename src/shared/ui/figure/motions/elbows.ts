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
  hip: [85, 111],
  leanDeg: 8,
  twist: -1.6,
  leadArm: [-28, -180],
  rearArm: [84, -44],
};
const REAR_ELBOW: Pose = {
  ...REAR_SIDE_DRIVE,
  leanDeg: 10,
  twist: 1.5,
  leadArm: [84, -24],
  rearArm: [-26, -194],
};
const UPWARD_ELBOW: Pose = {
  ...LEAD_SIDE_DRIVE,
  hip: [84, 110],
  leanDeg: -2,
  twist: -1.6,
  leadArm: [-52, -158],
  rearArm: [88, -40],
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
  hip: [90, 113],
  leanDeg: 27,
  headDeg: 24,
  twist: 1.4,
  leadArm: [112, -4],
  rearArm: [12, -158],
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
  rearLeg: liftFoot([104, 170], 70),
};

const SPINNING_ELBOW: Pose = {
  ...SPIN_HALFWAY,
  hip: [116, 108],
  leanDeg: 2,
  headDeg: 4,
  twist: 1.2,
  facing: -1,
  leadArm: [124, -112],
  rearArm: [-24, -196],
  leadLeg: plantFoot(82, 24, -1),
  rearLeg: plantFoot(130, 38, -1),
};

export const ELBOW_MOTIONS: MotionTable = {
  lead_horizontal_elbow: {
    windUp: [easeTo({ ...LEAD_SIDE_LOAD, leadArm: [50, -92] }, 220)],
    peak: snapTo(LEAD_ELBOW, 210),
    recovery: [RETURN_TO_GUARD],
    hints: { arc: traceArc([118, 30], [176, 24], [184, 70], [144, 71]) },
  },
  rear_horizontal_elbow: {
    windUp: [easeTo({ ...REAR_SIDE_LOAD, rearArm: [62, -92] }, 220)],
    peak: snapTo(REAR_ELBOW, 230),
    recovery: [RETURN_TO_GUARD],
    hints: { arc: traceArc([124, 30], [184, 24], [192, 72], [152, 73]) },
  },
  lead_upward_elbow: {
    windUp: [easeTo({ ...LEAD_SIDE_LOAD, hip: [85, 115], leadArm: [66, -74] }, 230)],
    peak: snapTo(UPWARD_ELBOW, 220),
    recovery: [RETURN_TO_GUARD],
    hints: { arc: traceArc([120, 94], [140, 80], [144, 54], [135, 32]) },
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
    hints: { arc: traceArc([90, 122], [20, 156], [216, 156], [160, 120]) },
  },
};
