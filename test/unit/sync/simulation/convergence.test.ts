import { dequal } from 'dequal';
import { parentOf } from '../../../../src/domain/records/entities';
import { currentSemester } from '../../../../src/domain/records/semesters';
import { memorySyncServer } from '../../../support/memorySyncApi';
import { aSemester, aSlot, aSubject, putAll } from '../../../support/records';
import { holdTimers } from '../phone';
import { seededDice } from './dice';
import { unreliablePhone } from './unreliablePhone';

const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const SEEDS = Number(process.env.SYNC_SEEDS ?? 10);
const STEPS = 60;

/** For each record, the versions with the latest stamp that any phone has ever stored. */
function latestVersions() {
  const byId = new Map();
  const note = (records) => {
    for (const record of records) {
      const rivals = byId.get(record.id);
      if (!rivals || record.updatedAt > rivals[0].updatedAt) byId.set(record.id, [record]);
      else if (record.updatedAt === rivals[0].updatedAt) rivals.push(record);
    }
  };
  return { byId, note };
}

async function simulate(seed: number) {
  const dice = seededDice(seed);
  const server = memorySyncServer({ pageRows: 5 });
  server.time = Date.parse('2027-01-20T09:00Z');
  const latest = latestVersions();
  const phones = [];
  while (phones.length < 3) phones.push(await unreliablePhone(server, dice, latest.note));

  const subjects = [aSubject({ id: dice.uuid() }), aSubject({ id: dice.uuid() })];
  const slots = subjects.map(({ id }) => aSlot({ id: dice.uuid(), subjectId: id }));
  const [first, ...others] = phones.map((phone) => phone.app());
  await first.ledger.commit(putAll({ semester: [aSemester()], subject: subjects, slot: slots }));
  await first.register();
  for (const other of others) await other.restore();

  let backup = server.backUp();
  for (let step = 0; step < STEPS; step++) {
    server.time += dice.pick([0, 1, 700, 60_000, 3_600_000]);
    const phone = dice.pick(phones);
    const other = dice.pick(phones.filter((candidate) => candidate !== phone));
    const events = [
      ...Array(14).fill(phone.edit),
      ...Array(2).fill(phone.undo),
      ...Array(3).fill(phone.sync),
      ...Array(2).fill(phone.syncLosingReplies),
      ...Array(2).fill(phone.dieInMidSync),
      () => phone.syncDuring(phone.edit),
      () => phone.edit().then(() => phone.syncDuring(phone.undo)),
      () => phone.syncDuring(other.sync),
      () => phone.setOnline(dice.oneIn(2)),
      phone.changeClock,
      () => (backup = server.backUp()),
      () =>
        dice.oneIn(2) ? server.restore(backup) : phone.syncDuring(once(server.restore, backup)),
    ];
    await dice.pick(events)();
  }

  // A revived parent brings its children back, and they theirs, so settling can take some rounds.
  for (let round = 0, before; round < 6 && before !== server.backUp(); round++) {
    before = round > 0 && server.backUp();
    for (const phone of phones) {
      phone.setOnline(true);
      await phone.sync();
    }
  }
  const newPhone = await unreliablePhone(server, dice, latest.note);
  await newPhone.app().restore();
  return { phones: [...phones, newPhone], latest: latest.byId };
}

function once(action, argument) {
  const pending = [argument];
  return () => pending.splice(0).forEach(action);
}

async function faultsAfter(seed: number) {
  const { phones, latest } = await simulate(seed);
  const apps = phones.map((phone) => phone.app());
  const [stored, ...storedElsewhere] = await Promise.all(apps.map((app) => app.everything()));
  const live = await apps[0].live();
  const shown = Object.values<any[]>(live).flat();
  const shownIds = new Set(shown.map(({ id }) => id));
  const classes = live.session.map(({ slotId, date }) => `${slotId} ${date}`);
  const isBack = ({ id }) => !stored[id].deleted;
  phones.forEach((phone) => phone.close());

  const faults = {
    'phones differ': storedElsewhere.some((records) => !dequal(records, stored)),
    'edit lost': [...latest].some(([id, tied]) => !tied.some((it) => dequal(it, stored[id]))),
    'mark doubled': new Set(classes).size < classes.length,
    'orphan shown': shown.some((record) => parentOf(record) && !shownIds.has(parentOf(record).id)),
    'child not revived': Object.values<any>(stored).some(
      ({ deletedWith }) => deletedWith && isBack(deletedWith),
    ),
    'no current semester': live.semester.length > 0 && !currentSemester(live.semester),
    'sync unfinished': apps.some((app) => {
      const { obstacle, pending, failed, damaged, newerApp } = app.status();
      return obstacle || pending + failed + damaged + newerApp > 0;
    }),
  };
  return Object.keys(faults).filter((fault) => faults[fault]);
}

holdTimers();

test.each(Array.from({ length: SEEDS }, (_, index) => FIRST_SEED + index))(
  'three unreliable phones and a new one end up the same, seed %i',
  async (seed) => expect(await faultsAfter(seed)).toEqual([]),
);
