import { forecast } from '../../../src/domain/attendance/forecast';
import { whatIf } from '../../../src/domain/attendance/tally';
import { forecastText, percentText } from '../../../src/domain/attendance/wording';

function byCounting(attended, held, target) {
  if (held === 0) return { status: 'grey', canMiss: 0, mustAttend: 0, unreachable: false };
  const reaches = (present, total, goal = target) => present * 100 >= goal * total;
  const unreachable = target === 100 && attended < held;

  let canMiss = 0;
  while (reaches(attended, held + canMiss + 1)) canMiss += 1;
  let mustAttend = 0;
  while (!unreachable && !reaches(attended + mustAttend, held + mustAttend)) mustAttend += 1;

  const otherwise = reaches(attended, held, target - 5) ? 'amber' : 'red';
  return { status: canMiss >= 1 ? 'green' : otherwise, canMiss, mustAttend, unreachable };
}

test('agrees with plain counting for every target and every count up to 100 held', () => {
  const wrong = [];
  for (let target = 1; target <= 100; target += 1) {
    for (let held = 0; held <= 100; held += 1) {
      for (let attended = 0; attended <= held; attended += 1) {
        const actual = forecast({ attended, held }, target);
        const expected = byCounting(attended, held, target);
        for (const field in expected) {
          if (actual[field] !== expected[field]) wrong.push({ attended, held, target, field });
        }
      }
    }
  }
  expect(wrong).toEqual([]);
});

test.each([
  [9, 10, 75, '90%', 'green', 'Can miss 2'],
  [5, 10, 75, '50%', 'red', 'Attend next 10'],
  [3, 4, 75, '75%', 'amber', 'Can miss 0'],
  [7, 10, 75, '70%', 'amber', 'Attend next 2'],
  [29, 50, 58, '58%', 'amber', 'Can miss 0'],
  [0, 1, 80, '0%', 'red', 'Attend next 4'],
  [99, 100, 100, '99%', 'amber', 'Target unreachable'],
  [0, 0, 75, '—', 'grey', 'Nothing counted yet'],
  [1874, 2500, 75, '74.9%', 'amber', 'Attend next 4'],
  [1874, 2500, 70, '75%', 'green', 'Can miss 177'],
])('%i of %i at target %i is %s, %s, "%s"', (attended, held, targetPct, percent, status, line) => {
  const tally = { attended, held };
  const result = forecast(tally, targetPct);
  expect([percentText({ tally, targetPct }), result.status, forecastText(result)]).toEqual([
    percent,
    status,
    line,
  ]);
});

test('what-if adds X to attended, and X and Y to held', () => {
  const tally = whatIf({ attended: 9, held: 10 }, { attend: 3, miss: 4 });
  expect(tally).toMatchObject({ attended: 12, held: 17 });
});
