import { test as base, expect } from '@playwright/test';
import { SERVER_URL } from './environment';
import { Phone } from './phone';

export { expect };

/** Every test fails on an error in the console. `newPhone` gives a further browser profile. */
export const test = base.extend<{ phone: Phone; newPhone: () => Promise<Phone> }>({
  newPhone: async ({ browser }, provide) => {
    const errors = [];
    const contexts = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      await context.addInitScript((url) => (globalThis.leewayServerUrl = url), SERVER_URL);
      const page = await context.newPage();
      page.on('pageerror', (error) => errors.push(error.stack));
      page.on('console', (message) => {
        // Chromium itself logs each refused request, which tests of failures cause on purpose.
        const isRequest = message.text().startsWith('Failed to load resource');
        if (message.type() === 'error' && !isRequest) errors.push(message.text());
      });
      return new Phone(page);
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors).toEqual([]);
  },
  phone: async ({ newPhone }, provide) => provide(await newPhone()),
});
