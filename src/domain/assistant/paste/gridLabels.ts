import { minutesOfDay } from '@leeway/protocol/dates';
import type { Weekday } from '@leeway/protocol/dates';
import { Clause } from '../clauses/clause';
import { takeTimes } from '../clauses/times';
import type { ParseContext } from '../proposals';
import { implied, is } from '../recognisers/facts';
import type { Fact, FactOf } from '../recognisers/facts';
import { scan } from '../recognisers/scan';
import type { Lexicon } from '../recognisers/scan';
import { ROMAN_NUMERALS, WEEKDAY_CODES } from '../vocabulary/calendar';

/** What heads a row or a column of a grid. */
export type Label = FactOf<'day' | 'time'>;
export type Labels = readonly (Label | undefined)[];

function weekdayLabel(text: string, weekday: number): Label {
  const day = { form: 'weekday', weekday: weekday as Weekday } as const;
  return { type: 'day', day, text, gap: ' ', word: text.toLowerCase() };
}

export function labelOf(cell: string, lexicon: Lexicon): Label | undefined {
  const coded = WEEKDAY_CODES.get(cell.toLowerCase());
  if (coded) return weekdayLabel(cell, coded);

  const facts = scan(cell, lexicon);
  const [label, another] = facts.filter((fact) => is(fact, 'day', 'time'));
  const numbersPeriod = ({ word }: Fact): boolean => word === 'hour' || ROMAN_NUMERALS.has(word);
  if (another || facts.some((fact) => is(fact, 'subject', 'word') && !numbersPeriod(fact)))
    return undefined;
  // "Mon 11 Jan" heads Mondays.
  const weekday = is(label, 'day') && label.day.form !== 'relative' && label.day.weekday;
  return weekday ? weekdayLabel(label.text, weekday) : label;
}

/** A row can open with a period's number, or with its start and its end apart. */
export function rowLabelOf(cells: readonly string[], lexicon: Lexicon): Label | undefined {
  const [first, second] = cells.flatMap((cell) => labelOf(cell, lexicon) ?? []);
  const isSpan = is(first, 'time') && !first.end && is(second, 'time');
  return isSpan ? { ...first, end: second.start } : first;
}

/** In "M T W T F", the second T is Thursday. */
export function withThursday(labels: Labels): Labels {
  return labels.map((label, index) =>
    label?.word === 't' && labels[index - 1]?.word === 'w' ? weekdayLabel(label.text, 4) : label,
  );
}

/**
 * Where labels give only starts, a period runs to the next. The last, and one before a long gap
 * such as lunch, take the usual length.
 */
export function periodLengths(labels: Labels, context: ParseContext): Fact[][] {
  const starts = labels.map((label) => label && takeTimes(new Clause([label], context)).start);
  const gaps = starts.map((start, index) => {
    const next = starts[index + 1];
    return start && next ? minutesOfDay(next) - minutesOfDay(start) : 0;
  });
  const known = gaps.filter((gap) => gap > 0).sort((a, b) => a - b);
  const usual = known[Math.floor((known.length - 1) / 2)];

  return labels.map((label, index) => {
    if (!usual || !is(label, 'time') || label.end) return [];
    const gap = gaps[index] ?? 0;
    return [implied({ type: 'minutes', value: gap > 0 && gap < 2 * usual ? gap : usual })];
  });
}
