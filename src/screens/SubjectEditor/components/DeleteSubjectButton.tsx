import type { ReactNode } from 'react';
import { Button } from '../../../components/UI/Button';
import { remove } from '../../../domain/records/changes';
import { useSave } from '../../../hooks/useSave';
import { useDialogs } from '../../../state/dialog';
import { useTimetable } from '../../../state/records';
import type { Subject } from '../../../types/records';
import { plural } from '../../../utils/format';

interface Props {
  subject: Subject;
  onDeleted: () => unknown;
}

export function DeleteSubjectButton({ subject: { id, name }, onDeleted }: Props): ReactNode {
  const save = useSave();
  const { confirm } = useDialogs();
  const { slots, sessions } = useTimetable();

  async function confirmAndDelete(): Promise<void> {
    const count = (records: readonly { subjectId: string }[], noun: string): string =>
      plural(records.filter(({ subjectId }) => subjectId === id).length, noun);
    const confirmed = await confirm({
      title: `Delete ${name}?`,
      message: `This also deletes its ${count(slots, 'slot')} and ${count(sessions, 'mark')}.`,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (confirmed && (await save([remove('subject', id)], `${name} deleted`))) onDeleted();
  }

  return (
    <Button
      variant="dashed"
      tone="red"
      icon="trash-outline"
      label="Delete subject"
      onPress={confirmAndDelete}
    />
  );
}
