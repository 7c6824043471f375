import { expect, test } from 'vitest';
import { readConfig } from '../src/config/config.js';

const DATABASE_URL = 'postgres://leeway:hunter2@db.example.edu/leeway';

test('the database is the only setting without a default, and an empty value is unset', () => {
  expect(readConfig({ DATABASE_URL, PORT: '', PORTALS: '' })).toMatchObject({
    PORT: 3000,
    PORTALS: [],
  });
  expect(() => readConfig({})).toThrow('DATABASE_URL');
});

test.each([
  ['DATABASE_URL', 'mysql://leeway:hunter2@db.example.edu/leeway'],
  ['DATABASE_POOL_SIZE', '0'],
  ['PORT', 'http'],
  ['PORT', '70000'],
  ['TRUSTED_PROXIES', '10.0.0.0/8, everyone'],
  ['PORTALS', '[{'],
  ['PORTALS', '[{"id":"uni"}]'],
])('%s=%s is refused by name, without showing the password', (name, value) => {
  const read = () => readConfig({ DATABASE_URL, [name]: value });
  expect(read).toThrow(name);
  expect(read).not.toThrow('hunter2');
});
