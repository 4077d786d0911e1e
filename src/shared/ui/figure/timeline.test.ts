import type { Frame } from './geometry/framePaths';
import { GUARD } from './motions/stance';
import { buildTimeline, getStepIndex, getStillFrame, sampleFrame, type Timeline } from './timeline';

function listSampleTimesMs(timeline: Timeline): number[] {
  return Array.from({ length: timeline.durationMs / 10 }, (_, index) => index * 10);
}

function listStepChanges(techniqueIds: string[]): number[] {
  const timeline = buildTimeline(techniqueIds);
  return listSampleTimesMs(timeline)
    .map((timeMs) => getStepIndex(timeline, timeMs))
    .filter((stepIndex, index, stepIndices) => stepIndex !== stepIndices[index - 1]);
}

function sampleStepFrames(techniqueIds: string[], stepIndex: number): Frame[] {
  const timeline = buildTimeline(techniqueIds);
  return listSampleTimesMs(timeline)
    .filter((timeMs) => getStepIndex(timeline, timeMs) === stepIndex)
    .map((timeMs) => sampleFrame(timeline, timeMs));
}

test('the steps play once each, in order', () => {
  expect(listStepChanges(['jab', 'cross', 'lead_hook', 'rear_low_kick'])).toEqual([0, 1, 2, 3]);
});

test('a repeated technique is two steps', () => {
  expect(listStepChanges(['jab', 'jab'])).toEqual([0, 1]);
});

test('the first step follows the end of the loop', () => {
  const timeline = buildTimeline(['jab', 'cross']);
  expect(getStepIndex(timeline, timeline.durationMs)).toBe(0);
});

test('a loop that ends in the clinch returns to guard', () => {
  const timeline = buildTimeline(['clinch_entry']);
  expect(sampleFrame(timeline, timeline.durationMs - 1).pose).toEqual(GUARD);
});

test('the frame at stillTimeMs has the still pose of the first technique', () => {
  const timeline = buildTimeline(['rear_knee', 'jab']);
  expect(sampleFrame(timeline, timeline.stillTimeMs).pose).toEqual(getStillFrame('rear_knee').pose);
});

test('a knee that follows a clinch step keeps the opponent', () => {
  const frames = sampleStepFrames(['clinch_entry', 'rear_knee', 'lead_knee', 'jab'], 2);
  expect(Math.min(...frames.map((frame) => frame.opponentOpacity))).toBe(1);
});

test('a knee outside the clinch has no opponent', () => {
  const frames = sampleStepFrames(['jab', 'rear_knee'], 1);
  expect(Math.max(...frames.map((frame) => frame.opponentOpacity))).toBe(0);
});

test('an empty list stays in guard', () => {
  expect(sampleFrame(buildTimeline([]), 500).pose).toEqual(GUARD);
});

test('an id without poses has the still of the guard', () => {
  expect(getStillFrame('custom_technique').pose).toEqual(GUARD);
});
