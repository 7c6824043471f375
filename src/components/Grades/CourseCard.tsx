import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import type { Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { Attempt } from '../../domain/grades/retakeLinks';
import type { CheckedSheet, Sheet } from '../../domain/grades/sheet';
import { FormText } from '../Form/FormText';
import { Card } from '../UI/Card';
import { Inline } from '../UI/Layout';
import { Text } from '../UI/Text';
import { FormGrade } from './FormGrade';
import { RetakeLink } from './RetakeLink';

interface Props {
  control: Control<Sheet, unknown, CheckedSheet>;
  index: number;
  attempts: readonly Attempt[];
}

/** One line of a sheet: a course with its credits and grade. */
export function CourseCard({ control, index, attempts }: Props): ReactNode {
  const title = useWatch({ control, name: `lines.${index}.title` });
  const { field: retakeOf } = useController({ control, name: `lines.${index}.retakeOf` });
  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <Inline gap={12} align="flex-start">
        <Text variant="heading" style={styles.title}>
          {title}
        </Text>
        <View style={styles.credits}>
          <FormText
            control={control}
            name={`lines.${index}.credits`}
            label="Credits"
            inputMode="decimal"
            selectTextOnFocus
          />
        </View>
      </Inline>
      <FormGrade control={control} name={`lines.${index}.grade`} optional />
      <RetakeLink
        attempts={attempts}
        title={title}
        retakeOf={retakeOf.value}
        onChange={retakeOf.onChange}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 4 }, title: { flex: 1 }, credits: { width: 112 } });
