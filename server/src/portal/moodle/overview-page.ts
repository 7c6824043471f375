import type { LocalDate } from '@leeway/protocol/dates';
import { PortalFailure } from '../portal-failure.js';
import type { ClassTime } from './class-time.js';
import { each, parseHtml, textOf } from './html.js';
import type { MoodlePage } from './moodle.client.js';
import { statusWord } from './register-page.js';
import type { RegisterRow } from './register-page.js';
import { sessionDateReader } from './session-dates.js';

export type DatedRow = Omit<RegisterRow, 'dateText'> & ClassTime;

export interface OverviewRow extends ClassTime {
  activityId: string;
  description: string;
  status: string;
}

/** The report of all sessions in all courses. Its cells' classes are off by one, so go by place. */
export function readOverviewPage({ html, language }: MoodlePage): OverviewRow[] {
  const readDate = sessionDateReader(language);
  const rows = parseHtml(html).find('table.allsessions > tbody > tr:not(.grouper)');
  return each(rows).map((row) => {
    const cells = row.children();
    const activityId = /[?&]id=(\d+)/.exec(cells.eq(0).find('a').attr('href') ?? '')?.[1];
    const time = readDate(textOf(cells.eq(1)));
    if (!activityId || !time) throw PortalFailure.unreadable('list of all sessions');
    return {
      ...time,
      activityId,
      description: textOf(cells.eq(2)),
      status: statusWord(cells.eq(3)),
    };
  });
}

/**
 * Dates an activity's rows from the overview. The overview's maximum points are often another
 * activity's, so the points stay those of `rows`. Both pages give the marked classes in date order.
 */
export function dateByOverview(
  rows: RegisterRow[],
  overview: OverviewRow[],
  courseStart: LocalDate,
): DatedRow[] {
  const marked = rows.filter(({ mark }) => mark);
  const unmarked = rows.filter(({ mark }) => !mark);
  // The activity's own page leaves out what came before the course's start.
  const listed = overview.filter(({ date }) => date >= courseStart);
  if (listed.length !== rows.length) throw PortalFailure.unreadable('attendance dates');

  return listed.map(({ activityId, status, ...dated }) => {
    const row = status === marked[0]?.mark?.word ? marked.shift() : unmarked.shift();
    if (!row) throw PortalFailure.unreadable('attendance dates');
    return { ...row, ...dated };
  });
}
