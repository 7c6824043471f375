import { CLASS_KINDS } from '@leeway/protocol/classes';
import type { ClassKind } from '@leeway/protocol/classes';
import type { LocalDate, LocalTime } from '@leeway/protocol/dates';
import * as z from 'zod/mini';
import type { Change, MarkStatus } from '../../types/records';
import type { Timetable } from '../../types/timetable';
import { markDateProblem, noteRule, planMark, planMarkWithoutSlot, putOwnMark } from './marking';
import { atSameTime } from './matching';
import { registerBetween } from './register';
import type { RegisterEntry } from './register';

export const ANOTHER_CLASS = 'another';

/** A class that the student adds by hand. */
export interface PastClass {
  subjectId: string;
  date: LocalDate;
  /** Where the day has classes already: the key of the one that is meant, or `ANOTHER_CLASS`. */
  which: string | null;
  start: LocalTime | null;
  kind: ClassKind;
  units: number;
  status: MarkStatus;
  note: string | null;
}

export type TypedPastClass = PastClass & { note: string };

export function classesThatDay(
  timetable: Timetable,
  { subjectId, date }: Pick<PastClass, 'subjectId' | 'date'>,
): RegisterEntry[] {
  return registerBetween(timetable, date, date).filter((entry) => entry.subjectId === subjectId);
}

function problemWith(
  draft: PastClass,
  timetable: Timetable,
  today: LocalDate,
): [field: keyof PastClass, message: string] | null {
  const dateProblem = markDateProblem(timetable.semester, draft.date, today);
  if (dateProblem) return ['date', dateProblem];

  const others = classesThatDay(timetable, draft);
  if (others.length === 0 || others.some(({ key }) => key === draft.which)) return null;
  if (draft.which !== ANOTHER_CLASS) return ['which', 'Choose which class this was.'];

  // A mark with no time, or at the same time, would be taken for the class that is there already.
  const { start } = draft;
  if (start === null && others.some(({ scheduled, portal }) => scheduled ?? portal)) {
    return ['start', 'Choose its start time, to tell it from the other class that day.'];
  }
  const isTaken = others
    .flatMap((entry) => [entry, entry.scheduled ?? entry])
    .some((other) => atSameTime(other, { start, end: null }));
  return isTaken
    ? ['start', 'This subject has a class at that time already. Choose it above.']
    : null;
}

export function pastClassRules(
  timetable: Timetable,
  today: LocalDate,
): z.ZodMiniType<PastClass, TypedPastClass> {
  return z
    .object({
      subjectId: z
        .string()
        .check(
          z.refine(
            (id) => timetable.subjects.some((subject) => subject.id === id),
            'Choose a subject.',
          ),
        ),
      date: z.iso.date(),
      which: z.nullable(z.string()),
      start: z.nullable(z.string()),
      kind: z.enum(CLASS_KINDS),
      units: z.int(),
      status: z.enum(['attended', 'missed', 'cancelled', 'excused']),
      note: noteRule,
    })
    .check(
      z.superRefine((draft, context) => {
        const [field, message] = problemWith(draft, timetable, today) ?? [];
        if (field) context.addIssue({ code: 'custom', path: [field], message });
      }),
    );
}

export function planPastClass(
  timetable: Timetable,
  { which, ...draft }: PastClass,
  { today, newId }: { today: LocalDate; newId: () => string },
): Change[] {
  const others = classesThatDay(timetable, draft);
  if (others.length === 0) return planMarkWithoutSlot(timetable, draft, today);

  const meant = others.find(({ key }) => key === which);
  if (!meant) return [putOwnMark({ id: newId(), slotId: null }, draft)];
  return planMark(meant, { status: draft.status, note: draft.note ?? undefined }, today);
}
