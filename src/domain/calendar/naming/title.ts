import { wordsOf } from '@leeway/protocol/kindWords';
import { ANY_LABEL, fieldIn } from './fields';
import { describesClass, groupIn, onlyDescribesClass } from './vocabulary';

/** Stands where something was taken out of a title. No name runs across it. */
const CUT = '|';
const SEPARATOR = /((?:\s[-–—/]+|[-–—/]+(?=\s|$)|[|\n:;,·()[\]，：（）【】])+)/;
const TIMES = /\d\d?[:.h]\d\d ?(?:[ap]m)? ?[-–] ?\d\d?[:.h]\d\d(?: ?[ap]m)?/gi;
const COHORT_LINES = /^[A-Z]+-?[\d.]+ *\n/gm;
const SECTION = /(?:[-_/](?:[A-Z]?\d[A-Z\d]{0,3}|[A-Z])\b)*[-_./]?/.source;
const DASHED_ASIDE = /\s-(\S[^-]*)-(?=\s|$)/g;
const SLASHED_WORD = /\/(\p{L}+|\|)/gu;
const KIND_LETTER = /[([]([LTP])[)\]]/;
const KIND_OF_LETTER: Partial<Record<string, string>> = {
  L: 'lecture',
  T: 'tutorial',
  P: 'lab',
  V: 'lecture',
  Ü: 'tutorial',
};

/** German timetables put Vorlesung or Übung first, as one letter. */
const GERMAN_KIND_LETTER = /^([VÜ]) (?=\p{Lu})/u;
const MAX_TAG_LENGTH = 4;

type WordTest = (word: string) => boolean;

/** Such as "2", "B" or "G12", which count or letter something. */
function isNumbering(word: string): boolean {
  return /^([a-z]|[a-z]?\d+[a-z]?)$/.test(word);
}

function isAllNotes(words: string[], isNote: WordTest): boolean {
  return words.every((word) => isNote(word) || isNumbering(word));
}

/** Drops the notes that run on from a name with no punctuation: "TD Optics", "Optics Lab 2". */
function trimNotes(name: string, isNote: WordTest): string {
  const tokens = name.split(' ');
  const words = tokens.map((token) => wordsOf(token).join(''));
  const first = words.findIndex((word) => !isNote(word));
  let end = words.length;
  for (
    let index = end - 1;
    index > first && isAllNotes(words.slice(index, index + 1), isNote);
    index--
  ) {
    if (words.slice(index, index + 1).some(isNote)) end = index;
  }
  return first === -1 ? name : tokens.slice(first, end).join(' ');
}

/** What "Optics", "Optics Lab" and "Seminar Optics" have in common. */
export function stemOf(name: string): string {
  return trimNotes(name, describesClass);
}

/** Shorter names that this one may be a variant of: "Optics: guest talk", "PRJ - Optics", "Optics wg". */
export function basesOf(name: string): string[] {
  const [first = '', , ...rest] = name.replace(/^\[/, '').split(SEPARATOR);
  return [
    first,
    first.length <= MAX_TAG_LENGTH ? rest.join('') : '',
    name.replace(/ [a-hj-uwyz]{2,3}$/, ''),
  ];
}

function asKindWord(_: string, letter: string): string {
  return `${CUT}${KIND_OF_LETTER[letter] ?? ''}${CUT}`;
}

function withoutDetails(title: string, code: string, room: string): string {
  const [numberedRoom = ''] = /^[^,/–-]{2,}\d[^,/–-]*/.exec(room) ?? [];
  const details = [
    numberedRoom.trim(),
    fieldIn(title, 'room'),
    fieldIn(title, 'staff'),
    groupIn(title),
  ].filter(Boolean);
  // A code has no sign that a pattern would misread. Its section may follow: "CPEN 312-201".
  const uncoded = code ? title.replace(new RegExp(`${code}${SECTION}`, 'g'), CUT) : title;
  return details
    .reduce((text, detail) => text.replace(detail, CUT), uncoded)
    .replace(ANY_LABEL, CUT)
    .replace(TIMES, CUT)
    .replace(COHORT_LINES, '')
    .replace(DASHED_ASIDE, `${CUT}$1${CUT}`)
    .replace(KIND_LETTER, asKindWord)
    .replace(GERMAN_KIND_LETTER, asKindWord)
    .replace(SLASHED_WORD, (slashed, word: string) =>
      wordsOf(word).every(describesClass) ? CUT + word : slashed,
    )
    .replace(/\n/g, CUT)
    .replace(/\s+/g, ' ');
}

/** Splitting takes away a bracket at either end of a name. */
function withBrackets(name: string, before: string, after: string): string {
  const opening = /^[^([（【]*[)\]）】]/.test(name) ? /[([（【]/.exec(before) : null;
  const closing = /[([（【][^)\]）】]*$/.test(name) ? /[)\]）】]/.exec(after) : null;
  return [opening?.[0], name, closing?.[0]].join('');
}

/** Divides a title into the subject's name, which may be missing, and what it says of the class. */
export function splitTitle(
  title: string,
  code: string,
  room = '',
): { name: string; notes: string } {
  // Parts are at the even places, and the separators between them at the odd ones.
  const pieces = withoutDetails(title, code, room).split(SEPARATOR);
  const words = pieces.map(wordsOf);
  const first = words.findIndex((part) => !isAllNotes(part, describesClass));
  if (first === -1) return { name: '', notes: pieces.join('') };

  const endsName = (piece: string, index: number): boolean => {
    const part = words[index] ?? [];
    const isNote = isAllNotes(part, describesClass)
      ? part.some(describesClass)
      : part.slice(0, 1).some(onlyDescribesClass);
    return index > first && (piece.includes(CUT) || isNote);
  };
  const end = [...pieces, CUT].findIndex(endsName);
  const last = words
    .slice(0, end)
    .reduce((found, part, index) => (part.length > 0 ? index : found), first);
  const whole = withBrackets(
    pieces
      .slice(first, last + 1)
      .join('')
      .trim(),
    pieces[first - 1] ?? '',
    pieces[last + 1] ?? '',
  );
  const name = trimNotes(whole, onlyDescribesClass);
  return { name, notes: pieces.join('').replace(name, CUT) };
}
