import type { PortalErrorCode } from '@leeway/protocol/portal';
import { PortalError } from '../../api/portalSource';
import type { PortalSource } from '../../api/portalSource';
import { selectLive } from '../../db/live';
import { followStudent } from '../../domain/imports/memory';
import type { PortalLink } from '../../kv/portalLink';
import type { ImportedTimetable } from '../../types/imports';
import { messageFor, StudentError } from '../../utils/errors';
import { momentOf } from '../../utils/moment';
import type { Core } from '../core';
import type { LinkKeeper, PortalLogin } from './link';

const HOUR_MS = 60 * 60_000;

/** Failures that trying again soon will not mend. */
const STATUS_AFTER: Partial<Record<PortalErrorCode, PortalLink['status']>> = {
  portal_expired: 'expired',
  portal_unreadable: 'error',
  portal_unknown: 'error',
};

class SemesterGoneError extends StudentError {
  constructor() {
    super('The semester that this portal filled has been deleted. Choose its subjects again.');
  }
}

function statusAfter(error: unknown): PortalLink['status'] | undefined {
  if (error instanceof SemesterGoneError) return 'error';
  return error instanceof PortalError ? STATUS_AFTER[error.code] : undefined;
}

/** A clock that was set back must not put off the next import. */
export function isDue(link: PortalLink | null, now: Date): boolean {
  if (!link || link.status === 'expired') return false;
  return Math.abs(now.getTime() - Date.parse(link.lastAnswerAt)) >= HOUR_MS;
}

export async function readPortal(
  source: PortalSource,
  { portalId, cookie }: PortalLogin,
): Promise<ImportedTimetable> {
  return {
    ...(await source.read(portalId, cookie)),
    source: 'portal',
    sourceId: portalId,
    holidays: [],
  };
}

/** One import without a preview. It throws if it is worth trying again. */
export async function refreshLink(
  core: Core,
  source: PortalSource,
  keeper: LinkKeeper,
): Promise<void> {
  const { link, status } = keeper;
  if (!link) return;
  const { clock } = core.device;
  /** The answer is dropped if the student disconnected or imported while it was on its way. */
  const unlessOvertaken = (work: () => Promise<unknown>): Promise<unknown> =>
    keeper.inTurn(async () => keeper.link === link && work());

  status.setState({ isImporting: true });
  try {
    const login = await keeper.login();
    const imported = await readPortal(source, login);
    await unlessOvertaken(async () => {
      const semesters = await core.ledger.read((db) => selectLive(db, 'semester'));
      const memory = followStudent(link.memory, semesters, momentOf(clock.now()).date);
      if (!semesters.some(({ id }) => id === memory.semesterId)) throw new SemesterGoneError();
      await keeper.import(login, { imported, memory, semesterId: memory.semesterId });
    });
  } catch (error) {
    await unlessOvertaken(async () => {
      const next = statusAfter(error);
      if (next)
        await keeper.keep({ ...link, status: next, lastAnswerAt: clock.now().toISOString() });
      status.setState({ obstacle: messageFor(error, 'The import could not be saved.') });
      if (!next) throw error;
    });
  } finally {
    status.setState({ isImporting: false });
  }
}
