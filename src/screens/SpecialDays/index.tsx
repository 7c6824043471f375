import type { ReactNode } from 'react';
import { specialDayLook } from '../../components/specialDayLook';
import { Button } from '../../components/UI/Button';
import { EmptyState } from '../../components/UI/EmptyState';
import { Row } from '../../components/UI/Row';
import { RowGroup } from '../../components/UI/RowGroup';
import { Screen } from '../../components/UI/Screen';
import { specialDayText } from '../../domain/schedule/wording';
import { useTimetable } from '../../state/records';
import type { ScreenProps } from '../../types/navigation';
import { compareText } from '../../utils/collections';
import { formatDateRange } from '../../utils/format';

export function SpecialDaysScreen({ navigation }: ScreenProps<'SpecialDays'>): ReactNode {
  const { semester, specialDays } = useTimetable();
  const inOrder = [...specialDays].sort((a, b) => compareText(a.from, b.from));

  return (
    <Screen
      title="Holidays"
      subtitle={semester.name}
      footer={
        <>
          <Button
            variant="dashed"
            icon="swap-horizontal"
            label="Add swapped day"
            onPress={() => navigation.navigate('SpecialDayEditor', { isSwap: true })}
          />
          <Button
            icon="add"
            label="Add holiday"
            onPress={() => navigation.navigate('SpecialDayEditor')}
          />
        </>
      }
    >
      {inOrder.length === 0 ? (
        <EmptyState
          icon="sunny-outline"
          tone="amber"
          title="No holidays yet"
          message="Add holidays and breaks, and any day that follows another weekday’s timetable. Forecasts then count only the classes that will run."
        />
      ) : (
        <RowGroup>
          {inOrder.map((day) => (
            <Row
              key={day.id}
              {...specialDayLook(day)}
              title={specialDayText(day)}
              detail={formatDateRange(day.from, day.until)}
              onPress={() => navigation.navigate('SpecialDayEditor', { specialDayId: day.id })}
            />
          ))}
        </RowGroup>
      )}
    </Screen>
  );
}
