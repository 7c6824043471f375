import { ChangePassphraseScreen } from '../../screens/ChangePassphrase';
import { ChangePasswordScreen } from '../../screens/ChangePassword';
import { DeleteAccountScreen } from '../../screens/DeleteAccount';
import { RecoveryCodeScreen } from '../../screens/RecoveryCode';
import { RegisterScreen } from '../../screens/Register';
import { ResetPasswordScreen } from '../../screens/ResetPassword';
import { SignInScreen } from '../../screens/SignIn';
import { SyncAccountScreen } from '../../screens/SyncAccount';
import { SyncPassphraseScreen } from '../../screens/SyncPassphrase';
import { SyncProblemsScreen } from '../../screens/SyncProblems';
import type { ScreenMap } from '../../types/navigation';
import type { SyncRoutes } from '../../types/routes/sync';

export const syncScreens: ScreenMap<SyncRoutes> = {
  SignIn: () => SignInScreen,
  Register: () => RegisterScreen,
  ResetPassword: () => ResetPasswordScreen,
  RecoveryCode: () => RecoveryCodeScreen,
  SyncPassphrase: () => SyncPassphraseScreen,
  SyncAccount: () => SyncAccountScreen,
  SyncProblems: () => SyncProblemsScreen,
  ChangePassphrase: () => ChangePassphraseScreen,
  ChangePassword: () => ChangePasswordScreen,
  DeleteAccount: () => DeleteAccountScreen,
};
