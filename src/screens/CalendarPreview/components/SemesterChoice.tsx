import { addDays } from '@leeway/protocol/dates';
import type { DateRange } from '@leeway/protocol/dates';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { LeftOut } from '../../../components/ImportPreview/LeftOut';
import { SemesterSwitcher } from '../../../components/SemesterSwitcher';
import { Notice } from '../../../components/UI/Notice';
import { Row } from '../../../components/UI/Row';
import { RowGroup } from '../../../components/UI/RowGroup';
import { Screen } from '../../../components/UI/Screen';
import { describeLeftOut } from '../../../domain/calendar/wording';
import { patch } from '../../../domain/records/changes';
import { useSave } from '../../../hooks/useSave';
import type { CalendarReading } from '../../../services/calendars/reading';
import { useDialogs } from '../../../state/dialog';
import { useSemesters, useTimetable } from '../../../state/records';
import { formatDateRange } from '../../../utils/format';

const MAX_TERMS_OFFERED = 6;

/** Shown until there is a semester that the calendar has classes for. */
export function SemesterChoice({
  name,
  reading,
}: {
  name: string;
  reading: CalendarReading;
}): ReactNode {
  const navigation = useNavigation();
  const save = useSave();
  const { choose } = useDialogs();
  const semesters = useSemesters();
  const { semester, subjects } = useTimetable();
  const isFirst = semesters.length === 0;
  const terms = reading.terms.filter(({ from, until }) => addDays(from, 7) <= until);

  async function chooseDates(dates?: DateRange): Promise<void> {
    if (isFirst) {
      navigation.navigate('FirstSemester', { dates });
      return;
    }
    // New dates would hide what a semester already holds, so only an empty one may move.
    const moves =
      subjects.length === 0 &&
      (await choose({
        title: 'Where should its classes go?',
        options: [
          { value: true, label: semester.name, detail: 'Its dates change' },
          { value: false, label: 'A new semester' },
        ],
      }));
    if (moves === false) navigation.navigate('SemesterEditor', { dates, makeCurrent: true });
    else if (moves && !dates) navigation.navigate('SemesterEditor', { semesterId: semester.id });
    else if (moves && dates)
      await save([patch('semester', semester.id, { startDate: dates.from, endDate: dates.until })]);
  }

  return (
    <Screen title="Which semester?" subtitle={name}>
      {isFirst ? (
        <Notice message="Choose your semester’s dates. You then see the classes that fall in them." />
      ) : (
        <Notice
          tone="amber"
          title={`No classes in ${semester.name}`}
          message={`This calendar has none in ${formatDateRange(semester.startDate, semester.endDate)}. Choose other dates, or go back for another calendar.`}
        />
      )}
      {semesters.length > 1 && <SemesterSwitcher />}
      <RowGroup>
        {terms.slice(-MAX_TERMS_OFFERED).map((term) => (
          <Row
            key={term.from}
            icon="calendar-outline"
            title={formatDateRange(term.from, term.until)}
            detail="From the calendar"
            onPress={() => chooseDates(term)}
          />
        ))}
        <Row
          icon="create-outline"
          tone="secondary"
          title="Enter the dates"
          onPress={() => chooseDates()}
        />
      </RowGroup>
      {!isFirst && <LeftOut omissions={describeLeftOut(reading.offer.leftOut)} />}
    </Screen>
  );
}
