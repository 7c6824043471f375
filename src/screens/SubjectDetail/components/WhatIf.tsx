import { useState } from 'react';
import type { ReactNode } from 'react';
import { FigureBar } from '../../../components/FigureBar';
import { StatusBadge } from '../../../components/StatusBadge';
import { Card } from '../../../components/UI/Card';
import { Inline, Stack } from '../../../components/UI/Layout';
import { Section } from '../../../components/UI/Section';
import { Text } from '../../../components/UI/Text';
import { TextField } from '../../../components/UI/TextField';
import type { TextFieldProps } from '../../../components/UI/TextField';
import { countRule } from '../../../domain/attendance/opening';
import { figureOf } from '../../../domain/attendance/standing';
import type { Standing } from '../../../domain/attendance/standing';
import { whatIf } from '../../../domain/attendance/tally';
import {
  figureSentence,
  forecastText,
  percentText,
  tallyText,
  unitNotes,
} from '../../../domain/attendance/wording';
import { parseTypedNumber } from '../../../utils/typedNumber';

/** An empty or mistyped field counts as none. */
function useCountField(label: string): [count: number, field: TextFieldProps] {
  const [value, onChangeText] = useState('');
  const { data = 0, error } = countRule.safeParse(parseTypedNumber(value.trim() || '0'));
  return [
    data,
    {
      label,
      value,
      onChangeText,
      error: error?.issues[0]?.message,
      placeholder: '0',
      inputMode: 'numeric',
      grow: true,
    },
  ];
}

export function WhatIf({ standing }: { standing: Standing }): ReactNode {
  const { tally, targetPct, term } = standing;
  const [attend, attendField] = useCountField('If I attend');
  const [miss, missField] = useCountField('And miss');
  const result = figureOf(whatIf(tally, { attend, miss }), targetPct);
  const line = forecastText(result.forecast);
  const reminders = [
    ...(term && attend + miss > term.unitsLeft ? [`the term has only ${term.unitsLeft} left`] : []),
    ...unitNotes(standing),
  ];

  // The result sits above the fields, where the keyboard cannot cover it.
  return (
    <Section title="What if" icon="calculator-outline">
      <Card>
        <Inline
          gap={12}
          accessible
          role="status"
          aria-live="polite"
          aria-label={`Result. ${figureSentence(result)}. ${line}.`}
        >
          <Stack grow gap={0}>
            <Text variant="figure">
              {attend + miss > 0 ? `You would have ${percentText(result)}` : 'Try some numbers'}
            </Text>
            <Text variant="detail" color="grey">
              {tallyText(result.tally)} · {line}
            </Text>
          </Stack>
          <StatusBadge figure={result} />
        </Inline>
        <FigureBar figure={result} />
        <Inline gap={12} align="flex-start">
          <TextField {...attendField} />
          <TextField {...missField} />
        </Inline>
        {reminders.length > 0 && (
          <Text variant="caption" color="grey">
            Remember that {reminders.join(', and ')}.
          </Text>
        )}
      </Card>
    </Section>
  );
}
