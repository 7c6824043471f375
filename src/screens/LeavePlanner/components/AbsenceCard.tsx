import type { ReactNode } from 'react';
import { FigureBar } from '../../../components/FigureBar';
import { VERDICT_LOOKS } from '../../../components/Marking/looks';
import { RemarkLine } from '../../../components/Outlook';
import { SubjectName } from '../../../components/SubjectName';
import { Card } from '../../../components/UI/Card';
import { Icon } from '../../../components/UI/Icon';
import { Inline } from '../../../components/UI/Layout';
import { Text } from '../../../components/UI/Text';
import { unitsOf } from '../../../domain/attendance/counting';
import type { Absence } from '../../../domain/attendance/leave';
import { percentText, tallyText, verdictText } from '../../../domain/attendance/wording';
import { plural } from '../../../utils/format';

export function AbsenceCard({ absence }: { absence: Absence }): ReactNode {
  const { subject, missed, before, after, verdict, wasOutOfReach } = absence;
  const units = unitsOf(missed);
  const cost = `You miss ${plural(missed.length, 'class')}${units > missed.length ? `, counting as ${units}` : ''}`;
  const outcome = wasOutOfReach ? 'The target is out of reach already' : verdictText(verdict);

  return (
    <Card
      accessible
      role="group"
      aria-label={`${subject.name}. ${cost}. From ${percentText(before)} to ${percentText(after)}. ${outcome}.`}
    >
      <Inline>
        <SubjectName subject={subject} detail={cost} />
      </Inline>
      <Inline spread wrap>
        <Inline>
          <Text variant="figure" color="grey">
            {percentText(before)}
          </Text>
          <Icon name="arrow-forward" size={18} />
          <Text variant="figure" color={after.forecast.status}>
            {percentText(after)}
          </Text>
        </Inline>
        <Text variant="strong">{tallyText(after.tally)}</Text>
      </Inline>
      <FigureBar figure={after} />
      <RemarkLine text={outcome} {...VERDICT_LOOKS[verdict.kind]} />
    </Card>
  );
}
