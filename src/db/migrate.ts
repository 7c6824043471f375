import { sql } from 'drizzle-orm';
import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { StudentError } from '../utils/errors';
import generated from './migrations/migrations';

const MIGRATIONS = Object.values<string>(generated.migrations);

/** Each migration is one transaction, so a failure leaves the database as it was. */
export async function migrate(orm: SqliteRemoteDatabase): Promise<void> {
  const [version] = await orm.get<[number]>(sql`pragma user_version`);
  if (version > MIGRATIONS.length) {
    throw new StudentError(
      'Your data was saved by a newer version of Leeway. Update the app to open it.',
    );
  }
  for (const [offset, migration] of MIGRATIONS.slice(version).entries()) {
    await orm.transaction(async (tx) => {
      for (const statement of migration.split('--> statement-breakpoint')) {
        await tx.run(sql.raw(statement));
      }
      await tx.run(sql.raw(`pragma user_version = ${version + offset + 1}`));
    });
  }
}
