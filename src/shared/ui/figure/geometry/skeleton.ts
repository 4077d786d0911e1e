import { measureAngleDeg, measureDistance, movePoint, toRadians, type Point } from './point';
import type { ArmPose, LegPose, Pose } from './pose';

export const BONE_LENGTHS = {
  torso: 50,
  neck: 19,
  upperArm: 29,
  forearm: 23,
  thigh: 40,
  shin: 40,
  foot: 16,
};

/** The distance of each shoulder from the spine at a `twist` of 1. */
const SHOULDER_OFFSET = 8;
/** A shoulder that turns away moves no further back, so that it stays within the torso. */
const MIN_SHOULDER_OFFSET = -4;
/** The distance of the shoulder joints below the base of the neck. */
const SHOULDER_DROP = 5;

export type ArmJoints = { shoulder: Point; elbow: Point; wrist: Point };
export type LegJoints = { hip: Point; knee: Point; ankle: Point; toe: Point; footFacing: number };

type Skeleton = {
  hip: Point;
  neck: Point;
  head: Point;
  leadArm: ArmJoints;
  rearArm: ArmJoints;
  leadLeg: LegJoints;
  rearLeg: LegJoints;
};

export function solveArm(shoulder: Point, arm: ArmPose): ArmJoints {
  'worklet';
  const elbow = movePoint(shoulder, arm[0], BONE_LENGTHS.upperArm);
  return { shoulder, elbow, wrist: movePoint(elbow, arm[1], BONE_LENGTHS.forearm) };
}

/** Two-bone inverse kinematics. An ankle that is out of reach gives a straight leg towards it. */
export function solveLeg(hip: Point, leg: LegPose, facing: number): LegJoints {
  'worklet';
  const { thigh, shin, foot } = BONE_LENGTHS;
  const legDeg = measureAngleDeg(hip, leg.ankle);
  const reach = Math.min(measureDistance(hip, leg.ankle), thigh + shin);
  const kneeOffset = Math.sqrt(thigh ** 2 - (reach / 2) ** 2);
  const knee = movePoint(movePoint(hip, legDeg, reach / 2), legDeg - 90, kneeOffset * facing);
  const ankle = movePoint(hip, legDeg, reach);
  const footRad = toRadians(leg.footDeg);
  const toe: Point = [
    ankle[0] + Math.cos(footRad) * foot * leg.footFacing,
    ankle[1] + Math.sin(footRad) * foot,
  ];
  return { hip, knee, ankle, toe, footFacing: leg.footFacing };
}

export function solveSkeleton(pose: Pose): Skeleton {
  'worklet';
  const spineDeg = pose.leanDeg - 90;
  const neck = movePoint(pose.hip, spineDeg, BONE_LENGTHS.torso);
  const chest = movePoint(neck, spineDeg, -SHOULDER_DROP);
  const leadOffset = Math.max(-pose.twist * SHOULDER_OFFSET, MIN_SHOULDER_OFFSET);
  const rearOffset = Math.max(pose.twist * SHOULDER_OFFSET, MIN_SHOULDER_OFFSET);
  const neckDeg = (pose.leanDeg + (pose.headDeg + 14) * pose.facing) / 2 - 90;
  return {
    hip: pose.hip,
    neck,
    head: movePoint(neck, neckDeg, BONE_LENGTHS.neck),
    leadArm: solveArm(movePoint(chest, pose.leanDeg, leadOffset), pose.leadArm),
    rearArm: solveArm(movePoint(chest, pose.leanDeg, rearOffset), pose.rearArm),
    leadLeg: solveLeg(pose.hip, pose.leadLeg, pose.facing),
    rearLeg: solveLeg(pose.hip, pose.rearLeg, pose.facing),
  };
}
