import { readFileSync } from 'node:fs';
import { selectAllLive, selectTimetable } from '../../src/db/live';
import { standingsOf } from '../../src/domain/attendance/standing';
import { figureSentence } from '../../src/domain/attendance/wording';
import { readBackup } from '../../src/domain/backup/format';
import { resultsOf } from '../../src/domain/grades/results';
import { currentSemester, oldestFirst } from '../../src/domain/records/semesters';
import { restoreBackup } from '../../src/services/backup';
import { memoryDatabase, testDevice } from '../support/device';
import { testServices } from '../support/services';

// The fixtures are what a release wrote. They are never edited: a new format gets a new folder.
const fixture = (name) => readFileSync(`test/fixtures/format-1/${name}`);

async function expectWholeStudent({ ledger }) {
  const live = await ledger.read(selectAllLive);
  for (const [entity, records] of Object.entries(JSON.parse(fixture('backup.json')).records)) {
    expect(live[entity]).toHaveLength(records.length);
    expect(live[entity]).toEqual(expect.arrayContaining(records.map(expect.objectContaining)));
  }

  const [settings] = live.settings;
  const timetable = await ledger.read((db) => selectTimetable(db, currentSemester(live.semester)));
  const standings = standingsOf(timetable, {
    ...settings,
    now: { date: '2027-02-03', time: '10:00' },
  });
  expect(standings.map(figureSentence).sort()).toEqual([
    'At risk: 50%, 0.5 of 1 attended, target 80%',
    'Borderline: 83.3%, 10 of 12 attended, target 85%',
  ]);
  const transcript = { semesters: oldestFirst(live.semester), entries: live.gradeEntry, settings };
  expect(resultsOf(transcript).cgpa).toBe('3.750');
}

test('a phone’s database and settings of format 1 open whole', async () => {
  const device = { ...testDevice(), openDatabase: () => memoryDatabase(fixture('leeway.db')) };
  for (const item of Object.entries(JSON.parse(fixture('storage.json'))))
    await device.storage.setItem(...item);
  const services = testServices(device);
  await services.preferences.getState().load();

  expect(services.preferences.getState()).toMatchObject({
    theme: 'dark',
    leadMinutes: 10,
    askAfter: true,
  });
  await expectWholeStudent(services);
});

test('a backup of format 1 restores whole', async () => {
  const services = testServices();
  await restoreBackup(services.ledger, readBackup(String(fixture('backup.json'))), 'merge');
  await expectWholeStudent(services);
});
