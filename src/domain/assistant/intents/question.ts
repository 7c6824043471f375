import { compareText } from '../../../utils/collections';
import type { Clause } from '../clauses/clause';
import { takeDates, takeRanges } from '../clauses/days';
import { forSubject, takeSubjects } from '../clauses/subjects';
import { takeTimes } from '../clauses/times';
import type { Proposal, Question } from '../proposals';
import { is, QUESTION_OPENERS } from '../recognisers/facts';
import type { Fact, FactType } from '../recognisers/facts';
import { COURSE_WORDS } from '../vocabulary/courses';
import { takeSemester } from './courses';
import { takeKind } from './slot';

interface Topic {
  fits: (clause: Clause) => boolean;
  /** What the question may hold besides what `read` takes. */
  harmless: FactType[];
  read: (clause: Clause) => Question[];
}

function readSkip(clause: Clause): Question[] {
  const ranges = takeRanges(clause, 'ahead');
  const which = { start: takeTimes(clause).start, kind: takeKind(clause) };
  if (ranges?.length === 0) {
    const upcoming = !which.start && !clause.has('all', 'campus', 'classes', 'off');
    return [{ question: 'skip', date: clause.today, upcoming, ...which }];
  }
  return (ranges ?? [])
    .sort((a, b) => compareText(a.from, b.from))
    .map(({ from, until }) => ({
      question: 'skip',
      date: from,
      until: until > from ? until : undefined,
      ...which,
    }));
}

function readDay(clause: Clause): Question[] {
  const isPast = clause.has('past') || clause.facts.some(({ word }) => word.startsWith('did'));
  const dates = takeDates(clause, isPast ? 'back' : 'ahead');
  return (dates?.length === 0 ? [{ date: clause.today }] : (dates ?? [])).map(({ date }) => ({
    question: 'day',
    date,
  }));
}

/** The first that fits is the one. */
const TOPICS: Topic[] = [
  {
    fits: (clause) => clause.has('gpa', 'gradeWord') && !clause.has('subject'),
    harmless: ['gpa', 'gradeWord', 'soFar', 'attendance'],
    read: (clause) => [{ question: 'cgpa', semester: takeSemester(clause) }],
  },
  {
    fits: (clause) =>
      (clause.has('day', 'next') ||
        !(clause.has('askHowMany') || (clause.has('ask') && !clause.has('subject')))) &&
      ((clause.has('askMayI') && clause.has('missed', 'attended', 'excused', 'off')) ||
        (!clause.has('ask') && clause.facts.some(({ word }) => /^(skip|bunk|miss)$/.test(word)))),
    harmless: [
      'missed',
      'attended',
      'excused',
      'off',
      'take',
      'next',
      'attendance',
      'need',
      'morning',
      'evening',
    ],
    read: readSkip,
  },
  {
    fits: (clause) =>
      clause.has('attendance', 'target', 'atLeast') ||
      (clause.has('askHowMany', 'askMayI') && clause.has('missed', 'attended', 'need')) ||
      (clause.has('subject') && /^how(s|is)?$/.test(clause.facts[0]?.word ?? '')),
    harmless: [
      'attendance',
      'missed',
      'attended',
      'need',
      'target',
      'atLeast',
      'soFar',
      'percent',
      'number',
      'lecture',
      'lab',
      'tutorial',
      'semester',
    ],
    read: () => [{ question: 'attendance' }],
  },
  {
    fits: (clause) =>
      clause.has('next', 'now') ||
      (!clause.has('day') && clause.has('askWhere') && clause.has('subject', 'class')),
    harmless: ['next', 'attended', 'need', 'roomLabel', 'schedule'],
    read: (clause) => {
      clause.use(clause.left('day').filter(({ day }) => day.form === 'relative' && day.days === 0));
      return [{ question: 'nextClass', kind: takeKind(clause) }];
    },
  },
  {
    fits: (clause) => clause.has('day', 'schedule') || (clause.has('classes') && clause.has('ask')),
    harmless: [
      'schedule',
      'free',
      'holiday',
      'off',
      'morning',
      'evening',
      'lecture',
      'lab',
      'tutorial',
      'time',
      'ordinal',
    ],
    read: readDay,
  },
];

const ASKING: FactType[] = [
  ...QUESTION_OPENERS,
  'questionMark',
  'overall',
  'now',
  'all',
  'campus',
  'subjectWord',
  'future',
];

/** Where the topic is beyond doubt, a stray word such as "bad" is let go, unless it may be a course. */
function takeChatter(clause: Clause): void {
  const isCertain =
    clause.has('gpa', 'class', 'classes') ||
    (clause.has('missed') && clause.has('subject')) ||
    clause.facts.some(({ word }) => word === 'attendance');
  const mayBeCourse = (fact: Fact): boolean =>
    COURSE_WORDS.has(fact.word) ||
    is(clause.beside(fact, -1), 'at', 'link', 'to', 'and', 'missed', 'attended', 'next') ||
    is(clause.beside(fact, 1), 'subject', 'class', 'classes', 'attendance', 'gpa');
  if (isCertain)
    clause.use(
      clause
        .left('word')
        .filter((fact) => !mayBeCourse(fact))
        .slice(0, 1),
    );
}

export function readQuestion(clause: Clause): Proposal[] {
  const topic = TOPICS.find(({ fits }) => fits(clause));
  const questions = topic?.read(clause) ?? [];
  const subjects = takeSubjects(clause);
  takeChatter(clause);
  if (!topic || questions.length === 0 || !clause.isSpent(...ASKING, ...topic.harmless))
    return [{ intent: 'unknown' }];

  const about = (subject?: string): Proposal[] =>
    questions.map((question) => ({ intent: 'ask', ...question, subject }));
  return subjects.length > 0 ? subjects.flatMap((fact) => forSubject(fact, about)) : about();
}
