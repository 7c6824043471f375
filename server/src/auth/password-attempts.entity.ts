import { Column, Entity, Index, PrimaryColumn } from 'typeorm';

/** Kept by email and not by user, so that an email with no account is treated just the same. */
@Entity('password_attempts')
export class PasswordAttempts {
  @PrimaryColumn('bytea', { name: 'email_hash' })
  emailHash!: Buffer;

  @Column('integer')
  count!: number;

  @Column('timestamp with time zone', { name: 'resets_at' })
  @Index('password_attempts_by_reset')
  resetsAt!: Date;
}
