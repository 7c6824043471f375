import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS } from '../../constants/theme';
import type { Tone } from '../../constants/theme';
import { usePalette } from '../../hooks/theme';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Inline } from './Layout';
import { Text } from './Text';

interface Props {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

/** A small label that cannot be tapped. */
export function Tag({ label, icon, tone = 'grey' }: Props): ReactNode {
  const { tint } = usePalette();
  return (
    <Inline gap={4} style={[styles.tag, { backgroundColor: tint[tone] }]}>
      {icon && <Icon name={icon} size={13} color={tone} />}
      <Text variant="caption" color={tone} style={styles.label}>
        {label}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  tag: { maxWidth: '100%', paddingHorizontal: 9, paddingVertical: 4, borderRadius: RADIUS.control },
  label: { fontWeight: '600' },
});
