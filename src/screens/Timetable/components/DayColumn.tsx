import { weekdayOf } from '@leeway/protocol/dates';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { freeStartIn } from '../../../domain/schedule/week';
import type { WeekDay } from '../../../domain/schedule/week';
import { makeStyles } from '../../../hooks/theme';
import { useFormatTime } from '../../../hooks/useFormatTime';
import type { Subject } from '../../../types/records';
import { WEEKDAY_NAMES } from '../../../utils/format';
import type { GridScale } from '../gridScale';
import { ClassBlock } from './ClassBlock';
import { NowLine } from './NowLine';

interface Props {
  day: WeekDay;
  hours: number[];
  subjectsById: ReadonlyMap<string, Subject>;
  scale: GridScale;
  isToday: boolean;
}

export function DayColumn({ day, hours, subjectsById, scale, isToday }: Props): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const formatTime = useFormatTime();
  const { date, classes, special, isInSemester } = day;
  const weekday = WEEKDAY_NAMES[weekdayOf(date)];
  const isOff = !isInSemester || special?.followsWeekday === null;

  return (
    <View
      style={[styles.column, isToday && styles.today, isOff && styles.off, scale.columnOf(day)]}
    >
      {classes.map((placed) => {
        const subject = subjectsById.get(placed.item.subjectId);
        return (
          subject && (
            <ClassBlock key={placed.item.key} {...placed} subject={subject} scale={scale} />
          )
        );
      })}
      {hours.map((hour) => {
        const start = freeStartIn(day, hour);
        const cell = [styles.cell, { height: scale.hourHeight }];
        return start ? (
          <Pressable
            key={hour}
            role="button"
            aria-label={`Add a slot on ${weekday} at ${formatTime(start)}`}
            onPress={() => navigation.navigate('SlotEditor', { date, prefill: { start } })}
            style={({ pressed }) => [cell, pressed && styles.pressed]}
          />
        ) : (
          <View key={hour} style={cell} />
        );
      })}
      {isToday && <NowLine scale={scale} />}
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  column: { borderLeftWidth: StyleSheet.hairlineWidth, borderColor: palette.border },
  today: { backgroundColor: palette.surface },
  off: { backgroundColor: palette.tint.grey },
  cell: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: palette.border },
  pressed: { backgroundColor: palette.tint.primary },
}));
