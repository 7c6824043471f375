import { busyWeek } from './support/busyWeek';
import { APP_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { takeRenders, watchRenders } from './support/renders';

const markIn = ({ page }, subject) =>
  page.getByRole('group', { name: subject }).getByRole('radio', { name: 'Attended' });

test('in manual mode the app makes no network request', async ({ phone }) => {
  const requests = [];
  phone.page
    .context()
    .on('request', (request) => requests.push(`${request.method()} ${request.url()}`));
  await phone.launch();
  await phone.tap(/^Manual/);
  await phone.fillFirstSemester();
  await phone.tap('Assistant');
  await phone.type('Sentence or timetable', 'Physics tue 10-11');
  await phone.tap('Confirm');
  await markIn(phone, 'Physics').click();
  await phone.restart();
  for (const tab of ['Timetable', 'Attendance', 'Grades', 'Settings']) await phone.openTab(tab);
  await phone.page.context().setOffline(true);
  await phone.page.context().setOffline(false);
  await phone.setTime('2027-01-13T09:00');
  await phone.page.waitForTimeout(2000);

  const ownFile = new RegExp(`^GET ${APP_URL}/($|_expo/|assets/|favicon)`);
  expect(requests.length).toBeGreaterThan(0);
  expect(requests.filter((request) => !ownFile.test(request))).toEqual([]);
});

test('a mark renders only its own card, and the minute only the countdowns', async ({ phone }) => {
  await phone.page.addInitScript(watchRenders);
  await phone.launchWith(busyWeek(), '2027-01-19T14:10');
  await expect(phone.text('current · 2 h 50 min left')).toBeVisible();
  await takeRenders(phone.page);

  await phone.setTime('2027-01-19T14:11');
  await expect(phone.text('current · 2 h 49 min left')).toBeVisible();
  const minute = await takeRenders(phone.page);
  expect(minute.cards).toEqual(['Physics']);
  expect(minute.count).toBeLessThan(20);

  await markIn(phone, 'Data Structures').click();
  await expect(phone.text('Marked attended')).toBeVisible();
  expect((await takeRenders(phone.page)).cards).toEqual(['Data Structures']);
});
