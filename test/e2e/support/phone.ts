import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';
import { aSemester, putAll } from '../../support/records';
import type { Records } from '../../support/records';

type Name = string | RegExp;

/** A time with no offset is UTC, which is the tests' zone unless one sets `timezoneId`. */
const instant = (time: string) => new Date(/T[\d:]+$/.test(time) ? `${time}Z` : time);

/** One browser profile with the app in it, driven as a student would. */
export class Phone {
  constructor(readonly page: Page) {}

  /** A fresh install. The clock stands at `time` until `setTime` moves it. */
  async launch(time = '2027-01-12T10:30') {
    await this.page.clock.setFixedTime(instant(time));
    await this.page.goto('/');
    await this.waitForScreen();
  }

  /** An install that already has these records, in the usual semester unless they give one. */
  async launchWith(records: Records = {}, time?: string) {
    await this.launch(time);
    await this.store({ semester: [aSemester()], ...records });
    await expect(this.page.getByRole('tablist')).toBeVisible();
  }

  async store(records: Records) {
    await this.page.evaluate(
      async (changes) => void (await globalThis.leeway.ledger.commit(changes)),
      putAll(records),
    );
  }

  async restart() {
    await this.page.reload();
    await this.waitForScreen();
  }

  /** Moves the clock, and brings the app back from the background. */
  async setTime(time: string) {
    await this.page.clock.setFixedTime(instant(time));
    await this.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  }

  private async waitForScreen() {
    await this.page.getByRole('heading').first().waitFor({ timeout: 60_000 });
  }

  get dialog() {
    return this.page.locator('[aria-modal=true]').last();
  }

  /** Visible text. A string must match whole. */
  text(text: Name) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** A button, chip or switch, in the open dialog if there is one. A string must match whole. */
  async tap(name: Name) {
    const controlsIn = (scope) =>
      ['button', 'radio', 'checkbox', 'switch']
        .map((role) => scope.getByRole(role, { name, exact: true }))
        .reduce((all, one) => all.or(one));
    const pageWithoutDialog = this.page.locator('body:not(:has([aria-modal=true]))');
    await controlsIn(this.dialog).or(controlsIn(pageWithoutDialog)).click();
  }

  async openTab(name: string) {
    await this.page.getByRole('tab', { name }).click();
  }

  async type(label: Name, text: string) {
    await this.page.getByRole('textbox', { name: label, exact: true }).fill(text);
  }

  /** Chooses a `YYYY-MM-DD` date or an `HH:mm` time. */
  async pick(label: string, value: string) {
    await this.tap(new RegExp(`^${label}: `));
    await this.dialog.locator('input').fill(value);
    await this.tap('Done');
  }

  async fillFirstSemester(startDate = '2027-01-11', endDate = '2027-04-25') {
    await this.type('Semester name', 'Sem 1');
    await this.pick('Start date', startDate);
    await this.pick('End date', endDate);
    await this.tap('Get started');
  }

  /** Taps a control that shares a file, and gives that file. */
  async receiveFile(control: Name) {
    const [download] = await Promise.all([this.page.waitForEvent('download'), this.tap(control)]);
    return {
      name: download.suggestedFilename(),
      text: await readFile(await download.path(), 'utf8'),
    };
  }

  /** Taps a control that asks for a file, and picks this one. */
  async chooseFile(control: Name, { name, text }: { name: string; text: string }) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tap(control)]);
    await chooser.setFiles({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(text),
    });
  }
}
