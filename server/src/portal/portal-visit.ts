import { text } from 'node:stream/consumers';
import pLimit from 'p-limit';
import { PortalFailure } from './portal-failure.js';

/** For one import. The app waits 15 seconds, so it always hears why one failed. */
export const VISIT_LIMITS = {
  milliseconds: 13_000,
  bytes: 48 * 2 ** 20,
  requests: 300,
  requestsAtOnce: 10,
};

export interface PortalRequest {
  path: `/${string}`;
  query: Record<string, string>;
  /** Makes the request a POST. */
  json?: unknown;
}

export interface PortalReply {
  status: number;
  headers: Headers;
  body: string;
}

/** One import's only way to its portal: one address, no redirects, and within the limits. */
export class PortalVisit {
  private readonly inTurn;
  private readonly ended = new AbortController();
  private readonly deadline;
  private bytes = 0;
  private requests = 0;

  constructor(
    private readonly portalUrl: string,
    private readonly cookie: string,
    private readonly limits = VISIT_LIMITS,
  ) {
    this.inTurn = pLimit(limits.requestsAtOnce);
    this.deadline = setTimeout(() => this.end(), limits.milliseconds);
  }

  async send(request: PortalRequest): Promise<PortalReply> {
    this.requests += 1;
    if (this.requests > this.limits.requests) throw tooMuch();
    try {
      return await this.inTurn(() => this.exchange(request));
    } catch (error) {
      throw error instanceof PortalFailure ? error : PortalFailure.down();
    }
  }

  /** Drops every request that is still under way or waiting. */
  end(): void {
    clearTimeout(this.deadline);
    this.ended.abort();
  }

  private async exchange({ path, query, json }: PortalRequest): Promise<PortalReply> {
    const url = new URL(this.portalUrl + path);
    url.search = new URLSearchParams(query).toString();
    const isPost = json !== undefined;
    const { status, headers, body } = await fetch(url, {
      method: isPost ? 'POST' : 'GET',
      headers: {
        cookie: this.cookie,
        'user-agent': 'Leeway',
        ...(isPost && { 'content-type': 'application/json' }),
      },
      body: isPost ? JSON.stringify(json) : null,
      redirect: 'manual',
      signal: this.ended.signal,
    });
    if (status === 503) throw PortalFailure.maintenance();
    if (status >= 500 || status === 429) throw PortalFailure.down();
    return { status, headers, body: body ? await text(this.metered(body)) : '' };
  }

  private async *metered(chunks: AsyncIterable<Uint8Array>): AsyncGenerator<Uint8Array> {
    for await (const chunk of chunks) {
      this.bytes += chunk.length;
      if (this.bytes > this.limits.bytes) throw tooMuch();
      yield chunk;
    }
  }
}

function tooMuch(): PortalFailure {
  return new PortalFailure('portal_unreadable', 'The portal holds more than one import can read.');
}
