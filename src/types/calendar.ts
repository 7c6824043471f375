import type { DateRange, LocalDate, LocalTime } from '@leeway/protocol/dates';

/** What an event says of itself, apart from when it is. */
export interface EventText {
  title: string;
  room: string;
  description: string;
  categories: string;
}

export interface CalendarClass extends EventText {
  date: LocalDate;
  start: LocalTime;
  end: LocalTime;
}

export type AllDayEvent = EventText & DateRange;

export type LeftOutReason =
  'cancelled' | 'outsideDates' | 'superseded' | 'deadline' | 'unreadable' | 'allDayWithClasses';

export interface LeftOut {
  reason: LeftOutReason;
  count: number;
}

export interface CalendarHeader {
  name: string;
  /** The time zone that the file names as its own, if that is a place's. */
  homeZone: string | null;
  /** What Leeway's own export adds for Leeway to read. Empty in any other file. */
  extras: string;
}

export interface CalendarContents extends CalendarHeader {
  /** In time order, on the student's own clock. */
  classes: CalendarClass[];
  allDay: AllDayEvent[];
  leftOut: LeftOut[];
  /** The stretches of teaching in the whole file, whichever dates were read. */
  terms: DateRange[];
}

/** A calendar that was picked or downloaded, and is not imported yet. */
export interface CalendarDraft {
  text: string;
  name: string;
  link: string | null;
  /** The zone to read it in, unless the student chooses another. */
  zone: string;
  /** Set when this link was imported before. */
  sourceId: string | null;
}
