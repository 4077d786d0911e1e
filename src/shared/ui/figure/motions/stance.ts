import { FLOOR_Y, toRadians, type Point } from '../geometry/point';
import type { LegPose, Pose } from '../geometry/pose';
import { BONE_LENGTHS } from '../geometry/skeleton';
import { easeTo } from './motion';

const FLAT_FOOT_DEG = 20;
const TOE_RADIUS = 2;

export const LEAD_TOE_X = 122;
export const REAR_TOE_X = 62;

/** A foot with its toes on the floor at `toeX`. A `footDeg` above 20 lifts the heel. */
export function plantFoot(toeX: number, footDeg = FLAT_FOOT_DEG, footFacing = 1): LegPose {
  const footRad = toRadians(footDeg);
  const ankle: Point = [
    toeX - Math.cos(footRad) * BONE_LENGTHS.foot * footFacing,
    FLOOR_Y - TOE_RADIUS - Math.sin(footRad) * BONE_LENGTHS.foot,
  ];
  return { ankle, footDeg, footFacing };
}

export function liftFoot(ankle: Point, footDeg: number): LegPose {
  return { ankle, footDeg, footFacing: 1 };
}

export const GUARD: Pose = {
  hip: [82, 106],
  leanDeg: 5,
  headDeg: 8,
  twist: -0.6,
  facing: 1,
  leadArm: [32, -66],
  rearArm: [64, -62],
  leadLeg: plantFoot(LEAD_TOE_X),
  rearLeg: plantFoot(REAR_TOE_X, 36),
};

export const RETURN_TO_GUARD = easeTo(GUARD, 340);

/** The weight is on the rear leg, before a strike from the rear side. */
export const REAR_SIDE_LOAD: Pose = { ...GUARD, hip: [80, 110], leanDeg: 3, twist: -0.9 };

/** The rear heel is up and the rear shoulder forward. The lead glove covers the chin. */
export const REAR_SIDE_DRIVE: Pose = {
  ...GUARD,
  hip: [90, 108],
  leanDeg: 14,
  headDeg: 12,
  twist: 1,
  leadArm: [58, -58],
  rearLeg: plantFoot(REAR_TOE_X, 62),
};

/** The weight is on the lead leg, before a strike from the lead side. */
export const LEAD_SIDE_LOAD: Pose = { ...GUARD, hip: [87, 111], leanDeg: 12, twist: 0.2 };

/** The lead heel is up and the lead shoulder forward. The rear glove covers the chin. */
export const LEAD_SIDE_DRIVE: Pose = {
  ...GUARD,
  hip: [81, 110],
  twist: -1.2,
  rearArm: [66, -68],
  leadLeg: plantFoot(LEAD_TOE_X, 38),
  rearLeg: plantFoot(REAR_TOE_X),
};

/** The lead foot has stepped back and the rear foot forward, to load a lead kick or knee. */
export const SWITCHED_STANCE: Pose = {
  ...GUARD,
  hip: [80, 108],
  twist: 0.5,
  leadLeg: plantFoot(68, 56),
  rearLeg: plantFoot(106, 30),
};

/** Both feet are off the floor, halfway between the guard and the switched stance. */
export const SWITCH_HOP: Pose = {
  ...GUARD,
  hip: [81, 102],
  twist: 0,
  leadLeg: liftFoot([84, 173], 44),
  rearLeg: liftFoot([73, 173], 44),
};

/** The weight has moved over the lead foot, which frees the rear leg. */
export const STEP_IN: Pose = {
  ...GUARD,
  hip: [84, 107],
  leanDeg: 8,
  leadLeg: plantFoot(112, 28),
  rearLeg: plantFoot(REAR_TOE_X, 66),
};

/** The same pose with the lead and rear limbs exchanged. */
export function swapSides(pose: Pose): Pose {
  return {
    ...pose,
    twist: -pose.twist,
    leadArm: pose.rearArm,
    rearArm: pose.leadArm,
    leadLeg: pose.rearLeg,
    rearLeg: pose.leadLeg,
  };
}
