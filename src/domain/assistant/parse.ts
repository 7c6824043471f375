import type { BlockReader } from './paste/block';
import { readGrid } from './paste/grid';
import { readLabelled } from './paste/labelled';
import { readLines } from './paste/lines';
import { readTable } from './paste/table';
import type { ParseContext, QuotedProposal } from './proposals';
import { lexiconFor } from './recognisers/scan';

export const MAX_TEXT_LENGTH = 20_000;

/** A spreadsheet puts quotes round a cell that holds a line break. */
const QUOTED_CELL = /(^|\t)"([^"\t]*)"(?=\t|$)/gm;

function linesOf(text: string): string[] {
  const flatten = (_: string, before: string, cell: string): string =>
    before + cell.replace(/\s+/g, ' ');
  return (text.includes('\t') ? text.replace(QUOTED_CELL, flatten) : text).split(
    /\r\n|[\n\r\u2028]/,
  );
}

const readBlock: BlockReader = (...place) =>
  readTable(...place) ?? readGrid(...place) ?? readLabelled(...place);

/**
 * Reads what a student typed or pasted. There is always at least one proposal, and a complete one
 * only where every word was accounted for.
 */
export function parseSentence(text: string, context: ParseContext): QuotedProposal[] {
  if (text.length > MAX_TEXT_LENGTH) {
    const message = 'That is more than 20,000 characters. Paste it in smaller parts.';
    return [{ intent: 'refuse', reason: 'tooLong', message, quote: '' }];
  }

  const lexicon = lexiconFor(context);
  const lines = linesOf(text);
  const blocks: QuotedProposal[][] = [];
  let unread = 0;
  for (let at = 0; at < lines.length;) {
    const block = readBlock(lines, at, lexicon, context);
    if (block) {
      blocks.push(readLines(lines.slice(unread, at), lexicon, context), block.proposals);
      unread = at + block.height;
    }
    at += block?.height ?? 1;
  }

  const proposals = [...blocks, readLines(lines.slice(unread), lexicon, context)].flat();
  return proposals.length > 0 ? proposals : [{ intent: 'unknown', quote: text.trim() }];
}
