import { aSemester, aSession, aSlot, aSubject } from '../support/records';
import { audit } from './support/audit';
import { busyWeek } from './support/busyWeek';
import { expect, test } from './support/fixtures';

const physics = aSubject();
const physicsSlot = (fields = {}) => aSlot({ subjectId: physics.id, ...fields });
const withSlots = (...slot) => ({ subject: [physics], slot });
const markButtons = (phone, name) => phone.page.getByRole('radio', { name });

async function storedMarks(phone) {
  await phone.openTab('Settings');
  const { text } = await phone.receiveFile(/^Export a backup/);
  const marks = JSON.parse(text).records.session.filter(({ deleted }) => !deleted);
  return marks.map(({ date, start, status }) => `${date} ${start} ${status}`).sort();
}

test('acceptance 5: marking again changes the one session', async ({ phone }) => {
  await phone.launchWith(withSlots(physicsSlot()));
  await phone.tap('Missed');
  await expect(phone.text('0%')).toBeVisible();
  await expect(phone.text('Attend next 3')).toBeVisible();

  await phone.tap('Attended');
  await expect(phone.text('100%')).toBeVisible();
  await phone.restart();
  await expect(markButtons(phone, 'Attended')).toBeChecked();
  expect(await storedMarks(phone)).toEqual(['2027-01-12 10:00 attended']);
});

test('acceptance 8: a class starts in 10 min, and is then current', async ({ phone }) => {
  await phone.launchWith(
    withSlots(physicsSlot({ start: '14:00', end: '15:00', room: '' })),
    '2027-01-12T13:50',
  );
  const card = phone.page.getByRole('group', { name: 'Physics' });
  await expect(card).toContainText('starts in 10 min');
  await expect(card).toContainText('Room not set');
  await expect(card).toHaveCSS('border-color', 'rgba(0, 0, 0, 0)');

  await phone.setTime('2027-01-12T14:10');
  await expect(card).toContainText('current · 50 min left');
  await expect(card).toHaveCSS('border-color', 'rgb(47, 95, 208)');

  await phone.setTime('2027-01-12T15:00');
  await expect(card).not.toContainText('current');
});

test('left open, Today follows the minute and rolls over at midnight', async ({ phone }) => {
  const { clock } = phone.page;
  await phone.launchWith(
    withSlots(physicsSlot({ start: '23:00', end: '23:59' })),
    '2027-01-12T23:57',
  );
  await expect(phone.text('current · 2 min left')).toBeVisible();

  for (const [time, text] of [
    ['2027-01-12T23:58Z', 'current · 1 min left'],
    ['2027-01-13T00:00Z', 'No classes today'],
  ]) {
    await clock.setFixedTime(time);
    await clock.fastForward('01:00');
    await expect(phone.text(text)).toBeVisible();
  }
});

for (const [timezoneId, time, weekday] of [
  ['Asia/Kolkata', '2027-01-12T00:10+05:30', 2],
  ['America/Los_Angeles', '2027-01-12T23:50-08:00', 2],
  ['America/Los_Angeles', '2027-03-14T23:50-07:00', 7],
  ['America/Los_Angeles', '2027-11-07T23:50-08:00', 7],
] as const) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });
    test(`a class marked at ${time} lands on the local date`, async ({ phone }) => {
      const semester = [aSemester({ endDate: '2027-12-01' })];
      await phone.launchWith({ semester, ...withSlots(physicsSlot({ weekday })) }, time);
      await phone.tap('Attended');
      await expect(markButtons(phone, 'Attended')).toBeChecked();
      expect(await storedMarks(phone)).toEqual([`${time.slice(0, 10)} 10:00 attended`]);
    });
  });
}

test('one subject twice in a day has two cards and two marks, each with Undo', async ({
  phone,
}) => {
  await phone.launchWith(withSlots(physicsSlot(), physicsSlot({ start: '14:00', end: '15:00' })));
  await markButtons(phone, 'Attended').first().dblclick();
  await markButtons(phone, 'Cancelled').last().click();
  await expect(phone.text('Marked cancelled')).toBeVisible();
  await phone.tap('Undo');
  await expect(markButtons(phone, 'Cancelled').last()).not.toBeChecked();

  await markButtons(phone, 'Missed').last().click();
  await expect(phone.text('50%')).toHaveCount(2);
  expect(await storedMarks(phone)).toEqual([
    '2027-01-12 10:00 attended',
    '2027-01-12 14:00 missed',
  ]);
});

test('each card says what skipping that class would do', async ({ phone }) => {
  const subject = [{ ...physics, opening: { attended: 9, held: 10, asOf: '2027-01-11' } }];
  const lab = physicsSlot({ start: '14:00', end: '17:00', kind: 'lab', units: 3 });
  await phone.launchWith({ subject, slot: [physicsSlot(), lab] }, '2027-01-12T08:00');
  await expect(phone.text('Skip it: 81.8%, still on target')).toBeVisible();
  await expect(phone.text('Skip only this: 71.4%, under target until 19 Jan')).toBeVisible();
});

test('a whole day takes one tap, which leaves marked and later classes alone', async ({
  phone,
}) => {
  const slots = [10, 11, 12, 15].map((hour) =>
    physicsSlot({ start: `${hour}:00`, end: `${hour}:50` }),
  );
  const missed = aSession({
    subjectId: physics.id,
    slotId: slots[0].id,
    start: '10:00',
    end: '10:50',
    status: 'missed',
  });
  const mondays = [10, 11].map((hour) =>
    physicsSlot({ weekday: 1, start: `${hour}:00`, end: `${hour}:50` }),
  );
  await phone.launchWith(
    { ...withSlots(...slots, ...mondays), session: [missed] },
    '2027-01-12T12:30',
  );

  await phone.tap('Mark all attended');
  await phone.tap('Previous day');
  await expect(phone.text('Yesterday')).toBeVisible();
  await phone.tap('Mark all cancelled');
  await expect(markButtons(phone, 'Cancelled').last()).toBeChecked();
  await phone.tap('Back to today');
  await expect(phone.page.getByRole('button', { name: 'Next day' })).toBeDisabled();

  expect(await storedMarks(phone)).toEqual([
    '2027-01-11 10:00 cancelled',
    '2027-01-11 11:00 cancelled',
    '2027-01-12 10:00 missed',
    '2027-01-12 11:00 attended',
    '2027-01-12 12:00 attended',
  ]);
});

test('a forgotten week, all attended, takes two taps', async ({ phone }) => {
  await phone.launchWith(busyWeek(), '2027-01-24T12:00');
  await phone.tap('Catch up: 15 unmarked');
  await audit(phone, 'catch-up');
  await phone.tap('Mark all attended');
  await expect(phone.text('Marked 15 classes attended')).toBeVisible();
  await expect(phone.text('Plan leave')).toBeVisible();
});

test('Today says why it is empty, and at the end offers the next semester', async ({ phone }) => {
  await phone.launchWith(busyWeek(), '2027-01-05T09:30');
  await expect(phone.text(/Sem 1 starts on Monday 11 January/)).toBeVisible();

  await phone.setTime('2027-01-26T09:30');
  await expect(phone.text(/Holiday: Republic Day/)).toBeVisible();
  await audit(phone, 'today-holiday');

  await phone.setTime('2027-04-27T09:30');
  await expect(phone.text(/Sem 1 ended on Sunday 25 April/)).toBeVisible();
  await audit(phone, 'today-ended');
  await phone.tap('Start the next semester');
  await expect(phone.text('New semester')).toBeVisible();
});

test('a full day opens on its current class', async ({ phone }) => {
  await phone.launchWith(busyWeek(), '2027-01-19T14:30');
  await expect(phone.text(/^current/)).toBeInViewport();
  await audit(phone, 'today-afternoon');

  await phone.tap('Previous day');
  await audit(phone, 'today-earlier');
  await phone.setTime('2027-01-19T09:50');
  await expect(phone.text('starts in 10 min')).toBeVisible();
  await audit(phone, 'today');
});
