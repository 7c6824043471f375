import type { ReactNode } from 'react';
import type { Figure } from '../domain/attendance/standing';
import { figureSentence, percentText, tallyText } from '../domain/attendance/wording';
import { FigureBar } from './FigureBar';
import { StatusBadge } from './StatusBadge';
import { Card } from './UI/Card';
import { Inline, Stack } from './UI/Layout';
import { Text } from './UI/Text';

interface Props {
  title: string;
  figure: Figure;
  children?: ReactNode;
}

/** The card that leads a screen with one attendance figure. */
export function FigureHero({ title, figure, children }: Props): ReactNode {
  return (
    <Card hero>
      <Inline spread>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <StatusBadge figure={figure} />
      </Inline>
      <Stack gap={0} accessible role="group" aria-label={figureSentence(figure)}>
        <Text variant="hero" color={figure.forecast.status} centered>
          {percentText(figure)}
        </Text>
        <Text variant="detail" color="grey" centered>
          {tallyText(figure.tally)} attended · target {figure.targetPct}%
        </Text>
      </Stack>
      <FigureBar figure={figure} />
      {children}
    </Card>
  );
}
