import { SYNC_LIMITS } from '@leeway/protocol/sync';
import type { SyncBlob } from '@leeway/protocol/sync';

/** What a row counts towards the account's size besides its cipher: other columns and indexes. */
export const ROW_OVERHEAD_BYTES = 256;

/** PostgreSQL refuses some offsets that ISO 8601 allows, and would round a longer fraction up. */
function inUtc(instant: string): string {
  return /\.\d{3}Z$/.test(instant) ? instant : new Date(instant).toISOString();
}

function isoText(column: string): string {
  return `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

export interface Pulled {
  epoch: string;
  /** The reply's body, as JSON. */
  page: string;
}

/**
 * Gives one `Pulled`, or nothing if the token is not live.
 *
 * The limit is a subquery to hide it from the planner. Given a limit above the rows that it expects
 * of a user, it reads and sorts the whole history for each page instead of walking the index.
 */
export const PULL = `
  SELECT
    (SELECT epoch FROM sync_epoch) AS epoch,
    (
      SELECT coalesce(array_to_json(array_agg(page))::text, '[]')
      FROM (
        SELECT user_id AS "userId", entity, record_id AS "recordId", cipher, nonce, deleted,
               ${isoText('updated_at')} AS "updatedAt",
               ${isoText('received_at')} AS "receivedAt"
        FROM sync_rows
        WHERE user_id = tokens.user_id AND received_at > $2
        ORDER BY received_at
        LIMIT (SELECT ${SYNC_LIMITS.pageRows})
      ) AS page
    ) AS page
  FROM tokens
  WHERE hash = $1 AND expires_at > now()`;

export function pullValues(tokenHash: Buffer, since: string | undefined): unknown[] {
  return [tokenHash, since ? inUtc(since) : '-infinity'];
}

export interface Pushed {
  stored: number;
  accountBytes: number;
}

/**
 * Gives one `Pushed`, or nothing if the user is gone.
 *
 * Cursors are handed out under the user's row lock, which lasts until the commit. So they become
 * visible in order, and a reader can never step past a row that is still on its way.
 */
export const PUSH = `
  WITH account AS (
    SELECT id, greatest(last_received_at, now()::timestamptz(3)) AS last_cursor
    FROM users
    WHERE id = $1
    FOR NO KEY UPDATE
  ), batch AS (
    SELECT DISTINCT ON (record_id) *
    FROM unnest($2::uuid[], $3::text[], $4::text[], $5::text[], $6::timestamptz[], $7::boolean[])
      WITH ORDINALITY AS sent (record_id, entity, cipher, nonce, updated_at, deleted, place)
    ORDER BY record_id, updated_at DESC, place
  ), written AS (
    INSERT INTO sync_rows AS stored
      (user_id, record_id, entity, cipher, nonce, updated_at, deleted, received_at, added_bytes)
    SELECT account.id, record_id, entity, cipher, nonce, updated_at, deleted,
           last_cursor + place * interval '1 millisecond',
           octet_length(cipher) + ${ROW_OVERHEAD_BYTES}
    FROM account, batch
    ON CONFLICT (user_id, record_id) DO UPDATE
    SET entity = excluded.entity, cipher = excluded.cipher, nonce = excluded.nonce,
        updated_at = excluded.updated_at, deleted = excluded.deleted,
        received_at = excluded.received_at,
        added_bytes = octet_length(excluded.cipher) - octet_length(stored.cipher)
    WHERE excluded.updated_at > stored.updated_at
    RETURNING received_at, added_bytes
  ), totals AS (
    UPDATE users
    SET last_received_at = greatest(last_received_at, (SELECT max(received_at) FROM written)),
        stored_bytes = stored_bytes + (SELECT coalesce(sum(added_bytes), 0) FROM written)
    WHERE id = (SELECT id FROM account)
    RETURNING stored_bytes
  )
  SELECT (SELECT count(*) FROM written)::integer AS stored, stored_bytes AS "accountBytes"
  FROM totals`;

export function pushValues(userId: string, blobs: SyncBlob[]): unknown[] {
  return [
    userId,
    blobs.map(({ recordId }) => recordId),
    blobs.map(({ entity }) => entity),
    blobs.map(({ cipher }) => cipher),
    blobs.map(({ nonce }) => nonce),
    blobs.map(({ updatedAt }) => inUtc(updatedAt)),
    blobs.map(({ deleted }) => deleted),
  ];
}
