import { registeredSchema, signedInSchema } from '@leeway/protocol/auth';
import {
  EPOCH_HEADER,
  pushReplySchema,
  SYNC_LIMITS,
  wrappedKeySchema,
  type StoredBlob,
} from '@leeway/protocol/sync';
import type { AxiosInstance, AxiosRequestConfig } from 'axios';
import * as z from 'zod/mini';
import { wasRefusedAs } from './apiError';
import { replyTime } from './serverClient';
import type { Caller, SyncApi } from './syncApi';

// Only what paging needs. Decryption vouches for the rest, so one bad row cannot block a page.
const pagedRowSchema = z.object({ recordId: z.string(), receivedAt: z.string() });
const pageSchema = z.object({
  epoch: z.string(),
  rows: z.array(z.custom<StoredBlob>((row) => pagedRowSchema.safeParse(row).success)),
});

function signed({ token, signal }: Caller): AxiosRequestConfig {
  return { headers: { Authorization: `Bearer ${token}` }, signal };
}

export function createHttpSyncApi(client: AxiosInstance): SyncApi {
  return {
    async register(credentials) {
      return registeredSchema.parse((await client.post('/auth/register', credentials)).data);
    },
    async login(credentials) {
      return signedInSchema.parse((await client.post('/auth/login', credentials)).data);
    },
    async recover(request) {
      return registeredSchema.parse((await client.post('/auth/recover', request)).data);
    },
    async logout(caller) {
      await client.post('/auth/logout', {}, signed(caller));
    },
    async changePassword(request, caller) {
      await client.post('/auth/change-password', request, signed(caller));
    },
    async deleteAccount(request, caller) {
      await client.post('/auth/delete-account', request, signed(caller));
    },
    async getKey(caller) {
      try {
        return wrappedKeySchema.parse((await client.get('/sync/key', signed(caller))).data);
      } catch (error) {
        if (wasRefusedAs(error, 'no_key')) return null;
        throw error;
      }
    },
    async putKey(key, caller) {
      await client.put('/sync/key', key, signed(caller));
    },
    async push(blobs, caller) {
      // A 200 from anything but our server must not empty the queue.
      pushReplySchema.parse((await client.put('/sync', blobs, signed(caller))).data);
    },
    async pull(since, caller) {
      const reply = await client.get<unknown>('/sync', { ...signed(caller), params: { since } });
      const epoch: unknown = reply.headers[EPOCH_HEADER];
      const page = pageSchema.parse({ epoch, rows: reply.data });
      const isLast = page.rows.length < SYNC_LIMITS.pageRows;
      return { ...page, isLast, serverTime: replyTime(reply) };
    },
  };
}
