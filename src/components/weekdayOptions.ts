import { WEEKDAYS } from '@leeway/protocol/dates';
import type { Weekday } from '@leeway/protocol/dates';
import { shortWeekday } from '../domain/schedule/wording';
import { WEEKDAY_NAMES } from '../utils/format';
import type { ChipOption } from './UI/ChipGroup';

export const WEEKDAY_OPTIONS: ChipOption<Weekday>[] = WEEKDAYS.map((value) => ({
  value,
  label: shortWeekday(value),
  'aria-label': WEEKDAY_NAMES[value],
  sharesRow: true,
}));
