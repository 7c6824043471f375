import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Device, KeyValueStore, Region } from '../../src/types/device';
import { StudentError } from '../../src/utils/errors';
import { CookieSignIn } from '../portal/CookieSignIn';
import { BrowserPicker } from './BrowserPicker';
import { browserFiles } from './files';
import { createBrowserNotifications } from './notifications';

/** A browser has no keystore, so in the preview these values are not protected. */
const browserKeystore: KeyValueStore = {
  getItem: (key) => AsyncStorage.getItem(`keystore.${key}`),
  setItem: (key, value) => AsyncStorage.setItem(`keystore.${key}`, value),
  removeItem: (key) => AsyncStorage.removeItem(`keystore.${key}`),
};

let holdsDatabase = false;

/** SQLite in a browser serves one tab. The lock is held until this tab closes. */
async function claimDatabase(): Promise<void> {
  holdsDatabase ||= await new Promise<boolean>((resolve) => {
    navigator.locks
      .request('leeway-database', { signal: AbortSignal.timeout(3000) }, () => {
        resolve(true);
        return new Promise(() => undefined);
      })
      .catch(() => resolve(false));
  });
  if (!holdsDatabase)
    throw new StudentError('The preview is open in another tab. Close that one, then try again.');
}

/** Chromium reports no hour cycle unless it is asked about hours. */
function withBrowserHours(region: Region): Region {
  const { hour12 } = new Intl.DateTimeFormat(region.locale, { hour: 'numeric' }).resolvedOptions();
  return { ...region, uses24HourClock: !hour12 };
}

/** The phone's services, with stand-ins for those that a browser lacks. */
export function withBrowserStandIns(phone: Device): Device {
  return {
    ...phone,
    openDatabase: () => claimDatabase().then(phone.openDatabase),
    keystore: browserKeystore,
    region: () => withBrowserHours(phone.region()),
    files: browserFiles,
    notifications: createBrowserNotifications(),
    hapticTap: () => undefined,
    setTheme: () => undefined,
    picker: { Component: BrowserPicker, isDialog: false },
    PortalSignIn: CookieSignIn,
  };
}
