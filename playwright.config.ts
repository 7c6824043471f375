import { defineConfig } from '@playwright/test';
import {
  APP_URL,
  findChromium,
  PORTS,
  SERVER_URL,
  TEST_PORTAL,
} from './test/e2e/support/environment';

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: [
    { command: `sirv dev/dist --quiet --host 127.0.0.1 --port ${PORTS.app}`, url: APP_URL },
    {
      command: `node --import tsx dev/server/throwaway.ts ${PORTS.server}`,
      url: `${SERVER_URL}/health`,
      env: { PORTALS: JSON.stringify([TEST_PORTAL]) },
      timeout: 180_000,
      // Gives it time to drop its database.
      gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
    },
  ],
});
