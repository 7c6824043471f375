import { getTableColumns, sql } from 'drizzle-orm';
import type { SQL, SQLWrapper } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { chunk } from '../utils/collections';
import type { Db } from './open';

// Lists travel as one JSON parameter, which SQLite unpacks. Binding each value on its own is slow
// without a JIT, and runs into SQLite's limit on parameters.

const ROWS_PER_STATEMENT = 1000;

export function isAnyOf(column: SQLWrapper, values: readonly string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

export async function upsertRows<T extends SQLiteTable>(
  { orm }: Db,
  table: T,
  rows: readonly T['$inferSelect'][],
): Promise<void> {
  const columns = Object.entries(getTableColumns(table));
  const names = sql.join(
    columns.map(([key]) => sql.identifier(key)),
    sql`, `,
  );
  const values = sql.raw(columns.map(([key]) => `value ->> '${key}'`).join(', '));
  for (const batch of chunk(rows, ROWS_PER_STATEMENT)) {
    await orm.run(
      sql`insert or replace into ${table} (${names}) select ${values} from json_each(${JSON.stringify(batch)})`,
    );
  }
}
