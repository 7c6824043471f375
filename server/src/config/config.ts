import * as z from 'zod';
import { jsonSchema } from '../common/json.js';
import { portalsConfigSchema } from '../portal/portal.config.js';

const countSchema = z.coerce.number().int().positive();

const configSchema = z.object({
  DATABASE_URL: z
    .string('Must be set to the address of a PostgreSQL database')
    .regex(/^postgres(ql)?:\/\//, 'Must look like postgres://user:password@host:5432/database'),
  DATABASE_POOL_SIZE: countSchema.default(10),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(',').map((address) => address.trim()))
    .pipe(
      z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'Must be an IP or a range')),
    )
    .optional(),
  SIGN_INS_PER_MINUTE: countSchema.default(600),
  PORTALS: jsonSchema.pipe(portalsConfigSchema).default([]),
});

export type Config = z.infer<typeof configSchema>;

/** The token that injects the `Config`. */
export const CONFIG = Symbol('CONFIG');

export function readConfig(env: NodeJS.ProcessEnv): Config {
  const settings = Object.entries(env).filter(([, value]) => value !== '');
  const result = configSchema.safeParse(Object.fromEntries(settings));
  if (!result.success) throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  return result.data;
}
