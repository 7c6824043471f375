import { PortalFailure } from '../portal-failure.js';
import { each, parseHtml, textOf } from './html.js';
import type { Elements } from './html.js';
import { isRoomLabel } from './rooms.js';

/** In hundredths of a point, which is the finest that Moodle stores. */
export interface Score {
  /** Null on a row that shows a notice in place of the points. */
  maxPoints: number | null;
  mark: { word: string; points: number } | null;
}

export interface RegisterRow extends Score {
  /** As the page's language writes it. */
  dateText: string;
  description: string;
  /** From a column that the site has added, or empty. */
  room: string;
}

/** "1,5 / 2" or "? / 2". A mark whose status the teacher has since withdrawn shows no numbers. */
const POINTS = /^(?:(-?\d+(?:[.,]\d+)?)|\?)? ?\/ ?(\d+(?:[.,]\d+)?)?$/;

function hundredths(number: string): number {
  return Math.max(0, Math.round(Number(number.replace(',', '.')) * 100));
}

/** The status without the "Update attendance" link that follows it while self-marking is open. */
export function statusWord(cell: Elements): string {
  const copy = cell.clone();
  copy.find('a').remove();
  return textOf(copy);
}

function readScore(status: Elements, points: Elements): Score {
  // "Submit attendance" or "User enrolment starts…", across the last three columns.
  if (status.attr('colspan')) return { maxPoints: null, mark: null };

  const match = POINTS.exec(textOf(points));
  if (!match || status.length === 0) throw PortalFailure.unreadable('attendance points');
  const [, earned, maximum] = match;
  const maxPoints = maximum === undefined ? null : hundredths(maximum);
  if (earned === undefined) return { maxPoints, mark: null };
  if (maxPoints === null || hundredths(earned) > maxPoints)
    throw PortalFailure.unreadable('attendance points');
  return { maxPoints, mark: { word: statusWord(status), points: hundredths(earned) } };
}

/** The rows of one activity's report. A page of any other shape is refused, never read as empty. */
export function readRegisterPage(html: string): RegisterRow[] {
  const table = parseHtml(html).find('table.attwidth');
  const headings = table.children('thead').find('th');
  const rows = each(table.children('tbody').children('tr'));
  const hasColumns = ['.datecol', '.statuscol', '.pointscol'].every((name) => headings.is(name));
  const isCutShort = html.lastIndexOf('</table>') < html.lastIndexOf('<table');
  if (!hasColumns || rows.length === 0 || isCutShort)
    throw PortalFailure.unreadable('attendance table');

  const roomColumn = each(headings).findIndex((heading) => isRoomLabel(textOf(heading)));
  return (
    rows
      // An activity with no classes has one blank row.
      .filter((row) => row.text().trim() !== '')
      .map((row) => ({
        dateText: textOf(row.children('.datecol')).replaceAll('\n', ' '),
        description: textOf(row.children('.desccol')),
        room: roomColumn < 0 ? '' : textOf(row.children().eq(roomColumn)),
        ...readScore(row.children('.statuscol, [colspan]'), row.children('.pointscol')),
      }))
  );
}
