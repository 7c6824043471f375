import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../../constants/theme';
import { Icon } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label?: string;
  initiallyOpen?: boolean;
  /** Opens it, as when a field inside has an error. */
  forceOpen?: boolean;
  children: ReactNode;
}

/** Keeps the options that few students need out of the way. */
export function Disclosure({
  label = 'More',
  initiallyOpen = false,
  forceOpen,
  children,
}: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(initiallyOpen);
  if (forceOpen && !isOpen) setIsOpen(true);
  return (
    <Stack gap={4}>
      <Touchable aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)} style={styles.toggle}>
        <Text variant="strong" color="primary">
          {label}
        </Text>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} color="primary" />
      </Touchable>
      {isOpen && <Stack gap={16}>{children}</Stack>}
    </Stack>
  );
}

const styles = StyleSheet.create({
  toggle: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: 6 },
});
