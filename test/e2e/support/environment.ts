import { existsSync } from 'node:fs';
import path from 'node:path';

const firstPort = Number(process.env.E2E_PORT ?? 4180);
export const PORTS = { app: firstPort, server: firstPort + 1, portal: firstPort + 2 };
export const APP_URL = `http://127.0.0.1:${PORTS.app}`;
export const SERVER_URL = `http://127.0.0.1:${PORTS.server}`;

/** The server's one portal. Tests that need it serve it themselves. */
export const TEST_PORTAL = {
  id: 'test',
  name: 'Test University',
  kind: 'moodle',
  url: `http://127.0.0.1:${PORTS.portal}`,
};

export function findChromium() {
  const onPath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((folder) =>
      ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(folder, name)),
    );
  const found = process.env.CHROMIUM_PATH ?? onPath.find((file) => existsSync(file));
  if (!found) throw new Error('Put Chromium on PATH, or set CHROMIUM_PATH to its program.');
  return found;
}
