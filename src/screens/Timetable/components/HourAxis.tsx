import { timeOfMinutes } from '@leeway/protocol/dates';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/UI/Text';
import { useFormatTime } from '../../../hooks/useFormatTime';
import type { GridScale } from '../gridScale';

/** Hidden from screen readers, since each cell and block says its own time. */
export function HourAxis({ hours, scale }: { hours: number[]; scale: GridScale }): ReactNode {
  const formatTime = useFormatTime();
  return (
    <View aria-hidden style={{ width: scale.axisWidth }}>
      {hours.map((hour) => (
        <Text
          key={hour}
          variant="caption"
          color="grey"
          centered
          style={[styles.hour, { height: scale.hourHeight }]}
        >
          {formatTime(timeOfMinutes(hour * 60))
            .replace(':00', '')
            .replace(' ', '\n')}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ hour: { top: -6, fontSize: 11, lineHeight: 12 } });
