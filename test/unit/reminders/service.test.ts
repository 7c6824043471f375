import { selectLive } from '../../../src/db/live';
import { patch, put, remove } from '../../../src/domain/records/changes';
import { aSemester, aSession, aSlot, aSubject, putAll } from '../../support/records';
import { testDevice } from '../../support/device';
import { testServices } from '../../support/services';

const physics = aSubject();
const tuesdays = aSlot({ subjectId: physics.id });

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

const settle = () => jest.advanceTimersByTimeAsync(2000);
const marksOf = ({ ledger }) => ledger.read((db) => selectLive(db, 'session'));

async function student() {
  const services = testServices(testDevice('2027-01-12T08:00'));
  await services.ledger.commit(
    putAll({ semester: [aSemester()], subject: [physics], slot: [tuesdays] }),
  );
  const stop = services.start();
  await settle();
  return { ...services, stop, centre: services.device.notifications };
}

/** On the morning after a class, with its question still showing. */
async function askedYesterday() {
  const app = await student();
  await app.reminders.turn('askAfter', true);
  app.device.setTime('2027-01-13T07:00');
  return { ...app, question: app.centre.shown[0].id };
}

test('nothing is asked or planned until the student turns reminders on', async () => {
  const { centre, reminders } = await student();
  expect(centre).toMatchObject({ timesAsked: 0, pending: [] });
  await reminders.turn('remindBefore', true);
  expect(centre.pending).toHaveLength(15);
  await reminders.turn('remindBefore', false);
  expect(centre).toMatchObject({ timesAsked: 1, pending: [] });
});

test('a refusal leaves them off, and is explained until the phone allows them', async () => {
  const { centre, reminders, preferences, device } = await student();
  centre.grants = false;
  await reminders.turn('askAfter', true);
  expect(preferences.getState().askAfter).toBe(false);
  expect(reminders.status.getState().isBlocked).toBe(true);

  centre.allowed = true;
  device.resume();
  await settle();
  expect(reminders.status.getState().isBlocked).toBe(false);
});

test('a permission that is taken away later is noticed', async () => {
  const { centre, reminders, device } = await askedYesterday();
  centre.allowed = false;
  device.resume();
  await settle();
  expect(reminders.status.getState().isBlocked).toBe(true);
});

test('they are planned again after an edit, a sync, a new lead time and a launch', async () => {
  const { centre, reminders, ledger, preferences, device, stop } = await student();
  await reminders.turn('remindBefore', true);
  const next = () => settle().then(() => centre.pending[0]);

  await ledger.commit([patch('slot', tuesdays.id, { room: 'C3' })]);
  expect((await next()).body).toMatch(/^C3/);

  const [stored] = await ledger.read((db) => selectLive(db, 'slot'));
  const record = { ...stored, room: 'D4', updatedAt: '2030-01-01T00:00:00.000Z' };
  await ledger.transact((transaction) => transaction.adoptSynced([{ entity: 'slot', record }]));
  expect((await next()).body).toMatch(/^D4/);

  await preferences.getState().update({ leadMinutes: 30 });
  expect((await next()).at).toBe(Date.parse('2027-01-12T09:30'));

  stop();
  centre.pending = [];
  const relaunched = testServices(device);
  await relaunched.preferences.getState().load();
  relaunched.start();
  expect((await next()).at).toBe(Date.parse('2027-01-12T09:30'));
});

test('an answer delivered twice to a closed app makes one mark, on the class’s own date', async () => {
  const { centre, question, device, stop } = await askedYesterday();
  stop();
  const woken = testServices(device);
  await Promise.all([centre.answer(question, 'missed'), centre.answer(question, 'missed')]);

  expect(await marksOf(woken)).toMatchObject([
    { slotId: tuesdays.id, date: '2027-01-12', status: 'missed' },
  ]);
  expect(centre.shown).toEqual([]);
  expect(centre.pending).toHaveLength(14);
});

test('an answer delivered again does not undo a correction', async () => {
  const app = await askedYesterday();
  await app.centre.answer(app.question, 'missed');
  const [{ id }] = await marksOf(app);
  await app.ledger.commit([patch('session', id, { status: 'excused' })]);
  await app.centre.answer(app.question, 'missed');
  expect(await marksOf(app)).toMatchObject([{ status: 'excused' }]);
});

test.each([
  ['given new times', [patch('slot', tuesdays.id, { start: '14:00', end: '15:00' })]],
  ['entered again', [remove('slot', tuesdays.id), put('slot', aSlot({ subjectId: physics.id }))]],
  ['deleted', [remove('slot', tuesdays.id)]],
])('an answer counts once after its slot was %s', async (_, changes) => {
  const app = await askedYesterday();
  await app.ledger.commit(changes);
  await app.centre.answer(app.question, 'attended');
  await app.centre.answer(app.question, 'attended');
  expect(await marksOf(app)).toMatchObject([{ date: '2027-01-12', status: 'attended' }]);
});

test.each([
  [
    'the class is marked in the app',
    put('session', aSession({ subjectId: physics.id, slotId: tuesdays.id })),
  ],
  ['the subject is deleted', remove('subject', physics.id)],
])('a question is taken away when %s', async (_, change) => {
  const { centre, ledger } = await askedYesterday();
  await ledger.commit([change]);
  await settle();
  expect(centre.shown).toEqual([]);
});

test('a question whose answer could not be saved stays, to be answered again', async () => {
  const { centre, question, device } = await askedYesterday();
  await (await device.openDatabase()).query('pragma query_only = on');
  await expect(centre.answer(question, 'attended')).rejects.toThrow();
  expect(centre.shown).toHaveLength(1);
});

test('deleting all data leaves no reminder, pending or shown', async () => {
  const { centre, deleteAllData } = await askedYesterday();
  await deleteAllData();
  expect(centre).toMatchObject({ pending: [], shown: [] });
});
