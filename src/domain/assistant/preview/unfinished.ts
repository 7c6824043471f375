import type { EditorName, Proposal, ProposalOf } from '../proposals';
import type { CardContent } from './card';

type Offer = ProposalOf<'editor'>;

/** What each editor needs, by the words for it. */
const NEEDS: Record<EditorName, (offer: Offer) => Record<string, unknown>> = {
  slot: (offer) => ({
    subject: offer.subject ?? offer.newSubject,
    day: offer.weekday ?? offer.date,
    'start time': offer.start,
    'end time': offer.end,
  }),
  mark: ({ subject, date }) => ({ 'one of your subjects': subject, date }),
  grade: ({ title, grade, credits }) => ({
    course: title,
    'a grade on your scale': grade,
    credits,
  }),
  subject: ({ name }) => ({ name }),
  target: () => ({}),
  openingCount: ({ subject }) => ({ 'one of your subjects': subject }),
  holiday: ({ from }) => ({ date: from }),
};

const MAX_QUOTE_LENGTH = 120;

export function quoted(words: string): string {
  const text = words.replace(/\s+/g, ' ');
  return `“${text.length > MAX_QUOTE_LENGTH ? `${text.slice(0, MAX_QUOTE_LENGTH)}…` : text}”`;
}

export function offerCard(offer: Offer, quote: string): CardContent {
  const missing = Object.entries(NEEDS[offer.editor](offer)).flatMap(([need, value]) =>
    value === undefined ? need : [],
  );
  return {
    title: quoted(quote),
    detail:
      missing.length > 0
        ? `Still needed: ${missing.join(', ')}.`
        : 'Part of this is unclear. Reword it, or finish it in the editor.',
  };
}

export function pickCard({ candidates, outcomes }: ProposalOf<'pick'>, quote: string): CardContent {
  const options = candidates.map((label, index) => ({ label, proposals: outcomes[index] ?? [] }));
  return { title: quoted(quote), choice: { question: 'Which subject?', options } };
}

/** Words that gave nothing to save. They hold up no other card, and stay in the box afterwards. */
export function isUnread({ intent }: Proposal): boolean {
  return intent === 'editor' || intent === 'unknown';
}
