import { localDateSchema, localTimeSchema } from '@leeway/protocol/dates';
import * as z from 'zod/mini';
import type { Answer } from '../../types/notifications';
import type { Change } from '../../types/records';
import type { Timetable } from '../../types/timetable';
import { planMark, planMarkWithoutSlot } from '../attendance/marking';
import { atSameTime } from '../attendance/matching';
import { isOpen, registerBetween } from '../attendance/register';
import type { RegisterEntry } from '../attendance/register';
import type { ScheduledClass } from '../schedule/classes';

export const ANSWERS: readonly Answer[] = ['attended', 'missed', 'cancelled'];

export type AskedClass = Pick<ScheduledClass, 'subjectId' | 'slotId' | 'date' | 'start' | 'end'>;

const idParts = z.tuple([
  z.literal('question'),
  z.string(),
  z.string(),
  localDateSchema,
  localTimeSchema,
  localTimeSchema,
]);

/** The id names the class, so an answer finds it however late it comes. */
export function questionId({ subjectId, slotId, date, start, end }: AskedClass): string {
  return ['question', subjectId, slotId, date, start, end].join('_');
}

/** Null if the id is not a question's. */
export function askedClass(id: string): AskedClass | null {
  const { data } = idParts.safeParse(id.split('_'));
  if (!data) return null;
  const [, subjectId, slotId, date, start, end] = data;
  return { subjectId, slotId, date, start, end };
}

/** Since the question was asked, its slot may have been given new times or entered again. */
function findClass(timetable: Timetable, asked: AskedClass): RegisterEntry | undefined {
  const ofSubject = registerBetween(timetable, asked.date, asked.date).filter(
    ({ subjectId }) => subjectId === asked.subjectId,
  );
  return (
    ofSubject.find(({ scheduled }) => scheduled?.slotIds.includes(asked.slotId)) ??
    ofSubject.find((entry) => atSameTime(entry, asked))
  );
}

export function awaitsAnswer(timetable: Timetable, asked: AskedClass): boolean {
  const entry = findClass(timetable, asked);
  return entry !== undefined && isOpen(entry);
}

/** An answer that is delivered again must not undo a later correction, so a mark stays as it is. */
export function planAnswer(timetable: Timetable, asked: AskedClass, status: Answer): Change[] {
  const entry = findClass(timetable, asked);
  if (!entry) return planMarkWithoutSlot(timetable, { ...asked, status }, asked.date);
  return entry.own ? [] : planMark(entry, { status }, asked.date);
}
