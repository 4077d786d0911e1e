import { unparse } from 'papaparse';

import type { Session } from './session';

const BYTE_ORDER_MARK = '\uFEFF';

// Papa Parse's default pattern misses a formula whose cell contains a line break.
const FORMULA_START = /^[=+\-@\t\r]/;

const COLUMNS: Record<string, (session: Session) => string | number | boolean | null> = {
  id: (session) => session.id,
  date: (session) => session.localDate,
  started_at: (session) => session.startedAt,
  ended_at: (session) => session.endedAt,
  status: (session) => session.status,
  mode: (session) => session.config.mode,
  styles: (session) => session.styleNames.join(' + '),
  level: (session) => session.config.levelId,
  rounds_planned: (session) => session.config.rounds,
  rounds_completed: (session) => session.roundsCompleted,
  round_seconds: (session) => session.config.roundSec,
  rest_seconds: (session) => session.config.restSec,
  work_seconds: (session) => session.workSec,
  callouts: (session) => session.calloutCount,
  speed: (session) => session.config.speed,
  difficulty: (session) => session.config.difficulty,
  southpaw: (session) => session.config.southpaw,
  effort: (session) => session.effort,
  note: (session) => session.note,
};

/** RFC 4180 with a byte order mark. A cell that starts like a formula gets a leading apostrophe. */
export function buildHistoryCsv(sessions: readonly Session[]): string {
  const readers = Object.values(COLUMNS);
  const data = sessions.map((session) => readers.map((readCell) => readCell(session)));
  return (
    BYTE_ORDER_MARK +
    unparse({ fields: Object.keys(COLUMNS), data }, { escapeFormulae: FORMULA_START })
  );
}
