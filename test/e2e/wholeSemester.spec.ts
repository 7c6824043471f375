import { expect, test } from './support/fixtures';

/** Noon on a day of the semester that starts on Monday 11 January 2027. */
function noon(week, weekday) {
  return new Date(Date.UTC(2027, 0, 3 + week * 7 + weekday, 12)).toISOString();
}

test('a student lives a 15-week semester', async ({ phone }) => {
  async function mark(week, weekday, status) {
    await phone.setTime(noon(week, weekday));
    const button = phone.page.getByRole('radio', { name: status });
    await expect(button).not.toBeChecked();
    await button.click();
    await expect(button).toBeChecked();
  }

  await test.step('enters a weekly lecture, a fortnightly lab and the holidays', async () => {
    await phone.launchWith({}, '2027-01-11T08:00');
    await phone.openTab('Timetable');
    await phone.tap('Add a slot on Tuesday at 10:00');
    await phone.type('Subject name', 'Physics');
    await phone.tap('Save');

    await phone.tap('Add a slot on Friday at 09:00');
    for (const control of ['Lab', 'More', 'Counts as: increase', 'Repeats: increase', 'Save']) {
      await phone.tap(control);
    }

    await phone.pick('Go to week', '2027-01-26');
    await phone.tap('Tuesday 26 January');
    await phone.tap('Make it a holiday');
    await phone.tap('Save');
    await phone.tap('Saturday 30 January');
    await phone.tap('Follow another day’s timetable');
    await phone.tap('Tuesday');
    await phone.tap('Save');
    await phone.openTab('Today');
  });

  await test.step('marks weeks 1 to 3, with the holiday made up on Saturday', async () => {
    await mark(1, 2, 'Attended');
    await mark(1, 5, 'Missed');
    await mark(2, 2, 'Attended');
    await phone.setTime(noon(3, 2));
    await expect(phone.text('No classes today')).toBeVisible();
    await mark(3, 5, 'Attended');
    await mark(3, 6, 'Attended');
    await expect(phone.text('71.4%')).toBeVisible(); // 5 of 7
  });

  await test.step('forgets weeks 4 to 7, and catches up', async () => {
    await phone.setTime(noon(8, 1));
    await phone.tap('Catch up: 6 unmarked');
    await phone.page.getByRole('radio', { name: 'Cancelled' }).first().click();
    await phone.tap('Mark the rest attended'); // 12 of 14
  });

  await test.step('gets a new timetable in week 8', async () => {
    await phone.openTab('Timetable');
    await phone.tap('This week');
    await phone.tap(/^Physics lecture, Tuesday 2 March/);
    await phone.tap('Wednesday');
    await phone.tap('Save');
    await phone.tap(/^From this date on/);
    await phone.openTab('Today');
  });

  await test.step('marks weeks 8 to 15, missing two lectures', async () => {
    for (let week = 8; week <= 15; week += 1) {
      await mark(week, 3, week % 4 === 0 ? 'Missed' : 'Attended');
      if (week % 2 === 1) await mark(week, 5, 'Attended');
    }
    await expect(phone.text('86.7%')).toBeVisible(); // 26 of 30
  });

  await test.step('starts the next semester, and the old one keeps its figures', async () => {
    await phone.setTime(noon(16, 1));
    await phone.tap('Start the next semester');
    await phone.tap('Save');
    await expect(phone.text(/Add your weekly slots/)).toBeVisible();

    await phone.openTab('Attendance');
    await phone.tap('Semester: Sem 2');
    await phone.tap(/^Sem 1/);
    await expect(phone.text(/26\/30/).first()).toBeVisible();
    await expect(phone.text(/\d unmarked/)).toHaveCount(0);
  });
});
