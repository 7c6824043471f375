import { selectLive, selectSettings, selectTimetable } from '../db/live';
import type { Db } from '../db/open';
import { DEFAULT_SETTINGS } from '../domain/records/defaults';
import { currentSemester, newSemester, oldestFirst } from '../domain/records/semesters';
import type { Ledger } from '../services/ledger';
import type { Semester, Settings, Stored } from '../types/records';
import type { Timetable } from '../types/timetable';
import { defineStore } from './defineStore';
import { reuse, reuseEach, reuseTimetable, withWrittenMarks } from './timetableUpdates';

/** What screens read before the first semester is made, and once the last is deleted. */
const NO_TIMETABLE: Timetable = {
  semester: newSemester({ id: '', name: '', startDate: '1970-01-01', endDate: '1970-01-01' }, []),
  subjects: [],
  slots: [],
  sessions: [],
  specialDays: [],
};

interface RecordsState {
  settings: Settings;
  /** Oldest first. */
  semesters: readonly Semester[];
  current: Timetable;
  /** Another semester that the student has switched to. No others are held in memory. */
  visited: Timetable | null;
  load: () => Promise<void>;
  commit: Ledger['commit'];
  /** Null goes back to the current semester. */
  viewSemester: (semesterId: string | null) => Promise<void>;
}

export const useRecordsStore = defineStore<RecordsState>(({ ledger }) => (set, get) => {
  async function refresh(db: Db, visitedId = get().visited?.semester.id): Promise<void> {
    const [settings, semesters] = await Promise.all([
      selectSettings(db),
      selectLive(db, 'semester'),
    ]);
    const current = currentSemester(semesters);
    const visited = semesters.find(({ id }) => id === visitedId && id !== current?.id);
    const timetableOf = async (
      semester: Semester,
      previous: Timetable | null,
    ): Promise<Timetable> =>
      reuseTimetable(previous ?? NO_TIMETABLE, await selectTimetable(db, semester));

    set({
      settings: reuse(get().settings, settings),
      semesters: reuseEach(get().semesters, oldestFirst(semesters)),
      current: current ? await timetableOf(current, get().current) : NO_TIMETABLE,
      visited: visited ? await timetableOf(visited, get().visited) : null,
    });
  }

  function showMarks(marks: Stored<'session'>[]): void {
    set(({ current, visited }) => ({
      current: withWrittenMarks(current, marks),
      visited: visited && withWrittenMarks(visited, marks),
    }));
  }

  ledger.subscribe(async ({ records }) => {
    const shown = records.filter((tagged) => tagged.entity !== 'gradeEntry');
    if (shown.length === 0) return;
    if (shown.every((tagged) => tagged.entity === 'session'))
      showMarks(shown.map(({ record }) => record));
    else await ledger.read(refresh);
  });

  return {
    settings: DEFAULT_SETTINGS,
    semesters: [],
    current: NO_TIMETABLE,
    visited: null,
    load: () => ledger.read(refresh),
    commit: ledger.commit,
    async viewSemester(semesterId) {
      if (semesterId) await ledger.read((db) => refresh(db, semesterId));
      else set({ visited: null });
    },
  };
});

export function useSettings(): Settings {
  return useRecordsStore((state) => state.settings);
}

export function useSemesters(): readonly Semester[] {
  return useRecordsStore((state) => state.semesters);
}

export function useCurrentTimetable(): Timetable {
  return useRecordsStore((state) => state.current);
}

export function timetableInView(state: RecordsState): Timetable {
  return state.visited ?? state.current;
}

/** The semester that the student is looking at: the current one, unless they have switched. */
export function useTimetable(): Timetable {
  return useRecordsStore(timetableInView);
}

export function useSemester(): Semester {
  return useRecordsStore((state) => timetableInView(state).semester);
}
