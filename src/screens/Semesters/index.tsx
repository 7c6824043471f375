import type { ReactNode } from 'react';
import { Button } from '../../components/UI/Button';
import { Row } from '../../components/UI/Row';
import { RowGroup } from '../../components/UI/RowGroup';
import { Screen } from '../../components/UI/Screen';
import { Tag } from '../../components/UI/Tag';
import { useRecordsStore, useSemesters } from '../../state/records';
import type { ScreenProps } from '../../types/navigation';
import { formatDateRange } from '../../utils/format';

export function SemestersScreen({ navigation }: ScreenProps<'Semesters'>): ReactNode {
  const newestFirst = [...useSemesters()].reverse();
  const currentId = useRecordsStore((state) => state.current.semester.id);
  return (
    <Screen
      title="Semesters"
      subtitle="Past ones keep their figures"
      footer={
        <Button
          label="Add semester"
          icon="add"
          onPress={() => navigation.navigate('SemesterEditor')}
        />
      }
    >
      <RowGroup>
        {newestFirst.map(({ id, name, startDate, endDate }) => (
          <Row
            key={id}
            icon="school-outline"
            tone={id === currentId ? 'primary' : 'grey'}
            title={name}
            detail={formatDateRange(startDate, endDate)}
            trailing={id === currentId ? <Tag label="Current" tone="primary" /> : undefined}
            onPress={() => navigation.navigate('SemesterEditor', { semesterId: id })}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
