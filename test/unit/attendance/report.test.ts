import { csvParse } from 'd3-dsv';
import fc from 'fast-check';
import { reportCsv } from '../../../src/domain/attendance/report/csv';
import { reportPage } from '../../../src/domain/attendance/report/page';
import { standingsOf } from '../../../src/domain/attendance/standing';
import { aSemester } from '../../support/records';
import { markOf, physics, physicsSlot, timetableOf } from '../schedule/support';
import { at, portalMark } from './support';

const TODAY = '2027-02-17';
const slot = physicsSlot();

function reportWith({ name = 'Physics', note = 'Debate' } = {}) {
  const semester = aSemester({ name, excusedPolicy: 'attended' });
  const timetable = timetableOf({
    semester,
    subjects: [
      { ...physics, name, code: name, opening: { attended: 1, held: 1, asOf: '2027-01-12' } },
    ],
    slots: [slot],
    sessions: [
      markOf(slot, '2027-01-12'),
      markOf(slot, '2027-01-19', { status: 'missed' }),
      markOf(slot, '2027-01-26', { status: 'excused', note }),
      markOf(slot, '2027-02-02', { status: 'cancelled' }),
      portalMark('2027-02-09', 1, 2, { portalWord: 'Late' }),
    ],
  });
  const standings = standingsOf(timetable, at(TODAY));
  const context = { semester, defaultTargetPct: 75, today: TODAY, formatTime: (time) => time };
  return {
    rows: csvParse(reportCsv(standings).replace(/^\ufeff/, '')),
    page: reportPage(standings, context),
  };
}

test('the CSV has every class so far, and its columns add up to the figure', () => {
  expect(reportWith().rows.map((row) => [row.Date, row.Mark, row.Attended, row.Held])).toEqual([
    ['2027-01-12', 'Opening count', '1', '1'],
    ['2027-01-12', 'Attended', '0', '0'],
    ['2027-01-19', 'Missed', '0', '1'],
    ['2027-01-26', 'Excused', '1', '1'],
    ['2027-02-02', 'Cancelled', '0', '0'],
    ['2027-02-09', 'Attended', '0.5', '1'],
    ['2027-02-16', 'Unmarked', '0', '0'],
  ]);
});

test('the PDF has the totals, the absences and the excused dates, and no other class', () => {
  const text = reportWith().page.replace(/(<[^>]+>|\s)+/g, ' ');
  expect(text).toContain('2.5 of 4 62.5% 75% 1 1');
  expect(text).toContain('Excused classes count as attended');
  expect(text.match(/Tue .*/)[0].trim()).toBe(
    'Tue 19 Jan 10:00 Lecture Missed Tue 26 Jan 10:00 Lecture Excused Debate ' +
      'Tue 9 Feb 10:00 Lecture Attended Portal: Late',
  );
});

test('names and notes stay text in both', () => {
  const pieces = [
    '<script>',
    '</td>',
    '&lt;',
    '"',
    ',',
    '\n',
    '=1+1',
    '@',
    '-',
    '+',
    'भौतिकी',
    ' ',
  ];
  const anyText = fc.string({ unit: fc.constantFrom(...pieces), minLength: 1 });
  const tagsOf = (page) => page.match(/<[^>]*>/g);
  const plainTags = tagsOf(reportWith().page);

  fc.assert(
    fc.property(anyText, (text) => {
      const { rows, page } = reportWith({ name: text, note: text });
      const cell = /^[=+\-@]/.test(text) ? `'${text}` : text;
      expect(rows[3]).toMatchObject({ Subject: cell, Code: cell, Note: cell });
      expect(tagsOf(page)).toEqual(plainTags);
      expect(page.replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code))).toContain(text);
    }),
    { seed: 2027, numRuns: 200 },
  );
});
