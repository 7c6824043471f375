import { eachDate } from '@leeway/protocol/dates';
import * as z from 'zod';
import { classTime, END_OF_DAY, wallClock } from './class-time.js';
import type { ClassTime } from './class-time.js';
import type { MoodleCourse } from './courses.js';
import { htmlTextSchema } from './html.js';
import type { MoodleClient } from './moodle.client.js';

const DAY_SECONDS = 86_400;
const YEAR_SECONDS = 366 * DAY_SECONDS;
/** The site itself: its calendar holds the events of all the student's courses. */
const SITE_COURSE_ID = 1;

const eventSchema = z.object({
  id: z.int(),
  eventtype: z.string().nullable(),
  name: htmlTextSchema,
  location: htmlTextSchema.nullish(),
  timestart: z.uint32(),
  timeduration: z.int(),
  course: z.object({ id: z.int() }).nullish(),
});

const monthSchema = z.object({
  weeks: z.array(z.object({ days: z.array(z.object({ events: z.array(eventSchema) })) })),
});

export interface CourseEvent extends ClassTime {
  courseId: number;
  name: string;
  location: string;
}

/** A course with no end, or one of several years, is read for half a year each side of now. */
function monthsOf({ startdate, enddate }: MoodleCourse, timeZone: string): string[] {
  const now = Date.now() / 1000;
  const isBounded = enddate > 0 && enddate - startdate <= YEAR_SECONDS;
  const first = isBounded ? startdate : Math.max(startdate, now - YEAR_SECONDS / 2);
  const last = isBounded ? enddate : Math.min(enddate || Infinity, now + YEAR_SECONDS / 2);
  const dates = { from: wallClock(first, timeZone).date, until: wallClock(last, timeZone).date };
  return eachDate(dates).map((date) => date.slice(0, 7));
}

function asClass(event: z.infer<typeof eventSchema>, timeZone: string): CourseEvent[] {
  const { eventtype, course, name, location, timestart, timeduration } = event;
  if (!course || (eventtype !== 'course' && eventtype !== 'group')) return [];

  const { date, time } = wallClock(timestart, timeZone);
  const isDeadline = time === END_OF_DAY;
  if (isDeadline || timeduration >= DAY_SECONDS) return [];

  const end = timeduration > 0 ? wallClock(timestart + timeduration, timeZone).time : null;
  return [{ ...classTime(date, time, end), courseId: course.id, name, location: location ?? '' }];
}

/** The timed course and group events in every month that the courses run. */
export async function readCourseEvents(
  moodle: MoodleClient,
  courses: MoodleCourse[],
): Promise<CourseEvent[]> {
  const months = new Set(courses.flatMap((course) => monthsOf(course, moodle.timeZone)));
  const views = await Promise.all(
    Array.from(months, (yearAndMonth) => {
      const [year, month] = yearAndMonth.split('-').map(Number);
      const args = { year, month, courseid: SITE_COURSE_ID };
      return moodle.call('core_calendar_get_calendar_monthly_view', args, monthSchema);
    }),
  );
  const listed = views
    .flatMap(({ weeks }) => weeks)
    .flatMap(({ days }) => days)
    .flatMap(({ events }) => events);
  // An event that runs past midnight is listed under each of its days.
  const events = new Map(listed.map((event) => [event.id, event]));
  return [...events.values()].flatMap((event) => asClass(event, moodle.timeZone));
}
