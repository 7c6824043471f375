import { selectAllLive } from '../db/live';
import { readBackup, writeBackup } from '../domain/backup/format';
import { put, remove } from '../domain/records/changes';
import { fieldsOf, tagAll } from '../domain/records/entities';
import type { PickedFile } from '../types/device';
import type { TaggedRecord } from '../types/records';
import { StudentError } from '../utils/errors';
import { momentOf } from '../utils/moment';
import type { Core } from './core';
import type { Ledger } from './ledger';

/** A whole degree takes about 2. */
const MAX_BACKUP_MEGABYTES = 50;

export type RestoreMode = 'merge' | 'replace';

export async function shareBackup({ device, ledger }: Core): Promise<void> {
  const now = device.clock.now();
  await device.files.shareText({
    name: `leeway-backup-${momentOf(now).date}.json`,
    mimeType: 'application/json',
    text: writeBackup(await ledger.read(selectAllLive), now),
  });
}

export async function readBackupFile(file: PickedFile): Promise<TaggedRecord[]> {
  if (file.size > MAX_BACKUP_MEGABYTES * 1e6) {
    throw new StudentError(
      `This file is too large. A backup can be at most ${MAX_BACKUP_MEGABYTES} MB.`,
    );
  }
  return readBackup(await file.text());
}

export function restoreBackup(
  ledger: Ledger,
  records: TaggedRecord[],
  mode: RestoreMode,
): Promise<void> {
  return ledger.transact(async (transaction) => {
    await transaction.adoptRestored(records);
    if (mode === 'merge') return;

    // Where the phone's copy is newer, going back to the file's is an edit, which syncs like any other.
    await transaction.apply(records.map(({ entity, record }) => put(entity, fieldsOf(record))));
    const inFile = new Set(records.map(({ record }) => record.id));
    const surplus = tagAll(await selectAllLive(transaction.db)).filter(
      ({ entity, record }) => entity !== 'settings' && !inFile.has(record.id),
    );
    await transaction.apply(surplus.map(({ entity, record }) => remove(entity, record.id)));
  });
}
