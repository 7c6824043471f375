import { suggestChoices } from '../../../src/domain/imports/choices';
import { classesBetween } from '../../../src/domain/schedule/classes';
import { createCore } from '../../../src/services/core';
import { saveImport } from '../../../src/services/imports';
import { testDevice } from '../../support/device';
import { storedTimetable } from '../../support/imports';
import { aSemester, putAll, SEMESTER_ID } from '../../support/records';

export const TODAY = '2027-01-26';

/** A phone with these records, which keeps each import's memory as a link would. */
export async function aStudent({ semester: semesters = [aSemester()], ...records } = {}) {
  const core = createCore(testDevice(`${TODAY}T12:00`));
  await core.ledger.commit(putAll({ semester: semesters, ...records }));

  const student = {
    core,
    memory: null,
    commit: core.ledger.commit,
    timetable: (semesterId?) => storedTimetable(core, semesterId),

    async classDates() {
      return classesBetween(await student.timetable(), '2026-01-01', '2028-01-01').map(
        ({ date }) => date,
      );
    },

    /** Confirms the preview, after `choose` has changed what it suggests. */
    async preview(imported, choose = (choices, job) => ({}), semesterId = SEMESTER_ID) {
      const timetable = await student.timetable(semesterId);
      const job = { imported, timetable, semesters, memory: student.memory, today: TODAY };
      const suggested = suggestChoices(job);
      return student.refresh(imported, {
        semesterId,
        choices: { ...suggested, ...choose(suggested, job) },
      });
    },

    async refresh(imported, request = {}) {
      const outcome = await saveImport(core, {
        imported,
        memory: student.memory,
        semesterId: SEMESTER_ID,
        ...request,
      });
      student.memory = outcome.memory;
      return outcome;
    },
  };
  return student;
}

export const changing =
  (ref, fields) =>
  ({ subjects }) => ({
    subjects: subjects.map((choice) =>
      choice.portalRef === ref ? { ...choice, ...fields } : choice,
    ),
  });
