import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomValues, randomUUID } from 'expo-crypto';
import { selectionAsync } from 'expo-haptics';
import { Appearance } from 'react-native';
import type { Device } from '../types/device';
import { files } from './files';
import { keystore } from './keystore';
import { createLifecycle } from './lifecycle';
import { notifications } from './notifications';
import { createPicker } from './picker';
import { PortalWebView } from './PortalWebView';
import { readRegion } from './region';
import { openSqlite } from './sqlite';

export function createPhone(): Device {
  return {
    openDatabase: openSqlite,
    storage: AsyncStorage,
    keystore,
    clock: { now: () => new Date() },
    // Not `getRandomBytes`, which falls back to Math.random in a development build.
    random: { uuid: randomUUID, bytes: (count) => getRandomValues(new Uint8Array(count)) },
    region: readRegion,
    lifecycle: createLifecycle(),
    files,
    notifications,
    hapticTap: () => void selectionAsync(),
    setTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
    picker: createPicker(),
    PortalSignIn: PortalWebView,
  };
}
