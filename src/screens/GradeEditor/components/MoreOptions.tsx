import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { Disclosure } from '../../../components/UI/Disclosure';
import { Row } from '../../../components/UI/Row';
import { RowGroup } from '../../../components/UI/RowGroup';
import { SwitchRow } from '../../../components/UI/SwitchRow';
import type { Attempt } from '../../../domain/grades/retakeLinks';
import type { RowDraft } from '../../../domain/grades/rows';
import { useDialogs } from '../../../state/dialog';

export function MoreOptions({ attempts }: { attempts: readonly Attempt[] }): ReactNode {
  const { choose } = useDialogs();
  const { control } = useFormContext<RowDraft>();
  const { field: leftOut } = useController({ control, name: 'leftOut' });
  const { field: retakeOf } = useController({ control, name: 'retakeOf' });

  async function pickAttempt(): Promise<void> {
    const failedFirst = [...attempts].sort(
      (a, b) => Number(a.entry.earnsCredit) - Number(b.entry.earnsCredit),
    );
    const picked = await choose({
      title: 'Which course does it retake?',
      selected: retakeOf.value,
      options: failedFirst.map(({ entry, semester }) => ({
        value: entry.id,
        label: entry.title,
        detail: `${entry.grade} in ${semester.name}`,
      })),
    });
    if (picked) retakeOf.onChange(picked);
  }

  return (
    <Disclosure initiallyOpen={leftOut.value}>
      <RowGroup>
        {attempts.length > 0 && (
          <Row
            title="Link to an earlier attempt"
            detail="For a retake under another name"
            onPress={pickAttempt}
          />
        )}
        <SwitchRow
          title="Leave out of the GPA"
          detail="For a graded course that does not count, such as a transfer"
          value={leftOut.value}
          onChange={leftOut.onChange}
        />
      </RowGroup>
    </Disclosure>
  );
}
