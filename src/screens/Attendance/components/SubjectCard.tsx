import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import type { ReactNode } from 'react';
import { FigureBar } from '../../../components/FigureBar';
import { UNMARKED_LOOK } from '../../../components/Marking/looks';
import { outlookOf, RemarkLine } from '../../../components/Outlook';
import { StatusBadge } from '../../../components/StatusBadge';
import { SubjectName } from '../../../components/SubjectName';
import { Card } from '../../../components/UI/Card';
import { Inline, Stack } from '../../../components/UI/Layout';
import { Tag } from '../../../components/UI/Tag';
import { Text } from '../../../components/UI/Text';
import type { Standing } from '../../../domain/attendance/standing';
import {
  figureSentence,
  forecastLine,
  percentText,
  tallyText,
} from '../../../domain/attendance/wording';

export const SubjectCard = memo(function SubjectCard({
  standing,
}: {
  standing: Standing;
}): ReactNode {
  const navigation = useNavigation();
  const { subject, forecast, tally } = standing;
  const line = forecastLine(standing);
  const outlook = outlookOf(standing);
  const unmarked = standing.unmarked.length > 0 && `${standing.unmarked.length} unmarked`;
  const sentences = [
    subject.name,
    figureSentence(standing),
    line,
    ...outlook.map(({ text }) => text),
    unmarked,
  ];

  return (
    <Card
      aria-label={`${sentences.filter(Boolean).join('. ')}.`}
      onPress={() => navigation.navigate('SubjectDetail', { subjectId: subject.id })}
    >
      <Inline gap={12}>
        <SubjectName subject={subject} detail={subject.code} />
        <StatusBadge figure={standing} />
      </Inline>
      <Stack gap={8}>
        <Inline spread wrap>
          <Inline wrap>
            <Text variant="figure" color={forecast.status}>
              {percentText(standing)}
            </Text>
            {unmarked && <Tag label={unmarked} tone={UNMARKED_LOOK.tone} />}
          </Inline>
          <Text variant="strong">{tallyText(tally)}</Text>
        </Inline>
        <FigureBar figure={standing} />
      </Stack>
      <Stack gap={4}>
        <Text variant="strong" color={forecast.status}>
          {line}
        </Text>
        {outlook.map((remark) => (
          <RemarkLine key={remark.text} {...remark} />
        ))}
      </Stack>
    </Card>
  );
});
