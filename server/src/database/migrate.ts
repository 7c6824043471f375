import type { Config } from '../config/config.js';
import { withDatabase } from './data-source.js';

export function migrate(config: Config): Promise<void> {
  return withDatabase(config, async (database) => {
    // Processes that start together take turns. The lock ends with the connection.
    await database.query(`SELECT pg_advisory_lock(hashtext('leeway migrations'))`);
    await database.runMigrations();
  });
}
