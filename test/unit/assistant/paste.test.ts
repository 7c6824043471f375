import { parseSentence } from '../../../src/domain/assistant/parse';
import { ENGINEER, gistsOf } from './sentences';

const WEEK = [
  'slot Biology Mon 09:00-10:00',
  'slot Economics Mon 10:00-11:00 @G7',
  'slot Mathematics Tue 10:00-11:00',
];

it.each(
  Object.entries({
    'day headings': 'Monday\n9-10 Biology\n10-11 Economics G7\n\nTuesday\n10-11 Mathematics',
    'bullets and bold': '*MON:*\n• bio 9-10\n• eco 10-11 (G7)\n-----\n*TUE:*\n- maths 10-11',
    'numbered lines': 'Mon\n1. bio 9-10\n2) eco 10-11 G7\nTue\n1. maths 10-11',
    'a day that opens its first line': 'Mon bio 9-10\neco 10-11 G7\nTue maths 10-11',
    'subject headings': 'Biology\nMon 9-10\nEconomics\nMon 10-11 G7\nMathematics\nTue 10-11',
    'breaks and free days':
      'Mon\nbio 9-10\neco 10-11 G7\n12-1 lunch\nTue\n9-10 free\nmaths 10-11\nWed\nno classes\nSat: off\nSun - holiday',
    'a row for each class':
      'Biology\tMon\t09:00\t10:00\t\nEconomics\tMon\t10:00\t11:00\tG7\nMathematics\tTue\t10:00\t11:00',
    'days down': 'Day\t9-10\t10-11\nMon\tBiology\tEconomics G7\nTue\t\tMathematics',
    'days across':
      '\tMonday\tTuesday\n9:00 - 10:00\tBiology\t-\n10:00 - 11:00\tEconomics (G7)\tMathematics',
    'a lost corner': '9-10\t10-11\nMon\tBiology\tEconomics G7\nTue\t\tMathematics',
    'Windows line ends':
      '\t9-10\t10-11\r\nMon\tBiology\tEconomics G7\r\n\r\nTue\t\tMathematics\r\n',
    'a line break in a cell': '\t9-10\t10-11\nMon\tBiology\t"Economics\nG7"\nTue\t\tMathematics',
    'a lunch column':
      '\t9-10\t10-11\tLunch\nMon\tBiology\tEconomics G7\tLUNCH\nTue\tfree\tMathematics\t',
    'starts alone': '\t9am\t10am\nMon\tBiology\tEconomics G7\nTue\t\tMathematics',
    'dated columns':
      'Time\tMon 8 Mar\tTue 9 Mar\n9-10\tBiology\t\n10-11\tEconomics G7\tMathematics',
    commas: 'Day,9-10,10-11\nMon,Biology,Economics G7\nTue,,Mathematics',
    'commas within a cell': 'Day,9-10,10-11\nMon,"Biology","Economics, G7"\nTue,,Mathematics',
    'every cell quoted':
      '"Day","9-10","10-11"\n"Mon","Biology","Economics G7"\n"Tue","","Mathematics"',
    'numbered periods': 'Day\tI (9-10)\tII (10-11)\nMo\tBiology\tEconomics G7\nTu\tx\tMathematics',
    'starts and ends apart':
      'No\tStart\tEnd\tM\tT\n1\t9:00\t10:00\tBiology\t\n2\t10:00\t11:00\tEconomics G7\tMathematics',
    teachers:
      '\t9-10\t10-11\nMon\tBiology (Dr. A. Bee)\tEconomics / Mr Cee Dee / G7\nTue\t\tMA202-003',
    'named columns, in any order':
      'Room,Instructor,End,Start,Day,Code,Course\n,Staff,10.00,9.00,Mon,,Biology\nG7,"May, A",11.00,10.00,,HS200,Economics\nTBA,,11.00,10.00,Tue,MA202,Engg Maths',
    'labelled lines':
      'Biology\nDays & Times: Mo 9:00AM - 10:00AM\nInstructor: Staff\n\nCourse: Economics\nDay: Monday\nStart: 10am\nEnd: 11am\nRoom: G7\nCourse: MA202\nDay: Tuesday\nTime: 10am\nDuration: 1 hr',
    'a line for each detail':
      'Monday\n9-10\nBiology\n10-11\nEconomics\nRoom G7\n11-12\nLunch\nTuesday\n10-11\nMathematics',
    'a chat':
      '08/03/2027, 20:41 - Me: Monday\n08/03/2027, 20:41 - Me: bio 9-10, eco 10-11 G7\n[20:42, 08/03/2027] Me: tue maths 10-11',
    semicolons: ';9-10;10-11\nMon;Biology;Economics G7\nTue;;Mathematics',
    Markdown:
      '| | 9-10 | 10-11 |\n|---|:-:|---|\n| Mon | Biology | Economics G7 |\n| Tue | | Mathematics |',
  }),
)('reads the same week from %s', (_, text) => {
  expect(gistsOf(text).sort()).toEqual(WEEK);
});

it('takes a named column at its word', () => {
  expect(
    gistsOf('Code\tTitle\tType\tDays\tTime\tVenue\nLW101\tLaw and Order\tPractical\tMW\t2-4\t1.12'),
  ).toEqual([
    'slot +Law and Order LW101 Mon 14:00-16:00 lab @1.12',
    'slot +Law and Order LW101 Wed 14:00-16:00 lab @1.12',
  ]);
});

it('does not stretch a period over a lunch hour that has no column', () => {
  expect(gistsOf('\t10am\t11am\t2pm\t3pm\nMon\t\tbio\t\t')).toEqual([
    'slot Biology Mon 11:00-12:00',
  ]);
});

it('shows each line and cell that it cannot read', () => {
  const unread = (text) =>
    parseSentence(text, ENGINEER)
      .filter(({ intent }) => intent !== 'slot')
      .map(({ quote }) => quote);
  expect(unread('Section B, 2027\nMonday\nbio 9-10\nask about the rest\neco at ten')).toEqual([
    'Section B, 2027',
    'ask about the rest',
    'Monday eco at ten',
  ]);
  expect(unread('\t9-10\t10-11\nMon\tbio or eco\tbio\tmaths\nSomeday\tbio\teco')).toEqual([
    'Mon 9-10 bio or eco',
    'Mon maths',
    'Someday\tbio\teco',
  ]);
});

it('does not put classes under the wrong day when a heading is unreadable', () => {
  expect(gistsOf('Monday\nbio 9-10\nDienstag\neco 9-10')).toEqual([
    'slot Biology Mon 09:00-10:00',
    'unknown',
    'editor slot Economics 09:00-10:00',
  ]);
});

it('does not guess the empty cell of a row that is lined up with spaces', () => {
  expect(gistsOf('     9-10   10-11\nMon  bio    eco G7\nTue         maths')).toEqual([
    WEEK[0],
    WEEK[1],
    'unknown',
  ]);
});

it('reads marks under a date and grades under a semester', () => {
  expect(gistsOf('Yesterday:\nmissed bio\nSem 3\nmaths A\nDrawing\t2\tB+')).toEqual([
    'mark missed Biology 03-09',
    'grade Mathematics A 4 Semester 3',
    'grade Drawing B+ 2 Semester 3',
  ]);
});
