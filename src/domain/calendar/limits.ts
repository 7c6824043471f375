import { StudentError } from '../../utils/errors';

const MAX_MEGABYTES = 10;
export const MAX_CALENDAR_BYTES = MAX_MEGABYTES * 1024 * 1024;
export const MAX_CLASSES_PER_RULE = 2_000;
export const MAX_CLASSES = 50_000;

const ADVICE = 'Export only your timetable, or only this semester, and try again.';

export function tooLargeError(): StudentError {
  return new StudentError(`This calendar is larger than ${MAX_MEGABYTES} MB. ${ADVICE}`);
}

export function tooManyClassesError(): StudentError {
  const limit = MAX_CLASSES.toLocaleString('en');
  return new StudentError(`This calendar has more than ${limit} classes. ${ADVICE}`);
}

export function repeatsTooOftenError(title: string): StudentError {
  const limit = MAX_CLASSES_PER_RULE.toLocaleString('en');
  return new StudentError(
    `“${title.slice(0, 60)}” repeats more than ${limit} times. Remove it from the calendar and try again.`,
  );
}
