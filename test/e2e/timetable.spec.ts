import { aSession, aSlot, aSubject } from '../support/records';
import { audit } from './support/audit';
import { busyWeek } from './support/busyWeek';
import { expect, test } from './support/fixtures';

const physics = aSubject();
const physicsSlot = (fields = {}) => aSlot({ subjectId: physics.id, ...fields });

/** The open week's blocks, each as "Physics lecture, Tuesday 12 January, 10:00". */
async function expectBlocks(phone, expected) {
  await expect(phone.page.getByRole('heading', { name: 'Timetable' })).toBeVisible();
  const blocks = phone.page.getByRole('button', { name: /\d\d:\d\d to \d\d:\d\d/ });
  const labels = () =>
    blocks.evaluateAll((all) => all.map(({ ariaLabel }) => ariaLabel.split(' to ')[0]));
  await expect.poll(labels).toEqual(expected);
}

async function openTimetable(phone, records, time?) {
  await phone.launchWith({ subject: [physics], ...records }, time);
  await phone.openTab('Timetable');
}

function markedMondays() {
  const slot = physicsSlot({ weekday: 1 });
  const session = ['01-11', '01-18', '01-25', '02-01'].map((day) =>
    aSession({
      subjectId: physics.id,
      slotId: slot.id,
      date: `2027-${day}`,
      start: '10:00',
      end: '11:00',
    }),
  );
  return { slot: [slot], session };
}

test('acceptance 2: an overlapping slot is blocked with a warning', async ({ phone }) => {
  await openTimetable(phone, {});
  for (const [start, end] of [
    ['10:00', '11:00'],
    ['10:30', '11:30'],
  ]) {
    await phone.tap('Add slot');
    await phone.tap('Physics');
    await phone.tap('Tuesday');
    await phone.pick('Start time', start);
    await phone.pick('End time', end);
    await phone.tap('Save');
  }
  const warning = phone.page.getByRole('alert');
  await expect(warning).toContainText('Overlaps with Physics lecture, 10:00–11:00');
  await audit(phone, 'slot-overlap');

  await phone.pick('Start time', '11:00');
  await expect(warning).toBeHidden();
  await phone.tap('Back');
  await phone.tap('Discard');
  await expectBlocks(phone, ['Physics lecture, Tuesday 12 January, 10:00']);
});

test('an empty cell starts a slot, and one save adds a subject on several days', async ({
  phone,
}) => {
  await openTimetable(phone, { subject: [] });
  await audit(phone, 'timetable-empty');
  await phone.tap('Add a slot on Wednesday at 09:00');
  await phone.type('Room', 'The very long name of a room');
  await phone.tap('Save');
  await expect(phone.page.getByRole('alert')).toHaveText([
    'Enter the subject’s name.',
    'Use at most 20 characters.',
  ]);

  await phone.type('Subject name', 'Art');
  await phone.type('Room', 'A1');
  await phone.tap('Friday');
  await phone.tap('Tutorial');
  await phone.page
    .getByRole('button', { name: 'Save' })
    .evaluate((save) => [save.click(), save.click()]);
  await expectBlocks(phone, [
    'Art tutorial, Wednesday 13 January, 09:00',
    'Art tutorial, Friday 15 January, 09:00',
  ]);
});

test('two labs on alternate weeks both save, and a date can be left out', async ({ phone }) => {
  const lab = physicsSlot({ start: '14:00', end: '17:00', kind: 'lab', everyWeeks: 2 });
  await openTimetable(phone, { subject: [physics, aSubject({ name: 'Chemistry' })], slot: [lab] });
  await phone.tap('Next week');
  await phone.tap('Add a slot on Tuesday at 14:00');
  await phone.tap('Chemistry');
  await phone.pick('End time', '17:00');
  await phone.tap('Lab');
  await phone.tap('More');
  await phone.tap('Counts as: increase');
  await phone.tap('Repeats: increase');
  await phone.pick('From', '2027-01-19');
  await phone.tap('2 Feb');
  await expect(phone.text('Dates (6 classes)')).toBeVisible();
  await audit(phone, 'slot-more');
  await phone.tap('Save');

  await expectBlocks(phone, ['Chemistry lab, Tuesday 19 January, 14:00']);
  await phone.pick('Go to week', '2027-02-02');
  await expectBlocks(phone, []);
  await phone.tap('This week');
  await expectBlocks(phone, ['Physics lab, Tuesday 12 January, 14:00']);
});

test('a Monday class moves to Wednesday from 8 February', async ({ phone }) => {
  await openTimetable(phone, markedMondays(), '2027-02-08T08:00');
  await phone.tap(/^Physics lecture, Monday/);
  await audit(phone, 'slot-edit');
  await phone.tap('Wednesday');
  await phone.pick('Start time', '12:00');
  await phone.tap('Save');
  await audit(phone, 'slot-scope');
  await phone.tap(/^From this date on/);

  await expectBlocks(phone, ['Physics lecture, Wednesday 10 February, 12:00']);
  await phone.tap('Previous week');
  await expectBlocks(phone, ['Physics lecture, Monday 1 February, 10:00']);
  await phone.openTab('Attendance');
  await expect(phone.text(/4\/4/).first()).toBeVisible();
  await expect(phone.text(/\d unmarked/)).toHaveCount(0);
});

test('one class is moved, one is added and one is dropped', async ({ phone }) => {
  await openTimetable(phone, { slot: [physicsSlot()] }, '2027-01-18T08:00');
  await phone.tap(/^Physics lecture, Tuesday/);
  await phone.tap(/^Move this class/);
  await phone.pick('Date', '2027-01-21');
  await phone.tap('Save');

  await phone.tap('Saturday 23 January');
  await phone.tap('Add an extra class');
  await phone.pick('Start time', '09:00');
  await phone.tap('Save');
  await expectBlocks(phone, [
    'Physics lecture, Thursday 21 January, 10:00',
    'Physics lecture, Saturday 23 January, 09:00',
  ]);

  await phone.tap('Next week');
  await phone.tap(/^Physics lecture, Tuesday/);
  await phone.tap(/^Drop this class/);
  await expectBlocks(phone, []);
  await phone.tap('Undo');
  await expectBlocks(phone, ['Physics lecture, Tuesday 26 January, 10:00']);
});

test('a marked slot that is deleted and entered again keeps its figures', async ({ phone }) => {
  await openTimetable(phone, markedMondays(), '2027-02-05T08:00');
  await phone.tap(/^Physics lecture, Monday/);
  await phone.tap('Delete slot');
  await phone.tap('Delete');
  await phone.tap('Add a slot on Monday at 10:00');
  await phone.tap('Save');

  await phone.openTab('Attendance');
  await expect(phone.text(/4\/4/).first()).toBeVisible();
  await expect(phone.text(/\d unmarked/)).toHaveCount(0);
});

test('a subject is edited from its slot, and deleting it shows the counts', async ({ phone }) => {
  await openTimetable(phone, markedMondays(), '2027-02-05T08:00');
  await phone.tap(/^Physics lecture, Monday/);
  await phone.tap('Edit subject');
  await phone.type('Name', 'Optics');
  await phone.type('Credits', '0');
  await phone.tap('Save');
  await expect(phone.page.getByRole('alert')).toHaveText('Enter credits from 0.5 to 10.');
  await audit(phone, 'subject-editor');
  await phone.type('Credits', '1,5');
  await phone.type('Attendance target (%)', '80%');
  await phone.tap('Teal');
  await phone.tap('Save');

  await phone.tap('Edit subject');
  await expect(phone.page.getByRole('textbox', { name: 'Credits' })).toHaveValue('1.5');
  await phone.tap('Delete subject');
  await expect(phone.dialog).toContainText('Delete Optics?');
  await expect(phone.dialog).toContainText('1 slot and 4 marks');
  await phone.tap('Delete');
  await expectBlocks(phone, []);
});

test('a subject that is given another’s name is merged with it', async ({ phone }) => {
  const [one, other] = [aSubject(), aSubject({ name: 'Phys' })];
  const slot = [aSlot({ subjectId: one.id }), aSlot({ subjectId: other.id, weekday: 1 })];
  const session = [
    aSession({ subjectId: one.id }),
    aSession({ subjectId: other.id, date: '2027-01-11' }),
  ];
  await phone.launchWith({ subject: [one, other], slot, session });
  await phone.openTab('Attendance');
  await phone.tap(/^Phys\./);
  await phone.tap('Edit subject');
  await phone.type('Name', 'physics');
  await phone.tap('Save');
  await phone.tap(/^Merge the two/);
  await expect(phone.text('2/2')).toBeVisible();

  await phone.openTab('Timetable');
  await phone.tap('Monday 11 January');
  await phone.tap('Make it a holiday');
  await phone.tap('Save');
  await expect(phone.text('This takes away 1 marked class')).toBeVisible();
  await audit(phone, 'holiday-marks');
  await phone.tap(/^Clear the marks/);
  await phone.openTab('Attendance');
  await expect(phone.text('1/1')).toBeVisible();
});

test('the grid shows holidays and swapped days, and sets overlaps side by side', async ({
  phone,
}) => {
  await openTimetable(phone, busyWeek(), '2027-01-19T10:30');
  await expect(phone.page.getByRole('img', { name: 'Now, 10:30' })).toBeVisible();
  await audit(phone, 'timetable');

  await phone.tap('Next week');
  const overlapping = phone.page.getByRole('button', { name: /Overlaps another class/ });
  await expect(overlapping).toHaveCount(2);
  const [left, right] = await Promise.all([
    overlapping.first().boundingBox(),
    overlapping.last().boundingBox(),
  ]);
  expect(right.x).toBeCloseTo(left.x + left.width, 0);
  await audit(phone, 'timetable-special');

  await phone.tap('Holidays');
  await audit(phone, 'holidays');
  await phone.tap(/^Follows Tuesday/);
  await audit(phone, 'swapped-day');
  await phone.tap('Delete swapped day');
  await phone.tap(/^Holiday: Republic Day/);
  await phone.pick('Last day', '2027-01-29');
  await phone.tap('Save');
  await expect(phone.text('26 Jan – 29 Jan 2027')).toBeVisible();
  await phone.tap('Back');
  await expect(phone.text('Holiday')).toHaveCount(4);
  await expect(phone.text('As Tue')).toBeHidden();
});
