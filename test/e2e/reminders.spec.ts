import { aSlot, aSubject } from '../support/records';
import { audit } from './support/audit';
import { expect, test } from './support/fixtures';

// The clocks go forward on Sunday 28 March 2027.
test.use({ timezoneId: 'Europe/London' });

const physics = aSubject({ opening: { attended: 9, held: 10, asOf: '2027-03-25' } });
const records = { subject: [physics], slot: [aSlot({ subjectId: physics.id })] };

test('a reminder comes at 09:45 after a clock change, and its question marks the class', async ({
  phone,
}) => {
  const banner = phone.page.getByLabel('Notification', { exact: true });
  await phone.launchWith(records, '2027-03-26T12:00');
  await phone.openTab('Settings');
  phone.page.once('dialog', (permission) => permission.accept());
  await phone.tap(/^Before a class/);
  await phone.tap(/^After a class/);
  await expect(phone.page.getByRole('switch', { name: /^After a class/ })).toBeChecked();

  // The app is not brought back meanwhile, so these were planned before the clocks changed.
  await phone.page.clock.setFixedTime('2027-03-30T09:44+01:00');
  await phone.page.waitForTimeout(2000);
  await expect(banner).toBeHidden();
  await phone.page.clock.setFixedTime('2027-03-30T09:45+01:00');
  await expect(banner).toContainText('Physics lecture at 10:00 B12 · You can miss it');
  await banner.getByText('Dismiss').click();

  await phone.page.clock.setFixedTime('2027-03-31T07:00+01:00');
  await banner.getByRole('button', { name: 'Missed' }).click();
  await expect(banner).toBeHidden();

  await phone.restart();
  await phone.tap('Previous day');
  await expect(phone.text('Tuesday 30 March')).toBeVisible();
  await expect(phone.text('81.8%')).toBeVisible();
});

test('a refused permission is explained, and reminders stay off', async ({ phone }) => {
  await phone.launchWith(records);
  await phone.openTab('Settings');
  phone.page.once('dialog', (permission) => permission.dismiss());
  await phone.tap(/^Before a class/);
  await phone.text('Notifications are not allowed').scrollIntoViewIfNeeded();
  await expect(phone.page.getByRole('switch', { name: /^Before a class/ })).not.toBeChecked();
  await audit(phone, 'reminders-refused');
});
