import { describe, expect, test } from 'vitest';
import { MAX_ATTEMPTS } from '../src/auth/passwords.service.js';
import { aBlob, anEmail, clientOf, PASSWORD, register } from './support/client.js';
import { serverForFile } from './support/server.js';

const server = serverForFile();
const newPassword = 'a different password';

const login = (email, password = PASSWORD) => server.post('/auth/login', { email, password });
const works = async (token) => (await clientOf(server.url, token).get('/sync')).status === 200;
const recover = (email, recoveryCode) =>
  server.post('/auth/recover', { email, recoveryCode, newPassword });
const guess = (email, length) => Promise.all(Array.from({ length }, () => login(email, 'wrong')));

describe('registering and signing in', () => {
  test('each sign-in gets its own token for the same user', async () => {
    const student = await register(server.url);
    const { status, body } = await login(student.email);

    expect(status).toBe(200);
    expect(body).toEqual({ userId: student.userId, token: expect.any(String) });
    expect(body.token).not.toBe(student.token);
    expect(await works(body.token)).toBe(true);
  });

  test('an email is the same in any case and with spaces around it', async () => {
    const student = await register(server.url, 'First.Last@Example.edu');
    const again = { email: 'first.last@example.edu', password: PASSWORD };

    expect((await login(' FIRST.LAST@example.EDU ')).body.userId).toBe(student.userId);
    expect(await server.post('/auth/register', again)).toMatchObject({
      status: 409,
      body: { code: 'email_taken' },
    });
  });

  test('registering twice at once makes one account', async () => {
    const body = { email: anEmail(), password: PASSWORD };
    const replies = await Promise.all([1, 2, 3].map(() => server.post('/auth/register', body)));
    expect(replies.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
  });

  test('an accented password matches however the keyboard composed it', async () => {
    const email = anEmail();
    await server.post('/auth/register', { email, password: 'contraseña'.normalize('NFC') });
    expect((await login(email, 'contraseña'.normalize('NFD'))).status).toBe(200);
  });

  test('a wrong email and a wrong password get the same answer', async () => {
    const student = await register(server.url);
    const { status, body } = await login(student.email, 'wrong');

    expect([status, body.code]).toEqual([401, 'wrong_credentials']);
    expect(await login(anEmail())).toMatchObject({ status, body });
  });

  test.each([
    [{ email: 'nobody', password: PASSWORD }, 'email: Enter an email address'],
    [{ email: anEmail(), password: 'short' }, 'password: Use at least 8 characters'],
    [{ email: anEmail(), password: 'x'.repeat(257) }, 'password: Use at most 256 characters'],
    [{ email: anEmail() }, 'password: '],
    [undefined, 'expected object'],
  ])('bad input is refused with its cause (%#)', async (body, cause) => {
    expect(await server.post('/auth/register', body)).toMatchObject({
      status: 400,
      body: { code: 'invalid_request', message: expect.stringContaining(cause) },
    });
  });
});

describe('tokens', () => {
  test('signing out revokes that token alone', async () => {
    const student = await register(server.url);
    const otherPhone = await login(student.email);

    expect((await student.post('/auth/logout')).status).toBe(204);
    expect(await works(student.token)).toBe(false);
    expect(await works(otherPhone.body.token)).toBe(true);
  });

  test.each([
    ['GET', '/sync'],
    ['PUT', '/sync'],
    ['GET', '/sync/key'],
    ['PUT', '/sync/key'],
    ['POST', '/auth/logout'],
    ['POST', '/auth/change-password'],
    ['POST', '/auth/delete-account'],
  ])('%s %s refuses a missing, unknown or expired token', async (method, path) => {
    const student = await register(server.url);
    const expire = `UPDATE tokens SET expires_at = now() - interval '1 hour' WHERE user_id = $1`;
    await server.sql(expire, [student.userId]);

    for (const token of [undefined, 'unknown', student.token]) {
      const reply = await clientOf(server.url, token).call(method, path);
      expect(reply).toMatchObject({ status: 401, body: { code: 'signed_out' } });
    }
  });
});

describe('wrong passwords', () => {
  test.each([true, false])('are limited even side by side (account exists: %s)', async (exists) => {
    const email = exists ? (await register(server.url)).email : anEmail();
    const statuses = (await guess(email, MAX_ATTEMPTS + 3)).map(({ status }) => status);
    expect(statuses.sort()).toEqual([...Array(MAX_ATTEMPTS).fill(401), 429, 429, 429]);
  });

  test('pause signing in to one account, but not its phones or its neighbours', async () => {
    const [student, neighbour] = [await register(server.url), await register(server.url)];
    await guess(student.email, MAX_ATTEMPTS);
    const refused = await login(student.email);

    expect(refused.status).toBe(429);
    expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
    expect(await works(student.token)).toBe(true);
    expect((await login(neighbour.email)).status).toBe(200);

    await server.sql('UPDATE password_attempts SET resets_at = now()');
    expect((await login(student.email)).status).toBe(200);
  });

  test('are forgotten after the right one', async () => {
    const { email } = await register(server.url);
    await guess(email, MAX_ATTEMPTS - 1);
    await login(email);
    expect((await login(email, 'wrong')).status).toBe(401);
  });

  test.each(['/auth/change-password', '/auth/delete-account'])('stop %s', async (path) => {
    const student = await register(server.url);
    const reply = await student.post(path, { password: 'wrong', newPassword });

    expect(reply).toMatchObject({ status: 403, body: { code: 'wrong_password' } });
    expect((await login(student.email)).status).toBe(200);
  });
});

test('changing the password signs the other phones out', async () => {
  const student = await register(server.url);
  const otherPhone = await login(student.email);
  await student.post('/auth/change-password', { password: PASSWORD, newPassword });

  expect(await works(student.token)).toBe(true);
  expect(await works(otherPhone.body.token)).toBe(false);
  expect((await login(student.email)).status).toBe(401);
  expect((await login(student.email, newPassword)).status).toBe(200);
});

describe('a recovery code', () => {
  test('resets the password of a paused account, keeps its rows and signs it out', async () => {
    const student = await register(server.url);
    await student.put('/sync', [aBlob()]);
    await guess(student.email, MAX_ATTEMPTS);
    const { body } = await recover(student.email, student.recoveryCode);

    expect((await clientOf(server.url, body.token).get('/sync')).body).toHaveLength(1);
    expect(await works(student.token)).toBe(false);
    expect((await login(student.email, newPassword)).status).toBe(200);
  });

  test('works once, for its own account, and gives way to a new one', async () => {
    const [student, other] = [await register(server.url), await register(server.url)];
    expect((await recover(other.email, student.recoveryCode)).status).toBe(401);
    const { body } = await recover(student.email, student.recoveryCode);

    expect((await recover(student.email, student.recoveryCode)).status).toBe(401);
    expect((await recover(student.email, body.recoveryCode)).status).toBe(200);
  });

  test('is read as people copy it from paper', async () => {
    const { email, recoveryCode } = await register(server.url);
    const slips = { '-': ' ', '0': 'o', '1': 'l' };
    const typed = recoveryCode.toLowerCase().replace(/[-01]/g, (character) => slips[character]);
    expect((await recover(email, typed)).status).toBe(200);
  });
});
