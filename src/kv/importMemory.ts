import * as z from 'zod/mini';
import type { ImportMemory } from '../types/imports';

export const importMemorySchema: z.ZodMiniType<ImportMemory> = z.object({
  semesterId: z.string(),
  subjects: z.array(
    z.object({
      portalRef: z.string(),
      included: z.boolean(),
      name: z.string(),
      code: z.nullable(z.string()),
      subjectId: z.string(),
    }),
  ),
  slots: z.array(z.object({ portalRef: z.string(), units: z.number() })),
  leftOutSlotRefs: z.array(z.string()),
  offeredHolidayRefs: z.array(z.string()),
});
