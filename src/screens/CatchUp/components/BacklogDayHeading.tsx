import type { LocalDate } from '@leeway/protocol/dates';
import type { ReactNode } from 'react';
import { Chip } from '../../../components/UI/Chip';
import { Section } from '../../../components/UI/Section';
import { isOpen } from '../../../domain/attendance/register';
import type { RegisterEntry } from '../../../domain/attendance/register';
import { MARK_OPTIONS } from '../../../domain/attendance/wording';
import { useMarking } from '../../../hooks/useMarking';
import { useDialogs } from '../../../state/dialog';
import { formatDate, plural } from '../../../utils/format';

interface Props {
  date: LocalDate;
  entries: readonly RegisterEntry[];
}

export function BacklogDayHeading({ date, entries }: Props): ReactNode {
  const { mark } = useMarking();
  const { choose } = useDialogs();
  const unmarked = entries.filter(isOpen);
  const day = formatDate(date, 'long');

  async function markDay(): Promise<void> {
    const status = await choose({
      title: day,
      message: `Mark its ${plural(unmarked.length, 'unmarked class')} as`,
      options: MARK_OPTIONS,
    });
    if (status) await mark(unmarked, { status });
  }

  return (
    <Section
      title={formatDate(date, 'withWeekday')}
      action={
        entries.length > 1 && (
          <Chip
            label="Mark day"
            aria-label={`Mark day: ${day}`}
            trailingIcon="chevron-down"
            disabled={unmarked.length === 0}
            onPress={markDay}
          />
        )
      }
    />
  );
}
