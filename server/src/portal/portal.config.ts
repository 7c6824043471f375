import * as z from 'zod';

const portalConfigSchema = z.object({
  id: z.string().min(1),
  name: z.string().min(1),
  kind: z.literal('moodle'),
  url: z.url({ protocol: /^https?$/ }),
});

export const portalsConfigSchema = z
  .array(portalConfigSchema)
  .refine(
    (portals) => new Set(portals.map(({ id }) => id)).size === portals.length,
    'Each portal needs an id of its own',
  );
