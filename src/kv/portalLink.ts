import * as z from 'zod/mini';
import type { KeyValueStore } from '../types/device';
import { importMemorySchema } from './importMemory';
import { storedValue } from './storedValue';
import type { StoredValue } from './storedValue';

const portalLinkSchema = z.object({
  portalId: z.string(),
  displayName: z.string(),
  status: z.enum(['linked', 'expired', 'error']),
  /** The key of the login cookie in the keystore. */
  sessionCookieRef: z.string(),
  lastImportAt: z.iso.datetime(),
  /** Later than `lastImportAt` if the portal has answered since with something of no use. */
  lastAnswerAt: z.iso.datetime(),
  /** How many classes the semester's dates kept out of the last import. */
  outsideDates: z.int(),
  memory: importMemorySchema,
});

/** This phone's link to a portal. It is neither synced nor exported. */
export type PortalLink = z.infer<typeof portalLinkSchema>;

export function storedPortalLink(storage: KeyValueStore): StoredValue<PortalLink> {
  return storedValue(storage, 'portalLink', portalLinkSchema);
}
