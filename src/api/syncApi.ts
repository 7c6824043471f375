import type {
  ChangePasswordRequest,
  Credentials,
  DeleteAccountRequest,
  RecoverRequest,
  Registered,
  SignedIn,
} from '@leeway/protocol/auth';
import type { StoredBlob, SyncBlob, WrappedKey } from '@leeway/protocol/sync';

export interface Caller {
  token: string;
  signal?: AbortSignal;
}

export interface Page {
  rows: StoredBlob[];
  isLast: boolean;
  epoch: string;
  /** The server's clock in milliseconds, cut to the second. Null if the reply did not say. */
  serverTime: number | null;
}

/** Accounts and encrypted rows. A call that is refused or unanswered throws an `ApiError`. */
export interface SyncApi {
  register: (credentials: Credentials) => Promise<Registered>;
  login: (credentials: Credentials) => Promise<SignedIn>;
  recover: (request: RecoverRequest) => Promise<Registered>;
  logout: (caller: Caller) => Promise<void>;
  changePassword: (request: ChangePasswordRequest, caller: Caller) => Promise<void>;
  deleteAccount: (request: DeleteAccountRequest, caller: Caller) => Promise<void>;
  /** Null until a passphrase is set. */
  getKey: (caller: Caller) => Promise<WrappedKey | null>;
  putKey: (key: WrappedKey, caller: Caller) => Promise<void>;
  push: (blobs: SyncBlob[], caller: Caller) => Promise<void>;
  pull: (since: string | null, caller: Caller) => Promise<Page>;
}
