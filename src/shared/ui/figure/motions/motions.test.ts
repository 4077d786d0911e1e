import { traceFrame, type Frame } from '../geometry/framePaths';
import { measureDistance, type Point } from '../geometry/point';
import { solveSkeleton } from '../geometry/skeleton';
import { buildTimeline, getStillFrame, sampleFrame } from '../timeline';
import { FIGURE_IDS, hasPoses } from '.';

const FRAME_INTERVAL_MS = 20;

function sampleLoop(techniqueId: string): Frame[] {
  const timeline = buildTimeline([techniqueId]);
  return Array.from({ length: timeline.durationMs / FRAME_INTERVAL_MS }, (_, index) =>
    sampleFrame(timeline, index * FRAME_INTERVAL_MS),
  );
}

/** Includes control points, whose convex hull contains the curves. */
function listCoordinates(frame: Frame): number[] {
  return Object.values(traceFrame(frame)).flatMap(({ d }) => d.split(/[A-Z ]/).map(Number));
}

function listStillJoints(techniqueId: string): Point[] {
  const { head, leadArm, rearArm, leadLeg, rearLeg } = solveSkeleton(
    getStillFrame(techniqueId).pose,
  );
  return [
    head,
    ...[leadArm, rearArm].flatMap((arm) => [arm.elbow, arm.wrist]),
    ...[leadLeg, rearLeg].flatMap((leg) => [leg.knee, leg.toe]),
  ];
}

function measureLargestJointDistance(firstId: string, secondId: string): number {
  const secondJoints = listStillJoints(secondId);
  return Math.max(
    ...listStillJoints(firstId).map((joint, index) =>
      measureDistance(joint, secondJoints[index] ?? joint),
    ),
  );
}

test.each(FIGURE_IDS)('every frame of %s stays in the 200 x 200 box', (techniqueId) => {
  const coordinates = sampleLoop(techniqueId).flatMap(listCoordinates);
  expect(coordinates.filter((value) => !(value >= 0 && value <= 200))).toEqual([]);
});

test.each(FIGURE_IDS)('the still of %s has a foot on the floor', (techniqueId) => {
  const { leadLeg, rearLeg } = solveSkeleton(getStillFrame(techniqueId).pose);
  expect(Math.max(leadLeg.toe[1], rearLeg.toe[1])).toBeCloseTo(186, 0);
});

test('any two stills differ by at least 12 units at a joint', () => {
  const similarPairs = FIGURE_IDS.flatMap((firstId, index) =>
    FIGURE_IDS.slice(index + 1)
      .filter((secondId) => measureLargestJointDistance(firstId, secondId) < 12)
      .map((secondId) => [firstId, secondId]),
  );
  expect(similarPairs).toEqual([]);
});

test('hasPoses is false for an unknown id', () => {
  expect(hasPoses('custom_technique')).toBe(false);
});
