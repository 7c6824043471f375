import { throwawayDatabase } from './postgres';
import { buildServer, onInterrupt, startServer } from './process';

/** Serves an empty database on a loopback port until interrupted, and then drops the database. */
async function serve(port: string): Promise<void> {
  await buildServer();
  const interrupted = new Promise<void>((resolve) => onInterrupt(resolve));
  const database = await throwawayDatabase();
  try {
    const settings = { DATABASE_URL: database.url, PORT: port };
    const server = await startServer(settings, { onLog: console.log });
    console.log(`Listening at ${server.url}`);
    await interrupted;
    await server.stop();
  } finally {
    await database.drop();
  }
}

void serve(process.argv[2] ?? '0');
