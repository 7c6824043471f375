import type { ReactNode } from 'react';
import { Button } from '../../../components/UI/Button';
import { Row } from '../../../components/UI/Row';
import { RowGroup } from '../../../components/UI/RowGroup';
import { scopesFor } from '../../../domain/schedule/editScope';
import type { EditScope, OpenedClass } from '../../../domain/schedule/editScope';
import { isOneOff } from '../../../domain/schedule/slotDates';
import { planSlotDelete } from '../../../domain/schedule/slotRemoval';
import { useSave } from '../../../hooks/useSave';
import { useToday } from '../../../state/clock';
import { useDialogs } from '../../../state/dialog';
import { useTimetable } from '../../../state/records';
import { formatDate } from '../../../utils/format';
import { useSlotForm } from '../useSlotForm';

interface Props {
  opened: OpenedClass;
  onRemoved: () => unknown;
}

/** What can be done to a slot, or to the opened class alone, besides editing its fields. */
export function SlotActions({ opened, onRemoved }: Props): ReactNode {
  const timetable = useTimetable();
  const today = useToday();
  const save = useSave();
  const { confirm } = useDialogs();
  const { change } = useSlotForm();
  const day = formatDate(opened.date, 'withWeekday');
  const repeats = !isOneOff(opened.slot);
  const noun = repeats ? 'slot' : 'class';

  async function remove(scope: EditScope, doneMessage: string): Promise<void> {
    if (await save(planSlotDelete(timetable, { ...opened, scope }), doneMessage)) onRemoved();
  }

  async function confirmAndDelete(): Promise<void> {
    const confirmed = await confirm({
      title: `Delete this ${noun}?`,
      message: `${repeats ? 'All its classes leave' : 'It leaves'} your timetable. Marks are kept, and still count.`,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (confirmed) await remove('all', repeats ? 'Slot deleted' : 'Class deleted');
  }

  return (
    <>
      {repeats && (
        <RowGroup>
          <Row
            icon="arrow-redo-outline"
            title="Move this class"
            detail={`Only ${day}`}
            onPress={() => change({ repeats: false })}
          />
          <Row
            icon="remove-circle-outline"
            tone="amber"
            title="Drop this class"
            detail={`No class on ${day}, and no mark`}
            trailing={null}
            onPress={() => remove('this', `Class on ${day} dropped`)}
          />
          {scopesFor(timetable, opened, today).includes('onward') && (
            <Row
              icon="stop-circle-outline"
              tone="amber"
              title="End the slot here"
              detail={`No classes from ${day} on`}
              trailing={null}
              onPress={() => remove('onward', `Classes from ${day} on dropped`)}
            />
          )}
        </RowGroup>
      )}
      <Button
        variant="dashed"
        tone="red"
        icon="trash-outline"
        label={`Delete ${noun}`}
        onPress={confirmAndDelete}
      />
    </>
  );
}
