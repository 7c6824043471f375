import type { LocalDate, LocalTime } from '@leeway/protocol/dates';
import { KIND_LABELS } from '../../../constants/classKinds';
import type { Semester, Subject } from '../../../types/records';
import { formatDate, formatDateRange } from '../../../utils/format';
import { markedAs } from '../counting';
import { isDisputed, isPartCredit } from '../register';
import type { RegisterEntry } from '../register';
import { overallOf } from '../standing';
import type { Figure, Standing } from '../standing';
import {
  MARK_LABELS,
  markLabel,
  openingText,
  percentText,
  POLICY_TEXT,
  portalWordOf,
  tallyText,
} from '../wording';
import { element, table } from './markup';
import type { Markup } from './markup';

export interface ReportContext {
  semester: Semester;
  defaultTargetPct: number;
  today: LocalDate;
  formatTime: (time: LocalTime) => string;
}

const HEAD = `<head><meta charset="utf-8"><title>Attendance report</title><style>
@page { margin: 18mm 16mm; }
body { font: 10.5pt/1.4 -apple-system, Roboto, Helvetica, Arial, sans-serif; color: #22243a; }
h1 { font-size: 22pt; margin: 0; }
h2 { font-size: 13pt; margin: 22pt 0 0; break-after: avoid; }
p { margin: 3pt 0; color: #555f73; }
table { width: 100%; margin: 10pt 0; border-collapse: collapse; }
th, td { padding: 5pt 10pt 5pt 0; text-align: left; vertical-align: top; border-bottom: 0.5pt solid #d5d7de; }
thead th { font-size: 9pt; color: #555f73; border-bottom: 1pt solid #22243a; }
tr { break-inside: avoid; }
bdi { overflow-wrap: anywhere; }
section table { table-layout: fixed; margin-top: 4pt; }
section th:last-child { width: 38%; }
</style></head>`;

/** `bdi` keeps a right-to-left name from reordering the text around it. */
function titleOf({ name, code }: Subject): Markup {
  return element('span', element('bdi', name), code ? element('bdi', ` (${code})`) : '');
}

function totalsOf(figure: Figure, history: RegisterEntry[]): string[] {
  return [
    tallyText(figure.tally, '\u00a0of\u00a0'),
    percentText(figure),
    `${figure.targetPct}%`,
    String(markedAs(history, 'excused').length),
    String(history.filter(({ mark }) => mark === null).length),
  ];
}

function needsExplaining(entry: RegisterEntry): boolean {
  const { mark } = entry;
  if (mark === null) return false;
  return (
    mark.status === 'missed' || mark.status === 'excused' || isPartCredit(mark) || isDisputed(entry)
  );
}

function absenceRow(entry: RegisterEntry, { formatTime }: ReportContext): (Markup | string)[] {
  const { date, start, kind, units, portal, own } = entry;
  const notes = [
    own?.note ?? portal?.note,
    portal && `Portal: ${portalWordOf(portal)}`,
    isDisputed(entry) && `Student: ${MARK_LABELS[entry.own.status]}`,
    units > 1 && `Counts as ${units}`,
    entry.inOpeningCount && 'Before counting began',
  ];
  return [
    formatDate(date, 'withWeekday'),
    start ? formatTime(start) : '',
    KIND_LABELS[kind],
    markLabel(entry),
    element('bdi', notes.filter(Boolean).join('; ')),
  ];
}

function subjectSection({ subject, history }: Standing, context: ReportContext): Markup {
  const { opening } = subject;
  const rows = history.filter(needsExplaining).map((entry) => absenceRow(entry, context));
  return element(
    'section',
    element('h2', titleOf(subject)),
    opening ? element('p', `${openingText(opening)}.`) : '',
    rows.length > 0
      ? table(['Date', 'Time', 'Type', 'Mark', 'Notes'], rows)
      : element('p', 'No class is marked missed or excused.'),
  );
}

/** The page that is printed as the PDF: totals, then each subject's absences and excused dates. */
export function reportPage(standings: readonly Standing[], context: ReportContext): string {
  const { semester, defaultTargetPct, today } = context;
  const byName = [...standings].sort((a, b) => a.subject.name.localeCompare(b.subject.name));
  const history = standings.flatMap((standing) => standing.history);
  const overall = ['Overall', ...totalsOf(overallOf(standings, defaultTargetPct), history)];
  const hasExcused = markedAs(history, 'excused').length > 0;

  const body = element(
    'body',
    element('h1', 'Attendance report'),
    element(
      'p',
      element('bdi', semester.name),
      `, ${formatDateRange(semester.startDate, semester.endDate)}`,
    ),
    element('p', `The student’s own record in Leeway, as of ${formatDate(today)}.`),
    table(
      ['Subject', 'Attended', 'Attendance', 'Target', 'Excused', 'Unmarked'],
      byName.map((standing) => [
        titleOf(standing.subject),
        ...totalsOf(standing, standing.history),
      ]),
      standings.length > 1 ? overall : undefined,
    ),
    hasExcused ? element('p', `${POLICY_TEXT[semester.excusedPolicy ?? 'ignored']}.`) : '',
    ...byName.map((standing) => subjectSection(standing, context)),
  );
  return `<!doctype html><html lang="en">${HEAD}${body.html}</html>`;
}
