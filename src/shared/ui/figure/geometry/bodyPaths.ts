import { OUTLINES, type Outline } from './outlines';
import {
  formatPoint,
  interpolatePoint,
  measureAngleDeg,
  measureDistance,
  toRadians,
  type Point,
} from './point';
import type { Pose } from './pose';
import { BONE_LENGTHS, solveSkeleton, type ArmJoints, type LegJoints } from './skeleton';

/** SVG path data of one side's arm or leg: the skin, the glove or shorts, and their stripes. */
type LimbPaths = { skin: string; gear: string; trim: string };

type BodyPaths = {
  torso: string;
  hair: string;
  shortsSeat: string;
  waistband: string;
  leadArm: LimbPaths;
  rearArm: LimbPaths;
  leadLeg: LimbPaths;
  rearLeg: LimbPaths;
};

/** A quadratic B-spline of `outline`, scaled by `scale`, rotated by `angleDeg`, moved to `origin`. */
export function traceOutline(
  outline: Outline,
  origin: Point,
  angleDeg: number,
  scale: Point,
): string {
  'worklet';
  const cos = Math.cos(toRadians(angleDeg));
  const sin = Math.sin(toRadians(angleDeg));
  const points = outline.map((point): Point => {
    const x = point[0] * scale[0];
    const y = point[1] * scale[1];
    return [origin[0] + x * cos - y * sin, origin[1] + x * sin + y * cos];
  });
  // Subpaths must share one winding direction, or the nonzero fill rule cuts out their overlap.
  if (scale[0] * scale[1] < 0) points.reverse();

  let curves = '';
  let endPoint = '';
  points.forEach((point, index) => {
    const nextPoint = points[(index + 1) % points.length] ?? point;
    endPoint = formatPoint(interpolatePoint(point, nextPoint, 0.5));
    curves += `Q${formatPoint(point)} ${endPoint}`;
  });
  return `M${endPoint}${curves}Z`;
}

function getSign(facing: number): number {
  'worklet';
  return facing < 0 ? -1 : 1;
}

export function traceArm(arm: ArmJoints, facing: number): LimbPaths {
  'worklet';
  const scale: Point = [1, getSign(facing)];
  const upperArmDeg = measureAngleDeg(arm.shoulder, arm.elbow);
  const forearmDeg = measureAngleDeg(arm.elbow, arm.wrist);
  return {
    skin:
      traceOutline(OUTLINES.upperArm, arm.shoulder, upperArmDeg, scale) +
      traceOutline(OUTLINES.forearm, arm.elbow, forearmDeg, scale),
    gear: traceOutline(OUTLINES.glove, arm.wrist, forearmDeg, scale),
    trim: traceOutline(OUTLINES.gloveCuff, arm.wrist, forearmDeg, scale),
  };
}

export function traceLeg(leg: LegJoints, facing: number): LimbPaths {
  'worklet';
  const thighDeg = measureAngleDeg(leg.hip, leg.knee);
  const shinDeg = measureAngleDeg(leg.knee, leg.ankle);
  const footDeg = measureAngleDeg(leg.ankle, leg.toe);
  // A leg is foreshortened while the body turns, and a foot while it pivots.
  const legScale: Point = [
    measureDistance(leg.hip, leg.knee) / BONE_LENGTHS.thigh,
    getSign(facing),
  ];
  const footScale: Point = [
    measureDistance(leg.ankle, leg.toe) / BONE_LENGTHS.foot,
    getSign(leg.footFacing),
  ];
  return {
    skin:
      traceOutline(OUTLINES.thigh, leg.hip, thighDeg, legScale) +
      traceOutline(OUTLINES.shin, leg.knee, shinDeg, legScale) +
      traceOutline(OUTLINES.foot, leg.ankle, footDeg, footScale),
    gear: traceOutline(OUTLINES.shortsLeg, leg.hip, thighDeg, legScale),
    trim: traceOutline(OUTLINES.shortsHem, leg.hip, thighDeg, legScale),
  };
}

export function traceBody(pose: Pose): BodyPaths {
  'worklet';
  const skeleton = solveSkeleton(pose);
  const sign = getSign(pose.facing);
  const spineDeg = pose.leanDeg - 90;
  const neckDeg = measureAngleDeg(skeleton.neck, skeleton.head);
  return {
    torso:
      traceOutline(OUTLINES.torso, skeleton.hip, spineDeg, [1, sign]) +
      traceOutline(OUTLINES.neck, skeleton.neck, neckDeg, [1, sign]) +
      traceOutline(OUTLINES.head, skeleton.head, pose.headDeg * sign, [sign, 1]),
    hair: traceOutline(OUTLINES.hair, skeleton.head, pose.headDeg * sign, [sign, 1]),
    shortsSeat: traceOutline(OUTLINES.shortsSeat, skeleton.hip, spineDeg, [1, sign]),
    waistband: traceOutline(OUTLINES.waistband, skeleton.hip, spineDeg, [1, sign]),
    leadArm: traceArm(skeleton.leadArm, pose.facing),
    rearArm: traceArm(skeleton.rearArm, pose.facing),
    leadLeg: traceLeg(skeleton.leadLeg, pose.facing),
    rearLeg: traceLeg(skeleton.rearLeg, pose.facing),
  };
}

/** The whole body as one shape, for the opponent in a clinch. */
export function traceSilhouette(pose: Pose): string {
  'worklet';
  const body = traceBody(pose);
  const limbs = [body.leadArm, body.rearArm, body.leadLeg, body.rearLeg];
  return body.torso + body.shortsSeat + limbs.map((limb) => limb.skin + limb.gear).join('');
}
