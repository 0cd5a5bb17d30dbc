import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { clientFor } from '@/dev/company/actors';
import { honestSubmission, uploadJpeg } from '@/dev/company/steps';
import { punches } from '@/server/db/schema/punches';
import { remoteArrangements } from '@/server/db/schema/remote-work';
import { issueCodeFromCommandLine } from '@/server/features/accounts/operator';
import { authApi } from '@/shared/api/auth';
import { deviceApi } from '@/shared/api/devices';
import { officeApi } from '@/shared/api/offices';
import { profileApi } from '@/shared/api/profile';
import { punchApi } from '@/shared/api/punches';
import { refusalOf, serverForTests } from '@/test/support/api';
import { setUpCompany } from '@/test/support/company';
import { faces } from '@/test/support/faces';

const server = serverForTests();

const LIMIT_REACHED = { status: 409, code: 'device_limit' };

async function setUp(allowsBrowser, fields = {}) {
  const { hr, hire, office } = await setUpCompany(server, { office: { allowsBrowser } });
  const ana = await hire(fields);
  async function signIn(deviceId, identity = {}) {
    const code = await issueCodeFromCommandLine(server.context, ana.email);
    const browser = deviceId.includes('browser');
    const { token } = await server.anonymous(authApi.verify, {
      email: ana.email,
      code,
      deviceId,
      browser,
      ...identity,
    });
    return clientFor(server, token);
  }
  const listed = () => hr(deviceApi.ofEmployee, { id: ana.id });
  return {
    hr,
    ana,
    signIn,
    find: async (name) => (await listed()).find(({ deviceId }) => deviceId === name),
    counted: async () => Object.fromEntries((await listed()).map((each) => [each.deviceId, !each.outsideLimit])),
    changeOffice: () => hr(officeApi.update, { ...office, allowsBrowser: !allowsBrowser }),
    async punch(call) {
      const selfieUrl = await uploadJpeg(call, await faces.own.selfie(), 'selfie');
      return call(punchApi.submit, honestSubmission(office, server.clock.now(), selfieUrl));
    },
  };
}

test.each([
  ['browser', 'phone'],
  ['phone', 'browser'],
])('where browsers can’t punch, a %s and then a %s both sign in, and a second phone doesn’t', async (...order) => {
  const { signIn, counted } = await setUp(false);
  const clients = [await signIn(order[0]), await signIn(order[1])];
  for (const call of clients) await call(profileApi.get, {});
  expect(await refusalOf(signIn('second phone'))).toMatchObject(LIMIT_REACHED);
  expect(await counted()).toEqual({ phone: true, browser: false });
});

test('only the newest browser stays outside the limit, and removing it doesn’t use up the month’s removal', async () => {
  const { signIn, counted, find } = await setUp(false);
  const phone = await signIn('phone');
  const first = await signIn('browser');
  await signIn('second browser');
  expect((await refusalOf(first(profileApi.get, {}))).status).toBe(401);
  expect(await counted()).toEqual({ phone: true, 'second browser': false });
  for (const name of ['second browser', 'phone']) await phone(deviceApi.remove, { id: (await find(name)).id });
  expect(await counted()).toEqual({});
});

test('a browser outside the limit never punches until it takes a place', async () => {
  const { hr, signIn, counted, find, changeOffice, punch } = await setUp(false, { face: faces.own });
  await signIn('phone');
  const browser = await signIn('browser');
  expect(await punch(browser)).toMatchObject({ status: 'rejected', rejectReason: 'browser_not_allowed' });

  await changeOffice();
  expect((await browser(punchApi.timeClock, {})).waitsForPlace).toBe(true);
  expect(await refusalOf(punch(browser))).toMatchObject(LIMIT_REACHED);
  expect(await server.context.db.$count(punches)).toBe(1);

  await browser(deviceApi.askForRelease, {});
  const phone = await find('phone');
  expect(phone.releaseAskedAt).not.toBeNull();
  await hr(deviceApi.release, { id: phone.id });
  expect((await browser(punchApi.timeClock, {})).waitsForPlace).toBeUndefined();
  expect((await punch(browser)).status).toBe('accepted');
  expect(await counted()).toEqual({ browser: true });
  expect(await refusalOf(signIn('phone'))).toMatchObject(LIMIT_REACHED);
});

test('a browser that has a place steps outside the limit for the app, once browsers can’t punch', async () => {
  const { signIn, counted, changeOffice } = await setUp(true);
  const browser = await signIn('browser');
  await changeOffice();
  await signIn('phone');
  await browser(profileApi.get, {});
  expect(await counted()).toEqual({ phone: true, browser: false });
});

test.each([
  ['phone', {}],
  ['browser on the home screen', { installed: true }],
])(
  'where browsers punch, one that never has gives its place to a %s, and to no other browser',
  async (app, identity) => {
    const { signIn, counted } = await setUp(true);
    await signIn('browser');
    expect(await refusalOf(signIn('second browser'))).toMatchObject(LIMIT_REACHED);
    await signIn(app, identity);
    expect(await counted()).toEqual({ [app]: true });
    expect(await refusalOf(signIn('browser'))).toMatchObject(LIMIT_REACHED);
  },
);

test('a browser counts for someone who may use it away from the office', async () => {
  const { ana, signIn, counted } = await setUp(false);
  await server.context.db
    .insert(remoteArrangements)
    .values({ employeeId: ana.id, place: 'anywhere', weekdays: [], dateFrom: '2026-06-01', allowsBrowser: true });
  await signIn('browser');
  expect(await counted()).toEqual({ browser: true });
});

test('the server sets a browser’s device cookie again, and echoes nothing else', async () => {
  const answerTo = async (cookie) =>
    (await fetch(server.url + authApi.verify.path, { method: 'POST', headers: { cookie } })).headers.get('set-cookie');
  const id = randomUUID();
  expect(await answerTo(`theme=dark; tapat-device=${id}`)).toBe(
    `tapat-device=${id}; Max-Age=34560000; Path=/; SameSite=Lax`,
  );
  expect(await answerTo(`tapat-device=${id}, Domain=example.test`)).toBeNull();
});
