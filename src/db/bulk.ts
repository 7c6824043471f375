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

/** Drizzle's own mapping inspects the column anew for every cell, which is slow without a JIT. */
export async function selectRows({ orm }: Db, table: SQLiteTable, where?: SQL): Promise<unknown[]> {
  const columns = Object.values(getTableColumns(table));
  const keys = Object.keys(getTableColumns(table));
  const rows: unknown[][] = await orm.select().from(table).where(where).values();
  return rows.map((cells) => {
    const row: Record<string, unknown> = {};
    keys.forEach((key, index) => {
      const cell = cells[index];
      row[key] = cell === null ? null : columns[index]?.mapFromDriverValue(cell);
    });
    return row;
  });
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
