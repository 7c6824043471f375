import type { ReactNode } from 'react';
import { LineChart } from '../../../components/LineChart';
import type { ChartTick } from '../../../components/LineChart';
import type { ChartPoint } from '../../../components/LineChart/SeriesLine';
import { Card } from '../../../components/UI/Card';
import { Section } from '../../../components/UI/Section';
import { NO_FIGURE } from '../../../domain/grades/average';
import type { SemesterResult } from '../../../domain/grades/results';

/** As many names as fit side by side on a narrow phone. */
const MAX_NAMES = 4;

function nameTicks(graded: readonly SemesterResult[]): ChartTick[] {
  const every = Math.ceil((graded.length - 1) / (MAX_NAMES - 1));
  return graded
    .map(({ semester }, at) => ({ at, label: semester.name }))
    .filter(({ at }) => (graded.length - 1 - at) % every === 0);
}

/** Round figures around the points, as an axis from zero would flatten the lines. */
function figureTicks(points: readonly ChartPoint[]): ChartTick[] {
  const figures = points.map(({ y }) => y);
  const low = Math.floor(Math.min(...figures));
  const high = Math.ceil(Math.max(...figures));
  return [...new Set([low, (low + high) / 2, high])].map((at) => ({ at, label: at.toFixed(1) }));
}

export function TrendChart({ semesters }: { semesters: readonly SemesterResult[] }): ReactNode {
  const graded = semesters.filter(({ sgpa, cgpa }) => sgpa !== NO_FIGURE && cgpa !== NO_FIGURE);
  if (graded.length < 2) return null;
  const sgpas = graded.map(({ sgpa }, x) => ({ x, y: Number(sgpa) }));
  const cgpas = graded.map(({ cgpa }, x) => ({ x, y: Number(cgpa) }));
  const sentences = graded.map(
    ({ semester, sgpa, cgpa }) => `${semester.name}: SGPA ${sgpa}, CGPA ${cgpa}.`,
  );

  return (
    <Section title="Trend" icon="trending-up">
      <Card>
        <LineChart
          description={`Chart of SGPA and CGPA by semester. ${sentences.join(' ')}`}
          series={[
            { name: 'SGPA', tone: 'green', stroke: 'dashed', dots: 'all', points: sgpas },
            { name: 'CGPA', tone: 'primary', dots: 'all', shaded: true, points: cgpas },
          ]}
          xTicks={nameTicks(graded)}
          yTicks={figureTicks([...sgpas, ...cgpas])}
        />
      </Card>
    </Section>
  );
}
