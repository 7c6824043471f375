import { defineConfig } from '@playwright/test';
import { APP_URL, findChromium, PORTS } from './test/e2e/support/environment';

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
  ],
});
