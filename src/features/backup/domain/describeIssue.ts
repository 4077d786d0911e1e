import type { z } from 'zod';

import { RECORD_NOUNS, type RecordKind } from './backupFormat';

const MAX_SHOWN_VALUE_LENGTH = 40;

/** "session 3, config.rounds" for the path ["sessions", 2, "config", "rounds"]. */
function describeLocation(path: readonly PropertyKey[]): string {
  const [listName, recordIndex, ...fieldPath] = path;
  if (typeof recordIndex !== 'number') return path.join('.');
  const record = `${RECORD_NOUNS[listName as RecordKind]} ${recordIndex + 1}`;
  return fieldPath.length > 0 ? `${record}, ${fieldPath.join('.')}` : record;
}

function describeValue(input: unknown): string {
  if (typeof input === 'object' && input !== null) return 'not valid';
  const text = JSON.stringify(input);
  return text.length > MAX_SHOWN_VALUE_LENGTH ? `${text.slice(0, MAX_SHOWN_VALUE_LENGTH)}…` : text;
}

/** Names the record, the field, the value and the rule. `issue` must carry its input. */
export function describeIssue(issue: z.core.$ZodIssue): string {
  const location = describeLocation(issue.path);
  if (issue.input === undefined) return `The backup is missing a value: ${location}.`;
  return `In this backup, ${location} is ${describeValue(issue.input)}. ${issue.message.replace(/\.?$/, '.')}`;
}
