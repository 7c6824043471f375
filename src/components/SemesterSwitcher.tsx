import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAttempt } from '../hooks/useAttempt';
import { useDialogs } from '../state/dialog';
import { useRecordsStore, useSemester, useSemesters } from '../state/records';
import { formatDateRange } from '../utils/format';
import { Chip } from './UI/Chip';

const MANAGE = 'manage';

/** The header chip that opens another semester, without making it the current one. */
export function SemesterSwitcher(): ReactNode {
  const navigation = useNavigation();
  const { choose } = useDialogs();
  const attempt = useAttempt();
  const semesters = useSemesters();
  const inView = useSemester();
  const currentId = useRecordsStore((state) => state.current.semester.id);
  const viewSemester = useRecordsStore((state) => state.viewSemester);

  async function switchSemester(): Promise<void> {
    const options = semesters.map(({ id, name, startDate, endDate }) => ({
      value: id,
      label: id === currentId ? `${name} (current)` : name,
      detail: formatDateRange(startDate, endDate),
    }));
    const chosen = await choose({
      title: 'Semester',
      options: [...options.reverse(), { value: MANAGE, label: 'Add or edit semesters' }],
      selected: inView.id,
    });
    if (chosen === MANAGE) navigation.navigate('Semesters');
    else if (chosen)
      await attempt(() => viewSemester(chosen), 'That semester could not be opened.');
  }

  return (
    <Chip
      icon="school-outline"
      trailingIcon="chevron-down"
      label={inView.name}
      aria-label={`Semester: ${inView.name}`}
      onPress={switchSemester}
    />
  );
}
