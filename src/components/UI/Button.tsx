import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { DASHED, RADIUS, TOUCH_TARGET } from '../../constants/theme';
import type { Tone } from '../../constants/theme';
import { usePalette } from '../../hooks/theme';
import { useSingleFlight } from '../../hooks/useSingleFlight';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  label: string;
  icon?: IconName;
  /** Filled for a screen's one main action, dashed for the others, plain for the least. */
  variant?: 'filled' | 'dashed' | 'plain';
  tone?: Tone;
  /** It is also busy while a promise from `onPress` is pending. */
  busy?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'filled',
  tone = 'primary',
  busy = false,
  onPress,
  style,
  ...props
}: Props): ReactNode {
  const palette = usePalette();
  const press = useSingleFlight(() => !busy && onPress());
  const isBusy = busy || press.isBusy;
  const ink = variant === 'filled' ? 'onTone' : tone;
  const look = {
    filled: { backgroundColor: palette[tone] },
    dashed: { ...DASHED, borderColor: palette[tone] },
    plain: styles.plain,
  }[variant];

  return (
    <Touchable
      aria-busy={isBusy}
      onPress={press.run}
      style={[styles.button, look, style]}
      {...props}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={palette[ink]} />
      ) : (
        icon && <Icon name={icon} color={ink} />
      )}
      <Text variant="strong" color={ink} centered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADIUS.control,
    maxWidth: '100%',
  },
  plain: { minHeight: TOUCH_TARGET, paddingHorizontal: 8 },
});
