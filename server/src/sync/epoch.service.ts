import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { Repository } from 'typeorm';
import { SyncEpoch } from './sync-epoch.entity.js';

@Injectable()
export class EpochService {
  constructor(@InjectRepository(SyncEpoch) private readonly epochs: Repository<SyncEpoch>) {}

  async current(): Promise<string> {
    const [{ epoch }] = await this.epochs.query<[SyncEpoch]>('SELECT epoch FROM sync_epoch');
    return epoch;
  }

  /** Random, because a counter would repeat itself if one backup were restored twice. */
  async rotate(): Promise<string> {
    const epoch = randomUUID();
    await this.epochs.updateAll({ epoch });
    return epoch;
  }
}
