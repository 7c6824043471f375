import type { LocalDate } from '@leeway/protocol/dates';
import { v5 } from 'uuid';

// Stored ids depend on this value, so it never changes.
const LEEWAY_NAMESPACE = '6f1d5a0e-8c3b-4b7a-9e42-1c7d0b5f3a96';

/** The same parts give the same id on every phone, so that sync merges the record with itself. */
export function derivedId(...parts: string[]): string {
  return v5(JSON.stringify(parts), LEEWAY_NAMESPACE);
}

export function slotSessionId(slotId: string, date: LocalDate): string {
  return derivedId('session', slotId, date);
}

export const SETTINGS_ID = derivedId('settings');
