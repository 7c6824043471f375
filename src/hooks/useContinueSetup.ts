import { StackActions, useNavigation } from '@react-navigation/native';
import { nextSetupStep, useSyncActions } from '../state/sync';

/** Leaves one step of turning sync on for the next, or for the screen where the student began. */
export function useContinueSetup(): () => void {
  const navigation = useNavigation();
  const { status } = useSyncActions();
  return () => {
    const step = nextSetupStep(status.getState());
    if (step) navigation.dispatch(StackActions.replace(step));
    else navigation.goBack();
  };
}
