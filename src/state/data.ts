import { selectLive } from '../db/live';
import { readBackupFile, restoreBackup, shareBackup } from '../services/backup';
import type { RestoreMode } from '../services/backup';
import type { Entity, TaggedRecord } from '../types/records';
import { defineStore } from './defineStore';

export interface PickedBackup {
  name: string;
  records: TaggedRecord[];
}

interface DataState {
  countInSemester: (entity: Entity, semesterId: string) => Promise<number>;
  shareBackup: () => Promise<void>;
  /** Null if the student backs out of the picker. */
  pickBackup: () => Promise<PickedBackup | null>;
  restore: (backup: PickedBackup, mode: RestoreMode) => Promise<void>;
  reachesOtherPhones: () => boolean;
  deleteAll: () => Promise<void>;
}

/** What can be done to the student's data as a whole. */
export const useDataStore = defineStore<DataState>((services) => () => ({
  countInSemester: async (entity, semesterId) =>
    (await services.ledger.read((db) => selectLive(db, entity, semesterId))).length,
  shareBackup: () => shareBackup(services),
  async pickBackup() {
    const file = await services.device.files.pick();
    return file && { name: file.name, records: await readBackupFile(file) };
  },
  restore: ({ records }, mode) => restoreBackup(services.ledger, records, mode),
  reachesOtherPhones: () => services.sync.status.getState().account !== null,
  deleteAll: services.deleteAllData,
}));
