import type { WrappedKey } from '@leeway/protocol/sync';
import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { User } from '../auth/user.entity.js';

@Entity('sync_keys')
export class SyncKey {
  @PrimaryColumn('uuid', { name: 'user_id' })
  @ForeignKey(() => User, { name: 'sync_keys_user_id_fkey', onDelete: 'CASCADE' })
  userId!: string;

  @Column('jsonb')
  document!: WrappedKey;
}
