import { createServices } from '../../src/services';
import { testDevice } from './device';
import { memorySyncServer } from './memorySyncApi';

/** All of the app's services on a phone in memory. */
export function testServices(device = testDevice(), remotes = {}) {
  const usual = { syncApi: memorySyncServer().connect(), portalSource: { list: async () => [] } };
  return { ...createServices({ device, ...usual, ...remotes }), device };
}
