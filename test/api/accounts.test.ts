import { and, eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { addFirstAdmin, clientFor } from '@/dev/company/actors';
import { codeIn } from '@/dev/server/mail-catcher';
import { oneTimeCodes, sessions } from '@/server/db/schema/accounts';
import { auditEntries } from '@/server/db/schema/audit';
import { appointAdministrator, issueCodeFromCommandLine } from '@/server/features/accounts/operator';
import { authApi } from '@/shared/api/auth';
import { deviceApi } from '@/shared/api/devices';
import { employeeApi } from '@/shared/api/employees';
import { officeApi } from '@/shared/api/offices';
import { payslipApi } from '@/shared/api/payslips';
import { profileApi } from '@/shared/api/profile';
import { punchApi } from '@/shared/api/punches';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/shared/calendar';
import { refusalOf, serverForTests } from '@/test/support/api';
import { setUpCompany } from '@/test/support/company';

const server = serverForTests();

const verify = (email, code, deviceId = 'first') => server.anonymous(authApi.verify, { email, code, deviceId });
const signIn = async (email, deviceId = 'first') =>
  clientFor(server, (await verify(email, await server.mailedCode(email), deviceId)).token);
const otherThan = (code) => (code === '000000' ? '111111' : '000000');

async function companyOfOne(fields = {}) {
  const company = await setUpCompany(server);
  return { ...company, ana: await company.hire(fields) };
}

describe('codes', () => {
  test('a mailed code gives a 64-hex mobile token once, and neither is stored as it is', async () => {
    const { ana } = await companyOfOne();
    const code = await server.mailedCode(ana.email);
    expect((await server.context.db.select().from(oneTimeCodes))[0].codeHash).toMatch(/^[0-9a-f]{64}$/);
    const session = await verify(ana.email.toUpperCase(), code);
    expect(session).toMatchObject({
      scope: 'mobile',
      employeeId: ana.id,
      token: expect.stringMatching(/^[0-9a-f]{64}$/),
    });
    expect(JSON.stringify(await server.context.db.select().from(sessions))).not.toContain(session.token);
    expect((await refusalOf(verify(ana.email, code))).fields).toHaveProperty('code');
  });

  test('known and unknown addresses get the same answers', async () => {
    const { ana } = await companyOfOne();
    const wrong = otherThan(await server.mailedCode(ana.email));
    expect(await server.anonymous(authApi.requestCode, { email: 'nobody@example.test' })).toEqual({});
    expect(await refusalOf(verify('nobody@example.test', wrong))).toEqual(await refusalOf(verify(ana.email, wrong)));
  });

  test.each([
    [4, 'fulfilled'],
    [5, 'rejected'],
  ])('after %i wrong tries at once, the right code is %s', async (tries, status) => {
    const { ana } = await companyOfOne();
    const code = await server.mailedCode(ana.email);
    await Promise.all(Array.from({ length: tries }, () => refusalOf(verify(ana.email, otherThan(code)))));
    expect(await Promise.allSettled([verify(ana.email, code)])).toMatchObject([{ status }]);
  });

  test('a code lasts ten minutes', async () => {
    const { ana } = await companyOfOne();
    const code = await server.mailedCode(ana.email);
    server.clock.advance(10 * MINUTE_MS);
    expect(await refusalOf(verify(ana.email, code))).toMatchObject({ status: 422 });
  });

  test('HR issues a code to someone with no address, but never to an administrator', async () => {
    const { ana, hr, admin } = await companyOfOne({ email: null });
    const { code, login } = await hr(authApi.issueCode, { id: ana.id });
    expect(login).toBe('E1');
    expect(await verify(login, code)).toMatchObject({ employeeId: ana.id });
    expect(await refusalOf(hr(authApi.issueCode, { id: admin.id }))).toMatchObject({ status: 403 });
  });

  test('HR gets no code for someone deactivated, since it would not work', async () => {
    const { ana, hr } = await companyOfOne();
    await hr(employeeApi.archive, { id: ana.id, archived: true });
    expect(await refusalOf(hr(authApi.issueCode, { id: ana.id }))).toMatchObject({ status: 409, code: 'deactivated' });
  });

  test('a new address becomes the login only when its code is entered', async () => {
    const { ana } = await companyOfOne();
    await ana.call(profileApi.update, { email: 'new@example.test' });
    expect((await ana.call(profileApi.get, {})).email).toBe(ana.email);
    await ana.call(profileApi.confirmEmail, { code: codeIn(await server.inbox.take('new@example.test')) });
    expect((await ana.call(profileApi.get, {})).email).toBe('new@example.test');
  });
});

describe('devices', () => {
  test('a second phone gets 409 until HR releases the first, which is signed out at once', async () => {
    const { ana, hr } = await companyOfOne();
    const first = await signIn(ana.email);
    const code = await server.mailedCode(ana.email);
    expect(await refusalOf(verify(ana.email, code, 'second'))).toMatchObject({ status: 409, code: 'device_limit' });

    await server.anonymous(authApi.askForRelease, { email: ana.email, code });
    const [device] = await hr(deviceApi.ofEmployee, { id: ana.id });
    expect(device.releaseAskedAt).not.toBeNull();
    await hr(deviceApi.release, { id: device.id });
    expect(await refusalOf(first(profileApi.get, {}))).toMatchObject({ status: 401 });
    expect(await verify(ana.email, code, 'second')).toMatchObject({ scope: 'mobile' });
  });

  test('a request for a release ends once a higher limit has let the second phone in', async () => {
    const { ana, hr } = await companyOfOne();
    await signIn(ana.email);
    const code = await server.mailedCode(ana.email);
    await server.anonymous(authApi.askForRelease, { email: ana.email, code });
    await ana.change({ deviceLimit: 2 });
    await verify(ana.email, code, 'second');
    expect(await hr(deviceApi.ofEmployee, { id: ana.id })).toMatchObject([
      { releaseAskedAt: null },
      { releaseAskedAt: null },
    ]);
  });

  test('two phones racing for one place get one', async () => {
    const { ana } = await companyOfOne();
    const codes = [await server.mailedCode(ana.email), await server.mailedCode(ana.email)];
    const results = await Promise.allSettled(codes.map((code, index) => verify(ana.email, code, `phone ${index}`)));
    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  test('an employee removes their own device once in 30 days', async () => {
    const { ana } = await companyOfOne();
    const removeOwn = async (call) => call(deviceApi.remove, { id: (await call(deviceApi.mine, {}))[0].id });
    await removeOwn(await signIn(ana.email));
    const second = await signIn(ana.email, 'second');
    server.clock.advance(29 * DAY_MS);
    expect(await refusalOf(removeOwn(second))).toMatchObject({ code: 'removed_recently' });
    server.clock.advance(2 * DAY_MS);
    expect(await removeOwn(second)).toEqual({});
  });
});

describe('sessions', () => {
  test('Acceptance 11: a mobile token gets 403 on creating an employee, an administrator’s too', async () => {
    const { ana, admin } = await companyOfOne();
    for (const { email } of [ana, admin]) {
      const mobile = await signIn(email);
      expect(
        await refusalOf(
          mobile(employeeApi.create, { employeeNo: 'X', firstName: 'A', lastName: 'B', hiredOn: '2026-01-01' }),
        ),
      ).toMatchObject({ status: 403 });
    }
  });

  test('a mobile token can’t move an administrator’s codes to another mailbox', async () => {
    const { ana } = await companyOfOne();
    const move = () => ana.call(profileApi.update, { email: 'other@example.test' });
    await move();
    const code = codeIn(await server.inbox.take('other@example.test', 'Confirm'));
    await ana.change({ role: 'admin' });
    expect((await refusalOf(ana.call(profileApi.confirmEmail, { code }))).fields.code).toContain('admin area');
    expect((await refusalOf(move())).fields.email).toContain('admin area');
    await ana.call(profileApi.update, { email: ana.email, phone: '0917 555 0101' });
    expect(await ana.call(profileApi.get, {})).toMatchObject({ email: ana.email, phone: '0917 555 0101' });
  });

  test('the server’s commands are logged, and appoint nobody who has left', async () => {
    const { ana, admin, hr } = await companyOfOne({ separatedOn: '2026-05-15' });
    await expect(appointAdministrator(server.context, ana)).rejects.toHaveProperty('fields.email');
    expect(await hr(employeeApi.get, { id: ana.id })).toMatchObject({ role: 'employee' });
    const logged = (action) =>
      server.context.db.$count(
        auditEntries,
        and(eq(auditEntries.action, action), eq(auditEntries.employeeId, admin.id)),
      );
    const codesBefore = await logged('Issue a sign-in code on the server');
    const code = await issueCodeFromCommandLine(server.context, admin.email);
    expect(await server.anonymous(authApi.verifyAdmin, { email: admin.email, code })).toMatchObject({ scope: 'admin' });
    expect(await logged('Issue a sign-in code on the server')).toBe(codesBefore + 1);
    expect(await logged('Appoint administrator on the server')).toBe(1);
  });

  test('admin scope is for administrators only, can’t clock in, and lasts 12 hours', async () => {
    const { ana, admin } = await companyOfOne();
    const open = async ({ email }) =>
      server.anonymous(authApi.verifyAdmin, { email, code: await server.mailedCode(email) });
    expect(await refusalOf(open(ana))).toMatchObject({ status: 403 });
    const call = clientFor(server, (await open(admin)).token);
    expect(await refusalOf(call(punchApi.timeClock, {}))).toMatchObject({ status: 403 });
    server.clock.advance(11 * HOUR_MS);
    expect((await call(officeApi.list, {})).total).toBe(1);
    server.clock.advance(HOUR_MS);
    expect(await refusalOf(call(officeApi.list, {}))).toMatchObject({ status: 401 });
  });

  test('a mobile session slides for 30 days', async () => {
    const { ana } = await companyOfOne();
    const call = await signIn(ana.email);
    for (const days of [29, 29]) {
      server.clock.advance(days * DAY_MS);
      expect((await call(profileApi.get, {})).id).toBe(ana.id);
    }
    server.clock.advance(30 * DAY_MS);
    expect(await refusalOf(call(profileApi.get, {}))).toMatchObject({ status: 401 });
  });

  test('a leaver reads payslips and nothing else, until deactivated', async () => {
    const { ana, hr } = await companyOfOne({ separatedOn: '2026-05-15' });
    expect(await ana.call(payslipApi.mine, {})).toEqual({ rows: [], total: 0 });
    expect(await refusalOf(ana.call(punchApi.timeClock, {}))).toMatchObject({ status: 403 });
    await hr(employeeApi.archive, { id: ana.id, archived: true });
    expect(await refusalOf(ana.call(payslipApi.mine, {}))).toMatchObject({ status: 401 });
  });

  test('the last administrator can’t be demoted, deactivated or deleted', async () => {
    const { id, call: hr } = await addFirstAdmin(server);
    const record = await hr(employeeApi.get, { id });
    for (const attempt of [
      () => hr(employeeApi.update, { ...record, role: 'employee' }),
      () => hr(employeeApi.archive, { id, archived: true }),
      () => hr(employeeApi.remove, { id }),
    ]) {
      expect(await refusalOf(attempt())).toMatchObject({ code: 'last_administrator' });
    }
  });
});
