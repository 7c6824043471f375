import type { CalendarFeed } from '../../api/calendarFeed';
import { splitCalendar } from '../../domain/calendar/ical/file';
import { MAX_CALENDAR_BYTES, tooLargeError } from '../../domain/calendar/limits';
import { hostOf } from '../../domain/calendar/link';
import type { CalendarDraft } from '../../types/calendar';
import type { Device } from '../../types/device';
import { StudentError } from '../../utils/errors';
import type { Shelf } from './shelf';

/** The ways to get a calendar's text. Each refuses what is not a calendar. */
export interface Drafts {
  /** Null if the student backs out of the picker. */
  fromFile: () => Promise<CalendarDraft | null>;
  fromLink: (link: string) => Promise<CalendarDraft>;
  fromSavedLink: (sourceId: string) => Promise<CalendarDraft>;
}

export function createDrafts(device: Device, shelf: Shelf, feed: CalendarFeed): Drafts {
  function draftOf(text: string, origin: string, link: string | null): CalendarDraft {
    const name = splitCalendar(text).header.name || origin;
    return { text, name, link, zone: device.region().timeZone, sourceId: null };
  }

  async function fromLink(link: string): Promise<CalendarDraft> {
    const draft = draftOf(await feed(link), hostOf(link), link);
    for (const { sourceId, zone } of shelf.state.getState().calendars) {
      if ((await shelf.linkOf(sourceId)) === link) return { ...draft, sourceId, zone };
    }
    return draft;
  }

  return {
    fromLink,
    async fromFile() {
      const file = await device.files.pick();
      if (file && file.size > MAX_CALENDAR_BYTES) throw tooLargeError();
      return file && draftOf(await file.text(), file.name, null);
    },
    async fromSavedLink(sourceId) {
      const link = await shelf.linkOf(sourceId);
      if (!link) throw new StudentError('This phone no longer has the link. Paste it again.');
      return fromLink(link);
    },
  };
}
