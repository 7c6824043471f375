import { useState } from 'react';
import type { ReactNode } from 'react';
import { subjectRules } from '../../domain/schedule/rules';
import { Dialog } from '../Modals/Dialog';
import { Button } from '../UI/Button';
import { TextField } from '../UI/TextField';

interface Props {
  name: string;
  onRename: (name: string) => void;
  onClose: () => void;
}

export function RenameDialog({ name, onRename, onClose }: Props): ReactNode {
  const [text, setText] = useState(name);
  const checked = subjectRules.shape.name.safeParse(text);

  function rename(): void {
    if (!checked.success) return;
    onRename(checked.data);
    onClose();
  }

  return (
    <Dialog
      title="Rename subject"
      onCancel={onClose}
      actions={<Button label="Save" onPress={rename} />}
    >
      <TextField
        label="Name"
        value={text}
        error={checked.error?.issues[0]?.message}
        selectTextOnFocus
        onChangeText={setText}
        onSubmitEditing={rename}
      />
    </Dialog>
  );
}
