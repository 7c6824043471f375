import type { LocalDate } from '@leeway/protocol/dates';
import type { EditScope } from '../../domain/schedule/editScope';
import type { Option } from '../../state/dialog';
import { formatDate } from '../../utils/format';

/** `aboutAll` says what becomes of the past when every class is chosen. */
export function scopeOptions(
  scopes: readonly EditScope[],
  date: LocalDate,
  aboutAll: string,
): Option<EditScope>[] {
  const day = formatDate(date, 'withWeekday');
  const wording = {
    this: { label: 'This class only', detail: day },
    onward: { label: 'From this date on', detail: `Classes before ${day} stay as they are` },
    all: { label: 'All classes', detail: aboutAll },
  };
  return scopes.map((value) => ({ value, ...wording[value] }));
}
