import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Icon } from '../components/UI/Icon';
import type { IconName } from '../components/UI/Icon';
import { Text } from '../components/UI/Text';
import { Touchable } from '../components/UI/Touchable';
import { DASHED, RADIUS } from '../constants/theme';
import { makeStyles } from '../hooks/theme';
import type { TabName } from '../types/navigation';

const ICONS: Record<TabName, Record<'active' | 'idle', IconName>> = {
  Today: { active: 'today', idle: 'today-outline' },
  Timetable: { active: 'grid', idle: 'grid-outline' },
  Attendance: { active: 'pie-chart', idle: 'pie-chart-outline' },
  Grades: { active: 'school', idle: 'school-outline' },
  Settings: { active: 'settings', idle: 'settings-outline' },
};
const OPENING = { duration: 200 };
const LABEL_WIDTH = 96;

interface Props {
  name: TabName;
  isActive: boolean;
  onPress: () => void;
}

export function TabPill({ name, isActive, onPress }: Props): ReactNode {
  const styles = useStyles();
  const fade = useAnimatedStyle(() => ({ opacity: withTiming(isActive ? 1 : 0, OPENING) }));
  const widen = useAnimatedStyle(() => ({
    maxWidth: withTiming(isActive ? LABEL_WIDTH : 0, OPENING),
  }));

  return (
    <Touchable
      role="tab"
      aria-label={name}
      aria-selected={isActive}
      onPress={onPress}
      style={styles.tab}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.outline, fade]} />
      <Icon
        name={ICONS[name][isActive ? 'active' : 'idle']}
        size={22}
        color={isActive ? 'primary' : 'grey'}
      />
      <Animated.View style={[styles.window, widen]}>
        {isActive && (
          <Text
            variant="label"
            color="primary"
            numberOfLines={1}
            ellipsizeMode="clip"
            maxFontSizeMultiplier={1.1}
            style={styles.label}
          >
            {name}
          </Text>
        )}
      </Animated.View>
    </Touchable>
  );
}

const useStyles = makeStyles((palette) => ({
  tab: { height: 46, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 11 },
  outline: { ...DASHED, borderColor: palette.primary, borderRadius: RADIUS.pill },
  window: { overflow: 'hidden' },
  label: { marginLeft: 7, marginRight: 3 },
}));
