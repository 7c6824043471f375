import * as z from 'zod/mini';

const HTTPS_LINK = /^https:\/\/[^\s/?#]+\.[^\s/?#]+([/?#]\S*)?$/;

function asHttps(typed: string): string {
  const link = typed.trim().replace(/^(webcals?|https):\/\//i, 'https://');
  return /^[a-z]+:/i.test(link) ? link : `https://${link}`;
}

/** A timetable link holds a secret, so it is only ever called over https. */
export const calendarLinkRule = z.string().check(
  z.refine((typed) => typed.trim() !== '', { error: 'Paste your timetable’s link.', abort: true }),
  z.overwrite(asHttps),
  z.regex(HTTPS_LINK, 'Use a link that starts with https:// or webcal://.'),
);

/** The part of a link that is safe to show. */
export function hostOf(link: string): string {
  return link.replace(/^https:\/\/([^/?#]*@)?|[/?#].*$/g, '');
}
