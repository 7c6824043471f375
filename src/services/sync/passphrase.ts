import { refusedAs } from '../../api/apiError';
import { unlockedWith, whileSignedIn, type SignedInContext, type SyncContext } from './context';
import { KEY_BYTES } from './encryption/aead';
import { unwrapKey, wrapKey, type AccountKey, type Derivation } from './encryption/keyWrap';
import { reconcileKey } from './engine';
import { holdingsOf, restore, type MergeChoice } from './restore';
import type { Runner } from './runner';

export type Progress = { step: 'key'; percent: number } | { step: 'records'; count: number };

export interface PassphraseRequest {
  passphrase: string;
  signal: AbortSignal;
  onProgress: (progress: Progress) => void;
}

export interface UnlockRequest extends PassphraseRequest {
  choice: MergeChoice;
}

/** What the student must be asked before sync can start. */
export interface UnlockQuestions {
  hasPassphrase: boolean;
  needsMergeChoice: boolean;
}

export interface PassphraseActions {
  unlockQuestions: () => Promise<UnlockQuestions>;
  /** Makes the account's key, and turns sync on. */
  setPassphrase: (request: UnlockRequest) => Promise<void>;
  /** Restores the cloud copy, and turns sync on. A wrong passphrase writes nothing. */
  enterPassphrase: (request: UnlockRequest) => Promise<void>;
  /** The phone holds the data key, so this also replaces a passphrase that was forgotten. */
  changePassphrase: (request: PassphraseRequest) => Promise<void>;
}

async function turnOn(
  context: SignedInContext,
  key: AccountKey,
  { choice, onProgress }: UnlockRequest,
): Promise<void> {
  const { ledger, userId, vault } = context;
  const holdings = await ledger.read((db) => holdingsOf(db, userId));
  // A phone that shows nothing may still hold someone else's tombstones and settings.
  await restore(unlockedWith(context, key), holdings === 'nothing' ? 'replace' : choice, (count) =>
    onProgress({ step: 'records', count }),
  );
  await vault.saveKey(userId, key);
  await vault.update({ isUnlocked: true, syncEnabled: true });
}

export function passphraseActions(context: SyncContext, { interrupt }: Runner): PassphraseActions {
  const { api, device, ledger, vault } = context;

  function withPassphrase(
    { passphrase, signal: cancel, onProgress }: PassphraseRequest,
    work: (signedIn: SignedInContext, derivation: Derivation) => Promise<void>,
  ): Promise<void> {
    const onPercent = (percent: number): void => onProgress({ step: 'key', percent });
    return interrupt((interruption) => {
      const signal = AbortSignal.any([interruption, cancel]);
      return whileSignedIn(context, signal, (signedIn) =>
        work(signedIn, { userId: signedIn.userId, passphrase, signal, onPercent }),
      );
    });
  }

  return {
    unlockQuestions: () =>
      interrupt((signal) =>
        whileSignedIn(context, signal, async ({ caller, userId }) => {
          const hasPassphrase = (await api.getKey(caller)) !== null;
          const holdings = await ledger.read((db) => holdingsOf(db, userId));
          const needsMergeChoice =
            holdings === 'otherAccount' || (holdings === 'neverSynced' && hasPassphrase);
          return { hasPassphrase, needsMergeChoice };
        }),
      ),

    setPassphrase: (request) =>
      withPassphrase(request, async (signedIn, derivation) => {
        const dataKey = device.random.bytes(KEY_BYTES);
        const key = await wrapKey({ dataKey, version: 1 }, derivation, device.random);
        await api.putKey(key.wrapped, signedIn.caller);
        await turnOn(signedIn, key, request);
      }),

    enterPassphrase: (request) =>
      withPassphrase(request, async (signedIn, derivation) => {
        const wrapped = await api.getKey(signedIn.caller);
        if (!wrapped) throw refusedAs('no_key');
        await turnOn(signedIn, await unwrapKey(wrapped, derivation), request);
      }),

    changePassphrase: (request) =>
      withPassphrase(request, async (signedIn, derivation) => {
        const { dataKey, wrapped } = await reconcileKey(signedIn);
        const version = wrapped.version + 1;
        const key = await wrapKey({ dataKey, version }, derivation, device.random);
        // Past this point Cancel is ignored: the student must know which passphrase holds.
        await api.putKey(key.wrapped, { token: signedIn.caller.token });
        await vault.saveKey(signedIn.userId, key);
      }),
  };
}
