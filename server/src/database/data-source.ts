import { DataSource } from 'typeorm';
import type { DataSourceOptions } from 'typeorm';
import { PasswordAttempts } from '../auth/password-attempts.entity.js';
import { Token } from '../auth/token.entity.js';
import { User } from '../auth/user.entity.js';
import type { Config } from '../config/config.js';
import { SyncEpoch } from '../sync/sync-epoch.entity.js';
import { SyncKey } from '../sync/sync-key.entity.js';
import { SyncRow } from '../sync/sync-row.entity.js';
import { AccountsAndSync1799280000000 } from './migrations/1799280000000-accounts-and-sync.js';

const CONNECT_TIMEOUT_MS = 10_000;

export function databaseOptions(config: Config): DataSourceOptions {
  return {
    type: 'postgres',
    url: config.DATABASE_URL,
    poolSize: config.DATABASE_POOL_SIZE,
    connectTimeoutMS: CONNECT_TIMEOUT_MS,
    applicationName: 'leeway',
    // Makes TypeORM use gen_random_uuid(), which PostgreSQL has had built in since version 13.
    uuidExtension: 'pgcrypto',
    installExtensions: false,
    entities: [User, Token, PasswordAttempts, SyncRow, SyncKey, SyncEpoch],
    migrations: [AccountsAndSync1799280000000],
  };
}

/** Does one job outside the running app, on a single connection. */
export async function withDatabase<T>(
  config: Config,
  job: (database: DataSource) => Promise<T>,
): Promise<T> {
  const database = new DataSource(databaseOptions({ ...config, DATABASE_POOL_SIZE: 1 }));
  await database.initialize();
  try {
    return await job(database);
  } finally {
    await database.destroy();
  }
}
