import * as z from 'zod/mini';
import type { Device } from '../types/device';
import { importMemorySchema } from './importMemory';
import { storedValue } from './storedValue';
import type { StoredValue } from './storedValue';

const savedCalendarSchema = z.object({
  sourceId: z.string(),
  name: z.string(),
  isLinked: z.boolean(),
  /** The zone that it was first read in, so that a refresh on a trip abroad moves no class. */
  zone: z.string(),
  importedAt: z.iso.datetime(),
  /** How many of its classes the semester's dates kept out. */
  outsideDates: z.int(),
  memory: importMemorySchema,
});

export type SavedCalendar = z.infer<typeof savedCalendarSchema>;

export function savedCalendars({ storage }: Device): StoredValue<SavedCalendar[]> {
  return storedValue(storage, 'calendars', z.array(savedCalendarSchema));
}

/** Anyone who has the link can read the student's timetable. */
export function calendarLink({ keystore }: Device, sourceId: string): StoredValue<string> {
  return storedValue(keystore, `calendarLink.${sourceId}`, z.string());
}
