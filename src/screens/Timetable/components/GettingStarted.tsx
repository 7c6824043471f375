import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Notice } from '../../../components/UI/Notice';
import { GUTTER } from '../../../constants/theme';

/** The ways to fill an empty timetable. */
export function GettingStarted(): ReactNode {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.panel}
      contentContainerStyle={styles.content}
    >
      <Notice
        icon="grid-outline"
        title="Build your week"
        message="Tap an empty cell to add a slot on that day and hour."
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, maxHeight: '55%' },
  content: { paddingHorizontal: GUTTER, paddingVertical: 10 },
});
