import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While the screen is in front, Android's back button does this in place of leaving it. */
export function useAndroidBack(goBack: (() => void) | undefined): void {
  const isInFront = useIsFocused();
  useEffect(() => {
    if (Platform.OS !== 'android' || !isInFront || !goBack) return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => listener.remove();
  }, [isInFront, goBack]);
}
