import type { ReactNode } from 'react';
import { useFieldArray, useFormContext, useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/UI/Button';
import { Card } from '../../../components/UI/Card';
import { Inline } from '../../../components/UI/Layout';
import { Notice } from '../../../components/UI/Notice';
import { Section } from '../../../components/UI/Section';
import { Text } from '../../../components/UI/Text';
import { TOUCH_TARGET } from '../../../constants/theme';
import { MAX_LETTERS } from '../../../domain/grades/grading';
import type { GradingDraft } from '../../../domain/grades/grading';
import { LetterLine } from './LetterLine';

const HEADING = { variant: 'label', maxFontSizeMultiplier: 1.5 } as const;

export function LetterTable(): ReactNode {
  const { control } = useFormContext<GradingDraft>();
  const { fields, append, remove } = useFieldArray({ control, name: 'customLetters' });
  const errors = useFormState({ control }).errors.customLetters;
  const tableError = errors?.root?.message ?? errors?.message;

  return (
    <Section title="Your grades" icon="ribbon">
      <Card style={styles.table}>
        <Inline aria-hidden>
          <Text {...HEADING} style={styles.column}>
            Grade
          </Text>
          <Text {...HEADING} style={styles.column}>
            Points
          </Text>
          <Text {...HEADING} style={styles.buttons}>
            Earns credit
          </Text>
        </Inline>
        {fields.map(({ id }, index) => (
          <LetterLine key={id} index={index} onRemove={() => remove(index)} />
        ))}
        {tableError ? <Notice tone="red" message={tableError} /> : null}
        <Text variant="caption" color="grey">
          Leave the points empty for a grade outside the GPA. Pass, No pass, Withdrawn and Audit are
          always offered.
        </Text>
        <Button
          variant="dashed"
          icon="add"
          label="Add a grade"
          disabled={fields.length >= MAX_LETTERS}
          onPress={() => append({ letter: '', points: '', earnsCredit: true })}
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  table: { gap: 8 },
  column: { flex: 1 },
  buttons: { width: 2 * TOUCH_TARGET, flexShrink: 0 },
});
