import type { AppDatabase } from '@/infrastructure/database/appDatabase';
import {
  combinations,
  fightingStyles,
  techniqueGroups,
  techniques,
} from '@/infrastructure/database/schema';
import { readSetting, writeSetting } from '@/infrastructure/database/settingsTable';
import { upsertRow } from '@/infrastructure/database/upsertRow';

import combinationsJson from '../content/combinations.json';
import fightingStylesJson from '../content/fightingStyles.json';
import techniqueGroupsJson from '../content/techniqueGroups.json';
import techniquesJson from '../content/techniques.json';
import { upsertTechniqueNames } from './techniqueNamesTable';

/** The start of the SHA-256 of the four JSON files above. A test gives the new value after an edit. */
export const CONTENT_VERSION = 'ea087bf36162';

const BUILT_IN_CREATED_AT = new Date(0).toISOString();

function upsertBuiltInContent(database: AppDatabase): void {
  const builtInFields = { builtIn: true, createdAt: BUILT_IN_CREATED_AT };
  const standardNames: Record<string, string> = {};

  techniquesJson.forEach(({ name, ...technique }, sortIndex) => {
    upsertRow(database, techniques, { ...technique, sortIndex });
    standardNames[technique.id] = name;
  });
  techniqueGroupsJson.forEach(({ nameOverrides, ...group }, sortIndex) => {
    upsertRow(database, techniqueGroups, { ...group, ...builtInFields, sortIndex });
    upsertTechniqueNames(database, group.id, {
      ...standardNames,
      ...(nameOverrides as Record<string, string>),
    });
  });
  combinationsJson.forEach((combination, sortIndex) => {
    upsertRow(database, combinations, { ...combination, ...builtInFields, sortIndex });
  });
  fightingStylesJson.forEach((style, sortIndex) => {
    const entries = style.entries.map((entry) => ({ ...entry, groupId: null }));
    upsertRow(database, fightingStyles, {
      ...style,
      ...builtInFields,
      entries,
      sortIndex,
      updatedAt: BUILT_IN_CREATED_AT,
    });
  });
}

/** Upserts the bundled content when its version differs from the stored one. User rows stay. */
export function seedCatalog(database: AppDatabase): void {
  if (readSetting(database, 'contentVersion') === CONTENT_VERSION) return;
  database.transaction((transaction) => {
    upsertBuiltInContent(transaction);
    writeSetting(transaction, 'contentVersion', CONTENT_VERSION);
  });
}
