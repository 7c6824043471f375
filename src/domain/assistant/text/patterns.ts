import {
  MONTH_WORDS,
  NUMBER_WORDS,
  ORDINAL_WORDS,
  ROMAN_NUMERALS,
  WEEKDAY_WORDS,
} from '../vocabulary/calendar';
import type { Token } from './tokens';

/*
 * A pattern is a row of steps, one for each token:
 *
 *   ago|back   either word                  of?     may be absent
 *   {month}    any month, captured          ~th     must touch the token before
 *   {month2}   a second one                 !am|pm  must not come next
 */

/** What a placeholder captured, or '' if it was absent. Words for numbers come as digits. */
export type Captured = (name: string) => string;

/** A pattern, and what a match means. Null turns the match down. */
export type PatternRow<T> = readonly [pattern: string, read: (got: Captured) => T | null];

export interface Match<T> {
  length: number;
  value: T;
}

interface Placeholder {
  digits?: RegExp;
  words?: ReadonlyMap<string, number | string>;
}

const PLACEHOLDERS: Partial<Record<string, Placeholder>> = {
  number: { digits: /^\d+(\.\d+)?$/, words: NUMBER_WORDS },
  whole: { digits: /^\d{1,4}$/, words: NUMBER_WORDS },
  rank: { digits: /^\d\d?$/, words: new Map([...NUMBER_WORDS, ...ROMAN_NUMERALS]) },
  ordinal: { words: ORDINAL_WORDS },
  weekday: { words: WEEKDAY_WORDS },
  month: { words: MONTH_WORDS },
  day: { digits: /^(0?[1-9]|[12]\d|3[01])$/ },
  year: { digits: /^20[2-9]\d$/ },
  dotted: { digits: /^\d\d?\.\d\d?\.(20)?\d\d$/ },
  clock: { digits: /^([01]?\d|2[0-4])([:.]?[0-5]\d(:00)?)?$/, words: NUMBER_WORDS },
  hour: { digits: /^([01]?\d|2[0-3])([:.][0-5]\d)?$/, words: NUMBER_WORDS },
  exact: { digits: /^([01]?\d|2[0-3]):[0-5]\d(:00)?$/ },
  minute: { digits: /^[0-5]\d$/ },
  half: { words: new Map(Object.entries({ am: 'am', pm: 'pm', noon: 'pm' })) },
  letter: { words: new Map(Object.entries({ a: 'am', p: 'pm' })) },
};

interface Step extends Placeholder {
  name?: string;
  isOptional: boolean;
  mustTouch: boolean;
  isForbidden: boolean;
}

function compileStep(source: string): Step {
  const [, prefix, body = '', suffix] = /^([~!]?)(.+?)(\??)$/.exec(source) ?? [];
  const name = /^\{(\w+)\}$/.exec(body)?.[1];
  const accepted = name
    ? PLACEHOLDERS[name.replace(/\d$/, '')]
    : { words: new Map(body.split('|').map((word) => [word, word])) };
  return {
    ...accepted,
    name,
    isOptional: suffix === '?',
    mustTouch: prefix === '~',
    isForbidden: prefix === '!',
  };
}

function valueAt(step: Step, token: Token | undefined): string | number | undefined {
  if (!token || (step.mustTouch && token.gap)) return undefined;
  if (token.shape === 'number' && step.digits?.test(token.word)) return token.word;
  return step.words?.get(token.word);
}

interface CompiledRow<T> {
  steps: Step[];
  read: PatternRow<T>[1];
}

function matchRow<T>(
  { steps, read }: CompiledRow<T>,
  tokens: readonly Token[],
  start: number,
): Match<T> | null {
  const captured: Record<string, string | number> = {};
  let at = start;
  for (const step of steps) {
    const value = valueAt(step, tokens[at]);
    if (value === undefined) {
      if (step.isOptional || step.isForbidden) continue;
      return null;
    }
    if (step.isForbidden) return null;
    if (step.name) captured[step.name] = value;
    at += 1;
  }
  const value = read((name) => String(captured[name] ?? ''));
  return value === null ? null : { length: at - start, value };
}

/** The first of the longest. */
export function longest<T>(matches: readonly (Match<T> | null)[]): Match<T> | null {
  return matches.reduce(
    (best, match) => (match && match.length > (best?.length ?? 0) ? match : best),
    null,
  );
}

const ANY_NUMBER = '0';

/** Rows are filed under their first step, which must not be optional, so a token meets only a few. */
export class PatternTable<T> {
  private readonly rowsByFirstWord = new Map<string, CompiledRow<T>[]>();
  private readonly words = new Set<string>();

  constructor(rows: readonly PatternRow<T>[]) {
    for (const [pattern, read] of rows) {
      const steps = pattern.split(' ').map(compileStep);
      const keys = [...(steps[0]?.words?.keys() ?? []), ...(steps[0]?.digits ? [ANY_NUMBER] : [])];
      for (const key of keys) {
        this.rowsByFirstWord.set(key, [...(this.rowsByFirstWord.get(key) ?? []), { steps, read }]);
      }
      for (const step of steps) step.words?.forEach((_, word) => this.words.add(word));
    }
  }

  knows(word: string): boolean {
    return this.words.has(word);
  }

  matchAt(tokens: readonly Token[], start: number): Match<T> | null {
    const token = tokens[start];
    const rows =
      token && this.rowsByFirstWord.get(token.shape === 'number' ? ANY_NUMBER : token.word);
    return rows ? longest(rows.map((row) => matchRow(row, tokens, start))) : null;
  }
}
