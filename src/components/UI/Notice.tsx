import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS } from '../../constants/theme';
import type { Tone } from '../../constants/theme';
import { usePalette } from '../../hooks/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Inline, Stack } from './Layout';
import { Text } from './Text';

interface Props {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** Buttons that act on it. */
  children?: ReactNode;
}

const ICONS: Partial<Record<Tone, IconName>> = {
  green: 'checkmark-circle',
  amber: 'warning',
  red: 'alert-circle',
};

/** A tinted message within a screen. A red one is announced as an alert. */
export function Notice({
  message,
  title,
  tone = 'primary',
  icon = ICONS[tone] ?? 'information-circle',
  children,
}: Props): ReactNode {
  const { tint } = usePalette();
  useAnnouncement(tone === 'red' ? message : undefined);
  return (
    <Stack style={[styles.notice, { backgroundColor: tint[tone] }]}>
      <Inline gap={10} align="flex-start">
        <Icon name={icon} color={tone} />
        <Stack gap={2} grow role={tone === 'red' ? 'alert' : undefined}>
          {title ? (
            <Text variant="strong" color={tone}>
              {title}
            </Text>
          ) : null}
          <Text variant="detail">{message}</Text>
        </Stack>
      </Inline>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({ notice: { padding: 12, borderRadius: RADIUS.control } });
