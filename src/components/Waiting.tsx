import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { usePalette } from '../hooks/theme';
import { Stack } from './UI/Layout';
import { Text } from './UI/Text';

export function Waiting({ message }: { message: string }): ReactNode {
  return (
    <Stack gap={16} style={styles.middle}>
      <ActivityIndicator size="large" color={usePalette().primary} aria-label={message} />
      <Text color="grey" centered aria-hidden>
        {message}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ middle: { flexGrow: 1, justifyContent: 'center' } });
