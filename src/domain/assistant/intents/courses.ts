import { compareText } from '../../../utils/collections';
import { MAX_ROW_CREDITS } from '../../grades/rows';
import type { Clause } from '../clauses/clause';
import {
  forSubject,
  isCourseCode,
  nameRun,
  soleName,
  takeNewName,
  takeSubjects,
} from '../clauses/subjects';
import type { Proposal } from '../proposals';
import { is } from '../recognisers/facts';
import type { Fact } from '../recognisers/facts';
import { textOf, tokenise } from '../text/tokens';
import { NUMBER_WORDS, ORDINAL_WORDS, ROMAN_NUMERALS } from '../vocabulary/calendar';
import { refuse } from './refusals';

function ranksIn(name: string): number[] {
  return tokenise(name)
    .map(
      ({ word }) =>
        ROMAN_NUMERALS.get(word) ??
        ORDINAL_WORDS.get(word) ??
        NUMBER_WORDS.get(word) ??
        Number(word),
    )
    .filter((rank) => rank < 100);
}

/** A semester that is not exactly one of the student's is left in the clause. */
export function takeSemester(clause: Clause): string | undefined {
  const [fact] = clause.left('semester');
  if (!fact) return undefined;
  const semesters = [...clause.context.semesters].sort((a, b) =>
    compareText(a.startDate, b.startDate),
  );
  const current = semesters.findIndex(({ isCurrent }) => isCurrent);
  const matches = semesters.filter(
    ({ name }, index) =>
      name === fact.name ||
      index - current === fact.offset ||
      (fact.rank !== undefined && ranksIn(name).at(-1) === fact.rank),
  );
  if (matches.length !== 1) return undefined;
  clause.use([fact]);
  return matches[0]?.name;
}

/** In a row such as "Maths 4 A", the bare number is the credits. */
function takeBareCredits(clause: Clause): number | undefined {
  const fact = clause
    .left('number')
    .find((number) => number.gap.includes('\t') || is(clause.beside(number, -1), 'comma', 'grade'));
  if (!fact || fact.value > 10) return undefined;
  clause.use([fact]);
  return fact.value;
}

export function readGrade(clause: Clause): Proposal[] {
  const grade = clause.take('grade')?.letter;
  const semester = takeSemester(clause);
  const code = clause.left('code').filter(isCourseCode).slice(0, 1);
  const newTitle =
    takeNewName(clause, ['lab', 'tutorial']) ?? (clause.has('subject') ? undefined : code[0]?.text);
  if (newTitle) clause.use(code);
  const subjects = takeSubjects(clause);
  const given = clause.take('credits')?.value ?? takeBareCredits(clause);
  if (given !== undefined && (given <= 0 || given > MAX_ROW_CREDITS))
    return refuse('outOfRange', `Credits must be above 0, up to ${MAX_ROW_CREDITS}.`);

  const signs = [grade, given, semester, subjects[0], clause.has('got')].filter(Boolean);
  if (signs.length < 2 && !clause.has('gradeWord') && !(grade && newTitle && clause.has('at')))
    return [{ intent: 'unknown' }];

  const isClear = clause.isSpent('got', 'gradeWord', 'add', 'set', 'subjectWord', 'newSubject');
  const build = (title: string | undefined): Proposal[] => {
    const credits =
      given ?? clause.context.subjects.find(({ name }) => name === title)?.credits ?? undefined;
    return isClear && title && grade && credits
      ? [{ intent: 'grade', title, grade, credits, semester }]
      : [{ intent: 'editor', editor: 'grade', title, grade, credits, semester }];
  };
  if (!isClear || subjects.length === 0) return build(newTitle ?? soleName(subjects[0]));
  return subjects.flatMap((fact) => forSubject(fact, build));
}

/** "CS 402", typed with a space, reaches the end of a name as a word and a number. */
function splitOffCode(run: Fact[]): { name: string; code?: string } {
  const [letters, digits] = run.slice(-2);
  const hasCode =
    run.length > 2 &&
    /^[A-Z]{2,4}$/.test(letters?.text ?? '') &&
    /^\d{3,4}$/.test(digits?.text ?? '');
  return hasCode
    ? { name: textOf(run.slice(0, -2)), code: textOf(run.slice(-2)) }
    : { name: textOf(run) };
}

function takeNames(clause: Clause): Fact[][] {
  const [first] = clause.left('word', 'subject', 'grade');
  if (!first) return [];
  const run = nameRun(clause, first, ['lab', 'tutorial', 'lecture', 'grade']);
  const isList = clause.has('newSubjects');
  const end = isList ? run.findIndex(({ word }) => word === 'and') : -1;
  const name = end < 0 ? run : run.slice(0, end);
  clause.use(name);
  return [name, ...(isList ? takeNames(clause) : [])];
}

export function readSubject(clause: Clause): Proposal[] {
  const names = takeNames(clause).map(splitOffCode);
  const code = names.length > 1 ? undefined : clause.take('code')?.text;
  const credits = names.length > 1 ? undefined : clause.take('credits')?.value;
  if (credits !== undefined && (credits < 0.5 || credits > 10)) {
    return refuse('outOfRange', 'A subject has from 0.5 to 10 credits.');
  }
  if (names.length === 0 || !clause.isSpent('newSubject', 'newSubjects', 'add', 'subjectWord')) {
    return [{ intent: 'editor', editor: 'subject', code, credits, ...names[0] }];
  }
  return names.map((name) => ({ intent: 'subject', code, credits, ...name }));
}
