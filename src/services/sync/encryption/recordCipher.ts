import type { SyncBlob } from '@leeway/protocol/sync';
import { bytesToUtf8, concatBytes, utf8ToBytes } from '@noble/ciphers/utils.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { fromByteArray, toByteArray } from 'base64-js';
import type { SetAsideReason } from '../../../db/syncDownloads';
import { fromPortable, InvalidRecordError, toPortable } from '../../../domain/records/check';
import { isEntity } from '../../../domain/records/entities';
import type { Randomness } from '../../../types/device';
import type { TaggedRecord } from '../../../types/records';
import { boundCipher, FORMAT, inUuidForm, NONCE_BYTES, subkey } from './aead';

const PADDING_STEP = 256;
const SPACE = 0x20;

export interface RecordCipher {
  seal: (tagged: TaggedRecord) => SyncBlob;
  /** Gives the checked record, or the reason why it cannot be read. */
  open: (blob: SyncBlob) => TaggedRecord | SetAsideReason;
}

/** Without padding, a row's length would tell "missed" from "attended". JSON ignores the spaces. */
function padded(json: Uint8Array): Uint8Array {
  const bytes = new Uint8Array(Math.ceil(json.length / PADDING_STEP) * PADDING_STEP).fill(SPACE);
  bytes.set(json);
  return bytes;
}

export function createRecordCipher(
  dataKey: Uint8Array,
  userId: string,
  random: Randomness,
): RecordCipher {
  const recordKey = subkey(dataKey, 'records');
  const idKey = subkey(dataKey, 'ids');
  const cipherFor = (
    { entity, recordId, updatedAt, deleted }: Omit<SyncBlob, 'cipher' | 'nonce'>,
    nonce: Uint8Array,
  ): ReturnType<typeof boundCipher> =>
    boundCipher(recordKey, nonce, [userId, entity, recordId, updatedAt, deleted]);

  return {
    seal({ entity, record }) {
      const recordId = inUuidForm(hmac(sha256, idKey, utf8ToBytes(record.id)));
      const header = { entity, recordId, updatedAt: record.updatedAt, deleted: record.deleted };
      const nonce = random.bytes(NONCE_BYTES);
      const plain = padded(utf8ToBytes(JSON.stringify(toPortable(record))));
      const sealed = concatBytes(Uint8Array.of(FORMAT), cipherFor(header, nonce).encrypt(plain));
      return { ...header, cipher: fromByteArray(sealed), nonce: fromByteArray(nonce) };
    },

    open(blob) {
      try {
        const sealed = toByteArray(blob.cipher);
        if ((sealed[0] ?? 0) > FORMAT) return 'newerApp';
        if (sealed[0] !== FORMAT) return 'damaged';
        const plain = cipherFor(blob, toByteArray(blob.nonce)).decrypt(sealed.subarray(1));
        if (!isEntity(blob.entity)) return 'newerApp';
        return fromPortable(blob.entity, JSON.parse(bytesToUtf8(plain)));
      } catch (error) {
        // A record that decrypts was written by one of the student's own phones.
        return error instanceof InvalidRecordError ? 'newerApp' : 'damaged';
      }
    },
  };
}
