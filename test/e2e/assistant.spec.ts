import { aSlot, aSubject } from '../support/records';
import { audit } from './support/audit';
import { expect, test } from './support/fixtures';

const maths = aSubject({ name: 'Maths' });
const say = (phone, text) => phone.type('Sentence or timetable', text);
const card = ({ page }, name) => page.getByRole('group', { name });

async function openAssistant(phone, by = 'Assistant') {
  await phone.tap(by);
  await expect(phone.page.getByRole('textbox')).toBeFocused();
}

test('acceptance 10: "missed maths today" is previewed, and saved by Confirm', async ({
  phone,
}) => {
  await phone.launchWith({ subject: [maths] });
  await phone.openTab('Attendance');
  await openAssistant(phone);
  await say(phone, 'missed maths today');
  await expect(card(phone, /^Missed: Maths, Today/)).toBeVisible();
  await audit(phone, 'assistant-mark');
  await phone.tap('Close');
  await expect(phone.text('Nothing counted yet').first()).toBeVisible();

  await openAssistant(phone);
  await phone.tap('Confirm');
  await expect(phone.text('0/1')).toBeVisible();
  await phone.restart();
  await phone.openTab('Attendance');
  await expect(phone.text('0/1')).toBeVisible();
});

test('a 30-slot week takes one paste and one Confirm, and one Undo takes it back', async ({
  phone,
}) => {
  const names = ['Algebra B12', 'Physics', 'Chemistry', 'English', 'Data Structures', 'Economics'];
  const rows = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri'].map((day, shift) =>
    [day, ...names.slice(shift), ...names.slice(0, shift)].join('\t'),
  );
  const blocks = phone.page.getByRole('button', { name: / lecture, .* January/ });
  await phone.launchWith();
  await phone.openTab('Timetable');
  await openAssistant(phone, 'Paste a timetable');
  await audit(phone, 'assistant-empty');
  await say(phone, ['\t9-10\t10-11\t11-12\t1-2\t2-3\t3-4', ...rows].join('\n'));
  await expect(phone.text('Saves 30 slots, 6 subjects.')).toBeVisible();
  await audit(phone, 'assistant-paste');
  await phone.tap('Confirm');
  await expect(blocks).toHaveCount(30);
  await phone.tap('Undo');
  await expect(blocks).toHaveCount(0);
});

test('an overlap shows on its card, which can be edited, and an unread line stays', async ({
  phone,
}) => {
  await phone.launchWith({ subject: [maths], slot: [aSlot({ subjectId: maths.id })] });
  await openAssistant(phone);
  await say(phone, 'Physics tue 10:30-12\nask about the rest');
  await expect(card(phone, /Physics/)).toContainText('Overlaps with Maths');
  await expect(phone.page.getByRole('button', { name: 'Confirm' })).toBeDisabled();
  await audit(phone, 'assistant-overlap');

  await phone.tap('Edit Physics');
  await phone.pick('Start time', '11:00');
  await audit(phone, 'assistant-edit');
  await phone.tap('Update card');
  await phone.tap('Confirm');
  await expect(phone.page.getByRole('textbox')).toHaveValue('ask about the rest');
  await phone.tap('Close');
  await expect(phone.text('11:00 – 12:00')).toBeVisible();
});

test('it asks which subject, answers a question, and offers an editor for what is missing', async ({
  phone,
}) => {
  const chemistry = ['Organic Chemistry', 'Physical Chemistry'].map((name) => aSubject({ name }));
  await phone.launchWith({ subject: [maths, ...chemistry] });
  await openAssistant(phone);
  await say(phone, 'attended chem');
  await audit(phone, 'assistant-pick');
  await phone.tap('Organic Chemistry');
  await phone.tap('Confirm');

  await openAssistant(phone);
  await say(phone, 'how is my attendance?');
  await expect(phone.text('100% overall')).toBeVisible();
  await audit(phone, 'assistant-answer');

  await say(phone, 'maths wed at 10am room C3');
  await phone.tap('Open the slot editor');
  await expect(phone.page.getByRole('textbox', { name: 'Room' })).toHaveValue('C3');
  await expect(phone.page.getByRole('checkbox', { name: 'Wednesday' })).toBeChecked();
});
