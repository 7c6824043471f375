import type { DatedClass } from '@leeway/protocol/slotBuilder';
import type { PortalVisit } from './portal-visit.js';

export interface Mark {
  /** Built with `markRef`, and the same in every import. */
  ref: string;
  word: string;
  points: number;
}

/** Points are whole numbers, on any scale that is the same throughout a course. */
export interface CourseClass extends Omit<DatedClass, 'subjectRef'> {
  /** Null where the portal does not say. */
  maxPoints: number | null;
  mark: Mark | null;
}

export interface Course {
  ref: string;
  name: string;
  code: string | null;
  /** The attendance registers that were read. */
  registers: string[];
  classes: CourseClass[];
}

/** How to read one kind of portal. */
export interface Connector {
  /** A page that leads to the login and back. */
  signInPath: string;
  cookiePrefix: string;
  /** The student's courses in progress. It throws a `PortalFailure` rather than give a part. */
  readCourses: (visit: PortalVisit) => Promise<Course[]>;
}
