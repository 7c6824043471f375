import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Row } from '../../../components/UI/Row';
import { RowGroup } from '../../../components/UI/RowGroup';
import { Section } from '../../../components/UI/Section';
import { useAttempt } from '../../../hooks/useAttempt';
import { useCalendarStore } from '../../../state/calendars';
import { useSemester } from '../../../state/records';

export function CalendarSection(): ReactNode {
  const navigation = useNavigation();
  const attempt = useAttempt();
  const semester = useSemester();
  const { problems, share } = useCalendarStore((state) => state);
  const hasProblem = Object.values(problems).some(Boolean);

  return (
    <Section title="Calendar" icon="calendar">
      <RowGroup>
        <Row
          icon={hasProblem ? 'warning-outline' : 'calendar-outline'}
          tone={hasProblem ? 'amber' : 'primary'}
          title="Import a calendar"
          detail={
            hasProblem
              ? 'Your link could not be refreshed'
              : 'An .ics file or your timetable’s link'
          }
          onPress={() => navigation.navigate('CalendarImport')}
        />
        <Row
          icon="share-social-outline"
          title="Export the timetable"
          detail={`${semester.name}, for a calendar app or a classmate. No marks or grades.`}
          onPress={() =>
            attempt(() => share(semester), 'The timetable could not be exported. Try again.')
          }
        />
      </RowGroup>
    </Section>
  );
}
