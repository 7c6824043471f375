import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { fromPortable } from '../../../src/domain/records/check';
import { unwrapKey, wrapKey } from '../../../src/services/sync/encryption/keyWrap';
import { createRecordCipher } from '../../../src/services/sync/encryption/recordCipher';
import format1 from '../../fixtures/format-1/sync.json';
import { testDevice } from '../../support/device';
import { aSession, aSubject } from '../../support/records';

const { random } = testDevice();
const { userId } = format1;
const dataKey = random.bytes(32);
const cipher = createRecordCipher(dataKey, userId, random);
const stamp = { updatedAt: '2027-01-12T10:30:00.000Z', deleted: false, deletedWith: null };
const physics = fromPortable('subject', { ...aSubject(), ...stamp });
const mark = (fields) =>
  fromPortable('session', { ...aSession({ subjectId: physics.record.id, ...fields }), ...stamp });

function derivation(passphrase, overrides = {}) {
  return { userId, passphrase, signal: new AbortController().signal, onPercent() {}, ...overrides };
}

// The fixture was made with node:crypto from the format in docs/sync.md. Never regenerate it:
// cloud copies like it exist, and every later version must open them.
test('a format-1 key and its blobs open, however the passphrase is composed', async () => {
  const key = await unwrapKey(format1.key, derivation(format1.passphrase.normalize('NFD')));
  const { open, seal } = createRecordCipher(key.dataKey, userId, random);
  for (const { blob, record } of format1.rows) {
    expect(open(blob)).toMatchObject({ entity: blob.entity, record });
    expect(seal(open(blob)).recordId).toBe(blob.recordId);
  }
});

describe('the key', () => {
  test('is wrapped at the full cost, with progress', async () => {
    const onPercent = jest.fn();
    const request = derivation('four random common words', { onPercent });
    const { wrapped } = await wrapKey({ dataKey, version: 1 }, request, random);
    expect(wrapped.params).toEqual({ N: 16384, r: 8, p: 5 });
    expect(onPercent.mock.calls.flat()).toEqual([...Array(101).keys()]);
  });

  test('stops being derived as soon as the student cancels', async () => {
    const cancel = new AbortController();
    const onPercent = jest.fn(() => cancel.abort());
    const request = derivation(format1.passphrase, { signal: cancel.signal, onPercent });
    await expect(unwrapKey(format1.key, request)).rejects.toThrow('Cancelled');
    expect(onPercent).toHaveBeenCalledTimes(1);
  });

  test('is refused if its parameters would hang the phone', async () => {
    const key = { ...format1.key, params: { N: 2 ** 20, r: 8, p: 100 } };
    await expect(unwrapKey(key, derivation(format1.passphrase))).rejects.toThrow('newer version');
  });
});

describe('a record', () => {
  test('comes back unchanged, whatever its text', () => {
    const roundTrip = fc.property(fc.string({ unit: 'binary', maxLength: 100 }), (note) => {
      const record = mark({ note });
      expect(cipher.open(cipher.seal(record))).toEqual(record);
    });
    fc.assert(roundTrip, { seed: 1 });
  });

  test('has a fresh nonce each time, and an id that only its key can work out', () => {
    const [once, again] = [cipher.seal(physics), cipher.seal(physics)];
    const elsewhere = createRecordCipher(random.bytes(32), userId, random).seal(physics);
    expect(again.nonce).not.toBe(once.nonce);
    expect(again.recordId).toBe(once.recordId);
    expect([physics.record.id, elsewhere.recordId]).not.toContain(once.recordId);
  });

  test('does not show by its length how a class was marked', () => {
    const lengths = ['attended', 'missed', 'cancelled', 'excused'].map((status) => {
      const marked = mark({ status, slotId: randomUUID(), start: '10:00', end: '11:00' });
      return cipher.seal(marked).cipher.length;
    });
    expect(new Set(lengths).size).toBe(1);
  });

  test.each([
    { updatedAt: '2027-01-12T10:30:00.001Z' },
    { deleted: true },
    { entity: 'slot' },
    { recordId: userId },
    { nonce: 'AAAAAAAAAAAAAAAA' },
    { nonce: null },
    { cipher: '' },
    { cipher: 'not base64!' },
  ])('is damaged once the server sets %j', (change) => {
    expect(cipher.open({ ...cipher.seal(physics), ...change })).toBe('damaged');
  });

  test('is unreadable once any byte of its cipher changes', () => {
    const blob = cipher.seal(physics);
    for (const index of Buffer.from(blob.cipher, 'base64').keys()) {
      const bytes = Buffer.from(blob.cipher, 'base64');
      bytes[index] ^= 1;
      expect(cipher.open({ ...blob, cipher: bytes.toString('base64') })).toBe('damaged');
    }
  });

  test('cannot be moved to another account', () => {
    const elsewhere = createRecordCipher(dataKey, randomUUID(), random);
    expect(elsewhere.open(cipher.seal(physics))).toBe('damaged');
  });
});
