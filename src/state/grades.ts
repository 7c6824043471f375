import { useMemo } from 'react';
import { selectLive } from '../db/live';
import type { GradeEntry, Subject } from '../types/records';
import type { Transcript } from '../types/transcript';
import { defineStore } from './defineStore';
import { useSemesters, useSettings } from './records';

interface GradesState {
  /** Null until they are read, which waits for the first screen that needs them. */
  entries: readonly GradeEntry[] | null;
  hasFailed: boolean;
  load: () => Promise<void>;
  subjectsOf: (semesterId: string) => Promise<Subject[]>;
}

export const useGradesStore = defineStore<GradesState>(({ ledger }) => (set) => {
  async function load(): Promise<void> {
    try {
      set({ entries: await ledger.read((db) => selectLive(db, 'gradeEntry')), hasFailed: false });
    } catch {
      set({ entries: null, hasFailed: true });
    }
  }

  ledger.subscribe(async ({ records, wiped }) => {
    const touchesGrades = records.some(
      ({ entity }) => entity === 'gradeEntry' || entity === 'semester',
    );
    if (wiped || touchesGrades) await load();
  });
  void load();

  return {
    entries: null,
    hasFailed: false,
    load,
    subjectsOf: (semesterId) => ledger.read((db) => selectLive(db, 'subject', semesterId)),
  };
});

/** Null until the grade rows have been read. */
export function useTranscript(): Transcript | null {
  const entries = useGradesStore((state) => state.entries);
  const semesters = useSemesters();
  const settings = useSettings();
  return useMemo(() => entries && { semesters, entries, settings }, [semesters, entries, settings]);
}
