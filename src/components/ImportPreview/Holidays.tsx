import type { ReactNode } from 'react';
import type { ImportedHoliday } from '../../types/imports';
import { formatDateRange, WEEKDAY_NAMES } from '../../utils/format';
import { RowGroup } from '../UI/RowGroup';
import { Section } from '../UI/Section';
import type { ChoiceProps } from './props';
import { TickRow } from './TickRow';

function effectOf({ followsWeekday }: ImportedHoliday): string {
  return followsWeekday ? `${WEEKDAY_NAMES[followsWeekday]}’s timetable` : 'No classes';
}

export function Holidays({
  job,
  choices: { holidayRefs, dates },
  onChange,
}: ChoiceProps): ReactNode {
  const offered = job.imported.holidays.filter(
    ({ from, until }) => from <= dates.until && until >= dates.from,
  );
  if (offered.length === 0) return null;

  function tick({ portalRef }: ImportedHoliday, ticked: boolean): void {
    const others = holidayRefs.filter((ref) => ref !== portalRef);
    onChange({ holidayRefs: ticked ? [...others, portalRef] : others });
  }

  return (
    <Section title="Holidays" icon="sunny" tone="amber">
      <RowGroup>
        {offered.map((holiday) => (
          <TickRow
            key={holiday.portalRef}
            title={holiday.label || effectOf(holiday)}
            detail={`${formatDateRange(holiday.from, holiday.until)} · ${effectOf(holiday)}`}
            ticked={holidayRefs.includes(holiday.portalRef)}
            onChange={(ticked) => tick(holiday, ticked)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
