import type { DateRange } from '@leeway/protocol/dates';
import { offerOf } from '../../domain/calendar/offer';
import type { CalendarOffer } from '../../domain/calendar/offer';
import { readingCalendar } from '../../domain/calendar/read';
import { parseShared } from '../../domain/calendar/shared';
import { stretchOverTerms } from '../../domain/calendar/terms';
import { finishInSlices } from '../../utils/work';

export interface CalendarReading {
  /** Null when the calendar has no class in or around the semester. */
  offer: CalendarOffer | null;
  terms: DateRange[];
  homeZone: string | null;
}

/** Reads what a calendar holds for a semester, without holding up the screen. */
export async function readForSemester(
  text: string,
  { zone, ...semester }: DateRange & { zone: string },
  onProgress?: (done: number) => void,
): Promise<CalendarReading> {
  const rangeFor = (terms: DateRange[]): DateRange => stretchOverTerms(semester, terms);
  const contents = await finishInSlices(readingCalendar(text, zone, rangeFor), onProgress);
  const { classes, terms, homeZone, extras } = contents;
  const shared = parseShared(extras);
  return {
    offer: classes.length > 0 ? offerOf(contents, { ...rangeFor(terms), zone }) : null,
    terms: shared ? [{ from: shared.from, until: shared.until }] : terms,
    homeZone,
  };
}
