import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { User } from './user.entity.js';

@Entity('tokens')
export class Token {
  @PrimaryColumn('bytea')
  hash!: Buffer;

  @Column('uuid', { name: 'user_id' })
  @ForeignKey(() => User, { name: 'tokens_user_id_fkey', onDelete: 'CASCADE' })
  @Index('tokens_by_user')
  userId!: string;

  @Column('timestamp with time zone', { name: 'expires_at' })
  expiresAt!: Date;
}
