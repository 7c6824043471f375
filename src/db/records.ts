import type { SQL } from 'drizzle-orm';
import { tag } from '../domain/records/entities';
import { readSettings, writeSettings } from '../kv/settings';
import type { Entity, Stored, TaggedRecord } from '../types/records';
import { groupBy } from '../utils/collections';
import { isAnyOf, selectRows, upsertRows } from './bulk';
import type { Db } from './open';
import * as schema from './schema/records';

export const TABLES = {
  settings: schema.stagedSettings,
  semester: schema.semesters,
  subject: schema.subjects,
  slot: schema.slots,
  session: schema.sessions,
  specialDay: schema.specialDays,
  gradeEntry: schema.gradeEntries,
} satisfies { [E in Entity]: { $inferSelect: Stored<E> } };

/** Tombstones and children of deleted parents come too. The settings record always exists. */
export async function selectRecords<E extends Entity>(
  db: Db,
  entity: E,
  where?: SQL,
): Promise<Stored<E>[]> {
  const rows = await selectRows(db, TABLES[entity], where);
  if (entity === 'settings' && rows.length === 0) rows.push(await readSettings(db.storage));
  return rows as Stored<E>[];
}

/** The records that exist, tombstones too, by id. */
export async function findRecords(
  db: Db,
  keys: readonly { entity: Entity; id: string }[],
): Promise<Map<string, TaggedRecord>> {
  const found = new Map<string, TaggedRecord>();
  for (const [entity, group] of groupBy(keys, (key) => key.entity)) {
    const ids = group.map(({ id }) => id);
    for (const record of await selectRecords(db, entity, isAnyOf(TABLES[entity].id, ids))) {
      found.set(record.id, tag(entity, record));
    }
  }
  return found;
}

/** For the write path alone, which checks, stamps and queues what it stores. */
export async function storeRecords(db: Db, records: readonly TaggedRecord[]): Promise<void> {
  for (const [entity, group] of groupBy(records, (tagged) => tagged.entity)) {
    await upsertRows(
      db,
      TABLES[entity],
      group.map(({ record }) => record),
    );
  }
}

export async function moveStagedSettings({ orm, storage }: Db): Promise<void> {
  const [staged] = await orm.select().from(schema.stagedSettings);
  if (!staged) return;
  await writeSettings(storage, staged);
  await orm.delete(schema.stagedSettings);
}
