import { randomUUID } from 'node:crypto';
import { put } from '../../src/domain/records/changes';
import { MANUAL } from '../../src/domain/records/defaults';
import type { Entity, RecordFields } from '../../src/types/records';

export const SEMESTER_ID = '00000000-0000-4000-8000-000000000001';

function builder<E extends Entity>(defaults: Partial<RecordFields[E]>) {
  return (fields: Partial<RecordFields[E]> = {}) =>
    ({ id: randomUUID(), ...defaults, ...fields }) as RecordFields[E];
}

/** Fifteen weeks from Monday 11 January 2027. The other builders default to this semester. */
export const aSemester = builder<'semester'>({
  id: SEMESTER_ID,
  name: 'Sem 1',
  startDate: '2027-01-11',
  endDate: '2027-04-25',
  order: 1,
  isCurrent: true,
  excusedPolicy: null,
  summary: null,
});

export const aSubject = builder<'subject'>({
  ...MANUAL,
  semesterId: SEMESTER_ID,
  name: 'Physics',
  code: null,
  color: '#5d8bf4',
  credits: 4,
  targetPct: null,
  opening: null,
});

export const aSlot = builder<'slot'>({
  ...MANUAL,
  weekday: 2,
  start: '10:00',
  end: '11:00',
  room: 'B12',
  kind: 'lecture',
  from: null,
  until: null,
  everyWeeks: 1,
  skipDates: [],
  importedSkipDates: [],
  units: 1,
});

export const aSession = builder<'session'>({
  ...MANUAL,
  slotId: null,
  date: '2027-01-12',
  start: null,
  end: null,
  kind: 'lecture',
  units: 1,
  status: 'attended',
  note: null,
  portalWord: null,
  share: null,
  overridesPortal: false,
});

export const aSpecialDay = builder<'specialDay'>({
  ...MANUAL,
  semesterId: SEMESTER_ID,
  from: '2027-01-26',
  until: '2027-01-26',
  label: 'Holiday',
  followsWeekday: null,
});

export const aGradeEntry = builder<'gradeEntry'>({
  semesterId: SEMESTER_ID,
  order: 1,
  title: 'Physics',
  credits: 4,
  grade: 'A',
  points: 8,
  countsInGpa: true,
  earnsCredit: true,
  retakeOf: null,
});

export type Records = { [E in Entity]?: RecordFields[E][] };

export function putAll(records: Records) {
  return Object.entries(records).flatMap(([entity, list]) =>
    list.map((fields) => put(entity as Entity, fields)),
  );
}
