import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../../components/UI/Button';
import { Card } from '../../../components/UI/Card';
import { Inline } from '../../../components/UI/Layout';
import { Notice } from '../../../components/UI/Notice';
import { Divider } from '../../../components/UI/RowGroup';
import { Section } from '../../../components/UI/Section';
import { Text } from '../../../components/UI/Text';
import type { Standing } from '../../../domain/attendance/standing';
import type { TermForecast } from '../../../domain/attendance/term';
import { percentText } from '../../../domain/attendance/wording';
import { formatDate, plural } from '../../../utils/format';
import { TrendChart } from './TrendChart';

function factsOf(
  { upcoming, targetPct }: Standing,
  term: TermForecast,
): [label: string, value: string][] {
  const { unitsLeft, allowance, best, backOnTarget } = term;
  if (unitsLeft === 0) return [['Classes left', 'None']];
  const weight = unitsLeft === upcoming.length ? '' : `, counting as ${unitsLeft}`;
  return Object.entries({
    'Classes left': `${upcoming.length}${weight}`,
    'Can miss over the term': allowance > 0 ? String(allowance) : 'None',
    'Best possible': percentText({ tally: best, targetPct }),
    ...(backOnTarget && { 'Back on target': formatDate(backOnTarget, 'withWeekday') }),
  });
}

function warningOf({ targetPct, unmarked }: Standing, { best, unitsLeft }: TermForecast): string {
  const ending = `${percentText({ tally: best, targetPct })}, under your target of ${targetPct}%.`;
  return [
    unitsLeft > 0
      ? `Even if you attend every class left, you end at ${ending}`
      : `You end at ${ending}`,
    unmarked.length > 0
      ? `Catching up on ${plural(unmarked.length, 'unmarked class')} may change that.`
      : 'Ask your tutor about extra classes or excused leave.',
  ].join(' ');
}

export function TermOutlook({ standing }: { standing: Standing }): ReactNode {
  const navigation = useNavigation();
  const { term, tally, subject } = standing;
  const hasChart = tally.held > 0;

  return (
    <Section title="End of term" icon="flag-outline">
      {term?.outOfReach && (
        <Notice tone="red" title="The target is out of reach" message={warningOf(standing, term)} />
      )}
      {(term !== null || hasChart) && (
        <Card>
          {term &&
            factsOf(standing, term).map(([label, value]) => (
              <Inline
                key={label}
                spread
                wrap
                accessible
                role="group"
                aria-label={`${label}: ${value}`}
              >
                <Text color="grey">{label}</Text>
                <Text variant="strong">{value}</Text>
              </Inline>
            ))}
          {term && hasChart && <Divider />}
          {hasChart && <TrendChart standing={standing} />}
        </Card>
      )}
      {!term && (
        <Notice message="Put this subject in your timetable to see how many classes are left, and how many of them you can miss.">
          <Button
            variant="dashed"
            icon="add"
            label="Add slot"
            onPress={() =>
              navigation.navigate('SlotEditor', { prefill: { subjectId: subject.id } })
            }
          />
        </Notice>
      )}
    </Section>
  );
}
