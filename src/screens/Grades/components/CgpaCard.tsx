import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { describeFigures, FigureRow } from '../../../components/Grades/FigureRow';
import { Button } from '../../../components/UI/Button';
import { Card } from '../../../components/UI/Card';
import { Inline, Stack } from '../../../components/UI/Layout';
import { Text } from '../../../components/UI/Text';
import { percentageOf } from '../../../domain/grades/percentage';
import type { Results } from '../../../domain/grades/results';
import { topPoints } from '../../../domain/grades/scales';
import type { Settings } from '../../../types/records';

export function CgpaCard({
  results,
  settings,
}: {
  results: Results;
  settings: Settings;
}): ReactNode {
  const navigation = useNavigation();
  const { cgpa, creditsEarned, creditsCounted } = results;
  const percentage = percentageOf(cgpa, settings.percentage);
  const label = `CGPA out of ${topPoints(settings)}`;
  return (
    <Card hero style={styles.card}>
      <Stack gap={0} accessible role="group" aria-label={describeFigures([{ label, value: cgpa }])}>
        <Text variant="hero" color="primary" centered>
          {cgpa}
        </Text>
        <Text variant="detail" color="grey" centered>
          {label}
        </Text>
      </Stack>
      <FigureRow
        figures={[
          { label: 'Credits earned', value: creditsEarned, color: 'green' },
          { label: 'Credits counted', value: creditsCounted },
          ...(percentage
            ? [{ label: 'Percentage', value: percentage, color: 'secondary' } as const]
            : []),
        ]}
      />
      <Inline wrap gap={10}>
        <Button
          variant="dashed"
          icon="flag-outline"
          label="Plan CGPA"
          style={styles.action}
          onPress={() => navigation.navigate('GradeGoal')}
        />
        <Button
          variant="dashed"
          icon="flask-outline"
          label="Try grades"
          style={styles.action}
          onPress={() => navigation.navigate('GradeTrial')}
        />
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 18 },
  action: { flexGrow: 1, paddingHorizontal: 6 },
});
