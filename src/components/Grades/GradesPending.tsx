import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { usePalette } from '../../hooks/theme';
import { useGradesStore } from '../../state/grades';
import { Button } from '../UI/Button';
import { EmptyState } from '../UI/EmptyState';

/** What a screen shows until the grade rows have been read. */
export function GradesPending(): ReactNode {
  const { primary } = usePalette();
  const hasFailed = useGradesStore((state) => state.hasFailed);
  const load = useGradesStore((state) => state.load);
  if (!hasFailed) {
    return (
      <ActivityIndicator aria-label="Loading your grades" color={primary} style={styles.fill} />
    );
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="red"
      title="Your grades could not be read"
      message="Nothing has been changed."
    >
      <Button label="Try again" onPress={load} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
