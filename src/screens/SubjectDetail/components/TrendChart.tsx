import { dateOfDayNumber, dayNumber } from '@leeway/protocol/dates';
import type { ReactNode } from 'react';
import { LineChart } from '../../../components/LineChart';
import type { ChartTick } from '../../../components/LineChart';
import type { ChartPoint } from '../../../components/LineChart/SeriesLine';
import type { Standing } from '../../../domain/attendance/standing';
import { trendOf } from '../../../domain/attendance/trend';
import type { TrendPoint } from '../../../domain/attendance/trend';
import { percentText } from '../../../domain/attendance/wording';
import { useToday } from '../../../state/clock';
import { useSemester } from '../../../state/records';
import { formatDate } from '../../../utils/format';

function plotted(points: TrendPoint[]): ChartPoint[] {
  return points.map(({ date, percent }) => ({ x: dayNumber(date), y: percent }));
}

/** From 100% down to just below the lowest line. */
function percentTicks(lowest: number): ChartTick[] {
  const step = lowest > 60 ? 10 : 25;
  return [0, 1, 2, 3, 4]
    .map((steps) => 100 - steps * step)
    .filter((at) => at + step >= lowest)
    .map((at) => ({ at, label: `${at}%` }));
}

function dateTicks(first: number, last: number): ChartTick[] {
  return [...new Set([first, Math.round((first + last) / 2), last])].map((at) => ({
    at,
    label: formatDate(dateOfDayNumber(at), 'short'),
  }));
}

function describe(standing: Standing): string {
  const { term, targetPct } = standing;
  const now = `Chart of your attendance, now ${percentText(standing)} against a target of ${targetPct}%.`;
  if (!term?.unitsLeft) return now;
  const best = percentText({ tally: term.best, targetPct });
  const worst = percentText({ tally: term.worst, targetPct });
  return `${now} It ends at ${best} if you attend every class left, and at ${worst} if you miss them all.`;
}

export function TrendChart({ standing }: { standing: Standing }): ReactNode {
  const { startDate, endDate } = useSemester();
  const { soFar, best, worst } = trendOf(standing, useToday());
  const target = [startDate, endDate].map((date) => ({ date, percent: standing.targetPct }));
  const lowest = Math.min(...[...target, ...soFar, ...worst].map(({ percent }) => percent));

  return (
    <LineChart
      description={describe(standing)}
      xTicks={dateTicks(dayNumber(startDate), dayNumber(endDate))}
      yTicks={percentTicks(lowest)}
      series={[
        { name: 'Target', tone: 'amber', stroke: 'thin', points: plotted(target) },
        { name: 'Worst', tone: 'red', stroke: 'dotted', points: plotted(worst) },
        { name: 'Best', tone: 'green', stroke: 'dashed', points: plotted(best) },
        { name: 'So far', tone: 'primary', dots: 'last', shaded: true, points: plotted(soFar) },
      ]}
    />
  );
}
