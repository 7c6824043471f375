import { Entity, PrimaryColumn } from 'typeorm';

/** The table has exactly one row. */
@Entity('sync_epoch')
export class SyncEpoch {
  @PrimaryColumn('uuid')
  epoch!: string;
}
