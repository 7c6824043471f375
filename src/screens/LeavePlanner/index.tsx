import type { ReactNode } from 'react';
import { Button } from '../../components/UI/Button';
import { EmptyState } from '../../components/UI/EmptyState';
import { Screen } from '../../components/UI/Screen';
import { useStandings } from '../../hooks/useStandings';
import type { ScreenProps } from '../../types/navigation';
import { Planner } from './components/Planner';

export function LeavePlannerScreen({ navigation, route }: ScreenProps<'LeavePlanner'>): ReactNode {
  const standings = useStandings();
  const [nextClassDate] = standings.flatMap(({ upcoming }) => upcoming[0]?.date ?? []).sort();
  const from = nextClassDate && (route.params?.from ?? nextClassDate);

  return (
    <Screen title="Plan leave" subtitle="Try any days. Nothing is saved.">
      {from ? (
        <Planner
          standings={standings}
          initialLeave={{ from, until: route.params?.until ?? from }}
        />
      ) : (
        <EmptyState
          icon="airplane-outline"
          title="No classes ahead"
          message="With classes to come in your timetable, you can see here which days are safe to take off."
        >
          <Button
            label="Open the timetable"
            onPress={() => navigation.popTo('Home', { screen: 'Timetable' })}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
