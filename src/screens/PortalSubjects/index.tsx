import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { PortalPreview } from '../../components/PortalPreview';
import { useSignInAgain } from '../../hooks/useSignInAgain';

export function PortalSubjectsScreen(): ReactNode {
  const signInAgain = useSignInAgain();
  // Mounted afresh on the way back from signing in, so that it reads the portal with the new login.
  return useIsFocused() && <PortalPreview onSignInAgain={signInAgain} />;
}
