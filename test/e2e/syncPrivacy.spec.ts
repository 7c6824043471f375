import { runSql, throwawayDatabase } from '../../dev/server/postgres';
import { startServer } from '../../dev/server/process';
import { audit } from './support/audit';
import { expect, test } from './support/fixtures';
import { connect, MARCH, newAccount, physics, RECORDS } from './support/sync';

// This test reads and alters the database, so it has a server of its own.
let database, server;

test.beforeEach(async () => {
  database = await throwawayDatabase();
  server = await startServer({ DATABASE_URL: database.url });
});

test.afterEach(async () => {
  await server?.stop();
  await database?.drop();
});

/** Every value in every table, both as it is stored and read as base64. */
async function dump() {
  const tables = await runSql(
    database.url,
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public'",
  );
  const rows = await Promise.all(
    tables.map(({ tablename }) => runSql(database.url, `TABLE ${tablename}`)),
  );
  return rows
    .flat()
    .flatMap(Object.values)
    .flatMap((value) => [JSON.stringify(value), value, Buffer.from(String(value), 'base64')])
    .join('\n');
}

test('the database reveals nothing, and changes to it are detected', async ({
  phone,
  newPhone,
}) => {
  const account = newAccount();
  const other = await newPhone();
  for (const { page } of [phone, other]) {
    await page.context().addInitScript((url) => (globalThis.leewayServerUrl = url), server.url);
  }
  await phone.launchWith(RECORDS, MARCH);
  await connect(phone, account, 'first phone');

  const stored = await dump();
  expect(stored).toContain(account.email);
  expect(stored).toContain('gradeEntry');
  const secrets = [
    physics.name,
    physics.id,
    'Hall B-12',
    'Linear Algebra',
    '"grade"',
    'attended',
    account.password,
    account.passphrase,
  ];
  expect(secrets.filter((secret) => stored.includes(secret))).toEqual([]);

  await runSql(
    database.url,
    `UPDATE sync_rows SET cipher = overlay(cipher PLACING 'AAAAAAAA' FROM 41) WHERE entity = 'slot';
     UPDATE sync_rows SET updated_at = updated_at + '1 ms' WHERE entity = 'gradeEntry';
     UPDATE sync_rows SET deleted = true WHERE entity = 'session'`,
  );
  await other.launch(MARCH);
  await connect(other, account, 'further phone');
  await other.openTab('Attendance');
  await expect(other.text(physics.name)).toBeVisible();
  await other.openTab('Settings');
  await other.tap(/^13 records not synced/);
  await expect(other.text('13 records could not be decrypted')).toBeVisible();
  await audit(other, 'undecryptable');
});
