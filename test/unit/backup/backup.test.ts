import fc from 'fast-check';
import { selectAllLive } from '../../../src/db/live';
import { outbox } from '../../../src/db/schema/outbox';
import { readBackup } from '../../../src/domain/backup/format';
import { patch, put, remove } from '../../../src/domain/records/changes';
import { DEFAULT_SETTINGS } from '../../../src/domain/records/defaults';
import { fieldsOf, tagAll } from '../../../src/domain/records/entities';
import { readBackupFile, restoreBackup, shareBackup } from '../../../src/services/backup';
import {
  aGradeEntry,
  aSemester,
  aSession,
  aSlot,
  aSpecialDay,
  aSubject,
  putAll,
} from '../../support/records';
import { testServices } from '../../support/services';

const subject = aSubject();
const slot = aSlot({ subjectId: subject.id });
const session = aSession({ subjectId: subject.id });
const usual = { semester: [aSemester()], subject: [subject], slot: [slot], session: [session] };

const byId = (records) => new Map(records.map(({ record }) => [record.id, record]));

async function phoneWith(records) {
  const services = testServices();
  const { ledger, device } = services;
  await ledger.commit(putAll(records));
  await shareBackup(services);
  const { text } = device.shared[0];
  return {
    ...services,
    text,
    live: async () => byId(tagAll(await ledger.read(selectAllLive))),
    restore: (mode) => restoreBackup(ledger, readBackup(text), mode),
  };
}

const anyText = fc.string({ unit: 'grapheme', minLength: 1 });
const anyCredits = fc.integer({ min: 1, max: 12_000 }).map((hundredths) => hundredths / 100);
const anyStudent = fc
  .record({
    settings: fc.record({
      defaultTargetPct: fc.integer({ min: 1, max: 100 }),
      customLetters: fc.array(
        fc.record({ letter: anyText, points: fc.option(anyCredits), earnsCredit: fc.boolean() }),
      ),
    }),
    subject: fc.record({ name: anyText, code: fc.option(anyText), credits: fc.option(anyCredits) }),
    slots: fc.array(
      fc.record({ room: anyText, skipDates: fc.subarray(['2027-01-19', '2027-02-02']) }),
    ),
    marks: fc.array(
      fc.record({
        note: fc.option(fc.oneof(anyText, fc.json({ maxDepth: 1 }))),
        status: fc.constantFrom('attended', 'missed', 'cancelled', 'excused'),
      }),
    ),
    grades: fc.array(fc.record({ title: anyText, credits: anyCredits, countsInGpa: fc.boolean() })),
  })
  .map(({ settings, slots, marks, grades, ...rest }) => ({
    settings: [{ ...DEFAULT_SETTINGS, ...settings }],
    semester: [aSemester()],
    subject: [{ ...subject, ...rest.subject }],
    slot: slots.map((fields) => aSlot({ subjectId: subject.id, ...fields })),
    session: marks.map((fields) => aSession({ subjectId: subject.id, ...fields })),
    specialDay: [aSpecialDay()],
    gradeEntry: grades.map((fields) => aGradeEntry(fields)),
  }));

it('gives back the same records after export, Delete all data and restore', async () => {
  const roundTrip = fc.asyncProperty(
    anyStudent,
    fc.constantFrom('merge', 'replace'),
    async (records, mode) => {
      const phone = await phoneWith(records);
      const before = await phone.live();
      await phone.deleteAllData();
      expect([...(await phone.live()).values()].map(fieldsOf)).toEqual([DEFAULT_SETTINGS]);
      await phone.restore(mode);
      const after = await phone.live();
      expect(after).toEqual(before);
      for (const fields of Object.values(records).flat())
        expect(fieldsOf(after.get(fields.id))).toEqual(fields);
    },
  );
  await fc.assert(roundTrip, { seed: 8, numRuns: 30 });
});

it.each(['merge', 'replace'])('a second %s changes and queues nothing', async (mode) => {
  const phone = await phoneWith(usual);
  const before = await phone.live();
  await phone.ledger.transact(async ({ db }) => db.orm.delete(outbox));
  await phone.restore(mode);
  expect(await phone.live()).toEqual(before);
  expect(await phone.ledger.read((db) => db.orm.select().from(outbox))).toEqual([]);
});

describe('after edits that the backup lacks', () => {
  const later = aSubject({ name: 'Maths' });
  async function restored(mode) {
    const phone = await phoneWith(usual);
    await phone.ledger.commit([
      patch('slot', slot.id, { room: 'C1' }),
      remove('session', session.id),
      put('subject', later),
      patch('settings', DEFAULT_SETTINGS.id, { defaultTargetPct: 90 }),
    ]);
    const edited = await phone.live();
    await phone.restore(mode);
    return { edited, live: await phone.live() };
  }

  it('merging keeps them all', async () => {
    const { edited, live } = await restored('merge');
    expect(live).toEqual(edited);
  });

  it('replacing undoes them all, with stamps that win on other phones', async () => {
    const { edited, live } = await restored('replace');
    expect([...live.values()].map(fieldsOf)).toEqual([
      DEFAULT_SETTINGS,
      ...Object.values(usual).flat(),
    ]);
    expect(live.get(slot.id).updatedAt > edited.get(slot.id).updatedAt).toBe(true);
  });
});

describe('reading a file', () => {
  const edited = (edit) => (text) => {
    const file = JSON.parse(text);
    edit(file);
    return JSON.stringify(file);
  };

  it.each([
    ['a byte-order mark', (text) => `\uFEFF${text}`],
    ['stamps written with an offset', (text) => text.replaceAll('.000Z', '+00:00')],
    ['trailing blank lines', (text) => `${text}\n\n \n`],
    [
      'indents and Windows line ends',
      (text) => JSON.stringify(JSON.parse(text), null, 4).replaceAll('\n', '\r\n'),
    ],
  ])('is the same with %s', async (_, resave) => {
    const { text } = await phoneWith(usual);
    expect(readBackup(resave(text))).toEqual(readBackup(text));
  });

  it.each([
    ['cut short', (text) => text.slice(0, -20)],
    ['not a Leeway backup', () => '{"name":"leeway"}'],
    ['newer version', edited((file) => (file.formatVersion = 2))],
    ['lists of records are incomplete', edited((file) => delete file.records.session)],
    [
      'A mark has a missing or invalid “date”',
      edited((file) => (file.records.session[0].date = '2027-02-30')),
    ],
    ['belongs to a subject that is not in it', edited((file) => (file.records.subject = []))],
    ['A slot is in it twice', edited((file) => file.records.slot.push(file.records.slot[0]))],
  ])('is refused with the cause: %s', async (cause, damage) => {
    const { text } = await phoneWith(usual);
    expect(() => readBackup(damage(text))).toThrow(cause);
  });

  it('is refused unread past the size limit', async () => {
    const file = { name: 'film.mp4', size: 50_000_001, text: jest.fn() };
    await expect(readBackupFile(file)).rejects.toThrow('at most 50 MB');
    expect(file.text).not.toHaveBeenCalled();
  });
});
