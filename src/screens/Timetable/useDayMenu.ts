import { useNavigation } from '@react-navigation/native';
import type { WeekDay } from '../../domain/schedule/week';
import { specialDayText } from '../../domain/schedule/wording';
import { useDialogs } from '../../state/dialog';
import { formatDate } from '../../utils/format';

/** Gives a function that asks what is different about a day, and opens the editor for it. */
export function useDayMenu({ date, special }: WeekDay): () => Promise<void> {
  const navigation = useNavigation();
  const { choose } = useDialogs();
  const prefill = { from: date };

  return async () => {
    const extra = {
      label: 'Add an extra class',
      value: () => navigation.navigate('SlotEditor', { prefill: { date } }),
    };
    const holiday = {
      label: 'Make it a holiday',
      value: () => navigation.navigate('SpecialDayEditor', { prefill }),
    };
    const swap = {
      label: 'Follow another day’s timetable',
      value: () => navigation.navigate('SpecialDayEditor', { prefill, isSwap: true }),
    };
    const edit = special && {
      label: special.followsWeekday ? 'Edit swapped day' : 'Edit holiday',
      detail: specialDayText(special),
      value: () => navigation.navigate('SpecialDayEditor', { specialDayId: special.id }),
    };
    const options = edit ? [extra, edit] : [extra, holiday, swap];
    const open = await choose({ title: formatDate(date, 'long'), options });
    open?.();
  };
}
