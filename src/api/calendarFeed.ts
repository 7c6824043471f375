import { create, isAxiosError } from 'axios';
import { MAX_CALENDAR_BYTES, tooLargeError } from '../domain/calendar/limits';
import { StudentError } from '../utils/errors';

/** Gives the text behind a timetable link. Its errors are for the student, and never hold the link. */
export type CalendarFeed = (link: string) => Promise<string>;

const TIMEOUT_MS = 30_000;

function problemWith(status: number | undefined): string {
  if (status === undefined)
    return 'The link could not be reached. Check it and your connection, then try again.';
  return status >= 500 || status === 429
    ? 'Your university’s timetable is not answering. Try again later.'
    : 'This link does not work, or needs a sign-in. Copy a new subscription link from your timetable.';
}

/** It has a client of its own, so that neither the account's token nor a cookie goes with it. */
export const downloadCalendar: CalendarFeed = async (link) => {
  const tooLarge = new AbortController();
  try {
    const { data } = await create().get<ArrayBuffer>(link, {
      headers: { Accept: 'text/calendar, */*' },
      // As text, iOS would drop everything after one byte that is not UTF-8.
      responseType: 'arraybuffer',
      withCredentials: false,
      timeout: TIMEOUT_MS,
      signal: tooLarge.signal,
      onDownloadProgress({ loaded, total = 0 }) {
        if (Math.max(loaded, total) > MAX_CALENDAR_BYTES) tooLarge.abort();
      },
    });
    return new TextDecoder().decode(data);
  } catch (error) {
    if (tooLarge.signal.aborted) throw tooLargeError();
    throw new StudentError(problemWith(isAxiosError(error) ? error.response?.status : undefined));
  }
};
