import type { ReactNode } from 'react';
import type { DatesOffer } from '../../domain/imports/semesterFit';
import type { Semester } from '../../types/records';
import { formatDateRange, plural } from '../../utils/format';
import { Notice } from '../UI/Notice';
import { RowGroup } from '../UI/RowGroup';
import { SwitchRow } from '../UI/SwitchRow';

interface Props {
  semester: Semester;
  offer: DatesOffer;
  outsideDates: number;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function DatesSwitch({ semester, offer, outsideDates, ...control }: Props): ReactNode {
  const present = formatDateRange(semester.startDate, semester.endDate);
  const offered = formatDateRange(offer.dates.from, offer.dates.until);
  return (
    <>
      <RowGroup>
        <SwitchRow
          title="Fit the semester to these classes"
          detail={`${offered}, in place of ${present}`}
          {...control}
        />
      </RowGroup>
      {outsideDates > 0 && (
        <Notice
          tone="amber"
          title={`${plural(outsideDates, 'class')} will be left out`}
          message="Nothing outside the semester’s dates is shown or counted."
        />
      )}
    </>
  );
}
