import type { ClassKind } from '@leeway/protocol/classes';
import type { Weekday } from '@leeway/protocol/dates';

export interface SampleCourse {
  name: string;
  code: string;
  credits: number;
  /** The student missed every so-manyth class. */
  missesEvery: number;
  classes: [weekdays: Weekday[], start: string, end: string, room: string, kind?: ClassKind][];
}

export const COURSES: SampleCourse[] = [
  {
    name: 'Data Structures',
    code: 'CS201',
    credits: 4,
    missesEvery: 12,
    classes: [
      [[1, 3, 4], '09:00', '10:00', 'LT3'],
      [[2], '14:00', '16:00', 'Lab 2', 'lab'],
    ],
  },
  {
    name: 'Linear Algebra',
    code: 'MA201',
    credits: 4,
    missesEvery: 7,
    classes: [
      [[2, 5], '09:00', '10:00', 'A104'],
      [[3], '12:00', '13:00', 'A110', 'tutorial'],
    ],
  },
  {
    name: 'Physics',
    code: 'PH202',
    credits: 3,
    missesEvery: 3,
    classes: [
      [[1, 2, 4], '10:00', '11:00', 'B12'],
      [[4], '14:00', '16:00', 'Lab 5', 'lab'],
    ],
  },
  {
    name: 'Digital Logic',
    code: 'EC203',
    credits: 3,
    missesEvery: 4,
    classes: [[[3, 5], '10:00', '11:30', 'C204']],
  },
  {
    name: 'Economics',
    code: 'HS204',
    credits: 2,
    missesEvery: 9,
    classes: [[[1, 2, 4], '11:30', '12:30', 'D21']],
  },
];

/** Oldest semester first. */
export const PAST_GRADES: [title: string, credits: string, grade: string][][] = [
  [
    ['Calculus', '4', 'A'],
    ['Programming in C', '4', 'A+'],
    ['Chemistry', '3', 'B'],
    ['English', '2', 'A'],
  ],
  [
    ['Discrete Maths', '4', 'A+'],
    ['Object-Oriented Design', '4', 'O'],
    ['Basic Electronics', '3', 'B+'],
    ['Workshop', '1.5', 'A'],
  ],
];
