import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { createHttpPortalSource } from './src/api/httpPortalSource';
import { createHttpSyncApi } from './src/api/httpSyncApi';
import { createServerClient, releaseServerUrl } from './src/api/serverClient';
import { createPhone } from './src/device/phone';
import { createServices } from './src/services';

const server = createServerClient(releaseServerUrl(process.env.EXPO_PUBLIC_SERVER_URL));
const services = createServices({
  device: createPhone(),
  syncApi: createHttpSyncApi(server),
  portalSource: createHttpPortalSource(server),
});

registerRootComponent(() => createElement(App, { services }));
