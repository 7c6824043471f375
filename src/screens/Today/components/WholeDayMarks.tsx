import type { ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { Chip } from '../../../components/UI/Chip';
import { Inline, Stack } from '../../../components/UI/Layout';
import { Text } from '../../../components/UI/Text';
import { isUnmarked } from '../../../domain/attendance/register';
import type { RegisterEntry } from '../../../domain/attendance/register';
import { MARK_OPTIONS } from '../../../domain/attendance/wording';
import { useMarking } from '../../../hooks/useMarking';
import { useClockStore } from '../../../state/clock';

interface Props {
  entries: readonly RegisterEntry[];
  isToday: boolean;
}

function promptFor(count: number, isToday: boolean): string {
  if (count === 0) return 'Nothing is left to mark on this day';
  const classes = count === 1 ? 'the unmarked class' : `all ${count} unmarked classes`;
  return `Mark ${classes}${isToday ? ' so far' : ''} as`;
}

/** Marks, in one tap, those of a day's classes that have started and have no mark. */
export function WholeDayMarks({ entries, isToday }: Props): ReactNode {
  const { mark } = useMarking();
  const unmarked = useClockStore(
    useShallow(({ now }) => entries.filter((entry) => isUnmarked(entry, now))),
  );
  // On an earlier day it is above the cards, and stays so that they do not jump under a thumb.
  if (isToday && unmarked.length < 2) return null;

  return (
    <Stack gap={2}>
      <Text variant="detail" color="grey">
        {promptFor(unmarked.length, isToday)}
      </Text>
      <Inline wrap gap={4} style={{ rowGap: 0 }}>
        {MARK_OPTIONS.map(({ value: status, label }) => (
          <Chip
            key={status}
            label={label}
            aria-label={`Mark all ${status}`}
            disabled={unmarked.length === 0}
            onPress={() => mark(unmarked, { status })}
          />
        ))}
      </Inline>
    </Stack>
  );
}
