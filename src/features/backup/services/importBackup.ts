import { insertAchievementUnlock, readAchievementUnlocks } from '@/features/achievements';
import {
  readCatalog,
  saveCustomCombination,
  saveCustomGroup,
  saveCustomStyle,
} from '@/features/catalog';
import { insertSessions, readSessionIds } from '@/features/history';
import { completeLevel, listCompletions, readLevels } from '@/features/level-path';
import { updatePreferences } from '@/features/preferences';
import {
  BUILT_IN_PRESETS,
  readPresets,
  saveLastConfig,
  savePreset,
} from '@/features/session-setup';
import type { AppDatabase } from '@/infrastructure/database/appDatabase';

import type { Backup, RecordKind } from '../domain/backupFormat';
import { selectNewNamedRecords } from '../domain/mergeRecords';

/** The part of a backup that this install does not have. */
type ImportPlan = Pick<Backup, RecordKind> & { appliesPreferences: boolean };

/** For the same id the local record wins, so only records with a new id are in the plan. */
export function planImport(database: AppDatabase, backup: Backup): ImportPlan {
  const catalog = readCatalog(database);
  const localSessionIds = new Set(readSessionIds(database));
  const localLevels = listCompletions(readLevels(database));
  const localUnlocks = readAchievementUnlocks(database);
  const hasSession = (sessionId: string): boolean =>
    localSessionIds.has(sessionId) || backup.sessions.some(({ id }) => id === sessionId);

  return {
    appliesPreferences: localSessionIds.size === 0,
    sessions: backup.sessions.filter(({ id }) => !localSessionIds.has(id)),
    groups: selectNewNamedRecords(backup.groups, [...catalog.groups.values()]),
    combinations: selectNewNamedRecords(backup.combinations, [...catalog.combinations.values()]),
    styles: selectNewNamedRecords(backup.styles, [...catalog.styles.values()]),
    presets: selectNewNamedRecords(backup.presets, [...BUILT_IN_PRESETS, ...readPresets(database)]),
    achievements: backup.achievements.filter(
      ({ id }) => !localUnlocks.some((local) => local.id === id),
    ),
    levels: backup.levels
      .filter(({ level }) => !localLevels.some((local) => local.level === level))
      .map((completion) =>
        completion.bestSessionId === null || hasSession(completion.bestSessionId)
          ? completion
          : { ...completion, bestSessionId: null },
      ),
  };
}

/** Merges a parsed backup in one transaction. It deletes nothing and needs no Pro access. */
export function importBackup(database: AppDatabase, backup: Backup): void {
  database.transaction((transaction) => {
    const plan = planImport(transaction, backup);
    insertSessions(transaction, plan.sessions);
    for (const group of plan.groups) saveCustomGroup(transaction, group);
    for (const combination of plan.combinations) saveCustomCombination(transaction, combination);
    for (const style of plan.styles) saveCustomStyle(transaction, style);
    for (const preset of plan.presets) savePreset(transaction, preset);
    for (const completion of plan.levels) completeLevel(transaction, completion);
    for (const unlock of plan.achievements) insertAchievementUnlock(transaction, unlock);
    if (plan.appliesPreferences) {
      updatePreferences(transaction, backup.preferences);
      if (backup.lastConfig) saveLastConfig(transaction, backup.lastConfig);
    }
  });
}
