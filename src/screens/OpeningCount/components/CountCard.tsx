import type { ReactNode } from 'react';
import { FormText } from '../../../components/Form/FormText';
import { SubjectName } from '../../../components/SubjectName';
import { Card } from '../../../components/UI/Card';
import { Inline } from '../../../components/UI/Layout';
import { openingText } from '../../../domain/attendance/wording';
import type { Subject } from '../../../types/records';
import type { OpeningControl } from '../openingForm';

interface Props {
  control: OpeningControl;
  subject: Subject;
  index: number;
}

export function CountCard({ control, subject, index }: Props): ReactNode {
  const field = { control, grow: true, inputMode: 'numeric', selectTextOnFocus: true } as const;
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
    </Card>
  );
}
