import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';
import { PortalError } from '../../api/portalSource';
import { storedPortalLink } from '../../kv/portalLink';
import type { PortalLink } from '../../kv/portalLink';
import { createSerialQueue } from '../../utils/serialQueue';
import type { Core } from '../core';
import { saveImport } from '../imports';
import type { ImportOutcome, ImportRequest } from '../imports';

const COOKIE_KEY = 'portalCookie';

export interface PortalStatus {
  link: PortalLink | null;
  isImporting: boolean;
  /** Why the last try failed, in the student's words. */
  obstacle: string | null;
}

export interface PortalLogin extends Pick<PortalLink, 'portalId' | 'displayName'> {
  cookie: string;
}

/** The stored link and its cookie. Changes take turns, so a disconnect never splits an import. */
export class LinkKeeper {
  readonly status: StoreApi<PortalStatus> = createStore<PortalStatus>(() => ({
    link: null,
    isImporting: false,
    obstacle: null,
  }));
  readonly inTurn = createSerialQueue();
  private readonly stored;

  constructor(private readonly core: Core) {
    this.stored = storedPortalLink(core.device.storage);
  }

  get link(): PortalLink | null {
    return this.status.getState().link;
  }

  async load(): Promise<void> {
    this.status.setState({ link: await this.stored.read() });
  }

  async login(): Promise<PortalLogin> {
    const { link } = this;
    const cookie = link && (await this.core.device.keystore.getItem(link.sessionCookieRef));
    // A phone that was set up from a system backup has the link, but not the keystore.
    if (!link || !cookie) throw new PortalError('portal_expired');
    return { portalId: link.portalId, displayName: link.displayName, cookie };
  }

  keepCookie(cookie: string): Promise<void> {
    return this.core.device.keystore.setItem(COOKIE_KEY, cookie);
  }

  async keep(link: PortalLink): Promise<void> {
    await this.stored.write(link);
    this.status.setState({ link, obstacle: null });
  }

  async import(
    { portalId, displayName }: PortalLogin,
    request: ImportRequest,
  ): Promise<ImportOutcome> {
    const outcome = await saveImport(this.core, request);
    const now = this.core.device.clock.now().toISOString();
    await this.keep({
      portalId,
      displayName,
      status: 'linked',
      sessionCookieRef: COOKIE_KEY,
      lastImportAt: now,
      lastAnswerAt: now,
      outsideDates: outcome.summary.outsideDates,
      memory: outcome.memory,
    });
    return outcome;
  }

  async clear(): Promise<void> {
    await this.core.device.keystore.removeItem(COOKIE_KEY);
    await this.stored.clear();
    this.status.setState({ link: null, obstacle: null });
  }
}
