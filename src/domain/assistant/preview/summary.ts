import { groupBy } from '../../../utils/collections';
import { plural } from '../../../utils/format';
import type { Proposal } from '../proposals';
import type { PreviewCard } from './card';
import type { Preview } from './preview';

const NOUNS: Partial<Record<Proposal['intent'], string>> = {
  slot: 'slot',
  extraClass: 'extra class',
  moveClass: 'moved class',
  dropClass: 'dropped class',
  holiday: 'holiday',
  openingCount: 'opening count',
  target: 'target',
  grade: 'grade',
};

/** One noun for each thing that the card saves. */
function nounsOf({ proposal, changes = [] }: PreviewCard): string[] {
  const isMarking = proposal.intent === 'mark' || proposal.intent === 'markDay';
  if (isMarking) return changes.map(() => 'mark');
  const subjects = changes.filter(({ entity, action }) => entity === 'subject' && action === 'put');
  return [NOUNS[proposal.intent] ?? [], subjects.map(() => 'subject')].flat();
}

/** "30 slots, 6 subjects". */
function contentsOf({ saving }: Preview): string {
  return [...groupBy(saving.flatMap(nounsOf), (noun) => noun)]
    .map(([noun, all]) => plural(all.length, noun))
    .join(', ');
}

export function savedText(preview: Preview): string {
  return `Saved ${contentsOf(preview)}`;
}

/** What Confirm would do, or what holds it up. */
export function pendingText(preview: Preview): string {
  const { blocking, unread } = preview;
  if (blocking.length > 0) return `Waiting for you on ${plural(blocking.length, 'card')}.`;
  return `Saves ${contentsOf(preview)}.${unread.length > 0 ? ` Leaves out ${plural(unread.length, 'line')}.` : ''}`;
}
