import type { LocalDate } from '@leeway/protocol/dates';
import { dequal } from 'dequal/lite';
import type { Change } from '../../types/records';
import type { Timetable } from '../../types/timetable';
import { put } from '../records/changes';
import { newSlot, newSubject } from './builders';
import { scopesFor } from './editScope';
import type { EditScope, EditTarget, OpenedClass } from './editScope';
import { findOverlap } from './overlap';
import { slotDatesIn } from './slotDates';
import { planSlotEdit } from './slotEdits';
import type { ClassDetails, PlanContext, SlotPlan } from './slotEdits';
import { NEW_SUBJECT, onWeekday, rhythmsOf, slotFormOf } from './slotForm';
import type { SlotForm } from './slotForm';
import { namesakeOf } from './subjectMerge';

export type FormPlan = Omit<SlotPlan, 'slot'>;

/** A "new" subject with the name of one that exists is that one, so its figures stay together. */
function detailsOf(
  { semester, subjects }: Timetable,
  form: SlotForm,
  newId: () => string,
): { details: ClassDetails; subjectChanges: Change[] } {
  const { start, end, room, kind, units, newSubjectName: name } = form;
  const knownId =
    form.subjectId === NEW_SUBJECT ? namesakeOf(subjects, { name })?.id : form.subjectId;
  const id = knownId ?? newId();
  return {
    details: { subjectId: id, start, end, room, kind, units },
    subjectChanges: knownId
      ? []
      : [put('subject', newSubject({ id, semesterId: semester.id, name }, subjects))],
  };
}

/** The dates that the student can keep or drop, in order. */
export function offeredDates(timetable: Timetable, form: SlotForm): LocalDate[] {
  const rhythms = rhythmsOf({ ...form, skipDates: form.importedSkipDates }, timetable.semester);
  return rhythms.flatMap(slotDatesIn(timetable)).sort();
}

/** False when holidays, dropped dates or the date range leave a chosen day with no class. */
export function givesClasses(timetable: Timetable, form: SlotForm): boolean {
  const datesOf = slotDatesIn(timetable);
  return rhythmsOf(form, timetable.semester).every((rhythm) => datesOf(rhythm).length > 0);
}

/** Adds a slot for each chosen weekday, or one extra class. */
export function planNewSlots(timetable: Timetable, form: SlotForm, newId: () => string): FormPlan {
  const { details, subjectChanges } = detailsOf(timetable, form, newId);
  const slots = rhythmsOf(form, timetable.semester).map((rhythm) =>
    newSlot({ id: newId(), ...details, ...rhythm }),
  );
  return {
    changes: [...subjectChanges, ...slots.map((slot) => put('slot', slot))],
    overlap: slots.map((slot) => findOverlap(timetable, slot)).find(Boolean) ?? null,
  };
}

export function planFormEdit(
  timetable: Timetable,
  target: EditTarget,
  form: SlotForm,
  context: PlanContext,
): FormPlan {
  const { details, subjectChanges } = detailsOf(timetable, form, context.newId);
  const edited = { ...target.slot, ...details, ...rhythmsOf(form, timetable.semester)[0] };
  const { changes, overlap } = planSlotEdit(timetable, target, edited, context);
  return { changes: [...subjectChanges, ...changes], overlap };
}

/** The scopes that make sense for what was changed: one class has no rhythm or range of its own. */
export function scopesForEdit(
  timetable: Timetable,
  opened: OpenedClass,
  form: SlotForm,
  today: LocalDate,
): EditScope[] {
  const { slot, date } = opened;
  const [weekday = slot.weekday] = form.weekdays;
  const opening = slotFormOf(slot, date);
  if (opening.repeats && !form.repeats) return ['this'];

  // A new weekday takes the dates along by itself, which is not the student changing them.
  const isMoved = weekday !== slot.weekday;
  const before = isMoved ? { ...opening, ...onWeekday(opening, weekday) } : opening;
  const changed = (...fields: (keyof SlotForm)[]): boolean =>
    fields.some((field) => !dequal(form[field], before[field]));

  if (!isMoved && !changed('subjectId', 'start', 'end', 'room', 'kind', 'units', 'everyWeeks')) {
    return ['all'];
  }
  const scopes = scopesFor(timetable, opened, today);
  return changed('everyWeeks', 'from', 'until', 'skipDates')
    ? scopes.filter((scope) => scope !== 'this')
    : scopes;
}
