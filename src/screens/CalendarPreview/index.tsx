import { useState } from 'react';
import type { ReactNode } from 'react';
import { Button } from '../../components/UI/Button';
import { EmptyState } from '../../components/UI/EmptyState';
import { ProgressBar } from '../../components/UI/ProgressBar';
import { Screen } from '../../components/UI/Screen';
import { useCalendarStore } from '../../state/calendars';
import { useTimetable } from '../../state/records';
import type { CalendarDraft } from '../../types/calendar';
import type { ScreenProps } from '../../types/navigation';
import { OfferPreview } from './components/OfferPreview';
import { SemesterChoice } from './components/SemesterChoice';
import { useReading } from './useReading';

function DraftPreview({ draft, onBack }: { draft: CalendarDraft; onBack: () => void }): ReactNode {
  const [zone, setZone] = useState(draft.zone);
  const { semester } = useTimetable();
  const { result, problem, isUnderWay, done } = useReading(draft.text, zone, semester);

  if (result && result.offer.slots.length > 0) {
    return <OfferPreview draft={draft} reading={result} onZone={setZone} />;
  }
  if (result && !isUnderWay) return <SemesterChoice name={draft.name} reading={result} />;
  return (
    <Screen title="Import preview" subtitle={draft.name}>
      {problem ? (
        <EmptyState
          icon="alert-circle-outline"
          tone="red"
          title="It cannot be imported"
          message={problem}
        >
          <Button label="Choose another calendar" onPress={onBack} />
        </EmptyState>
      ) : (
        <EmptyState icon="calendar-outline" title="Reading your calendar">
          <ProgressBar percent={done * 100} label="Reading your calendar" />
        </EmptyState>
      )}
    </Screen>
  );
}

export function CalendarPreviewScreen({ navigation }: ScreenProps<'CalendarPreview'>): ReactNode {
  const [draft] = useState(useCalendarStore((state) => state.draft));
  return draft && <DraftPreview draft={draft} onBack={() => navigation.goBack()} />;
}
