import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../../constants/theme';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Inline, Stack } from './Layout';
import { Text } from './Text';

interface Props {
  title: string;
  icon?: IconName;
  tone?: Tone;
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, icon, tone = 'primary', action, children }: Props): ReactNode {
  return (
    <Stack gap={10} style={styles.section}>
      <Inline>
        {icon && <Icon name={icon} size={18} color={tone} />}
        <Text role="heading" variant="overline" style={styles.title}>
          {title}
        </Text>
        {action}
      </Inline>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({ section: { marginTop: 8 }, title: { flex: 1 } });
