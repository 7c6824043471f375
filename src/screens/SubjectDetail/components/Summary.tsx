import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FigureHero } from '../../../components/FigureHero';
import { ImportedAge } from '../../../components/ImportedAge';
import { outlookOf, RemarkLine } from '../../../components/Outlook';
import { Stack } from '../../../components/UI/Layout';
import { Text } from '../../../components/UI/Text';
import { UnmarkedLink } from '../../../components/UnmarkedLink';
import type { Standing } from '../../../domain/attendance/standing';
import { forecastLine, statusText } from '../../../domain/attendance/wording';

export function Summary({ standing }: { standing: Standing }): ReactNode {
  return (
    <FigureHero title={statusText(standing)} figure={standing}>
      <Stack gap={4} style={styles.answer}>
        <Text variant="figure" color={standing.forecast.status} centered>
          {forecastLine(standing)}
        </Text>
        {outlookOf(standing).map((remark) => (
          <RemarkLine key={remark.text} {...remark} />
        ))}
      </Stack>
      {standing.history.some(({ portal }) => portal !== null) && <ImportedAge />}
      <UnmarkedLink count={standing.unmarked.length} subjectId={standing.subject.id} />
    </FigureHero>
  );
}

const styles = StyleSheet.create({ answer: { alignItems: 'center', marginTop: 4 } });
