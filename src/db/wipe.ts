import { sql } from 'drizzle-orm';
import type { Db } from './open';

export async function emptyAllTables({ orm }: Db): Promise<void> {
  const tables = await orm.values<[string]>(
    sql`select name from sqlite_schema where type = 'table' and name not like 'sqlite%'`,
  );
  for (const [name] of tables) await orm.run(sql`delete from ${sql.identifier(name)}`);
}

/** Deleted rows stay readable in the file and its log until both are rewritten. */
export async function scrubFile({ orm }: Db): Promise<void> {
  await orm.run(sql`vacuum`);
  await orm.run(sql`pragma wal_checkpoint(truncate)`);
}
