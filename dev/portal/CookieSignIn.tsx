import { useState } from 'react';
import type { ReactNode } from 'react';
import { Button } from '../../src/components/UI/Button';
import { Notice } from '../../src/components/UI/Notice';
import { ScreenBody } from '../../src/components/UI/ScreenBody';
import { TextField } from '../../src/components/UI/TextField';
import { PortalWebView } from '../../src/device/PortalWebView';
import type { PortalSignInProps } from '../../src/types/portal';
import { SAMPLE_PORTAL } from './samplePortal';

/** Stands in for the web view, since a page cannot read another site's cookies. */
export function CookieSignIn({ portal, onSignedIn }: PortalSignInProps): ReactNode {
  const isSample = portal.id === SAMPLE_PORTAL.id;
  const [cookie, setCookie] = useState(`${portal.cookiePrefix}=${isSample ? 'student' : ''}`);
  const advice = isSample
    ? 'The sample portal takes any login.'
    : `Sign in at ${portal.url} in another tab, and paste its cookie from the developer tools.`;

  return (
    <ScreenBody>
      <Notice title="Stand-in for the portal’s login page" message={advice} />
      <TextField
        label="Login cookie"
        hint="As name=value."
        value={cookie}
        autoCapitalize="none"
        onChangeText={setCookie}
      />
      <Button
        label="Sign in"
        disabled={!/^[^=]+=\S/.test(cookie)}
        onPress={() => onSignedIn(cookie.trim())}
      />
    </ScreenBody>
  );
}

/** The sample portal has no login page, so it needs the stand-in on a phone too. */
export function SampleOrWebViewSignIn(props: PortalSignInProps): ReactNode {
  const SignIn = props.portal.id === SAMPLE_PORTAL.id ? CookieSignIn : PortalWebView;
  return <SignIn {...props} />;
}
