import { csvFormatRow } from 'd3-dsv';
import { KIND_LABELS } from '../../../constants/classKinds';
import { compareText } from '../../../utils/collections';
import { tallyOfEntry } from '../counting';
import type { RegisterEntry } from '../register';
import type { Standing } from '../standing';
import { MARK_LABELS, markLabel, portalWordOf } from '../wording';

const COLUMNS = [
  'Date',
  'Start',
  'End',
  'Subject',
  'Code',
  'Type',
  'Mark',
  'Attended',
  'Held',
  'Portal mark',
  'Own mark',
  'Note',
] as const;

type Row = Partial<Record<(typeof COLUMNS)[number], string | number | null>> & {
  Date: string;
  Start: string | null;
};

/** Without it, Excel misreads every name that is not in ASCII. */
const BYTE_ORDER_MARK = '\ufeff';

/** A spreadsheet would run text that starts with one of these signs as a formula. */
function asCell(value: Row[keyof Row]): string {
  return String(value ?? '').replace(/^[=+\-@\t\r]/, "'$&");
}

function classRow(entry: RegisterEntry, { excusedPolicy }: Standing): Row {
  const { portal, own } = entry;
  const { attended, held, parts = 1 } = tallyOfEntry(entry, excusedPolicy);
  return {
    Date: entry.date,
    Start: entry.start,
    End: entry.end,
    Type: KIND_LABELS[entry.kind],
    Mark: markLabel(entry),
    Attended: attended / parts,
    Held: held / parts,
    'Portal mark': portal && portalWordOf(portal),
    'Own mark': own && MARK_LABELS[own.status],
    Note: own?.note ?? portal?.note,
  };
}

function subjectRows(standing: Standing): Row[] {
  const { name, code, opening } = standing.subject;
  const rows = standing.history.map((entry) => classRow(entry, standing));
  if (opening) {
    const { asOf, attended, held } = opening;
    rows.push({ Date: asOf, Start: null, Mark: 'Opening count', Attended: attended, Held: held });
  }
  return rows.map((row) => ({ ...row, Subject: name, Code: code }));
}

/** Every class so far. A subject's Attended and Held columns add up to its figure. */
export function reportCsv(standings: readonly Standing[]): string {
  const data = standings
    .flatMap(subjectRows)
    .sort((a, b) => compareText(a.Date, b.Date) || compareText(a.Start ?? '', b.Start ?? ''));
  const rows = data.map((row) => COLUMNS.map((column) => asCell(row[column])));
  return BYTE_ORDER_MARK + [[...COLUMNS], ...rows].map(csvFormatRow).join('\r\n');
}
