import type { SpecialDay } from '../types/records';
import type { Look } from './Marking/looks';

export function specialDayLook({ followsWeekday }: SpecialDay): Look {
  return followsWeekday
    ? { icon: 'swap-horizontal', tone: 'secondary' }
    : { icon: 'sunny-outline', tone: 'amber' };
}
