import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/sqlite-proxy';
import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { Device, KeyValueStore, SqlValue } from '../types/device';
import { migrate } from './migrate';

/** Where records are kept: settings in async-storage, and all others in SQLite. */
export interface Db {
  orm: SqliteRemoteDatabase;
  storage: KeyValueStore;
}

export async function openDb(device: Pick<Device, 'openDatabase' | 'storage'>): Promise<Db> {
  const connection = await device.openDatabase();
  const orm = drizzle(async (statement, params: SqlValue[], method) => {
    const rows = await connection.query(statement, params);
    // For `get`, Drizzle expects the row itself, or undefined when there is none.
    return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
  });
  await orm.run(sql`pragma journal_mode = wal`);
  await migrate(orm);
  return { orm, storage: device.storage };
}
