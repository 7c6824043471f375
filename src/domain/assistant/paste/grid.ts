import { minutesOfDay } from '@leeway/protocol/dates';
import { Clause } from '../clauses/clause';
import { hasAny } from '../clauses/roles';
import { withBorrowed } from '../clauses/share';
import { takeTimes } from '../clauses/times';
import { readClause } from '../intents/readClause';
import type { ParseContext, QuotedProposal } from '../proposals';
import { implied, is } from '../recognisers/facts';
import type { Fact, FactOf } from '../recognisers/facts';
import { scan } from '../recognisers/scan';
import type { Lexicon } from '../recognisers/scan';
import { recognise } from '../recognisers/settle';

/** What heads a row or a column. */
type Label = FactOf<'day' | 'time'>;

const DELIMITERS = [/\t/, /\|/, /;/, /,/, / {2,}/];
const EMPTY_CELL = /^[\s\-–—_.:*=]*$|^\s*(x+|na|holiday)\s*$/i;

export interface Grid {
  /** How many lines it takes up, with its header. */
  height: number;
  columns: (Label | undefined)[];
  rows: { line: string; label: Label | undefined; cells: string[] }[];
}

function labelOf(cell: string, lexicon: Lexicon): Label | undefined {
  const facts = scan(cell, lexicon);
  const [label, another] = facts.filter((fact) => is(fact, 'day', 'time'));
  const saysMore = facts.some((fact) => is(fact, 'subject', 'word') && fact.word !== 'hour');
  if (another || saysMore) return undefined;
  // "Mon 11 Jan" heads Mondays.
  const weekday = is(label, 'day') && label.day.form !== 'relative' && label.day.weekday;
  return weekday ? { ...label, day: { form: 'weekday', weekday } } : label;
}

function cellsOf(line: string, delimiter: RegExp): string[] {
  const keptWhole = line.replace(/"[^"]*"/g, (quoted) => quoted.split(delimiter).join(' '));
  return (delimiter === DELIMITERS[0] ? line : keptWhole).replace(/^\s*\|/, '').split(delimiter);
}

/** The grid whose header is at `start`, with the days down or across. */
export function gridAt(lines: readonly string[], start: number, lexicon: Lexicon): Grid | null {
  const header = lines[start] ?? '';
  const delimiter = DELIMITERS.find((candidate) => candidate.test(header));
  if (!delimiter || start + 1 >= lines.length) return null;

  const headerCells = cellsOf(header, delimiter);
  const labels = headerCells.map((cell) => labelOf(cell, lexicon));
  // A paste often loses the empty corner.
  const hasCorner = !labels[0];
  const columns = labels.slice(hasCorner ? 1 : 0);
  const named = columns.filter((label) => label !== undefined);
  const across = named[0]?.type;
  const filled = headerCells.slice(hasCorner ? 1 : 0).filter((cell) => cell.trim());
  if (named.some(({ type }) => type !== across) || named.length * 2 <= filled.length) return null;

  const rows: Grid['rows'] = [];
  for (let at = start + 1; at < lines.length; at += 1) {
    const line = lines[at] ?? '';
    const [head = '', ...cells] = cellsOf(line, delimiter);
    const label = labelOf(head, lexicon);
    const isNextHeader = label?.type === across || (!label && labelOf(cells[0] ?? '', lexicon));
    if (isNextHeader || (cells.length === 0 && !label && line.trim())) break;
    // Spaces do not show which cell of a short row is the empty one.
    const isAligned = delimiter !== DELIMITERS.at(-1) || cells.length === columns.length;
    rows.push({ line, label: isAligned ? label : undefined, cells });
  }
  return rows.length > 0 ? { height: rows.length + 1, columns, rows } : null;
}

/** Where a header gives only starts, a period runs to the next, and the last as long as the one before. */
function lengthAt(
  labels: readonly (Label | undefined)[],
  index: number,
  context: ParseContext,
): Fact[] {
  const label = labels[index];
  if (!is(label, 'time') || label.end) return [];
  const [own, other] = [label, labels[index + 1] ?? labels[index - 1]].map(
    (time) => time && takeTimes(new Clause([time], context)).start,
  );
  return own && other
    ? [implied({ type: 'minutes', value: Math.abs(minutesOfDay(other) - minutesOfDay(own)) })]
    : [];
}

export function readGrid(
  { columns, rows }: Grid,
  lexicon: Lexicon,
  context: ParseContext,
): QuotedProposal[] {
  const rowLabels = rows.map(({ label }) => label);

  return rows.flatMap(({ line, label, cells }, row): QuotedProposal[] => {
    if (!label) {
      const isBlank = scan(line, lexicon).every((fact) =>
        is(fact, 'free', 'holiday', 'dash', 'comma', 'stop', 'filler'),
      );
      return isBlank ? [] : [{ intent: 'unknown', quote: line.trim() }];
    }
    return cells.flatMap((cell, column): QuotedProposal[] => {
      const heading = columns[column];
      if (EMPTY_CELL.test(cell)) return [];
      const quote = [label.text, heading?.text, cell.trim()].filter(Boolean).join(' ');
      if (!heading)
        return hasAny(scan(cell, lexicon), 'free', 'holiday') ? [] : [{ intent: 'unknown', quote }];

      const length = [...lengthAt(columns, column, context), ...lengthAt(rowLabels, row, context)];
      const facts = withBorrowed(
        recognise(cell, lexicon, [label, heading, implied({ type: 'stop' })]),
        length,
      );
      return readClause(facts, context).map((proposal) => ({ ...proposal, quote }));
    });
  });
}
