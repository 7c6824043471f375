import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../../components/UI/Chip';
import { Inline } from '../../../components/UI/Layout';
import { Notice } from '../../../components/UI/Notice';
import { GUTTER } from '../../../constants/theme';
import { useAssistantStore } from '../../../state/assistant';

/** The ways to fill an empty timetable. */
export function GettingStarted(): ReactNode {
  const navigation = useNavigation();
  const openAssistant = useAssistantStore((state) => state.open);
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.panel}
      contentContainerStyle={styles.content}
    >
      <Notice
        icon="grid-outline"
        title="Build your week"
        message="Tap an empty cell to add a slot, or bring in the whole week at once."
      >
        <Inline wrap>
          <Chip
            icon="sparkles-outline"
            label="Paste it"
            aria-label="Paste a timetable"
            onPress={() => openAssistant('Timetable')}
          />
          <Chip
            icon="download-outline"
            label="Import"
            aria-label="Import a calendar"
            onPress={() => navigation.navigate('CalendarImport')}
          />
        </Inline>
      </Notice>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, maxHeight: '55%' },
  content: { paddingHorizontal: GUTTER, paddingVertical: 10 },
});
