import type { WrappedKey } from '@leeway/protocol/sync';
import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { Repository } from 'typeorm';
import { Refusal } from '../common/refusal.js';
import { SyncKey } from './sync-key.entity.js';

/** The same document is accepted again, so that a phone can retry after a lost reply. */
const STORE_UNLESS_STALE = `
  INSERT INTO sync_keys AS stored (user_id, document) VALUES ($1, $2)
  ON CONFLICT (user_id) DO UPDATE SET document = excluded.document
  WHERE excluded.document = stored.document
     OR (excluded.document -> 'keyId' = stored.document -> 'keyId'
         AND excluded.document -> 'version' > stored.document -> 'version')
  RETURNING user_id`;

@Injectable()
export class KeysService {
  constructor(@InjectRepository(SyncKey) private readonly keys: Repository<SyncKey>) {}

  async read(userId: string): Promise<WrappedKey> {
    const key = await this.keys.findOneBy({ userId });
    if (!key) throw new Refusal('no_key', 'This account has no sync passphrase yet.');
    return key.document;
  }

  async store(userId: string, key: WrappedKey): Promise<void> {
    const written = await this.keys.query<unknown[]>(STORE_UNLESS_STALE, [userId, key]);
    if (written.length === 0) {
      throw new Refusal('stale_key', 'Another phone has set or changed the sync passphrase.');
    }
  }
}
