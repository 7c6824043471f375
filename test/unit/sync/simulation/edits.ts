import { planMark } from '../../../../src/domain/attendance/marking';
import { registerBetween } from '../../../../src/domain/attendance/register';
import { patch, put, remove } from '../../../../src/domain/records/changes';
import { makeCurrent } from '../../../../src/domain/records/semesters';
import type { Change, RecordSet } from '../../../../src/types/records';
import { aGradeEntry, aSemester, aSlot, aSubject } from '../../../support/records';
import type { Dice } from './dice';

// Few dates, so that phones often mark the same class.
const TUESDAYS = ['2027-01-12', '2027-01-19'];

function mark(live: RecordSet, dice: Dice): Change[] {
  const date = dice.pick(TUESDAYS);
  const timetable = {
    semester: aSemester(),
    subjects: live.subject,
    slots: live.slot,
    sessions: live.session,
    specialDays: [],
  };
  const status = dice.pick(['attended', 'missed', 'cancelled'] as const);
  return planMark(dice.pick(registerBetween(timetable, date, date)), { status }, date);
}

/** Something that a student could do to the records that their phone shows. */
export function anyEdit(live: RecordSet, dice: Dice): Change[] {
  const id = dice.uuid();
  const semesterId = dice.pick(live.semester)?.id;
  const subjectId = dice.pick(live.subject)?.id;
  const slotId = dice.pick(live.slot)?.id;
  const sessionId = dice.pick(live.session)?.id;
  const defaultTargetPct = 1 + dice.below(100);

  const edits: [weight: number, needs: unknown, plan: () => Change[]][] = [
    [3, true, () => [put('semester', aSemester({ id }))]],
    [3, true, () => [patch('settings', live.settings[0].id, { defaultTargetPct })]],
    [3, semesterId, () => makeCurrent(semesterId, live.semester)],
    [3, semesterId, () => [patch('semester', semesterId, { name: id })]],
    [1, semesterId, () => [remove('semester', semesterId)]],
    [3, semesterId, () => [put('gradeEntry', aGradeEntry({ id, semesterId }))]],
    [6, semesterId, () => [put('subject', aSubject({ id, semesterId }))]],
    [9, subjectId, () => [patch('subject', subjectId, { name: id })]],
    [3, subjectId, () => [remove('subject', subjectId)]],
    [6, subjectId, () => [put('slot', aSlot({ id, subjectId }))]],
    [1, slotId, () => [remove('slot', slotId)]],
    [24, slotId, () => mark(live, dice)],
    [3, sessionId, () => [remove('session', sessionId)]],
  ];
  return dice.pick(
    edits.flatMap(([weight, needs, plan]) => Array(needs ? weight : 0).fill(plan)),
  )();
}
