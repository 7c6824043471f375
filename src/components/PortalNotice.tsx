import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useSignInAgain } from '../hooks/useSignInAgain';
import { usePortalStatus } from '../state/portal';
import { plural } from '../utils/format';
import { Button } from './UI/Button';
import { Notice } from './UI/Notice';

/** Says why the figures may differ from the portal's, when they may. */
export function PortalNotice(): ReactNode {
  const navigation = useNavigation();
  const signInAgain = useSignInAgain();
  const { link, obstacle } = usePortalStatus((status) => status);

  if (link?.status === 'expired') {
    return (
      <Notice tone="amber" message="Your portal login has expired, so no new marks come in.">
        <Button variant="dashed" tone="amber" label="Sign in again" onPress={signInAgain} />
      </Notice>
    );
  }
  if (link?.status === 'error') {
    return (
      <Notice tone="red" message={`${obstacle ?? 'The last import failed.'} Your data is kept.`} />
    );
  }
  if (!link?.outsideDates) return null;
  return (
    <Notice
      tone="amber"
      message={`The semester’s dates leave out ${plural(link.outsideDates, 'class')} from the portal.`}
    >
      <Button
        variant="dashed"
        tone="amber"
        label="Review the import"
        onPress={() => navigation.navigate('PortalSubjects')}
      />
    </Notice>
  );
}
