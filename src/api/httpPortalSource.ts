import {
  PORTAL_SESSION_HEADER,
  portalErrorSchema,
  portalImportSchema,
  portalListSchema,
} from '@leeway/protocol/portal';
import type { AxiosInstance } from 'axios';
import { refusalOf } from './apiError';
import { PortalError } from './portalSource';
import type { PortalSource } from './portalSource';

function rethrowForPortal(error: unknown): never {
  const refusal = portalErrorSchema.safeParse(refusalOf(error));
  throw refusal.success ? new PortalError(refusal.data.code) : error;
}

export function createHttpPortalSource(server: AxiosInstance): PortalSource {
  return {
    list: async () => portalListSchema.parse((await server.get('/portal')).data),

    async read(portalId, cookie) {
      const reply = await server
        .post('/portal/import', { portalId }, { headers: { [PORTAL_SESSION_HEADER]: cookie } })
        .catch(rethrowForPortal);
      const result = portalImportSchema.safeParse(reply.data);
      if (!result.success) throw new PortalError('portal_unreadable');
      return result.data;
    },
  };
}
