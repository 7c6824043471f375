import type { LocalDate } from '@leeway/protocol/dates';
import { useNavigation } from '@react-navigation/native';
import type { Control } from 'react-hook-form';
import { pastClassRules, planPastClass } from '../../domain/attendance/pastClass';
import type { PastClass, TypedPastClass } from '../../domain/attendance/pastClass';
import { semesterRange } from '../../domain/schedule/ranges';
import { useDevice } from '../../hooks/useDevice';
import { useEditorForm } from '../../hooks/useEditorForm';
import { useExcusedPolicy } from '../../hooks/useExcusedPolicy';
import { useSave } from '../../hooks/useSave';
import { useToday } from '../../state/clock';
import { useTimetable } from '../../state/records';
import type { Routes } from '../../types/navigation';
import { nearestWithin } from '../../utils/months';

export type PastClassControl = Control<TypedPastClass, unknown, PastClass>;

interface PastClassForm {
  control: PastClassControl;
  submit: () => void;
  isSubmitting: boolean;
  /** The latest date that can be marked. */
  lastDate: LocalDate;
}

export function usePastClassForm(given: Routes['PastClassEditor'] = {}): PastClassForm {
  const navigation = useNavigation();
  const timetable = useTimetable();
  const today = useToday();
  const save = useSave();
  const { random, hapticTap } = useDevice();
  const { askOnFirstUse } = useExcusedPolicy();
  const lastDate = nearestWithin(today, semesterRange(timetable.semester));
  const { subjectId = '', date = lastDate, start = null, status = 'attended' } = given;

  const { form, submit, isSubmitting } = useEditorForm({
    schema: pastClassRules(timetable, today),
    defaultValues: {
      subjectId,
      date,
      start,
      status,
      which: null,
      kind: 'lecture',
      units: 1,
      note: '',
    },
    async onSubmit(pastClass) {
      const answer = await askOnFirstUse(pastClass.status);
      if (!answer) return;
      hapticTap();
      const changes = planPastClass(timetable, pastClass, { today, newId: random.uuid });
      if (await save([...answer, ...changes], `Marked ${pastClass.status}`)) navigation.goBack();
    },
  });
  return { control: form.control, submit, isSubmitting, lastDate };
}
