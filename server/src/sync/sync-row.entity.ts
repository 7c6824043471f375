import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { User } from '../auth/user.entity.js';

@Entity('sync_rows')
@Index('sync_rows_by_cursor', ['userId', 'receivedAt'], { unique: true })
export class SyncRow {
  @PrimaryColumn('uuid', { name: 'user_id' })
  @ForeignKey(() => User, { name: 'sync_rows_user_id_fkey', onDelete: 'CASCADE' })
  userId!: string;

  @PrimaryColumn('uuid', { name: 'record_id' })
  recordId!: string;

  @Column('text')
  entity!: string;

  @Column('text')
  cipher!: string;

  @Column('text')
  nonce!: string;

  /** By the phone's clock. It settles conflicts. */
  @Column('timestamp with time zone', { name: 'updated_at', precision: 3 })
  updatedAt!: Date;

  @Column('boolean')
  deleted!: boolean;

  /** By the server's clock, and strictly increasing for each user. It is the cursor. */
  @Column('timestamp with time zone', { name: 'received_at', precision: 3 })
  receivedAt!: Date;

  /** What the last write added to the account's size: an upsert cannot return the old row. */
  @Column('integer', { name: 'added_bytes' })
  addedBytes!: number;
}
