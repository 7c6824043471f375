import { afterEach, expect, test, vi } from 'vitest';
import { aCourse } from '../support/fake-moodle.js';
import { connectorForFile } from '../support/moodle-import.js';
import { aRow } from '../support/moodle-pages.js';

const { moodle, importSite } = connectorForFile();
afterEach(() => vi.restoreAllMocks());

const rows = [aRow('Mon 4 Jan 2027 9AM - 10AM', 'Present', '2 / 2')];

/** Hands over the replies to all requests under way together, as if each took equally long. */
function answerInRounds() {
  const realFetch = fetch;
  const rounds = [];
  const ready = [];
  let underWay = 0;
  vi.spyOn(globalThis, 'fetch').mockImplementation(async (...request) => {
    underWay += 1;
    const reply = await realFetch(...request);
    const body = await reply.text();
    await new Promise((release) => {
      if (ready.push(release) < underWay) return;
      rounds.push(underWay);
      underWay = 0;
      for (const waiting of ready.splice(0)) waiting();
    });
    return new Response(body, reply);
  });
  return rounds;
}

test('eight courses take at most six round trips, of at most ten requests', async () => {
  const rounds = answerInRounds();
  const courses = Array.from({ length: 8 }, (_, id) =>
    aCourse({
      id,
      activities: [
        { id: `4${id}`, rows },
        { id: `5${id}`, rows },
      ],
    }),
  );
  const { sessions } = await importSite({ courses });

  expect(sessions).toHaveLength(16);
  expect(rounds.length).toBeLessThanOrEqual(6);
  expect(Math.max(...rounds)).toBe(10);
});

test('a course with no dates costs a year of the calendar, not every month since 1970', async () => {
  await importSite({ courses: [aCourse({ startdate: 0, enddate: 0 })] });
  const months = moodle.requests.filter(({ call }) => call?.args.month).length;
  expect(months).toBeGreaterThanOrEqual(12);
  expect(months).toBeLessThanOrEqual(14);
});
