import { randomBytes, randomUUID } from 'node:crypto';
import initSqlJs from 'sql.js';
import type { Device, PickedFile } from '../../src/types/device';
import { memoryNotifications } from './notifications';

let sqlJs;

/** Real SQLite in memory, empty or from a database file's bytes. */
export async function memoryDatabase(file?: Uint8Array) {
  const { Database } = await (sqlJs ??= initSqlJs());
  const database = new Database(file);
  return {
    query: async (sql, params = []) => database.exec(sql, params)[0]?.values ?? [],
    export: (): Uint8Array => database.export(),
    close: () => database.close(),
  };
}

export function memoryStore() {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
    clear: async () => items.clear(),
  };
}

function signal() {
  const listeners = new Set<() => void>();
  return {
    fire: () => listeners.forEach((listener) => listener()),
    listen: (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

/** A phone in memory. Building services on the same one again is a restart. */
export function testDevice(localTime = '2027-01-12T10:30') {
  let now = new Date(localTime);
  let database: ReturnType<typeof memoryDatabase> | undefined;
  const resume = signal();
  const reconnect = signal();
  const shared = [];
  const filesToPick: PickedFile[] = [];

  const device = {
    openDatabase: () => (database ??= memoryDatabase()),
    storage: memoryStore(),
    keystore: memoryStore(),
    clock: { now: () => now },
    random: { uuid: () => randomUUID(), bytes: (count) => new Uint8Array(randomBytes(count)) },
    region: () => ({ locale: 'en-GB', timeZone: 'Europe/London', uses24HourClock: true }),
    lifecycle: { onResume: resume.listen, onReconnect: reconnect.listen },
    files: {
      pick: async () => filesToPick.shift() ?? null,
      shareText: async (file) => void shared.push(file),
      sharePdf: async (file) => void shared.push(file),
      clearCache: async () => void shared.splice(0),
    },
    notifications: memoryNotifications(),
    hapticTap: () => {},
    setTheme: () => {},
    picker: { Component: () => null, isDialog: true },
    PortalSignIn: () => null,
  } satisfies Device;

  return Object.assign(device, {
    shared,
    filesToPick,
    resume: resume.fire,
    reconnect: reconnect.fire,
    setTime(time: string | number) {
      now = new Date(time);
      device.notifications.deliverUntil(now);
    },
  });
}
