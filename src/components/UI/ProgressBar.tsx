import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import type { Tone } from '../../constants/theme';
import { makeStyles, usePalette } from '../../hooks/theme';

interface Props {
  /** From 0 to 100. */
  percent: number;
  tone?: Tone;
  /** Draws a tick at this percentage. */
  tickAt?: number;
  /** Without one, the bar only repeats a figure beside it, and screen readers skip it. */
  label?: string;
}

export function ProgressBar({ percent, tone = 'primary', tickAt, label }: Props): ReactNode {
  const styles = useStyles();
  const { fill } = usePalette();
  const width = useAnimatedStyle(() => ({ width: withTiming(`${percent}%` as const) }));
  const meaning =
    label &&
    ({
      accessible: true,
      role: 'progressbar',
      'aria-label': label,
      'aria-valuemin': 0,
      'aria-valuemax': 100,
      'aria-valuenow': Math.round(percent),
    } as const);
  return (
    <View style={styles.track} {...meaning}>
      <Animated.View style={[styles.bar, { backgroundColor: fill[tone] }, width]} />
      {tickAt !== undefined && <View style={[styles.tick, { left: `${tickAt}%` }]} />}
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  track: { height: 6, borderRadius: 3, backgroundColor: palette.border },
  bar: { height: 6, borderRadius: 3 },
  tick: {
    position: 'absolute',
    top: -3,
    width: 2,
    height: 12,
    marginLeft: -1,
    borderRadius: 1,
    backgroundColor: palette.text,
  },
}));
