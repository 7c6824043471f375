import { dequal } from 'dequal/lite';
import type { OpenedClass } from '../../domain/schedule/editScope';
import { describeOverlap } from '../../domain/schedule/overlap';
import { slotFormOf } from '../../domain/schedule/slotForm';
import type { SlotForm } from '../../domain/schedule/slotForm';
import {
  givesClasses,
  planFormEdit,
  planNewSlots,
  scopesForEdit,
} from '../../domain/schedule/slotFormPlans';
import type { FormPlan } from '../../domain/schedule/slotFormPlans';
import { useDevice } from '../../hooks/useDevice';
import { useFormatTime } from '../../hooks/useFormatTime';
import { useSave } from '../../hooks/useSave';
import { useToday } from '../../state/clock';
import { useDialogs } from '../../state/dialog';
import { useTimetable } from '../../state/records';
import { formatDate } from '../../utils/format';
import { scopeOptions } from './scopeOptions';

/** Gives a function that saves the form and answers whether it did. */
export function useSlotSaving(
  opened: OpenedClass | undefined,
  onRefused: (reason: string) => void,
): (form: SlotForm) => Promise<boolean> {
  const timetable = useTimetable();
  const today = useToday();
  const save = useSave();
  const formatTime = useFormatTime();
  const { choose } = useDialogs();
  const newId = useDevice().random.uuid;

  function refuse(reason: string): false {
    onRefused(reason);
    return false;
  }

  async function savePlan({ changes, overlap }: FormPlan, doneMessage: string): Promise<boolean> {
    if (!overlap) return save(changes, doneMessage);
    const day = formatDate(overlap.date, 'withWeekday');
    return refuse(`${describeOverlap(overlap, formatTime)} Both would be on ${day}.`);
  }

  async function saveEdit(original: OpenedClass, form: SlotForm): Promise<boolean> {
    if (dequal(form, slotFormOf(original.slot, original.date))) return true;
    const scopes = scopesForEdit(timetable, original, form, today);
    const options = scopeOptions(
      scopes,
      original.date,
      'Past ones too, and your marks go with them',
    );
    const scope =
      scopes.length > 1 ? await choose({ title: 'Change which classes?', options }) : scopes[0];
    if (!scope) return false;
    const plan = planFormEdit(timetable, { ...original, scope }, form, { today, newId });
    return savePlan(plan, form.repeats && scope !== 'this' ? 'Slot changed' : 'Class changed');
  }

  return async (form) => {
    if (!givesClasses(timetable, form))
      return refuse('That leaves no classes. Check the dates under More.');
    if (opened) return saveEdit(opened, form);
    return savePlan(planNewSlots(timetable, form, newId), 'Added to your timetable');
  };
}
