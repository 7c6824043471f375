import { SYNC_LIMITS } from '@leeway/protocol/sync';

/** What a row counts towards the account's size besides its cipher: other columns and indexes. */
export const ROW_OVERHEAD_BYTES = 256;

function isoText(column: string): string {
  return `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

export interface Pulled {
  epoch: string;
  /** The reply's body, as JSON. */
  page: string;
}

/** Takes a token's hash and a cursor. Gives one `Pulled`, or nothing if the token is not live. */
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
        LIMIT ${SYNC_LIMITS.pageRows}
      ) AS page
    ) AS page
  FROM tokens
  WHERE hash = $1 AND expires_at > now()`;

export interface Pushed {
  stored: number;
  accountBytes: number;
}

/**
 * Takes a user's id and a batch as JSON. Gives one `Pushed`, or nothing if the user is gone.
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
    SELECT DISTINCT ON ("recordId") *
    FROM ROWS FROM (
      json_to_recordset($2) AS (
        "recordId" uuid, entity text, cipher text, nonce text,
        "updatedAt" timestamptz, deleted boolean
      )
    ) WITH ORDINALITY
    ORDER BY "recordId", "updatedAt" DESC, ordinality
  ), written AS (
    INSERT INTO sync_rows AS stored
      (user_id, record_id, entity, cipher, nonce, updated_at, deleted, received_at, added_bytes)
    SELECT account.id, "recordId", entity, cipher, nonce, "updatedAt", deleted,
           last_cursor + ordinality * interval '1 millisecond',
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
