import { addDays, mondayOf } from '@leeway/protocol/dates';
import type { LocalDate } from '@leeway/protocol/dates';
import { planMark } from '../../src/domain/attendance/marking';
import { registerBetween } from '../../src/domain/attendance/register';
import { buildGradeEntry, gradeRowSchema } from '../../src/domain/grades/rows';
import { put } from '../../src/domain/records/changes';
import { DEFAULT_SETTINGS } from '../../src/domain/records/defaults';
import { derivedId } from '../../src/domain/records/ids';
import { newSemester } from '../../src/domain/records/semesters';
import { newSlot, newSpecialDay, newSubject } from '../../src/domain/schedule/builders';
import type { Change, Semester, Subject } from '../../src/types/records';
import { COURSES, PAST_GRADES } from './courses';
import type { SampleCourse } from './courses';

const WEEK = 7;

/** An invented student in the eighth week of their third semester, whatever today is. */
export function sampleStudent(today: LocalDate): Change[] {
  const semester = semesterNumbered(PAST_GRADES.length + 1, today);
  const holiday = addDays(mondayOf(today), WEEK + 4);
  const subjects: Subject[] = [];
  return [
    ...PAST_GRADES.flatMap((rows, index) =>
      gradedSemester(semesterNumbered(index + 1, today), rows),
    ),
    put('semester', semester),
    put(
      'specialDay',
      newSpecialDay({
        id: derivedId('sample', holiday),
        semesterId: semester.id,
        from: holiday,
        until: holiday,
        label: 'Founders’ Day',
      }),
    ),
    ...COURSES.flatMap((course) => {
      const { name, code, credits } = course;
      const subject = newSubject(
        { id: derivedId('sample', code), semesterId: semester.id, name, code, credits },
        subjects,
      );
      subjects.push(subject);
      return [put('subject', subject), ...classesAndMarks(course, semester, subject, today)];
    }),
  ];
}

function semesterNumbered(order: number, today: LocalDate): Semester {
  const semestersAgo = PAST_GRADES.length + 1 - order;
  const startDate = addDays(mondayOf(today), -(7 + 26 * semestersAgo) * WEEK);
  const name = `Sem ${order}`;
  const details = {
    id: derivedId('sample', name),
    name,
    startDate,
    endDate: addDays(startDate, 15 * WEEK - 1),
  };
  return { ...newSemester(details, []), order, isCurrent: semestersAgo === 0 };
}

function gradedSemester(semester: Semester, rows: (typeof PAST_GRADES)[number]): Change[] {
  const entries = rows.map(([title, credits, grade], order) =>
    buildGradeEntry(gradeRowSchema(DEFAULT_SETTINGS).parse({ title, credits, grade }), {
      id: derivedId('sample', title),
      semesterId: semester.id,
      order,
    }),
  );
  return [put('semester', semester), ...entries.map((entry) => put('gradeEntry', entry))];
}

function classesAndMarks(
  course: SampleCourse,
  semester: Semester,
  subject: Subject,
  today: LocalDate,
): Change[] {
  const slots = course.classes.flatMap(([weekdays, start, end, room, kind = 'lecture']) =>
    weekdays.map((weekday) =>
      newSlot({
        id: derivedId('sample', `${weekday} ${start}`),
        subjectId: subject.id,
        weekday,
        start,
        end,
        room,
        kind,
      }),
    ),
  );
  const timetable = { semester, subjects: [subject], slots, sessions: [], specialDays: [] };
  const marks = registerBetween(timetable, semester.startDate, addDays(today, -1)).flatMap(
    (entry, index) =>
      planMark(
        entry,
        { status: (index + 1) % course.missesEvery === 0 ? 'missed' : 'attended' },
        today,
      ),
  );
  return [...slots.map((slot) => put('slot', slot)), ...marks];
}
