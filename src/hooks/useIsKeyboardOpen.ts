import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';
import type { Unsubscribe } from '../types/device';

function subscribe(onChange: () => void): Unsubscribe {
  const listeners = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => listeners.forEach((listener) => listener.remove());
}

export function useIsKeyboardOpen(): boolean {
  return useSyncExternalStore(subscribe, () => Keyboard.isVisible());
}
