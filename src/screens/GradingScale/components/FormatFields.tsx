import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { FormChips } from '../../../components/Form/FormChips';
import { Card } from '../../../components/UI/Card';
import { Section } from '../../../components/UI/Section';
import { gradeAverage } from '../../../domain/grades/average';
import type { GradingDraft } from '../../../domain/grades/grading';

const DECIMALS = [0, 1, 2, 3, 4].map((value) => ({ value, label: String(value) }));
const ROUNDINGS = [
  { value: 'half-up', label: 'Round' },
  { value: 'truncate', label: 'Cut off' },
];
const EXAMPLE = 3.56789;

export function FormatFields(): ReactNode {
  const { control } = useFormContext<GradingDraft>();
  const [decimals, rounding] = useWatch({ control, name: ['decimals', 'rounding'] });
  const shown = gradeAverage([{ credits: 1, points: EXAMPLE }], { decimals, rounding });
  return (
    <Section title="SGPA and CGPA" icon="calculator">
      <Card>
        <FormChips control={control} name="decimals" label="Decimals" options={DECIMALS} />
        <FormChips
          control={control}
          name="rounding"
          label="Further digits"
          hint={`${EXAMPLE} reads ${shown}.`}
          options={ROUNDINGS}
        />
      </Card>
    </Section>
  );
}
