import type { ReactNode } from 'react';
import { SecretField } from '../../../components/Sync/fields';
import type { PassphraseFormProps } from '../../../components/Sync/NewPassphraseForm';
import { RequestScreen } from '../../../components/Sync/RequestScreen';
import { Text } from '../../../components/UI/Text';
import { knownPassphraseRules } from '../../../domain/sync/passphraseRules';
import { useRequestForm } from '../../../hooks/useRequestForm';
import { WrongPassphraseError } from '../../../services/sync/encryption/keyWrap';
import { Notice } from '../../../components/UI/Notice';

export function KnownPassphraseForm({ task, send, onDone }: PassphraseFormProps): ReactNode {
  const request = useRequestForm({
    schema: knownPassphraseRules,
    defaultValues: { passphrase: '' },
    send,
    onDone,
    blame: (error) => error instanceof WrongPassphraseError && 'passphrase',
  });

  return (
    <RequestScreen title="Enter your passphrase" submitLabel="Unlock" request={request} task={task}>
      <Text color="grey">
        This account’s data is locked with the passphrase that you chose when you first turned on
        sync. It is not your password.
      </Text>
      <SecretField
        control={request.form.control}
        name="passphrase"
        label="Passphrase"
        autoComplete="off"
        onSubmitEditing={request.submit}
      />
      <Notice
        title="Forgotten it?"
        message="On a phone that still syncs, choose a new one in Settings, under Account."
      />
    </RequestScreen>
  );
}
