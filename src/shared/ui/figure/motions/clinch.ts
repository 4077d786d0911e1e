import { traceArc } from '../geometry/hintPaths';
import { BOX_SIZE } from '../geometry/point';
import type { ArmPose, LegPose, Pose } from '../geometry/pose';
import { easeTo, snapTo, type Keyframe, type Motion, type MotionTable } from './motion';
import { GUARD, liftFoot, plantFoot, swapSides } from './stance';

function mirrorArm([upperArmDeg, forearmDeg]: ArmPose): ArmPose {
  return [180 - upperArmDeg, 180 - forearmDeg];
}

function mirrorLeg({ ankle, footDeg, footFacing }: LegPose): LegPose {
  return { ankle: [BOX_SIZE - ankle[0], ankle[1]], footDeg, footFacing: -footFacing };
}

/** Reflects `pose` across the middle of the box, so that the opponent is posed like the fighter. */
function mirrorPose(pose: Pose): Pose {
  return {
    hip: [BOX_SIZE - pose.hip[0], pose.hip[1]],
    leanDeg: -pose.leanDeg,
    headDeg: pose.headDeg,
    twist: -pose.twist,
    facing: -pose.facing,
    leadArm: mirrorArm(pose.leadArm),
    rearArm: mirrorArm(pose.rearArm),
    leadLeg: mirrorLeg(pose.leadLeg),
    rearLeg: mirrorLeg(pose.rearLeg),
  };
}

function addOpponent(keyframe: Keyframe, opponent: Pose): Keyframe {
  return { ...keyframe, opponent: mirrorPose(opponent) };
}

const REACH: Pose = { ...GUARD, hip: [80, 107], leadArm: [-4, -30], rearArm: [20, -46] };

const CLINCH: Pose = {
  ...GUARD,
  hip: [80, 103],
  leanDeg: 4,
  twist: 0.2,
  leadArm: [8, -30],
  rearArm: [52, -22],
  leadLeg: plantFoot(110, 32),
  rearLeg: plantFoot(68, 44),
};

const OPPONENT_UPRIGHT: Pose = {
  ...GUARD,
  hip: [48, 107],
  leadArm: [70, -40],
  rearArm: [84, -40],
  leadLeg: plantFoot(80),
  rearLeg: plantFoot(38, 36),
};
const OPPONENT_HELD: Pose = {
  ...OPPONENT_UPRIGHT,
  hip: [48, 107],
  leanDeg: 18,
  headDeg: 30,
  leadArm: [58, -50],
  rearArm: [70, -50],
};
const OPPONENT_BENT: Pose = {
  ...OPPONENT_HELD,
  hip: [42, 108],
  leanDeg: 38,
  headDeg: 52,
  leadArm: [70, -10],
  rearArm: [76, -6],
};
const OPPONENT_TURNED: Pose = {
  ...OPPONENT_BENT,
  hip: [48, 110],
  leanDeg: 46,
  headDeg: 40,
  leadLeg: plantFoot(80),
  rearLeg: liftFoot([14, 166], 96),
};

const KNEE_LOAD: Pose = { ...CLINCH, hip: [72, 105], leanDeg: 15, rearLeg: plantFoot(50, 66) };

const STRAIGHT_KNEE: Pose = {
  ...CLINCH,
  hip: [90, 98],
  leanDeg: -10,
  headDeg: 16,
  leadArm: [18, -14],
  rearArm: [52, -14],
  leadLeg: plantFoot(110, 52),
  rearLeg: liftFoot([110, 126], 98),
};

/** The knee comes round from the side, with the shin turned out. */
const CURVED_KNEE: Pose = {
  ...STRAIGHT_KNEE,
  hip: [86, 99],
  leanDeg: -6,
  rearLeg: liftFoot([104, 130], 104),
};

const TURN: Pose = {
  ...CLINCH,
  hip: [66, 110],
  leanDeg: -10,
  headDeg: 18,
  twist: -0.8,
  leadArm: [-14, 0],
  rearArm: [46, 2],
  leadLeg: plantFoot(104),
  rearLeg: plantFoot(40, 30),
};

const RETURN_TO_CLINCH = addOpponent(easeTo(CLINCH, 360), OPPONENT_HELD);

function createKnee(load: Pose, impact: Pose, arc?: string): Motion {
  return {
    windUp: [addOpponent(easeTo(load, 320), OPPONENT_HELD)],
    peak: addOpponent(snapTo(impact, 280), OPPONENT_BENT),
    recovery: [RETURN_TO_CLINCH],
    hints: { arc },
  };
}

export const CLINCH_MOTIONS: MotionTable = {
  clinch_entry: {
    windUp: [addOpponent(easeTo(REACH, 340), OPPONENT_UPRIGHT)],
    peak: addOpponent(easeTo(CLINCH, 300), OPPONENT_HELD),
    recovery: [{ ...RETURN_TO_CLINCH, durationMs: 160 }],
  },
  clinch_knee: createKnee(
    KNEE_LOAD,
    CURVED_KNEE,
    traceArc([112, 156], [134, 150], [144, 134], [143, 116]),
  ),
  clinch_turn: {
    windUp: [{ ...RETURN_TO_CLINCH, durationMs: 260 }],
    peak: addOpponent(easeTo(TURN, 460), OPPONENT_TURNED),
    recovery: [{ ...RETURN_TO_CLINCH, durationMs: 460 }],
    hints: { arc: traceArc([150, 58], [146, 26], [112, 14], [86, 28]) },
  },
};

/** The motions that replace a technique's own when the previous step ended in the clinch. */
export const CLINCH_VARIANTS: MotionTable = {
  lead_knee: createKnee(swapSides(KNEE_LOAD), swapSides(STRAIGHT_KNEE)),
  rear_knee: createKnee(KNEE_LOAD, STRAIGHT_KNEE),
};
