import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../../constants/theme';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Stack } from './Layout';
import { Text } from './Text';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, message, children }: Props): ReactNode {
  return (
    <Stack style={styles.state}>
      <IconTile icon={icon} tone={tone} size={72} />
      <Text role="heading" variant="figure" centered>
        {title}
      </Text>
      {message ? (
        <Text color="grey" centered>
          {message}
        </Text>
      ) : null}
      <Stack style={styles.actions}>{children}</Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 320,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 24,
  },
  actions: { alignSelf: 'stretch', marginTop: 8 },
});
