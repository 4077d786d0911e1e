import {
  listCustomRecords,
  readCatalog,
  resolveCalloutGroup,
  saveCustomCombination,
  saveCustomGroup,
  saveCustomStyle,
  type CustomCombination,
  type CustomGroup,
  type CustomStyle,
  type StyleEntry,
} from '@/features/catalog';
import type { AppDatabase } from '@/infrastructure/database/appDatabase';

export const CREATED_AT = '2027-01-01T00:00:00.000Z';

/** By default, a pick from the Library with a weight of 3. */
export function createStyleEntry(
  refType: StyleEntry['refType'],
  refId: string,
  overrides: Partial<StyleEntry> = {},
): StyleEntry {
  return { refType, refId, weight: 3, groupId: null, ...overrides };
}

export const LIBRARY_JAB_ENTRY = createStyleEntry('technique', 'jab');
export const GROUP_CROSS_ENTRY = createStyleEntry('technique', 'cross', { groupId: 'gym-group' });
export const FINISHER_ENTRY = createStyleEntry('combination', 'finisher');

/** Stores the group "Gym words", which calls the jab "Sting". */
export function insertGroup(database: AppDatabase, overrides: Partial<CustomGroup> = {}) {
  const standardGroup = resolveCalloutGroup(readCatalog(database), null, false);
  saveCustomGroup(database, {
    id: 'gym-group',
    name: 'Gym words',
    sourceGroupId: standardGroup.id,
    createdAt: CREATED_AT,
    ...overrides,
    techniqueNames: { ...standardGroup.techniqueNames, jab: 'Sting', ...overrides.techniqueNames },
  });
}

/** Stores the combination "Finisher": overhand, lead knee. */
export function insertCombination(
  database: AppDatabase,
  overrides: Partial<CustomCombination> = {},
) {
  saveCustomCombination(database, {
    id: 'finisher',
    name: 'Finisher',
    steps: [{ techniqueId: 'overhand' }, { techniqueId: 'lead_knee' }],
    createdAt: CREATED_AT,
    ...overrides,
  });
}

/** Stores the style "Fight camp", which has the jab alone. */
export function insertStyle(database: AppDatabase, overrides: Partial<CustomStyle> = {}) {
  saveCustomStyle(database, {
    id: 'fight-camp',
    name: 'Fight camp',
    entries: [LIBRARY_JAB_ENTRY],
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  });
}

export function readCustomRecords(database: AppDatabase) {
  const { groups, combinations, styles } = readCatalog(database);
  return {
    groups: listCustomRecords(groups),
    combinations: listCustomRecords(combinations),
    styles: listCustomRecords(styles),
  };
}
