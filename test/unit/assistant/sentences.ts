import fc from 'fast-check';
import { parseSentence } from '../../../src/domain/assistant/parse';
import type { ParseContext } from '../../../src/domain/assistant/proposals';

// The sentences in these tests are model-written and model-labelled.

const subjects = (...rows) => rows.map(([name, code, credits]) => ({ name, code, credits }));

/** Wednesday 10 March 2027. */
export const ENGINEER: ParseContext = {
  now: '2027-03-10T13:00',
  locale: 'en-IN',
  grades: ['O', 'A+', 'A', 'B+', 'B', 'C', 'P', 'F'],
  semesters: [
    { name: 'Semester 3', startDate: '2026-07-20', endDate: '2026-11-27' },
    { name: 'Semester 4', startDate: '2026-12-14', endDate: '2027-05-07', isCurrent: true },
  ],
  subjects: subjects(
    ['Mathematics', 'MA202', 4],
    ['Thermodynamics', 'ME204', 4],
    ['Fluid Mechanics', 'ME206', 3],
    ['Solid Mechanics', 'ME208', 3],
    ['Theory of Machines', 'ME210', 3],
    ['Economics', 'HS200', 2],
    ['Biology', null, null],
    ['Français', 'FR101', 1],
  ),
};

export const AMERICAN: ParseContext = {
  now: '2027-03-10T13:00',
  locale: 'en-US',
  grades: ['A', 'A-', 'B+', 'B', 'B-', 'C+', 'C', 'D', 'F', 'Pass', 'No pass', 'Withdrawn'],
  semesters: [
    { name: 'Fall 2026', startDate: '2026-08-24', endDate: '2026-12-11' },
    { name: 'Spring 2027', startDate: '2027-01-11', endDate: '2027-05-07', isCurrent: true },
  ],
  subjects: subjects(
    ['Calculus I', 'MATH 151', 4],
    ['Calculus II', 'MATH 152', 4],
    ['Intro to Psychology', 'PSY 101', 3],
    ['Microeconomics', 'ECON 201', 3],
    ['Physics', null, 3],
    ['Physics Lab', null, 1],
    ['Information Technology', null, 3],
    ['Signals & Systems', null, 3],
    ['C Programming', null, 3],
    ['Stats', null, 3],
    ['Art', null, 2],
    ['हिन्दी', null, 2],
    ['高等数学', null, 2],
    ['الفيزياء', null, 2],
  ),
};

const DAYS = ['', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

/** A proposal in a line: dates lose "2027-", a lecture goes unsaid, and "+" marks a new subject. */
function gist(proposal) {
  const { editor, question, reason, status, subject, newSubject, title, name } = proposal;
  const { weekday, date, fromStart, toDate, from, until, start, end, kind, room } = proposal;
  const { candidates, except, code, grade, credits, semester, pct, attended, held } = proposal;
  return [
    [proposal.intent, editor, question, reason, status, candidates?.join(' or ')],
    [subject, newSubject && `+${newSubject}`, title, name, code],
    [DAYS[weekday], date, fromStart, toDate && `to ${toDate}`, from, until !== from && until],
    [[start, end].filter(Boolean).join('-'), kind !== 'lecture' && kind, room && `@${room}`],
    [except && `except ${except.join(', ')}`, grade, credits, semester, pct],
    [held !== undefined && `${attended}/${held}`],
  ]
    .flat()
    .filter(Boolean)
    .join(' ')
    .replaceAll('2027-', '');
}

export const gistsOf = (text: string, context = ENGINEER) => parseSentence(text, context).map(gist);

const rowsOf = (table: string) =>
  table
    .trim()
    .split('\n')
    .map((row) => row.trim());

/** A test for each row, which is a sentence, " => " and its proposals with " | " between them. */
export function itReads(table: string, context = ENGINEER) {
  it.each(rowsOf(table).map((row) => row.split(' => ')))('%s', (text, expected) => {
    expect(gistsOf(text, context).join(' | ')).toBe(expected);
  });
}

/** A test for each sentence, none of which may give anything that Confirm would save. */
export function itSavesNothingFor(table: string, context = ENGINEER) {
  it.each(rowsOf(table))('%s', (text) => {
    const complete = gistsOf(text, context).filter(
      (line) => !/^(editor|unknown|refuse|ask)/.test(line),
    );
    expect(complete.join(' | ')).toBe('');
  });
}

const PIECES = (
  'bio;maths;mechanics;Art;Drawing;missed;attended;cancelled;duty leave;didn’t;no;all;except;extra;move;' +
  'to;from;holiday;target;got;A+;new subject;4 credits;can i;skip;what;next;cgpa;today;tomorrow;mon;' +
  'fri;last week;31 feb;5 mar;3/4;9999 days;9999 weeks ago;next 9999 days;1/1/9999;1/1/123;9-10;2pm;' +
  '24:00;for 9999 hours;0;80%;8 of 12;lab;room;B12;sem 3;and;but;because;,;.;-;?;\n;\t'
).split(';');

/** Jumbles of the words that the assistant knows, which reach far more of it than noise does. */
export const anySentence = fc
  .array(fc.constantFrom(...PIECES), { maxLength: 9 })
  .map((pieces) => pieces.join(' '));
