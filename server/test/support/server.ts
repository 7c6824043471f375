import { inspect } from 'node:util';
import { afterAll, beforeAll } from 'vitest';
import { runSql, throwawayDatabase } from '../../../dev/server/postgres.js';
import { startApp } from '../../src/app.js';
import { readConfig } from '../../src/config/config.js';
import { clientOf } from './client.js';

/** The real app in this process, on a free loopback port and a database of its own. */
export async function startTestServer(settings = {}) {
  const database = await throwawayDatabase();
  const logs: string[] = [];
  const log = (...parts) => logs.push(inspect(parts, { depth: null }));
  const env = { DATABASE_URL: database.url, HOST: '127.0.0.1', PORT: '0', ...settings };

  try {
    const app = await startApp(readConfig(env), { log, warn: log, error: log });
    const url = await app.getUrl();
    return {
      ...clientOf(url),
      app,
      url,
      database,
      logs,
      sql: (text, values?) => runSql(database.url, text, values),
      stop: () => app.close().finally(database.drop),
    };
  } catch (error) {
    await database.drop();
    throw error;
  }
}

/** One server for all the tests of a file. It is ready once they start. */
export function serverForFile(settings = {}) {
  const server = {} as Awaited<ReturnType<typeof startTestServer>>;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(settings));
  });
  afterAll(() => server.stop?.());
  return server;
}
