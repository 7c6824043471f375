import { portalImportSchema } from '@leeway/protocol/portal';
import { recurrenceDates } from '@leeway/protocol/recurrence';
import { afterAll, beforeAll } from 'vitest';
import { moodleConnector } from '../../src/portal/moodle/moodle.connector.js';
import { PortalVisit } from '../../src/portal/portal-visit.js';
import { toImport } from '../../src/portal/to-import.js';
import { aCourse, MOODLE_COOKIE, startFakeMoodle } from './fake-moodle.js';

/** The connector against a fake Moodle, with no database. One fake serves all of a file's tests. */
export function connectorForFile() {
  const moodle = {} as Awaited<ReturnType<typeof startFakeMoodle>>;
  beforeAll(async () => {
    Object.assign(moodle, await startFakeMoodle());
  });
  afterAll(() => moodle.stop());

  async function importSite(site, limits?) {
    moodle.serve(site);
    const visit = new PortalVisit(moodle.url, MOODLE_COOKIE, limits);
    const courses = await moodleConnector.readCourses(visit).finally(() => visit.end());
    const result = portalImportSchema.parse(toImport(courses));
    const classes = result.slots
      .flatMap((slot) =>
        recurrenceDates(slot).map((date) =>
          `${date} ${slot.start}-${slot.end} ${slot.kind} ${slot.room}`.trim(),
        ),
      )
      .sort();
    return { ...result, classes };
  }

  const importActivity = (activity, course = {}) =>
    importSite({ courses: [aCourse({ activities: [{ id: '41', ...activity }], ...course })] });

  return { moodle, importSite, importActivity };
}
