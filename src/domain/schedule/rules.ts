import { CLASS_KINDS } from '@leeway/protocol/classes';
import type { LocalDate } from '@leeway/protocol/dates';
import * as z from 'zod/mini';
import type { Semester, Slot, SpecialDay } from '../../types/records';
import { parseTypedNumber } from '../../utils/typedNumber';
import { isWithin, semesterRange } from './ranges';

export const MAX_UNITS = 10;
export const MAX_EVERY_WEEKS = 8;
export const MAX_NAME_LENGTH = 60;
const MAX_CODE_LENGTH = 40;
const MAX_ROOM_LENGTH = 20;

const OUTSIDE_SEMESTER = 'Choose a date within the semester.';

type Rules<T> = z.ZodMiniType<T, T>;

/** `kept` is what an import gave, which may be longer than what the student can type. */
function textUpTo(limit: number, kept = ''): z.ZodMiniString<string> {
  const fits = (text: string): boolean => text === kept.trim() || Array.from(text).length <= limit;
  return z.string().check(z.trim(), z.refine(fits, `Use at most ${limit} characters.`));
}

function numberFrom(min: number, max: number, error: string): z.ZodMiniNumber<number> {
  return z.number(error).check(z.gte(min, error), z.lte(max, error));
}

function wholeNumberFrom(min: number, max: number): z.ZodMiniNumber<number> {
  const error = `Enter a whole number from ${min} to ${max}.`;
  return numberFrom(min, max, error).check(z.refine(Number.isInteger, error));
}

interface OpenRange {
  from: LocalDate | null;
  until: LocalDate | null;
}

/** A range may run past the semester's ends, but must reach into it. */
function rangeChecks({ startDate, endDate }: Semester): z.core.$ZodCheck<OpenRange>[] {
  return [
    z.refine(({ from, until }) => !from || !until || from <= until, {
      path: ['until'],
      error: 'The last day cannot be before the first.',
    }),
    z.refine(({ from }) => !from || from <= endDate, { path: ['from'], error: OUTSIDE_SEMESTER }),
    z.refine(({ until }) => !until || until >= startDate, {
      path: ['until'],
      error: OUTSIDE_SEMESTER,
    }),
  ];
}

export function classDateRule(semester: Semester): Rules<LocalDate> {
  return z.iso
    .date({ error: 'Choose a date.', abort: true })
    .check(z.refine((date) => isWithin(date, semesterRange(semester)), OUTSIDE_SEMESTER));
}

export const subjectRules = z.object({
  name: textUpTo(MAX_NAME_LENGTH).check(z.minLength(1, 'Enter the subject’s name.')),
  code: z.nullable(textUpTo(MAX_CODE_LENGTH)),
  color: z.string(),
  credits: z.nullable(numberFrom(0.5, 10, 'Enter credits from 0.5 to 10.')),
  targetPct: z.nullable(wholeNumberFrom(1, 100)),
});

function blankAsNull<T>(read: (text: string) => T): z.ZodMiniType<T | null, string> {
  return z.pipe(
    z.string(),
    z.transform((text) => (text.trim() === '' ? null : read(text))),
  );
}

/** The same rules, for what is typed into the subject editor. */
export const subjectFormRules = z.pipe(
  z.object({
    name: z.string(),
    code: blankAsNull(String),
    color: z.string(),
    credits: blankAsNull(parseTypedNumber),
    targetPct: blankAsNull((text) => parseTypedNumber(text.replace('%', ''))),
  }),
  subjectRules,
);

export type SlotDetails = Pick<
  Slot,
  'start' | 'end' | 'room' | 'kind' | 'units' | 'everyWeeks' | 'from' | 'until'
>;

export function slotRules(semester: Semester, importedRoom?: string): Rules<SlotDetails> {
  return z
    .object({
      start: z.iso.time({ precision: -1, error: 'Choose a start time.' }),
      end: z.iso.time({ precision: -1, error: 'Choose an end time.' }),
      room: textUpTo(MAX_ROOM_LENGTH, importedRoom),
      kind: z.enum(CLASS_KINDS),
      units: wholeNumberFrom(1, MAX_UNITS),
      everyWeeks: z.int().check(z.positive()),
      from: z.nullable(z.iso.date()),
      until: z.nullable(z.iso.date()),
    })
    .check(
      z.refine(({ start, end }) => !end || start < end, {
        path: ['end'],
        error: 'The end time must be after the start time.',
      }),
      ...rangeChecks(semester),
    );
}

export type SpecialDayDetails = Pick<SpecialDay, 'from' | 'until' | 'label'>;

export function specialDayRules(
  semester: Semester,
  importedLabel?: string,
): Rules<SpecialDayDetails> {
  return z
    .object({
      from: z.iso.date('Choose a date.'),
      until: z.iso.date('Choose the last day.'),
      label: textUpTo(MAX_NAME_LENGTH, importedLabel),
    })
    .check(...rangeChecks(semester));
}
