import { hasAny } from '../clauses/roles';
import { withBorrowed } from '../clauses/share';
import { readClause } from '../intents/readClause';
import type { ParseContext, QuotedProposal } from '../proposals';
import { implied, is } from '../recognisers/facts';
import { scan } from '../recognisers/scan';
import type { Lexicon } from '../recognisers/scan';
import { recognise } from '../recognisers/settle';
import type { BlockReader } from './block';
import { cellsOf, delimiterOf, isEmptyCell, SPACES } from './cells';
import { labelOf, periodLengths, rowLabelOf, withThursday } from './gridLabels';
import type { Label, Labels } from './gridLabels';

const MAX_LABEL_CELLS = 3;

interface Header {
  delimiter: RegExp;
  /** How many cells of a row come before its classes. */
  labelCells: number;
  columns: Labels;
  across: Label['type'];
}

interface Row {
  line: string;
  label: Label | undefined;
  cells: string[];
}

function headerOf(line: string, lexicon: Lexicon): Header | null {
  const delimiter = delimiterOf(line);
  if (!delimiter) return null;
  const cells = cellsOf(line, delimiter);
  const labels = cells.map((cell) => labelOf(cell, lexicon));
  const corner = labels.findIndex(Boolean);
  const named = labels.filter((label) => label !== undefined);
  const [first] = named;
  if (!first || corner > MAX_LABEL_CELLS || named.some(({ type }) => type !== first.type))
    return null;

  // One day or time among other cells is a class or a grade on a row of its own.
  const isLone = named.length === 1 && (corner > 1 || first.text.length <= 2);
  if (isLone || named.length * 2 <= cells.slice(corner).filter(Boolean).length) return null;
  // A paste often loses the empty corner.
  const labelCells = Math.max(corner, 1);
  return { delimiter, labelCells, columns: withThursday(labels.slice(corner)), across: first.type };
}

function rowsFrom(
  lines: readonly string[],
  start: number,
  header: Header,
  lexicon: Lexicon,
): Row[] {
  const { delimiter, labelCells, columns, across } = header;
  const rows: Row[] = [];
  for (let line = lines[start]; line !== undefined; line = lines[start + rows.length]) {
    const cells = cellsOf(line, delimiter);
    const label = rowLabelOf(cells.splice(0, labelCells), lexicon);
    const isNextHeader = label?.type === across || (!label && labelOf(cells[0] ?? '', lexicon));
    if (isNextHeader || (cells.length === 0 && !label && line.trim())) break;
    // Spaces do not show which cell of a short row is the empty one.
    const isAligned = delimiter !== SPACES || cells.length === columns.length;
    rows.push({ line, label: isAligned ? label : undefined, cells });
  }
  return rows;
}

/** Timetables write "LUNCH" down a column or along a row, a letter to each cell. */
function spellsBreak(cells: readonly (string | undefined)[]): boolean {
  return /^(lunch|break|recess)$/i.test(cells.join(''));
}

function readRows(
  rows: Row[],
  columns: Labels,
  lexicon: Lexicon,
  context: ParseContext,
): QuotedProposal[] {
  const labels = withThursday(rows.map(({ label }) => label));
  const lengths = { across: periodLengths(columns, context), down: periodLengths(labels, context) };
  const week = rows.slice(0, 7);
  const isBreak = columns.map((_, column) => spellsBreak(week.map(({ cells }) => cells[column])));

  return rows.flatMap(({ line, cells }, row): QuotedProposal[] => {
    const label = labels[row];
    if (spellsBreak(cells)) return [];
    if (!label) {
      const isBlank = scan(line, lexicon).every((fact) =>
        is(fact, 'free', 'holiday', 'dash', 'comma', 'stop', 'filler'),
      );
      return isBlank ? [] : [{ intent: 'unknown', quote: line.trim() }];
    }
    return cells.flatMap((cell, column): QuotedProposal[] => {
      const heading = columns[column];
      if (isEmptyCell(cell) || isBreak[column]) return [];
      const quote = [label.text, heading?.text, cell].filter(Boolean).join(' ');
      if (!heading)
        return hasAny(scan(cell, lexicon), 'free', 'holiday') ? [] : [{ intent: 'unknown', quote }];

      const facts = withBorrowed(
        recognise(cell, lexicon, [label, heading, implied({ type: 'stop' })]),
        [lengths.across[column] ?? [], lengths.down[row] ?? []].flat(),
      );
      return readClause(facts, context).map((proposal) => ({ ...proposal, quote }));
    });
  });
}

/** Times one way and days the other, with a class in each cell. */
export const readGrid: BlockReader = (lines, start, lexicon, context) => {
  const header = start + 1 < lines.length && headerOf(lines[start] ?? '', lexicon);
  const rows = header ? rowsFrom(lines, start + 1, header, lexicon) : [];
  if (!header || rows.every(({ label }) => !label)) return null;
  return { height: rows.length + 1, proposals: readRows(rows, header.columns, lexicon, context) };
};
