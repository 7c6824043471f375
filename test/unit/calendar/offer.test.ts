import fc from 'fast-check';
import { offerOf } from '../../../src/domain/calendar/offer';
import { readCalendar } from '../../../src/domain/calendar/read';
import { anEvent, calendarOf, weekly } from '../../support/calendars';

const SCOPE = { zone: 'Europe/London', from: '2027-01-11', until: '2027-04-25' };

const offerFor = (events) => offerOf(readCalendar(calendarOf(events), SCOPE), SCOPE);

/** Each title, with any further lines, at an hour of its own on Mondays. */
const offerForTitles = (titles) =>
  offerFor(
    titles.map((entry, index) => {
      const [title, ...lines] = [entry].flat();
      return anEvent(title, `20270111T${10 + index}0000`, weekly(4), ...lines);
    }),
  );

const outline = ({ subjects, slots }) =>
  subjects.map(({ portalRef, name, code }) => {
    const own = slots.filter(({ subjectRef }) => subjectRef === portalRef);
    const kinds = own.sort((a, b) => a.start.localeCompare(b.start)).map(({ kind }) => kind);
    return `${name}${code ? ` [${code}]` : ''}: ${kinds.join(' ')}`;
  });

test.each([
  [['Optics', 'Optics Lab', 'optics - tutorial 2'], ['Optics: lecture lab tutorial']],
  [
    ['V Optik', 'Ü Optik', ['Optik/Labor - HS 2.01 - Campus', 'LOCATION:HS 2.01 - Hauptgebäude']],
    ['Optik: lecture tutorial lab'],
  ],
  [['Optics Lab 1', 'Optics Lab 2'], ['Optics: lab lab']],
  [
    ['Physics I', 'Physics II', 'Physics'],
    ['Physics: lecture', 'Physics I: lecture', 'Physics II: lecture'],
  ],
  [
    ['C', 'C++', 'C#'],
    ['C: lecture', 'C#: lecture', 'C++: lecture'],
  ],
  [
    ['Research Seminar', 'Exercise Physiology'],
    ['Exercise Physiology: lecture', 'Research Seminar: tutorial'],
  ],
  [
    ['Graph Theory Lecture', 'Graph Theory Lab', 'Group Theory'],
    ['Graph Theory: lecture lab', 'Group Theory: lecture'],
  ],
  [
    ['Anatomy - Lecture 1: The heart', 'Anatomy - Lecture 2: Lungs', 'Anatomy: guest talk'],
    ['Anatomy: lecture lecture lecture'],
  ],
  [['PHYS 210-001 - Optics', 'PHYS 210 Lab'], ['Optics [PHYS 210]: lecture lab']],
  [['PHY2100/LEC/01 Optics', 'PHY2100/TUT/03 Optics'], ['Optics [PHY2100]: lecture tutorial']],
  [['Optik (PH0210) VO\\, Standardgruppe', 'Übung Optik'], ['Optik [PH0210]: lecture tutorial']],
  [['CM Optique', 'Optique TP G2', 'À DISTANCE - Optique'], ['Optique: lecture lab lecture']],
  [['WYK - Optyka', 'LAB - Optyka', 'PRJ - Optyka'], ['Optyka: lecture lab lecture']],
  [['(L) OPTICS', '(P) OPTICS'], ['OPTICS: lecture lab']],
  [['Оптика (лекция)', 'Оптика (лабораторная работа)'], ['Оптика: lecture lab']],
  [
    ['光学2班', '光学（实验）', '化学实验'],
    ['光学: lecture lab', '化学实验: lab'],
  ],
  [
    ['Course code: PHY210. Course name: Optics\\, Activity: Seminar\\, Teacher: A Tutor'],
    ['Optics [PHY210]: tutorial'],
  ],
  [
    ['Optics 10:00 AM-11:00 AM ROOM: B12', 'Optics 11:00 AM-12:00 PM ROOM: B14'],
    ['Optics: lecture lecture'],
  ],
  [
    ['PH-210_A:Lecture', 'PH-210_A:Newton', 'PH-210_A:Curie', 'PH-220_A:PC Lab'],
    ['PH-210: lecture lecture lecture', 'PH-220: lab'],
  ],
  [
    ['BSC2027A Optics', 'BSC2027A Logic'],
    ['Logic: lecture', 'Optics: lecture'],
  ],
  [
    [
      ['PHY210H1 LEC0101', 'DESCRIPTION:Optics\\nNorth Building'],
      ['PHY210H1 PRA0102', 'DESCRIPTION:Optics\\nSouth Building'],
    ],
    ['Optics [PHY210H1]: lecture lab'],
  ],
  [[['PHY210. Optik', 'DESCRIPTION:Year 1\\nLaboration\\nID 1234567']], ['Optik [PHY210]: lab']],
  [[['Seminar', 'DESCRIPTION:Year 1\\nPHY210 Optics']], ['Optics [PHY210]: tutorial']],
  [[['Lecture', 'DESCRIPTION:Module: Optics\\nModule code: PHY210']], ['Optics [PHY210]: lecture']],
  [
    [['Optics', 'CATEGORIES:Practical'], ''],
    ['Optics: lab', 'Untitled: lecture'],
  ],
])('%j', (titles, subjects) => {
  expect(outline(offerForTitles(titles))).toEqual(subjects);
});

test.each([
  [['LOCATION:B12 North / B14 North / B16 North'], 'B12 North / B14 North / B16 North'],
  [['LOCATION:1 College Road\\, Leeds', 'DESCRIPTION:Room: B12\\nNorth Building'], 'B12'],
  [['LOCATION:North Building B12', 'DESCRIPTION:Room: B12'], 'North Building B12'],
  [['LOCATION:东楼3-101 某老师', 'DESCRIPTION:东楼3-101\\n某老师'], '东楼3-101'],
])('the room of %j is %s', (lines, room) => {
  expect(offerForTitles([['Optics', ...lines]]).slots).toMatchObject([{ room }]);
});

test('exams start unticked, but a course about examining does not', () => {
  const { subjects, slots } = offerFor([
    anEvent('Clinical Examination', '20270111T090000', weekly(8)),
    anEvent('Logic Exam', '20270420T090000'),
    anEvent('Optics', '20270112T090000', weekly(8)),
    anEvent('Optics Final Exam', '20270413T090000'),
  ]);
  expect(subjects.map(({ name, suggested }) => [name, suggested])).toEqual([
    ['Clinical Examination', true],
    ['Logic', false],
    ['Optics', true],
  ]);
  expect(slots.slice(-2)).toMatchObject([
    { suggested: true },
    { suggested: false, group: 'Exams and tests' },
  ]);
});

test('groups that share a lab on alternate weeks can be ticked apart', () => {
  const rule = 'RRULE:FREQ=WEEKLY;INTERVAL=2;COUNT=4';
  const { slots } = offerFor([
    anEvent('Optics Lab (Group A)', '20270111T140000', rule),
    anEvent('Optics Lab', '20270118T140000', rule, 'DESCRIPTION:Group B'),
  ]);
  expect(slots).toMatchObject([
    { group: 'Group A', everyWeeks: 2 },
    { group: 'Group B', everyWeeks: 2 },
  ]);
});

test('a class that is listed for two rooms is ticked once', () => {
  const { slots } = offerFor(
    ['Hall 2', 'Hall 1'].map((room) =>
      anEvent('Optics', '20270111T090000', weekly(3), `LOCATION:${room}`),
    ),
  );
  expect(slots).toMatchObject([
    { room: 'Hall 1', suggested: true },
    { room: 'Hall 2', suggested: false },
  ]);
});

test('all-day events are offered as holidays, but never over a class', () => {
  const { holidays, leftOut } = offerFor([
    anEvent('Optics', '20270217T090000', weekly(2)),
    anEvent('Reading week', '20270215', 'DTEND:20270220'),
    anEvent('Careers fair', '20270224'),
    anEvent('Sports day', '20270301'),
    anEvent('Sports day', '20270302'),
  ]);
  expect(holidays).toMatchObject([
    { label: 'Reading week', from: '2027-02-15', until: '2027-02-16', suggested: true },
    { label: 'Reading week', from: '2027-02-18', until: '2027-02-19', suggested: true },
    { label: 'Sports day', from: '2027-03-01', until: '2027-03-02', suggested: false },
  ]);
  expect(leftOut).toEqual([{ reason: 'allDayWithClasses', count: 1 }]);
});

test('whatever the titles, every class gets a subject with a usable name', () => {
  const word = fc.oneof(
    fc.constantFrom(
      'Lab',
      'Exam',
      'PHY210',
      'Group 1',
      '-',
      '(',
      ')',
      ':',
      '|',
      'Room:',
      '\\n',
      '2',
      'Optics',
    ),
    fc.string({ unit: 'grapheme', maxLength: 40 }),
  );
  const title = fc.array(word, { maxLength: 6 }).map((words) => words.join(' '));
  fc.assert(
    fc.property(fc.array(title, { maxLength: 8 }), (titles) => {
      const { subjects, slots } = offerForTitles(titles);
      expect(new Set(slots.map(({ portalRef }) => portalRef)).size).toBe(titles.length);
      expect(new Set(slots.map(({ subjectRef }) => subjectRef))).toEqual(
        new Set(subjects.map(({ portalRef }) => portalRef)),
      );
      for (const { name } of subjects) expect(name).toMatch(/^\S.{0,59}$/u);
    }),
    { seed: 8, numRuns: 150 },
  );
});
