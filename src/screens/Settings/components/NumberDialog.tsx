import { useState } from 'react';
import type { ReactNode } from 'react';
import type * as z from 'zod/mini';
import { Button } from '../../../components/UI/Button';
import { TextField } from '../../../components/UI/TextField';
import { Dialog } from '../../../components/Modals/Dialog';

interface Props {
  title: string;
  message: string;
  label: string;
  value: number;
  rule: z.ZodMiniType<number, string>;
  /** Answers whether it was saved. */
  onSave: (value: number) => Promise<boolean>;
  onClose: () => void;
}

/** Edits one whole number. */
export function NumberDialog({
  title,
  message,
  label,
  value,
  rule,
  onSave,
  onClose,
}: Props): ReactNode {
  const [text, setText] = useState(String(value));
  const [error, setError] = useState<string>();

  async function save(): Promise<void> {
    const result = rule.safeParse(text);
    if (!result.success) setError(result.error.issues[0]?.message);
    else if (await onSave(result.data)) onClose();
    else setError('Not saved. Try again.');
  }

  return (
    <Dialog
      title={title}
      message={message}
      onCancel={onClose}
      actions={<Button label="Save" onPress={save} />}
    >
      <TextField
        label={label}
        value={text}
        error={error}
        inputMode="numeric"
        selectTextOnFocus
        onChangeText={setText}
        onSubmitEditing={() => void save()}
      />
    </Dialog>
  );
}
