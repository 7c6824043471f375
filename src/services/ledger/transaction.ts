import { dequal } from 'dequal';
import { isAnyOf, upsertRows } from '../../db/bulk';
import type { Db } from '../../db/open';
import { findRecords, storeRecords } from '../../db/records';
import { outbox } from '../../db/schema/outbox';
import { emptyAllTables } from '../../db/wipe';
import { parentOf, tag } from '../../domain/records/entities';
import { UNTOUCHED_SETTINGS } from '../../kv/settings';
import type { Change, TaggedRecord } from '../../types/records';
import { cascadeTombstones, revivedChildren } from './cascade';
import { goneError, stampChanges } from './stamp';

/** What a committed transaction did. */
export interface Written {
  /** In the order written, tombstones too. */
  records: TaggedRecord[];
  /** Whether anything was queued for sync. */
  queued: boolean;
  /** Whether everything was erased first. */
  wiped: boolean;
}

/** The only code that writes records. */
export class Transaction {
  readonly written: Written = { records: [], queued: false, wiped: false };

  constructor(
    readonly db: Db,
    private readonly nowMs: number,
  ) {}

  /** Saves edits made on this phone, and gives the changes that undo them. */
  async apply(changes: readonly Change[]): Promise<Change[]> {
    const stored = await findRecords(this.db, changes);
    const { records, undo } = stampChanges(changes, stored, this.nowMs);
    await this.refuseOrphans(records);
    await this.storeAndQueue(records);
    await this.storeAndQueue(await cascadeTombstones(this.db, records));
    await this.reviveChildren(records);
    return undo;
  }

  /** Takes the server's records with their own stamps. On a tie, the server's copy wins. */
  async adoptSynced(incoming: readonly TaggedRecord[]): Promise<void> {
    const adopted = await this.newerThanStored(incoming, { winsTie: true });
    if (adopted.length === 0) return;
    await this.store(adopted);
    const superseded = adopted.map(({ record }) => record.id);
    await this.db.orm.delete(outbox).where(isAnyOf(outbox.recordId, superseded));
    await this.reviveChildren(adopted);
  }

  /** Takes a backup's records with their own stamps, so that none beats a later edit. */
  async adoptRestored(incoming: readonly TaggedRecord[]): Promise<void> {
    const adopted = await this.newerThanStored(incoming, { winsTie: false });
    await this.storeAndQueue(adopted);
    await this.reviveChildren(adopted);
  }

  /** Erases every table, sync's too, and leaves no tombstones. */
  async wipe(): Promise<void> {
    await emptyAllTables(this.db);
    Object.assign(this.written, { records: [], queued: false, wiped: true });
    await this.store([tag('settings', UNTOUCHED_SETTINGS)]);
  }

  private async newerThanStored(
    incoming: readonly TaggedRecord[],
    { winsTie }: { winsTie: boolean },
  ): Promise<TaggedRecord[]> {
    const keys = incoming.map(({ entity, record }) => ({ entity, id: record.id }));
    const stored = await findRecords(this.db, keys);
    const winners = new Map<string, TaggedRecord>();
    for (const tagged of incoming) {
      const { record } = tagged;
      const rival = (winners.get(record.id) ?? stored.get(record.id))?.record;
      const wins =
        record.updatedAt === rival?.updatedAt
          ? winsTie && !dequal(record, rival)
          : !rival || record.updatedAt > rival.updatedAt;
      if (wins) winners.set(record.id, tagged);
    }
    return [...winners.values()];
  }

  /** A save under a parent that was deleted meanwhile would seem to work, and never show. */
  private async refuseOrphans(records: TaggedRecord[]): Promise<void> {
    const inBatch = new Set(records.map(({ record }) => record.id));
    const needed = records
      .flatMap(({ record }) => (record.deleted ? [] : (parentOf(record) ?? [])))
      .filter(({ id }) => !inBatch.has(id));
    const parents = await findRecords(this.db, needed);
    const gone = needed.find(({ id }) => parents.get(id)?.record.deleted !== false);
    if (gone) throw goneError(gone.entity);
  }

  private async reviveChildren(records: TaggedRecord[]): Promise<void> {
    const revived = await revivedChildren(this.db, records);
    if (revived.length === 0) return;
    await this.storeAndQueue(revived);
    await this.reviveChildren(revived);
  }

  private async storeAndQueue(records: TaggedRecord[]): Promise<void> {
    if (records.length === 0) return;
    await this.store(records);
    const entries = records.map(({ entity, record }) => ({
      entity,
      recordId: record.id,
      updatedAt: record.updatedAt,
      failure: null,
    }));
    await upsertRows(this.db, outbox, entries);
    this.written.queued = true;
  }

  private async store(records: TaggedRecord[]): Promise<void> {
    await storeRecords(this.db, records);
    this.written.records = this.written.records.concat(records);
  }
}
