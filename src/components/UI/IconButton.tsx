import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, TOUCH_TARGET } from '../../constants/theme';
import type { Tone } from '../../constants/theme';
import { usePalette } from '../../hooks/theme';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Touchable } from './Touchable';
import type { TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  icon: IconName;
  label: string;
  /** Gives it a tinted round ground. */
  tone?: Tone;
}

export function IconButton({ icon, label, tone, style, ...props }: Props): ReactNode {
  const { tint } = usePalette();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, tone && { backgroundColor: tint[tone] }, style]}
      {...props}
    >
      <Icon name={icon} size={22} color={tone ?? 'text'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
