import { useNow } from '../state/clock';
import { formatAge } from '../utils/format';
import { instantOf } from '../utils/moment';

/** It keeps up with the clock. */
export function useAge(isoInstant: string): string {
  return formatAge(Math.ceil((instantOf(useNow()).getTime() - Date.parse(isoInstant)) / 60_000));
}
