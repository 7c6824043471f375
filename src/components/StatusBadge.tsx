import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../constants/theme';
import type { AttendanceStatus } from '../domain/attendance/forecast';
import type { Figure } from '../domain/attendance/standing';
import { statusText } from '../domain/attendance/wording';
import { usePalette } from '../hooks/theme';
import { Icon } from './UI/Icon';
import type { IconName } from './UI/Icon';

export const STATUS_ICONS: Record<AttendanceStatus, IconName> = {
  green: 'checkmark-circle',
  amber: 'warning',
  red: 'alert-circle',
  grey: 'remove-circle',
};

export function StatusBadge({ figure, size = 36 }: { figure: Figure; size?: number }): ReactNode {
  const { status } = figure.forecast;
  const backgroundColor = usePalette().tint[status];
  return (
    <View
      accessible
      role="img"
      aria-label={statusText(figure)}
      style={[styles.badge, { width: size, height: size, backgroundColor }]}
    >
      <Icon name={STATUS_ICONS[status]} size={size * 0.62} color={status} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
});
