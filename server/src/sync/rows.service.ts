import { SYNC_LIMITS } from '@leeway/protocol/sync';
import type { PushReply, SyncBlob } from '@leeway/protocol/sync';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { signedOut } from '../auth/bearer.js';
import { Refusal } from '../common/refusal.js';
import { runPrepared } from '../database/prepared.js';
import { PULL, pullValues, PUSH, pushValues } from './rows.sql.js';
import type { Pulled, Pushed } from './rows.sql.js';

@Injectable()
export class RowsService {
  constructor(private readonly database: DataSource) {}

  async pull(tokenHash: Buffer, since: string | undefined): Promise<Pulled> {
    const query = { name: 'pull', text: PULL, values: pullValues(tokenHash, since) };
    const [pulled] = await runPrepared<Pulled>(this.database, query);
    if (!pulled) throw signedOut();
    return pulled;
  }

  push(userId: string, blobs: SyncBlob[]): Promise<PushReply> {
    return this.database.transaction(async (transaction) => {
      const [pushed] = await transaction.query<Pushed[]>(PUSH, pushValues(userId, blobs));
      if (!pushed) throw signedOut();
      if (pushed.accountBytes > SYNC_LIMITS.accountBytes) {
        throw new Refusal('account_full', 'This account has no room for more data.');
      }
      return { stored: pushed.stored };
    });
  }
}
