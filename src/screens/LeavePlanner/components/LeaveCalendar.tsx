import type { DateRange, LocalDate } from '@leeway/protocol/dates';
import { useMemo, useState } from 'react';
import type { ReactNode } from 'react';
import { VERDICT_LOOKS } from '../../../components/Marking/looks';
import { MonthCalendar } from '../../../components/MonthCalendar';
import type { DayLook } from '../../../components/MonthCalendar/DayCell';
import { ChipGroup } from '../../../components/UI/ChipGroup';
import { Inline, Stack } from '../../../components/UI/Layout';
import { Text } from '../../../components/UI/Text';
import { dayOffVerdicts } from '../../../domain/attendance/leave';
import type { Verdict } from '../../../domain/attendance/leave';
import type { Standing } from '../../../domain/attendance/standing';
import { isWithin, semesterRange, sharedRange } from '../../../domain/schedule/ranges';
import { useToday } from '../../../state/clock';
import { useSemester } from '../../../state/records';

interface Props {
  standings: readonly Standing[];
  leave: DateRange;
  onChange: (leave: DateRange) => void;
}

const DAY_LOOKS: Record<Verdict['kind'], DayLook> = {
  safe: { ...VERDICT_LOOKS.safe, label: 'Safe' },
  recovers: { ...VERDICT_LOOKS.recovers, label: 'Dips' },
  'cannot-recover': { ...VERDICT_LOOKS['cannot-recover'], label: 'Cannot recover' },
};

const LENGTHS = [
  { value: false, label: 'One day' },
  { value: true, label: 'Several days' },
];

const PROMPTS = { only: 'Tap a day', first: 'Tap the first day', last: 'Tap the last day' };

export function LeaveCalendar({ standings, leave, onChange }: Props): ReactNode {
  const semester = useSemester();
  const ahead = sharedRange(semesterRange(semester), { from: useToday(), until: semester.endDate });
  const verdicts = useMemo(() => dayOffVerdicts(standings), [standings]);
  const [month, setMonth] = useState(leave.from);
  const [nextTap, setNextTap] = useState<keyof typeof PROMPTS>(
    leave.from === leave.until ? 'only' : 'first',
  );

  function select(date: LocalDate): void {
    const other = nextTap === 'last' ? leave.from : date;
    onChange(date < other ? { from: date, until: other } : { from: other, until: date });
    if (nextTap !== 'only') setNextTap(nextTap === 'first' ? 'last' : 'first');
  }

  function setIsRange(isRange: boolean): void {
    setNextTap(isRange ? 'first' : 'only');
    if (!isRange) onChange({ from: leave.from, until: leave.from });
  }

  function lookOf(date: LocalDate): DayLook | undefined {
    // Each day's own verdict says nothing of several days taken together.
    if (leave.from < leave.until && isWithin(date, leave)) return undefined;
    const verdict = verdicts.get(date);
    return verdict && DAY_LOOKS[verdict];
  }

  return (
    <Stack gap={8}>
      <Inline spread wrap gap={0}>
        <ChipGroup
          label="Length of leave"
          options={LENGTHS}
          selected={nextTap !== 'only'}
          onSelect={setIsRange}
        />
        <Text variant="detail" color="grey" aria-live="polite">
          {PROMPTS[nextTap]}
        </Text>
      </Inline>
      <MonthCalendar
        month={month}
        onMonthChange={setMonth}
        range={ahead}
        lookOf={lookOf}
        legend={Object.values(DAY_LOOKS)}
        selected={leave}
        canSelect={(date) => isWithin(date, ahead)}
        onSelect={select}
      />
    </Stack>
  );
}
