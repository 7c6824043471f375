import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useDialogs } from '../state/dialog';

/** Runs work that leaves the screen, such as saving or deleting, without the question. */
export type Unguarded = <T>(work: () => T | Promise<T>) => Promise<T>;

/** Asks before any way of going back, Android's button too, drops unsaved edits. */
export function useLeaveGuard(hasUnsavedEdits: boolean): Unguarded {
  const navigation = useNavigation();
  const { confirm } = useDialogs();
  const mayLeave = useRef(false);

  usePreventRemove(hasUnsavedEdits, ({ data }) => {
    if (mayLeave.current) {
      navigation.dispatch(data.action);
      return;
    }
    void confirm({
      title: 'Discard your changes?',
      message: 'What you entered here has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      destructive: true,
    }).then((confirmed) => {
      if (confirmed) navigation.dispatch(data.action);
    });
  });

  return useCallback(async (work) => {
    mayLeave.current = true;
    try {
      return await work();
    } finally {
      mayLeave.current = false;
    }
  }, []);
}
