import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { describeFigures } from '../../../components/Grades/FigureRow';
import { Card } from '../../../components/UI/Card';
import { Icon } from '../../../components/UI/Icon';
import { Inline, Stack } from '../../../components/UI/Layout';
import { Tag } from '../../../components/UI/Tag';
import { Text } from '../../../components/UI/Text';
import { NO_FIGURE } from '../../../domain/grades/average';
import { listedTwice } from '../../../domain/grades/courses';
import type { SemesterResult } from '../../../domain/grades/results';
import { plural } from '../../../utils/format';

interface Props {
  result: SemesterResult;
  isCurrent: boolean;
}

function contentsOf({ summary, entries, creditsEarned }: SemesterResult): string {
  if (summary) return `Entered as SGPA, ${plural(summary.credits, 'credit')}`;
  if (entries.length === 0) return 'No grades yet';
  const counts = `${plural(entries.length, 'course')}, ${plural(creditsEarned, 'credit')} earned`;
  const repeated = listedTwice(entries);
  return repeated ? `${counts}. ${repeated} is listed twice` : counts;
}

export const SemesterCard = memo(function SemesterCard({ result, isCurrent }: Props): ReactNode {
  const navigation = useNavigation();
  const { semester, sgpa } = result;
  const contents = contentsOf(result);
  const figure = describeFigures([{ label: 'SGPA', value: sgpa }]);
  return (
    <Card
      aria-label={`${semester.name}. ${figure} ${contents}.${isCurrent ? ' Current semester.' : ''}`}
      onPress={() => navigation.navigate('SemesterGrades', { semesterId: semester.id })}
    >
      <Inline>
        <Stack gap={4} grow>
          <Inline wrap>
            <Text variant="heading">{semester.name}</Text>
            {isCurrent && <Tag label="Current" tone="primary" />}
          </Inline>
          <Text variant="detail" color="grey">
            {contents}
          </Text>
        </Stack>
        <Stack gap={0} style={styles.figure}>
          <Text variant="figure" color={sgpa === NO_FIGURE ? 'grey' : 'primary'}>
            {sgpa}
          </Text>
          <Text variant="caption" color="grey">
            SGPA
          </Text>
        </Stack>
        <Icon name="chevron-forward" size={18} />
      </Inline>
    </Card>
  );
});

const styles = StyleSheet.create({ figure: { alignItems: 'flex-end' } });
