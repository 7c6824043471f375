import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { useSingleFlight } from '../../hooks/useSingleFlight';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  /** If it returns a promise, taps do nothing until that settles. */
  onPress: () => unknown;
}

/** The base of everything that can be tapped. */
export function Touchable({
  style,
  onPress,
  role = 'button',
  ...props
}: TouchableProps): ReactNode {
  const { run } = useSingleFlight(onPress);
  return (
    <Pressable
      role={role}
      onPress={run}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 }, disabled: { opacity: 0.4 } });
