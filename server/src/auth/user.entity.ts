import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';

@Entity('users')
export class User {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  /** In lower case. */
  @Column('text', { unique: true })
  email!: string;

  @Column('text', { name: 'password_hash' })
  passwordHash!: string;

  @Column('bytea', { name: 'recovery_hash' })
  recoveryHash!: Buffer;

  /** The highest cursor that sync has given to a row of this user. */
  @Column('timestamp with time zone', { name: 'last_received_at', precision: 3, nullable: true })
  lastReceivedAt!: Date | null;

  @Column('integer', { name: 'stored_bytes', default: 0 })
  storedBytes!: number;
}
