import type { DateRange } from '@leeway/protocol/dates';
import { offerOf } from '../../domain/calendar/offer';
import type { CalendarOffer } from '../../domain/calendar/offer';
import { readingCalendar } from '../../domain/calendar/read';
import { parseShared } from '../../domain/calendar/shared';
import { stretchOverTerms } from '../../domain/calendar/terms';
import { clocksDiffer } from '../../domain/calendar/zones';
import { finishInSlices } from '../../utils/work';

export interface CalendarReading {
  offer: CalendarOffer;
  terms: DateRange[];
  zone: string;
  /** The calendar's own zone, if its clocks differ from those that it was read by. */
  otherZone: string | null;
}

/** Reads what a calendar holds for a semester, without holding up the screen. */
export async function readForSemester(
  text: string,
  { zone, ...semester }: DateRange & { zone: string },
  onProgress?: (done: number) => void,
): Promise<CalendarReading> {
  const rangeFor = (terms: DateRange[]): DateRange => stretchOverTerms(semester, terms);
  const contents = await finishInSlices(readingCalendar(text, zone, rangeFor), onProgress);
  const { terms, homeZone, extras } = contents;
  const shared = parseShared(extras);
  return {
    offer: offerOf(contents, { ...rangeFor(terms), zone }),
    terms: shared ? [{ from: shared.from, until: shared.until }] : terms,
    zone,
    otherZone: homeZone && clocksDiffer(homeZone, zone, semester) ? homeZone : null,
  };
}
