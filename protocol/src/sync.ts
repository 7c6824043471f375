import * as z from 'zod/mini';

/** On every signed-in reply under `/sync`. It changes when the server is restored from a backup. */
export const EPOCH_HEADER = 'x-sync-epoch';

export const SYNC_LIMITS = {
  /** A shorter page is the last. */
  pageRows: 1000,
  batchRows: 1000,
  bodyBytes: 4 * 1024 * 1024,
  /** Characters of base64. */
  cipherLength: 32 * 1024,
  accountBytes: 100 * 1024 * 1024,
} as const;

/** Any text that PostgreSQL can hold, since newer apps add entities. */
const ENTITY_NAME = /^[^\0\ud800-\udfff]{1,64}$/u;

const FIRST_INSTANT = Date.parse('0001-01-01T00:00:00.000Z');
const LAST_INSTANT = Date.parse('9999-12-31T23:59:59.999Z');

const instantSchema = z.iso.datetime({ offset: true, abort: true }).check(
  z.refine((text) => {
    const time = Date.parse(text);
    return time >= FIRST_INSTANT && time <= LAST_INSTANT;
  }, 'Must be within the years 1 to 9999'),
);

function base64UpTo(length: number): z.ZodMiniBase64 {
  return z.base64().check(z.maxLength(length));
}

/** One encrypted record, as `PUT /sync` takes it. */
export const syncBlobSchema = z.object({
  entity: z.string().check(z.regex(ENTITY_NAME, 'Must be a name of 1 to 64 characters')),
  recordId: z.guid(),
  cipher: base64UpTo(SYNC_LIMITS.cipherLength),
  nonce: base64UpTo(64),
  updatedAt: instantSchema,
  deleted: z.boolean(),
});
export type SyncBlob = z.infer<typeof syncBlobSchema>;

/** `stored` leaves out the rows that were no newer than the server's copy. */
export const pushReplySchema = z.object({ stored: z.int() });
export type PushReply = z.infer<typeof pushReplySchema>;

export const pullQuerySchema = z.object({
  since: z.optional(z.union([instantSchema, z.literal('')])),
});
export type PullQuery = z.infer<typeof pullQuerySchema>;

/** A row of `GET /sync`. The last `receivedAt` of a page is the next call's `since`. */
export const storedBlobSchema = z.extend(syncBlobSchema, {
  userId: z.string(),
  receivedAt: instantSchema,
});
export type StoredBlob = z.infer<typeof storedBlobSchema>;

const countSchema = z.int32().check(z.positive());

/**
 * The data key, encrypted under the passphrase. `PUT /sync/key` stores it if the account has none,
 * or if it has the stored `keyId` and a higher `version`.
 */
export const wrappedKeySchema = z.object({
  /** The data key's fingerprint, which stays the same when the passphrase changes. */
  keyId: z.guid(),
  version: countSchema,
  salt: base64UpTo(128),
  params: z.object({ N: countSchema, r: countSchema, p: countSchema }),
  nonce: base64UpTo(64),
  wrappedKey: base64UpTo(256),
});
export type WrappedKey = z.infer<typeof wrappedKeySchema>;
