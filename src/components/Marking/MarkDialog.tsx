import { useState } from 'react';
import type { ReactNode } from 'react';
import { noteRule } from '../../domain/attendance/marking';
import { portalWordOf, whenText } from '../../domain/attendance/wording';
import type { RegisterEntry } from '../../domain/attendance/register';
import { EXCUSED_QUESTION, useExcusedPolicy } from '../../hooks/useExcusedPolicy';
import { useFormatTime } from '../../hooks/useFormatTime';
import { useMarking } from '../../hooks/useMarking';
import type { ExcusedPolicy } from '../../types/records';
import { Dialog } from '../Modals/Dialog';
import { Button } from '../UI/Button';
import { ChipGroup } from '../UI/ChipGroup';
import { Field } from '../UI/Field';
import { SwitchRow } from '../UI/SwitchRow';
import { TextField } from '../UI/TextField';
import { MarkChoice } from './MarkChoice';

interface Props {
  entry: RegisterEntry;
  subjectName: string;
  onClose: () => void;
}

/** Everything that can be done to one class's mark. */
export function MarkDialog({ entry, subjectName, onClose }: Props): ReactNode {
  const marking = useMarking();
  const formatTime = useFormatTime();
  const [status, setStatus] = useState((entry.own ?? entry.portal)?.status);
  const [typedNote, setTypedNote] = useState(entry.own?.note ?? '');
  const [policy, setPolicy] = useState<ExcusedPolicy>();
  const [overridesPortal, setOverridesPortal] = useState(entry.own?.overridesPortal ?? false);
  const [hasTried, setHasTried] = useState(false);
  const note = noteRule.safeParse(typedNote);
  // The question is asked in place, since iOS cannot open one dialog beside another.
  const asksPolicy = useExcusedPolicy().policy === null && status === 'excused';

  async function save(): Promise<void> {
    setHasTried(true);
    if (!status || !note.success || (asksPolicy && !policy)) return;
    const mark = { status, note: note.data, overridesPortal };
    if (await marking.mark([entry], mark, asksPolicy ? policy : undefined)) onClose();
  }

  async function clear(): Promise<void> {
    if (await marking.clear(entry)) onClose();
  }

  const actions = (
    <>
      <Button label="Save" onPress={save} />
      {entry.own && <Button variant="plain" tone="red" label="Clear mark" onPress={clear} />}
    </>
  );

  return (
    <Dialog
      title={subjectName}
      message={whenText(entry, formatTime)}
      actions={actions}
      onCancel={onClose}
    >
      <Field label="Your mark" error={hasTried && !status ? 'Choose a mark.' : undefined}>
        <MarkChoice label="Your mark" selected={status} onSelect={setStatus} />
      </Field>
      {entry.portal && (
        <SwitchRow
          title="Count my mark"
          detail={`Otherwise the portal’s counts: “${portalWordOf(entry.portal)}”.`}
          value={overridesPortal}
          onChange={setOverridesPortal}
        />
      )}
      {asksPolicy && (
        <Field
          label={EXCUSED_QUESTION.title}
          hint={EXCUSED_QUESTION.message}
          error={hasTried && !policy ? 'Choose how they count.' : undefined}
        >
          <ChipGroup
            label={EXCUSED_QUESTION.title}
            options={EXCUSED_QUESTION.options.map(({ value, label }) => ({ value, label }))}
            selected={policy}
            onSelect={setPolicy}
          />
        </Field>
      )}
      <TextField
        label="Note"
        placeholder={status === 'excused' ? 'Such as medical leave' : 'Optional'}
        value={typedNote}
        error={note.error?.issues[0]?.message}
        onChangeText={setTypedNote}
      />
    </Dialog>
  );
}
