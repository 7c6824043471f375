import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { Screen } from '../../components/UI/Screen';
import { Section } from '../../components/UI/Section';
import { Text } from '../../components/UI/Text';
import { useCalendarStore } from '../../state/calendars';
import type { CalendarDraft } from '../../types/calendar';
import type { ScreenProps } from '../../types/navigation';
import { FileChoice } from './components/FileChoice';
import { LinkForm } from './components/LinkForm';
import { SavedCalendarCard } from './components/SavedCalendarCard';

export function CalendarImportScreen({ navigation }: ScreenProps<'CalendarImport'>): ReactNode {
  const { calendars, setDraft } = useCalendarStore((state) => state);
  useEffect(() => () => setDraft(null), [setDraft]);

  function preview(draft: CalendarDraft): void {
    // The student may have left while a link was downloading.
    if (!navigation.isFocused()) return;
    setDraft(draft);
    navigation.navigate('CalendarPreview');
  }

  return (
    <Screen title="Import a calendar" subtitle="Your timetable, without typing">
      {calendars.length > 0 && (
        <Section title="Imported" icon="checkmark-circle" tone="green">
          {calendars.map((calendar) => (
            <SavedCalendarCard key={calendar.sourceId} calendar={calendar} onDraft={preview} />
          ))}
        </Section>
      )}
      <Section title="From a file" icon="document-text">
        <FileChoice onDraft={preview} />
      </Section>
      <Section title="From a link" icon="link">
        <LinkForm onDraft={preview} />
      </Section>
      <Text variant="detail" color="grey">
        In your university’s online timetable, look for “Export”, “Subscribe” or “iCal”. You choose
        what to keep before anything is saved.
      </Text>
    </Screen>
  );
}
