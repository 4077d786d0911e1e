import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

// Values are validated before they are written, and each repository types its own JSON columns.
// Instants are ISO strings in UTC.

export const techniques = sqliteTable('techniques', {
  id: text().primaryKey(),
  sortIndex: integer().notNull(),
  code: text().notNull(),
  category: text().notNull(),
  side: text().notNull(),
  thaiName: text(),
  purpose: text().notNull(),
  howTo: text({ mode: 'json' }).notNull(),
  mistakes: text({ mode: 'json' }).notNull(),
  padHolderTip: text().notNull(),
  isPro: integer({ mode: 'boolean' }).notNull(),
});

export const techniqueGroups = sqliteTable('technique_groups', {
  id: text().primaryKey(),
  /** The order of a built-in row. Null in a user's row. */
  sortIndex: integer(),
  name: text().notNull(),
  builtIn: integer({ mode: 'boolean' }).notNull(),
  sourceGroupId: text(),
  createdAt: text().notNull(),
});

export const techniqueNames = sqliteTable(
  'technique_names',
  {
    groupId: text()
      .notNull()
      .references(() => techniqueGroups.id, { onDelete: 'cascade' }),
    techniqueId: text()
      .notNull()
      .references(() => techniques.id),
    name: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.groupId, table.techniqueId] })],
);

export const combinations = sqliteTable('combinations', {
  id: text().primaryKey(),
  sortIndex: integer(),
  name: text().notNull(),
  steps: text({ mode: 'json' }).notNull(),
  purpose: text().notNull(),
  howTo: text({ mode: 'json' }).notNull(),
  mistakes: text({ mode: 'json' }).notNull(),
  builtIn: integer({ mode: 'boolean' }).notNull(),
  isPro: integer({ mode: 'boolean' }).notNull(),
  createdAt: text().notNull(),
});

export const fightingStyles = sqliteTable('fighting_styles', {
  id: text().primaryKey(),
  sortIndex: integer(),
  name: text().notNull(),
  description: text().notNull(),
  entries: text({ mode: 'json' }).notNull(),
  builtIn: integer({ mode: 'boolean' }).notNull(),
  isPro: integer({ mode: 'boolean' }).notNull(),
  createdAt: text().notNull(),
  updatedAt: text().notNull(),
});

export const sessions = sqliteTable(
  'sessions',
  {
    id: text().primaryKey(),
    startedAt: text().notNull(),
    endedAt: text().notNull(),
    localDate: text().notNull(),
    roundsCompleted: integer().notNull(),
    workSec: integer().notNull(),
    calloutCount: integer().notNull(),
    status: text().notNull(),
    effort: integer(),
    styleNames: text({ mode: 'json' }).notNull(),
    config: text({ mode: 'json' }).notNull(),
    note: text().notNull(),
  },
  (table) => [
    index('sessions_by_start').on(table.startedAt, table.id),
    // Covers the totals, the streak and the charts, so they read no session row.
    index('sessions_by_date').on(
      table.localDate,
      table.workSec,
      table.roundsCompleted,
      table.calloutCount,
    ),
  ],
);

export const sessionCheckpoints = sqliteTable('session_checkpoints', {
  sessionId: text().primaryKey(),
  session: text({ mode: 'json' }).notNull(),
});

/** Level 1 is available without a row. Any other level without a row is locked. */
export const levelProgress = sqliteTable('level_progress', {
  level: integer().primaryKey(),
  state: text({ enum: ['available', 'completed'] }).notNull(),
  completedAt: text(),
  bestSessionId: text().references(() => sessions.id, { onDelete: 'set null' }),
});

export const unlockedAchievements = sqliteTable('unlocked_achievements', {
  id: text().primaryKey(),
  unlockedAt: text().notNull(),
});

export const presets = sqliteTable('presets', {
  id: text().primaryKey(),
  name: text().notNull(),
  config: text({ mode: 'json' }).notNull(),
  createdAt: text().notNull(),
});

export const settings = sqliteTable('settings', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }).notNull(),
});
