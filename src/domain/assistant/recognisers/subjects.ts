import type { ParseContext } from '../proposals';
import type { Match } from '../text/patterns';
import { isTypoOf } from '../text/spelling';
import { tokenise } from '../text/tokens';
import type { Token } from '../text/tokens';
import { ROMAN_NUMERALS } from '../vocabulary/calendar';
import { COURSE_WORDS, FULL_FORMS, NAME_LINKS, SHORT_FORMS } from '../vocabulary/courses';
import type { Meaning } from './facts';

export interface SubjectName {
  name: string;
  /** Without links such as "of", and with numerals in digits. */
  words: string[];
  /** The runs of words that an acronym may be made from. */
  spellings: string[][];
}

const LONG_WORD = 8;

const inDigits = (word: string): string => String(ROMAN_NUMERALS.get(word) ?? word);
const isNumeral = (word: string): boolean => /^\d/.test(word);

export function subjectNames(subjects: ParseContext['subjects']): SubjectName[] {
  return subjects.map(({ name }) => {
    const all = tokenise(name)
      .filter(({ shape }) => shape !== 'sign')
      .map(({ word }) => inDigits(word));
    const words = all.filter((word) => !NAME_LINKS.has(word));
    const isSuffix = (word: string): boolean => isNumeral(word) || word.startsWith('lab');
    const stems = [words, all].map((run) => run.filter((word) => !isSuffix(word)));
    return { name, words, spellings: [words, all, ...stems].filter((run) => run.length > 1) };
  });
}

/** Each word gives its start, or its initial and one later consonant, as "database" does in DBMS. */
function isAcronym(typed: string, [word, ...others]: readonly string[]): boolean {
  if (word === undefined) return typed === '';
  if (typed[0] !== word[0]) return false;
  for (
    let length = 1;
    length <= word.length && typed[length - 1] === word[length - 1];
    length += 1
  ) {
    if (isAcronym(typed.slice(length), others)) return true;
  }
  const inner = typed.charAt(1);
  return (
    others.length > 0 &&
    /[^aeiou]/.test(inner) &&
    word.includes(inner, 2) &&
    isAcronym(typed.slice(2), others)
  );
}

function isShortFor(typed: string, word: string): boolean {
  const stem = SHORT_FORMS.get(typed) ?? (typed.length > 3 ? typed.replace(/s$/, '') : typed);
  return stem.length >= 3 && word.startsWith(stem);
}

/** The student named the subject "Stats", and now types "statistics". */
function isLongFor(typed: string, word: string): boolean {
  return FULL_FORMS.get(word) === typed;
}

function isMisspelt(typed: string, word: string): boolean {
  return !COURSE_WORDS.has(typed) && isTypoOf(typed, word, typed.length >= LONG_WORD ? 2 : 1);
}

/** From the weakest to the strongest. Only the subjects that fit best are candidates. */
const FIT = { misspeltPart: 0, part: 1, whole: 2 };

/** How many of the name's words an acronym stands for. */
function wordsInAcronym(typed: string, { spellings }: SubjectName): number {
  const singular = typed.length > 3 ? typed.replace(/s$/, '') : typed;
  const run = spellings.find((words) => isAcronym(typed, words) || isAcronym(singular, words));
  return run?.filter((word) => !NAME_LINKS.has(word)).length ?? 0;
}

/** How many tokens another reading takes from a position on: 0 if there is none. */
type Claim = (at: number) => number;

/** Follows the typed words through the name's, in order, for as long as they fit. */
function fitAt(
  subject: SubjectName,
  tokens: readonly Token[],
  start: number,
  claim: Claim,
): Match<number> | null {
  const { words } = subject;
  let next = claim(start) > 0 ? 0 : wordsInAcronym(tokens[start]?.word ?? '', subject);
  let end = next > 0 ? start + 1 : start;
  let hasOwnWord = next > 0;
  let wholeWords = 0;
  let hasTypo = false;

  for (let at = end; next < words.length && at <= end + 2; at += 1) {
    const token = tokens[at];
    if (!token) break;
    if (at > start && (NAME_LINKS.has(token.word) || /^[-.]$/.test(token.word))) continue;

    const typed = inDigits(token.word);
    if (isNumeral(typed) && (at === start || claim(at) > 1)) break;
    const isFree = claim(at) === 0 && !isNumeral(typed);
    const fits = (word: string): boolean =>
      word === typed ||
      ((isFree || typed === 'lab') &&
        (isShortFor(typed, word) || isLongFor(typed, word) || isMisspelt(typed, word)));
    const from = next;
    const found = words.findIndex(
      (word, index) => index >= from && word[0] === typed[0] && fits(word),
    );
    const word = words[found];
    if (word === undefined) break;

    const isShort = word !== typed && isShortFor(typed, word);
    if (!isShort) wholeWords += 1;
    hasTypo ||= word !== typed && !isShort;
    hasOwnWord ||= isFree;
    next = found + 1;
    end = at + 1;
  }

  if (!hasOwnWord) return null;
  const partFit = hasTypo ? FIT.misspeltPart : FIT.part;
  return { length: end - start, value: wholeWords === words.length ? FIT.whole : partFit };
}

/** Subjects named by initials, by the start of some of their words, or with a small typo. */
export function looseSubjectAt(
  subjects: readonly SubjectName[],
  tokens: readonly Token[],
  start: number,
  claim: Claim,
): Match<Meaning[]> | null {
  if (tokens[start]?.shape !== 'word') return null;
  const fits = subjects
    .flatMap((subject) => {
      const fit = fitAt(subject, tokens, start, claim);
      return fit ? [{ ...fit, name: subject.name }] : [];
    })
    .sort((a, b) => b.length - a.length || b.value - a.value);
  const [best] = fits;
  if (!best) return null;

  const names = fits
    .filter(({ length, value }) => length === best.length && value === best.value)
    .map(({ name }) => name);
  return {
    length: best.length,
    value: [{ type: 'subject', names, isWhole: best.value === FIT.whole }],
  };
}

/** Whether a word is exactly some subject's initials. */
export function isInitials(subjects: readonly SubjectName[], typed: string): boolean {
  return subjects.some(({ spellings }) =>
    spellings.some((words) => {
      const isPlural = words.length > 2 && typed.length === words.length + 1 && typed.endsWith('s');
      return (
        (isPlural || words.length === typed.length) &&
        words.every((word, index) => word[0] === typed[index])
      );
    }),
  );
}
