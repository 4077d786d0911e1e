import { interpolateNumber, interpolatePoint, type Point } from './point';

/** Absolute angles, interpolated as written: -190 and 170 look alike but swing opposite ways. */
export type ArmPose = readonly [upperArmDeg: number, forearmDeg: number];

/** A leg is posed by its ankle, so that a planted foot stays in position while the hip moves. */
export type LegPose = {
  ankle: Point;
  footDeg: number;
  /** 1 with the toes towards the opponent, -1 after a pivot that turns the heel to the opponent. */
  footFacing: number;
};

/** A side view of an orthodox fighter. The rear side is nearer to the viewer. */
export type Pose = {
  hip: Point;
  /** The torso's angle from vertical, positive towards the opponent. */
  leanDeg: number;
  /** The head's angle from vertical, positive with the chin down. */
  headDeg: number;
  /** -1 with the lead shoulder forward, 1 with the rear shoulder forward. */
  twist: number;
  /** 1 with the chest towards the opponent, -1 with the back towards the opponent. */
  facing: number;
  leadArm: ArmPose;
  rearArm: ArmPose;
  leadLeg: LegPose;
  rearLeg: LegPose;
};

function interpolateLeg(from: LegPose, to: LegPose, progress: number): LegPose {
  'worklet';
  return {
    ankle: interpolatePoint(from.ankle, to.ankle, progress),
    footDeg: interpolateNumber(from.footDeg, to.footDeg, progress),
    footFacing: interpolateNumber(from.footFacing, to.footFacing, progress),
  };
}

export function interpolatePose(from: Pose, to: Pose, progress: number): Pose {
  'worklet';
  return {
    hip: interpolatePoint(from.hip, to.hip, progress),
    leanDeg: interpolateNumber(from.leanDeg, to.leanDeg, progress),
    headDeg: interpolateNumber(from.headDeg, to.headDeg, progress),
    twist: interpolateNumber(from.twist, to.twist, progress),
    facing: interpolateNumber(from.facing, to.facing, progress),
    leadArm: interpolatePoint(from.leadArm, to.leadArm, progress),
    rearArm: interpolatePoint(from.rearArm, to.rearArm, progress),
    leadLeg: interpolateLeg(from.leadLeg, to.leadLeg, progress),
    rearLeg: interpolateLeg(from.rearLeg, to.rearLeg, progress),
  };
}
