import { addDays, weekdayOf } from '@leeway/protocol/dates';
import type { LocalDate } from '@leeway/protocol/dates';
import type { ReactNode } from 'react';
import { DateStepper } from '../../components/DateStepper';
import { TabScreen } from '../../components/TabScreen';
import { Chip } from '../../components/UI/Chip';
import { useToday } from '../../state/clock';
import { formatDate, WEEKDAY_NAMES } from '../../utils/format';
import { DayAgenda } from './components/DayAgenda';
import { ShortcutChip } from './components/ShortcutChip';
import { useShownDay } from './useShownDay';

function titleFor(date: LocalDate, today: LocalDate): string {
  if (date === today) return 'Today';
  return date === addDays(today, -1) ? 'Yesterday' : WEEKDAY_NAMES[weekdayOf(date)];
}

export function TodayScreen(): ReactNode {
  const today = useToday();
  const { date, range, show } = useShownDay();

  return (
    <TabScreen
      title={titleFor(date, today)}
      subtitle={formatDate(date, 'long')}
      scroll={false}
      chips={
        <>
          <DateStepper
            step="day"
            label={formatDate(date, 'short')}
            date={date}
            range={range}
            onChange={show}
          />
          {date === today ? (
            <ShortcutChip />
          ) : (
            <Chip
              icon="today-outline"
              label="Today"
              aria-label="Back to today"
              onPress={() => show(today)}
            />
          )}
        </>
      }
    >
      <DayAgenda key={date} date={date} isToday={date === today} />
    </TabScreen>
  );
}
