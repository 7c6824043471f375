import { randomBytes, randomUUID } from 'node:crypto';

export const PASSWORD = 'correct horse battery';

/** Calls the API over HTTP, as any outside program would. */
export function clientOf(url, token?) {
  async function call(method, path, body?, headers = {}) {
    const reply = await fetch(url + path, {
      method,
      body: JSON.stringify(body),
      headers: {
        'content-type': 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    const text = await reply.text();
    return { status: reply.status, headers: reply.headers, body: text && JSON.parse(text) };
  }

  return {
    call,
    get: (path, headers?) => call('GET', path, undefined, headers),
    post: (path, body?, headers?) => call('POST', path, body, headers),
    put: (path, body) => call('PUT', path, body),
  };
}

export const anEmail = () => `${randomUUID()}@example.edu`;

/** A new account, and a client that is signed in to it. */
export async function register(url, email = anEmail()) {
  const { body } = await clientOf(url).post('/auth/register', { email, password: PASSWORD });
  return { email, ...body, ...clientOf(url, body.token) };
}

export function aBlob(fields = {}) {
  return {
    entity: 'session',
    recordId: randomUUID(),
    cipher: randomBytes(266).toString('base64'),
    nonce: randomBytes(12).toString('base64'),
    updatedAt: '2027-01-04T09:00:00.000Z',
    deleted: false,
    ...fields,
  };
}

export const someBlobs = (length, fields = {}) => Array.from({ length }, () => aBlob(fields));

/** Pages from a cursor until a page comes back empty. */
export async function pullAll(client, since = '') {
  const rows = [];
  for (;;) {
    const { status, body } = await client.get(`/sync?since=${rows.at(-1)?.receivedAt ?? since}`);
    if (status !== 200) throw new Error(`GET /sync answered ${status}`);
    if (body.length === 0) return rows;
    rows.push(...body);
  }
}

export function aKey(fields = {}) {
  return {
    keyId: randomUUID(),
    version: 1,
    salt: randomBytes(16).toString('base64'),
    params: { N: 16384, r: 8, p: 5 },
    nonce: randomBytes(12).toString('base64'),
    wrappedKey: randomBytes(48).toString('base64'),
    ...fields,
  };
}
