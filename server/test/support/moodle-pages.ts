/** The markup of the attendance plugin's reports, trimmed to the tables. */

const cells = (tag, classes, contents) =>
  contents
    .map((content, index) => `<${tag} class="${classes[index]} cell">${content}</${tag}>`)
    .join('');

const columns = (hasCustom) => [
  'datecol',
  'desccol',
  ...(hasCustom ? ['customfield'] : []),
  'statuscol',
  'pointscol',
  'remarkscol',
];

/** `when` is the date cell, such as "Mon 11 Jan 2027 9AM - 10AM". */
export const aRow = (when, status = '?', points = '? / 2', more = {}) => ({
  when,
  status,
  points,
  description: 'Regular class session',
  ...more,
});

function registerRow({ when, description, custom, status, points, notice }, hasCustom) {
  const first = [
    `<nobr>${when}</nobr>`,
    `<div>${description}</div>`,
    ...(hasCustom ? [custom ?? ''] : []),
  ];
  return notice
    ? `<tr>${cells('td', columns(hasCustom), first)}<td class="statuscol" colspan="3">${notice}</td></tr>`
    : `<tr>${cells('td', columns(hasCustom), [...first, status, points, ''])}</tr>`;
}

export function registerPage(rows, customHeading?) {
  const headings = ['Date', 'Description', customHeading, 'Status', 'Points', 'Remarks'].filter(
    Boolean,
  );
  const body =
    rows.map((row) => registerRow(row, customHeading)).join('') || '<tr><td colspan="5"></td></tr>';
  return `<table class="generaltable attwidth boxaligncenter">
    <thead><tr>${cells('th', columns(customHeading), headings)}</tr></thead>
    <tbody>${body}</tbody>
  </table>`;
}

/** The report of all sessions, whose cells each carry the class of the column before. */
export function overviewPage(activityId, rows) {
  const classes = ['grouper', 'colcourse', ...columns(false)];
  const link = `<a href="/mod/attendance/view.php?id=${activityId}&amp;studentid=7">Attendance</a>`;
  const body = rows.map(
    ({ when, description, status, points }) =>
      `<tr>${cells('td', classes, [link, when, description, status, points, ''])}</tr>`,
  );
  return `<table class="generaltable attwidth allsessions"><tbody>
    <tr class="grouper"><td colspan="3">Course</td></tr>${body.join('')}
  </tbody></table>`;
}
