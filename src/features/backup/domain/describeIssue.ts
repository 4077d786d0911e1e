import type { z } from 'zod';

import { formatCount } from '@/shared/utils/format';

import { RECORD_NOUNS, type RecordKind } from './backupFormat';

type Issue = z.core.$ZodIssue;

const MAX_SHOWN_VALUE_LENGTH = 40;

/** The user-facing name of each key that is not already a plain word. */
const FIELD_LABELS: Record<string, string> = {
  calloutCount: 'number of callouts',
  completedAt: 'completion time',
  config: 'setup',
  createdAt: 'creation time',
  endedAt: 'end time',
  entries: 'list of techniques',
  exportedAt: 'export time',
  lastConfig: 'last setup',
  levelId: 'level',
  localDate: 'date',
  preferences: 'list of settings',
  rateOffset: 'voice speed',
  readySec: 'time to get ready',
  restSec: 'rest in seconds',
  rounds: 'number of rounds',
  roundsCompleted: 'number of completed rounds',
  roundSec: 'round length in seconds',
  startedAt: 'start time',
  steps: 'list of steps',
  unlockedAt: 'unlock time',
  updatedAt: 'edit time',
  voiceLang: 'voice language',
  workSec: 'work time in seconds',
};

const TYPE_LABELS: Record<string, string> = {
  array: 'a list',
  boolean: 'true or false',
  int: 'a whole number',
  number: 'a number',
  string: 'text in quotes',
};

/** "session 3 of this backup" for the path ["sessions", 2, "config", "rounds"]. */
function describeRecord([topKey, secondKey]: Issue['path']): string {
  if (typeof secondKey === 'number')
    return `${RECORD_NOUNS[topKey as RecordKind]} ${secondKey + 1} of this backup`;
  if (secondKey === undefined) return 'this backup';
  return `the ${topKey === 'preferences' ? 'settings' : 'last setup'} of this backup`;
}

function describeField(path: Issue['path']): string {
  const [key = '', parentKey] = path.filter((part) => typeof part === 'string').reverse();
  if (parentKey === 'techniqueNames') return `name for “${key}”`;
  if (path.length === 1 && key in RECORD_NOUNS) return `list of ${key}`;
  if (path.length === 2 && typeof path[1] === 'number') return 'content';
  return FIELD_LABELS[key] ?? key.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
}

function describeValue(input: unknown): string {
  if (input === null || input === '') return 'empty';
  if (typeof input === 'object') return 'not valid';
  if (typeof input !== 'string') return String(input);
  const characters = Array.from(input);
  const ellipsis = characters.length > MAX_SHOWN_VALUE_LENGTH ? '…' : '';
  return `“${characters.slice(0, MAX_SHOWN_VALUE_LENGTH).join('')}${ellipsis}”`;
}

function describeLimit(origin: string, bound: 'least' | 'most', limit: number | bigint): string {
  if (origin === 'string')
    return `It must have at ${bound} ${formatCount(Number(limit), 'character')}.`;
  if (origin === 'array') return `It must have at ${bound} ${formatCount(Number(limit), 'item')}.`;
  return `It must be at ${bound} ${limit}.`;
}

/** zod's default messages are written for programmers. Only a refinement's own message is shown. */
function describeRule(issue: Issue): string {
  switch (issue.code) {
    case 'too_small':
      return describeLimit(issue.origin, 'least', issue.minimum);
    case 'too_big':
      return describeLimit(issue.origin, 'most', issue.maximum);
    case 'not_multiple_of':
      return `It must be a multiple of ${issue.divisor}.`;
    case 'invalid_value':
      return `It must be ${issue.values.length > 1 ? 'one of: ' : ''}${issue.values.join(', ')}.`;
    case 'invalid_format':
      return `It must be written like ${issue.format === 'date' ? '2027-01-31' : '2027-01-31T18:30:00Z'}.`;
    case 'invalid_type':
      return `It must be ${TYPE_LABELS[issue.expected] ?? 'as Export backup wrote it'}.`;
    case 'custom':
      return issue.message;
    default:
      return 'It must be as Export backup wrote it.';
  }
}

/** Names the record, the field, the value and the rule. `issue` must carry its input. */
export function describeIssue(issue: Issue): string {
  const subject = `In ${describeRecord(issue.path)}, the ${describeField(issue.path)}`;
  if (issue.input === undefined) return `${subject} is missing.`;
  return `${subject} is ${describeValue(issue.input)}. ${describeRule(issue)}`;
}
