import { traceArc, traceOpponentArm, traceOpponentLeg } from '../geometry/hintPaths';
import type { Pose } from '../geometry/pose';
import { easeTo, snapTo, type MotionTable } from './motion';
import { GUARD, LEAD_TOE_X, liftFoot, plantFoot, REAR_TOE_X, RETURN_TO_GUARD } from './stance';

const CHECK: Pose = {
  ...GUARD,
  hip: [74, 102],
  leanDeg: 2,
  leadArm: [24, -78],
  leadLeg: liftFoot([108, 127], 50),
  rearLeg: plantFoot(REAR_TOE_X + 6, 24),
};

const PARRY: Pose = {
  ...GUARD,
  hip: [79, 108],
  leanDeg: 0,
  twist: 0.5,
  leadArm: [40, -84],
  rearArm: [26, -40],
};

const SLIP: Pose = {
  ...GUARD,
  hip: [80, 116],
  leanDeg: 32,
  headDeg: 10,
  twist: 0.4,
  leadArm: [62, -44],
  rearArm: [84, -52],
};

const HIGH_BLOCK: Pose = {
  ...GUARD,
  hip: [80, 113],
  leanDeg: 9,
  headDeg: 22,
  twist: 0,
  leadArm: [-4, -98],
  rearArm: [2, -124],
};

const LEAN_BACK: Pose = {
  ...GUARD,
  hip: [80, 108],
  leanDeg: -34,
  headDeg: -4,
  leadArm: [34, -40],
  rearArm: [52, -74],
  leadLeg: plantFoot(LEAD_TOE_X, 30),
  rearLeg: plantFoot(52),
};

const CATCH_OPEN: Pose = {
  ...GUARD,
  hip: [76, 108],
  leanDeg: 0,
  rearArm: [16, -8],
  rearLeg: plantFoot(56, 30),
};
const CATCH: Pose = {
  ...CATCH_OPEN,
  hip: [74, 111],
  leanDeg: 4,
  twist: -1.2,
  leadArm: [18, -76],
  rearArm: [78, 2],
};

export const DEFENSE_MOTIONS: MotionTable = {
  check: {
    windUp: [],
    peak: snapTo(CHECK, 320),
    recovery: [RETURN_TO_GUARD],
    hints: { attack: traceOpponentLeg([182, 110], { ankle: [103, 110], footDeg: 4 }) },
  },
  parry: {
    windUp: [easeTo({ ...PARRY, twist: 0, rearArm: [26, -74] }, 200)],
    peak: snapTo(PARRY, 190),
    recovery: [RETURN_TO_GUARD],
    hints: {
      attack: traceOpponentArm([190, 60], [170, 168]),
      arc: traceArc([112, 26], [132, 22], [148, 32], [152, 46]),
    },
  },
  slip: {
    windUp: [],
    peak: snapTo(SLIP, 320),
    recovery: [RETURN_TO_GUARD],
    hints: {
      attack: traceOpponentArm([176, 36], [184, 186]),
      arc: traceArc([78, 28], [68, 42], [72, 56], [84, 62]),
    },
  },
  high_block: {
    windUp: [],
    peak: snapTo(HIGH_BLOCK, 280),
    recovery: [RETURN_TO_GUARD],
    hints: { attack: traceOpponentArm([190, 62], [178, 206]) },
  },
  lean_back: {
    windUp: [],
    peak: snapTo(LEAN_BACK, 360),
    recovery: [easeTo(GUARD, 400)],
    hints: {
      attack: traceOpponentLeg([176, 88], { ankle: [108, 46], footDeg: -26 }),
      arc: traceArc([84, 24], [70, 20], [56, 22], [44, 29]),
    },
  },
  kick_catch: {
    windUp: [easeTo(CATCH_OPEN, 260)],
    peak: snapTo(CATCH, 240),
    recovery: [easeTo(GUARD, 380)],
    hints: { attack: traceOpponentLeg([146, 100], { ankle: [67, 81], footDeg: -22 }) },
  },
};
