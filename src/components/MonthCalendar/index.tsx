import { addDays, eachDate, mondayOf, WEEKDAYS } from '@leeway/protocol/dates';
import type { DateRange, LocalDate } from '@leeway/protocol/dates';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TOUCH_TARGET } from '../../constants/theme';
import { inWeekOf, isWithin } from '../../domain/schedule/ranges';
import { useToday } from '../../state/clock';
import { chunk } from '../../utils/collections';
import { shortWeekday } from '../../domain/schedule/wording';
import { formatDate } from '../../utils/format';
import { monthOf } from '../../utils/months';
import { Card } from '../UI/Card';
import { IconButton } from '../UI/IconButton';
import { Inline } from '../UI/Layout';
import { Tag } from '../UI/Tag';
import { Text } from '../UI/Text';
import { DayCell } from './DayCell';
import type { DayLook } from './DayCell';

interface Props {
  /** Any date in the month to show. */
  month: LocalDate;
  onMonthChange: (month: LocalDate) => void;
  /** The student can page through the months that this touches. */
  range: DateRange;
  lookOf: (date: LocalDate) => DayLook | undefined;
  legend: readonly DayLook[];
  selected: DateRange | null;
  canSelect: (date: LocalDate) => boolean;
  onSelect: (date: LocalDate) => void;
}

export function MonthCalendar({
  month,
  onMonthChange,
  range,
  lookOf,
  legend,
  selected,
  canSelect,
  onSelect,
}: Props): ReactNode {
  const today = useToday();
  const shown = monthOf(month);
  const weeks = chunk(eachDate({ from: mondayOf(shown.from), until: inWeekOf(shown.until, 7) }), 7);

  return (
    <Card style={styles.card}>
      <Inline spread style={styles.header}>
        <IconButton
          icon="chevron-back"
          label="Previous month"
          disabled={shown.from <= range.from}
          onPress={() => onMonthChange(addDays(shown.from, -1))}
        />
        <Text role="heading" aria-live="polite" variant="heading" centered>
          {formatDate(month, 'month')}
        </Text>
        <IconButton
          icon="chevron-forward"
          label="Next month"
          disabled={shown.until >= range.until}
          onPress={() => onMonthChange(addDays(shown.until, 1))}
        />
      </Inline>
      <View style={styles.grid}>
        <Inline gap={0} aria-hidden style={styles.weekdays}>
          {WEEKDAYS.map((weekday) => (
            <Text
              key={weekday}
              variant="caption"
              color="grey"
              centered
              maxFontSizeMultiplier={1.4}
              style={styles.column}
            >
              {shortWeekday(weekday)}
            </Text>
          ))}
        </Inline>
        {weeks.map((week) => (
          <Inline key={week[0]} gap={0} align="stretch">
            {week.map((date) => (
              <View key={date} style={styles.column}>
                {isWithin(date, shown) && (
                  <DayCell
                    date={date}
                    look={lookOf(date)}
                    isToday={date === today}
                    isSelected={selected !== null && isWithin(date, selected)}
                    onSelect={canSelect(date) ? onSelect : undefined}
                  />
                )}
              </View>
            ))}
          </Inline>
        ))}
      </View>
      <Inline wrap gap={6} aria-hidden style={styles.legend}>
        {legend.map((look) => (
          <Tag key={look.label} {...look} />
        ))}
      </Inline>
    </Card>
  );
}

// On the narrowest phones the card reaches into the gutter, so that each day stays a full target.
const WEEK_WIDTH = { minWidth: TOUCH_TARGET * 7, alignSelf: 'center' } as const;

const styles = StyleSheet.create({
  card: { ...WEEK_WIDTH, width: '100%', paddingHorizontal: 0, paddingTop: 6, gap: 6 },
  header: { paddingHorizontal: 6 },
  grid: { ...WEEK_WIDTH, width: '94%', maxWidth: 420 },
  weekdays: { marginBottom: 6 },
  column: { flex: 1 },
  legend: { justifyContent: 'center', paddingHorizontal: 12, marginTop: 4 },
});
