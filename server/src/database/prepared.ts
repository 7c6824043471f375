import type { PoolClient, QueryConfig, QueryResultRow } from 'pg';
import type { DataSource } from 'typeorm';

/** Runs a named statement, which each connection plans only once. TypeORM cannot name one. */
export async function runPrepared<Row extends QueryResultRow>(
  database: DataSource,
  query: QueryConfig,
): Promise<Row[]> {
  const runner = database.createQueryRunner();
  try {
    const connection = (await runner.connect()) as PoolClient;
    return (await connection.query<Row>(query)).rows;
  } finally {
    await runner.release();
  }
}
