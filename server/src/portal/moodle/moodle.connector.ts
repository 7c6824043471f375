import type { Connector } from '../connector.js';
import { readCourseEvents } from './calendar.js';
import { classesOfCourse } from './course-classes.js';
import { readCoursesInProgress } from './courses.js';
import { MoodleClient, PREFERENCES_PATH } from './moodle.client.js';
import { readRegisters } from './registers.js';

/** Moodle 4 and 5, with the attendance plugin. */
export const moodleConnector: Connector = {
  signInPath: PREFERENCES_PATH,
  cookiePrefix: 'MoodleSession',

  async readCourses(visit) {
    const moodle = await MoodleClient.open(visit);
    const courses = await readCoursesInProgress(moodle);
    const [registers, events] = await Promise.all([
      readRegisters(moodle, courses),
      readCourseEvents(moodle, courses),
    ]);

    return courses.map(({ id, fullname, shortname }) => {
      const ownRegisters = registers.filter(({ course }) => course.id === id);
      const ownEvents = events.filter(({ courseId }) => courseId === id);
      return {
        ref: String(id),
        name: fullname,
        code: shortname || null,
        registers: ownRegisters.map(({ activity }) => activity.id),
        classes: classesOfCourse(ownRegisters, ownEvents),
      };
    });
  },
};
