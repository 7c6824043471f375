import { useRef } from 'react';
import type { ReactNode } from 'react';
import { WebView } from 'react-native-webview';
import type { PortalSignInProps } from '../types/portal';
import { StudentError } from '../utils/errors';
import { isSignedIn, takeLoginCookie } from './portalLogin';

/** The portal's own login page. No script is put into it, so Leeway never sees the password. */
export function PortalWebView({
  portal,
  onSignedIn,
  onHost,
  onFailure,
}: PortalSignInProps): ReactNode {
  const stage = useRef<'open' | 'finishing' | 'failed'>('open');

  function fail(error: unknown): void {
    if (stage.current !== 'failed') onFailure(error);
    stage.current = 'failed';
  }

  function finish(): void {
    stage.current = 'finishing';
    takeLoginCookie(portal).then((cookie) => {
      // Android reports a page that failed as loaded, and its error just afterwards.
      if (stage.current !== 'failed') onSignedIn(cookie);
    }, fail);
  }

  return (
    <WebView
      source={{ uri: portal.signInUrl }}
      startInLoadingState
      onLoad={({ nativeEvent: { url } }) => {
        onHost(new URL(url).host);
        if (isSignedIn(portal, url) && stage.current === 'open') finish();
      }}
      onError={() => fail(new StudentError('The portal cannot be reached. Check your connection.'))}
      onHttpError={({ nativeEvent: { url } }) => {
        // A maintenance notice comes from the sign-in page's own address, and is no success.
        if (isSignedIn(portal, url))
          fail(new StudentError('The portal is not available just now.'));
      }}
    />
  );
}
