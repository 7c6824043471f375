import { errorBodySchema } from '@leeway/protocol/errors';
import { create, isAxiosError, isCancel, type AxiosInstance, type AxiosResponse } from 'axios';
import { StudentError } from '../utils/errors';
import { ApiError, type Refusal } from './apiError';

const TIMEOUT_MS = 15_000;

/** The address for a release. A build may have no server, but never one without TLS. */
export function releaseServerUrl(configured: string | undefined): string | null {
  if (!configured) return null;
  if (new URL(configured).protocol !== 'https:') {
    throw new Error(`The server's address must start with https://, but is ${configured}`);
  }
  return configured;
}

/** The one client for our server. It holds no token: each call that needs one adds its own. */
export function createServerClient(serverUrl: string | null): AxiosInstance {
  const client = create({
    baseURL: serverUrl ?? undefined,
    allowAbsoluteUrls: false,
    timeout: TIMEOUT_MS,
  });
  client.interceptors.request.use((config) => {
    if (!serverUrl) throw new StudentError('This copy of Leeway was built without a server.');
    return config;
  });
  client.interceptors.response.use(undefined, (error: unknown) => {
    if (!isAxiosError(error)) throw error;
    const { response } = error;
    throw isCancel(error) ? error : new ApiError(response ? readRefusal(response) : null);
  });
  return client;
}

/** When the server says that it replied, in milliseconds, or null if it does not say. */
export function replyTime(response: AxiosResponse): number | null {
  return Date.parse(String(response.headers.date)) || null;
}

function readRefusal(response: AxiosResponse): Refusal {
  return {
    ...errorBodySchema.safeParse(response.data).data,
    status: response.status,
    retryAfterMs: readRetryAfter(response),
  };
}

/** The header is a number of seconds or a date. */
function readRetryAfter(response: AxiosResponse): number | undefined {
  const header = String(response.headers['retry-after']);
  const wait = /^\d+$/.test(header)
    ? Number(header) * 1000
    : Date.parse(header) - (replyTime(response) ?? Date.now());
  return wait > 0 ? wait : undefined;
}
