import type { MergeChoice } from '../../services/sync/restore';
import { useDialogs } from '../../state/dialog';

/** Asks what is to become of the data on this phone. Undefined if the student backs out. */
export function useMergeChoice(): () => Promise<MergeChoice | undefined> {
  const { choose, confirm } = useDialogs();
  return async () => {
    const choice = await choose<MergeChoice>({
      title: 'This phone has other data',
      options: [
        { value: 'merge', label: 'Merge', detail: 'Keep it, and add it to this account' },
        {
          value: 'replace',
          label: 'Replace',
          detail: 'Erase it, and use only this account’s data',
        },
      ],
    });
    if (choice !== 'replace') return choice;
    const confirmed = await confirm({
      title: 'Replace this phone’s data?',
      message: 'Semesters, marks and grades that are only on this phone are erased for good.',
      confirmLabel: 'Erase and replace',
      destructive: true,
    });
    return confirmed ? choice : undefined;
  };
}
