import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { Control } from 'react-hook-form';
import { FigureRow } from '../../../components/Grades/FigureRow';
import { Stack } from '../../../components/UI/Layout';
import { Text } from '../../../components/UI/Text';
import { NO_FIGURE } from '../../../domain/grades/average';
import { resultsOf } from '../../../domain/grades/results';
import { withTrial } from '../../../domain/grades/sheet';
import type { CheckedSheet, Sheet } from '../../../domain/grades/sheet';
import { COUNTED_ATTEMPTS } from '../../../hooks/useRetakeRule';
import type { Transcript } from '../../../types/transcript';

interface Props {
  control: Control<Sheet, unknown, CheckedSheet>;
  transcript: Transcript;
  semesterId: string;
}

export function TrialFigures({ control, transcript, semesterId }: Props): ReactNode {
  const lines = useWatch({ control, name: 'lines' });
  const trial = withTrial(transcript, semesterId, { lines });
  const { cgpa, semesters } = resultsOf(trial);
  const sgpa = semesters.find(({ semester }) => semester.id === semesterId)?.sgpa ?? NO_FIGURE;
  const { retakeRule } = trial.settings;
  return (
    <Stack gap={6} aria-live="polite">
      <FigureRow
        figures={[
          { label: 'SGPA', value: sgpa, color: 'green' },
          { label: 'New CGPA', value: cgpa, color: 'primary' },
          { label: 'CGPA now', value: resultsOf(transcript).cgpa, color: 'grey' },
        ]}
      />
      {retakeRule && lines.some(({ retakeOf }) => retakeOf) && (
        <Text variant="caption" color="grey" centered>
          {COUNTED_ATTEMPTS[retakeRule.counts]} at a course counts here.
        </Text>
      )}
    </Stack>
  );
}
