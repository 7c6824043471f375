import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import { Client, escapeIdentifier } from 'pg';
import type { QueryResultRow } from 'pg';

const DEVELOPMENT_DATABASE = 'leeway_dev';
const CONNECT_TIMEOUT_MS = 10_000;

export interface ThrowawayDatabase {
  url: string;
  drop: () => Promise<void>;
}

export async function runSql<Row extends QueryResultRow>(
  url: string,
  sql: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  try {
    await client.connect();
    return (await client.query<Row>(sql, values)).rows;
  } finally {
    await client.end();
  }
}

/** The database that `DATABASE_URL` names, or else a local one. It is created if it is missing. */
export async function developmentDatabase(): Promise<string> {
  const url = await findPostgres();
  const name = decodeURIComponent(new URL(url).pathname.slice(1)) || DEVELOPMENT_DATABASE;
  const found = await administer(url, 'SELECT FROM pg_database WHERE datname = $1', [name]);
  if (found.length === 0) await administer(url, `CREATE DATABASE ${escapeIdentifier(name)}`);
  return addressOf(url, name);
}

export async function throwawayDatabase(): Promise<ThrowawayDatabase> {
  const url = await findPostgres();
  const name = `leeway_test_${randomBytes(6).toString('hex')}`;
  await administer(url, `CREATE DATABASE ${name}`);
  return {
    url: addressOf(url, name),
    drop: async () => {
      await administer(url, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
    },
  };
}

/** The first address at which we may create databases. */
async function findPostgres(): Promise<string> {
  const setting = process.env.DATABASE_URL;
  for (const url of setting ? [setting] : localAddresses()) {
    if (await mayCreateDatabases(url)) return url;
  }
  throw new Error(
    setting
      ? 'DATABASE_URL does not reach PostgreSQL as a user who may create databases: correct or unset it.'
      : 'No PostgreSQL found: start it and let your user create databases (createuser --createdb $USER), or set DATABASE_URL.',
  );
}

/** As Homebrew and Postgres.app, a container, and Linux packages set it up, in that order. */
function localAddresses(): string[] {
  const user = encodeURIComponent(userInfo().username);
  return [
    `postgres://${user}@127.0.0.1`,
    'postgres://postgres@127.0.0.1',
    `postgres://${user}@${encodeURIComponent('/var/run/postgresql')}`,
  ];
}

function mayCreateDatabases(url: string): Promise<boolean> {
  const sql = 'SELECT FROM pg_roles WHERE rolname = current_user AND (rolcreatedb OR rolsuper)';
  return administer(url, sql).then(
    (roles) => roles.length > 0,
    () => false,
  );
}

async function administer(url: string, sql: string, values?: unknown[]): Promise<unknown[]> {
  return runSql(addressOf(url, 'postgres'), sql, values);
}

function addressOf(serverUrl: string, database: string): string {
  const url = new URL(serverUrl);
  url.pathname = database;
  return url.href;
}
