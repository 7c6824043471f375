import * as z from 'zod';
import { PORTAL_KINDS } from './connectors.js';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

function protectsCookie(address: string): boolean {
  const { protocol, hostname } = new URL(address);
  return protocol === 'https:' || LOOPBACK_HOSTS.includes(hostname);
}

const portalConfigSchema = z.object({
  id: z.string().min(1),
  name: z.string().min(1),
  kind: z.enum(PORTAL_KINDS),
  url: z
    .url({ protocol: /^https?$/, abort: true })
    .regex(/^[^?#@]+$/, "Must be the site's own address, with no login, query or fragment")
    .refine(protectsCookie, "Must start with https://, since students' logins are sent to it")
    .transform((address) => new URL(address).href.replace(/\/$/, '')),
});

export const portalsConfigSchema = z
  .array(portalConfigSchema)
  .refine(
    (portals) => new Set(portals.map(({ id }) => id)).size === portals.length,
    'Each portal needs its own id',
  );

export type PortalConfig = z.infer<typeof portalConfigSchema>;
