import { StudentError } from '../../../../src/utils/errors';
import { testDevice } from '../../../support/device';
import { noReply } from '../../../support/memorySyncApi';
import { phoneOn } from '../phone';
import type { Dice } from './dice';
import { anyEdit } from './edits';

const HOUR = 3_600_000;
const CLOCK_ERRORS = [0, 0, 400, -5000, HOUR, -HOUR, 240 * HOUR, -240 * HOUR];

/** A phone with a wrong clock and a bad connection, whose app can die at any step. */
export async function unreliablePhone(server, dice: Dice, onStored: (records) => void) {
  const hardware = testDevice();
  const database = await hardware.openDatabase();
  let clockError = dice.pick(CLOCK_ERRORS);
  let isOnline = true;
  let death: { stepsLeft: number; happen: () => void } | null = null;
  let undo = [];
  let app = launch();

  function launch() {
    let isAlive = true;
    const unlessDead =
      (step) =>
      (...args) => {
        if (isAlive && death && death.stepsLeft-- === 0) {
          isAlive = false;
          death.happen();
        }
        return isAlive ? step(...args) : new Promise(() => {});
      };
    const launched = phoneOn(server, {
      ...hardware,
      clock: { now: () => new Date(server.time + clockError) },
      openDatabase: async () => ({ ...database, query: unlessDead(database.query) }),
      storage: { ...hardware.storage, setItem: unlessDead(hardware.storage.setItem) },
    });
    launched.ledger.subscribe(({ records }) => onStored(records.map(({ record }) => record)));
    return launched;
  }

  async function sync(interfere = (call, deliver) => deliver()) {
    app.line.interfere = isOnline ? interfere : () => Promise.reject(noReply());
    await app.sync.syncNow();
  }

  async function edit() {
    undo = await app.ledger.commit(anyEdit(await app.live(), dice));
  }

  return {
    app: () => app,
    close: database.close,
    edit,
    sync,
    setOnline: (online: boolean) => void (isOnline = online),
    changeClock: () => void (clockError = dice.pick(CLOCK_ERRORS)),

    async undo() {
      // Sync may have deleted the record since, and the student is then told so.
      await app.ledger.commit(undo.splice(0)).catch((error) => {
        if (!(error instanceof StudentError)) throw error;
      });
    },

    syncLosingReplies: () =>
      sync(async (call, deliver) => {
        const reply = await deliver();
        if (dice.oneIn(call === 'push' ? 2 : 5)) throw noReply();
        return reply;
      }),

    /** Lets something else happen while calls are on their way. */
    syncDuring: (event: () => unknown) =>
      sync(async (call, deliver) => {
        if (dice.oneIn(call === 'push' ? 2 : 8)) await event();
        return deliver();
      }),

    async dieInMidSync() {
      const died = new Promise((resolve) => {
        death = { stepsLeft: dice.below(40), happen: () => resolve(true) };
      });
      const isDead = await Promise.race([died, sync()]);
      death = null;
      if (!isDead) return;
      // SQLite drops an open transaction, if there is one, when its process dies.
      await database.query('rollback').catch(() => {});
      app = launch();
    },
  };
}
