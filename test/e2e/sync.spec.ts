import { randomUUID } from 'node:crypto';
import { aGradeEntry, aSemester, aSubject } from '../support/records';
import { audit } from './support/audit';
import { SERVER_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import {
  connect,
  MARCH,
  newAccount,
  RECORDS,
  signIn,
  startRestore,
  typeNewPassphrase,
  unlock,
} from './support/sync';

let account;

test.beforeEach(async ({ phone }) => {
  account = newAccount();
  await phone.launchWith(RECORDS, MARCH);
  await phone.openTab('Settings');
});

async function exported(phone) {
  await phone.openTab('Settings');
  const { records } = JSON.parse((await phone.receiveFile(/^Export a backup/)).text);
  return new Set(Object.values(records).flat());
}

test('acceptance 9: a subject added offline is pending, then uploads', async ({
  phone,
  newPhone,
}) => {
  await connect(phone, account, 'first phone');
  const other = await newPhone();
  await other.launch(MARCH);
  await connect(other, account, 'further phone');
  await expect(phone.text('Last synced 1 Mar, 10:30')).toBeVisible();

  await phone.page.context().setOffline(true);
  await phone.openTab('Attendance');
  await phone.tap('Add subject');
  await phone.type('Name', 'Astronomy');
  await phone.tap('Save');
  await expect(phone.text('Astronomy')).toBeVisible();
  await expect(phone.text('Sync pending')).toBeVisible();
  await phone.setTime('2027-03-01T11:45');
  await phone.openTab('Settings');
  await expect(phone.text(/Last synced 1 Mar, 10:30\s+Sync pending: 1 change/)).toBeVisible();

  await phone.page.context().setOffline(false);
  await expect(phone.text('Last synced 1 Mar, 11:45')).toBeVisible();
  await expect(phone.text(/Sync pending/)).toHaveCount(0);

  await other.openTab('Attendance');
  await other.setTime('2027-03-01T11:46');
  await expect(other.text('Astronomy')).toBeVisible();
});

test('acceptance 11: a second phone restores everything, but not with a wrong passphrase', async ({
  phone,
  newPhone,
}) => {
  await phone.tap(/^Sync this phone/);
  await audit(phone, 'sign-in');
  await phone.tap('Create an account');
  await phone.type('Email', account.email);
  await phone.type('Password', account.password);
  await audit(phone, 'register');
  await phone.tap('Create account');
  await phone.text('Your recovery code').waitFor();
  await audit(phone, 'recovery-code');
  await phone.tap('I have saved it');
  await expect(phone.text('It cannot be recovered')).toBeVisible();
  await typeNewPassphrase(phone, account.password, 'a slip of the thumb');
  await phone.tap('Turn on sync');
  await expect(phone.text('Use something other than your password.')).toBeVisible();
  await expect(phone.text('The two do not match.')).toBeVisible();
  await audit(phone, 'choose-passphrase');
  await typeNewPassphrase(phone, account.passphrase);
  await phone.tap('Turn on sync');
  await expect(phone.text('Last synced 1 Mar, 10:30')).toBeVisible();

  const other = await newPhone();
  await startRestore(other);
  await signIn(other, { ...account, email: ` ${account.email.toUpperCase()}` });
  await unlock(other, 'not the passphrase');
  await expect(other.text(/^Cannot decrypt/)).toBeVisible();
  await audit(other, 'cannot-decrypt');

  // Nothing was written, so the next launch is at onboarding again.
  await startRestore(other);
  await signIn(other, account);
  await unlock(other, account.passphrase);
  await other.openTab('Attendance');
  await expect(
    other.page.getByRole('button', { name: /^Quantum Physics.*90%.*Can miss 2/ }),
  ).toBeVisible();
  await other.openTab('Grades');
  await expect(other.text('8.86').first()).toBeVisible();
  expect(await exported(other)).toEqual(await exported(phone));
});

test('a phone with other data is asked first, and Cancel leaves it as it was', async ({
  phone,
  newPhone,
}) => {
  await connect(phone, account, 'first phone');
  const other = await newPhone();
  const semester = aSemester({ id: randomUUID() });
  await other.launchWith({
    semester: [semester],
    subject: [aSubject({ semesterId: semester.id })],
  });
  const before = await exported(other);
  async function replace() {
    await unlock(other, account.passphrase);
    await other.tap(/^Replace/);
    await other.tap('Erase and replace');
  }

  await other.page.route(`${SERVER_URL}/sync`, () => {}, { times: 1 });
  await other.tap(/^Sign in/);
  await signIn(other, account);
  await replace();
  await other.text('Fetching your data').waitFor();
  await audit(other, 'restoring');
  await other.tap('Cancel');
  await other.text('Unlock').waitFor();
  await other.restart();
  expect(await exported(other)).toEqual(before);

  await other.tap('Finish setting up');
  await replace();
  expect(await exported(other)).toEqual(await exported(phone));
});

test('a record that the server rejects is listed and can be retried', async ({ phone }) => {
  await connect(phone, account, 'first phone');
  const spoil = (blob) => (blob.entity === 'subject' ? { ...blob, nonce: '?' } : blob);
  await phone.page.route(`${SERVER_URL}/sync`, (route) =>
    route.continue({ postData: route.request().postDataJSON().map(spoil) }),
  );
  await phone.store({ subject: [aSubject({ name: 'Astronomy' })], gradeEntry: [aGradeEntry()] });
  await phone.tap(/^1 record not synced/);
  await expect(phone.text('Astronomy (subject)')).toBeVisible();
  await audit(phone, 'not-synced');

  await phone.page.unrouteAll();
  await phone.tap('Retry');
  await expect(phone.text('Everything is synced')).toBeVisible();
});

test('passphrase and password can be changed and reset, and the account deleted', async ({
  phone,
  newPhone,
}) => {
  const registered = phone.page.waitForResponse((reply) => reply.status() === 201);
  await connect(phone, account, 'first phone');
  const { recoveryCode } = await (await registered).json();
  await phone.tap(/^Account/);
  await audit(phone, 'account');
  await phone.tap(/^Change passphrase/);
  await typeNewPassphrase(phone, 'a second passphrase');
  await phone.tap('Change passphrase');
  await phone.tap(/^Change password/);
  await phone.type('Current password', 'a wrong guess');
  await phone.type('New password', 'second password');
  await phone.tap('Change password');
  await expect(phone.text('That is not your password.')).toBeVisible();
  await audit(phone, 'change-password');
  await phone.type('Current password', account.password);
  await phone.tap('Change password');
  await expect(phone.text('Password changed')).toBeVisible();

  const other = await newPhone();
  await startRestore(other);
  await signIn(other, account);
  await expect(other.text('Those details do not match an account.')).toBeVisible();
  await other.tap('Forgot your password?');
  await other.type('Recovery code', recoveryCode.toLowerCase());
  await other.type('New password', 'third password');
  await audit(other, 'reset-password');
  await other.tap('Reset password');
  await other.tap('I have saved it');
  await unlock(other, 'a second passphrase');
  await other.openTab('Attendance');

  // The reset signed the first phone out. Its change waits, and goes after it signs in again.
  await phone.tap('Back');
  await phone.store({ subject: [aSubject({ name: 'Astronomy' })] });
  await expect(phone.text('Sync pending')).toBeVisible();
  await phone.tap('Sign in again');
  await signIn(phone, { ...account, password: 'third password' });
  await expect(phone.text('Last synced 1 Mar, 10:30')).toBeVisible();
  await other.setTime(MARCH);
  await expect(other.text('Astronomy')).toBeVisible();

  await phone.tap(/^Account/);
  await phone.tap(/^Delete account/);
  await phone.type('Password', 'third password');
  await audit(phone, 'delete-account');
  await phone.tap('Delete my account');
  await expect(phone.text('Or create an account')).toBeVisible();
  await phone.openTab('Attendance');
  await expect(phone.text('Astronomy')).toBeVisible();
});
