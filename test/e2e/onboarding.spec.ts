import { audit } from './support/audit';
import { expect, test } from './support/fixtures';

test('acceptance 1: manual onboarding ends on an empty Today, with no subjects', async ({
  phone,
}) => {
  await phone.launch();
  await audit(phone, 'welcome');
  await phone.tap(/^Manual/);
  await phone.tap('Get started');
  await expect(phone.page.getByRole('alert')).toHaveText([
    'Enter the semester’s name.',
    'Choose the first day.',
    'Choose the last day.',
  ]);
  await audit(phone, 'first-semester');
  await phone.fillFirstSemester();

  await expect(phone.text('No classes today')).toBeVisible();
  await phone.restart();
  await expect(phone.text('No classes today')).toBeVisible();
  await audit(phone, 'today-empty');
  await phone.openTab('Attendance');
  await audit(phone, 'attendance-empty');
  await phone.openTab('Settings');
  const { records } = JSON.parse((await phone.receiveFile(/^Export a backup/)).text);
  expect(records).toMatchObject({ semester: [{ name: 'Sem 1' }], subject: [] });
});

test('a double tap makes one semester', async ({ phone }) => {
  await phone.launchWith();
  await phone.openTab('Settings');
  await phone.tap(/^Semesters/);
  await phone.tap('Add semester');
  await phone.page.getByRole('button', { name: 'Save' }).evaluate((save: HTMLElement) => {
    save.click();
    save.click();
  });
  await expect(phone.text('Sem 2')).toBeVisible();
  await phone.restart();
  await phone.openTab('Settings');
  await phone.tap(/^Semesters/);
  await expect(phone.text(/^Sem \d$/)).toHaveText(['Sem 2', 'Sem 1']);
});

test('going back asks before it drops what was typed', async ({ phone }) => {
  await phone.launch();
  await phone.tap(/^Manual/);
  await phone.type('Semester name', 'Spring');
  await phone.tap('Back');
  await audit(phone, 'discard-question');
  await phone.tap('Keep editing');
  await expect(phone.page.getByLabel('Semester name')).toHaveValue('Spring');
  await phone.tap('Back');
  await phone.tap('Discard');
  await expect(phone.text('Manual')).toBeVisible();
});

test('a second tab of the preview says why it cannot open', async ({ phone }) => {
  await phone.launchWith();
  const second = await phone.page.context().newPage();
  await second.goto('/');
  await expect(second.getByText('The preview is open in another tab')).toBeVisible();
  await audit({ page: second }, 'failure');
});
