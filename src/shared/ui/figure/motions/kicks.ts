import { traceArc } from '../geometry/hintPaths';
import type { Pose } from '../geometry/pose';
import { accelerateTo, easeTo, passThrough, snapTo, type Motion, type MotionTable } from './motion';
import {
  GUARD,
  liftFoot,
  plantFoot,
  REAR_TOE_X,
  STEP_IN,
  swapSides,
  SWITCH_HOP,
  SWITCHED_STANCE,
} from './stance';

const LEAD_TEEP_CHAMBER: Pose = {
  ...GUARD,
  hip: [68, 103],
  leanDeg: -5,
  leadArm: [26, -60],
  leadLeg: liftFoot([108, 128], 10),
  rearLeg: plantFoot(REAR_TOE_X, 26),
};

const LEAD_TEEP: Pose = {
  ...LEAD_TEEP_CHAMBER,
  hip: [80, 104],
  leanDeg: -24,
  leadArm: [24, 6],
  rearArm: [44, -84],
  leadLeg: liftFoot([160, 97], -58),
  rearLeg: plantFoot(REAR_TOE_X, 40),
};

const REAR_TEEP_CHAMBER: Pose = {
  ...GUARD,
  hip: [90, 102],
  leanDeg: -6,
  twist: 0,
  leadArm: [20, -80],
  rearArm: [64, -20],
  leadLeg: STEP_IN.leadLeg,
  rearLeg: liftFoot([124, 128], 10),
};

const REAR_TEEP: Pose = {
  ...REAR_TEEP_CHAMBER,
  hip: [98, 100],
  leanDeg: -27,
  leadArm: [6, -96],
  rearArm: [122, 116],
  rearLeg: liftFoot([178, 95], -60),
};

/** The kicking leg passes the standing leg, with the knee ahead of the foot. */
const KICK_SWING: Pose = {
  ...GUARD,
  hip: [86, 102],
  leanDeg: -6,
  twist: 0.2,
  leadArm: [22, -84],
  rearArm: [56, 0],
  leadLeg: plantFoot(102, 44, 0.4),
  rearLeg: liftFoot([88, 156], 76),
};

const BODY_KICK: Pose = {
  ...KICK_SWING,
  hip: [88, 97],
  leanDeg: -30,
  headDeg: 2,
  twist: 0,
  leadArm: [2, -106],
  rearArm: [116, 128],
  leadLeg: plantFoot(82, 44, -1),
  rearLeg: liftFoot([167, 83], -6),
};

const LOW_KICK: Pose = {
  ...BODY_KICK,
  hip: [86, 106],
  leanDeg: -16,
  headDeg: 12,
  leadArm: [12, -96],
  leadLeg: plantFoot(78, 26, -1),
  rearLeg: liftFoot([158, 141], 32),
};

const HEAD_KICK: Pose = {
  ...BODY_KICK,
  hip: [94, 95],
  leanDeg: -50,
  headDeg: -16,
  leadArm: [-16, -106],
  rearArm: [104, 112],
  leadLeg: plantFoot(86, 54, -1),
  rearLeg: liftFoot([154, 42], -36),
};

/** A round kick as the rear leg throws it. `chamber` is the pose before the shin extends. */
type RoundKick = { chamber: Pose; impact: Pose; arc: string };

const ROUND_KICKS = {
  low: {
    chamber: { ...LOW_KICK, rearArm: [92, 70], rearLeg: liftFoot([124, 158], 62) },
    impact: LOW_KICK,
    arc: traceArc([108, 168], [130, 182], [156, 180], [172, 167]),
  },
  body: {
    chamber: { ...BODY_KICK, leanDeg: -20, rearArm: [92, 70], rearLeg: liftFoot([134, 126], 54) },
    impact: BODY_KICK,
    arc: traceArc([114, 156], [150, 156], [174, 134], [178, 106]),
  },
  head: {
    chamber: { ...HEAD_KICK, leanDeg: -32, rearArm: [88, 64], rearLeg: liftFoot([146, 100], 36) },
    impact: HEAD_KICK,
    arc: traceArc([118, 150], [166, 140], [188, 94], [175, 56]),
  },
} satisfies Record<string, RoundKick>;

function createRearKick({ chamber, impact, arc }: RoundKick): Motion {
  return {
    windUp: [easeTo(STEP_IN, 220), accelerateTo(KICK_SWING, 170), passThrough(chamber, 90)],
    peak: snapTo(impact, 150),
    recovery: [accelerateTo(chamber, 170), passThrough(KICK_SWING, 130), snapTo(GUARD, 280)],
    hints: { arc },
  };
}

function createLeadKick({ chamber, impact, arc }: RoundKick): Motion {
  return {
    windUp: [
      accelerateTo(SWITCH_HOP, 150),
      snapTo(SWITCHED_STANCE, 150),
      accelerateTo(swapSides(KICK_SWING), 170),
      passThrough(swapSides(chamber), 90),
    ],
    peak: snapTo(swapSides(impact), 150),
    recovery: [accelerateTo(swapSides(chamber), 180), snapTo(GUARD, 360)],
    hints: { arc },
  };
}

export const KICK_MOTIONS: MotionTable = {
  lead_teep: {
    windUp: [easeTo(LEAD_TEEP_CHAMBER, 320)],
    peak: snapTo(LEAD_TEEP, 210),
    recovery: [accelerateTo(LEAD_TEEP_CHAMBER, 220), snapTo(GUARD, 280)],
    hints: { arc: traceArc([122, 122], [136, 121], [150, 120], [164, 119]) },
  },
  rear_teep: {
    windUp: [easeTo(STEP_IN, 180), easeTo(REAR_TEEP_CHAMBER, 300)],
    peak: snapTo(REAR_TEEP, 210),
    recovery: [accelerateTo(REAR_TEEP_CHAMBER, 220), snapTo(GUARD, 360)],
    hints: { arc: traceArc([136, 120], [150, 119], [164, 118], [178, 117]) },
  },
  lead_low_kick: createLeadKick(ROUND_KICKS.low),
  rear_low_kick: createRearKick(ROUND_KICKS.low),
  lead_body_kick: createLeadKick(ROUND_KICKS.body),
  rear_body_kick: createRearKick(ROUND_KICKS.body),
  lead_head_kick: createLeadKick(ROUND_KICKS.head),
  rear_head_kick: createRearKick(ROUND_KICKS.head),
};
