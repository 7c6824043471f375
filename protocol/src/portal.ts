import * as z from 'zod/mini';
import { CLASS_KINDS } from './classes.ts';
import { localDateSchema, localTimeSchema, weekdaySchema } from './dates.ts';

/** Carries the portal's login cookie, as `name=value`. */
export const PORTAL_SESSION_HEADER = 'X-Portal-Session';

const text = z.string().check(z.minLength(1));
const positiveInteger = z.int().check(z.positive());

const portalSchema = z.object({
  id: text,
  name: text,
  kind: text,
  url: z.url(),
  /** A page that leads to the portal's login and back. Being back is the sign of success. */
  signInUrl: z.url(),
  /** How the login cookie's name starts. A site may add a suffix. */
  cookiePrefix: text,
});

export const portalListSchema = z.array(portalSchema);

export const portalImportRequestSchema = z.object({ portalId: text });

const portalSubjectSchema = z.object({
  portalRef: text,
  name: text,
  code: z.nullable(text),
  /** The attendance registers that were read. One that a teacher has hidden is not among them. */
  registers: z.array(text),
});

const classFields = {
  portalRef: text,
  subjectRef: text,
  start: localTimeSchema,
  end: localTimeSchema,
  kind: z.enum(CLASS_KINDS),
  /** The weight among the subject's classes: one marked out of 4 weighs twice one out of 2. */
  units: positiveInteger,
};

const portalSlotSchema = z.object({
  ...classFields,
  weekday: weekdaySchema,
  room: z.string(),
  from: localDateSchema,
  until: localDateSchema,
  everyWeeks: positiveInteger,
  skipDates: z.array(localDateSchema),
});

const portalSessionSchema = z.object({
  ...classFields,
  slotRef: text,
  date: localDateSchema,
  status: z.enum(['attended', 'missed']),
  /** The portal's own word for the mark, such as "Late". */
  portalWord: z.string(),
  /** The part of the class that the portal credits, in lowest terms. */
  share: z.object({ earned: z.int().check(z.nonnegative()), of: positiveInteger }),
});

export const portalImportSchema = z.object({
  subjects: z.array(portalSubjectSchema),
  slots: z.array(portalSlotSchema),
  sessions: z.array(portalSessionSchema),
});

export const portalErrorSchema = z.object({
  code: z.enum([
    'portal_unknown',
    'portal_expired',
    'portal_down',
    'portal_maintenance',
    'portal_unreadable',
    'portal_busy',
  ]),
});

export type Portal = z.infer<typeof portalSchema>;
export type PortalImportRequest = z.infer<typeof portalImportRequestSchema>;
export type PortalImport = z.infer<typeof portalImportSchema>;
export type PortalSlot = z.infer<typeof portalSlotSchema>;
export type PortalSession = z.infer<typeof portalSessionSchema>;
export type PortalErrorCode = z.infer<typeof portalErrorSchema>['code'];

/** A mark's `portalRef` starts with its register, so a stored mark still says where it was read. */
export function markRef(register: string, entry: string): string {
  return `${register}/${entry}`;
}

export function registerOf(ref: string): string {
  return ref.slice(0, ref.indexOf('/'));
}
