import { z } from 'zod';

import type { Catalog } from '@/features/catalog';

import { BACKUP_FORMAT, BACKUP_VERSION, backupSchema, type Backup } from './backupFormat';
import { findReferenceProblem } from './backupReferences';
import { describeIssue } from './describeIssue';

/** `problem` is a message for the user that names the cause. */
export type BackupParseResult = { backup: Backup } | { problem: string };

const NOT_A_BACKUP =
  "This file isn't a Kru Corner backup. Choose the .json file that Export backup made.";

const envelopeSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.unknown().optional(),
});

function describeUnreadableText(text: string): string {
  if (text === '') return 'This file is empty.';
  if (text.startsWith('id,date,'))
    return "This is the history spreadsheet (CSV), which can't be imported. Choose the .json file that Export backup made.";
  if (text.startsWith('{'))
    return 'This backup is cut off or damaged. Copy it again, or export a new one.';
  return NOT_A_BACKUP;
}

export function parseBackup(fileText: string, catalog: Catalog): BackupParseResult {
  // trim() also removes a byte order mark.
  const text = fileText.trim();
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    return { problem: describeUnreadableText(text) };
  }

  const envelope = envelopeSchema.safeParse(json);
  if (!envelope.success) return { problem: NOT_A_BACKUP };
  const { version } = envelope.data;
  if (typeof version === 'number' && version > BACKUP_VERSION) {
    return {
      problem: `This backup is from a newer version of Kru Corner (format ${version}). Update the app, then import it.`,
    };
  }

  const parsed = backupSchema.safeParse(json, { reportInput: true });
  if (!parsed.success)
    return { problem: parsed.error.issues.slice(0, 1).map(describeIssue).join() };

  const problem = findReferenceProblem(parsed.data, catalog);
  return problem === null ? { backup: parsed.data } : { problem };
}
