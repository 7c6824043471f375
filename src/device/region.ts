import { getCalendars, getLocales } from 'expo-localization';
import type { Region } from '../types/device';

export function readRegion(): Region {
  const [{ timeZone, uses24hourClock }] = getCalendars();
  return {
    locale: getLocales()[0].languageTag,
    timeZone: timeZone ?? 'UTC',
    uses24HourClock: uses24hourClock ?? true,
  };
}
