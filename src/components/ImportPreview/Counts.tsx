import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ImportSummary } from '../../domain/imports/summary';
import { plural } from '../../utils/format';
import { Card } from '../UI/Card';
import { Stack } from '../UI/Layout';
import { Text } from '../UI/Text';

interface Props {
  summary: ImportSummary;
  hasMarks: boolean;
}

export function Counts({ summary, hasMarks }: Props): ReactNode {
  const counts = [
    plural(summary.subjects, 'subject'),
    plural(summary.classes, 'class'),
    ...(hasMarks ? [plural(summary.marks, 'mark')] : []),
  ];
  return (
    <Card
      hero
      accessible
      role="group"
      aria-label={`To import: ${counts.join(', ')}`}
      style={styles.card}
    >
      {counts
        .map((text) => text.split(' '))
        .map(([count, noun]) => (
          <Stack key={noun} gap={0}>
            <Text variant="title" color="primary" centered>
              {count}
            </Text>
            <Text variant="detail" color="grey" centered>
              {noun}
            </Text>
          </Stack>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around' },
});
