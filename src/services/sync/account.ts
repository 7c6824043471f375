import type {
  ChangePasswordRequest,
  Credentials,
  DeleteAccountRequest,
  RecoverRequest,
  Registered,
  SignedIn,
} from '@leeway/protocol/auth';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { forgetDownloads } from '../../db/syncDownloads';
import { whileSignedIn, type SyncContext } from './context';
import type { Runner } from './runner';

export interface AccountActions {
  register: (credentials: Credentials) => Promise<void>;
  signIn: (credentials: Credentials) => Promise<void>;
  /** Resets a forgotten password with the recovery code. */
  recover: (request: RecoverRequest) => Promise<void>;
  dismissRecoveryCode: () => void;
  changePassword: (request: ChangePasswordRequest) => Promise<void>;
  /** Forgets the token and the key. The phone keeps its records and its queue. */
  signOut: () => Promise<void>;
  /** Deletes the account and the cloud copy. The phone keeps its records. */
  deleteAccount: (request: DeleteAccountRequest) => Promise<void>;
  /** Whether this is the password that signed in since launch. The server has seen that one. */
  isPassword: (text: string) => boolean;
}

function digest(secret: string): string {
  return bytesToHex(sha256(utf8ToBytes(secret.normalize('NFKC'))));
}

export function accountActions(context: SyncContext, { interrupt }: Runner): AccountActions {
  const { api, ledger, status, vault } = context;
  let passwordDigest: string | undefined;

  function enter(
    { email, password }: Credentials,
    call: () => Promise<SignedIn & Partial<Registered>>,
  ): Promise<void> {
    return interrupt(async () => {
      const { recoveryCode = null, ...signedIn } = await call();
      await vault.signIn(signedIn, email);
      passwordDigest = digest(password);
      status.setState({ recoveryCode });
    });
  }

  return {
    register: (credentials) => enter(credentials, () => api.register(credentials)),
    signIn: (credentials) => enter(credentials, () => api.login(credentials)),
    recover: (request) =>
      enter({ email: request.email, password: request.newPassword }, () => api.recover(request)),
    dismissRecoveryCode: () => status.setState({ recoveryCode: null }),

    changePassword: (request) =>
      interrupt((signal) =>
        whileSignedIn(context, signal, ({ caller }) => api.changePassword(request, caller)),
      ),

    signOut: () =>
      interrupt(async () => {
        const signedIn = await vault.readToken().catch(() => null);
        await vault.clear();
        // Signing out works offline too. The token, which nobody holds any more, then just expires.
        if (signedIn) api.logout({ token: signedIn.token }).catch(() => null);
      }),

    deleteAccount: (request) =>
      interrupt(async (signal) => {
        await whileSignedIn(context, signal, ({ caller }) => api.deleteAccount(request, caller));
        await vault.clear();
        await ledger.transact(({ db }) => forgetDownloads(db));
      }),

    isPassword: (text) => digest(text) === passwordDigest,
  };
}
