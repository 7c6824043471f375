import type { DateRange } from '@leeway/protocol/dates';
import type { ReactNode } from 'react';
import { VERDICT_LOOKS } from '../../../components/Marking/looks';
import { Card } from '../../../components/UI/Card';
import { Icon } from '../../../components/UI/Icon';
import { Inline, Stack } from '../../../components/UI/Layout';
import { Text } from '../../../components/UI/Text';
import type { LeavePlan } from '../../../domain/attendance/leave';
import { verdictText } from '../../../domain/attendance/wording';
import { usePalette } from '../../../hooks/theme';
import { sumBy } from '../../../utils/collections';
import { formatDate, formatDateRange, plural } from '../../../utils/format';

function explain({ verdict, absences }: LeavePlan): string {
  if (absences.length === 0) return 'You would miss no classes.';
  const classes = plural(
    sumBy(absences, ({ missed }) => missed.length),
    'class',
  );
  const [worst, ...others] = absences.filter((absence) => absence.verdict.kind === verdict.kind);
  const who = worst && others.length === 0 ? worst.subject.name : `${others.length + 1} subjects`;
  const outcome = {
    safe: `You would miss ${classes} and stay on target`,
    recovers: `Not safe: you would miss ${classes}, and ${who} would be under target until then`,
    'cannot-recover': `Not safe: you would miss ${classes}, and ${who} would end the semester under target`,
  };
  return `${outcome[verdict.kind]}. This assumes that you attend every other class.`;
}

export function VerdictCard({ leave, plan }: { leave: DateRange; plan: LeavePlan }): ReactNode {
  const { tone, icon } = VERDICT_LOOKS[plan.verdict.kind];
  const backgroundColor = usePalette().tint[tone];
  const days =
    leave.from === leave.until
      ? formatDate(leave.from, 'long')
      : formatDateRange(leave.from, leave.until);

  return (
    <Card accessible role="status" aria-live="polite" style={{ backgroundColor }}>
      <Stack gap={4}>
        <Text variant="label">{days} off</Text>
        <Inline>
          <Icon name={icon} size={24} color={tone} />
          <Text variant="figure" color={tone}>
            {verdictText(plan.verdict)}
          </Text>
        </Inline>
        <Text variant="detail">{explain(plan)}</Text>
      </Stack>
    </Card>
  );
}
