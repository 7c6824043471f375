import { ApiError } from '../../../src/api/apiError';
import { PortalError } from '../../../src/api/portalSource';
import { patch, put } from '../../../src/domain/records/changes';
import { createCore } from '../../../src/services/core';
import { createPortal } from '../../../src/services/portal';
import { testDevice } from '../../support/device';
import { anImport, storedTimetable, weekly } from '../../support/imports';
import { aSemester, aSubject, SEMESTER_ID } from '../../support/records';

const login = { portalId: 'campus', displayName: 'Campus', cookie: 'MoodleSession=secret' };
const settle = (milliseconds = 0) => jest.advanceTimersByTimeAsync(milliseconds);

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

async function linkedPhone() {
  const device = testDevice('2027-01-26T10:00');
  const core = createCore(device);
  const read = jest.fn(async () => anImport(weekly('MA', 'P')));
  const launch = async () => {
    const portal = createPortal(core, { list: jest.fn(), read });
    const quit = portal.start();
    await settle();
    return { portal, quit, status: portal.status.getState };
  };
  await core.ledger.commit([put('semester', aSemester())]);
  const app = await launch();
  await app.portal.connect(login, {
    ...(await app.portal.preview(login)),
    semesterId: SEMESTER_ID,
  });
  read.mockClear().mockResolvedValue(anImport(weekly('MA', 'PA')));

  const resumeAt = async (time) => {
    device.setTime(time);
    device.resume();
    await settle();
  };
  const marks = async (semesterId?) => (await storedTimetable(core, semesterId)).sessions.length;
  return { ...app, device, core, read, launch, resumeAt, marks };
}

test('without a link, nothing is asked of the server', async () => {
  const device = testDevice();
  const call = jest.fn();
  createPortal(createCore(device), { list: call, read: call }).start();
  device.resume();
  device.reconnect();
  await settle(7_200_000);
  expect(call).not.toHaveBeenCalled();
});

test('the cookie is kept in the keystore alone', async () => {
  const { device } = await linkedPhone();
  expect([...device.keystore.items.values()]).toEqual([login.cookie]);
  expect([...device.storage.items.values()].join()).not.toContain('secret');
});

test('opening the app refreshes at most hourly', async () => {
  const { read, resumeAt, quit, launch, device, marks } = await linkedPhone();
  await resumeAt('2027-01-26T10:59');
  expect(read).not.toHaveBeenCalled();

  quit();
  device.setTime('2027-01-26T11:00');
  await launch();
  await resumeAt('2027-01-26T11:30');
  expect(read.mock.calls).toEqual([['campus', login.cookie]]);
  expect(await marks()).toBe(2);
});

test.each([
  ['the connection returns', ({ device }) => device.reconnect()],
  ['some time has passed', () => settle(5000)],
])('an import that could not be made is tried again when %s', async (_, trigger) => {
  const phone = await linkedPhone();
  phone.read.mockRejectedValueOnce(new ApiError(null));
  await phone.portal.refresh();
  expect(phone.status()).toMatchObject({
    link: { status: 'linked' },
    obstacle: expect.stringMatching(/connection/),
  });

  await trigger(phone);
  await settle();
  expect([phone.status().obstacle, await phone.marks()]).toEqual([null, 2]);
});

test('an expired login is not sent again, and a new one imports at once', async () => {
  const { portal, read, status, resumeAt, marks } = await linkedPhone();
  read.mockRejectedValueOnce(new PortalError('portal_expired'));
  await portal.refresh();
  await resumeAt('2027-01-27T10:00');
  expect([status().link.status, read.mock.calls.length]).toEqual(['expired', 1]);

  await portal.renew('MoodleSession=new');
  await settle();
  expect(read).toHaveBeenLastCalledWith('campus', 'MoodleSession=new');
  expect([status().link.status, await marks()]).toEqual(['linked', 2]);
});

test('a changed format is an error that keeps the data, and is tried again an hour later', async () => {
  const { portal, read, status, resumeAt, marks } = await linkedPhone();
  read.mockRejectedValueOnce(new PortalError('portal_unreadable'));
  await portal.refresh();
  await settle(600_000);
  await resumeAt('2027-01-26T10:30');
  expect([status().link.status, await marks()]).toEqual(['error', 1]);

  await resumeAt('2027-01-26T11:00');
  expect([status().link.status, await marks()]).toEqual(['linked', 2]);
});

test.each([
  [true, 1],
  [false, 0],
])(
  'disconnecting with keepData %s drops the cookie and an import under way',
  async (keepData, left) => {
    const { portal, read, status, device, marks } = await linkedPhone();
    read.mockImplementationOnce(async () => {
      await portal.disconnect({ keepData });
      return anImport(weekly('MA', 'PPP'));
    });
    await portal.refresh();
    expect([status().link, device.keystore.items.size, await marks()]).toEqual([null, 0, left]);
  },
);

test('the link moves on to the next semester once its own has ended', async () => {
  const { core, read, resumeAt, marks } = await linkedPhone();
  const next = aSemester({ id: aSubject().id, startDate: '2027-05-03', endDate: '2027-07-25' });
  await core.ledger.commit([
    patch('semester', SEMESTER_ID, { isCurrent: false }),
    put('semester', next),
  ]);
  read.mockResolvedValue(
    anImport([...weekly('MA', 'PA'), ...weekly('MA', 'PPP', { from: '2027-05-03' })]),
  );

  await resumeAt('2027-04-25T10:00');
  expect([await marks(), await marks(next.id)]).toEqual([2, 0]);
  await resumeAt('2027-05-20T10:00');
  expect([await marks(), await marks(next.id)]).toEqual([2, 3]);
});
