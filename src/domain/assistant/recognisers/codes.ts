import type { Match } from '../text/patterns';
import { textOf } from '../text/tokens';
import type { Token } from '../text/tokens';
import type { Meaning } from './facts';

const MAX_CODE_TOKENS = 7;

/** The tokens from `start` on that touch each other, as in "AB1-204". */
function touchingRun(tokens: readonly Token[], start: number): Token[] {
  const run = tokens.slice(start, start + MAX_CODE_TOKENS);
  const end = run.findIndex(
    ({ gap, shape, word }, index) =>
      (index > 0 && gap !== '') || (shape === 'sign' && !'-./'.includes(word)),
  );
  if (end >= 0) run.length = end;
  while (run.at(-1)?.shape === 'sign') run.pop();
  return run;
}

const hasDigits = (run: Token[]): boolean => run.some(({ shape }) => shape === 'number');

/** Letters and digits together: a room, or the code of a course. */
export function codeAt(tokens: readonly Token[], start: number): Match<Meaning[]> | null {
  if (tokens[start]?.shape === 'sign' || tokens[start + 1]?.gap !== '') return null;
  const run = touchingRun(tokens, start);
  const words = run.filter(({ shape }) => shape === 'word');
  const isCode = hasDigits(run) && words.length > 0 && words.every(({ word }) => word.length <= 5);
  return isCode ? { length: run.length, value: [{ type: 'code' }] } : null;
}

/** How many tokens from `at` on only number a course's section, as in "MATH152-003". */
export function sectionLength(
  tokens: readonly Token[],
  at: number,
  claim: (at: number) => number,
): number {
  const [number, dash, section] = tokens.slice(at - 1, at + 2);
  const isJoined =
    number?.shape === 'number' && dash?.word === '-' && !dash.gap && section?.gap === '';
  return isJoined && /^0\d\d?$/.test(section.word) && claim(at + 1) <= 1 ? 2 : 0;
}

/** After "room", even "2-14" is a room. */
export function numberedRoomAt(
  tokens: readonly Token[],
  start: number,
  labelLength: number,
): Match<Meaning[]> | null {
  const run = touchingRun(tokens, start + labelLength);
  if (!hasDigits(run)) return null;
  return { length: labelLength + run.length, value: [{ type: 'room', room: textOf(run) }] };
}

const SPELT_SIGNS = new Map([
  ['plus', '+'],
  ['minus', '-'],
  ['star', '*'],
]);

/** The sign at `at`, if it belongs to the letter before it: "A-" has one and "A - maths" has none. */
function gradeSignAt(tokens: readonly Token[], at: number): string {
  const token = tokens[at];
  if (!token) return '';
  const next = tokens[at + 1];
  const joinsWords = next?.gap === '' && next.shape !== 'sign';
  const isSign =
    (token.word === '+' && next?.word !== '+') ||
    (/^[-*]$/.test(token.word) && !token.gap && !joinsWords);
  return isSign ? token.word : (SPELT_SIGNS.get(token.word) ?? '');
}

const MAX_GRADE_TOKENS = 3;

/** A letter of the scale. With a sign that the scale lacks, it is an unknown word and no grade. */
export function gradeAt(
  letters: ReadonlyMap<string, string>,
  tokens: readonly Token[],
  start: number,
): Match<Meaning[]> | null {
  let match: Match<Meaning[]> | null = null;
  let key = '';
  for (const [index, token] of tokens.slice(start, start + MAX_GRADE_TOKENS).entries()) {
    const sign = index > 0 ? gradeSignAt(tokens, start + index) : '';
    if (token.shape === 'sign' && !sign && token.word !== '/') break;
    const followsLetter = letters.has(key);
    key += sign || token.word;
    const letter = letters.get(key);
    if (letter) match = { length: index + 1, value: [{ type: 'grade', letter }] };
    else if (sign && followsLetter) match = { length: index + 1, value: [{ type: 'doubt' }] };
  }
  return match;
}
