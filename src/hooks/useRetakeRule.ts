import { patch, put } from '../domain/records/changes';
import { SETTINGS_ID } from '../domain/records/ids';
import { useDialogs } from '../state/dialog';
import { useSettings } from '../state/records';
import type { Change, GradeEntry, RetakeRule } from '../types/records';

export const COUNTED_ATTEMPTS: Record<RetakeRule['counts'], string> = {
  latest: 'The latest attempt',
  best: 'The best attempt',
  all: 'Every attempt',
};

/** Asks how the university counts retakes. Undefined if the student cancels. */
export function useAskRetakeRule(): () => Promise<RetakeRule | undefined> {
  const { choose } = useDialogs();
  const { retakeRule } = useSettings();

  return async () => {
    const counts = await choose<RetakeRule['counts']>({
      title: 'Which attempt counts?',
      message: 'Choose what your university does with a retake. You can change it in Settings.',
      selected: retakeRule?.counts,
      options: [
        { value: 'latest', label: COUNTED_ATTEMPTS.latest, detail: 'Even if its grade is lower' },
        { value: 'best', label: COUNTED_ATTEMPTS.best, detail: 'The others leave the CGPA' },
        { value: 'all', label: COUNTED_ATTEMPTS.all, detail: 'Its credits are earned once' },
      ],
    });
    if (!counts) return undefined;
    if (counts === 'all') return { counts, changesOldSgpa: false };

    const changesOldSgpa = await choose({
      title: 'Does the old semester’s SGPA change too?',
      message: 'Your CGPA today is the same either way.',
      selected: retakeRule?.changesOldSgpa,
      options: [
        {
          value: false,
          label: 'No, it stays',
          detail: 'A replaced grade still counts in its SGPA',
        },
        { value: true, label: 'Yes, it changes', detail: 'A replaced grade leaves its SGPA too' },
      ],
    });
    return changesOldSgpa === undefined ? undefined : { counts, changesOldSgpa };
  };
}

/** Plans saving rows. A first retake takes its rule along, so cancelling that gives undefined. */
export function usePlanGrades(): (entries: GradeEntry[]) => Promise<Change[] | undefined> {
  const askRule = useAskRetakeRule();
  const settings = useSettings();

  return async (entries) => {
    const rows = entries.map((entry) => put('gradeEntry', entry));
    if (settings.retakeRule || entries.every(({ retakeOf }) => !retakeOf)) return rows;
    const retakeRule = await askRule();
    return retakeRule && [patch('settings', SETTINGS_ID, { retakeRule }), ...rows];
  };
}
