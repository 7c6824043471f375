import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Entity } from '../../types/records';

/** The records that changed on this phone and have not reached the server. */
export const outbox = sqliteTable('outbox', {
  recordId: text().primaryKey(),
  entity: text().$type<Entity>().notNull(),
  /** The record's stamp when it was queued. */
  updatedAt: text().notNull(),
  /** Why the server rejected it. The next edit clears this. */
  failure: text(),
});
