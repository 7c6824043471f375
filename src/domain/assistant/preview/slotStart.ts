import { addDays } from '@leeway/protocol/dates';
import type { LocalDate } from '@leeway/protocol/dates';
import type { Change, Slot } from '../../../types/records';
import { formatDate } from '../../../utils/format';
import { scopesFor } from '../../schedule/editScope';
import { findOverlap } from '../../schedule/overlap';
import { planSlotDelete } from '../../schedule/slotRemoval';
import type { ProposalOf } from '../proposals';
import type { CardChoice, World } from './card';

type Weekly = ProposalOf<'slot'>;

function fromNowOn({ start }: Weekly, { now }: World): LocalDate {
  return addDays(now.date, start > now.time ? 0 : 1);
}

/** Once the student has been marking for a week, a further slot is new and has no past. */
export function firstDayOf(proposal: Weekly, world: World): LocalDate | null {
  const { timetable, now } = world;
  const weekAgo = addDays(now.date, -7);
  const isUnderWay =
    now.date < timetable.semester.endDate &&
    timetable.sessions.some(({ source, date }) => source === 'manual' && date <= weekAgo);
  return proposal.from ?? (isUnderWay ? fromNowOn(proposal, world) : null);
}

/** Ends the older slots that this one overlaps, on the day before it starts. */
export function planMakingWay(slot: Slot, { timetable, now }: World): Change[] {
  const date = slot.from ?? timetable.semester.startDate;
  return timetable.slots
    .filter((other) => findOverlap({ ...timetable, slots: [other] }, slot))
    .filter((other) => scopesFor(timetable, { slot: other, date }, now.date).includes('onward'))
    .flatMap((other) => planSlotDelete(timetable, { slot: other, date, scope: 'onward' }));
}

/** For a timetable that has changed in mid-term. */
export function replacementOffer(
  proposal: Weekly,
  slot: Slot,
  world: World,
): CardChoice | undefined {
  const from = proposal.from ?? fromNowOn(proposal, world);
  if (proposal.replaces || planMakingWay({ ...slot, from }, world).length === 0) return undefined;
  const label = `Replace it from ${formatDate(from, 'short')}`;
  return {
    question: 'Has your timetable changed?',
    options: [{ label, proposals: [{ ...proposal, from, replaces: true }] }],
  };
}
