import fc from 'fast-check';
import { planMark } from '../../../src/domain/attendance/marking';
import { wholeRegister } from '../../../src/domain/attendance/register';
import { standingsOf } from '../../../src/domain/attendance/standing';
import { percentText, tallyText } from '../../../src/domain/attendance/wording';
import { patch } from '../../../src/domain/records/changes';
import { removeImported } from '../../../src/services/imports';
import { anImport, weekly } from '../../support/imports';
import { aSession, aSlot, aSubject } from '../../support/records';
import { aStudent, TODAY } from './student';

const now = { date: '2027-04-25', time: '12:00' };
const firstStanding = async (student) =>
  standingsOf(await student.timetable(), { defaultTargetPct: 75, now })[0];

async function markUnmarked(student, status) {
  const open = wholeRegister(await student.timetable()).filter(({ mark }) => !mark);
  await student.commit(open.flatMap((entry) => planMark(entry, { status }, now.date)));
}

describe("the figure is the portal's", () => {
  test('when a class earned a part of its points', async () => {
    const student = await aStudent();
    await student.preview(
      anImport([
        ...weekly('MA', 'PPPPPPPPP'),
        ...weekly('MA', 'PPPPPLAAA', { from: '2027-01-12' }),
      ]),
    );
    expect(tallyText((await firstStanding(student)).tally)).toBe('14.5/18');
  });

  test('when a later register changes what each class weighs', async () => {
    const student = await aStudent();
    await student.preview(anImport(weekly('MA', 'PP')));
    await student.refresh(
      anImport([...weekly('MA', 'PP', { units: 2 }), ...weekly('MA', 'A', { from: '2027-01-12' })]),
    );
    expect(percentText(await firstStanding(student))).toBe('80%');
  });

  test('and a class that both marked counts once', async () => {
    const student = await aStudent();
    const portal = (last) =>
      anImport([
        ...weekly('MA', `PPPPPPPPPA${last}`),
        ...weekly('MA', `PPPPPPPPPA${last}`, { from: '2027-01-12' }),
      ]);
    await student.preview(portal('???'));
    expect(tallyText((await firstStanding(student)).tally)).toBe('18/20');

    await markUnmarked(student, 'missed');
    expect(percentText(await firstStanding(student))).toBe('69.2%');

    await student.refresh(portal('AAA'));
    expect(percentText(await firstStanding(student))).toBe('69.2%');
    expect((await student.timetable()).sessions).toHaveLength(32);
  });
});

describe('a later import', () => {
  test('follows a corrected mark, a withdrawn one and a new name', async () => {
    const student = await aStudent();
    await student.preview(anImport(weekly('MA', 'AP')));
    const subjects = [{ portalRef: 'MA', name: 'Algebra', code: 'MA2', registers: ['MA'] }];
    await student.refresh(anImport(weekly('MA', 'L?'), { subjects }));

    expect(await student.timetable()).toMatchObject({
      subjects: [{ name: 'Algebra', code: 'MA2' }],
      sessions: [{ portalWord: 'Late' }],
    });
  });

  test('keeps what the student added, even when a new room replaces the slot', async () => {
    const student = await aStudent();
    await student.preview(anImport(weekly('MA', 'P ???')));
    const { subjects, slots, sessions } = await student.timetable();
    const own = { name: 'Maths', code: 'M', color: '#123456', credits: 3, targetPct: 80 };
    await student.commit([
      patch('subject', subjects[0].id, own),
      patch('slot', slots[0].id, { units: 3, skipDates: [...slots[0].skipDates, '2027-02-01'] }),
      patch('session', sessions[0].id, { note: 'Quiz' }),
    ]);

    await student.refresh(anImport(weekly('MA', 'A????', { room: 'B2' })));
    expect(await student.timetable()).toMatchObject({
      subjects: [own],
      slots: [{ room: 'B2', units: 3, skipDates: ['2027-02-01'] }],
      sessions: [{ status: 'missed', note: 'Quiz', units: 3 }],
    });
  });

  test.each([
    ['a course vanishes', weekly('PH', 'PA??', { from: '2027-01-12' })],
    ['a register is hidden', weekly('MA', 'PA??', { from: '2027-01-12', register: 'labs' })],
  ])('changes nothing when %s', async (_, gone) => {
    const student = await aStudent();
    await student.preview(anImport([...weekly('MA', 'P'), ...gone]));
    expect(await student.refresh(anImport(weekly('MA', 'P')))).toMatchObject({ changed: false });
  });

  test('counts a class once when its register is made anew', async () => {
    const student = await aStudent();
    await student.preview(anImport(weekly('MA', 'PA')));
    await student.refresh(anImport(weekly('MA', 'PA', { register: 'new' })));
    expect((await student.timetable()).sessions).toHaveLength(2);
  });

  test('ends a subject that leaves a calendar, and keeps its past', async () => {
    const student = await aStudent();
    await student.preview(
      anImport(weekly('PH', '????', { from: '2027-01-12' }), { source: 'calendar' }),
    );
    await student.refresh(anImport([], { source: 'calendar' }));
    expect(await student.classDates()).toEqual(['2027-01-12', '2027-01-19']);
  });

  test("leaves another source's records alone", async () => {
    const student = await aStudent();
    await student.preview(anImport(weekly('MA', 'PA'), { sourceId: 'other' }));
    const { sessions } = await student.timetable();
    student.memory = null;
    await student.preview(anImport(weekly('MA', '??')));
    expect((await student.timetable()).sessions).toEqual(sessions);
  });
});

test("removing a source keeps a subject that holds the student's own mark", async () => {
  const student = await aStudent();
  const imported = anImport([...weekly('MA', 'P?'), ...weekly('PH', 'P', { from: TODAY })]);
  await student.preview(imported);
  await markUnmarked(student, 'attended');

  await removeImported(student.core, imported);
  expect(await student.timetable()).toMatchObject({
    subjects: [{ code: 'MA' }],
    slots: [],
    sessions: [{ source: 'manual' }],
  });
});

test("no run of imports touches the student's records, and repeating one changes nothing", async () => {
  const weeks = fc.string({ unit: fc.constantFrom(...'PLA? '), maxLength: 5 });
  const step = fc.record({
    maths: weeks,
    physics: weeks,
    room: fc.constantFrom('A1', 'B2'),
    included: fc.boolean(),
  });
  const ownRecords = async (student) =>
    Object.values(await student.timetable())
      .flat()
      .filter(({ source }) => source === 'manual');

  const property = fc.asyncProperty(
    fc.array(step, { minLength: 2, maxLength: 4 }),
    async (steps) => {
      const subject = aSubject({ code: 'ph' });
      const student = await aStudent({
        subject: [subject],
        slot: [aSlot({ subjectId: subject.id })],
        session: [aSession({ subjectId: subject.id })],
      });
      for (const { maths, physics, room, included } of steps) {
        const imported = anImport([
          ...weekly('MA', maths, { room }),
          ...weekly('PH', physics, { from: '2027-01-13' }),
        ]);
        const before = await ownRecords(student);
        await student.preview(imported, ({ subjects }) => ({
          subjects: subjects.map((choice) => ({ ...choice, included })),
        }));

        expect(new Set(await ownRecords(student))).toEqual(new Set(before));
        expect((await student.refresh(imported)).changed).toBe(false);
        await markUnmarked(student, 'missed');
      }
    },
  );
  await fc.assert(property, { seed: 6, numRuns: 25 });
});
