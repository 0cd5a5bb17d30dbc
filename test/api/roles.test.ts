import { beforeEach, describe, expect, test } from 'vitest';
import { actingAs, clientFor } from '@/dev/company/actors';
import { declaredRoutes } from '@/scripts/contract';
import { accessApi, apiKeyApi, roleApi } from '@/shared/api/access';
import { auditApi } from '@/shared/api/audit';
import { companyApi } from '@/shared/api/company';
import { employeeApi, separationApi } from '@/shared/api/employees';
import { employerApi } from '@/shared/api/employers';
import { messageApi } from '@/shared/api/messages';
import { officeApi } from '@/shared/api/offices';
import { payGroupApi } from '@/shared/api/pay-groups';
import { shiftApi } from '@/shared/api/shifts';
import { refusalOf, serverForTests } from '@/test/support/api';
import { setUpCompany } from '@/test/support/company';
import { carefulCaller } from '@/test/support/previews';
import { everyRow } from '@/test/support/rows';

const server = serverForTests();
let company, hr;
beforeEach(async () => {
  company = await setUpCompany(server);
  hr = company.hr;
});

const forEveryone = (role) => ({ role, reach: 'everyone' });
const atMakati = (role) => ({ role, reach: 'offices', within: [company.office.id] });
const give = ({ id }, ...grants) => hr(accessApi.setRoles, { id, grants });
const permissionsOf = async (call) => Object.keys((await call(accessApi.mine, {})).access).sort();
const latestEntry = async (search) => (await hr(auditApi.list, { search })).rows[0];

describe('giving roles', () => {
  test('holds at once in an open session, is told to the person, and is logged in words', async () => {
    const ana = await company.appoint({ role: 'accountant' });
    expect(await permissionsOf(ana.asStaff)).toEqual(['books']);
    await server.inbox.take(ana.email, 'role');

    await give(ana, atMakati('branch_manager'));
    expect(await permissionsOf(ana.asStaff)).toEqual(['roster', 'selfies', 'sign_in', 'time']);
    expect((await server.inbox.take(ana.email, 'role')).text).toContain('you are now Branch manager for Makati.');
    expect((await ana.call(messageApi.list, {})).rows[0].body).toContain('Branch manager for Makati');
    expect(await latestEntry('Change roles')).toMatchObject({
      subject: ana.name,
      changes: [{ field: 'Roles', before: 'Accountant for everyone', after: 'Branch manager for Makati' }],
    });
    expect((await hr(accessApi.staff, {})).rows).toMatchObject([
      { name: 'Helen Ramos', grants: [{ roleName: 'Owner' }] },
      { name: ana.name, active: true, grants: [{ roleName: 'Branch manager', withinNames: ['Makati'] }] },
    ]);
  });

  test('taking the last role ends their session for good', async () => {
    const ana = await company.appoint({ role: 'timekeeper' });
    await permissionsOf(ana.asStaff);
    await give(ana);
    await give(ana, forEveryone('timekeeper'));
    expect((await refusalOf(permissionsOf(ana.asStaff))).status).toBe(401);
  });

  test('refuses a role that can’t be held in that way, on its field, and keeps what was held', async () => {
    const ana = await company.appoint({ role: 'accountant' }, { department: 'Sales' });
    const unknown = crypto.randomUUID();
    for (const [field, ...grants] of [
      ['grants.0.reach', forEveryone('branch_manager')],
      ['grants.0.reach', atMakati('payroll_officer')],
      ['grants.0.reach', { role: 'accountant', reach: 'departments', within: ['Sales'] }],
      ['grants.0.reach', { role: 'owner', reach: 'payGroups', within: [company.payGroup.id] }],
      ['grants.0.reach', { ...atMakati('timekeeper'), reach: 'everyone' }],
      ['grants.1.role', forEveryone('timekeeper'), forEveryone('owner')],
      ['grants.1.role', atMakati('timekeeper'), atMakati('timekeeper')],
      ['grants.0.role', forEveryone(unknown)],
      ['grants.0.within', { role: 'timekeeper', reach: 'offices', within: [] }],
      ['grants.0.within', { role: 'timekeeper', reach: 'offices', within: [company.payGroup.id] }],
      ['grants.0.within', { role: 'timekeeper', reach: 'employers', within: ['Peña'] }],
      ['grants.0.within', { role: 'timekeeper', reach: 'departments', within: ['Sails'] }],
    ])
      expect(Object.keys((await refusalOf(give(ana, ...grants))).fields), JSON.stringify(grants)).toEqual([field]);
    expect(await permissionsOf(ana.asStaff)).toEqual(['books']);
  });

  test('needs someone who can sign in, and a leaver’s roles can still be taken away', async () => {
    const noMail = await company.hire({ email: null });
    const leaver = await company.appoint({ role: 'timekeeper' });
    await hr(separationApi.set, { id: leaver.id, separatedOn: '2026-05-15', leavingReason: 'resigned' });
    expect((await refusalOf(give(noMail, forEveryone('timekeeper')))).code).toBe('no_email');
    expect((await refusalOf(give(leaver, forEveryone('accountant')))).code).toBe('not_active');
    expect(await refusalOf(leaver.change({ email: null }))).toHaveProperty('fields.email');
    await give(leaver);
    expect((await hr(accessApi.staff, {})).total).toBe(1);
  });

  test('never overwrites a colleague’s change', async () => {
    const { id } = await company.appoint({ role: 'timekeeper' });
    const replaces = (await hr(accessApi.rolesOf, { id })).grants;
    await hr(accessApi.setRoles, { id, replaces, grants: [] });
    const late = hr(accessApi.setRoles, { id, replaces, grants: [...replaces, forEveryone('accountant')] });
    expect((await refusalOf(late)).code).toBe('edited_meanwhile');
  });

  test('an owner is the administrator of earlier releases, is asked about first, and the last one stays', async () => {
    const { admin } = company;
    expect((await refusalOf(give(admin, forEveryone('hr_officer')))).code).toBe('last_administrator');

    const ana = await company.appoint({ role: 'timekeeper' });
    const careful = await carefulCaller(server, admin.id);
    const { asked } = await careful.lastLook(accessApi.setRoles, { id: ana.id, grants: [forEveryone('owner')] });
    expect(asked).toEqual([expect.stringContaining(`signs in as ${ana.email}, would see everyone’s pay`)]);
    await give(ana, forEveryone('owner'));
    expect((await hr(employeeApi.get, { id: ana.id })).role).toBe('admin');

    await give(admin, forEveryone('accountant'));
    expect(await permissionsOf(actingAs(server, admin.id, 'admin'))).toEqual(['books']);
  });

  test('a program that makes and unmakes an owner through their record leaves no earlier role behind', async () => {
    const ana = await company.appoint({ role: 'payroll_officer' });
    await ana.change({ role: 'admin' });
    await ana.change({ role: 'employee' });
    expect((await hr(accessApi.rolesOf, { id: ana.id })).grants).toEqual([]);
  });

  test('what a role is held for can be archived, and not deleted', async () => {
    await hr(companyApi.update, { name: 'Tapat Foods' });
    for (const [reach, api, fields] of [
      ['offices', officeApi, company.office],
      ['payGroups', payGroupApi, company.payGroup],
      ['employers', employerApi, {}],
    ]) {
      const { id } = await hr(api.create, { ...fields, name: 'Cebu' });
      const holder = await company.appoint({ role: 'timekeeper', reach, within: [id] });
      expect((await refusalOf(hr(api.remove, { id }))).message).toContain('1 role is held for Cebu.');
      await hr(api.archive, { id, archived: true });
      expect((await hr(accessApi.rolesOf, { id: holder.id })).grants[0].withinNames).toEqual(['Cebu (archived)']);
      await give(holder);
      await hr(api.remove, { id });
    }
  });
});

describe('a role of the company’s own', () => {
  const planner = { name: 'Planner', permissions: ['roster'] };

  test('changes at once for its holders, but can’t gain pay while held for an office', async () => {
    const role = await hr(roleApi.create, planner);
    const ana = await company.appoint(atMakati(role.id));
    const changed = await hr(roleApi.update, { ...role, permissions: ['roster', 'time'] });
    expect(await permissionsOf(ana.asStaff)).toEqual(['roster', 'time']);
    expect((await latestEntry('Planner')).changes).toEqual([
      { field: 'Permissions', before: 'Make the roster', after: 'Make the roster, Keep attendance and punches' },
    ]);
    const { fields } = await refusalOf(hr(roleApi.update, { ...changed, permissions: ['roster', 'books'] }));
    expect(fields.permissions).toContain(ana.name);
  });

  test('can’t give roles, pass for a ready-made one, or go while it is held', async () => {
    expect(await refusalOf(hr(roleApi.create, { ...planner, permissions: ['access'] }))).toHaveProperty(
      'fields.permissions',
    );
    expect(await refusalOf(hr(roleApi.create, { ...planner, name: 'accountant' }))).toHaveProperty('fields.name');
    const { id } = await hr(roleApi.create, planner);
    const ana = await company.appoint({ role: id });
    expect((await refusalOf(hr(roleApi.remove, { id }))).message).toContain(`held by ${ana.name}`);
    expect((await refusalOf(hr(roleApi.archive, { id, archived: true }))).code).toBe('role_held');
    await give(ana);
    await hr(roleApi.archive, { id, archived: true });
    expect(await refusalOf(give(ana, forEveryone(id)))).toHaveProperty(['fields', 'grants.0.role']);
  });
});

describe('an API key', () => {
  async function makeKey(grant, maker = hr) {
    const key = await maker(apiKeyApi.create, { name: 'Nightly sync', grants: [grant] });
    return { ...key, call: clientFor(server, key.token) };
  }
  const listed = async () => (await hr(apiKeyApi.list, {})).rows[0];

  test('has its role and reach, outlasts a session, is stored only as a hash, and stops when revoked', async () => {
    const key = await makeKey(atMakati('timekeeper'));
    expect(await listed()).toMatchObject({ status: 'working', lastUsedAt: null, makerName: 'Helen Ramos' });
    server.clock.set('2026-09-01T10:00:00+08:00');
    expect((await key.call(accessApi.mine, {})).access.time.offices).toEqual([company.office.id]);
    expect((await refusalOf(key.call(auditApi.list, {}))).status).toBe(403);
    expect((await listed()).lastUsedAt).toMatch(/^2026-09-01T10:00/);
    expect(JSON.stringify(await everyRow(server.context.db))).not.toContain(key.token.slice(-64));

    await hr(apiKeyApi.revoke, { id: key.id });
    expect((await refusalOf(permissionsOf(key.call))).status).toBe(401);
    expect((await listed()).status).toBe('revoked');
  });

  test('is named in the audit log, also after it is revoked', async () => {
    const key = await makeKey(forEveryone('owner'));
    await key.call(shiftApi.create, { name: 'Late', start: '14:00', end: '23:00' });
    await hr(apiKeyApi.revoke, { id: key.id });
    expect(await latestEntry('Nightly shift')).toMatchObject({
      subject: 'Late',
      actor: 'API key “Nightly sync”, made by Helen Ramos',
    });
  });

  test('stops when its maker is no longer an active owner', async () => {
    const ana = await company.appoint({ role: 'owner' });
    const key = await makeKey(forEveryone('accountant'), ana.asStaff);
    const statusNow = () =>
      permissionsOf(key.call).then(
        () => 200,
        ({ status }) => status,
      );
    await hr(employeeApi.archive, { id: ana.id, archived: true });
    expect(await statusNow()).toBe(401);
    expect((await listed()).status).toBe('stopped');
    await hr(employeeApi.archive, { id: ana.id, archived: false });
    await give(ana, forEveryone('accountant'));
    expect(await statusNow()).toBe(401);
    await give(ana, forEveryone('owner'));
    expect(await statusNow()).toBe(200);
    await hr(separationApi.set, { id: ana.id, separatedOn: '2026-05-15', leavingReason: 'resigned' });
    expect(await statusNow()).toBe(401);
  });

  test('never does what needs a person, even with an owner’s role', async () => {
    const key = await makeKey(forEveryone('owner'));
    const routes = await declaredRoutes();
    const closed = Object.keys(routes).filter(
      (name) =>
        routes[name].scope !== 'public' &&
        /^(roleApi|apiKeyApi|authenticatorApi|authApi\.(?!signOut)|accessApi\.(?!mine)|runApprovalApi\.approve)/.test(
          name,
        ),
    );
    expect(closed).toEqual(expect.arrayContaining(['authApi.issueCode', 'authApi.openEmployeeSide']));
    for (const name of closed)
      expect((await refusalOf(key.call(routes[name], { id: company.admin.id }))).status, name).toBe(403);

    const ana = await hr(employeeApi.get, { id: (await company.hire()).id });
    await key.call(employeeApi.update, { ...ana, role: 'admin' }).catch(() => {});
    expect((await hr(accessApi.staff, {})).total).toBe(1);
  });
});
