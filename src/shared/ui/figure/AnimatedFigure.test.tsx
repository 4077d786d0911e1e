import { act, render, screen } from '@testing-library/react-native';

import { AnimatedFigure } from './AnimatedFigure';
import { buildTimeline } from './timeline';

const COMBINATION = ['jab', 'cross', 'lead_hook'];
const LOOP_MS = buildTimeline(COMBINATION).durationMs;

let reportedSteps: number[];

function createFigure(isPlaying: boolean, techniqueIds = COMBINATION) {
  return (
    <AnimatedFigure
      techniqueIds={[...techniqueIds]}
      size={200}
      isPlaying={isPlaying}
      onStepChange={(stepIndex) => reportedSteps.push(stepIndex)}
    />
  );
}

async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

beforeEach(() => {
  jest.useFakeTimers();
  reportedSteps = [];
});

afterEach(() => {
  jest.useRealTimers();
});

test('reports each step in order, loop after loop', async () => {
  await render(createFigure(true));
  await advanceTime(2 * LOOP_MS - 200);
  expect(reportedSteps).toEqual([0, 1, 2, 0, 1, 2]);
});

test('stays on the first step when it has never played', async () => {
  await render(createFigure(false));
  await advanceTime(LOOP_MS);
  expect(reportedSteps).toEqual([0]);
});

test('reports no further step while paused', async () => {
  await render(createFigure(true));
  await advanceTime(LOOP_MS / 2);
  await screen.rerender(createFigure(false));
  await advanceTime(LOOP_MS);
  expect(reportedSteps).toEqual([0, 1]);
});

test('resumes from the step at which it was paused', async () => {
  await render(createFigure(true));
  await advanceTime(LOOP_MS / 2);
  await screen.rerender(createFigure(false));
  await screen.rerender(createFigure(true));
  await advanceTime(LOOP_MS / 4);
  expect(reportedSteps).toEqual([0, 1, 2]);
});

test('restarts from the first step when the list changes', async () => {
  await render(createFigure(true));
  await advanceTime(LOOP_MS / 2);
  await screen.rerender(createFigure(true, ['jab', 'cross']));
  await advanceTime(100);
  expect(reportedSteps).toEqual([0, 1, 0]);
});
