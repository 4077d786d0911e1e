import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { AppDatabase } from '@/infrastructure/database/appDatabase';
import {
  combinations,
  fightingStyles,
  techniqueGroups,
  techniqueNames,
  techniques,
} from '@/infrastructure/database/schema';
import { indexById } from '@/shared/utils/collections';

import {
  STANDARD_GROUP_ID,
  type Catalog,
  type Combination,
  type FightingStyle,
  type Technique,
  type TechniqueGroup,
} from '../domain/catalog';

function orderBuiltInFirst(table: Record<'sortIndex' | 'createdAt' | 'id', SQLiteColumn>): SQL {
  return sql`${table.sortIndex} nulls last, ${table.createdAt}, ${table.id}`;
}

function readTechniques(database: AppDatabase): Technique[] {
  return database
    .select({ ...getTableColumns(techniques), name: techniqueNames.name })
    .from(techniques)
    .innerJoin(
      techniqueNames,
      and(
        eq(techniqueNames.techniqueId, techniques.id),
        eq(techniqueNames.groupId, STANDARD_GROUP_ID),
      ),
    )
    .orderBy(techniques.sortIndex)
    .all() as Technique[];
}

function readGroups(database: AppDatabase): TechniqueGroup[] {
  // Aggregating in SQLite returns one row per group instead of 35.
  const names = sql`json_group_object(${techniqueNames.techniqueId}, ${techniqueNames.name})`;
  return database
    .select({ ...getTableColumns(techniqueGroups), techniqueNames: names.mapWith(JSON.parse) })
    .from(techniqueGroups)
    .innerJoin(techniqueNames, eq(techniqueNames.groupId, techniqueGroups.id))
    .groupBy(techniqueGroups.id)
    .orderBy(orderBuiltInFirst(techniqueGroups))
    .all();
}

export function readStyles(database: AppDatabase): FightingStyle[] {
  return database
    .select()
    .from(fightingStyles)
    .orderBy(orderBuiltInFirst(fightingStyles))
    .all() as FightingStyle[];
}

function readCombinations(database: AppDatabase): Combination[] {
  return database
    .select()
    .from(combinations)
    .orderBy(orderBuiltInFirst(combinations))
    .all() as Combination[];
}

export function readCatalog(database: AppDatabase): Catalog {
  return {
    techniques: indexById(readTechniques(database)),
    combinations: indexById(readCombinations(database)),
    groups: indexById(readGroups(database)),
    styles: indexById(readStyles(database)),
  };
}
