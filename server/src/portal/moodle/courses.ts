import * as z from 'zod';
import { jsonSchema } from '../../common/json.js';
import { htmlTextSchema } from './html.js';
import type { MoodleClient } from './moodle.client.js';

const courseSchema = z.object({
  id: z.int(),
  fullname: htmlTextSchema.pipe(z.string().min(1)),
  shortname: htmlTextSchema,
  /** In seconds since 1970, or 0 where the course has no such date. */
  startdate: z.int(),
  enddate: z.int(),
});

export type MoodleCourse = z.infer<typeof courseSchema>;

const courseListSchema = z.object({ courses: z.array(courseSchema) });

const activitySchema = z.object({
  id: z.union([z.string(), z.int()]).transform(String),
  name: htmlTextSchema,
  module: z.string(),
  uservisible: z.boolean().default(true),
});

export type Activity = z.infer<typeof activitySchema>;

const courseStateSchema = jsonSchema.pipe(z.object({ cm: z.array(activitySchema) }));

export async function readCoursesInProgress(moodle: MoodleClient): Promise<MoodleCourse[]> {
  const { courses } = await moodle.call(
    'core_course_get_enrolled_courses_by_timeline_classification',
    { classification: 'inprogress', limit: 0, offset: 0 },
    courseListSchema,
  );
  return courses.toSorted((a, b) => a.id - b.id);
}

export async function readAttendanceActivities(
  moodle: MoodleClient,
  course: MoodleCourse,
): Promise<Activity[]> {
  const state = await moodle.call(
    'core_courseformat_get_state',
    { courseid: course.id },
    courseStateSchema,
  );
  return state.cm.filter(({ module, uservisible }) => module === 'attendance' && uservisible);
}
