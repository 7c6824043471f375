import { count, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';
import { UNTOUCHED_SETTINGS } from '../kv/settings';
import type { TaggedRecord } from '../types/records';
import { upsertRows } from './bulk';
import { selectSettings } from './live';
import type { Db } from './open';
import { findRecords, TABLES } from './records';
import { outbox } from './schema/outbox';

export type FailedRecord = TaggedRecord & { failure: string };

/** Matches a record's entry only if the record has not been edited since it was read. */
function isUnchanged(records: readonly TaggedRecord[]): SQL {
  const versions = JSON.stringify(records.map(({ record }) => [record.id, record.updatedAt]));
  return sql`(${outbox.recordId}, ${outbox.updatedAt}) in (select value ->> 0, value ->> 1 from json_each(${versions}))`;
}

export async function selectQueued(db: Db, limit: number): Promise<TaggedRecord[]> {
  const keys = await db.orm
    .select({ entity: outbox.entity, id: outbox.recordId })
    .from(outbox)
    .where(isNull(outbox.failure))
    .limit(limit);
  return [...(await findRecords(db, keys)).values()];
}

export async function selectFailed(db: Db, limit: number): Promise<FailedRecord[]> {
  const entries = await db.orm
    .select({ entity: outbox.entity, id: outbox.recordId, failure: outbox.failure })
    .from(outbox)
    .where(isNotNull(outbox.failure))
    .limit(limit);
  const records = await findRecords(db, entries);
  return entries.flatMap(({ id, failure }) => {
    const tagged = records.get(id);
    return tagged && failure ? [{ ...tagged, failure }] : [];
  });
}

export async function countQueue({ orm }: Db): Promise<{ pending: number; failed: number }> {
  const [{ all, failed } = { all: 0, failed: 0 }] = await orm
    .select({ all: count(), failed: count(outbox.failure) })
    .from(outbox);
  return { pending: all - failed, failed };
}

export async function dequeue({ orm }: Db, sent: readonly TaggedRecord[]): Promise<void> {
  await orm.delete(outbox).where(isUnchanged(sent));
}

export async function markFailed(
  { orm }: Db,
  sent: readonly TaggedRecord[],
  failure: string,
): Promise<void> {
  await orm.update(outbox).set({ failure }).where(isUnchanged(sent));
}

export async function requeueFailed({ orm }: Db): Promise<void> {
  await orm.update(outbox).set({ failure: null }).where(isNotNull(outbox.failure));
}

/** Queues every record and tombstone, but not settings that the student has never touched. */
export async function queueEverything(db: Db): Promise<void> {
  const { settings: staged, ...tables } = TABLES;
  for (const [entity, table] of Object.entries(tables)) {
    await db.orm.run(
      sql`insert or replace into ${outbox} (recordId, entity, updatedAt) select id, ${entity}, updatedAt from ${table}`,
    );
  }
  const { id, updatedAt } = await selectSettings(db);
  if (updatedAt === UNTOUCHED_SETTINGS.updatedAt) return;
  await upsertRows(db, outbox, [{ recordId: id, entity: 'settings', updatedAt, failure: null }]);
}
