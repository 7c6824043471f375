import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { App } from '../App';
import { createHttpPortalSource } from '../src/api/httpPortalSource';
import { createHttpSyncApi } from '../src/api/httpSyncApi';
import { createServerClient } from '../src/api/serverClient';
import { createPhone } from '../src/device/phone';
import { createServices } from '../src/services';
import { SampleOrWebViewSignIn } from './portal/CookieSignIn';
import { withSamplePortal } from './portal/samplePortal';
import { offerSampleStudent } from './sampleStudent';
import { withBrowserStandIns } from './standIns/browser';

// Phones do this by default: it takes the tabs that are not open off the page.
enableScreens();

// Browser tests name their own server before the page loads.
const { leewayServerUrl } = globalThis as { leewayServerUrl?: string };
const server = createServerClient(leewayServerUrl ?? process.env.EXPO_PUBLIC_SERVER_URL ?? null);
const phone = { ...createPhone(), PortalSignIn: SampleOrWebViewSignIn };
const services = createServices({
  device: Platform.OS === 'web' ? withBrowserStandIns(phone) : phone,
  syncApi: createHttpSyncApi(server),
  portalSource: withSamplePortal(createHttpPortalSource(server)),
});

offerSampleStudent(services);
// For the console, and for browser tests that start from given records.
Object.assign(globalThis, { leeway: services });

registerRootComponent(() => <App services={services} />);
