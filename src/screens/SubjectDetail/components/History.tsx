import type { LocalDate } from '@leeway/protocol/dates';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { MonthCalendar } from '../../../components/MonthCalendar';
import { Button } from '../../../components/UI/Button';
import { Section } from '../../../components/UI/Section';
import { Text } from '../../../components/UI/Text';
import { markDateProblem } from '../../../domain/attendance/marking';
import type { Standing } from '../../../domain/attendance/standing';
import { semesterRange } from '../../../domain/schedule/ranges';
import { useToday } from '../../../state/clock';
import { useSemester } from '../../../state/records';
import { groupBy } from '../../../utils/collections';
import { formatDate } from '../../../utils/format';
import { nearestWithin } from '../../../utils/months';
import { ClassList } from './ClassList';
import { DAY_LEGEND, lookOfDay } from './dayLooks';

export function History({ standing }: { standing: Standing }): ReactNode {
  const { subject, history, upcoming } = standing;
  const navigation = useNavigation();
  const today = useToday();
  const semester = useSemester();
  const range = semesterRange(semester);
  const [month, setMonth] = useState(nearestWithin(today, range));
  const [day, setDay] = useState<LocalDate>();

  const pastOn = groupBy(history, ({ date }) => date);
  const daysToCome = new Set(upcoming.map(({ date }) => date));
  const listed = day ? (pastOn.get(day) ?? []) : [...history].reverse();

  return (
    <Section title="History" icon="calendar-outline">
      <MonthCalendar
        month={month}
        onMonthChange={(next) => {
          setMonth(next);
          setDay(undefined);
        }}
        range={range}
        lookOf={(date) => lookOfDay(pastOn.get(date) ?? [], daysToCome.has(date))}
        legend={DAY_LEGEND}
        selected={day ? { from: day, until: day } : null}
        canSelect={(date) => pastOn.has(date) || markDateProblem(semester, date, today) === null}
        onSelect={(date) => setDay(date === day ? undefined : date)}
      />
      {listed.length > 0 ? (
        <ClassList entries={listed} subjectName={subject.name} />
      ) : (
        <Text variant="detail" color="grey" centered>
          {day
            ? `Nothing is marked on ${formatDate(day, 'long')}.`
            : 'Classes appear here as they happen.'}
        </Text>
      )}
      {day && <Button variant="plain" label="Show every day" onPress={() => setDay(undefined)} />}
      {today >= range.from && (
        <Button
          variant="dashed"
          icon="add"
          label="Add a past class"
          onPress={() =>
            navigation.navigate('PastClassEditor', { subjectId: subject.id, date: day })
          }
        />
      )}
    </Section>
  );
}
