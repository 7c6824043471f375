import type { LocalDate } from '@leeway/protocol/dates';
import { memo } from 'react';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Inline } from '../../../components/UI/Layout';
import type { Week } from '../../../domain/schedule/week';
import type { Subject } from '../../../types/records';
import { indexById } from '../../../utils/collections';
import { gridScale } from '../gridScale';
import { DayColumn } from './DayColumn';
import { DayHeading } from './DayHeading';
import { HourAxis } from './HourAxis';

interface Props {
  week: Week;
  subjects: readonly Subject[];
  today: LocalDate;
}

export const WeekGrid = memo(function WeekGrid({ week, subjects, today }: Props): ReactNode {
  const { fontScale } = useWindowDimensions();
  const scale = gridScale(week, Math.max(fontScale, 1));
  const subjectsById = indexById(subjects);

  return (
    <ScrollView horizontal bounces={false} style={styles.frame} contentContainerStyle={styles.wide}>
      <View style={[styles.wide, { width: scale.minWidth }]}>
        <Inline gap={0} align="stretch" style={{ paddingLeft: scale.axisWidth }}>
          {week.days.map((day) => (
            <DayHeading
              key={day.date}
              day={day}
              isToday={day.date === today}
              style={scale.columnOf(day)}
            />
          ))}
        </Inline>
        <ScrollView style={styles.frame} contentContainerStyle={styles.hours}>
          <HourAxis hours={week.hours} scale={scale} />
          {week.days.map((day) => (
            <DayColumn
              key={day.date}
              day={day}
              hours={week.hours}
              subjectsById={subjectsById}
              scale={scale}
              isToday={day.date === today}
            />
          ))}
        </ScrollView>
      </View>
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  frame: { flex: 1 },
  wide: { flexGrow: 1 },
  hours: { flexDirection: 'row', paddingTop: 8, paddingBottom: 16 },
});
