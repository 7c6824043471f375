import type { ParseContext } from '../proposals';
import { longest, PatternTable } from '../text/patterns';
import type { Match } from '../text/patterns';
import { isTypoOf } from '../text/spelling';
import { tokenise } from '../text/tokens';
import type { Token } from '../text/tokens';
import { WEEKDAY_WORDS } from '../vocabulary/calendar';
import { CORRECTED_WORDS, CUE_PHRASES, UNCORRECTED_WORDS } from '../vocabulary/cues';
import { ROOM_LABELS } from '../vocabulary/places';
import { AMOUNT_ROWS } from './amounts';
import { codeAt, gradeAt, numberedRoomAt, sectionLength } from './codes';
import { DATE_ROWS } from './dates';
import { implied } from './facts';
import type { Fact, Meaning, PhraseRow } from './facts';
import { NameIndex } from './names';
import { isInitials, looseSubjectAt, subjectNames } from './subjects';
import type { SubjectName } from './subjects';
import { teacherAt } from './teachers';
import { TIME_ROWS } from './times';

/** What the recognisers look words up in. */
export interface Lexicon {
  phrases: PatternTable<Meaning[]>;
  subjects: SubjectName[];
  exactSubjects: NameIndex;
  semesters: NameIndex;
  /** The scale's letters, by their folded spelling. */
  letters: Map<string, string>;
  isMonthFirst: boolean;
}

type Reading = Match<Meaning[]> | null;

let phrases: PatternTable<Meaning[]> | undefined;

function phraseRows(): PhraseRow[] {
  const cueRows = Object.entries(CUE_PHRASES).flatMap(([cue, patterns]) =>
    patterns.map((pattern): PhraseRow => [pattern, () => [{ type: cue } as Meaning]]),
  );
  const labelRows = ROOM_LABELS.map((label): PhraseRow => [label, () => [{ type: 'roomLabel' }]]);
  return [...DATE_ROWS, ...TIME_ROWS, ...AMOUNT_ROWS, ...labelRows, ...cueRows];
}

const joinWords = (tokens: readonly Token[]): string => tokens.map(({ word }) => word).join('');

export function lexiconFor({ subjects, semesters, grades, locale }: ParseContext): Lexicon {
  const november22 = new Date(2000, 10, 22).toLocaleDateString(locale);
  return {
    phrases: (phrases ??= new PatternTable(phraseRows())),
    subjects: subjectNames(subjects),
    exactSubjects: new NameIndex(
      subjects.flatMap(({ name, code }) =>
        [name, code ?? ''].map((spelling) => ({ spelling, name })),
      ),
    ),
    semesters: new NameIndex(semesters.map(({ name }) => ({ spelling: name, name }))),
    letters: new Map(grades.map((letter) => [joinWords(tokenise(letter)), letter])),
    isMonthFirst: /11\D+22/.test(november22),
  };
}

function corrected(token: Token, lexicon: Lexicon): Token {
  const { shape, word } = token;
  if (shape !== 'word' || lexicon.phrases.knows(word) || UNCORRECTED_WORDS.has(word)) return token;
  const meant = CORRECTED_WORDS.find((known) => isTypoOf(word, known));
  if (!meant || lexicon.subjects.some(({ words }) => words.includes(word))) return token;
  return { ...token, word: meant };
}

const EVERYDAY_WORD =
  /^([a-z]{2}|and|the|for|was|all|did|had|has|are|but|not|got|can|how|add|set|lab|off)$/;
const SHORTHAND = /^(od|dl|bc|cg|rm|rn|hw|nd|am)$/;

/** "TOM" is Theory of Machines before it is tomorrow, but "it" is a subject only as "IT". */
function yieldsToInitials({ text, word }: Token, isShouted: boolean, lexicon: Lexicon): boolean {
  if (word.length > 5 || WEEKDAY_WORDS.has(word)) return false;
  const needsCapitals = EVERYDAY_WORD.test(word) && !SHORTHAND.test(word);
  if (needsCapitals && (isShouted || text !== text.toUpperCase())) return false;
  return isInitials(lexicon.subjects, word);
}

function readingAt(
  tokens: readonly Token[],
  at: number,
  phraseAt: (at: number) => Reading,
  lexicon: Lexicon,
): Reading {
  const claim = (index: number): number => phraseAt(index)?.length ?? 0;
  // "Maths 2" is not what "maths 2-3pm" names.
  const mayEndAt = (index: number): boolean =>
    tokens[index]?.shape !== 'number' ||
    claim(index) <= Math.max(1, claim(index + 1)) ||
    tokens[index].gap === '';
  const phrase = phraseAt(at);
  const subject = lexicon.exactSubjects.matchAt(tokens, at, mayEndAt);
  const semester = lexicon.semesters.matchAt(tokens, at, mayEndAt);
  const isKnownWord =
    phrase !== null &&
    tokens[at]?.shape === 'word' &&
    tokens[at].word.length > 2 &&
    phrase.value[0]?.type !== 'lab';
  const loose = looseSubjectAt(lexicon.subjects, tokens, at, claim);

  return longest<Meaning[]>([
    subject && {
      length: subject.length + sectionLength(tokens, at + subject.length, claim),
      value: [{ type: 'subject', names: subject.value, isWhole: true }],
    },
    phrase,
    phrase?.value[0]?.type === 'roomLabel' ? numberedRoomAt(tokens, at, phrase.length) : null,
    semester && { length: semester.length, value: [{ type: 'semester', name: semester.value[0] }] },
    gradeAt(lexicon.letters, tokens, at),
    loose,
    teacherAt(
      tokens,
      at,
      (index) =>
        claim(index) > 0 || looseSubjectAt(lexicon.subjects, tokens, index, claim) !== null,
    ),
    isKnownWord || (subject && claim(at + subject.length) > 1) ? null : codeAt(tokens, at),
  ]);
}

/** Reads a line from left to right, taking the longest reading at each point. */
export function scan(line: string, lexicon: Lexicon): Fact[] {
  const tokens = tokenise(line).map((token) => corrected(token, lexicon));
  const isShouted = line === line.toUpperCase();
  const readings = new Map<number, Reading>();
  const phraseAt = (at: number): Reading => {
    const token = tokens[at];
    if (token && !readings.has(at)) {
      const phrase = lexicon.phrases.matchAt(tokens, at);
      const labelsRoom =
        at > 0 &&
        phrase?.value[0]?.type === 'roomLabel' &&
        tokens[at + 1]?.shape === 'word' &&
        codeAt(tokens, at + 1);
      const yields =
        !labelsRoom &&
        phrase?.length === 1 &&
        token.shape === 'word' &&
        yieldsToInitials(token, isShouted, lexicon);
      readings.set(at, yields ? null : phrase);
    }
    return readings.get(at) ?? null;
  };

  const facts: Fact[] = [];
  for (let at = 0; at < tokens.length;) {
    const reading = readingAt(tokens, at, phraseAt, lexicon);
    const [meaning = { type: 'word' }, ...further] = reading?.value ?? [];
    const run = tokens.slice(at, at + (reading?.length ?? 1));
    const text = run.map((token, index) => (index > 0 ? token.gap : '') + token.text).join('');
    facts.push(
      { ...meaning, text, gap: run[0]?.gap ?? '', word: joinWords(run) },
      ...further.map(implied),
    );
    at += run.length;
  }
  return facts;
}
