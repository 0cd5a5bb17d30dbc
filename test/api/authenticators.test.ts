import { expect, test } from 'vitest';
import { clientFor, sessionOf } from '@/dev/company/actors';
import { auditEntries } from '@/server/db/schema/audit';
import { issueCodeFromCommandLine, resetAuthenticatorFromCommandLine } from '@/server/features/accounts/operator';
import { accessApi } from '@/shared/api/access';
import { authApi } from '@/shared/api/auth';
import { authenticatorApi } from '@/shared/api/authenticators';
import { profileApi } from '@/shared/api/profile';
import { MINUTE_MS } from '@/shared/calendar';
import { refusalOf, serverForTests } from '@/test/support/api';
import { appCodeAt } from '@/test/support/authenticator';
import { setUpCompany } from '@/test/support/company';
import { everyRow } from '@/test/support/rows';

const server = serverForTests();

const STEP_MS = 30_000;
const messageOf = async (call) => (await refusalOf(call)).fields.authenticatorCode;

function appWith(secret) {
  const codeAfter = (steps) => appCodeAt(secret, +server.clock.now() + steps * STEP_MS);
  return {
    codeAfter,
    /** Moves to the start of the next step, and gives its code. */
    next() {
      server.clock.advance(STEP_MS - (+server.clock.now() % STEP_MS));
      return codeAfter(0);
    },
    wrong: () => ['000000', '111111'].find((code) => ![-1, 0, 1, 2].map(codeAfter).includes(code)),
  };
}

async function setUpApp(call) {
  const offer = await call(authenticatorApi.begin, {});
  const app = appWith(offer.secret);
  return { ...offer, ...app, ...(await call(authenticatorApi.confirm, { authenticatorCode: app.next() })) };
}

/** Gets past the first step, and gives the second. */
async function firstStep({ email }) {
  const code = await issueCodeFromCommandLine(server.context, email);
  return (authenticatorCode = undefined) => server.anonymous(authApi.verifyAdmin, { email, code, authenticatorCode });
}

test('the stand-in app gives the RFC’s own example', () => {
  expect(appCodeAt('GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ', 1111111109_000)).toBe('081804');
});

test('an app counts once a code confirms it, ends other sessions, and leaves no secret readable', async () => {
  const { hr, admin } = await setUpCompany(server);
  const abandoned = appWith((await hr(authenticatorApi.begin, {})).secret);
  expect(await messageOf(hr(authenticatorApi.confirm, { authenticatorCode: abandoned.wrong() }))).toContain('wrong');
  const other = clientFor(server, (await (await firstStep(admin))()).token);

  const { secret, uri, recoveryCodes } = await setUpApp(hr);
  expect(uri).toMatch(new RegExp(`^otpauth://totp/Tapat:hr%40example.test\\?.*secret=${secret}`));
  expect(await hr(authenticatorApi.mine, {})).toMatchObject({ recoveryCodesLeft: 10, required: false });
  expect(await refusalOf(other(accessApi.mine, {}))).toMatchObject({ status: 401 });
  await server.inbox.take(admin.email, 'authenticator app was set up');

  const { db } = server.context;
  const cells = Object.values(await everyRow(db))
    .flat()
    .flatMap(Object.values);
  const stored = cells.map(String).join() + JSON.stringify(await db.select().from(auditEntries));
  expect([secret, ...recoveryCodes].filter((text) => stored.includes(text.replaceAll('-', '')))).toEqual([]);
});

test('the admin area takes each code of the app once, from a clock that is a step off too', async () => {
  const { hr, admin } = await setUpCompany(server);
  const app = await setUpApp(hr);
  const credentials = { email: admin.email, code: await server.mailedCode(admin.email) };
  expect(await server.anonymous(authApi.checkCode, credentials)).toMatchObject({ needsAuthenticatorCode: true });
  expect(await server.anonymous(authApi.verify, { ...credentials, deviceId: 'phone' })).toMatchObject({
    scope: 'mobile',
  });

  const signIns = [await firstStep(admin), await firstStep(admin)];
  expect(await messageOf(signIns[0]())).toContain('Enter the code');
  const code = app.next();
  expect(await messageOf(signIns[0](app.codeAfter(-3)))).toContain('wrong');
  const results = await Promise.allSettled(signIns.map((signIn) => signIn(`${code.slice(0, 3)} ${code.slice(3)}`)));
  expect(results.map(({ value, reason }) => value?.scope ?? reason.message).sort()).toEqual([
    expect.stringContaining('has been used'),
    'admin',
  ]);
  expect(await (await firstStep(admin))(app.codeAfter(1))).toMatchObject({ scope: 'admin' });
});

test('wrong codes pause the app for longer and longer, but never the recovery codes', async () => {
  const { hr, admin } = await setUpCompany(server);
  const app = await setUpApp(hr);
  let signIn = await firstStep(admin);
  const refusals = await Promise.all(Array.from({ length: 7 }, () => refusalOf(signIn(app.wrong()))));
  expect(refusals.map(({ status }) => status).sort()).toEqual([422, 422, 422, 422, 422, 429, 429]);
  expect(await refusalOf(hr(authenticatorApi.turnOff, { authenticatorCode: app.next() }))).toMatchObject({
    status: 429,
  });

  server.clock.advance(15 * MINUTE_MS);
  signIn = await firstStep(admin);
  expect(await messageOf(signIn(app.wrong()))).toContain('is wrong');
  server.clock.advance(16 * MINUTE_MS);
  signIn = await firstStep(admin);
  expect(await messageOf(signIn(app.next()))).toMatch(/Wait 1\d min, or use a recovery code/);

  const [recoveryCode] = app.recoveryCodes;
  expect(await signIn(` ${recoveryCode.toUpperCase()}`)).toMatchObject({ scope: 'admin' });
  signIn = await firstStep(admin);
  expect(await messageOf(signIn(recoveryCode))).toContain('has been used');
  expect(await signIn(app.next())).toMatchObject({ scope: 'admin' });
});

test('moving the app, renewing its recovery codes and turning it off each need a code', async () => {
  const { hr, admin } = await setUpCompany(server);
  const old = await setUpApp(hr);
  for (const route of [authenticatorApi.begin, authenticatorApi.renewRecoveryCodes, authenticatorApi.turnOff])
    for (const authenticatorCode of [undefined, old.wrong()])
      expect(await refusalOf(hr(route, { authenticatorCode }))).toMatchObject({ status: 422 });

  const { recoveryCodes } = await hr(authenticatorApi.renewRecoveryCodes, { authenticatorCode: old.next() });
  expect(await messageOf(hr(authenticatorApi.begin, { authenticatorCode: old.recoveryCodes[0] }))).toContain('wrong');
  const moved = appWith((await hr(authenticatorApi.begin, { authenticatorCode: recoveryCodes[0] })).secret);
  expect(await (await firstStep(admin))(old.next())).toMatchObject({ scope: 'admin' });
  await hr(authenticatorApi.confirm, { authenticatorCode: moved.codeAfter(0) });
  expect(await messageOf(hr(authenticatorApi.turnOff, { authenticatorCode: old.next() }))).toContain('wrong');

  await hr(authenticatorApi.turnOff, { authenticatorCode: moved.next() });
  expect(await (await firstStep(admin))()).toMatchObject({ scope: 'admin', mustSetUpAuthenticator: false });
});

test('once an owner requires it, staff can only set it up, and an owner resets a lost one', async () => {
  const { hr, admin, appoint } = await setUpCompany(server);
  const tess = await appoint({ role: 'timekeeper' });
  await tess.asStaff(accessApi.mine, {});
  const require = () => hr(authenticatorApi.require, { required: true });
  expect(await refusalOf(require())).toMatchObject({ code: 'no_authenticator' });
  const app = await setUpApp(hr);
  await require();
  expect(await refusalOf(hr(authenticatorApi.turnOff, { authenticatorCode: app.next() }))).toMatchObject({
    status: 409,
  });

  expect(await refusalOf(tess.asStaff(accessApi.mine, {}))).toMatchObject({ code: 'authenticator_required' });
  expect(await tess.call(profileApi.get, {})).toMatchObject({ opensAdminArea: true });
  await setUpApp(tess.asStaff);
  expect(await tess.asStaff(accessApi.mine, {})).toHaveProperty('access.time');
  expect(await hr(authenticatorApi.ofStaff, {})).toMatchObject([
    { id: tess.id, setUpAt: expect.any(String) },
    { id: admin.id },
  ]);

  expect(await refusalOf(hr(authenticatorApi.reset, { id: admin.id }))).toMatchObject({ status: 403 });
  await hr(authenticatorApi.reset, { id: tess.id });
  expect(await refusalOf(tess.asStaff(accessApi.mine, {}))).toMatchObject({ status: 401 });
  expect(await (await firstStep(tess))()).toMatchObject({ mustSetUpAuthenticator: true });
});

test('a command on the server lets a locked-out owner in, and is logged', async () => {
  const { hr, admin } = await setUpCompany(server);
  await setUpApp(hr);
  const lostPhone = clientFor(server, (await sessionOf(server, admin.id, 'admin')).token);
  await resetAuthenticatorFromCommandLine(server.context, admin.email);
  await expect(resetAuthenticatorFromCommandLine(server.context, admin.email)).rejects.toThrow('has no authenticator');
  expect(await refusalOf(lostPhone(accessApi.mine, {}))).toMatchObject({ status: 401 });
  expect(await (await firstStep(admin))()).toMatchObject({ scope: 'admin' });
  const logged = await server.context.db.select().from(auditEntries);
  expect(logged.filter(({ action }) => action.startsWith('Reset'))).toMatchObject([{ employeeId: admin.id }]);
});
