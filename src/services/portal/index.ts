import type { StoreApi } from 'zustand/vanilla';
import type { PortalSource } from '../../api/portalSource';
import type { Core, Feature } from '../core';
import { removeImported } from '../imports';
import type { ImportOutcome, ImportRequest } from '../imports';
import { createRetrier } from '../retrier';
import { LinkKeeper } from './link';
import type { PortalLogin, PortalStatus } from './link';
import { isDue, readPortal, refreshLink } from './refresh';

export type PortalFindings = Pick<ImportRequest, 'imported' | 'memory'> & { login: PortalLogin };

export interface PortalService extends Feature {
  status: StoreApi<PortalStatus>;
  list: PortalSource['list'];
  /** Reads the portal with a new login or the saved one, and stores nothing. */
  preview: (newLogin?: PortalLogin) => Promise<PortalFindings>;
  /** Saves a previewed import, and keeps the login for later ones. */
  connect: (login: PortalLogin, request: ImportRequest) => Promise<ImportOutcome>;
  /** Imports again. The result is in `status`, and a passing failure is retried. */
  refresh: () => Promise<void>;
  /** Replaces an expired login, and starts an import. */
  renew: (cookie: string) => Promise<void>;
  disconnect: (options: { keepData: boolean }) => Promise<void>;
}

export function createPortal(core: Core, source: PortalSource): PortalService {
  const { clock, lifecycle } = core.device;
  const keeper = new LinkKeeper(core);
  const retrier = createRetrier(() => refreshLink(core, source, keeper));

  function refreshIfDue(): void {
    const { link, isImporting, obstacle } = keeper.status.getState();
    const isQueued = link?.status === 'linked' && obstacle !== null;
    if (!isImporting && (isQueued || isDue(link, clock.now()))) void retrier.now();
  }

  const disconnect: PortalService['disconnect'] = ({ keepData }) =>
    keeper.inTurn(async () => {
      const { link } = keeper;
      if (link && !keepData)
        await removeImported(core, { source: 'portal', sourceId: link.portalId });
      await keeper.clear();
      retrier.stop();
    });

  return {
    status: keeper.status,
    list: source.list,
    async preview(newLogin) {
      const login = newLogin ?? (await keeper.login());
      const memory = keeper.link?.portalId === login.portalId ? keeper.link.memory : null;
      return { login, memory, imported: await readPortal(source, login) };
    },
    connect: (login, request) =>
      keeper.inTurn(async () => {
        const outcome = await keeper.import(login, request);
        await keeper.keepCookie(login.cookie);
        return outcome;
      }),
    refresh: retrier.now,
    renew: (cookie) =>
      keeper.inTurn(async () => {
        if (!keeper.link) return;
        await keeper.keepCookie(cookie);
        await keeper.keep({ ...keeper.link, status: 'linked' });
        void retrier.now();
      }),
    disconnect,
    forget: () => disconnect({ keepData: true }),
    start() {
      keeper.inTurn(() => keeper.load()).then(refreshIfDue, console.error);
      const stops = [
        lifecycle.onResume(refreshIfDue),
        lifecycle.onReconnect(refreshIfDue),
        retrier.stop,
      ];
      return () => stops.forEach((stop) => stop());
    },
  };
}
