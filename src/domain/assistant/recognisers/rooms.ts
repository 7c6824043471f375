import { isCapitalised, textOf } from '../text/tokens';
import { PLACE_WORDS } from '../vocabulary/places';
import { is } from './facts';
import type { Fact } from './facts';

const MAX_ROOM_FACTS = 5;

const isPlace = (fact: Fact | undefined): boolean => is(fact, 'word') && PLACE_WORDS.has(fact.word);
const isLetter = (fact: Fact): boolean => /^[a-z]$/.test(fact.word);
const isLabel = (fact: Fact | undefined): boolean =>
  fact !== undefined && (isLetter(fact) || is(fact, 'number', 'code'));

/** The facts from `start` on that could make up a room's name. It ends at its number. */
function runAt(facts: readonly Fact[], start: number): Fact[] {
  const run: Fact[] = [];
  for (const [index, fact] of facts.slice(start, start + MAX_ROOM_FACTS).entries()) {
    const next = facts[start + index + 1];
    const previous = run.at(-1);
    const isClosed = is(previous, 'number', 'code', 'room');
    const describesPlace =
      is(fact, 'subject', 'lecture', 'tutorial', 'add') &&
      (isPlace(next) || is(next, 'lab', 'roomLabel', 'room')) &&
      index === 0;
    const followsPlace = run.some((part) => isPlace(part) || is(part, 'lab'));
    const isNamePart = is(fact, 'lab', 'roomLabel', 'room') || (is(fact, 'word') && !followsPlace);
    const fits = isPlace(fact) || (!isClosed && (isLabel(fact) || isNamePart || describesPlace));
    if (!fits || (previous && fact.gap.includes('\t'))) break;
    run.push(fact);
  }
  return run;
}

/** A room after "in", "at" or "room". */
function announcedRoom(facts: readonly Fact[], at: number, isAfterTime: boolean): Fact[] {
  const run = runAt(facts, at);
  const [first] = run;
  const announcer = facts[at - (facts[at - 1]?.word === 'the' ? 2 : 1)];
  if (!first || is(first, 'room')) return [];
  if (is(announcer, 'roomLabel')) return run;
  if (!is(announcer, 'at')) return [];
  if (run.length === 1 && is(first, 'lab')) return [];
  // "At 10" is a time until the line has given one.
  if (is(first, 'number') && announcer.word !== 'in' && !isAfterTime) return [];

  const isClear = run.some(
    (fact) => isPlace(fact) || is(fact, 'number', 'code', 'lab', 'roomLabel', 'room'),
  );
  return isClear || (isAfterTime && run.every(isCapitalised)) ? run : [];
}

/** A room that nothing announces: "Hall 3" anywhere, and "Main Hall" or "lab 2" after the time. */
function bareRoom(
  facts: readonly Fact[],
  at: number,
  isAfterTime: boolean,
  isNamed: boolean,
): Fact[] {
  const run = runAt(facts, at);
  const [first, second] = run;
  if (!first) return [];
  if (isPlace(first))
    return isLabel(second) || (isAfterTime && !is(facts[at + 1], 'word')) ? run : [];
  if (is(first, 'lecture', 'tutorial') && isPlace(second)) return run;

  const endsClass =
    is(facts[at - 1], 'time', 'day', 'comma') &&
    isAfterTime &&
    !is(facts[at + run.length], 'time', 'day');
  const isNumbered =
    run.length === 2 &&
    is(second, 'number') &&
    (is(first, 'lab') ||
      (isNamed && is(first, 'word') && (first.word.length <= 3 || isCapitalised(first))));
  const isNamedLab = isNamed && is(second, 'lab') && (is(first, 'word') || run.length > 2);
  return endsClass && (run.some(isPlace) || isNumbered || isNamedLab) ? run : [];
}

/** Joins the words of each room's name into one fact. */
export function withRooms(facts: readonly Fact[]): Fact[] {
  const result: Fact[] = [];
  let isAfterTime = false;
  /** Whether this line names its subjects before their times. */
  let isNamed = false;
  for (let at = 0, fact = facts[0]; fact; fact = facts[at]) {
    const announced = announcedRoom(facts, at, isAfterTime);
    const run = announced.length > 0 ? announced : bareRoom(facts, at, isAfterTime, isNamed);
    const room = textOf(run);
    result.push(room ? { type: 'room', room, text: room, gap: fact.gap, word: fact.word } : fact);
    isAfterTime ||= is(fact, 'time', 'minutes');
    isNamed ||= !isAfterTime && is(fact, 'subject', 'word');
    at += run.length || 1;
  }
  return result;
}
