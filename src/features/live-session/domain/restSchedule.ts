import type { SessionPlan } from '@/features/session-setup';

import { getRound, type ScheduledAnnouncement, type SessionState } from './sessionState';
import { EXERCISE_INTERVAL_MS, ROUND_ANNOUNCEMENT_OFFSET_MS } from './sessionTiming';

type RestTimes = {
  startMs: number;
  /** Nothing is scheduled earlier than this, so that the bell is heard alone. */
  firstPhraseMs: number;
};

function scheduleExercises(
  plan: SessionPlan,
  roundIndex: number,
  { startMs, firstPhraseMs }: RestTimes,
): ScheduledAnnouncement[] {
  const { restExercises, restSec } = plan;
  const exercisesPerRest = Math.ceil((restSec * 1000) / 2 / EXERCISE_INTERVAL_MS);
  const exercises: ScheduledAnnouncement[] = [];
  for (let index = 0; index < exercisesPerRest; index += 1) {
    // The rotation continues from the previous rest, so short rests also reach every exercise.
    const text = restExercises[(roundIndex * exercisesPerRest + index) % restExercises.length];
    const dueMs = Math.max(startMs + index * EXERCISE_INTERVAL_MS, firstPhraseMs);
    if (text !== undefined) exercises.push({ dueMs, text });
  }
  return exercises;
}

/** Lists the sounds and announcements of the rest that follows the round at `roundIndex`. */
export function buildRestSchedule(
  plan: SessionPlan,
  roundIndex: number,
  times: RestTimes,
): Pick<SessionState, 'sounds' | 'announcements'> {
  const restMs = plan.restSec * 1000;
  const roundAnnouncement = {
    dueMs: times.startMs + restMs - ROUND_ANNOUNCEMENT_OFFSET_MS,
    text: getRound(plan, roundIndex + 1).announcement,
  };
  if (plan.restExercises.length === 0) {
    const restAnnouncement = { dueMs: times.firstPhraseMs, text: 'Rest' };
    return { sounds: [], announcements: [restAnnouncement, roundAnnouncement] };
  }

  const exercises = scheduleExercises(plan, roundIndex, times);
  const breatheAnnouncement = { dueMs: times.startMs + restMs / 2, text: 'Breathe' };
  return {
    sounds: exercises.map(({ dueMs }) => ({ dueMs, sound: 'whistle' })),
    announcements: [...exercises, breatheAnnouncement, roundAnnouncement],
  };
}
