import type { DateRange } from '@leeway/protocol/dates';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { Section } from '../../../components/UI/Section';
import { UnmarkedLink } from '../../../components/UnmarkedLink';
import { leavePlan } from '../../../domain/attendance/leave';
import type { Standing } from '../../../domain/attendance/standing';
import { sumBy } from '../../../utils/collections';
import { AbsenceCard } from './AbsenceCard';
import { LeaveCalendar } from './LeaveCalendar';
import { VerdictCard } from './VerdictCard';

interface Props {
  standings: readonly Standing[];
  initialLeave: DateRange;
}

export function Planner({ standings, initialLeave }: Props): ReactNode {
  const [leave, setLeave] = useState(initialLeave);
  const plan = leavePlan(standings, leave);

  return (
    <>
      <LeaveCalendar standings={standings} leave={leave} onChange={setLeave} />
      <VerdictCard leave={leave} plan={plan} />
      <UnmarkedLink count={sumBy(standings, ({ unmarked }) => unmarked.length)} />
      {plan.absences.length > 0 && (
        <Section title="Before and after" icon="swap-horizontal-outline">
          {plan.absences.map((absence) => (
            <AbsenceCard key={absence.subject.id} absence={absence} />
          ))}
        </Section>
      )}
    </>
  );
}
