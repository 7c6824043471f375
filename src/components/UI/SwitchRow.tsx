import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { RADIUS } from '../../constants/theme';
import { makeStyles } from '../../hooks/theme';
import { Row } from './Row';
import type { RowProps } from './Row';

interface Props extends Pick<RowProps, 'title' | 'detail' | 'icon' | 'tone' | 'disabled'> {
  value: boolean;
  onChange: (value: boolean) => unknown;
}

/** The whole row is the switch, for thumbs and for screen readers. */
export function SwitchRow({ value, onChange, ...row }: Props): ReactNode {
  const styles = useStyles();
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? 20 : 0, { duration: 150 }) }],
  }));
  const track = (
    <View style={[styles.track, value && styles.on]}>
      <Animated.View style={[styles.thumb, slide]} />
    </View>
  );
  return (
    <Row
      {...row}
      role="switch"
      aria-checked={value}
      trailing={track}
      onPress={() => onChange(!value)}
    />
  );
}

const useStyles = makeStyles((palette) => ({
  track: { width: 48, padding: 3, borderRadius: RADIUS.pill, backgroundColor: palette.fill.grey },
  on: { backgroundColor: palette.primary },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.pill, backgroundColor: palette.onTone },
}));
