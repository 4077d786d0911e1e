import { and, eq } from 'drizzle-orm';

import type { AppDatabase } from '@/infrastructure/database/appDatabase';
import { combinations, fightingStyles, techniqueGroups } from '@/infrastructure/database/schema';
import { upsertRow } from '@/infrastructure/database/upsertRow';

import {
  customCombinationSchema,
  customGroupSchema,
  customStyleSchema,
  type CustomCombination,
  type CustomGroup,
  type CustomStyle,
} from '../domain/customRecords';
import {
  matchCombinationEntries,
  matchGroupEntries,
  type EntryMatcher,
} from '../domain/styleImpact';
import { readStyles } from './catalogRepository';
import { upsertTechniqueNames } from './techniqueNamesTable';

type CatalogTable = typeof techniqueGroups | typeof combinations | typeof fightingStyles;

function assertNotBuiltIn(database: AppDatabase, table: CatalogTable, id: string): void {
  const builtInRow = database
    .select({ id: table.id })
    .from(table)
    .where(and(eq(table.id, id), eq(table.builtIn, true)))
    .get();
  if (builtInRow) throw new Error(`id "${id}" is a built-in record, which is read-only`);
}

function deleteCustomRow(database: AppDatabase, table: CatalogTable, id: string): void {
  assertNotBuiltIn(database, table, id);
  database.delete(table).where(eq(table.id, id)).run();
}

function removeStyleEntries(database: AppDatabase, isRemoved: EntryMatcher): void {
  for (const style of readStyles(database).filter(({ entries }) => entries.some(isRemoved))) {
    saveCustomStyle(database, {
      ...style,
      entries: style.entries.filter((entry) => !isRemoved(entry)),
    });
  }
}

export function saveCustomGroup(database: AppDatabase, group: CustomGroup): void {
  const { techniqueNames, ...row } = customGroupSchema.parse(group);
  assertNotBuiltIn(database, techniqueGroups, row.id);
  upsertRow(database, techniqueGroups, { ...row, builtIn: false });
  upsertTechniqueNames(database, row.id, techniqueNames);
}

export function deleteCustomGroup(database: AppDatabase, groupId: string): void {
  deleteCustomRow(database, techniqueGroups, groupId);
  removeStyleEntries(database, matchGroupEntries(groupId));
}

export function saveCustomCombination(database: AppDatabase, combination: CustomCombination): void {
  assertNotBuiltIn(database, combinations, combination.id);
  upsertRow(database, combinations, {
    ...customCombinationSchema.parse(combination),
    purpose: '',
    howTo: [],
    mistakes: [],
    builtIn: false,
    isPro: true,
  });
}

export function deleteCustomCombination(database: AppDatabase, combinationId: string): void {
  deleteCustomRow(database, combinations, combinationId);
  removeStyleEntries(database, matchCombinationEntries(combinationId));
}

export function saveCustomStyle(database: AppDatabase, style: CustomStyle): void {
  assertNotBuiltIn(database, fightingStyles, style.id);
  upsertRow(database, fightingStyles, {
    ...customStyleSchema.parse(style),
    description: '',
    builtIn: false,
    isPro: true,
  });
}

export function deleteCustomStyle(database: AppDatabase, styleId: string): void {
  deleteCustomRow(database, fightingStyles, styleId);
}
