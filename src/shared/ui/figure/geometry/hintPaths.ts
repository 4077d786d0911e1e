import { traceArm, traceLeg, traceOutline } from './bodyPaths';
import type { Outline } from './outlines';
import {
  formatPoint,
  interpolateNumber,
  interpolatePoint,
  measureAngleDeg,
  movePoint,
  type Point,
} from './point';
import type { ArmPose, LegPose } from './pose';
import { solveArm, solveLeg } from './skeleton';

type CubicCurve = readonly [start: Point, startControl: Point, endControl: Point, end: Point];

const ARC_SAMPLE_COUNT = 24;
const ARC_TAIL_RADIUS = 0.4;
const ARC_HEAD_RADIUS = 1.9;
const ARROWHEAD_RADIUS = 5.5;
const ARROWHEAD_LENGTH = 10;

// One contour for a whole limb from its shoulder or hip, so that no dashes cross it at a joint.
// prettier-ignore
const GHOST_OUTLINES = {
  punch: [[0, -7], [28, -5.5], [52, -4], [57, -9], [68, -10], [74, -3], [72, 7], [60, 10], [52, 4], [28, 5.5], [0, 7]],
  teep: [[0, -10], [24, -10], [42, -5.5], [72, -3.5], [77, -6], [83, -19], [89, -18], [87, -4], [85, 6], [74, 3.5], [54, 8.5], [42, 5.5], [24, 10], [0, 10]],
  kick: [[0, -10], [24, -10], [42, -5.5], [78, -3.5], [97, -4], [98, 1], [86, 4], [80, 8], [74, 3], [54, 8.5], [42, 5.5], [24, 10], [0, 10]],
} satisfies Record<string, Outline>;

function sampleCurve([start, startControl, endControl, end]: CubicCurve, progress: number): Point {
  const middle = interpolatePoint(startControl, endControl, progress);
  return interpolatePoint(
    interpolatePoint(interpolatePoint(start, startControl, progress), middle, progress),
    interpolatePoint(middle, interpolatePoint(endControl, end, progress), progress),
    progress,
  );
}

/** A filled arrow that widens along a cubic Bézier curve. Its head begins at the curve's end. */
export function traceArc(...curve: CubicCurve): string {
  const leftEdge: Point[] = [];
  const rightEdge: Point[] = [];
  for (let index = 0; index <= ARC_SAMPLE_COUNT; index++) {
    const progress = index / ARC_SAMPLE_COUNT;
    const point = sampleCurve(curve, progress);
    const tangentDeg = measureAngleDeg(point, sampleCurve(curve, progress + 0.01));
    const radius = interpolateNumber(ARC_TAIL_RADIUS, ARC_HEAD_RADIUS, progress);
    leftEdge.push(movePoint(point, tangentDeg - 90, radius));
    rightEdge.unshift(movePoint(point, tangentDeg + 90, radius));
  }
  const [, , endControl, end] = curve;
  const endDeg = measureAngleDeg(endControl, end);
  const arrowhead = [
    movePoint(end, endDeg - 90, ARROWHEAD_RADIUS),
    movePoint(end, endDeg, ARROWHEAD_LENGTH),
    movePoint(end, endDeg + 90, ARROWHEAD_RADIUS),
  ];
  return `M${[...leftEdge, ...arrowhead, ...rightEdge].map(formatPoint).join('L')}Z`;
}

export function traceGhost(
  strike: keyof typeof GHOST_OUTLINES,
  origin: Point,
  angleDeg: number,
): string {
  return traceOutline(GHOST_OUTLINES[strike], origin, angleDeg, [1, 1]);
}

export function traceOpponentArm(shoulder: Point, arm: ArmPose): string {
  const { skin, gear } = traceArm(solveArm(shoulder, arm), -1);
  return skin + gear;
}

export function traceOpponentLeg(hip: Point, leg: Omit<LegPose, 'footFacing'>): string {
  const { skin, gear } = traceLeg(solveLeg(hip, { ...leg, footFacing: -1 }, -1), -1);
  return skin + gear;
}
