import { weekdayOf } from '@leeway/protocol/dates';
import type { LocalDate } from '@leeway/protocol/dates';
import type { Slot, SpecialDay, Subject } from '../../types/records';
import { MANUAL } from '../records/defaults';
import { nextSubjectColor } from './colors';
import type { SlotRhythm } from './slotDates';

type AtLeast<T, Needed extends keyof T> = Pick<T, Needed> & Partial<T>;

/** A manual subject, in a colour that sets it apart from `others`. */
export function newSubject(
  fields: AtLeast<Subject, 'id' | 'semesterId' | 'name'>,
  others: readonly Subject[],
): Subject {
  return {
    ...MANUAL,
    code: null,
    color: nextSubjectColor(others),
    credits: null,
    targetPct: null,
    opening: null,
    ...fields,
  };
}

/** A manual lecture that runs every week of its semester, unless `fields` say otherwise. */
export function newSlot(
  fields: AtLeast<Slot, 'id' | 'subjectId' | 'weekday' | 'start' | 'end'>,
): Slot {
  return {
    ...MANUAL,
    room: '',
    kind: 'lecture',
    units: 1,
    from: null,
    until: null,
    everyWeeks: 1,
    skipDates: [],
    importedSkipDates: [],
    ...fields,
  };
}

/** The rhythm of an extra or moved class. */
export function onlyOn(date: LocalDate): SlotRhythm {
  return { weekday: weekdayOf(date), from: date, until: date, everyWeeks: 1, skipDates: [] };
}

/** A holiday, unless `followsWeekday` is given. */
export function newSpecialDay(
  fields: AtLeast<SpecialDay, 'id' | 'semesterId' | 'from' | 'until'>,
): SpecialDay {
  return { ...MANUAL, label: '', followsWeekday: null, ...fields };
}
