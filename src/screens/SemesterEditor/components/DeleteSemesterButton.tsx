import type { ReactNode } from 'react';
import { Button } from '../../../components/UI/Button';
import { remove } from '../../../domain/records/changes';
import { ENTITY_NOUNS } from '../../../domain/records/entities';
import { SAVE_FAILED, useAttempt } from '../../../hooks/useAttempt';
import { useSave } from '../../../hooks/useSave';
import { useDataStore } from '../../../state/data';
import { useDialogs } from '../../../state/dialog';
import type { Semester } from '../../../types/records';
import { plural } from '../../../utils/format';

const CONTENTS = ['subject', 'slot', 'session', 'gradeEntry'] as const;

interface Props {
  semester: Semester;
  onDeleted: () => unknown;
}

export function DeleteSemesterButton({ semester: { id, name }, onDeleted }: Props): ReactNode {
  const save = useSave();
  const attempt = useAttempt();
  const { confirm } = useDialogs();
  const countInSemester = useDataStore((state) => state.countInSemester);

  async function confirmAndDelete(): Promise<void> {
    const counts = await Promise.all(
      CONTENTS.map(async (entity) =>
        plural(await countInSemester(entity, id), ENTITY_NOUNS[entity]),
      ),
    );
    const confirmed = await confirm({
      title: `Delete ${name}?`,
      message: `This also deletes what is in it: ${counts.join(', ')}.`,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (confirmed && (await save([remove('semester', id)], `${name} deleted`))) onDeleted();
  }

  return (
    <Button
      variant="dashed"
      tone="red"
      icon="trash-outline"
      label="Delete semester"
      onPress={() => attempt(confirmAndDelete, SAVE_FAILED)}
    />
  );
}
