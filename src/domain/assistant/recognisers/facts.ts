import type { Weekday } from '@leeway/protocol/dates';
import type { PatternRow } from '../text/patterns';
import type { Typed } from '../text/tokens';
import type { Cue } from '../vocabulary/cues';

/** A day as it was said. Which date that is depends on whether the sentence looks back or ahead. */
export type SpokenDay =
  | { form: 'relative'; days: number; weekday?: Weekday }
  | { form: 'weekday'; weekday: Weekday; which?: 'last' | 'this' | 'next' }
  | { form: 'inWeek'; weekday: Weekday; weeks: number }
  | { form: 'written'; day: number; month?: number; year?: number; weekday?: Weekday };

export interface SpokenTime {
  hour: number;
  minute: number;
  half?: 'am' | 'pm';
  /** In the morning, unless the other end of its range says otherwise. */
  leansEarly?: boolean;
}

type Amount = 'number' | 'percent' | 'credits' | 'minutes' | 'dayCount' | 'outOf';
/** A `word` is one that nothing recognised. A `code` mixes letters and digits, as "B12" does. */
type Plain = Cue | 'word' | 'code' | 'roomLabel';

export type Meaning =
  | { [T in Plain]: { type: T } }[Plain]
  | { [T in Amount]: { type: T; value: number } }[Amount]
  | { type: 'day'; day: SpokenDay }
  | { type: 'time'; start: SpokenTime; end?: SpokenTime }
  /** "3/4", until the sentence shows whether it is a date or a count. */
  | { type: 'pair'; first: number; second: number; year?: number }
  | { type: 'count'; part: number; of: number }
  | { type: 'subject'; names: string[]; isWhole: boolean }
  | { type: 'grade'; letter: string }
  | { type: 'semester'; name?: string; rank?: number; offset?: number }
  | { type: 'room'; room: string };

export type FactType = Meaning['type'];

/** A stretch of text and what it means. `word` is that text folded, without spaces. */
export type Fact = Meaning & Typed & { word: string };
export type FactOf<T extends FactType> = Extract<Fact, { type: T }>;

export type PhraseRow = PatternRow<Meaning[]>;

export const STATUSES = ['attended', 'missed', 'cancelled', 'excused'] as const;
export const QUESTION_OPENERS = ['ask', 'askWhere', 'askHowMany', 'askMayI'] as const;
/** From the weakest to the strongest. */
export const SEPARATORS = ['and', 'comma', 'but', 'stop', 'questionMark'] as const;

export function is<T extends FactType>(
  fact: Fact | undefined,
  ...types: readonly T[]
): fact is FactOf<T> {
  return fact !== undefined && (types as readonly FactType[]).includes(fact.type);
}

/** The same text with another meaning. */
export function reread({ text, gap, word }: Fact, meaning: Meaning): Fact {
  return { ...meaning, text, gap, word };
}

/** A meaning that no text of its own stands for. */
export function implied(meaning: Meaning): Fact {
  return { ...meaning, text: '', gap: '', word: '' };
}
