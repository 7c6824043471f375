import type { Change, Entity, RecordFields, Semester, Subject } from '../../../types/records';
import { groupBy, indexById } from '../../../utils/collections';
import { StudentError } from '../../../utils/errors';
import { standingOf } from '../../attendance/standing';
import type { Standing } from '../../attendance/standing';
import { forecastLine, percentText, tallyText } from '../../attendance/wording';
import { gradeChoices } from '../../grades/scales';
import type { ParseContext } from '../proposals';
import { joinDetails } from './card';
import type { CardRow, World } from './card';

/** Proposals refer to records by name, so namesakes are told apart: "Physics (PH101)". */
function byDistinctName<T extends { name: string; code?: string | null }>(
  records: readonly T[],
): Map<string, T> {
  const named = new Map<string, T>();
  for (const [name, namesakes] of groupBy(records, (record) => record.name)) {
    const haveOwnCodes = new Set(namesakes.map(({ code }) => code)).size === namesakes.length;
    namesakes.forEach((record, index) => {
      const mark = (haveOwnCodes ? record.code : null) ?? index + 1;
      named.set(namesakes.length > 1 ? `${name} (${mark})` : name, record);
    });
  }
  return named;
}

export function contextOf({ timetable, transcript, now }: World, locale: string): ParseContext {
  return {
    now: `${now.date}T${now.time}`,
    locale,
    grades: gradeChoices(transcript.settings).map(({ letter }) => letter),
    semesters: [...byDistinctName(transcript.semesters)].map(([name, semester]) => ({
      ...semester,
      name,
      isCurrent: semester.id === timetable.semester.id,
    })),
    subjects: [...byDistinctName(timetable.subjects)].map(([name, subject]) => ({
      ...subject,
      name,
    })),
  };
}

export function subjectNamed({ timetable }: World, name: string): Subject {
  const subject = byDistinctName(timetable.subjects).get(name);
  if (!subject) throw new StudentError(`${name} is no longer one of your subjects.`);
  return subject;
}

export function semesterNamed(
  { timetable, transcript }: World,
  name: string | undefined,
): Semester {
  const semester =
    name === undefined ? timetable.semester : byDistinctName(transcript.semesters).get(name);
  if (!semester) throw new StudentError('That semester has been deleted.');
  return semester;
}

function applied<E extends Entity>(
  entity: E,
  records: readonly RecordFields[E][],
  changes: readonly Change[],
): readonly RecordFields[E][] {
  const own = changes.filter((change) => change.entity === entity);
  if (own.length === 0) return records;
  const byId = indexById(records);
  for (const change of own) {
    if (change.action === 'remove') byId.delete(change.id);
    else byId.set(change.id, { ...byId.get(change.id), ...change.fields } as RecordFields[E]);
  }
  return [...byId.values()];
}

/** The records as they would be once these changes were saved. */
export function worldAfter(world: World, changes: readonly Change[]): World {
  const { timetable, transcript } = world;
  const [settings = transcript.settings] = applied('settings', [transcript.settings], changes);
  return {
    ...world,
    transcript: {
      ...transcript,
      settings,
      entries: applied('gradeEntry', transcript.entries, changes),
    },
    timetable: {
      ...timetable,
      subjects: applied('subject', timetable.subjects, changes),
      slots: applied('slot', timetable.slots, changes),
      sessions: applied('session', timetable.sessions, changes),
      specialDays: applied('specialDay', timetable.specialDays, changes),
    },
  };
}

export function standingIn({ timetable, transcript, now }: World, subject: Subject): Standing {
  return standingOf(timetable, subject, {
    defaultTargetPct: transcript.settings.defaultTargetPct,
    now,
  });
}

export function standingRow(standing: Standing): CardRow {
  return {
    label: standing.subject.name,
    detail: joinDetails(tallyText(standing.tally), forecastLine(standing)),
    value: percentText(standing),
    status: standing.forecast.status,
  };
}

/** Each of these subjects' figure, before and after the changes. */
export function effectRows(
  world: World,
  changes: readonly Change[],
  subjectIds: readonly string[],
): CardRow[] {
  const after = worldAfter(world, changes);
  const changed = indexById(after.timetable.subjects);
  return world.timetable.subjects
    .filter(({ id }) => subjectIds.includes(id))
    .map((subject) => ({
      ...standingRow(standingIn(after, changed.get(subject.id) ?? subject)),
      before: percentText(standingIn(world, subject)),
    }));
}
