import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Row } from '../../../components/UI/Row';
import { RowGroup } from '../../../components/UI/RowGroup';
import { Section } from '../../../components/UI/Section';
import { patch } from '../../../domain/records/changes';
import { targetRule } from '../../../domain/records/editorRules';
import { useSave } from '../../../hooks/useSave';
import { useRecordsStore, useSettings } from '../../../state/records';
import { NumberRow } from './NumberRow';

export function StudySection(): ReactNode {
  const navigation = useNavigation();
  const save = useSave();
  const settings = useSettings();
  const currentName = useRecordsStore((state) => state.current.semester.name);
  return (
    <Section title="Studies" icon="book">
      <RowGroup>
        <Row
          icon="school-outline"
          title="Semesters"
          detail={`${currentName} is current`}
          onPress={() => navigation.navigate('Semesters')}
        />
        <NumberRow
          icon="flag-outline"
          tone="green"
          title="Default target"
          detail={`${settings.defaultTargetPct}% attendance`}
          message="It applies to every subject that has no target of its own."
          label="Attendance target (%)"
          value={settings.defaultTargetPct}
          rule={targetRule}
          onSave={(defaultTargetPct) =>
            save([patch('settings', settings.id, { defaultTargetPct })])
          }
        />
      </RowGroup>
    </Section>
  );
}
