import { FLOOR_Y, toRadians, type Point } from '../geometry/point';
import type { LegPose, Pose } from '../geometry/pose';
import { BONE_LENGTHS } from '../geometry/skeleton';
import { easeTo } from './motion';

const FLAT_FOOT_DEG = 20;
const TOE_RADIUS = 2;

export const LEAD_TOE_X = 122;
export const REAR_TOE_X = 66;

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
  hip: [82, 107],
  leanDeg: 5,
  headDeg: 8,
  twist: -0.6,
  facing: 1,
  leadArm: [36, -66],
  rearArm: [58, -66],
  leadLeg: plantFoot(LEAD_TOE_X),
  rearLeg: plantFoot(REAR_TOE_X, 36),
};

export const RETURN_TO_GUARD = easeTo(GUARD, 340);
