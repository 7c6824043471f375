import type { ReactNode } from 'react';
import { Card } from '../../../components/UI/Card';
import { Notice } from '../../../components/UI/Notice';
import { Text } from '../../../components/UI/Text';
import type { GoalAnswer } from '../../../domain/grades/goal';
import { plural } from '../../../utils/format';

export function GoalAnswerCard({
  answer,
  credits,
}: {
  answer: GoalAnswer;
  credits: number;
}): ReactNode {
  const span = `over the next ${plural(credits, 'credit')}`;
  switch (answer.kind) {
    case 'out-of-reach':
      return (
        <Notice
          tone="amber"
          title="Out of reach"
          message={`Even top grades ${span} would give a CGPA of ${answer.bestCgpa}.`}
        />
      );
    case 'secured':
      return (
        <Notice
          tone="green"
          title="Already safe"
          message={`Whatever you get ${span}, your CGPA stays at ${answer.worstCgpa} or more.`}
        />
      );
    case 'needs':
      return (
        <Card
          hero
          accessible
          role="group"
          aria-label={`You need an SGPA of ${answer.sgpa} ${span}.`}
          style={{ gap: 0 }}
        >
          <Text color="grey" centered>
            You need an SGPA of
          </Text>
          <Text variant="hero" color="primary" centered>
            {answer.sgpa}
          </Text>
          <Text color="grey" centered>
            {span}
          </Text>
        </Card>
      );
  }
}
