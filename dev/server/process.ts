import { exec, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

export const SERVER_FOLDER = path.resolve(__dirname, '../../server');

export interface ServerProcess {
  url: string;
  stop: (signal?: NodeJS.Signals) => Promise<void>;
}

interface StartOptions {
  /** Arguments to Node. */
  entry?: string[];
  /** Gets each line that the server logs after it has started. */
  onLog?: (line: string) => void;
}

/** Nest needs the decorator metadata that only tsc emits. Types are checked elsewhere. */
export async function buildServer(): Promise<void> {
  await promisify(exec)('npm run build -- --noCheck 1>&2', { cwd: SERVER_FOLDER });
}

/** Runs the built server, on a free loopback port unless the settings say otherwise. */
export function startServer(
  settings: Record<string, string>,
  { entry = ['dist/main.js'], onLog }: StartOptions = {},
): Promise<ServerProcess> {
  const child = spawn(process.execPath, entry, {
    cwd: SERVER_FOLDER,
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');

  async function stop(signal?: NodeJS.Signals): Promise<void> {
    child.kill(signal);
    await exited;
  }

  return new Promise((resolve, reject) => {
    let url: string | undefined;
    createInterface(child.stdout).on('line', (line) => {
      if (url) onLog?.(line);
      url ??= /Listening at ([^"\s]+)/.exec(line)?.[1];
      if (url) resolve({ url, stop });
    });
    exited.then(() => reject(new Error('The server stopped, for the reason above.')), reject);
  });
}

/** Replaces the default, which is to exit at once and leave children and databases behind. */
export function onInterrupt(listener: () => void): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, listener);
}
