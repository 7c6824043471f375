import { PortalFailure } from '../portal-failure.js';
import { wallClock } from './class-time.js';
import { readAttendanceActivities } from './courses.js';
import type { Activity, MoodleCourse } from './courses.js';
import type { MoodleClient } from './moodle.client.js';
import { dateByOverview, readOverviewPage } from './overview-page.js';
import type { DatedRow, OverviewRow } from './overview-page.js';
import { readRegisterPage } from './register-page.js';
import type { RegisterRow } from './register-page.js';
import { sessionDateReader } from './session-dates.js';

/** One attendance activity, with the student's row for each of its classes. */
export interface Register<Row = DatedRow> {
  course: MoodleCourse;
  activity: Activity;
  rows: Row[];
}

interface Report extends Register<RegisterRow> {
  /** Null where the course forces a language whose dates cannot be read. */
  datedRows: DatedRow[] | null;
}

async function readReport(
  moodle: MoodleClient,
  course: MoodleCourse,
  activity: Activity,
): Promise<Report[]> {
  const page = await moodle.attendanceReport({ id: activity.id, mode: '0' });
  if (!page) return [];

  const readDate = sessionDateReader(page.language);
  const rows = readRegisterPage(page.html);
  const dated = rows.flatMap((row) => {
    const time = readDate(row.dateText);
    return time ? { ...row, ...time } : [];
  });
  return [{ course, activity, rows, datedRows: dated.length === rows.length ? dated : null }];
}

async function readReports(moodle: MoodleClient, course: MoodleCourse): Promise<Report[]> {
  const activities = await readAttendanceActivities(moodle, course);
  return (await Promise.all(activities.map((each) => readReport(moodle, course, each)))).flat();
}

/** The overview covers every course, in the language of the one that it is opened from. */
async function readOverview(moodle: MoodleClient, reports: Report[]): Promise<OverviewRow[]> {
  const id = reports.find(({ datedRows }) => datedRows?.length)?.activity.id;
  const page =
    id && (await moodle.attendanceReport({ id, mode: '2', sesscourses: 'all', groupby: 'course' }));
  if (!page) throw PortalFailure.unreadable('attendance dates');
  return readOverviewPage(page);
}

export async function readRegisters(
  moodle: MoodleClient,
  courses: MoodleCourse[],
): Promise<Register[]> {
  const reports = (await Promise.all(courses.map((course) => readReports(moodle, course)))).flat();
  const needsOverview = reports.some(({ datedRows }) => !datedRows);
  const overview = needsOverview ? await readOverview(moodle, reports) : [];

  return reports.map(({ course, activity, rows, datedRows }) => {
    if (datedRows) return { course, activity, rows: datedRows };
    const listed = overview.filter(({ activityId }) => activityId === activity.id);
    const courseStart = wallClock(course.startdate, moodle.timeZone).date;
    return { course, activity, rows: dateByOverview(rows, listed, courseStart) };
  });
}
