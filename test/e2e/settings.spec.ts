import { aGradeEntry, aSession, aSlot, aSubject } from '../support/records';
import { audit } from './support/audit';
import { expect, test } from './support/fixtures';

const subject = aSubject();

test.beforeEach(async ({ phone }) => {
  await phone.launchWith({
    subject: [subject],
    slot: [aSlot({ subjectId: subject.id })],
    session: [aSession({ subjectId: subject.id })],
    gradeEntry: [aGradeEntry()],
  });
  await phone.openTab('Settings');
});

async function setTarget(phone, typed) {
  await phone.tap(/^Default target/);
  await phone.type('Attendance target (%)', typed);
  await phone.tap('Save');
}

async function deleteAll(phone) {
  await phone.tap(/^Delete all data/);
  await phone.tap('Delete everything');
  await expect(phone.text('Manual')).toBeVisible();
}

test('acceptance 12: Delete all data returns to onboarding', async ({ phone }) => {
  await setTarget(phone, '80');
  await deleteAll(phone);
  await expect.poll(() => phone.page.evaluate(() => Object.keys(localStorage))).toEqual([]);
  await phone.restart();
  await expect(phone.text('Manual')).toBeVisible();
});

test('target, lead time and theme survive a restart', async ({ phone }) => {
  await audit(phone, 'settings');
  await setTarget(phone, '120');
  await expect(phone.text('Enter a whole number from 1 to 100.')).toBeVisible();
  await audit(phone, 'target-dialog');
  await phone.type('Attendance target (%)', '80');
  await phone.tap('Save');
  await phone.tap(/^Lead time/);
  await phone.type('Minutes', '30');
  await phone.tap('Save');
  await phone.tap(/^Theme/);
  await phone.tap('Dark');

  await phone.restart();
  await phone.openTab('Settings');
  await expect(phone.text('80% attendance')).toBeVisible();
  await expect(phone.text('30 minutes before a class')).toBeVisible();
  await expect(phone.text('Theme')).toHaveCSS('color', 'rgb(248, 249, 250)');
});

test('semesters can be added, made current, deleted and brought back', async ({ phone }) => {
  await phone.tap(/^Semesters/);
  await phone.tap('Add semester');
  await phone.tap(/^Make it the current semester/);
  await audit(phone, 'semester-editor');
  await phone.tap('Save');
  await expect(phone.page.getByRole('button', { name: /^Sem 2.*Current/ })).toBeVisible();
  await audit(phone, 'semesters');

  await phone.tap(/^Sem 1/);
  await phone.tap('Delete semester');
  await expect(phone.dialog).toContainText('1 subject, 1 slot, 1 mark, 1 grade');
  await phone.tap('Delete');
  await phone.tap('Undo');
  await phone.openTab('Grades');
  await expect(phone.text('Sem 1')).toBeVisible();
  await phone.openTab('Attendance');
  await phone.tap('Semester: Sem 2');
  await phone.tap(/^Sem 1/);
  await expect(phone.text('Physics')).toBeVisible();
});

test('export, Delete all data and restore give the same records', async ({ phone }) => {
  await setTarget(phone, '80');
  const backup = await phone.receiveFile(/^Export a backup/);
  await deleteAll(phone);

  await phone.tap(/^Restore/);
  await phone.tap(/^From a backup file/);
  await phone.chooseFile('Choose file', { ...backup, text: backup.text.slice(0, 500) });
  await expect(phone.page.getByRole('alert')).toContainText('cut short');
  await audit(phone, 'restore-refused');
  await phone.chooseFile('Choose file', backup);
  await expect(phone.text('1 mark')).toBeVisible();
  await phone.tap('Restore');

  await phone.openTab('Settings');
  await phone.tap(/^Restore a backup/);
  await phone.chooseFile('Choose file', backup);
  await audit(phone, 'restore-preview');
  await phone.tap('Merge');
  const again = await phone.receiveFile(/^Export a backup/);
  expect(JSON.parse(again.text).records).toEqual(JSON.parse(backup.text).records);
});
