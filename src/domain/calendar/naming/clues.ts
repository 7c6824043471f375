import type { ClassKind } from '@leeway/protocol/classes';
import { kindIn, wordsOf } from '@leeway/protocol/kindWords';
import type { EventText } from '../../../types/calendar';
import { codeIn } from './code';
import { fieldIn, linesOf } from './fields';
import { splitTitle, stemOf } from './title';
import { describesClass, groupIn } from './vocabulary';

/** What one event tells of its subject and its class, before it is compared with the others. */
export interface Clues {
  code: string;
  name: string;
  /** Its name, reduced to what the other events of its subject would share. */
  stem: string;
  /** What the title says besides the name. */
  notes: string;
  /** What the description and the categories call this kind of class. */
  activity: string;
  group: string;
}

export function keyOf(text: string): string {
  return wordsOf(text).join(' ');
}

/** A line of the description that gives the course in full, as in "PHY101 Optics". */
function courseLine(
  { description, room }: EventText,
  name: string,
): Pick<Clues, 'code' | 'name'> | undefined {
  const labelled = fieldIn(description, 'name');
  return [labelled, ...linesOf(description)]
    .map((line) => ({ line, code: codeIn(line, room) }))
    .filter(({ line, code }) => (/\d{3}/.test(code) && line.startsWith(code)) || line === labelled)
    .map(({ line, code }) => ({ code, name: splitTitle(line, code).name }))
    .find((course) => (course.name || course.code) && keyOf(course.name).includes(keyOf(name)));
}

function activityOf({ description, categories }: EventText): string {
  const namesKind = (line: string): boolean =>
    wordsOf(line).every(describesClass) && kindIn(line) !== null;
  return fieldIn(description, 'kind') || (linesOf(description).find(namesKind) ?? categories);
}

export function cluesIn(text: EventText): Clues {
  const { title, description, room } = text;
  const titleCode = codeIn(title, room);
  const parts = splitTitle(title, titleCode, room);
  const course = titleCode && parts.name ? undefined : courseLine(text, parts.name);
  const code = titleCode || (course?.code ?? '') || codeIn(fieldIn(description, 'code'));
  const name =
    parts.name || (course?.name ?? '') || (code ? '' : (linesOf(title)[0] ?? 'Untitled'));
  return {
    code,
    name,
    stem: keyOf(stemOf(name)) || name,
    notes: parts.notes,
    activity: activityOf(text),
    group: groupIn(title) || groupIn(description),
  };
}

/** The end of a name can tell the kind: "Optics Lab", or 物理实验, which has no spaces. */
export function endingOf(name: string): string {
  const ideographs = /[\u4e00-\u9fff\uac00-\ud7af]{2}$/.exec(name);
  return ideographs?.[0] ?? name.slice(name.lastIndexOf(stemOf(name)) + stemOf(name).length);
}

/** The words of an event's name that are not its subject's. */
export function remainderOf({ name }: Clues, subjectName: string): string {
  return keyOf(name).replace(keyOf(subjectName), '');
}

export function kindOf(clues: Clues, subjectName: string): ClassKind | null {
  const sources = [
    clues.notes,
    remainderOf(clues, subjectName),
    clues.activity,
    endingOf(clues.name),
  ];
  return sources.map(kindIn).find(Boolean) ?? null;
}

/** Lectures are held in seminar rooms too, but seldom in a laboratory. */
export function kindByRoom(room: string): ClassKind {
  return /\blab(o|or|oratory)?\b/i.test(room) ? 'lab' : 'lecture';
}
