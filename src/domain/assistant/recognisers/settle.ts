import type { Weekday } from '@leeway/protocol/dates';
import { isCapitalised } from '../text/tokens';
import { WEEKDAY_CODES } from '../vocabulary/calendar';
import { NAME_OPENERS } from '../vocabulary/courses';
import { withDatedWeekdays } from './datedWeekdays';
import { implied, is, reread, SEPARATORS, STATUSES } from './facts';
import type { Fact, FactType, Meaning } from './facts';
import { withNegations } from './negation';
import { withoutReasons } from './reasons';
import { withRooms } from './rooms';
import { scan } from './scan';
import type { Lexicon } from './scan';

interface Surroundings {
  /** The fact so many places on. Those before are already settled. */
  near: (offset: number) => Fact | undefined;
  lineHas: (...types: FactType[]) => boolean;
  lexicon: Lexicon;
}

/** Gives a fact another meaning in the light of what is around it, or null to leave it. */
type Rule = (fact: Fact, around: Surroundings) => Meaning[] | null;

const DATED = [
  ...STATUSES,
  'no',
  'holiday',
  'off',
  'extra',
  'move',
  'drop',
  'time',
  'ask',
  'schedule',
] as const;

const pairAsDateOrCount: Rule = (fact, { near, lineHas, lexicon }) => {
  if (!is(fact, 'pair')) return null;
  const { first, second, year } = fact;
  const [month, day] = lexicon.isMonthFirst ? [first, second] : [second, first];
  const isDate = month >= 1 && month <= 12 && day >= 1 && day <= 31;
  const readsAsCount =
    lineHas('soFar', 'attendance', 'withToday') ||
    !lineHas(...DATED) ||
    (is(near(-1), 'attended', 'missed') && is(near(1), 'at', 'link', 'classes')) ||
    (is(near(-1), 'attended', 'missed') && is(near(2), 'classes')) ||
    (!isDate && lineHas('attended'));
  if (readsAsCount && !year && !is(near(-1), 'on'))
    return [{ type: 'count', part: first, of: second }];
  // "Attended 5/6 maths" could be either.
  if (!year && first <= second && is(near(-1), 'attended')) return [{ type: 'doubt' }];
  return [isDate ? { type: 'day', day: { form: 'written', day, month, year } } : { type: 'doubt' }];
};

/** The 4 of "4, 5 and 6 Jan", and the 6 of "Jan 5 and 6". */
const numberAsListedDay: Rule = (fact, { near }) => {
  const dayOf = (other: Fact | undefined): number | undefined => {
    if (is(other, 'number')) return other.value;
    return is(other, 'day') && other.day.form === 'written' && !other.day.month
      ? other.day.day
      : undefined;
  };
  const day = dayOf(fact);
  if (day === undefined) return null;
  for (const step of [1, -1]) {
    for (
      let offset = step;
      Math.abs(offset) < 12 && is(near(offset), 'and', 'comma');
      offset += 2 * step
    ) {
      const other = near(offset + step);
      if (is(other, 'day') && other.day.form === 'written' && other.day.month) {
        return [{ type: 'day', day: { ...other.day, day, weekday: undefined } }];
      }
      if (dayOf(other) === undefined) break;
    }
  }
  return null;
};

function weekdaysIn(word: string): number[] {
  const codes = word.replace(/^tt$/, 'tr').match(/th|tu|mo|we|fr|sa|su|./g) ?? [];
  const weekdays = codes.map((code) => WEEKDAY_CODES.get(code) ?? 0);
  return weekdays.every((weekday, index) => weekday > (weekdays[index - 1] ?? 0)) ? weekdays : [];
}

const lettersAsWeekdays: Rule = (fact, { near, lineHas }) => {
  const isWe =
    fact.word === 'we' &&
    ([near(-1), near(-2)].some((other) => is(other, 'day') && other.word.length <= 2) ||
      is(near(1), 'time'));
  if (!isWe && !is(fact, 'word', 'grade')) return null;
  if (!lineHas('time', 'minutes') && fact.word.length < 3) return null;
  if (is(near(-1), 'at', 'roomLabel') || (lineHas('day') && fact.word.length === 1)) return null;
  const next = near(1);
  if (is(next, 'word') && fact.word.length === 1 && weekdaysIn(next.word).length === 0) return null;
  const weekdays = weekdaysIn(fact.word) as Weekday[];
  return weekdays.length > 0
    ? weekdays.map((weekday) => ({ type: 'day', day: { form: 'weekday', weekday } }))
    : null;
};

/** A letter of the scale that is also a word, a number or a subject: "a", "I", "7", "C". */
const wordAsGrade: Rule = (fact, { near, lineHas, lexicon }) => {
  const letter = lexicon.letters.get(fact.word);
  if (!letter || is(fact, 'grade') || is(near(-1), 'at', 'grade')) return null;
  if (!lineHas('got', 'gradeWord') && lineHas(...DATED, 'day', 'target', 'newSubject', 'count'))
    return null;

  const next = near(1);
  const endsThere = !next || is(next, ...SEPARATORS, 'at', 'link', 'gradeWord', 'semester', 'dash');
  const isArticle =
    fact.word === 'a' && (!isCapitalised(fact) || lexicon.letters.has(next?.word ?? ''));
  const followsTitle =
    is(near(-1), 'subject', 'word', 'gradeWord') && is(next, 'credits', 'subject');
  const leadsTitle = !isArticle && !is(fact, 'subject') && is(next, 'credits', 'subject', 'number');
  return endsThere || followsTitle || leadsTitle ? [{ type: 'grade', letter }] : null;
};

/** The C of "Programming in C" and of "missed C today". */
const gradeAsName: Rule = (fact, { near, lineHas, lexicon }) => {
  if (!is(fact, 'grade')) return null;
  const isAboutGrades =
    lineHas('got', 'gradeWord', 'credits') ||
    !lineHas(...DATED, 'day', 'target', 'count', 'newSubject');
  if (isAboutGrades && !is(near(-1), 'at') && near(1)?.word !== '+') return null;
  if (/^\d/.test(fact.word)) return [{ type: 'number', value: Number(fact.word) }];
  const names = lexicon.subjects
    .filter(({ words }) => words.includes(fact.word))
    .map(({ name }) => name);
  return [names.length > 0 ? { type: 'subject', names, isWhole: false } : { type: 'word' }];
};

/** "Game Theory" and "Theory of Computation" are names, where "physics theory" is a lecture. */
const cueAsName: Rule = (fact, { near }) => {
  const previous = near(-1);
  const isName =
    fact.word === 'theory' &&
    (is(previous, 'word') || (!is(previous, 'subject') && near(1)?.word === 'of'));
  const next = near(1);
  const opensName =
    is(next, 'word') ||
    next?.word === 'theory' ||
    (is(next, 'subject') && is(fact, 'campus')) ||
    (is(next, 'subject') && fact.word === 'general');
  return isName || (opensName && NAME_OPENERS.has(fact.word)) ? [{ type: 'word' }] : null;
};

/** The first word of "IT Workshop", and the last of "new subject Law and Order". */
const capitalisedAsName: Rule = (fact, { near, lineHas }) => {
  if (
    !is(fact, 'filler', 'doubt', 'attendance', 'add', 'free', 'class', 'ordinal') ||
    !isCapitalised(fact) ||
    fact.word.length < 2
  )
    return null;
  const [previous, next] = [near(-1), near(1)];
  const isShouted = (other: Fact): boolean => other.text === other.text.toUpperCase();
  const isInitials = isShouted(fact) && is(next, 'word') && !isShouted(next);
  const isInName =
    lineHas('newSubject', 'credits') &&
    is(previous, 'newSubject', 'add', 'word', 'and', 'link', 'at') &&
    !isShouted(fact) &&
    !/^(code|with|worth)$/.test(fact.word);
  return isInitials || isInName ? [{ type: 'word' }] : null;
};

/** "Is tomorrow a holiday" asks, with or without its question mark. */
const leadingVerbAsQuestion: Rule = (fact, { near }) => {
  const asksAboutSkipping =
    /^(would|will)$/.test(fact.word) && is(near(1), 'missed') && near(1)?.word.endsWith('ing');
  if (asksAboutSkipping) return [{ type: 'askMayI' }];
  const leads = !near(-1) && /^(is|are|was|were|does|did|will|has)$/.test(fact.word);
  return leads &&
    (is(near(1), 'day', 'subject', 'classes', 'campus') ||
      /^(it|i|my|the|there)$/.test(near(1)?.word ?? ''))
    ? [{ type: 'ask' }]
    : null;
};

/** The "20th" of "20th century lit" is no date, and the "5G" of "5G Networks" is no room. */
const numeralAsName: Rule = (fact, { near }) => {
  if (!/^\d+[a-z]+$/.test(fact.word)) return null;
  const next = near(1);
  const opens = (name: string): boolean => name.toLowerCase().startsWith(`${fact.word} `);
  if (is(next, 'subject') && next.names.every(opens)) return [{ type: 'filler' }];
  return /^\d[dg]$/.test(fact.word) && is(next, 'word') ? [{ type: 'word' }] : null;
};

const butAsExcept: Rule = (fact, { near, lineHas }) => {
  const hasOwnVerb = [2, 3].some((offset) => is(near(offset), ...STATUSES));
  const isException =
    is(fact, 'but') && lineHas('all', 'nothing') && is(near(1), 'subject', 'word') && !hasOwnVerb;
  return isException ? [{ type: 'except' }] : null;
};

/** "Got" announces no grade in "maths got cancelled" or "I've got maths on Monday". */
const gotAsFiller: Rule = (fact, { near, lineHas }) => {
  if (fact.word !== 'got') return null;
  if (is(near(1), ...STATUSES)) return [{ type: 'filler' }];
  const hasGrade = lineHas('grade') || [1, 2].some((offset) => near(offset)?.text === 'A');
  return lineHas('day', 'time', 'next', 'count', ...STATUSES) && !hasGrade
    ? [{ type: 'filler' }]
    : null;
};

const negativeAmount: Rule = (fact, { near }) => {
  const sign = near(-1);
  const isNegative = is(sign, 'dash') && sign.gap !== '' && fact.gap === '';
  return isNegative && is(fact, 'number', 'percent', 'credits')
    ? [{ type: fact.type, value: -fact.value }]
    : null;
};

/** "Maths MA101" names one subject. */
const repeatedSubject: Rule = (fact, { near }) => {
  if (!is(fact, 'subject')) return null;
  const previous = near(is(near(-1), 'dash') || near(-1)?.text === '|' ? -2 : -1);
  const next = near(1);
  const narrows = (other: Fact | undefined): boolean =>
    is(other, 'subject') &&
    other.names.length === 1 &&
    other.names.every((name) => fact.names.includes(name));
  return narrows(previous) ||
    (fact.names.length > 1 && narrows(next) && /\d/.test(next?.word ?? ''))
    ? [{ type: 'filler' }]
    : null;
};

const RULES = [
  pairAsDateOrCount,
  numberAsListedDay,
  lettersAsWeekdays,
  wordAsGrade,
  gradeAsName,
  cueAsName,
  capitalisedAsName,
  leadingVerbAsQuestion,
  numeralAsName,
  butAsExcept,
  gotAsFiller,
  negativeAmount,
  repeatedSubject,
];

function applyRules(
  facts: readonly Fact[],
  lineHas: Surroundings['lineHas'],
  lexicon: Lexicon,
): Fact[] {
  const settled: Fact[] = [];
  facts.forEach((fact, index) => {
    const near = (offset: number): Fact | undefined =>
      offset < 0 ? settled.at(offset) : facts[index + offset];
    const around = { near, lineHas, lexicon };
    const [meaning, ...further] =
      RULES.reduce<Meaning[] | null>((found, rule) => found ?? rule(fact, around), null) ?? [];
    settled.push(meaning ? reread(fact, meaning) : fact, ...further.map(implied));
  });
  return settled;
}

/** The facts of a line, after those that are `given` for it, such as the day and time of a cell. */
export function recognise(line: string, lexicon: Lexicon, given: readonly Fact[] = []): Fact[] {
  const scanned = [...given, ...scan(line, lexicon)];
  const present = new Set(scanned.map(({ type }) => type));
  const lineHas = (...types: FactType[]): boolean => types.some((type) => present.has(type));
  const settled = withNegations(withDatedWeekdays(applyRules(scanned, lineHas, lexicon)));
  const facts = lineHas(...STATUSES) ? withoutReasons(settled) : settled;
  return lineHas('time', 'day', 'roomLabel', 'move', ...STATUSES) ? withRooms(facts) : facts;
}
