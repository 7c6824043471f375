import type { ReactNode } from 'react';
import { Button } from '../../../components/UI/Button';
import { Card } from '../../../components/UI/Card';
import { IconButton } from '../../../components/UI/IconButton';
import { IconTile } from '../../../components/UI/IconTile';
import { Inline, Stack } from '../../../components/UI/Layout';
import { Notice } from '../../../components/UI/Notice';
import { Text } from '../../../components/UI/Text';
import { SAVE_FAILED, useAttempt } from '../../../hooks/useAttempt';
import { useFormatTime } from '../../../hooks/useFormatTime';
import type { SavedCalendar } from '../../../kv/calendars';
import { useCalendarStore } from '../../../state/calendars';
import { useDialogs } from '../../../state/dialog';
import { useShowToast } from '../../../state/toast';
import { formatDate, plural } from '../../../utils/format';
import { momentOf } from '../../../utils/moment';
import type { DraftSourceProps } from './props';

interface Props extends DraftSourceProps {
  calendar: SavedCalendar;
}

const REMOVALS = [
  { value: false, label: 'Keep its classes', detail: 'They stay as they are now' },
  { value: true, label: 'Remove its classes too', detail: 'From every semester. Your marks stay.' },
];

export function SavedCalendarCard({ calendar, onDraft }: Props): ReactNode {
  const { sourceId, name, isLinked, importedAt, outsideDates } = calendar;
  const { problems, refresh, remove, fromSavedLink } = useCalendarStore((state) => state);
  const attempt = useAttempt();
  const showToast = useShowToast();
  const formatTime = useFormatTime();
  const { choose } = useDialogs();
  const { date, time } = momentOf(new Date(importedAt));
  const problem = problems[sourceId];

  async function refreshNow(): Promise<void> {
    const outcome = await refresh(sourceId);
    if (outcome)
      showToast({ message: outcome.changed ? 'Timetable updated' : 'Nothing has changed' });
  }

  async function askToRemove(): Promise<void> {
    const withClasses = await choose({ title: `Remove ${name}?`, options: REMOVALS });
    if (withClasses !== undefined)
      await attempt(() => remove(sourceId, { withClasses }), SAVE_FAILED);
  }

  const review = (): Promise<boolean> =>
    attempt(async () => onDraft(await fromSavedLink(sourceId)), 'The link could not be read.');

  return (
    <Card>
      <Inline gap={12}>
        <IconTile icon={isLinked ? 'link-outline' : 'calendar-outline'} tone="green" />
        <Stack gap={2} grow>
          <Text variant="strong">{name}</Text>
          <Text variant="detail" color="grey">
            {isLinked ? 'Refreshed' : 'Imported'} {formatDate(date, 'short')}, {formatTime(time)}
          </Text>
        </Stack>
        <IconButton icon="trash-outline" label={`Remove ${name}`} onPress={askToRemove} />
      </Inline>
      {problem ? <Notice tone="red" message={problem} /> : null}
      {isLinked && outsideDates > 0 && (
        <Notice
          tone="amber"
          message={`The semester’s dates leave out ${plural(outsideDates, 'class')}. Choose Review to extend them.`}
        />
      )}
      {isLinked && (
        <Inline wrap>
          <Button
            variant="dashed"
            icon="refresh"
            label="Refresh"
            aria-label={`Refresh ${name}`}
            onPress={refreshNow}
          />
          <Button variant="plain" label="Review" aria-label={`Review ${name}`} onPress={review} />
        </Inline>
      )}
    </Card>
  );
}
