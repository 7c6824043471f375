import { SYNC_LIMITS } from '@leeway/protocol/sync';
import type { PushReply, SyncBlob } from '@leeway/protocol/sync';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { signedOut } from '../auth/bearer.js';
import { Refusal } from '../common/refusal.js';
import { PULL, PUSH } from './rows.sql.js';
import type { Pulled, Pushed } from './rows.sql.js';

@Injectable()
export class RowsService {
  constructor(private readonly database: DataSource) {}

  async pull(tokenHash: Buffer, since: string | undefined): Promise<Pulled> {
    const cursor = since ? inUtc(since) : '-infinity';
    const [pulled] = await this.database.query<Pulled[]>(PULL, [tokenHash, cursor]);
    if (!pulled) throw signedOut();
    return pulled;
  }

  push(userId: string, blobs: SyncBlob[]): Promise<PushReply> {
    const batch = JSON.stringify(
      blobs.map((blob) => ({ ...blob, updatedAt: inUtc(blob.updatedAt) })),
    );

    return this.database.transaction(async (transaction) => {
      const [pushed] = await transaction.query<Pushed[]>(PUSH, [userId, batch]);
      if (!pushed) throw signedOut();
      if (pushed.accountBytes > SYNC_LIMITS.accountBytes) {
        throw new Refusal('account_full', 'This account has no room for more data.');
      }
      return { stored: pushed.stored };
    });
  }
}

/** PostgreSQL refuses some offsets that ISO 8601 allows, and would round a longer fraction up. */
function inUtc(instant: string): string {
  return new Date(instant).toISOString();
}
