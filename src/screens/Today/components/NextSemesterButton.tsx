import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../../components/UI/Button';
import { makeCurrent } from '../../../domain/records/semesters';
import { useSave } from '../../../hooks/useSave';
import { useToday } from '../../../state/clock';
import { useSemesters } from '../../../state/records';

/** Goes on to the next semester: one that the student has added already, or a new one. */
export function NextSemesterButton(): ReactNode {
  const navigation = useNavigation();
  const save = useSave();
  const today = useToday();
  const semesters = useSemesters();
  const next = semesters.find(({ endDate }) => endDate >= today);

  return next ? (
    <Button
      label={`Start ${next.name}`}
      onPress={() =>
        save(makeCurrent(next.id, semesters), `${next.name} is now the current semester`)
      }
    />
  ) : (
    <Button
      label="Start the next semester"
      onPress={() => navigation.navigate('SemesterEditor', { makeCurrent: true })}
    />
  );
}
