import type { QuotedProposal } from '../proposals';
import { fieldNamed } from '../vocabulary/fields';
import type { BlockReader } from './block';
import { cellsOf, delimiterOf, isEmptyCell, SPACES } from './cells';
import { readFields } from './fields';
import type { Field } from './fields';

/** A header that names its columns, and below it a row for each class. */
export const readTable: BlockReader = (lines, start, lexicon, context) => {
  const header = lines[start] ?? '';
  const delimiter = delimiterOf(header);
  const names = delimiter ? cellsOf(header, delimiter).map(fieldNamed) : [];
  const hasTime = names.includes('time') || names.includes('start');
  if (!delimiter || !hasTime || !names.includes('subject') || !/day|date/i.test(header))
    return null;

  const rows: QuotedProposal[][] = [];
  let above: Field[] = [];
  for (let line = lines[start + 1]; line !== undefined; line = lines[start + 1 + rows.length]) {
    const cells = cellsOf(line, delimiter);
    const quote = line.trim();
    if (cells.every((cell) => isEmptyCell(cell) || fieldNamed(cell))) rows.push([]);
    else if (cells.length === 1) break;
    else if (delimiter === SPACES && cells.length !== names.length)
      rows.push([{ intent: 'unknown', quote }]);
    else {
      // A day that spans several rows is copied only with the first of them.
      above = names.map((name, column): Field => {
        const cell = cells[column] ?? '';
        return [name, name === 'day' && !cell ? (above[column]?.[1] ?? '') : cell];
      });
      rows.push(readFields(above, lexicon, context).map((proposal) => ({ ...proposal, quote })));
    }
  }
  return { height: rows.length + 1, proposals: rows.flat() };
};
