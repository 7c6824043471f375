import { joinSubject } from '../../../src/domain/imports/matching';
import { remove } from '../../../src/domain/records/changes';
import { anImport, weekly } from '../../support/imports';
import { aSemester, aSubject } from '../../support/records';
import { aStudent, changing } from './student';

const twoCourses = anImport([...weekly('MA', 'PA'), ...weekly('PH', 'P', { from: '2027-01-12' })]);
const namesIn = ({ subjects }) => subjects.map(({ name }) => name).sort();

describe('subjects', () => {
  test('that were left out or deleted stay out, and new ones come in', async () => {
    const student = await aStudent();
    await student.preview(twoCourses, changing('PH', { included: false }));
    await student.commit([remove('subject', (await student.timetable()).subjects[0].id)]);

    await student.refresh(
      anImport([...weekly('MA', 'PA'), ...weekly('PH', 'P'), ...weekly('CS', 'P')]),
    );
    expect(namesIn(await student.timetable())).toEqual(['Course CS']);
  });

  test('come back from deletion without their outdated classes', async () => {
    const student = await aStudent();
    await student.preview(anImport(weekly('MA', 'PA')));
    await student.commit([remove('subject', (await student.timetable()).subjects[0].id)]);

    await student.preview(
      anImport(weekly('MA', 'P?', { room: 'B2' })),
      changing('MA', { included: true }),
    );
    expect(await student.timetable()).toMatchObject({
      slots: [{ room: 'B2' }],
      sessions: [{ status: 'attended' }],
    });
  });

  test("join the student's subject of the same code, which stays as it is", async () => {
    const student = await aStudent({ subject: [aSubject({ name: 'Maths', code: 'm a' })] });
    const { subjects } = await student.timetable();
    await student.preview(anImport(weekly('MA', 'P')));
    expect(await student.timetable()).toMatchObject({
      subjects,
      sessions: [{ subjectId: subjects[0].id }],
    });
  });

  test('move when they are matched later', async () => {
    const own = aSubject();
    const student = await aStudent({ subject: [own] });
    const imported = anImport(weekly('MA', 'P'));
    await student.preview(imported);
    await student.preview(imported, changing('MA', { subjectId: own.id }));
    expect(await student.timetable()).toMatchObject({
      subjects: [own],
      slots: [{ subjectId: own.id }],
      sessions: [{ subjectId: own.id }],
    });
  });

  test('stay merged and renamed, also on a phone that has only the records', async () => {
    const student = await aStudent();
    await student.preview(twoCourses, ({ subjects }, job) =>
      changing('MA', { name: 'Science' })({
        subjects: joinSubject(job, subjects, 'PH', subjects[0].subjectId),
      }),
    );
    student.memory = null;

    expect(await student.preview(twoCourses)).toMatchObject({
      changed: false,
      summary: { subjects: 1, marks: 3 },
    });
    expect(namesIn(await student.timetable())).toEqual(['Science']);
  });
});

describe("the semester's dates", () => {
  const startsEarly = anImport(weekly('MA', 'APP', { from: '2027-01-04' }));

  test('grow in the preview to hold every class', async () => {
    const student = await aStudent();
    expect((await student.preview(startsEarly)).summary).toMatchObject({
      marks: 3,
      outsideDates: 0,
    });
    expect((await student.timetable()).semester).toMatchObject({
      startDate: '2027-01-04',
      endDate: '2027-04-25',
    });
  });

  test('stay in a refresh, which counts what they leave out', async () => {
    const student = await aStudent();
    expect((await student.refresh(startsEarly)).summary).toMatchObject({
      marks: 2,
      outsideDates: 1,
    });
    expect((await student.timetable()).semester.startDate).toBe('2027-01-11');
  });

  test('do not grow past the longest semester for a course of many years', async () => {
    const student = await aStudent();
    const imported = anImport([...weekly('MA', 'P', { from: '2023-01-09' }), ...weekly('MA', 'P')]);
    expect((await student.preview(imported)).summary).toMatchObject({
      marks: 1,
      inOtherSemesters: 1,
    });
  });

  test('split a course that runs on into a subject in each semester', async () => {
    const next = aSemester({ id: aSubject().id, startDate: '2027-04-26', endDate: '2027-07-25' });
    const student = await aStudent({ semester: [aSemester(), next] });
    const runsOn = anImport(weekly('MA', 'PA', { from: '2027-04-19' }));
    expect((await student.preview(runsOn)).summary).toMatchObject({
      outsideDates: 0,
      inOtherSemesters: 1,
    });
    const first = await student.timetable();

    await student.preview(runsOn, undefined, next.id);
    expect(await student.timetable()).toEqual(first);
    expect(first.sessions).toMatchObject([{ status: 'attended' }]);
    expect((await student.timetable(next.id)).sessions).toMatchObject([{ status: 'missed' }]);
  });
});

test('a new slot of a group that was left out is left out too', async () => {
  const student = await aStudent();
  const classes = [
    ...weekly('MA', '?', { group: '1' }),
    ...weekly('MA', '?', { group: '2', from: '2027-01-12' }),
  ];
  const imported = anImport(classes, { source: 'calendar' });
  await student.preview(imported, () => ({ leftOutSlotRefs: [imported.slots[1].portalRef] }));

  const added = [
    ...weekly('MA', '?', { group: '1', from: '2027-01-13' }),
    ...weekly('MA', '?', { group: '2', from: '2027-01-14' }),
  ];
  await student.refresh(anImport([...classes, ...added], { source: 'calendar' }));
  expect(await student.classDates()).toEqual(['2027-01-11', '2027-01-13']);
});

test('a holiday that was unticked stays out, and a swapped day keeps its weekday', async () => {
  const student = await aStudent();
  const day = (portalRef, date, followsWeekday) => ({
    portalRef,
    label: portalRef,
    from: date,
    until: date,
    followsWeekday,
    suggested: true,
  });
  const imported = anImport(weekly('MA', '?'), {
    holidays: [day('Fair', '2027-02-02', null), day('Swap', '2027-02-06', 1)],
  });
  await student.preview(imported, () => ({ holidayRefs: ['Swap'] }));
  await student.refresh(imported);
  expect((await student.timetable()).specialDays).toMatchObject([
    { label: 'Swap', followsWeekday: 1 },
  ]);
});
