import { describe, expect, test } from 'vitest';
import { z } from 'zod';
import { clientFor } from '@/dev/company/actors';
import { importFile } from '@/dev/company/files';
import { honestSubmission, uploadJpeg } from '@/dev/company/steps';
import { codeIn } from '@/dev/server/mail-catcher';
import { declaredRoutes } from '@/scripts/contract';
import { signInAssists } from '@/server/db/schema/accounts';
import { undoRecords } from '@/server/db/schema/undo';
import { forgetExpiredAccess } from '@/server/features/accounts/expiry';
import { accessApi } from '@/shared/api/access';
import { chainSetApi } from '@/shared/api/approval-chains';
import { approvalApi } from '@/shared/api/approvals';
import { authApi } from '@/shared/api/auth';
import { deviceApi } from '@/shared/api/devices';
import { employeeApi } from '@/shared/api/employees';
import { employmentApi } from '@/shared/api/employments';
import { messageApi } from '@/shared/api/messages';
import { officeApi } from '@/shared/api/offices';
import { payGroupApi } from '@/shared/api/pay-groups';
import { payslipApi } from '@/shared/api/payslips';
import { profileApi } from '@/shared/api/profile';
import { punchApi } from '@/shared/api/punches';
import { requestPreviewApi } from '@/shared/api/request-previews';
import { requestApi } from '@/shared/api/requests';
import { signInAssistApi } from '@/shared/api/sign-in-assists';
import { standInApi } from '@/shared/api/stand-ins';
import { teamApi } from '@/shared/api/team';
import { undoApi } from '@/shared/api/undo';
import { HOUR_MS } from '@/shared/calendar';
import { centavos } from '@/shared/contract/fields';
import { download } from '@/shared/contract/route';
import { refusalOf, serverForTests } from '@/test/support/api';
import { withoutChanceDigits } from '@/test/support/chance-digits';
import { setUpCompany } from '@/test/support/company';
import { faces } from '@/test/support/faces';

const server = serverForTests();
const routes = Object.entries(await declaredRoutes());

const OVERTIME = { type: 'ot', dateFrom: '2026-06-02', timeFrom: '17:00', timeTo: '19:00', reason: 'Stocktaking' };
const PLANTED = 'planted@example.test';

async function setUp(fields = {}) {
  const company = await setUpCompany(server);
  return {
    ...company,
    ana: await company.hire({ deviceLimit: 3, ...fields }),
    manager: await company.appoint({ role: 'branch_manager', reach: 'offices', within: [company.office.id] }),
    hrOfficer: await company.appoint({ role: 'hr_officer' }),
    payroll: await company.appoint({ role: 'payroll_officer', reach: 'payGroups', within: [company.payGroup.id] }),
  };
}

const verify = async (email, code, deviceId) =>
  clientFor(server, (await server.anonymous(authApi.verify, { email, code, deviceId, model: deviceId })).token);
const signInByMail = async (email, deviceId = email) => verify(email, await server.mailedCode(email), deviceId);
async function signInByCodeFrom(staff, { id }, deviceId = 'Her phone') {
  const { login, code } = await staff(authApi.issueCode, { id });
  return verify(login, code, deviceId);
}
const seesPay = (call) =>
  call(payslipApi.mine, {}).then(
    () => true,
    (error) => (error.code === 'unconfirmed_sign_in' ? false : Promise.reject(error)),
  );
const waitingFor = async (staff) => (await staff(signInAssistApi.waiting, {})).rows;
const confirmAll = async (staff) =>
  staff(signInAssistApi.confirm, { ids: (await waitingFor(staff)).map(({ id }) => id) });
const edit = async (staff, { id }, changes) =>
  staff(employeeApi.update, { ...(await staff(employeeApi.get, { id })), ...changes });
const importAddress = (staff, { employeeNo, firstName, lastName }, email) =>
  importFile(
    staff,
    'employees',
    `Employee No,First Name,Last Name,Email,Date Hired\n${employeeNo},${firstName},${lastName},${email},2020-01-01\n`,
  );
async function undoImport(staff) {
  const [{ id }] = await server.context.db.select().from(undoRecords);
  await staff(undoApi.undo, { id });
}

test('every employee route with an amount or a file needs a confirmed sign-in, or leaves them out by itself', () => {
  function showsPay({ output }) {
    let found = output === download;
    z.toJSONSchema(output, { unrepresentable: 'any', override: ({ zodSchema }) => (found ||= zodSchema === centavos) });
    return found;
  }
  const unflagged = routes.filter(([, route]) => route.scope !== 'admin' && !route.confirmedOnly && showsPay(route));
  expect(unflagged.map(([name]) => name)).toEqual([
    'mediaApi.read',
    'privacyApi.publicNotice',
    'requestPreviewApi.preview',
    'requestApi.mine',
    'requestApi.get',
    'requestApi.file',
    'requestApi.decide',
  ]);
});

describe('a code from a colleague', () => {
  test('clocks in at once, and shows no pay until someone who may see it confirms that phone', async () => {
    const bank = { payMethod: 'bpi', bankAccount: '1234509876' };
    const { ana, manager, payroll, office } = await setUp({ email: null, sss: '3412345678', face: faces.own });
    await ana.change(bank);
    const hers = await signInByCodeFrom(manager.asStaff, ana);
    const his = await signInByCodeFrom(manager.asStaff, ana, 'His phone');

    for (const [name, route] of routes.filter(([, route]) => route.scope === 'mobile' && route.confirmedOnly))
      expect(await refusalOf(hers(route, { id: ana.id, report: 'payslips' })), name).toMatchObject({
        code: 'unconfirmed_sign_in',
      });
    const { unconfirmed, sss } = await hers(profileApi.get, {});
    expect(sss).toBeNull();
    expect(await hers(requestPreviewApi.preview, OVERTIME)).toMatchObject({ refusal: null, pay: null });
    const readMessages = async () =>
      withoutChanceDigits(
        JSON.stringify([await hers(messageApi.list, {}), await hers(messageApi.collect, { after: 0 })]),
      );
    expect(await readMessages()).not.toMatch(/9876|bpi/i);
    expect((await refusalOf(hers(profileApi.update, { email: PLANTED }))).fields).toHaveProperty('email');
    const selfieUrl = await uploadJpeg(hers, await faces.own.selfie(), 'selfie');
    expect(await hers(punchApi.submit, honestSubmission(office, server.clock.now(), selfieUrl))).toMatchObject({
      status: 'accepted',
    });

    const mine = (await waitingFor(payroll.asStaff)).find(({ reference }) => reference === unconfirmed.reference);
    expect(mine).toMatchObject({ employeeId: ana.id, helperName: manager.name, devices: ['Her phone'] });
    await payroll.asStaff(signInAssistApi.confirm, { ids: [mine.id] });
    expect([await seesPay(hers), await seesPay(his)]).toEqual([true, false]);
    expect(await hers(profileApi.get, {})).toMatchObject({ unconfirmed: null, sss: '3412345678' });
    expect(await readMessages()).toMatch(/sign-in is confirmed.*9876/);

    const [other] = await waitingFor(payroll.asStaff);
    await payroll.asStaff(signInAssistApi.refuse, other);
    expect(await refusalOf(his(profileApi.get, {}))).toMatchObject({ status: 401 });
    expect(await waitingFor(payroll.asStaff)).toEqual([]);
    server.clock.advance(HOUR_MS);
    await forgetExpiredAccess.run(server.context);
    expect(await server.context.db.select().from(signInAssists)).toMatchObject([{ id: mine.id }]);
  });

  test('opens as much as its issuer may see anyway, and only for people in their reach', async () => {
    const { ana, hr, hrOfficer, manager, payroll, hire, appoint, office, payGroup } = await setUp({
      sss: '3412345678',
    });
    const byHrOfficer = await signInByCodeFrom(hrOfficer.asStaff, ana);
    expect(await byHrOfficer(profileApi.get, {})).toMatchObject({
      sss: '3412345678',
      unconfirmed: { hidesNumbers: false },
    });
    expect(await seesPay(await signInByCodeFrom(hr, ana))).toBe(true);
    const both = await appoint([
      { role: 'hr_officer' },
      { role: 'payroll_officer', reach: 'payGroups', within: [payGroup.id] },
    ]);
    expect(await seesPay(await signInByCodeFrom(both.asStaff, ana))).toBe(true);

    const cebu = await hr(officeApi.create, { ...office, name: 'Cebu' });
    const executives = await hr(payGroupApi.create, { ...payGroup, name: 'Executives' });
    const formerExecutive = await hire({ payGroupId: executives.id, officeIds: [cebu.id] });
    await formerExecutive.change({ payGroupId: payGroup.id, effectiveFrom: '2026-06-01' });
    expect(await seesPay(await signInByCodeFrom(both.asStaff, formerExecutive))).toBe(false);
    expect(await waitingFor(payroll.asStaff)).toEqual([]);
    const [{ id }] = await waitingFor(hr);
    const [device] = await hr(deviceApi.ofEmployee, { id: formerExecutive.id });
    for (const outOfReach of [
      () => payroll.asStaff(signInAssistApi.confirm, { ids: [id] }),
      () => payroll.asStaff(signInAssistApi.refuse, { id }),
      () => manager.asStaff(authApi.issueCode, { id: formerExecutive.id }),
      () => manager.asStaff(signInAssistApi.setEmail, { id: formerExecutive.id, email: PLANTED }),
      () => manager.asStaff(deviceApi.release, { id: device.id }),
    ])
      expect(await refusalOf(outOfReach())).toMatchObject({ status: 404 });
  });

  test('doesn’t let its issuer approve their own request as their approver', async () => {
    const { ana, hr, manager } = await setUp({ isApprover: true });
    await hr(chainSetApi.set, { employeeId: manager.id, tier1ApproverId: ana.id });
    const { id } = await manager.call(requestApi.file, OVERTIME);
    const asAna = await signInByCodeFrom(manager.asStaff, ana);
    expect(await refusalOf(asAna(requestApi.get, { id }))).toMatchObject({ status: 404 });
    expect(await refusalOf(asAna(requestApi.decide, { id, action: 'approve' }))).toMatchObject({ status: 404 });
    expect(await refusalOf(asAna(approvalApi.decide, { ids: [id], action: 'approve' }))).toMatchObject({ status: 403 });
    const own = await asAna(requestApi.file, OVERTIME);
    expect(await asAna(requestApi.decide, { id: own.id, action: 'cancel' })).toMatchObject({ status: 'cancelled' });
    await confirmAll(hr);
    expect(await asAna(requestApi.decide, { id, action: 'approve' })).toMatchObject({ status: 'approved' });
  });

  test('opens no approvals to an issuer who may see the approver’s pay, until a second person confirms it', async () => {
    const { ana, hr, hire, appoint, payroll, payGroup } = await setUp();
    const ofGroup = (role) => ({ role, reach: 'payGroups', within: [payGroup.id] });
    const helper = (await appoint(['hr_officer', 'payroll_officer'].map(ofGroup))).asStaff;
    const asAna = await signInByCodeFrom(helper, ana);
    expect([await seesPay(asAna), await waitingFor(hr)]).toEqual([true, []]);

    const executives = await hr(payGroupApi.create, { ...payGroup, name: 'Executives' });
    const executive = await hire({ firstName: 'Zed', payGroupId: executives.id, supervisorId: ana.id });
    const [waiting] = await waitingFor(payroll.asStaff);
    expect(waiting).toMatchObject({ employeeId: ana.id, opensApprovals: true });
    await ana.change({ isApprover: true });
    await hr(chainSetApi.set, { employeeId: executive.id, tier1ApproverId: ana.id });
    const { id } = await executive.call(requestApi.file, OVERTIME);
    for (const route of [approvalApi.queue, teamApi.today, standInApi.mine])
      expect((await refusalOf(asAna(route, {}))).message).toContain(waiting.reference);
    for (const route of [requestApi.get, requestApi.decide])
      expect(await refusalOf(asAna(route, { id, action: 'approve' }))).toMatchObject({ status: 404 });
    expect(JSON.stringify(await asAna(messageApi.list, {}))).not.toContain('Zed');
    expect(await refusalOf(helper(signInAssistApi.confirm, { ids: [waiting.id] }))).toMatchObject({ status: 404 });

    await confirmAll(payroll.asStaff);
    expect(await asAna(requestApi.decide, { id, action: 'approve' })).toMatchObject({ status: 'approved' });
    expect(await waitingFor(hr)).toEqual([]);
  });
});

describe('an address from a colleague', () => {
  const newcomer = { employeeNo: 'N1', firstName: 'Nina', lastName: 'Uy', hiredOn: '2020-01-01' };
  const WAYS = {
    'the employee form': ({ hrOfficer, ana }) => edit(hrOfficer.asStaff, ana, { email: PLANTED }),
    'the sign-in card': ({ manager, ana }) => manager.asStaff(signInAssistApi.setEmail, { id: ana.id, email: PLANTED }),
    'an import': ({ hrOfficer, ana }) => importAddress(hrOfficer.asStaff, ana, PLANTED),
    'a hire': ({ hrOfficer }) => hrOfficer.asStaff(employeeApi.create, { ...newcomer, email: PLANTED }),
    'an imported hire': ({ hrOfficer }) => importAddress(hrOfficer.asStaff, newcomer, PLANTED),
    async 'a move from someone else'({ hrOfficer, ana, hire }) {
      await edit(hrOfficer.asStaff, await hire({ email: PLANTED }), { email: null });
      await edit(hrOfficer.asStaff, ana, { email: PLANTED });
    },
    async 'a reactivation'({ hrOfficer, hr, hire }) {
      const { id } = await hire({ email: PLANTED });
      await hr(employeeApi.archive, { id, archived: true });
      await hrOfficer.asStaff(employeeApi.archive, { id, archived: false });
    },
    async 'an undo'({ hrOfficer, hire }) {
      await importAddress(hrOfficer.asStaff, await hire({ email: PLANTED }), 'ana@example.test');
      await undoImport(hrOfficer.asStaff);
    },
    async 'an owner’s undo of its correction'({ hrOfficer, hr, ana }) {
      await edit(hrOfficer.asStaff, ana, { email: PLANTED });
      await importAddress(hr, ana, ana.email);
      await undoImport(hr);
    },
  };

  test.each(Object.keys(WAYS))('by %s shows no pay until it is confirmed', async (way) => {
    const company = await setUp();
    await WAYS[way](company);
    const call = await signInByMail(PLANTED);
    expect(await seesPay(call)).toBe(false);
    expect(await waitingFor(company.hr)).toMatchObject([{ email: PLANTED, devices: [PLANTED] }]);
    await confirmAll(company.hr);
    expect(await seesPay(call)).toBe(true);
  });

  test('is mailed no bank account, and its sign-ins end when it is put right or refused', async () => {
    const { ana, manager, payroll } = await setUp();
    const setEmail = (email) => manager.asStaff(signInAssistApi.setEmail, { id: ana.id, email });
    expect(await seesPay(ana.call)).toBe(true);
    await setEmail(PLANTED);
    await ana.change({ payMethod: 'bpi', bankAccount: '1234509876' });
    expect((await server.inbox.take(PLANTED, 'bank account')).text).not.toMatch(/9876|BPI/);
    const stranger = await signInByMail(PLANTED);
    const [seen] = await waitingFor(payroll.asStaff);

    await setEmail('ana@example.test');
    expect(await refusalOf(stranger(profileApi.get, {}))).toMatchObject({ status: 401 });
    expect(await refusalOf(payroll.asStaff(signInAssistApi.confirm, { ids: [seen.id] }))).toMatchObject({
      status: 404,
    });
    await payroll.asStaff(signInAssistApi.refuse, (await waitingFor(payroll.asStaff))[0]);
    expect(await manager.asStaff(signInAssistApi.loginOf, { id: ana.id })).toMatchObject({
      email: null,
      waiting: false,
    });
    expect(await seesPay(ana.call)).toBe(true);
  });

  test('opens the admin area only once an owner confirms it, also after its holder has changed it', async () => {
    const { ana, hr, hrOfficer, payroll } = await setUp();
    await edit(hrOfficer.asStaff, ana, { email: PLANTED });
    await confirmAll(payroll.asStaff);
    const call = await signInByMail(PLANTED);
    const email = 'laundered@example.test';
    await call(profileApi.update, { email });
    await call(profileApi.confirmEmail, { code: codeIn(await server.inbox.take(email, 'Confirm')) });

    await hr(accessApi.setRoles, { id: ana.id, grants: [{ role: 'payroll_officer', reach: 'everyone' }] });
    const credentials = { email, code: await server.mailedCode(email) };
    expect((await refusalOf(server.anonymous(authApi.verifyAdmin, credentials))).message).toContain('an owner');
    expect(await call(profileApi.get, {})).toMatchObject({ opensAdminArea: false, awaitsOwner: true });
    expect(await waitingFor(payroll.asStaff)).toEqual([]);
    expect(await waitingFor(hr)).toMatchObject([{ email, helperName: hrOfficer.name, opensAdminArea: true }]);
    await confirmAll(hr);
    expect(await server.anonymous(authApi.verifyAdmin, credentials)).toMatchObject({ scope: 'admin' });
  });
});

test('only an owner changes how someone with a role signs in, or brings them back', async () => {
  const { ana, hr, admin, hrOfficer, payroll, appoint } = await setUp();
  const asHr = hrOfficer.asStaff;
  const leaver = await appoint({ role: 'accountant' });
  await leaver.change({ separatedOn: '2026-05-15', leavingReason: 'resigned' });
  const deactivated = await appoint({ role: 'accountant' });
  await hr(employeeApi.archive, { id: deactivated.id, archived: true });
  for (const attempt of [
    () => edit(asHr, payroll, { email: PLANTED }),
    () => edit(asHr, admin, { email: PLANTED }),
    () => edit(asHr, payroll, { employeeNo: 'X1' }),
    () => asHr(signInAssistApi.setEmail, { id: payroll.id, email: PLANTED }),
    () => importAddress(asHr, payroll, PLANTED),
    () => asHr(authApi.issueCode, { id: payroll.id }),
    () => asHr(employeeApi.archive, { id: deactivated.id, archived: false }),
    () => asHr(employeeApi.archive, { id: payroll.id, archived: true }),
    () => asHr(employeeApi.remove, { id: payroll.id }),
    () => asHr(employmentApi.rehire, { id: leaver.id, hiredOn: '2026-06-01' }),
    () => asHr(employmentApi.takeBackSeparation, { id: leaver.id }),
    () => edit(asHr, leaver, { separatedOn: '2026-12-31' }),
    () => payroll.call(profileApi.update, { email: PLANTED }),
  ])
    await expect(attempt(), String(attempt)).rejects.toThrow(/holds? a role/);
  await edit(asHr, ana, { role: 'admin' }).catch(() => {});
  expect(await hr(employeeApi.get, { id: ana.id })).toMatchObject({ role: 'employee' });
  await edit(asHr, payroll, { phone: '0917 555 0101' });
  await payroll.change({ email: 'pam@example.test' });
  expect(await waitingFor(hr)).toEqual([]);
});
