import { useNavigation } from '@react-navigation/native';
import type { DefaultValues, FieldPath, FieldValues } from 'react-hook-form';
import type * as z from 'zod/mini';
import { messageFor } from '../utils/errors';
import { useEditorForm } from './useEditorForm';

interface Options<Typed extends FieldValues, Checked, Result> {
  schema: z.ZodMiniType<Checked, Typed>;
  defaultValues: DefaultValues<NoInfer<Typed>>;
  send: (values: Checked) => Promise<Result>;
  /** Not called if the student has left the screen meanwhile. */
  onDone: (result: Result) => void;
  /** The field that a failure belongs beside, if there is one. */
  blame?: (error: unknown) => FieldPath<NoInfer<Typed>> | false;
}

export interface RequestState {
  submit: () => void;
  isSubmitting: boolean;
  /** A failure that belongs to no field. */
  problem: string | undefined;
}

/** A screen's form that goes to the server, which may refuse it. */
export function useRequestForm<Typed extends FieldValues, Checked, Result>({
  send,
  onDone,
  blame = () => false,
  ...options
}: Options<Typed, Checked, Result>): ReturnType<typeof useEditorForm<Typed, Checked>> &
  RequestState {
  const navigation = useNavigation();
  const editor = useEditorForm<Typed, Checked>({
    ...options,
    async onSubmit(values): Promise<void> {
      try {
        const result = await send(values);
        if (navigation.isFocused()) onDone(result);
      } catch (error) {
        const message = messageFor(error, 'That did not work. Try again.');
        editor.form.setError(blame(error) || 'root', { message });
      }
    },
  });
  return { ...editor, problem: editor.form.formState.errors.root?.message };
}
