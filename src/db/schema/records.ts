import type { ClassKind } from '@leeway/protocol/classes';
import type { LocalDate, Weekday } from '@leeway/protocol/dates';
import { sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type * as Records from '../../types/records';

const json = { mode: 'json' } as const;
const flag = { mode: 'boolean' } as const;

const stamped = {
  id: text().primaryKey(),
  updatedAt: text().notNull(),
  deleted: integer(flag).notNull(),
  deletedWith: text(json).$type<Records.Stamp['deletedWith']>(),
  unknownFields: text(json).$type<Records.Stamp['unknownFields']>(),
};

const provenance = {
  source: text().$type<Records.RecordSource>().notNull(),
  sourceId: text(),
  portalRef: text(),
};

const wentWithParent = sql`"deletedWith" is not null`;

/**
 * Settings live in async-storage, which has no transactions. A change waits here until it has been
 * copied there, so that a new scale and its re-mapped grades are saved together or not at all.
 */
export const stagedSettings = sqliteTable('staged_settings', {
  ...stamped,
  defaultTargetPct: integer().notNull(),
  scale: text().$type<Records.ScaleId>().notNull(),
  customLetters: text(json).$type<Records.GradeLetter[]>().notNull(),
  decimals: integer().notNull(),
  rounding: text().$type<Records.Rounding>().notNull(),
  retakeRule: text(json).$type<Records.RetakeRule>(),
  percentage: text(json).$type<Records.Settings['percentage']>(),
});

// There are no foreign keys, because sync can deliver a child before its parent.
export const semesters = sqliteTable('semesters', {
  ...stamped,
  name: text().notNull(),
  startDate: text().notNull(),
  endDate: text().notNull(),
  order: integer().notNull(),
  isCurrent: integer(flag).notNull(),
  excusedPolicy: text().$type<Records.ExcusedPolicy>(),
  summary: text(json).$type<Records.Semester['summary']>(),
});

export const subjects = sqliteTable(
  'subjects',
  {
    ...stamped,
    ...provenance,
    semesterId: text().notNull(),
    name: text().notNull(),
    code: text(),
    color: text().notNull(),
    credits: real(),
    targetPct: integer(),
    opening: text(json).$type<Records.OpeningCount>(),
  },
  (table) => [index('subjects_by_semester').on(table.semesterId)],
);

export const slots = sqliteTable(
  'slots',
  {
    ...stamped,
    ...provenance,
    subjectId: text().notNull(),
    weekday: integer().$type<Weekday>().notNull(),
    start: text().notNull(),
    end: text().notNull(),
    room: text().notNull(),
    kind: text().$type<ClassKind>().notNull(),
    from: text(),
    until: text(),
    everyWeeks: integer().notNull(),
    skipDates: text(json).$type<LocalDate[]>().notNull(),
    importedSkipDates: text(json).$type<LocalDate[]>().notNull(),
    units: integer().notNull(),
  },
  (table) => [index('slots_by_subject').on(table.subjectId)],
);

export const sessions = sqliteTable(
  'sessions',
  {
    ...stamped,
    ...provenance,
    subjectId: text().notNull(),
    slotId: text(),
    date: text().notNull(),
    start: text(),
    end: text(),
    kind: text().$type<ClassKind>().notNull(),
    units: integer().notNull(),
    status: text().$type<Records.MarkStatus>().notNull(),
    note: text(),
    portalWord: text(),
    share: text(json).$type<Records.Session['share']>(),
    overridesPortal: integer(flag).notNull(),
  },
  (table) => [
    index('sessions_by_subject').on(table.subjectId),
    index('sessions_deleted_with').on(table.deletedWith).where(wentWithParent),
  ],
);

export const specialDays = sqliteTable(
  'special_days',
  {
    ...stamped,
    ...provenance,
    semesterId: text().notNull(),
    from: text().notNull(),
    until: text().notNull(),
    label: text().notNull(),
    followsWeekday: integer().$type<Weekday>(),
  },
  (table) => [index('special_days_by_semester').on(table.semesterId)],
);

export const gradeEntries = sqliteTable(
  'grade_entries',
  {
    ...stamped,
    semesterId: text().notNull(),
    order: integer().notNull(),
    title: text().notNull(),
    credits: real().notNull(),
    grade: text().notNull(),
    points: real().notNull(),
    countsInGpa: integer(flag).notNull(),
    earnsCredit: integer(flag).notNull(),
    retakeOf: text(),
  },
  (table) => [index('grade_entries_by_semester').on(table.semesterId)],
);
