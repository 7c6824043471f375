import type { LocalTime } from '@leeway/protocol/dates';
import { useCallback } from 'react';
import { useClockStore } from '../state/clock';
import { formatTime } from '../utils/format';

/** Writes times in the phone's 12 or 24 hour habit. */
export function useFormatTime(): (time: LocalTime) => string {
  const uses24HourClock = useClockStore((state) => state.uses24HourClock);
  return useCallback((time) => formatTime(time, uses24HourClock), [uses24HourClock]);
}
