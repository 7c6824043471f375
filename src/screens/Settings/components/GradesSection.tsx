import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Row } from '../../../components/UI/Row';
import { RowGroup } from '../../../components/UI/RowGroup';
import { Section } from '../../../components/UI/Section';
import { scaleName } from '../../../domain/grades/scales';
import { patch } from '../../../domain/records/changes';
import { COUNTED_ATTEMPTS, useAskRetakeRule } from '../../../hooks/useRetakeRule';
import { useSave } from '../../../hooks/useSave';
import { useSettings } from '../../../state/records';
import type { Settings } from '../../../types/records';
import { plural } from '../../../utils/format';

function formulaText({ percentage }: Settings): string {
  if (!percentage) return 'Not shown';
  const { multiplier, offset } = percentage;
  const shift = offset === 0 ? '' : ` ${offset < 0 ? '−' : '+'} ${Math.abs(offset)}`;
  return `CGPA × ${multiplier}${shift}`;
}

export function GradesSection(): ReactNode {
  const navigation = useNavigation();
  const save = useSave();
  const askRetakeRule = useAskRetakeRule();
  const settings = useSettings();
  const counts = settings.retakeRule?.counts;

  async function changeRetakeRule(): Promise<void> {
    const retakeRule = await askRetakeRule();
    if (retakeRule)
      await save([patch('settings', settings.id, { retakeRule })], 'Retake rule changed');
  }

  return (
    <Section title="Grades" icon="ribbon">
      <RowGroup>
        <Row
          icon="ribbon-outline"
          title="Grading scale"
          detail={`${scaleName(settings)}, ${plural(settings.decimals, 'decimal')}`}
          onPress={() => navigation.navigate('GradingScale')}
        />
        <Row
          icon="repeat"
          tone="secondary"
          title="Retakes"
          detail={counts ? `${COUNTED_ATTEMPTS[counts]} counts` : 'Asked at your first retake'}
          onPress={changeRetakeRule}
        />
        <Row
          icon="calculator-outline"
          tone="green"
          title="Percentage"
          detail={formulaText(settings)}
          onPress={() => navigation.navigate('PercentageFormula')}
        />
      </RowGroup>
    </Section>
  );
}
