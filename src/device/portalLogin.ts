import type { Portal } from '@leeway/protocol/portal';
import { StudentError } from '../utils/errors';
import { openCookieJar } from './cookieJar';

/** The cookie exists before the login too, so only being back on this page shows success. */
export function isSignedIn({ signInUrl }: Portal, pageUrl: string): boolean {
  return pageUrl.replace(/[?#].*/, '') === signInUrl;
}

/**
 * Takes the login out of the web view, and leaves none there: not the portal's, which stays in the
 * import's language, and not that of a single sign-on service.
 */
export async function takeLoginCookie(portal: Portal): Promise<string> {
  const jar = await openCookieJar();
  const cookies = await jar.getAsArray(portal.signInUrl, { iosCookieStore: 'webKit' });
  await jar.clearAllStores();
  const login = cookies.find(({ name }) => name.startsWith(portal.cookiePrefix));
  if (!login) throw new StudentError('The portal did not hand over your login.');
  return `${login.name}=${login.value}`;
}
