import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { planFreshStart, startedLate } from '../domain/attendance/opening';
import { useSave } from '../hooks/useSave';
import { useStandings } from '../hooks/useStandings';
import { useToday } from '../state/clock';
import { useSemester } from '../state/records';
import { plural } from '../utils/format';
import { Button } from './UI/Button';
import { Stack } from './UI/Layout';
import { Notice } from './UI/Notice';

/** For subjects that were under way before counting began. */
export function OpeningCountOffer(): ReactNode {
  const navigation = useNavigation();
  const save = useSave();
  const today = useToday();
  const semester = useSemester();
  const late = useStandings().filter((standing) => startedLate(standing, semester, today));
  const [first] = late;
  if (!first) return null;

  const only = late.length === 1 ? first.subject : undefined;
  return (
    <Notice
      icon="flag-outline"
      title="The semester is already under way"
      message={`Enter the count so far for ${only?.name ?? plural(late.length, 'subject')}, or leave the earlier classes out.`}
    >
      <Stack gap={2}>
        <Button
          variant="dashed"
          label="Enter opening count"
          onPress={() => navigation.navigate('OpeningCount', { subjectId: only?.id })}
        />
        <Button
          variant="plain"
          label="Start counting from today"
          onPress={() => save(planFreshStart(late, today), 'Earlier classes are left out')}
        />
      </Stack>
    </Notice>
  );
}
