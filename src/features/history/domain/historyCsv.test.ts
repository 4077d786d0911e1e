import { parse } from 'papaparse';

import { createSession } from '@tests/support/storedSessions';

import { buildHistoryCsv } from './historyCsv';
import type { Session } from './session';

function exportAndParse(overrides: Partial<Session>) {
  const csv = buildHistoryCsv([createSession('2027-01-14', overrides)]);
  return parse<Record<string, string>>(csv, { header: true, delimiter: ',', newline: '\r\n' }).data;
}

test('the file is a byte order mark, a header and one CRLF-separated row for each session', () => {
  const session = createSession('2027-01-14', {
    startedAt: '2027-01-14T07:00:00.000Z',
    endedAt: '2027-01-14T07:08:00.000Z',
    styleNames: ['Beginner', 'Freestyle'],
    effort: 4,
    note: 'Good',
  });

  expect(buildHistoryCsv([session])).toBe(
    '\uFEFFid,date,started_at,ended_at,status,mode,styles,level,rounds_planned,rounds_completed,round_seconds,rest_seconds,work_seconds,callouts,speed,difficulty,southpaw,effort,note\r\n' +
      'session-2027-01-14,2027-01-14,2027-01-14T07:00:00.000Z,2027-01-14T07:08:00.000Z,completed,shadow,Beginner + Freestyle,,3,3,120,60,360,60,novice,2,false,4,Good',
  );
});

test.each([
  ['commas', 'Jab, cross, hook'],
  ['quotes', '"Guard" up, "" twice"'],
  ['line breaks', 'One\nTwo\r\nThree\r'],
  ['Thai', 'ซ้อมมวยไทย'],
  ['emoji', '🥊👍🏽'],
  ['outer spaces', ' tired '],
  ['a formula character inside', '1+1=2'],
])('a note with %s parses back unchanged', (_title, note) => {
  expect(exportAndParse({ note })).toMatchObject([{ note }]);
});

test.each([
  ['=1+1', "'=1+1"],
  ['+2 rounds', "'+2 rounds"],
  ['-1 kg', "'-1 kg"],
  ['@gym', "'@gym"],
  ['\t=1+1', "'\t=1+1"],
  ['=1+1\nsecond line', "'=1+1\nsecond line"],
])('the note %j stays text', (note, expectedCell) => {
  expect(exportAndParse({ note })).toMatchObject([{ note: expectedCell }]);
});

test('a style name that starts like a formula stays text', () => {
  expect(exportAndParse({ styleNames: ['=Power'] })).toMatchObject([{ styles: "'=Power" }]);
});
