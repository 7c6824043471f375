import { MONTH_WORDS, WEEKDAY_WORDS } from '../vocabulary/calendar';
import { ABBREVIATIONS } from '../vocabulary/cues';

/** A stretch of the student's text, as typed. */
export interface Typed {
  text: string;
  /** What stood between it and the stretch before. Empty where the two touch, as in "9am". */
  gap: string;
}

export interface Token extends Typed {
  shape: 'word' | 'number' | 'sign';
  /** In lower case, without accents or apostrophes. */
  word: string;
}

/** Dotted letters, as in "p.m." and "O.S", make one word. */
const TOKEN =
  /([a-zA-Z](?:\.[a-zA-Z]){1,4}\b\.?|[a-zA-Z]&[a-zA-Z]\b|\p{L}[\p{L}\p{M}]*(?:['’`][a-zA-Z]+)?)|(\d+(?:[:.]\d+){0,2})|[-‐‑–—−~→>+*#&@%/,;:=.?!|]/gu;

const SAME_SIGNS: Partial<Record<string, string>> = {
  '‐': '-',
  '‑': '-',
  '–': '-',
  '—': '-',
  '−': '-',
  '~': '-',
  '→': '>',
  '!': '.',
  '|': ',',
};

function fold(word: string): string {
  const lower = word.toLowerCase();
  return /^[a-z]+$/.test(lower)
    ? lower
    : lower.normalize('NFD').replace(/[\u0300-\u036f'’`.&]/g, '');
}

function isAbbreviation({ word }: Token): boolean {
  const isCalendarWord = WEEKDAY_WORDS.has(word) || MONTH_WORDS.has(word);
  return ABBREVIATIONS.has(word) || (isCalendarWord && !word.endsWith('day'));
}

/** Words, numbers and signs. Brackets, quotes and emoji stay behind in the gaps. */
export function tokenise(line: string): Token[] {
  const tokens: Token[] = [];
  let end = 0;
  for (const match of line.matchAll(TOKEN)) {
    const [text, letters, digits] = match;
    const previous = tokens.at(-1);
    if (text === '.' && previous && isAbbreviation(previous)) continue;

    const gap = previous ? line.slice(end, match.index) : ' ';
    if (letters) tokens.push({ text, gap, shape: 'word', word: fold(text) });
    else
      tokens.push({ text, gap, shape: digits ? 'number' : 'sign', word: SAME_SIGNS[text] ?? text });
    end = match.index + text.length;
  }
  return tokens;
}

/** Puts neighbouring stretches back together as they were typed. */
export function textOf(parts: readonly Typed[]): string {
  const text = parts.map((part, index) => (index > 0 ? part.gap : '') + part.text).join('');
  const closing = text.lastIndexOf('(') > text.lastIndexOf(')') ? ')' : '';
  return text.replace(/\s+/g, ' ').trim() + closing;
}

export function isCapitalised({ text }: Typed): boolean {
  return text.charAt(0) !== text.charAt(0).toLowerCase();
}
