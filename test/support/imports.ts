import { addDays } from '@leeway/protocol/dates';
import { markRef } from '@leeway/protocol/portal';
import { buildSlots } from '@leeway/protocol/slotBuilder';
import { selectLive, selectTimetable } from '../../src/db/live';
import { SEMESTER_ID } from './records';

const MARKS = {
  P: { status: 'attended', portalWord: 'Present', share: { earned: 1, of: 1 } },
  L: { status: 'attended', portalWord: 'Late', share: { earned: 1, of: 2 } },
  A: { status: 'missed', portalWord: 'Absent', share: { earned: 0, of: 1 } },
};

/** A class a week from `from`: "P", "L" or "A" for a mark, "?" for none, " " for a week off. */
export function weekly(subjectRef, weeks, { from = '2027-01-11', ...fields } = {}) {
  const usual = {
    subjectRef,
    register: subjectRef,
    start: '09:00',
    end: '10:00',
    room: 'A1',
    kind: 'lecture',
    units: 1,
  };
  return [...weeks].flatMap((letter, week) =>
    letter === ' '
      ? []
      : { ...usual, ...fields, date: addDays(from, week * 7), mark: MARKS[letter] },
  );
}

/** What a portal with these classes would send. */
export function anImport(classes, fields = {}) {
  const built = buildSlots(classes);
  const subjects = [...new Set(classes.map(({ subjectRef }) => subjectRef))].map((code) => ({
    portalRef: code,
    name: `Course ${code}`,
    code,
    registers: classes
      .filter(({ subjectRef }) => subjectRef === code)
      .map(({ register }) => register),
  }));
  const slots = built.map(({ key, classes: [{ units, group }], ...slot }) => ({
    ...slot,
    portalRef: key,
    units,
    group,
  }));
  const sessions = built.flatMap(({ key, classes }) =>
    classes.flatMap(({ mark, register, room, ...dated }) =>
      mark
        ? {
            ...dated,
            ...mark,
            slotRef: key,
            portalRef: markRef(register, dated.date + dated.start),
          }
        : [],
    ),
  );
  return {
    source: 'portal',
    sourceId: 'campus',
    subjects,
    slots,
    sessions,
    holidays: [],
    ...fields,
  };
}

export function storedTimetable({ ledger }, semesterId = SEMESTER_ID) {
  return ledger.read(async (db) => {
    const [semester] = await selectLive(db, 'semester', semesterId);
    return selectTimetable(db, semester);
  });
}
