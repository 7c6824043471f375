import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { gradeOptions } from '../../../components/Grades/FormGrade';
import { GradeBadge } from '../../../components/Grades/GradeBadge';
import { ChipGroup } from '../../../components/UI/ChipGroup';
import { Icon } from '../../../components/UI/Icon';
import { Inline, Stack } from '../../../components/UI/Layout';
import { Text } from '../../../components/UI/Text';
import { Touchable } from '../../../components/UI/Touchable';
import type { GradeMove } from '../../../domain/grades/remap';
import type { Scale } from '../../../domain/grades/scales';
import { spokenGrade, worthOf } from '../../../domain/grades/wording';
import type { GradeLetter } from '../../../types/records';
import { plural } from '../../../utils/format';

interface Props {
  move: GradeMove;
  scale: Scale;
  onChange: (letter: string) => void;
}

function spoken(grade: GradeLetter): string {
  return `${spokenGrade(grade.letter)} (${worthOf(grade)})`;
}

/** One grade in use and what it becomes. It opens to offer the new scale's grades. */
export function MoveRow({ move: { from, to, rowCount }, scale, onChange }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const courses = plural(rowCount, 'course');
  const worth =
    from.points === to.points
      ? worthOf(to)
      : `${worthOf(to)}, was ${from.points ?? 'outside the GPA'}`;

  function select(letter: string): void {
    onChange(letter);
    setIsOpen(false);
  }

  return (
    <View style={isOpen && styles.open}>
      <Touchable
        aria-label={`${spoken(from)} becomes ${spoken(to)} in ${courses}.`}
        aria-expanded={isOpen}
        style={styles.row}
        onPress={() => setIsOpen(!isOpen)}
      >
        <Inline grow wrap gap={6}>
          <GradeBadge grade={from.letter} tone="grey" />
          <Icon name="arrow-forward" size={16} />
          <GradeBadge grade={to.letter} tone="primary" />
          <Stack gap={2} style={styles.note}>
            <Text variant="label">{courses}</Text>
            <Text variant="caption" color="grey">
              {worth}
            </Text>
          </Stack>
        </Inline>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} />
      </Touchable>
      {isOpen && (
        <ChipGroup
          label="New grade"
          options={gradeOptions(scale)}
          selected={to.letter}
          onSelect={select}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingVertical: 12 },
  note: { flexShrink: 1, marginLeft: 4 },
  open: { paddingBottom: 8 },
});
