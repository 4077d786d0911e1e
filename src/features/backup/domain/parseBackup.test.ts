import { readCatalog, type Catalog } from '@/features/catalog';
import { buildHistoryCsv } from '@/features/history';
import { BACKUP_TEXT, createBackup } from '@tests/support/backupFixture';
import { createTestDatabase } from '@tests/support/testDatabase';

import type { Backup } from './backupFormat';
import { parseBackup } from './parseBackup';

let catalog: Catalog;

beforeAll(async () => {
  catalog = readCatalog(await createTestDatabase());
});

function parseEditedBackup(editBackup: (backup: Backup) => unknown) {
  return parseBackup(JSON.stringify(createBackup(editBackup)), catalog);
}

test.each([
  ['a byte order mark', `\uFEFF${BACKUP_TEXT}`],
  ['CRLF line ends', BACKUP_TEXT.replaceAll('\n', '\r\n')],
  ['tab indentation', JSON.stringify(createBackup(), null, '\t')],
  ['no indentation', JSON.stringify(createBackup())],
  ['an instant with an offset', BACKUP_TEXT.replace('07:04:00.000Z', '14:04:00+07:00')],
])('a backup with %s parses like the original', (_title, text) => {
  expect(parseBackup(text, catalog)).toEqual({ backup: createBackup() });
});

test.each([
  ['an empty file', '', 'This file is empty.'],
  [
    'a truncated file',
    BACKUP_TEXT.slice(0, 2000),
    'This backup is cut off or damaged. Copy it again, or export a new one.',
  ],
  [
    'the CSV export',
    buildHistoryCsv(createBackup().sessions),
    "This is the history spreadsheet (CSV), which can't be imported. Choose the .json file that Export backup made.",
  ],
  [
    'other JSON',
    '{"name":"notes"}',
    "This file isn't a Kru Corner backup. Choose the .json file that Export backup made.",
  ],
  [
    'a newer version',
    '{"format":"kru-corner-backup","version":2}',
    'This backup is from a newer version of Kru Corner (format 2). Update the app, then import it.',
  ],
])('%s is refused with its cause', (_title, text, problem) => {
  expect(parseBackup(text, catalog)).toEqual({ problem });
});

test.each<[string, (backup: Backup) => unknown]>([
  [
    'In session 2 of this backup, the number of rounds is 99. It must be at most 20.',
    ({ sessions }) => (sessions[1].config.rounds = 99),
  ],
  [
    'In preset 1 of this backup, the round length in seconds is 100. It must be a multiple of 15.',
    ({ presets }) => (presets[0].config.roundSec = 100),
  ],
  [
    'In the last setup of this backup, the mode is “ring”. It must be one of: shadow, bag, pads.',
    ({ lastConfig }) => (lastConfig.mode = 'ring'),
  ],
  [
    'In the settings of this backup, the voice speed is -1. It must be at least -0.3.',
    ({ preferences }) => (preferences.rateOffset = -1),
  ],
  [
    'In session 1 of this backup, the date is “01/12/2026”. It must be written like 2027-01-31.',
    ({ sessions }) => (sessions[0].localDate = '01/12/2026'),
  ],
  [
    'In session 1 of this backup, the effort is “4”. It must be a number.',
    ({ sessions }) => (sessions[0].effort = '4'),
  ],
  [
    'In session 1 of this backup, the effort is 2.5. It must be a whole number.',
    ({ sessions }) => (sessions[0].effort = 2.5),
  ],
  [
    `In session 1 of this backup, the note is “${'🥊'.repeat(40)}…”. Shorten the note to 500 characters.`,
    ({ sessions }) => (sessions[0].note = '🥊'.repeat(501)),
  ],
  [
    'In session 1 of this backup, the work time in seconds is not valid. More work time than the session had.',
    ({ sessions }) => (sessions[0].workSec = 181),
  ],
  [
    'In style 1 of this backup, the name is empty. It must have at least 1 character.',
    ({ styles }) => (styles[0].name = ' '),
  ],
  [
    'In style 1 of this backup, the weight is 6. It must be at most 5.',
    ({ styles }) => (styles[0].entries[0].weight = 6),
  ],
  [
    'In combination 1 of this backup, the list of steps is not valid. It must have at least 2 items.',
    ({ combinations }) => (combinations[0].steps.length = 1),
  ],
  [
    'In technique group 1 of this backup, the name for “cross” is not valid. Another technique in this group has that name.',
    ({ groups }) => (groups[0].techniqueNames.jab = 'two'),
  ],
  [
    'In session 1 of this backup, the start time is missing.',
    ({ sessions }) => delete sessions[0].startedAt,
  ],
  ['In this backup, the list of sessions is missing.', (backup) => delete backup.sessions],
])('an invalid value is refused with: %s', (problem, editBackup) => {
  expect(parseEditedBackup(editBackup)).toEqual({ problem });
});

test.each<[string, (backup: Backup) => unknown]>([
  [
    "The style “Sparring prep” uses a technique that doesn't exist: “headbutt”.",
    ({ styles }) => (styles[0].entries[0].refId = 'headbutt'),
  ],
  [
    "The style “Sparring prep” uses a combination that doesn't exist: “combination-1”.",
    (backup) => (backup.combinations = []),
  ],
  [
    "The style “Sparring prep” uses a group that doesn't exist: “group-1”.",
    (backup) => (backup.groups = []),
  ],
  [
    "The combination “Check and fire” has a step that doesn't exist: “headbutt”.",
    ({ combinations }) => (combinations[0].steps[1].techniqueId = 'headbutt'),
  ],
  [
    "The group “Gym names” names a technique that doesn't exist: “headbutt”.",
    ({ groups }) => (groups[0].techniqueNames.headbutt = 'Headbutt'),
  ],
  [
    'The group “Gym names” has no name for the technique “jab”.',
    ({ groups }) => delete groups[0].techniqueNames.jab,
  ],
  ['Two sessions have the id “session-1”.', ({ sessions }) => (sessions[1].id = 'session-1')],
  ['The id “beginner” belongs to a built-in style.', ({ styles }) => (styles[0].id = 'beginner')],
])('an invalid reference is refused with: %s', (problem, editBackup) => {
  expect(parseEditedBackup(editBackup)).toEqual({ problem });
});

test('a session and a preset may name a deleted style', () => {
  const namesDeletedStyle = { config: { styleIds: ['style-1'] } };

  expect(parseEditedBackup((backup) => (backup.styles = []))).toMatchObject({
    backup: { presets: [namesDeletedStyle], sessions: [{}, namesDeletedStyle] },
  });
});

test('an entitlement in the file is dropped', () => {
  const result = parseEditedBackup((backup) =>
    Object.assign(backup, { entitlement: { tier: 'pro' } }),
  );

  expect(result).toEqual({ backup: createBackup() });
});
