import { aSession, aSlot, aSubject } from '../support/records';
import { audit } from './support/audit';
import { expect, test } from './support/fixtures';

/** A Monday, after ten of the fifteen Tuesdays. */
const NOW = '2027-03-22T18:00';
const STATUSES = { a: 'attended', m: 'missed' };
const LIGHT_GREEN = 'rgb(11, 122, 83)';
const LIGHT_RED = 'rgb(192, 52, 52)';

const physics = aSubject();
const tuesday = aSlot({ subjectId: physics.id });

/** One letter for each Tuesday from 12 January. */
function marks(letters) {
  return [...letters].map((letter, week) => {
    const date = new Date(Date.UTC(2027, 0, 12 + week * 7)).toISOString().slice(0, 10);
    const { id: slotId, subjectId, start, end } = tuesday;
    return aSession({ slotId, subjectId, date, start, end, status: STATUSES[letter] });
  });
}

async function openAttendance(phone, records, time = NOW) {
  await phone.launchWith({ subject: [physics], slot: [tuesday], ...records }, time);
  await phone.openTab('Attendance');
}

async function openPhysics(phone, records, time?) {
  await openAttendance(phone, records, time);
  await phone.tap(/^Physics\./);
}

const spoken = (phone, name) => phone.page.getByRole('group', { name, exact: true });

test('acceptance 3: 9 attended and 1 missed is 90%, green, "Can miss 2"', async ({ phone }) => {
  await openPhysics(phone, { session: marks('aaaamaaaaa') });
  await expect(phone.text('90%')).toHaveCSS('color', LIGHT_GREEN);
  await expect(phone.text('Can miss 2')).toBeVisible();
  await expect(spoken(phone, 'Classes left: 5')).toBeVisible();
  await expect(spoken(phone, 'Best possible: 93.3%')).toBeVisible();

  await phone.type('If I attend', '1');
  await phone.type('And miss', '4');
  await expect(phone.text('You would have 66.7%')).toBeVisible();
  await expect(phone.text('10/15 · Attend next 5')).toBeVisible();
});

test('acceptance 4: 5 attended and 5 missed is 50%, red, "Attend next 10"', async ({ phone }) => {
  await openAttendance(phone, { session: marks('amamamamam') });
  await phone.tap(/^Physics\..*Target out of reach: 66.7% at best/);
  await expect(spoken(phone, /^At risk/).getByText('50%')).toHaveCSS('color', LIGHT_RED);
  await expect(phone.text('Attend next 10')).toBeVisible();
  await expect(phone.text('The target is out of reach')).toBeVisible();
  await audit(phone, 'subject-detail');
});

test('acceptance 6: a cancelled class leaves 3 of 4 at 75%', async ({ phone }) => {
  await openPhysics(phone, { session: marks('aaam') }, '2027-02-09T12:00');
  const figure = spoken(phone, 'Borderline: 75%, 3 of 4 attended, target 75%');
  await expect(figure).toBeVisible();

  await phone.tap(/^Tue 9 Feb.*Unmarked/);
  await phone.tap('Cancelled');
  await phone.tap('Save');
  await expect(spoken(phone, 'Cancelled: 1')).toBeVisible();
  await expect(figure).toBeVisible();
});

test('a late starter enters opening counts, and finds subjects in trouble first', async ({
  phone,
}) => {
  await openAttendance(phone, { subject: [physics, aSubject({ name: 'Maths' })] });
  await expect(phone.text('10 unmarked')).toHaveCount(2);
  await phone.tap('Enter opening count');
  await phone.type('Attended, Maths', '9');
  await phone.type('Held, Maths', '10');
  await phone.type('Attended, Physics', '13');
  await phone.type('Held, Physics', '12');
  await phone.tap('Save');
  await expect(phone.text('Attended cannot be more than held.')).toBeVisible();
  await audit(phone, 'opening-count');
  await phone.type('Attended, Physics', '8');
  await phone.tap('Save');

  const cards = phone.page.getByRole('button', { name: /^(Physics|Maths)\./ });
  await expect(cards).toContainText([/66\.7%.*Attend next 4/, /90%.*Can miss 2/]);
  await expect(phone.text('77.3%')).toBeVisible();
  await expect(phone.text(/unmarked/)).toHaveCount(0);
  await audit(phone, 'attendance');
  await phone.tap('Safe 1');
  await expect(cards).toHaveText([/^Maths/]);
});

test('an excused class asks once how it counts, and its mark can be cleared and brought back', async ({
  phone,
}) => {
  await openPhysics(phone, { session: marks('aaaaaaaamm') });
  await phone.tap(/^Tuesday 16 March: Missed/);
  await phone.tap(/^Tue 16 Mar/);
  await phone.tap('Excused');
  await phone.type('Note', 'Flu');
  await phone.tap('Save');
  await expect(phone.text('Choose how they count.')).toBeVisible();
  await phone.tap('As attended');
  await audit(phone, 'mark-dialog');
  await phone.tap('Save');
  await expect(phone.text('Excused · Lecture · Flu')).toBeVisible();
  await expect(spoken(phone, /9 of 10 attended/)).toBeVisible();

  await phone.tap(/^Duty and medical leave/);
  await phone.tap(/^As missed/);
  await expect(spoken(phone, /8 of 10 attended/)).toBeVisible();

  await phone.tap(/^Tue 16 Mar/);
  await phone.tap('Clear mark');
  await expect(phone.text('1 unmarked')).toBeVisible();
  await phone.tap('Undo');
  await expect(phone.text('Excused · Lecture · Flu')).toBeVisible();
});

test('a past class is the scheduled one or another, as the student says', async ({ phone }) => {
  await openPhysics(phone, { session: marks('aaaaaaaaa') });
  await phone.tap('Add a past class');
  await phone.pick('Date', '2027-03-16');
  await phone.tap('Another class');
  await phone.tap('Missed');
  await phone.pick('Start time', '15:00');
  await audit(phone, 'past-class');
  await phone.page.getByRole('button', { name: 'Save' }).dblclick();
  await expect(spoken(phone, /9 of 10 attended/)).toBeVisible();
  await expect(phone.text('1 unmarked')).toBeVisible();

  await phone.tap(/^Tuesday 16 March: Unmarked, Missed/);
  await phone.tap('Add a past class');
  await phone.tap(/\(unmarked\)$/);
  await phone.tap('Save');
  await expect(spoken(phone, /10 of 11 attended/)).toBeVisible();
  await expect(phone.text('1 unmarked')).toHaveCount(0);
});

test('where the portal disagrees, the student can count their own mark', async ({ phone }) => {
  const portal = { source: 'portal', sourceId: 'moodle', portalRef: '1', portalWord: 'Late' };
  const late = { ...marks('a')[0], ...portal, share: { earned: 1, of: 2 } };
  await openPhysics(phone, { session: [...marks('aa'), late] }, '2027-01-20T09:00');
  await expect(spoken(phone, /1\.5 of 2 attended/)).toBeVisible();
  await phone.tap('You: Attended');
  await expect(spoken(phone, /100%, 2 of 2 attended/)).toBeVisible();
});

test('the leave planner gives one verdict for a day or a range, and saves nothing', async ({
  phone,
}) => {
  const later = ['12', '14'].map((hour) =>
    aSlot({ subjectId: physics.id, start: `${hour}:00`, end: `${hour}:50`, from: '2027-03-22' }),
  );
  await openAttendance(phone, { slot: [tuesday, ...later], session: marks('aaaamaaaaa') });
  await phone.tap('Plan leave');
  await expect(
    spoken(phone, 'Physics. You miss 3 classes. From 90% to 69.2%. Dips, and recovers by 30 Mar.'),
  ).toBeVisible();
  await expect(phone.text(/^Not safe/)).toBeVisible();
  await audit(phone, 'leave-planner');

  await phone.tap('Tuesday 30 March: Safe');
  await expect(spoken(phone, /From 92.3% to 75%. Safe/)).toBeVisible();

  await phone.tap('Several days');
  await phone.tap('Tuesday 23 March: Dips');
  await phone.tap('Tuesday 30 March: Safe');
  await expect(spoken(phone, /You miss 6 classes.*Cannot recover/)).toBeVisible();

  await phone.restart();
  await phone.openTab('Attendance');
  await expect(phone.text('9/10')).toBeVisible();
  await expect(phone.text('Over the term: can miss 5 of 15 left')).toBeVisible();
});

test('the report is shared as a PDF and as a CSV', async ({ phone }) => {
  await openAttendance(phone, { session: marks('aaaamaaaaa') });
  await phone.tap('Report');
  const pdf = await phone.receiveFile('Share PDF');
  expect(pdf.text).toMatch(/90%.*Tue 9 Feb.*Missed/);

  await phone.tap('Report');
  const csv = await phone.receiveFile('Share CSV');
  expect(csv.name).toBe('attendance-2027-03-22.csv');
  expect(csv.text.split('\r\n')).toHaveLength(11);
  expect(csv.text).toContain('2027-02-09,10:00,11:00,Physics,,Lecture,Missed,0,1');
});
