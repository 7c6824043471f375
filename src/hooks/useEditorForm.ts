import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import type { DefaultValues, FieldValues, UseFormReturn } from 'react-hook-form';
import type * as z from 'zod/mini';
import { schemaResolver } from './schemaResolver';
import { useLeaveGuard } from './useLeaveGuard';
import type { Unguarded } from './useLeaveGuard';
import { useSingleFlight } from './useSingleFlight';

interface Options<Typed, Checked> {
  schema: z.ZodMiniType<Checked, Typed>;
  defaultValues: DefaultValues<NoInfer<Typed>>;
  /** Saves, then navigates away if that worked. */
  onSubmit: (values: Checked) => unknown;
}

interface EditorForm<Typed extends FieldValues, Checked> {
  form: UseFormReturn<Typed, unknown, Checked>;
  submit: () => void;
  isSubmitting: boolean;
  unguarded: Unguarded;
}

/** A screen's form: checked by `schema`, submitted once, and guarded against losing edits. */
export function useEditorForm<Typed extends FieldValues, Checked>({
  schema,
  defaultValues,
  onSubmit,
}: Options<Typed, Checked>): EditorForm<Typed, Checked> {
  const navigation = useNavigation();
  const form = useForm<Typed, unknown, Checked>({
    resolver: schemaResolver(schema),
    defaultValues,
  });
  const unguarded = useLeaveGuard(form.formState.isDirty);
  const { run, isBusy } = useSingleFlight(
    // A screen still takes taps while it slides away after a save.
    () => navigation.isFocused() && unguarded(form.handleSubmit(onSubmit)),
  );
  return { form, submit: run, isSubmitting: isBusy, unguarded };
}
