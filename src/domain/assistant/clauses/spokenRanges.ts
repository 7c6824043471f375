import { is } from '../recognisers/facts';
import type { Fact, FactOf, SpokenDay } from '../recognisers/facts';
import type { Clause } from './clause';

export interface SpokenRange {
  from: SpokenDay;
  until?: SpokenDay;
}

export function isBareWeekday(
  day: SpokenDay,
): day is Extract<SpokenDay, { form: 'weekday' }> & { which: undefined } {
  return day.form === 'weekday' && !day.which;
}

/** The days that are left out of those before them: "weekdays except Wednesday". */
export function takeExceptedDays(clause: Clause): SpokenDay[] {
  const facts = clause.left('day');
  const signsBefore = (fact: FactOf<'day'>): Fact[] =>
    [-1, -2]
      .flatMap((offset) => clause.beside(fact, offset) ?? [])
      .filter((sign) => is(sign, 'except', 'but', 'not'));
  const first = facts.slice(1).find((fact) => signsBefore(fact).length > 0);
  if (!first) return [];
  const excepted = facts.slice(facts.indexOf(first));
  clause.use([...signsBefore(first), ...excepted]);
  return excepted.map(({ day }) => day);
}

export function takeSpokenRanges(clause: Clause): SpokenRange[] {
  const facts = clause.left('day');
  clause.use(facts);
  // In "Mon and Tue last week", the week is that of both.
  const week = facts.map(({ day }) => day).find((day) => day.form === 'inWeek');
  const ranges: SpokenRange[] = [];

  facts.forEach((fact, index) => {
    const day = week && isBareWeekday(fact.day) ? { ...week, weekday: fact.day.weekday } : fact.day;
    const reach = clause.beside(fact, -1)?.word === 'the' ? 2 : 1;
    const joint = clause.beside(fact, -reach);
    const isJoined = is(joint, 'to', 'dash') || (is(joint, 'and') && clause.has('between'));
    const open = ranges.at(-1);
    if (isJoined && open && !open.until && clause.beside(fact, -reach - 1) === facts[index - 1])
      open.until = day;
    else if (is(joint, 'to') && /til|upto/.test(joint.word))
      ranges.push({ from: { form: 'relative', days: 0 }, until: day });
    else ranges.push({ from: day });
  });
  // "Mon-Wed-Fri" is a list.
  const isDashedList =
    facts.length > 2 && facts.slice(1).every((fact) => is(clause.beside(fact, -1), 'dash'));
  return isDashedList ? facts.map(({ day }) => ({ from: day })) : ranges;
}
