import { downloadCalendar } from '../../api/calendarFeed';
import type { SavedCalendar } from '../../kv/calendars';
import type { CalendarDraft } from '../../types/calendar';
import type { Semester } from '../../types/records';
import { messageFor } from '../../utils/errors';
import { createSerialQueue } from '../../utils/serialQueue';
import type { Core, Feature } from '../core';
import { removeImported, saveImport } from '../imports';
import type { ImportOutcome, ImportRequest } from '../imports';
import { createDrafts } from './drafts';
import type { Drafts } from './drafts';
import { isDueForRefresh, refreshRequest } from './refresh';
import { shareCalendar } from './share';
import { createShelf } from './shelf';
import type { Shelf } from './shelf';

export interface Calendars extends Feature, Drafts {
  state: Shelf['state'];
  save: (draft: CalendarDraft, request: ImportRequest) => Promise<ImportOutcome>;
  /** Null if it failed, and `state` then says why. */
  refresh: (sourceId: string) => Promise<ImportOutcome | null>;
  remove: (sourceId: string, options: { withClasses: boolean }) => Promise<void>;
  share: (semester: Semester) => Promise<void>;
}

export function createCalendars(core: Core, feed = downloadCalendar): Calendars {
  const { device } = core;
  const shelf = createShelf(device);
  const drafts = createDrafts(device, shelf, feed);
  const inTurn = createSerialQueue();

  async function store(
    { name, link, zone }: CalendarDraft,
    request: ImportRequest,
  ): Promise<ImportOutcome> {
    const { sourceId } = request.imported;
    const outcome = await saveImport(core, request);
    const isLinked = link !== null || shelf.find(sourceId)?.isLinked === true;
    const importedAt = device.clock.now().toISOString();
    await shelf.keep(
      {
        sourceId,
        name,
        zone,
        isLinked,
        importedAt,
        memory: outcome.memory,
        outsideDates: outcome.summary.outsideDates,
      },
      link,
    );
    return outcome;
  }

  async function refresh(sourceId: string): Promise<ImportOutcome | null> {
    try {
      const draft = await drafts.fromSavedLink(sourceId);
      return await inTurn(async () => {
        // It may have been removed during the download.
        const calendar = shelf.find(sourceId);
        return calendar ? store(draft, await refreshRequest(core, calendar, draft.text)) : null;
      });
    } catch (error) {
      shelf.setProblem(sourceId, messageFor(error, 'It could not be refreshed. Try again.'));
      return null;
    }
  }

  let dueRefreshes: Promise<unknown> | null = null;
  function refreshThoseDue(): void {
    const refreshIfDue = async (calendar: SavedCalendar): Promise<unknown> =>
      (await isDueForRefresh(core, calendar)) && refresh(calendar.sourceId);
    dueRefreshes ??= Promise.allSettled(shelf.state.getState().calendars.map(refreshIfDue)).then(
      () => (dueRefreshes = null),
    );
  }

  return {
    ...drafts,
    state: shelf.state,
    refresh,
    save: (draft, request) => inTurn(() => store(draft, request)),
    remove: (sourceId, { withClasses }) =>
      inTurn(async () => {
        if (withClasses) await removeImported(core, { source: 'calendar', sourceId });
        await shelf.drop(sourceId);
      }),
    share: (semester) => shareCalendar(core, semester),
    start() {
      void Promise.allSettled([inTurn(shelf.load)]).then(refreshThoseDue);
      const stops = [
        device.lifecycle.onResume(refreshThoseDue),
        device.lifecycle.onReconnect(refreshThoseDue),
      ];
      return () => stops.forEach((stop) => stop());
    },
    forget: () =>
      inTurn(async () => {
        for (const { sourceId } of shelf.state.getState().calendars) await shelf.drop(sourceId);
      }),
  };
}
