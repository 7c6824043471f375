import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { registerPage } from './moodle-pages.js';

export const MOODLE_COOKIE = 'MoodleSession=0123456789abcdef';

export const seconds = (instant) => Date.parse(instant) / 1000;

/** `activities` are `{id, name?, rows}`, or have `page` or `reply` in place of `rows`. */
export const aCourse = (fields = {}) => ({
  id: 1,
  fullname: 'Engineering Mathematics',
  shortname: 'MA201',
  startdate: seconds('2027-01-04T00:00Z'),
  enddate: seconds('2027-04-25T00:00Z'),
  activities: [],
  events: [],
  ...fields,
});

export const redirectTo = (location) => ({ status: 303, headers: { location } });
export const ajaxData = (data) => ({ body: JSON.stringify([{ error: false, data }]) });
export const ajaxError = (errorcode) => ({
  body: JSON.stringify([{ error: true, exception: { errorcode } }]),
});

const FUNCTIONS = {
  core_course_get_enrolled_courses_by_timeline_classification: ({ courses }) => ({
    courses: courses.map(({ activities, events, ...course }) => course),
  }),
  core_courseformat_get_state({ courses }, { courseid }) {
    const cm = courses
      .find(({ id }) => id === courseid)
      .activities.map(({ rows, page, reply, ...activity }) => ({
        name: 'Attendance',
        module: 'attendance',
        uservisible: true,
        ...activity,
      }));
    return JSON.stringify({ cm });
  },
  core_calendar_get_calendar_monthly_view({ courses }, { year, month }) {
    const events = courses
      .flatMap(({ id, events }) => events.map((event) => ({ course: { id }, ...event })))
      .map((event, id) => ({
        id,
        eventtype: 'course',
        name: 'Class',
        timeduration: 3600,
        ...event,
      }))
      .filter(({ timestart }) => {
        const start = new Date(timestart * 1000);
        return start.getUTCFullYear() === year && start.getUTCMonth() + 1 === month;
      });
    return { weeks: [{ days: [{ events }] }] };
  },
};

function answer(site, { path, query, cookie, call }) {
  if (cookie !== site.cookie)
    return call ? ajaxError('servicerequireslogin') : redirectTo('/login/index.php');
  if (call) return ajaxData(FUNCTIONS[call.methodname](site, call.args));
  if (path.endsWith('/user/preferences.php')) {
    const config = { homeurl: {}, sesskey: 'key', usertimezone: site.timeZone };
    return { body: `<script>M.cfg = ${JSON.stringify(config)};var yui = {};</script>` };
  }
  if (query.mode === '2') return { body: site.overview };
  const activity = site.courses
    .flatMap(({ activities }) => activities)
    .find(({ id }) => id === query.id);
  return (
    activity.reply ?? {
      body: activity.page ?? registerPage(activity.rows),
      headers: { 'content-language': activity.language ?? 'en' },
    }
  );
}

/** A small Moodle on a loopback port. Tests set what it holds with `serve`. */
export async function startFakeMoodle(port = 0) {
  const requests = [];
  let site;
  /** `intercept` may give a reply of its own for a request, or just hold it up. */
  const serve = (fields = {}) => {
    site = { courses: [], timeZone: 'UTC', cookie: MOODLE_COOKIE, overview: '', ...fields };
    requests.length = 0;
  };
  serve();

  const server = createServer(async (incoming, outgoing) => {
    const { pathname, searchParams } = new URL(incoming.url, 'http://localhost');
    const [call] = JSON.parse((await text(incoming).catch(() => '')) || '[]');
    const request = {
      path: pathname,
      query: Object.fromEntries(searchParams),
      cookie: incoming.headers.cookie,
      call,
    };
    requests.push(request);
    const reply = await Promise.resolve(site.intercept?.(request))
      .then((own) => own ?? answer(site, request))
      .catch(() => ({ status: 404 }));
    outgoing.writeHead(reply.status ?? 200, reply.headers).end(reply.body);
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');

  const url = `http://127.0.0.1:${server.address().port}`;
  return {
    url,
    portal: { id: 'campus', name: 'Campus Moodle', kind: 'moodle', url },
    requests,
    serve,
    async stop() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
