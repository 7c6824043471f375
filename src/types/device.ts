import type { ComponentType } from 'react';
import type { Notifications } from './notifications';
import type { Picker } from './picker';
import type { PortalSignInProps } from './portal';

export type Unsubscribe = () => void;

export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one statement, and gives each row as an array of its columns. */
  query: (sql: string, params?: SqlValue[]) => Promise<SqlValue[][]>;
}

/** Small values by key. Both async-storage and the keystore have this shape. */
export interface KeyValueStore {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface Clock {
  now: () => Date;
}

export interface Randomness {
  uuid: () => string;
  bytes: (count: number) => Uint8Array;
}

export interface Region {
  /** A language tag, such as "en-IN". */
  locale: string;
  timeZone: string;
  uses24HourClock: boolean;
}

export interface Lifecycle {
  /** Fires when the app returns from the background. */
  onResume: (listener: () => void) => Unsubscribe;
  /** Fires when the phone regains a connection. */
  onReconnect: (listener: () => void) => Unsubscribe;
}

export interface PickedFile {
  name: string;
  /** In bytes, so that a file can be refused before it is read. */
  size: number;
  text: () => Promise<string>;
}

export interface Files {
  /** Null if the student backs out of the picker. */
  pick: () => Promise<PickedFile | null>;
  shareText: (file: { name: string; mimeType: string; text: string }) => Promise<void>;
  sharePdf: (file: { name: string; html: string }) => Promise<void>;
  /** Deletes the copies that picking and sharing left in the cache. */
  clearCache: () => Promise<void>;
}

/** Everything that Leeway asks of the phone. The entry point hands in an implementation. */
export interface Device {
  openDatabase: () => Promise<SqlConnection>;
  storage: KeyValueStore & { clear: () => Promise<void> };
  keystore: KeyValueStore;
  clock: Clock;
  random: Randomness;
  region: () => Region;
  lifecycle: Lifecycle;
  files: Files;
  notifications: Notifications;
  hapticTap: () => void;
  /** For what the phone itself draws, such as pickers and the keyboard. */
  setTheme: (theme: 'system' | 'light' | 'dark') => void;
  picker: Picker;
  /** The portal's own login page. */
  PortalSignIn: ComponentType<PortalSignInProps>;
}
