import { selectAllLive, selectSettings } from '../../../src/db/live';
import { selectRecords } from '../../../src/db/records';
import { outbox } from '../../../src/db/schema/outbox';
import { patch, put, remove } from '../../../src/domain/records/changes';
import { fromPortable, toPortable } from '../../../src/domain/records/check';
import { ENTITIES, tag } from '../../../src/domain/records/entities';
import { SETTINGS_ID } from '../../../src/domain/records/ids';
import { createLedger } from '../../../src/services/ledger';
import { testDevice } from '../../support/device';
import {
  aGradeEntry,
  aSemester,
  aSession,
  aSlot,
  aSpecialDay,
  aSubject,
  putAll,
  SEMESTER_ID,
} from '../../support/records';

const subject = aSubject({ name: `O'Neil's "物理"; --`, credits: 3.7 });
const slot = aSlot({ subjectId: subject.id, skipDates: ['2027-01-19'], room: '012' });
const session = aSession({ subjectId: subject.id, slotId: slot.id, share: { earned: 1, of: 2 } });
const records = {
  semester: [aSemester()],
  subject: [subject],
  slot: [slot],
  session: [session],
  specialDay: [aSpecialDay()],
  gradeEntry: [aGradeEntry()],
};

async function phone() {
  const device = testDevice();
  const ledger = createLedger(device);
  await ledger.commit(putAll(records));
  return {
    device,
    ledger,
    live: () => ledger.read(selectAllLive),
    queue: () => ledger.read((db) => db.orm.select().from(outbox)),
    emptyQueue: () => ledger.transact(async ({ db }) => db.orm.delete(outbox)),
    adopt: (incoming) => ledger.transact((transaction) => transaction.adoptSynced(incoming)),
    everything: () =>
      ledger.read(async (db) => {
        const lists = ENTITIES.map(async (entity) =>
          (await selectRecords(db, entity)).map((record) => tag(entity, record)),
        );
        return (await Promise.all(lists)).flat();
      }),
  };
}

describe('an edit on this phone', () => {
  it('is there after a restart, field for field, and is queued', async () => {
    const { device, queue } = await phone();
    expect(await createLedger(device).read(selectAllLive)).toMatchObject(records);
    expect(await queue()).toHaveLength(6);
  });

  it('saves nothing when one change is invalid', async () => {
    const { ledger, live } = await phone();
    const before = await live();
    const changes = [
      patch('settings', SETTINGS_ID, { scale: '4' }),
      patch('slot', slot.id, { end: '09:00' }),
    ];
    await expect(ledger.commit(changes)).rejects.toThrow('A slot has a missing or invalid “end”.');
    expect(await live()).toEqual(before);
  });

  it('rolls settings back with the rest of a transaction', async () => {
    const { ledger } = await phone();
    const failing = ledger.transact(async (transaction) => {
      await transaction.apply([patch('settings', SETTINGS_ID, { scale: '4' })]);
      throw new Error('disk full');
    });
    await expect(failing).rejects.toThrow('disk full');
    expect(await ledger.read(selectSettings)).toMatchObject({ scale: '10' });
  });

  it('keeps settings in async-storage', async () => {
    const { ledger, device } = await phone();
    await ledger.commit([patch('settings', SETTINGS_ID, { defaultTargetPct: 80 })]);
    expect(JSON.parse(device.storage.items.get('settings'))).toMatchObject({
      defaultTargetPct: 80,
    });
    expect(await createLedger(device).read(selectSettings)).toMatchObject({ defaultTargetPct: 80 });
  });

  it('neither rewrites nor queues what has not changed', async () => {
    const { ledger, queue, emptyQueue } = await phone();
    await emptyQueue();
    const undo = await ledger.commit([
      ...putAll(records),
      patch('settings', SETTINGS_ID, { defaultTargetPct: 75 }),
    ]);
    expect(undo).toEqual([]);
    expect(await queue()).toEqual([]);
  });

  it('moves the stamp forward when the clock has gone back', async () => {
    const { ledger, device, live } = await phone();
    const before = (await live()).slot[0].updatedAt;
    device.setTime('2020-01-01T00:00');
    await ledger.commit([patch('slot', slot.id, { room: 'C1' })]);
    expect(Date.parse((await live()).slot[0].updatedAt)).toBe(Date.parse(before) + 1);
  });

  it('takes turns with edits made at the same time', async () => {
    const { ledger, live } = await phone();
    await Promise.all([
      ledger.commit([patch('slot', slot.id, { room: 'C1' })]),
      ledger.commit([patch('slot', slot.id, { units: 3 })]),
    ]);
    expect((await live()).slot).toMatchObject([{ room: 'C1', units: 3 }]);
  });

  it('is refused under a deleted subject', async () => {
    const { ledger } = await phone();
    await ledger.commit([remove('subject', subject.id)]);
    const mark = put('session', aSession({ subjectId: subject.id }));
    await expect(ledger.commit([mark])).rejects.toThrow('That subject has been deleted');
  });
});

describe('deleting', () => {
  it("keeps a slot's marks", async () => {
    const { ledger, live } = await phone();
    await ledger.commit([remove('slot', slot.id)]);
    expect(await live()).toMatchObject({ slot: [], session: [session] });
  });

  it('leaves tombstones under a semester, and Undo brings back only those', async () => {
    const { ledger, live, everything } = await phone();
    await ledger.commit([remove('slot', slot.id)]);
    const undo = await ledger.commit([remove('semester', SEMESTER_ID)]);
    expect((await everything()).filter(({ record }) => record.deleted)).toHaveLength(6);
    await ledger.commit(undo);
    expect(await live()).toMatchObject({ ...records, slot: [] });
  });

  it.each([
    ['parents', (list) => list],
    ['children', (list) => list.reverse()],
  ])('gives way to a later edit on another phone when %s arrive first', async (_, ordered) => {
    const [deleter, editor] = [await phone(), await phone()];
    deleter.device.setTime('2027-02-01T10:00');
    await deleter.ledger.commit([remove('subject', subject.id)]);
    editor.device.setTime('2027-02-01T11:00');
    await editor.ledger.commit([patch('subject', subject.id, { name: 'Optics' })]);
    for (const tagged of ordered(await deleter.everything())) await editor.adopt([tagged]);
    for (const tagged of ordered(await editor.everything())) await deleter.adopt([tagged]);
    expect(await editor.live()).toMatchObject({
      subject: [{ name: 'Optics' }],
      slot: [slot],
      session: [session],
    });
    expect(await deleter.live()).toEqual(await editor.live());
  });

  it('hides the children of a parent that another phone deleted', async () => {
    const { adopt, live } = await phone();
    const [stored] = (await live()).semester;
    await adopt([tag('semester', { ...stored, deleted: true })]);
    expect(await live()).toMatchObject({ subject: [], session: [], gradeEntry: [] });
  });
});

it("keeps a newer app's fields through an edit", async () => {
  const { ledger, adopt, live } = await phone();
  await adopt([fromPortable('slot', { ...toPortable((await live()).slot[0]), floor: 3 })]);
  await ledger.commit([put('slot', { ...slot, room: 'C1' })]);
  expect(toPortable((await live()).slot[0])).toMatchObject({ room: 'C1', floor: 3 });
});

it("refuses a newer version's database and leaves it whole", async () => {
  const { device } = await phone();
  const database = await device.openDatabase();
  await database.query('pragma user_version = 99');
  await expect(createLedger(device).read(selectAllLive)).rejects.toThrow('newer version');
  expect(await database.query('select count(*) from sessions')).toEqual([[1]]);
});
