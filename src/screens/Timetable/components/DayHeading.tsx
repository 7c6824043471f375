import { weekdayOf } from '@leeway/protocol/dates';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ViewStyle } from 'react-native';
import { specialDayLook } from '../../../components/specialDayLook';
import { Text } from '../../../components/UI/Text';
import { Touchable } from '../../../components/UI/Touchable';
import { RADIUS } from '../../../constants/theme';
import type { WeekDay } from '../../../domain/schedule/week';
import { shortWeekday, specialDayText } from '../../../domain/schedule/wording';
import { makeStyles } from '../../../hooks/theme';
import { formatDate } from '../../../utils/format';
import { useDayMenu } from '../useDayMenu';

interface Props {
  day: WeekDay;
  isToday: boolean;
  style: ViewStyle;
}

export function DayHeading({ day, isToday, style }: Props): ReactNode {
  const styles = useStyles();
  const openMenu = useDayMenu(day);
  const { date, special, isInSemester } = day;
  const label = [formatDate(date, 'long'), isToday && 'today', special && specialDayText(special)];

  return (
    <Touchable
      aria-label={label.filter(Boolean).join(', ')}
      disabled={!isInSemester}
      onPress={openMenu}
      style={[styles.heading, style]}
    >
      <Text variant="caption" color={isToday ? 'primary' : 'grey'}>
        {shortWeekday(weekdayOf(date))}
      </Text>
      <View style={[styles.number, isToday && styles.today]}>
        <Text variant="strong" color={isToday ? 'onTone' : 'text'} centered>
          {Number(date.slice(8))}
        </Text>
      </View>
      {special && (
        <Text variant="caption" color={specialDayLook(special).tone} style={styles.special}>
          {special.followsWeekday ? `As ${shortWeekday(special.followsWeekday)}` : 'Holiday'}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles((palette) => ({
  heading: { alignItems: 'center', gap: 2, paddingTop: 6 },
  number: {
    minWidth: 28,
    minHeight: 28,
    paddingHorizontal: 4,
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  today: { backgroundColor: palette.primary },
  special: { fontSize: 11 },
}));
