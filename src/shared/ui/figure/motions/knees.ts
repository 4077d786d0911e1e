import { traceArc } from '../geometry/hintPaths';
import type { Pose } from '../geometry/pose';
import { accelerateTo, easeTo, snapTo, type MotionTable } from './motion';
import {
  GUARD,
  liftFoot,
  plantFoot,
  STEP_IN,
  swapSides,
  SWITCH_HOP,
  SWITCHED_STANCE,
} from './stance';

const KNEE_SWING: Pose = {
  ...GUARD,
  hip: [92, 102],
  leanDeg: -2,
  leadArm: [20, -74],
  rearArm: [50, -10],
  leadLeg: plantFoot(110, 34),
  rearLeg: liftFoot([84, 152], 90),
};

const STRAIGHT_KNEE: Pose = {
  ...KNEE_SWING,
  hip: [104, 96],
  leanDeg: -24,
  headDeg: 10,
  twist: -0.2,
  leadArm: [0, -98],
  rearArm: [114, 126],
  leadLeg: plantFoot(110, 56),
  rearLeg: liftFoot([128, 118], 98),
};

const KNEE_ARC = traceArc([132, 140], [150, 130], [160, 112], [162, 90]);

export const KNEE_MOTIONS: MotionTable = {
  lead_knee: {
    windUp: [
      accelerateTo(SWITCH_HOP, 150),
      snapTo(SWITCHED_STANCE, 150),
      accelerateTo(swapSides(KNEE_SWING), 170),
    ],
    peak: snapTo(swapSides(STRAIGHT_KNEE), 200),
    recovery: [easeTo(GUARD, 440)],
    hints: { arc: KNEE_ARC },
  },
  rear_knee: {
    windUp: [easeTo(STEP_IN, 220), accelerateTo(KNEE_SWING, 170)],
    peak: snapTo(STRAIGHT_KNEE, 200),
    recovery: [accelerateTo(KNEE_SWING, 220), snapTo(GUARD, 260)],
    hints: { arc: KNEE_ARC },
  },
};
