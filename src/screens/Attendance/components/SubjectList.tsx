import { useState } from 'react';
import type { ReactNode } from 'react';
import { ChipGroup } from '../../../components/UI/ChipGroup';
import { Stack } from '../../../components/UI/Layout';
import type { AttendanceStatus } from '../../../domain/attendance/forecast';
import { troubleFirst } from '../../../domain/attendance/standing';
import type { Standing } from '../../../domain/attendance/standing';
import { STATUS_LABELS } from '../../../domain/attendance/wording';
import { groupBy } from '../../../utils/collections';
import { SubjectCard } from './SubjectCard';

type Filter = AttendanceStatus | 'all';

const FILTER_LABELS: Record<Filter, string> = { all: 'All', ...STATUS_LABELS };

export function SubjectList({ standings }: { standings: readonly Standing[] }): ReactNode {
  const [filter, setFilter] = useState<Filter>('all');
  const sorted = [...standings].sort(troubleFirst);
  const groups = new Map<Filter, Standing[]>([
    ['all', sorted],
    ...groupBy(sorted, ({ forecast }) => forecast.status),
  ]);
  // A mark can move the last subject out of the chosen group.
  if (!groups.has(filter)) setFilter('all');

  const options = [...groups].map(([value, { length }]) => ({
    value,
    label: `${FILTER_LABELS[value]} ${length}`,
  }));
  return (
    <Stack>
      <ChipGroup label="Show subjects" options={options} selected={filter} onSelect={setFilter} />
      {groups.get(filter)?.map((standing) => (
        <SubjectCard key={standing.subject.id} standing={standing} />
      ))}
    </Stack>
  );
}
