import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { useNow } from '../state/clock';
import { instantOf, momentOf } from '../utils/moment';

/** "just now", "3 hours ago". It keeps up with the clock. */
export function useAge(isoInstant: string): string {
  const now = instantOf(useNow());
  const then = instantOf(momentOf(new Date(isoInstant)));
  return then < now
    ? formatDistanceStrict(then, now, { addSuffix: true, roundingMethod: 'floor' })
    : 'just now';
}
