import type { SyncBlob } from '@leeway/protocol/sync';
import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** At most one row: the account that this phone's data belongs to, and how far it has been read. */
export const syncPosition = sqliteTable('sync_position', {
  userId: text().primaryKey(),
  epoch: text().notNull(),
  cursor: text(),
});

/** Downloaded rows that could not be read, kept as they came for another try. */
export const setAsideRows = sqliteTable('set_aside_rows', {
  recordId: text().primaryKey(),
  reason: text({ enum: ['damaged', 'newerApp'] }).notNull(),
  blob: text({ mode: 'json' }).$type<SyncBlob>().notNull(),
});
