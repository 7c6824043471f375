import { selectLive, selectTimetable } from '../db/live';
import type { Db } from '../db/open';
import { refreshChoices } from '../domain/imports/choices';
import { rememberImport } from '../domain/imports/memory';
import { planImport, planRemoval } from '../domain/imports/plan';
import { summariseImport } from '../domain/imports/summary';
import type { ImportSummary } from '../domain/imports/summary';
import type { ImportChoices, ImportJob, ImportMemory, ImportOrigin } from '../types/imports';
import { momentOf } from '../utils/moment';
import type { Core } from './core';
import { goneError } from './ledger/stamp';

export interface ImportRequest extends Pick<ImportJob, 'imported' | 'memory'> {
  semesterId: string;
  /** From the preview. A refresh has none, and repeats the last import's. */
  choices?: ImportChoices;
}

export interface ImportOutcome {
  summary: ImportSummary;
  changed: boolean;
  /** To be kept for this source's next import. */
  memory: ImportMemory;
}

async function loadJob(
  { device }: Core,
  db: Db,
  { imported, memory, semesterId }: ImportRequest,
): Promise<ImportJob> {
  const semesters = await selectLive(db, 'semester');
  const semester = semesters.find(({ id }) => id === semesterId);
  if (!semester) throw goneError('semester');
  const timetable = await selectTimetable(db, semester);
  return { imported, memory, semesters, timetable, today: momentOf(device.clock.now()).date };
}

/** Plans and saves in one transaction, so that no edit or sync can slip in between. */
export function saveImport(core: Core, request: ImportRequest): Promise<ImportOutcome> {
  return core.ledger.transact(async (transaction) => {
    const job = await loadJob(core, transaction.db, request);
    const choices = request.choices ?? refreshChoices(job);
    const changes = planImport(job, choices);
    await transaction.apply(changes);

    // A deleted subject comes back with its old records, and some of those are out of date.
    if (transaction.written.records.length > changes.length) {
      await transaction.apply(planImport(await loadJob(core, transaction.db, request), choices));
    }
    return {
      summary: summariseImport(job, choices),
      changed: changes.length > 0,
      memory: rememberImport(job, choices),
    };
  });
}

/** Takes a source's records out of every semester. */
export function removeImported({ ledger }: Core, origin: ImportOrigin): Promise<void> {
  return ledger.transact(async (transaction) => {
    for (const semester of await selectLive(transaction.db, 'semester')) {
      await transaction.apply(planRemoval(origin, await selectTimetable(transaction.db, semester)));
    }
  });
}
