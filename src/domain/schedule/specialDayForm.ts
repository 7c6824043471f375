import { WEEKDAYS } from '@leeway/protocol/dates';
import * as z from 'zod/mini';
import type { Semester, SpecialDay } from '../../types/records';
import { specialDayRules } from './rules';
import type { SpecialDayDetails } from './rules';

type SpecialDayForm = SpecialDayDetails & Pick<SpecialDay, 'followsWeekday'>;

export function specialDayFormRules(
  semester: Semester,
  { isSwap, importedLabel }: { isSwap: boolean; importedLabel?: string },
): z.ZodMiniType<SpecialDayForm, SpecialDayForm> {
  const followsWeekday = isSwap ? z.literal(WEEKDAYS, 'Choose a weekday.') : z.null();
  return z.intersection(specialDayRules(semester, importedLabel), z.object({ followsWeekday }));
}
