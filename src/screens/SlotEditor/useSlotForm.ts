import { useFormContext } from 'react-hook-form';
import type { UseFormReturn } from 'react-hook-form';
import type { SlotForm } from '../../domain/schedule/slotForm';

interface SlotFormContext extends UseFormReturn<SlotForm> {
  /** Sets fields as if the student had, so that they count as edits and their errors clear. */
  change: (fields: Partial<SlotForm>) => void;
}

export function useSlotForm(): SlotFormContext {
  const form = useFormContext<SlotForm>();
  const options = { shouldDirty: true, shouldValidate: form.formState.isSubmitted };
  return { ...form, change: (fields) => form.setValues(fields, options) };
}
