import type CookieManager from '@preeternal/react-native-cookie-manager';

/** Loaded only at sign-in, since Expo Go lacks this module and the rest of the app runs there. */
export async function openCookieJar(): Promise<typeof CookieManager> {
  return (await import('@preeternal/react-native-cookie-manager')).default;
}
