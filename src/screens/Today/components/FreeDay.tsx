import type { LocalDate } from '@leeway/protocol/dates';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { specialDayLook } from '../../../components/specialDayLook';
import { Button } from '../../../components/UI/Button';
import { EmptyState } from '../../../components/UI/EmptyState';
import { classesBetween } from '../../../domain/schedule/classes';
import { specialDayText } from '../../../domain/schedule/wording';
import { useFormatTime } from '../../../hooks/useFormatTime';
import { useAssistantStore } from '../../../state/assistant';
import { useCurrentTimetable } from '../../../state/records';
import type { SpecialDay } from '../../../types/records';
import { formatDate } from '../../../utils/format';
import { NextSemesterButton } from './NextSemesterButton';

interface Props {
  date: LocalDate;
  isToday: boolean;
  special: SpecialDay | undefined;
}

/** A day with no classes: why, and what comes next. */
export function FreeDay({ date, isToday, special }: Props): ReactNode {
  const navigation = useNavigation();
  const formatTime = useFormatTime();
  const openAssistant = useAssistantStore((state) => state.open);
  const timetable = useCurrentTimetable();
  const { name, startDate, endDate } = timetable.semester;
  const title = isToday ? 'No classes today' : 'No classes that day';

  if (date > endDate) {
    const message = `${name} ended on ${formatDate(endDate, 'long')}. It keeps its figures when you start the next one.`;
    return (
      <EmptyState icon="school-outline" title={title} message={message}>
        <NextSemesterButton />
      </EmptyState>
    );
  }

  const next = isToday && classesBetween(timetable, date, endDate)[0];
  const subject = next && timetable.subjects.find(({ id }) => id === next.subjectId);
  const lines = [
    date < startDate && `${name} starts on ${formatDate(startDate, 'long')}.`,
    special && `${specialDayText(special)}.`,
    timetable.slots.length === 0 && 'Add your weekly slots to see each day’s classes here.',
    subject &&
      `Next is ${subject.name}, on ${formatDate(next.date, 'long')} at ${formatTime(next.start)}.`,
  ];

  return (
    <EmptyState
      {...(special ? specialDayLook(special) : { icon: 'cafe-outline' })}
      title={title}
      message={lines.filter(Boolean).join('\n')}
    >
      <Button
        variant={timetable.slots.length === 0 ? 'filled' : 'dashed'}
        icon="add"
        label="Add slot"
        onPress={() => navigation.navigate('SlotEditor')}
      />
      {timetable.slots.length === 0 && (
        <Button
          variant="dashed"
          icon="sparkles-outline"
          label="Paste your week"
          onPress={() => openAssistant('Timetable')}
        />
      )}
    </EmptyState>
  );
}
