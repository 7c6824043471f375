import {
  minutesOfDay,
  timeOfMinutes,
  weekdayOf,
  weekdayOnOrAfter,
  weekdaySchema,
} from '@leeway/protocol/dates';
import type { LocalDate, LocalTime, Weekday } from '@leeway/protocol/dates';
import * as z from 'zod/mini';
import type { Semester, Slot, Subject } from '../../types/records';
import type { SlotPrefill } from '../../types/routes/timetable';
import { onlyOn } from './builders';
import { inWeekOf } from './ranges';
import type { TimeSpan } from './ranges';
import { classDateRule, slotRules, subjectRules } from './rules';
import type { SlotDetails } from './rules';
import { isOneOff } from './slotDates';
import type { SlotRhythm } from './slotDates';

/** Stands in for the id of the subject that `newSubjectName` will make. */
export const NEW_SUBJECT = 'new';

const USUAL_MINUTES = 60;

/** The slot editor's fields. A subject, date or time that is not chosen yet is empty text. */
export interface SlotForm extends SlotDetails {
  subjectId: string;
  newSubjectName: string;
  repeats: boolean;
  /** Used when it repeats. */
  weekdays: Weekday[];
  /** Used when it does not. */
  date: LocalDate;
  skipDates: LocalDate[];
  /** Not offered to bring back, as the next import would drop them again. */
  importedSkipDates: LocalDate[];
}

/** Keeps a class's length when its start is changed, and an end that was chosen first. */
export function endAfter(start: LocalTime, before?: TimeSpan): LocalTime {
  if (before?.start === '' && start < before.end) return before.end;
  const hasLength = before && before.start !== '' && before.start < before.end;
  const length = hasLength ? minutesOfDay(before.end) - minutesOfDay(before.start) : USUAL_MINUTES;
  return timeOfMinutes(minutesOfDay(start) + length);
}

function firstSubjectChoice(subjects: readonly Subject[], prefill: SlotPrefill): string {
  const [first, second] = subjects;
  if (prefill.newSubjectName || !first) return NEW_SUBJECT;
  return prefill.subjectId ?? (second ? '' : first.id);
}

/** `day` is the day that the student was looking at. */
export function blankSlotForm(
  subjects: readonly Subject[],
  prefill: SlotPrefill = {},
  day?: LocalDate,
): SlotForm {
  const date = prefill.date ?? day;
  return {
    subjectId: firstSubjectChoice(subjects, prefill),
    newSubjectName: prefill.newSubjectName ?? '',
    repeats: !prefill.date,
    weekdays: prefill.weekdays ?? (date ? [weekdayOf(date)] : []),
    date: date ?? '',
    start: prefill.start ?? '',
    end: prefill.end ?? (prefill.start ? endAfter(prefill.start) : ''),
    room: prefill.room ?? '',
    kind: prefill.kind ?? 'lecture',
    units: 1,
    everyWeeks: 1,
    from: null,
    until: null,
    skipDates: [],
    importedSkipDates: [],
  };
}

/** `date` is the class that the student opened. */
export function slotFormOf(slot: Slot, date: LocalDate): SlotForm {
  const { subjectId, start, end, room, kind, units, everyWeeks, skipDates } = slot;
  const repeats = !isOneOff(slot);
  return {
    ...{ subjectId, start, end, room, kind, units, everyWeeks, skipDates, repeats, date },
    importedSkipDates: slot.importedSkipDates,
    newSubjectName: '',
    weekdays: [slot.weekday],
    from: repeats ? slot.from : null,
    until: repeats ? slot.until : null,
  };
}

/** Moves a slot to another weekday, keeping the weeks that it runs in and the ones it drops. */
export function onWeekday(
  { weekdays: [before], everyWeeks, from, until, skipDates }: SlotForm,
  weekday: Weekday,
): Pick<SlotForm, 'weekdays' | 'from' | 'until' | 'skipDates'> {
  const shift = (date: LocalDate): LocalDate =>
    weekdayOf(date) === before ? inWeekOf(date, weekday) : date;
  const first = from && before && everyWeeks > 1 ? weekdayOnOrAfter(from, before) : from;
  return {
    weekdays: [weekday],
    from: first && shift(first),
    until: until && shift(until),
    skipDates: skipDates.map(shift),
  };
}

/** One for each chosen weekday. */
export function rhythmsOf(form: SlotForm, semester: Semester): SlotRhythm[] {
  if (!form.repeats) return [onlyOn(form.date)];
  const { everyWeeks, until, skipDates } = form;
  // Pinned, or a change to the semester's first day would swap the odd and even weeks.
  const from = form.from ?? (everyWeeks > 1 ? semester.startDate : null);
  return form.weekdays.map((weekday) => ({ weekday, everyWeeks, from, until, skipDates }));
}

/** Checks a field by `rule`, but only while the editor shows that field. */
function whenShown(
  field: keyof SlotForm,
  rule: z.ZodMiniType,
  isShown: (form: SlotForm) => boolean,
): z.core.$ZodCheck<SlotForm> {
  return z.superRefine((form, context) => {
    const message = isShown(form) && rule.safeParse(form[field]).error?.issues[0]?.message;
    if (message) context.addIssue({ code: 'custom', path: [field], message });
  });
}

export function slotFormRules(
  semester: Semester,
  importedRoom?: string,
): z.ZodMiniType<SlotForm, SlotForm> {
  const choices = z.object({
    subjectId: z.string().check(z.minLength(1, 'Choose a subject.')),
    newSubjectName: z.string().check(z.trim()),
    repeats: z.boolean(),
    weekdays: z.array(weekdaySchema),
    date: z.string(),
    skipDates: z.array(z.string()),
    importedSkipDates: z.array(z.string()),
  });
  const someWeekday = choices.shape.weekdays.check(z.minLength(1, 'Choose at least one day.'));

  return z.intersection(slotRules(semester, importedRoom), choices).check(
    whenShown('newSubjectName', subjectRules.shape.name, (form) => form.subjectId === NEW_SUBJECT),
    whenShown('weekdays', someWeekday, (form) => form.repeats),
    whenShown('date', classDateRule(semester), (form) => !form.repeats),
  );
}
