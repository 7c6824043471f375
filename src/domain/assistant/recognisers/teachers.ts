import type { Match } from '../text/patterns';
import { isCapitalised } from '../text/tokens';
import type { Token } from '../text/tokens';
import { COURSE_WORDS } from '../vocabulary/courses';
import { TEACHER_TITLES } from '../vocabulary/cues';
import { PLACE_WORDS } from '../vocabulary/places';
import type { Meaning } from './facts';

const MAX_INITIAL_TOKENS = 6;

/** Leeway keeps no teachers, so "Dr. S. Rao" is read and let go. */
export function teacherAt(
  tokens: readonly Token[],
  start: number,
  meansSomething: (at: number) => boolean,
): Match<Meaning[]> | null {
  const title = tokens[start];
  if (!title || !TEACHER_TITLES.has(title.word) || title.text === 'MS') return null;

  function isName(at: number): boolean {
    const [token, next] = tokens.slice(at, at + 2);
    const opensCode = next?.shape === 'number' && next.gap === '';
    if (token?.shape !== 'word' || opensCode || meansSomething(at)) return false;
    return !COURSE_WORDS.has(token.word) && !PLACE_WORDS.has(token.word);
  }

  let end = start + 1;
  while (
    end - start <= MAX_INITIAL_TOKENS &&
    /^([A-Z]|\.|([A-Z]\.)+[A-Z]?)$/.test(tokens[end]?.text ?? '')
  )
    end += 1;
  if (!isName(end)) return null;
  const surname = tokens[end + 1];
  const hasSurname = surname?.gap === ' ' && isCapitalised(surname) && isName(end + 1);
  return { length: end - start + (hasSurname ? 2 : 1), value: [{ type: 'filler' }] };
}
