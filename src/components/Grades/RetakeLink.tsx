import type { ReactNode } from 'react';
import { suggestedAttempt } from '../../domain/grades/retakeLinks';
import type { Attempt } from '../../domain/grades/retakeLinks';
import { SwitchRow } from '../UI/SwitchRow';

interface Props {
  attempts: readonly Attempt[];
  title: string;
  retakeOf: string | null;
  onChange: (retakeOf: string | null) => unknown;
}

/** Shows a row's link to an earlier attempt, or offers one when the titles match. */
export function RetakeLink({ attempts, title, retakeOf, onChange }: Props): ReactNode {
  const attempt = retakeOf
    ? attempts.find(({ entry }) => entry.id === retakeOf)
    : suggestedAttempt(attempts, title);
  if (!attempt && !retakeOf) return null;
  return (
    <SwitchRow
      icon="repeat"
      tone="secondary"
      title={retakeOf ? 'This is a retake' : 'Is this a retake?'}
      detail={
        attempt && `${attempt.entry.title}: ${attempt.entry.grade} in ${attempt.semester.name}`
      }
      value={retakeOf !== null}
      onChange={(isRetake) => onChange(isRetake && attempt ? attempt.entry.id : null)}
    />
  );
}
