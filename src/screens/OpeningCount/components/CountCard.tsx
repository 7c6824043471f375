import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { FormText } from '../../../components/Form/FormText';
import { RemarkLine } from '../../../components/Outlook';
import { STATUS_ICONS } from '../../../components/StatusBadge';
import { SubjectName } from '../../../components/SubjectName';
import { Card } from '../../../components/UI/Card';
import { Inline } from '../../../components/UI/Layout';
import { standingOf } from '../../../domain/attendance/standing';
import { openingText, percentText, tallyText } from '../../../domain/attendance/wording';
import { useNow } from '../../../state/clock';
import { useSettings, useTimetable } from '../../../state/records';
import type { Subject } from '../../../types/records';
import { countRowRules } from '../openingForm';
import type { OpeningControl } from '../openingForm';

interface Props {
  control: OpeningControl;
  subject: Subject;
  index: number;
}

/** Shows a wrong date before it is saved, since the date decides which marks are added. */
function Result({ subject }: { subject: Subject }): ReactNode {
  const { defaultTargetPct } = useSettings();
  const standing = standingOf(useTimetable(), subject, { defaultTargetPct, now: useNow() });
  const { status } = standing.forecast;
  const text = `Your figure becomes ${tallyText(standing.tally)} (${percentText(standing)})`;
  return <RemarkLine text={text} tone={status} icon={STATUS_ICONS[status]} />;
}

export function CountCard({ control, subject, index }: Props): ReactNode {
  const [typed, asOf] = useWatch({ control, name: [`counts.${index}`, 'asOf'] });
  const count = countRowRules.safeParse(typed).data;
  const field = { control, grow: true, inputMode: 'numeric' } as const;
  return (
    <Card>
      <Inline>
        <SubjectName
          subject={subject}
          detail={subject.opening ? `Now: ${openingText(subject.opening)}` : subject.code}
        />
      </Inline>
      <Inline gap={12} align="flex-start">
        <FormText
          {...field}
          name={`counts.${index}.attended`}
          label="Attended"
          aria-label={`Attended, ${subject.name}`}
        />
        <FormText
          {...field}
          name={`counts.${index}.held`}
          label="Held"
          aria-label={`Held, ${subject.name}`}
        />
      </Inline>
      {count && <Result subject={{ ...subject, opening: { ...count, asOf } }} />}
    </Card>
  );
}
