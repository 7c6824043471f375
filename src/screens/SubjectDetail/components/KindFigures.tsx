import type { ReactNode } from 'react';
import { FigureBar } from '../../../components/FigureBar';
import { StatusBadge } from '../../../components/StatusBadge';
import { Card } from '../../../components/UI/Card';
import { Inline, Stack } from '../../../components/UI/Layout';
import { Section } from '../../../components/UI/Section';
import { Text } from '../../../components/UI/Text';
import { KIND_LABELS } from '../../../constants/classKinds';
import type { Standing } from '../../../domain/attendance/standing';
import { figureSentence, percentText, tallyText } from '../../../domain/attendance/wording';

export function KindFigures({ standing: { byKind, subject } }: { standing: Standing }): ReactNode {
  if (byKind.length < 2) return null;
  return (
    <Section title="By type" icon="layers-outline">
      <Card>
        <Stack gap={18}>
          {byKind.map((figure) => {
            const name = `${KIND_LABELS[figure.kind]}s`;
            return (
              <Stack
                key={figure.kind}
                gap={8}
                accessible
                role="group"
                aria-label={`${name}. ${figureSentence(figure)}.`}
              >
                <Inline spread wrap>
                  <Text variant="strong">{name}</Text>
                  <Inline>
                    <Text variant="detail" color="grey">
                      {tallyText(figure.tally)}
                    </Text>
                    <Text variant="strong" color={figure.forecast.status}>
                      {percentText(figure)}
                    </Text>
                    <StatusBadge figure={figure} size={26} />
                  </Inline>
                </Inline>
                <FigureBar figure={figure} />
              </Stack>
            );
          })}
          {subject.opening?.held ? (
            <Text variant="caption" color="grey">
              These leave out the opening count, which has no type.
            </Text>
          ) : null}
        </Stack>
      </Card>
    </Section>
  );
}
