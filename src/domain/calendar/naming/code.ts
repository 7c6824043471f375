import { wordsOf } from '@leeway/protocol/kindWords';
import { describesClass } from './vocabulary';

const SHAPES = [
  // "MATH 101", "CS-150", "CPEN_V 312"
  /[A-Z]{2,7}(?:_[A-Z])?[ -]\d{3,5}[A-Z]?\d?/,
  // "APS105H1", "21CSC201J", "N5AN02A"
  /(?=(?:\d{0,9}[A-Z]){2})(?=(?:[A-Z]{0,9}\d){3})[A-Z\d]{5,14}/,
  // "B101600"
  /[A-Z]\d{5,9}/,
  // "CS50" and "2IL50" look like rooms, so they count only at the start.
  /^\d?[A-Z]{2,5}\d\d[A-Z]?/,
];

const CODE = new RegExp(
  `\\b(?:${SHAPES.map(({ source }) => source).join('|')})(?![A-Za-z\\d])`,
  'g',
);

/** The first course code in a text. A section ("LEC0103") or the class's room is not one. */
export function codeIn(text: string, room = ''): string {
  const isCode = (found: string): boolean =>
    !room.includes(found) && !wordsOf(found).some(describesClass);
  return text.match(CODE)?.find(isCode) ?? '';
}
