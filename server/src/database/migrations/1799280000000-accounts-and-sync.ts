import type { MigrationInterface, QueryRunner } from 'typeorm';

export class AccountsAndSync1799280000000 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE users (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        email text NOT NULL UNIQUE,
        password_hash text NOT NULL,
        recovery_hash bytea NOT NULL,
        last_received_at timestamptz(3),
        stored_bytes integer NOT NULL DEFAULT 0
      );

      CREATE TABLE tokens (
        hash bytea PRIMARY KEY,
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        expires_at timestamptz NOT NULL
      );
      CREATE INDEX tokens_by_user ON tokens (user_id);

      CREATE TABLE password_attempts (
        email_hash bytea PRIMARY KEY,
        count integer NOT NULL,
        resets_at timestamptz NOT NULL
      );
      CREATE INDEX password_attempts_by_reset ON password_attempts (resets_at);

      CREATE TABLE sync_rows (
        user_id uuid REFERENCES users ON DELETE CASCADE,
        record_id uuid,
        entity text NOT NULL,
        cipher text NOT NULL,
        nonce text NOT NULL,
        updated_at timestamptz(3) NOT NULL,
        deleted boolean NOT NULL,
        received_at timestamptz(3) NOT NULL,
        added_bytes integer NOT NULL,
        PRIMARY KEY (user_id, record_id)
      );
      CREATE UNIQUE INDEX sync_rows_by_cursor ON sync_rows (user_id, received_at);

      CREATE TABLE sync_keys (
        user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
        document jsonb NOT NULL
      );

      CREATE TABLE sync_epoch (epoch uuid PRIMARY KEY);
      INSERT INTO sync_epoch VALUES (gen_random_uuid());
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(
      'DROP TABLE sync_epoch, sync_keys, sync_rows, password_attempts, tokens, users',
    );
  }
}
