import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Chip } from '../../../components/UI/Chip';
import { usePalette } from '../../../hooks/theme';
import { useStandings } from '../../../hooks/useStandings';
import { useToday } from '../../../state/clock';

/** Leads to catching up while an earlier day is unmarked, and otherwise to planning ahead. */
export function ShortcutChip(): ReactNode {
  const navigation = useNavigation();
  const { fill } = usePalette();
  const today = useToday();
  const standings = useStandings();
  const unmarked = standings.flatMap((standing) => standing.unmarked);

  if (unmarked.some(({ date }) => date < today)) {
    const label = `${unmarked.length} unmarked`;
    return (
      <Chip
        dot={fill.amber}
        label={label}
        aria-label={`Catch up: ${label}`}
        onPress={() => navigation.navigate('CatchUp')}
      />
    );
  }
  if (standings.every(({ upcoming }) => upcoming.length === 0)) return null;
  return (
    <Chip
      icon="airplane-outline"
      label="Plan leave"
      onPress={() => navigation.navigate('LeavePlanner')}
    />
  );
}
