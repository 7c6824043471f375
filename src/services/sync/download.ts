import type { SyncBlob } from '@leeway/protocol/sync';
import type { Page } from '../../api/syncApi';
import { updateSetAside, type SetAsideRow } from '../../db/syncDownloads';
import type { TaggedRecord } from '../../types/records';
import type { Transaction } from '../ledger/transaction';
import { forEachInSlices } from './slices';
import type { SignedInContext, UnlockedContext } from './context';

/** What each downloaded row turned out to be, by its id on the wire. */
export type OpenedRows = Map<string, TaggedRecord | SetAsideRow>;

/**
 * The server's time is cut to the second, and was read at some moment during the call. This is the
 * smallest correction that agrees with it, so a phone whose clock is right is left alone.
 */
export function clockOffset(serverTime: number, sentAt: number, receivedAt: number): number {
  return Math.min(Math.max(0, serverTime - receivedAt), serverTime + 1000 - sentAt);
}

export async function fetchPage(
  { api, caller, device, vault }: SignedInContext,
  since: string | null,
): Promise<Page & { cursor: string | null }> {
  const sentAt = device.clock.now().getTime();
  const page = await api.pull(since, caller);
  if (page.serverTime !== null) {
    const receivedAt = device.clock.now().getTime();
    await vault.update({ clockOffsetMs: clockOffset(page.serverTime, sentAt, receivedAt) });
  }
  return { ...page, cursor: page.rows.at(-1)?.receivedAt ?? since };
}

export async function openRows(
  { cipher, caller }: UnlockedContext,
  blobs: readonly SyncBlob[],
  opened: OpenedRows = new Map(),
): Promise<OpenedRows> {
  await forEachInSlices(blobs, caller.signal, (blob) => {
    const { recordId } = blob;
    const result = cipher.open(blob);
    opened.set(recordId, typeof result === 'string' ? { recordId, reason: result, blob } : result);
  });
  return opened;
}

export function recordsIn(opened: OpenedRows): TaggedRecord[] {
  return [...opened.values()].filter((row) => 'record' in row);
}

export async function saveRows(transaction: Transaction, opened: OpenedRows): Promise<void> {
  await transaction.adoptSynced(recordsIn(opened));
  const unreadable = [...opened.values()].filter((row) => 'reason' in row);
  await updateSetAside(transaction.db, [...opened.keys()], unreadable);
}
