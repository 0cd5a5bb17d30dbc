import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { uploadJpeg } from '@/dev/company/steps';
import { declaredRoutes } from '@/scripts/contract';
import { everyRow } from '@/test/support/rows';
import { NUMBERS } from '@/test/support/whole-company';
import { CALLERS, only, SIGNED_OUT } from './access';
import { handlers, openSandbox } from './sandbox';

const routes = await declaredRoutes();
let sandbox, table;

beforeAll(async () => {
  sandbox = await openSandbox();
  ({ table } = sandbox);
});
afterEach(async () => void (await sandbox.undo()));
afterAll(() => sandbox.close());

const idOf = (url) => url.split('/').pop();

/** What tells that a reply holds something of the owner's. Even their approver may not see the second list. */
function marksOfOwner() {
  const { owner, request, punch, rejected, device, payslip, loan, unusedPhotos } = sandbox.world;
  return [
    [owner.id, owner.lastName, request.id, request.reason, punch.id, rejected.id],
    [...Object.values(NUMBERS), owner.email, device.id, payslip.id, loan.id, idOf(unusedPhotos.selfie)],
  ];
}

async function rowsOfOwner() {
  const rows = Object.values(await everyRow(sandbox.context.db)).flat();
  return JSON.stringify(rows.filter((row) => Object.values(row).includes(sandbox.world.owner.id)));
}

async function tryAsEveryCaller(name, { admitted, privy, refusals }, input = {}, file = undefined) {
  const route = routes[name];
  const [forApprover, forOwner] = marksOfOwner();
  const watchRows = route.method !== 'GET' && route.scope !== 'admin';
  const before = watchRows && (await rowsOfOwner());
  for (const caller of CALLERS) {
    const { status, reply } = await sandbox.send(caller, route, input, file);
    const text = reply.bytes ? String(Buffer.from(reply.bytes)) : JSON.stringify(reply);
    const expected = admitted.includes(caller) ? [200] : SIGNED_OUT.includes(caller) ? [401] : refusals;
    expect(expected, `${caller} got ${text.slice(0, 200)}`).toContain(status);

    const hidden = !privy.includes(caller) ? [...forApprover, ...forOwner] : caller === 'approver' ? forOwner : [];
    const sent = JSON.stringify(input);
    expect(
      hidden.filter((mark) => text.includes(mark) && !sent.includes(mark)),
      `What ${caller} saw`,
    ).toEqual([]);
    if (watchRows && status === 200 && !privy.includes(caller))
      expect((await rowsOfOwner()) === before, `${caller} left the owner’s records alone`).toBe(true);
    if (route.method !== 'GET' && ![401, 403].includes(status)) await sandbox.undo();
  }
}

test('each declared route is served once and has one line in the tables, and there is no other', () => {
  const addressOf = ({ method, path }) => `${method} ${path.replace(/:\w+/g, ':')}`;
  expect(handlers.map(({ route }) => addressOf(route)).sort()).toEqual(
    [...new Set(Object.values(routes).map(addressOf))].sort(),
  );
  expect(Object.keys(table).sort()).toEqual(Object.keys(routes).sort());
});

test.each(Object.keys(routes))('%s admits only its callers, and shows each only what they may see', (name) => {
  expect(table[name], 'Add its line to employee-routes.ts or admin-routes.ts').toBeDefined();
  return tryAsEveryCaller(name, ...table[name]);
});

test('an approver sees no photo but the request’s', async () => {
  for (const purpose of ['selfie', 'reference', 'attachment'])
    await tryAsEveryCaller('mediaApi.read', only('owner', 'admin'), { id: idOf(sandbox.world.unusedPhotos[purpose]) });
});

test('only its owner cancels a request', () =>
  tryAsEveryCaller('requestApi.decide', only('owner'), { id: sandbox.world.request.id, action: 'cancel' }));

test('no employee reads a draft payslip', async () => {
  const { owner, draft } = sandbox.world;
  const { reply } = await sandbox.send('admin', routes['payslipApi.list'], {
    payPeriodId: draft.id,
    employeeId: owner.id,
  });
  await tryAsEveryCaller('payslipApi.myPayslip', only(), { id: reply.rows[0].id });
});

test('an employee’s code doesn’t open the admin area, and nobody’s code opens another’s account', async () => {
  const { owner, admin, codes } = sandbox.world;
  expect(
    await sandbox.send('nobody', routes['authApi.verifyAdmin'], { email: owner.email, code: codes.owner }),
  ).toMatchObject({ status: 403 });
  expect(
    await sandbox.send('nobody', routes['authApi.verifyAdmin'], { email: admin.email, code: codes.owner }),
  ).toMatchObject({ status: 422 });
});

test.each([
  ['punchApi.submit', 'selfieUrl'],
  ['punchApi.submit', 'headTurnUrl'],
  ['punchApi.submit', 'id'],
  ['requestApi.file', 'attachmentUrl'],
  ['enrolmentApi.offer', 'photoUrl'],
])('%s refuses someone else’s %s on that field', async (name, field) => {
  const asColleague = async (route, input, file) => (await sandbox.send('colleague', route, input, file)).reply;
  const [, owners] = table[name];
  const stolen = { ...owners, headTurnUrl: owners.selfieUrl, id: sandbox.world.punch.id }[field];
  const selfieUrl = await uploadJpeg(asColleague, sandbox.world.jpeg, 'selfie');
  expect(await asColleague(routes[name], { ...owners, selfieUrl, [field]: stolen })).toHaveProperty(['fields', field]);
});
