import type { LocalDate } from '@leeway/protocol/dates';
import type { Unsubscribe } from '../types/device';
import type { Moment } from '../types/timetable';
import { momentOf } from '../utils/moment';
import { defineStore } from './defineStore';

const MINUTE_MS = 60_000;

interface ClockState {
  now: Moment;
  uses24HourClock: boolean;
  /** Keeps `now` true: on each minute, and on return from the background. */
  run: () => Unsubscribe;
}

export const useClockStore = defineStore<ClockState>(({ device }) => (set, get) => ({
  now: momentOf(device.clock.now()),
  uses24HourClock: device.region().uses24HourClock,

  run() {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const tick = (): void => {
      const instant = device.clock.now();
      const now = momentOf(instant);
      if (now.time !== get().now.time || now.date !== get().now.date) set({ now });
      clearTimeout(timer);
      timer = setTimeout(tick, MINUTE_MS - (instant.getTime() % MINUTE_MS));
    };
    tick();
    const stopListening = device.lifecycle.onResume(() => {
      set({ uses24HourClock: device.region().uses24HourClock });
      tick();
    });
    return () => {
      clearTimeout(timer);
      stopListening();
    };
  },
}));

/** Renders again every minute. */
export function useNow(): Moment {
  return useClockStore((state) => state.now);
}

/** Renders again only at midnight. */
export function useToday(): LocalDate {
  return useClockStore((state) => state.now.date);
}
