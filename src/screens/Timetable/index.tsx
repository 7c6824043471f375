import { addDays, mondayOf } from '@leeway/protocol/dates';
import type { LocalDate } from '@leeway/protocol/dates';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import type { ReactNode } from 'react';
import { DateStepper } from '../../components/DateStepper';
import { SemesterSwitcher } from '../../components/SemesterSwitcher';
import { TabScreen } from '../../components/TabScreen';
import { Chip } from '../../components/UI/Chip';
import { IconButton } from '../../components/UI/IconButton';
import { semesterRange, weekNumber } from '../../domain/schedule/ranges';
import { weekFrom } from '../../domain/schedule/week';
import { useToday } from '../../state/clock';
import { useTimetable } from '../../state/records';
import { formatDate } from '../../utils/format';
import { nearestWithin } from '../../utils/months';
import { GettingStarted } from './components/GettingStarted';
import { WeekGrid } from './components/WeekGrid';

export function TimetableScreen(): ReactNode {
  const navigation = useNavigation();
  const { semester, subjects, slots, specialDays } = useTimetable();
  const today = useToday();
  const [visit, setVisit] = useState<{ semesterId: string; date: LocalDate } | null>(null);

  const mondayNear = (date: LocalDate): LocalDate =>
    mondayOf(nearestWithin(date, semesterRange(semester)));
  const monday = mondayNear(visit?.semesterId === semester.id ? visit.date : today);
  const canReturn = monday !== mondayOf(today) && mondayNear(today) === mondayOf(today);
  const week = useMemo(
    () => weekFrom({ semester, slots, specialDays }, monday),
    [semester, slots, specialDays, monday],
  );

  function goTo(date: LocalDate): void {
    setVisit(mondayOf(date) === mondayOf(today) ? null : { semesterId: semester.id, date });
  }

  return (
    <TabScreen
      title="Timetable"
      subtitle={`${formatDate(monday, 'short')} – ${formatDate(addDays(monday, 6), 'short')}`}
      scroll={false}
      actions={
        <>
          <IconButton
            icon="calendar-number-outline"
            label="Holidays"
            onPress={() => navigation.navigate('SpecialDays')}
          />
          <IconButton
            icon="add"
            tone="primary"
            label="Add slot"
            onPress={() => navigation.navigate('SlotEditor')}
          />
        </>
      }
      chips={
        <>
          <DateStepper
            step="week"
            label={`Week ${weekNumber(semester, monday)}`}
            date={monday}
            range={{ from: mondayOf(semester.startDate), until: semester.endDate }}
            onChange={goTo}
          />
          {canReturn ? (
            <Chip icon="today-outline" label="This week" onPress={() => goTo(today)} />
          ) : (
            <SemesterSwitcher />
          )}
        </>
      }
    >
      <WeekGrid week={week} subjects={subjects} today={today} />
      {slots.length === 0 && <GettingStarted />}
    </TabScreen>
  );
}
