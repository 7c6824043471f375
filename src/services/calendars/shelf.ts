import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';
import { calendarLink, savedCalendars } from '../../kv/calendars';
import type { SavedCalendar } from '../../kv/calendars';
import type { Device } from '../../types/device';

export interface ShelfState {
  calendars: SavedCalendar[];
  /** Why a calendar's last refresh failed, by its `sourceId`. */
  problems: Partial<Record<string, string>>;
}

/** The calendars that were imported on this phone, and their links. */
export interface Shelf {
  state: StoreApi<ShelfState>;
  load: () => Promise<void>;
  find: (sourceId: string) => SavedCalendar | undefined;
  linkOf: (sourceId: string) => Promise<string | null>;
  keep: (calendar: SavedCalendar, link?: string | null) => Promise<void>;
  drop: (sourceId: string) => Promise<void>;
  setProblem: (sourceId: string, problem?: string) => void;
}

export function createShelf(device: Device): Shelf {
  const stored = savedCalendars(device);
  const state = createStore<ShelfState>(() => ({ calendars: [], problems: {} }));

  const setProblem: Shelf['setProblem'] = (sourceId, problem) =>
    state.setState(({ problems }) => ({ problems: { ...problems, [sourceId]: problem } }));

  async function replace(sourceId: string, replacement: SavedCalendar[]): Promise<void> {
    const others = state.getState().calendars.filter((other) => other.sourceId !== sourceId);
    const calendars = [...others, ...replacement].sort((a, b) => a.name.localeCompare(b.name));
    await stored.write(calendars);
    state.setState({ calendars });
    setProblem(sourceId);
  }

  return {
    state,
    setProblem,
    load: async () => state.setState({ calendars: (await stored.read()) ?? [] }),
    find: (sourceId) => state.getState().calendars.find((one) => one.sourceId === sourceId),
    linkOf: (sourceId) => calendarLink(device, sourceId).read(),
    // The keystore cannot be listed, so a link is there only while its calendar is on the list.
    async keep(calendar, link) {
      await replace(calendar.sourceId, [calendar]);
      if (link) await calendarLink(device, calendar.sourceId).write(link);
    },
    async drop(sourceId) {
      await calendarLink(device, sourceId).clear();
      await replace(sourceId, []);
    },
  };
}
