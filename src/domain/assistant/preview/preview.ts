import type { Change } from '../../../types/records';
import { StudentError } from '../../../utils/errors';
import type { Proposal, QuotedProposal } from '../proposals';
import { answerCard } from './answers';
import type { CardContent, PreviewCard, World } from './card';
import { classCard, dropCard, moveCard } from './classes';
import { gradeCard } from './grades';
import { holidayCard } from './holidays';
import { markCard, markDayCard, openingCountCard } from './marks';
import { subjectCard, targetCard } from './subjects';
import { isUnread, offerCard, pickCard, quoted } from './unfinished';
import { worldAfter } from './world';

const MAX_CARDS = 200;

export type KeyedProposal = Pick<PreviewCard, 'key' | 'proposal' | 'quote'>;

/** What the student put in a card's place, by its key: nothing, an edit, or what they picked. */
export type Amendments = ReadonlyMap<string, readonly Proposal[]>;

export interface Preview {
  /** Those that need the student come first. */
  cards: PreviewCard[];
  blocking: PreviewCard[];
  unread: PreviewCard[];
  saving: PreviewCard[];
  /** Everything that Confirm saves. Empty while any card is blocking. */
  changes: Change[];
}

export function withKeys(proposals: readonly QuotedProposal[]): KeyedProposal[] {
  const seen = new Map<string, number>();
  return proposals.map(({ quote, ...proposal }) => {
    const content = JSON.stringify(isUnread(proposal) ? quote : proposal);
    const repeat = seen.get(content) ?? 0;
    seen.set(content, repeat + 1);
    return { key: `${repeat}${content}`, proposal, quote };
  });
}

function amended(original: KeyedProposal, amendments: Amendments): KeyedProposal[] {
  const replacements = amendments.get(original.key) ?? [original.proposal];
  if (replacements.length === 1) return replacements.map((proposal) => ({ ...original, proposal }));
  return replacements.flatMap((proposal, index) =>
    amended({ ...original, proposal, key: `${original.key}/${index}` }, amendments),
  );
}

function contentOf({ proposal, quote }: KeyedProposal, world: World): CardContent {
  switch (proposal.intent) {
    case 'slot':
    case 'extraClass':
      return classCard(proposal, world);
    case 'dropClass':
      return dropCard(proposal, world);
    case 'moveClass':
      return moveCard(proposal, world);
    case 'holiday':
      return holidayCard(proposal, world);
    case 'mark':
      return markCard(proposal, world);
    case 'markDay':
      return markDayCard(proposal, world);
    case 'openingCount':
      return openingCountCard(proposal, world);
    case 'subject':
      return subjectCard(proposal, world);
    case 'target':
      return targetCard(proposal, world);
    case 'grade':
      return gradeCard(proposal, world);
    case 'ask':
      return answerCard(proposal, world);
    case 'pick':
      return pickCard(proposal, quote);
    case 'editor':
      return offerCard(proposal, quote);
    case 'refuse':
      return {
        title: quote ? quoted(quote) : 'Too much at once',
        problem: { message: proposal.message },
      };
    case 'unknown':
      return {
        title: quoted(quote),
        detail: 'Name a subject, and say what happened or when it meets.',
      };
  }
}

/** Sync may delete a record that a card names while the sheet is open. */
function cardOf(keyed: KeyedProposal, world: World): PreviewCard {
  try {
    return { ...keyed, ...contentOf(keyed, world) };
  } catch (error) {
    if (!(error instanceof StudentError)) throw error;
    return { ...keyed, title: quoted(keyed.quote), problem: { message: error.message } };
  }
}

const TOO_MANY: QuotedProposal = {
  intent: 'refuse',
  reason: 'tooLong',
  message: `That makes more than ${MAX_CARDS} cards. Paste it in smaller parts.`,
  quote: '',
};

const isBlocking = ({ problem, choice }: PreviewCard): boolean => Boolean(problem ?? choice);
const savesSomething = (card: PreviewCard): boolean =>
  !isBlocking(card) && Boolean(card.changes?.length);

/** A day of "last week" on which there was no class. */
function isEmptyDay(card: PreviewCard): boolean {
  return (
    'inRange' in card.proposal &&
    card.proposal.inRange === true &&
    !isBlocking(card) &&
    !card.changes
  );
}

/** Plans each proposal on top of those before it, so cards see each other's subjects and overlaps. */
export function previewOf(
  proposals: readonly KeyedProposal[],
  amendments: Amendments,
  start: World,
): Preview {
  const wanted = proposals.flatMap((keyed) => amended(keyed, amendments));
  let world = start;
  const all = (wanted.length > MAX_CARDS ? withKeys([TOO_MANY]) : wanted).map((keyed) => {
    const card = cardOf(keyed, world);
    if (savesSomething(card)) world = worldAfter(world, card.changes ?? []);
    if (card.supposes) world = { ...world, supposed: card.supposes };
    return card;
  });

  const shown = all.every(isEmptyDay) ? all : all.filter((card) => !isEmptyDay(card));
  const blocking = shown.filter(isBlocking);
  const unread = shown.filter(({ proposal }) => isUnread(proposal));
  const saving = shown.filter(savesSomething);
  return {
    cards: [...new Set([...blocking, ...unread, ...shown])],
    blocking,
    unread,
    saving,
    changes: blocking.length > 0 ? [] : saving.flatMap(({ changes = [] }) => changes),
  };
}
