import { CLASS_KINDS } from '@leeway/protocol/classes';
import { dayNumber, localDateSchema, localTimeSchema, weekdaySchema } from '@leeway/protocol/dates';
import * as z from 'zod/mini';
import type { Entity, RecordFields } from '../../types/records';
import { SETTINGS_ID } from './ids';

export const MAX_SEMESTER_DAYS = 731;

const id = z.uuid();
const text = z.string().check(z.maxLength(2000));
const name = text.check(z.minLength(1));
const count = z.int().check(z.nonnegative());
const positiveCount = z.int().check(z.positive());
const points = z.number().check(z.nonnegative());
const credits = z.number().check(z.positive());
const targetPct = z.int().check(z.gte(1), z.lte(100));
const kind = z.enum(CLASS_KINDS);

const provenance = {
  source: z.enum(['manual', 'portal', 'calendar']),
  sourceId: z.nullable(z.string()),
  portalRef: z.nullable(z.string()),
};

const settings = z.object({
  id: z.literal(SETTINGS_ID),
  defaultTargetPct: targetPct,
  scale: z.enum(['10', '4', '10-sab', '4-plus-minus', '4.33', '5', '7', 'custom']),
  customLetters: z.array(
    z.object({ letter: name, points: z.nullable(points), earnsCredit: z.boolean() }),
  ),
  decimals: count.check(z.lte(6)),
  rounding: z.enum(['half-up', 'truncate']),
  retakeRule: z.nullable(
    z.object({ counts: z.enum(['latest', 'best', 'all']), changesOldSgpa: z.boolean() }),
  ),
  percentage: z.nullable(z.object({ multiplier: z.number(), offset: z.number() })),
});

const semester = z
  .object({
    id,
    name,
    startDate: localDateSchema,
    endDate: localDateSchema,
    order: z.int(),
    isCurrent: z.boolean(),
    excusedPolicy: z.nullable(z.enum(['attended', 'missed', 'ignored'])),
    summary: z.nullable(z.object({ sgpa: points, credits })),
  })
  .check(
    z.refine(
      ({ startDate, endDate }) => {
        const days = dayNumber(endDate) - dayNumber(startDate);
        return days >= 0 && days <= MAX_SEMESTER_DAYS;
      },
      { path: ['endDate'] },
    ),
  );

const subject = z.object({
  id,
  semesterId: id,
  name,
  code: z.nullable(text),
  color: z.string().check(z.regex(/^#[\da-f]{6}$/i)),
  credits: z.nullable(credits),
  targetPct: z.nullable(targetPct),
  opening: z.nullable(
    z
      .object({ attended: count, held: count, asOf: localDateSchema })
      .check(z.refine(({ attended, held }) => attended <= held)),
  ),
  ...provenance,
});

const slot = z
  .object({
    id,
    subjectId: id,
    weekday: weekdaySchema,
    start: localTimeSchema,
    end: localTimeSchema,
    room: text,
    kind,
    from: z.nullable(localDateSchema),
    until: z.nullable(localDateSchema),
    everyWeeks: positiveCount,
    skipDates: z.array(localDateSchema),
    importedSkipDates: z.array(localDateSchema),
    units: positiveCount,
    ...provenance,
  })
  .check(z.refine(({ start, end }) => start < end, { path: ['end'] }));

const session = z.object({
  id,
  subjectId: id,
  slotId: z.nullable(id),
  date: localDateSchema,
  start: z.nullable(localTimeSchema),
  end: z.nullable(localTimeSchema),
  kind,
  units: positiveCount,
  status: z.enum(['attended', 'missed', 'cancelled', 'excused']),
  note: z.nullable(text),
  portalWord: z.nullable(text),
  share: z.nullable(
    z
      .object({ earned: count, of: positiveCount })
      .check(z.refine(({ earned, of }) => earned <= of)),
  ),
  overridesPortal: z.boolean(),
  ...provenance,
});

const specialDay = z
  .object({
    id,
    semesterId: id,
    from: localDateSchema,
    until: localDateSchema,
    label: text,
    followsWeekday: z.nullable(weekdaySchema),
    ...provenance,
  })
  .check(z.refine(({ from, until }) => from <= until, { path: ['until'] }));

const gradeEntry = z.object({
  id,
  semesterId: id,
  order: z.int(),
  title: name,
  credits,
  grade: name,
  points,
  countsInGpa: z.boolean(),
  earnsCredit: z.boolean(),
  retakeOf: z.nullable(id),
});

/** What must hold for any stored record, wherever it came from. The editors' rules come on top. */
export const RECORD_SCHEMAS: { [E in Entity]: z.ZodMiniType<RecordFields[E]> } = {
  settings,
  semester,
  subject,
  slot,
  session,
  specialDay,
  gradeEntry,
};
