import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import type { ReactNode } from 'react';
import { ImportPreview } from '../../../components/ImportPreview';
import { RowGroup } from '../../../components/UI/RowGroup';
import { SwitchRow } from '../../../components/UI/SwitchRow';
import { earlierImportOf, importOf, newSourceId } from '../../../domain/calendar/again';
import { cityOf, describeLeftOut } from '../../../domain/calendar/wording';
import type { CalendarReading } from '../../../services/calendars/reading';
import type { ImportRequest } from '../../../services/imports';
import { useCalendarStore } from '../../../state/calendars';
import { useToday } from '../../../state/clock';
import { useTimetable } from '../../../state/records';
import { useShowToast } from '../../../state/toast';
import type { CalendarDraft } from '../../../types/calendar';
import { plural } from '../../../utils/format';

interface Props {
  draft: CalendarDraft;
  reading: CalendarReading;
  onZone: (zone: string) => void;
}

export function OfferPreview({ draft, reading, onZone }: Props): ReactNode {
  const { offer, zone } = reading;
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { calendars, save } = useCalendarStore((state) => state);
  // As they were when it opened, so that the import is not taken for an earlier one as it saves.
  const [before] = useState({ calendars, timetable: useTimetable(), today: useToday() });

  const earlier = draft.sourceId ? null : earlierImportOf(offer, before.timetable);
  const [wantsToReplace, setWantsToReplace] = useState<boolean>();
  const replaces = earlier !== null && (wantsToReplace ?? earlier.sharesSlots);
  const sourceId = draft.sourceId ?? (replaces ? earlier.sourceId : newSourceId(offer));
  const imported = useMemo(
    () => importOf(offer, sourceId, before.timetable, before.today),
    [offer, sourceId, before],
  );
  const campusZone = zone === draft.zone ? reading.otherZone : zone;

  async function confirm(request: ImportRequest): Promise<void> {
    const { summary } = await save({ ...draft, zone }, request);
    showToast({
      message: `Imported ${plural(summary.classes, 'class')} in ${plural(summary.subjects, 'subject')}`,
    });
    navigation.navigate('Home', { screen: 'Timetable' }, { pop: true });
  }

  return (
    <ImportPreview
      key={`${sourceId} ${zone}`}
      imported={imported}
      memory={before.calendars.find((saved) => saved.sourceId === sourceId)?.memory ?? null}
      leftOut={describeLeftOut(offer.leftOut)}
      onConfirm={confirm}
    >
      {(earlier !== null || campusZone !== null) && (
        <RowGroup>
          {earlier && (
            <SwitchRow
              title="Replace the earlier import"
              detail={
                replaces
                  ? 'Its classes are updated, and your marks stay.'
                  : 'Off: these classes are added beside it.'
              }
              value={replaces}
              onChange={setWantsToReplace}
            />
          )}
          {campusZone !== null && (
            <SwitchRow
              title={`Use ${cityOf(campusZone)} time`}
              detail={`The calendar is from there. Times are now shown in ${cityOf(zone)} time.`}
              value={zone === campusZone}
              onChange={(isOn) => onZone(isOn ? campusZone : draft.zone)}
            />
          )}
        </RowGroup>
      )}
    </ImportPreview>
  );
}
