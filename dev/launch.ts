import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { developmentDatabase } from './server/postgres';
import { buildServer, onInterrupt, startServer } from './server/process';
import type { ServerProcess } from './server/process';

/** An address of this computer that its browser and a phone on the same network both reach. */
function networkAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((each) => each?.family === 'IPv4' && !each.internal)?.address ?? '127.0.0.1'
  );
}

/** The app works without a server, so a failure here is reported and no more. */
async function tryToStartServer(port: string, url: string): Promise<ServerProcess | undefined> {
  try {
    const settings = { DATABASE_URL: await developmentDatabase(), HOST: '0.0.0.0', PORT: port };
    console.log('Building the server…');
    await buildServer();
    const server = await startServer(settings, { onLog: console.log });
    console.log(`The server is at ${url}`);
    return server;
  } catch (error) {
    console.warn(`Sync and portal import are off. ${(error as Error).message}`);
    return undefined;
  }
}

async function launch(expoArguments: string[]): Promise<void> {
  const port = process.env.PORT ?? '3000';
  const url = process.env.EXPO_PUBLIC_SERVER_URL ?? `http://${networkAddress()}:${port}`;
  const server = await tryToStartServer(port, url);

  const expo = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', __dirname, ...expoArguments],
    { stdio: 'inherit', env: { ...process.env, EXPO_PUBLIC_SERVER_URL: url } },
  );
  onInterrupt(() => expo.kill());
  await once(expo, 'exit');
  await server?.stop();
  process.exitCode = expo.exitCode ?? 0;
}

void launch(process.argv.slice(2));
