import { selectLive } from '../db/live';
import { shareBackup } from '../services/backup';
import type { Entity } from '../types/records';
import { defineStore } from './defineStore';

interface DataState {
  countInSemester: (entity: Entity, semesterId: string) => Promise<number>;
  shareBackup: () => Promise<void>;
  deleteAll: () => Promise<void>;
}

/** What can be done to the student's data as a whole. */
export const useDataStore = defineStore<DataState>((services) => () => ({
  countInSemester: async (entity, semesterId) =>
    (await services.ledger.read((db) => selectLive(db, entity, semesterId))).length,
  shareBackup: () => shareBackup(services),
  deleteAll: services.deleteAllData,
}));
