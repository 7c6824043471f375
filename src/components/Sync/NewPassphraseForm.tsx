import type { ReactNode } from 'react';
import { MIN_PASSPHRASE_LENGTH, newPassphraseRules } from '../../domain/sync/passphraseRules';
import type { PassphraseTask } from '../../hooks/usePassphraseTask';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useSyncActions } from '../../state/sync';
import { Notice } from '../UI/Notice';
import { Text } from '../UI/Text';
import { SecretField } from './fields';
import { RequestScreen } from './RequestScreen';

export interface PassphraseFormProps {
  task: PassphraseTask;
  /** Answers false if the student backed out. */
  send: (typed: { passphrase: string }) => Promise<boolean>;
  onDone: (isFinished: boolean) => void;
}

interface Props extends PassphraseFormProps {
  title: string;
  introduction: string;
  submitLabel: string;
}

export function NewPassphraseForm({ introduction, send, onDone, ...frame }: Props): ReactNode {
  const { isPassword } = useSyncActions();
  const request = useRequestForm({
    schema: newPassphraseRules(isPassword),
    defaultValues: { passphrase: '', repeated: '' },
    send,
    onDone,
  });
  const { control } = request.form;

  return (
    <RequestScreen {...frame} request={request}>
      <Text color="grey">{introduction}</Text>
      <Notice
        tone="amber"
        title="It cannot be recovered"
        message="If you forget it, your cloud data cannot be restored on a new phone, not even with your recovery code."
      />
      <SecretField
        control={control}
        name="passphrase"
        label="New passphrase"
        hint={`At least ${MIN_PASSPHRASE_LENGTH} characters, and not your password. Four unrelated words work well.`}
        autoComplete="off"
      />
      <SecretField
        control={control}
        name="repeated"
        label="Passphrase again"
        autoComplete="off"
        onSubmitEditing={request.submit}
      />
    </RequestScreen>
  );
}
