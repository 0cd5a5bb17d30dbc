import { isDeepStrictEqual } from 'node:util';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { declaredRoutes } from '@/scripts/contract';
import { roleGrants } from '@/server/db/schema/access';
import { employees } from '@/server/db/schema/employees';
import { READY_MADE_ROLES } from '@/shared/access';
import { idsOf } from '@/shared/collections';
import { isWrite } from '@/shared/contract/route';
import { digestOfEachTable } from '@/test/support/rows';
import { adminRoutes } from './admin-routes';
import { otherInputs } from './other-inputs';
import { openSandbox } from './sandbox';

/** For each role, the kind of reach that it is tried with inside, and outside. */
const REACHES = {
  hr_officer: ['offices', 'departments'],
  timekeeper: ['payGroups', 'employers'],
  branch_manager: ['offices', 'offices'],
  payroll_officer: ['employers', 'payGroups'],
  payroll_approver: ['payGroups', 'employers'],
  accountant: ['payGroups', 'payGroups'],
};
const ROLES = Object.keys(REACHES);
/** A write that found nothing to do is still logged, and still uses up the caller's own upload. */
const OWN_TRACES = ['audit_entries', 'jobs', 'import_files', 'import_parts', 'import_matches'];
/** Numbers that count nobody. */
const NO_COUNTS = ['year', 'version', 'paidAfterMin'];
const ID = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;

const routes = await declaredRoutes();
let sandbox;
let calls;

beforeAll(async () => {
  sandbox = await openSandbox();
  const usual = Object.entries(adminRoutes(sandbox.world)).map(([name, line]) => [name, ...line]);
  calls = [...usual, ...otherInputs(sandbox.world)].map(([name, who, input = {}, file]) => ({
    name,
    who,
    input,
    file,
  }));
});
afterAll(() => sandbox.close());

/** The administrator takes the role, so that their uploads, job and authenticator are the caller's own. */
async function hold(role, reach, within = []) {
  const { db } = sandbox.context;
  const employeeId = sandbox.world.admin.id;
  await db.update(employees).set({ role: 'employee' }).where(eq(employees.id, employeeId));
  await db.delete(roleGrants).where(eq(roleGrants.employeeId, employeeId));
  await db.insert(roleGrants).values({ employeeId, role, reach, within });
  await sandbox.keep();
}

const send = ({ name, input, file }) => sandbox.send('admin', routes[name], input, file);

/** Makes each call, and lists those whose answer `judge` finds fault with. */
async function faultsOf(chosen, judge) {
  const faults = [];
  for (const call of chosen) {
    const answer = await send(call);
    const fault = await judge(call, answer);
    if (fault) faults.push(`${call.name} ${fault}, and gave ${JSON.stringify(answer).slice(0, 400)}`);
    if (answer.status === 200) await sandbox.undo();
  }
  return faults;
}

const mustAnswer = ({ status }, ...expected) => !expected.includes(status) && `must answer ${expected.join(' or ')}`;
const mustRefuse = (answer) => mustAnswer(answer, 403, 404, 422);

/** Staff with this kind of reach may know that these exist. Only a reach by offices hides a terminal. */
function commonIds(kind) {
  const { office, shift, vacation, payGroup, spare, log, register, terminal } = sandbox.world;
  const groups = [payGroup, spare.sistersGroup];
  const terminals = kind === 'offices' ? [] : [terminal];
  const records = [office, shift, vacation, log, register, ...groups, ...terminals];
  return [...idsOf(records), ...groups.map(({ employerId }) => employerId)];
}

/** The same, with each of these ids changed to one that nothing has. */
const withUnknownIds = (value, ids) =>
  JSON.parse(JSON.stringify(value).replace(ID, (id) => (ids.includes(id) ? `ffffffff${id.slice(8)}` : id)));

async function mustBeAsForUnknownIds(call, answer, kind) {
  const hidden = (JSON.stringify(call.input).match(ID) ?? []).filter((id) => !commonIds(kind).includes(id));
  if (!hidden.length) return false;
  const forUnknown = await send({ ...call, input: withUnknownIds(call.input, hidden) });
  const isAlike = isDeepStrictEqual(withUnknownIds(answer, hidden), withUnknownIds(forUnknown, hidden));
  return !isAlike && `must answer as for unknown ids, ${JSON.stringify(forUnknown).slice(0, 200)}`;
}

function mustCountNobody({ reply: { bytes, ...reply } }) {
  const counts = [...JSON.stringify(reply).matchAll(/"(\w+)":-?[1-9]/g)].map(([, field]) => field);
  const counted = counts.find((field) => !NO_COUNTS.includes(field));
  return counted && `must count nobody in ${counted}`;
}

async function mustChangeNothing(before) {
  await sandbox.runJobs();
  const after = await digestOfEachTable(sandbox.context.db);
  const changed = Object.keys(after).filter((table) => after[table] !== before[table] && !OWN_TRACES.includes(table));
  return changed.length > 0 && `must not change ${changed.join(', ')}`;
}

test('every ready-made role is tried, and the owner’s in permissions.test.ts', () => {
  expect(['owner', ...ROLES]).toEqual(Object.keys(READY_MADE_ROLES));
});

test.each(ROLES)('inside their reach, the %s can do their work and nothing else', async (role) => {
  const { office, payGroup, spare } = sandbox.world;
  const [kind] = REACHES[role];
  const everybody = {
    offices: [office.id],
    employers: [payGroup.employerId],
    payGroups: idsOf([payGroup, spare.payGroup]),
  };
  await hold(role, kind, everybody[kind]);
  const faults = await faultsOf(calls, ({ who }, answer) => {
    if (!who.roles.includes(role)) return mustAnswer(answer, 403);
    return who.needsEveryone?.(kind) ? mustRefuse(answer) : mustAnswer(answer, 200);
  });
  expect(faults).toEqual([]);
});

test.each(['hr_officer', 'timekeeper', 'payroll_officer'])(
  'the %s for everyone can also change what holds for the whole company',
  async (role) => {
    await hold(role, 'everyone');
    const companyWide = calls.filter(({ who }) => who.needsEveryone);
    const faults = await faultsOf(companyWide, ({ who }, answer) =>
      mustAnswer(answer, who.roles.includes(role) ? 200 : 403),
    );
    expect(faults).toEqual([]);
  },
);

test.each(ROLES)('outside their reach, the %s finds nothing, counts nobody and changes no row', async (role) => {
  const { spare } = sandbox.world;
  const [, kind] = REACHES[role];
  const nobody = {
    offices: spare.office.id,
    departments: 'Spare',
    employers: spare.employer.id,
    payGroups: spare.payGroup.id,
  };
  await hold(role, kind, [nobody[kind]]);
  const before = await digestOfEachTable(sandbox.context.db);
  const theirWork = calls.filter(({ who }) => who.roles.includes(role));
  const faults = await faultsOf(theirWork, async (call, answer) => {
    if (call.who.ignoresReach?.(kind)) return mustAnswer(answer, 200);
    if (call.who.needsEveryone?.(kind)) return mustRefuse(answer);
    if (answer.status !== 200)
      return mustAnswer(answer, 403, 404, 409, 422) || mustBeAsForUnknownIds(call, answer, kind);
    const changed = isWrite(routes[call.name]) && (await mustChangeNothing(before));
    return changed || mustCountNobody(answer) || mustBeAsForUnknownIds(call, answer, kind);
  });
  expect(faults).toEqual([]);
});
