import type { Portal, PortalImport } from '@leeway/protocol/portal';
import { Inject, Injectable } from '@nestjs/common';
import { CONFIG } from '../config/config.js';
import type { Config } from '../config/config.js';
import { CONNECTORS } from './connectors.js';
import { PortalFailure } from './portal-failure.js';
import { PortalVisit } from './portal-visit.js';
import type { PortalConfig } from './portal.config.js';
import { toImport } from './to-import.js';

/** For each portal, so that a slow one does not hold up another's students. */
const IMPORTS_AT_ONCE = 12;

@Injectable()
export class PortalService {
  private readonly portals: { config: PortalConfig; importsRunning: number }[];

  constructor(@Inject(CONFIG) { PORTALS }: Config) {
    this.portals = PORTALS.map((config) => ({ config, importsRunning: 0 }));
  }

  list(): Portal[] {
    return this.portals.map(({ config }) => {
      const { signInPath, cookiePrefix } = CONNECTORS[config.kind];
      return { ...config, signInUrl: config.url + signInPath, cookiePrefix };
    });
  }

  async import(portalId: string, cookie: string): Promise<PortalImport> {
    const portal = this.portals.find(({ config }) => config.id === portalId);
    if (!portal) throw new PortalFailure('portal_unknown', 'This portal is not supported.');
    if (portal.importsRunning >= IMPORTS_AT_ONCE) {
      throw new PortalFailure('portal_busy', 'Many students are importing. Try again in a minute.');
    }

    const visit = new PortalVisit(portal.config.url, cookie);
    portal.importsRunning += 1;
    try {
      return toImport(await CONNECTORS[portal.config.kind].readCourses(visit));
    } finally {
      portal.importsRunning -= 1;
      visit.end();
    }
  }
}
