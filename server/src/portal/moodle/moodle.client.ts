import { tzOffset } from '@date-fns/tz';
import * as z from 'zod';
import { jsonSchema } from '../../common/json.js';
import { PortalFailure } from '../portal-failure.js';
import type { PortalReply, PortalVisit } from '../portal-visit.js';

export const PREFERENCES_PATH = '/user/preferences.php';

/**
 * Only functions that are known to change nothing. Never add `tool_mobile_get_content`: while
 * self-marking is open, calling it marks the student present.
 */
type ReadFunction =
  | 'core_course_get_enrolled_courses_by_timeline_classification'
  | 'core_courseformat_get_state'
  | 'core_calendar_get_calendar_monthly_view';

/** The login, or a step of it: a second factor, a new password, a policy or a profile to fill in. */
const SIGN_IN_STEP = /\/(login|auth|admin\/tool\/(mfa|policy))\/|\/user\/(policy|edit)\.php/;

/** Where Moodle sends someone from an activity that is hidden from them, or that they teach. */
const NOT_THEIRS = /\/(course|enrol)\/|\/mod\/attendance\/(manage|report)\.php/;

const pageConfigSchema = jsonSchema.pipe(
  z.object({
    sesskey: z.string(),
    usertimezone: z
      .string()
      // Moodle calls Etc/GMT-5 "UTC+5".
      .transform((zone) => zone.replace(/^UTC\+/, 'Etc/GMT-').replace(/^UTC-/, 'Etc/GMT+'))
      .refine((zone) => !Number.isNaN(tzOffset(zone, new Date()))),
  }),
);

const ajaxReplySchema = jsonSchema.pipe(
  z.tuple([
    z.union([
      z.object({ error: z.literal(false), data: z.unknown() }),
      z.object({ error: z.literal(true), exception: z.object({ errorcode: z.string() }) }),
    ]),
  ]),
);

function parse<T>(schema: z.ZodType<T>, value: unknown, part: string): T {
  const result = schema.safeParse(value);
  if (!result.success) throw PortalFailure.unreadable(part);
  return result.data;
}

function bodyOf({ status, headers, body }: PortalReply): string {
  if (status === 200) return body;
  if (SIGN_IN_STEP.test(headers.get('location') ?? '')) throw PortalFailure.expired();
  throw PortalFailure.unreadable(`reply with status ${status}`);
}

function failureOf(errorcode: string): PortalFailure {
  // The key was read from this login a moment ago, so a refused key means that the login has ended.
  if (['servicerequireslogin', 'invalidsesskey'].includes(errorcode))
    return PortalFailure.expired();
  if (errorcode === 'requireloginerror') return PortalFailure.maintenance();
  return PortalFailure.unreadable('refusal');
}

export interface MoodlePage {
  html: string;
  /** A course can force its own language, whatever was asked for. */
  language: string;
}

/** A student's login to one Moodle site. */
export class MoodleClient {
  private constructor(
    private readonly visit: PortalVisit,
    private readonly sesskey: string,
    /** From the student's profile. Every page gives its times in this zone. */
    readonly timeZone: string,
  ) {}

  static async open(visit: PortalVisit): Promise<MoodleClient> {
    const html = bodyOf(await visit.send({ path: PREFERENCES_PATH, query: { lang: 'en' } }));
    const config = parse(pageConfigSchema, /M\.cfg = (\{.*?\});/.exec(html)?.[1], 'settings');
    return new MoodleClient(visit, config.sesskey, config.usertimezone);
  }

  async call<T>(methodname: ReadFunction, args: object, schema: z.ZodType<T>): Promise<T> {
    const reply = await this.visit.send({
      path: '/lib/ajax/service.php',
      query: { sesskey: this.sesskey, info: methodname },
      json: [{ index: 0, methodname, args }],
    });
    const [result] = parse(ajaxReplySchema, bodyOf(reply), `reply to ${methodname}`);
    if (result.error) throw failureOf(result.exception.errorcode);
    return parse(schema, result.data, `reply to ${methodname}`);
  }

  /** An attendance report over all dates, or null if the activity is not open to the student. */
  async attendanceReport(query: Record<string, string>): Promise<MoodlePage | null> {
    const reply = await this.visit.send({
      path: '/mod/attendance/view.php',
      query: { ...query, view: '5', lang: 'en' },
    });
    if (NOT_THEIRS.test(reply.headers.get('location') ?? '')) return null;
    return { html: bodyOf(reply), language: reply.headers.get('content-language') ?? 'en' };
  }
}
