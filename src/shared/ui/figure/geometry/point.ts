/** A position in the figure's box. x grows towards the opponent and y towards the floor. */
export type Point = readonly [x: number, y: number];

export const BOX_SIZE = 200;
export const FLOOR_Y = 188;

export function toRadians(angleDeg: number): number {
  'worklet';
  return (angleDeg * Math.PI) / 180;
}

/** `angleDeg` is 0 towards the opponent, 90 down and -90 up, as is every angle of a pose. */
export function movePoint(origin: Point, angleDeg: number, distance: number): Point {
  'worklet';
  const angleRad = toRadians(angleDeg);
  return [origin[0] + Math.cos(angleRad) * distance, origin[1] + Math.sin(angleRad) * distance];
}

export function measureDistance(from: Point, to: Point): number {
  'worklet';
  return Math.hypot(to[0] - from[0], to[1] - from[1]);
}

export function measureAngleDeg(from: Point, to: Point): number {
  'worklet';
  return (Math.atan2(to[1] - from[1], to[0] - from[0]) * 180) / Math.PI;
}

export function interpolateNumber(from: number, to: number, progress: number): number {
  'worklet';
  return from + (to - from) * progress;
}

export function interpolatePoint(from: Point, to: Point, progress: number): Point {
  'worklet';
  return [interpolateNumber(from[0], to[0], progress), interpolateNumber(from[1], to[1], progress)];
}

export function formatPoint(point: Point): string {
  'worklet';
  return `${Math.round(point[0] * 10) / 10} ${Math.round(point[1] * 10) / 10}`;
}
