import type { ParseContext, QuotedProposal } from '../proposals';
import type { Lexicon } from '../recognisers/scan';

/** Lines that are read together, such as a grid. */
export interface Block {
  height: number;
  proposals: QuotedProposal[];
}

/** Null if no block of its kind begins at `start`. */
export type BlockReader = (
  lines: readonly string[],
  start: number,
  lexicon: Lexicon,
  context: ParseContext,
) => Block | null;
