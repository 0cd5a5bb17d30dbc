import { expect, test } from 'vitest';
import { importFile, uploadFile } from '@/dev/company/files';
import { chainSetApi } from '@/shared/api/approval-chains';
import { employeeApi } from '@/shared/api/employees';
import { importApi } from '@/shared/api/imports';
import { profileApi } from '@/shared/api/profile';
import { undoApi } from '@/shared/api/undo';
import { workforceApi } from '@/shared/api/workforce';
import { followJob } from '@/shared/contract/follow-job';
import { refusalOf, serverForTests } from '@/test/support/api';
import { setUpCompany } from '@/test/support/company';
import { previewOf, problemsOf } from '@/test/support/imports';
import { setUpReportingLine, UP_THE_LINE } from '@/test/support/requests';

const server = serverForTests();

const HEADER = 'Employee No,First Name,Last Name,Date Hired,Immediate Superior';
const masterlist = (...rows) =>
  [
    HEADER,
    ...rows.map(([number, name, superior]) => `${number},${name.replace(' ', ',')},2021-01-04,"${superior}"`),
  ].join('\n');

async function supervisorOf(hr, search) {
  const [{ id }] = (await hr(employeeApi.list, { search })).rows;
  return (await hr(employeeApi.get, { id })).supervisorName;
}

/** Gives the id by which it can be undone. */
async function importMasterlist(hr, contents) {
  const id = await uploadFile(hr, 'employees', contents);
  await followJob(hr, await hr(importApi.save, { id, choices: {} }));
  return id;
}

test('a supervisor is an approver for as long as someone reports to them, and no line can loop', async () => {
  const { hr, ana, marco, grace } = await setUpReportingLine(server);
  const approves = async ({ call }) => (await call(profileApi.get, {})).isApprover;
  expect([await approves(ana), await approves(marco)]).toEqual([false, true]);
  expect((await hr(employeeApi.list, { supervisorId: marco.id })).rows).toMatchObject([{ id: ana.id }]);
  expect((await refusalOf(grace.change({ supervisorId: ana.id }))).fields.supervisorId).toMatch(
    /^Ana Cruz reports to Grace/,
  );
  expect((await refusalOf(grace.change({ supervisorId: grace.id }))).fields.supervisorId).toMatch(/themselves/);
  expect((await refusalOf(hr(employeeApi.remove, { id: marco.id }))).message).toMatch(/1 person who reports to them/);

  expect(await ana.change({ supervisorId: undefined, position: 'Clerk' })).toMatchObject({ supervisorId: marco.id });
  await ana.change({ supervisorId: null });
  expect(await approves(marco)).toBe(false);
  await hr(employeeApi.archive, { id: marco.id, archived: true });
  expect((await refusalOf(ana.change({ supervisorId: marco.id }))).fields.supervisorId).toMatch(/no longer works/);
});

test('changes at the same moment can share a supervisor, but not close a loop', async () => {
  const { hr, hire, marco } = await setUpReportingLine(server);
  const [one, other] = await Promise.all(Array.from({ length: 8 }, () => hire({ supervisorId: marco.id })));
  await Promise.allSettled([one.change({ supervisorId: other.id }), other.change({ supervisorId: one.id })]);
  expect((await hr(employeeApi.list, { supervisorId: marco.id })).total).toBe(8);
});

test('a bulk change spares the supervisor who is among the chosen, and is undone unless that would make a loop', async () => {
  const { hr, hire, ana, marco, grace } = await setUpReportingLine(server);
  const noel = await hire({ firstName: 'Noel' });
  const people = { only: [ana.id, noel.id, grace.id], count: 3 };
  expect((await refusalOf(hr(workforceApi.change, { people, supervisorId: marco.id }))).fields).toHaveProperty(
    'supervisorId',
  );
  const { undoId: id } = await hr(workforceApi.change, { people, supervisorId: grace.id });
  expect((await hr(employeeApi.list, { supervisorId: grace.id })).total).toBe(3);

  await marco.change({ supervisorId: ana.id });
  const { blocked, leaveOut } = await hr(undoApi.plan, { id });
  expect(blocked.rows).toMatchObject([
    { employeeName: 'Ana Cruz', reason: 'Their earlier supervisor reports to them now.' },
  ]);
  await hr(undoApi.undo, { id, leaveOut });
  expect([await supervisorOf(hr, 'Ana'), await supervisorOf(hr, 'Noel')]).toEqual(['Grace Lim', null]);
});

test('a masterlist names supervisors by number, by name or by both, and its export reads back unchanged', async () => {
  const { hr } = await setUpReportingLine(server);
  const id = await importMasterlist(
    hr,
    `${masterlist(
      ['001', 'Bea Santos', '7'],
      ['002', 'Carlo Reyes', 'PENA, RAMON'],
      ['003', 'Dina Uy', '007 - Ramon Peña'],
      ['004', 'Elmer Go', 'Marco Villanueva (E2)'],
      ['005', 'Fe Sy', 'N/A'],
      ['007', 'Ramon Peña', 'grace lim'],
    )}\nE3,,,,Ramon Peña\nE2,,,,None`,
  );
  const names = ['Bea', 'Carlo', 'Dina', 'Ana Cruz', 'Elmer', 'Fe Sy', 'Ramon', 'Marco'];
  expect(await Promise.all(names.map((name) => supervisorOf(hr, name)))).toEqual([
    ...Array(4).fill('Ramon Peña'),
    'Marco Villanueva',
    null,
    'Grace Lim',
    null,
  ]);
  const exported = Buffer.from((await hr(importApi.exportMasterlist, { format: 'csv' })).bytes);
  expect(String(exported)).toContain('Ramon Peña (007)');
  expect(await importFile(hr, 'employees', exported)).toMatchObject({ 'New people': 0, Changed: 0 });

  expect(await hr(undoApi.undo, { id })).toMatchObject({ done: 8, leftOut: 0 });
  expect([await supervisorOf(hr, 'Ana Cruz'), await supervisorOf(hr, 'Marco')]).toEqual([
    'Marco Villanueva',
    'Grace Lim',
  ]);
});

test('a supervisor who is unknown, doubtful or part of a loop stops the import, and a leaver is passed over', async () => {
  const { hr, hire } = await setUpReportingLine(server);
  await hire({ firstName: 'Grace', lastName: 'Lim' });
  await hire({ firstName: 'Noel', lastName: 'Tan', separatedOn: '2026-05-15' });
  const file = masterlist(
    ['1', 'Bea Santos', 'Juan Luna'],
    ['2', 'Carlo Reyes', 'Grace Lim'],
    ['3', 'Dina Uy', 'Grace Lim (E2)'],
    ['4', 'Elmer Go', '5'],
    ['5', 'Fe Sy', 'Elmer Go'],
  );
  expect(await problemsOf(hr, 'employees', file)).toEqual([
    expect.stringMatching(/^2 Immediate Superior: Nobody has this/),
    expect.stringMatching(/^3 .* could be Grace Lim \(E1\) or Grace Lim \(E4\)/),
    expect.stringMatching(/^4 .* Number E2 is Marco Villanueva/),
    expect.stringMatching(/^5 .* Fe Sy reports to Elmer Go/),
    expect.stringMatching(/^6 .* Elmer Go reports to Fe Sy/),
  ]);
  expect(await previewOf(hr, 'employees', masterlist(['1', 'Bea Santos', 'Noel Tan']))).toMatchObject({
    problems: { total: 0 },
    leftOut: { rows: [{ row: 2, message: expect.stringContaining('no longer works here') }] },
  });
});

test('undoing an import keeps the new supervisors of anyone who stays', async () => {
  const { hr, hire } = await setUpCompany(server);
  const id = await importMasterlist(
    hr,
    masterlist(['1', 'Bea Santos', ''], ['2', 'Carlo Reyes', '1'], ['3', 'Dina Uy', '2']),
  );
  const [carlo] = (await hr(employeeApi.list, { search: 'Carlo' })).rows;
  await hire({ supervisorId: carlo.id });
  expect(await hr(undoApi.plan, { id })).toMatchObject({
    people: 1,
    blocked: { rows: [{ employeeName: 'Bea Santos' }, { employeeName: 'Carlo Reyes' }] },
  });
});

test('400 people get their approvers from one import and one chain', async () => {
  const { hr } = await setUpCompany(server);
  // Each supervisor is further down the file than their twenty reports.
  const superiorOf = (number) => (number === 400 ? '' : number % 20 ? number - (number % 20) + 20 : 400);
  const rows = Array.from({ length: 400 }, (_, index) => [index + 1, `Ana Cruz${index + 1}`, superiorOf(index + 1)]);
  await importFile(hr, 'employees', masterlist(...rows));
  await hr(chainSetApi.set, UP_THE_LINE);

  const preview = await hr(chainSetApi.preview, { ...UP_THE_LINE, requestTypes: 'ot' });
  expect(preview).toMatchObject({ people: 401, withCloserChain: 0 });
  expect(preview.groups.slice(0, 3)).toMatchObject([
    { approverNames: [], people: 2 },
    { approverNames: ['Ana Cruz400'], people: 38 },
    { approverNames: ['Ana Cruz20', 'Ana Cruz400'], people: 19, example: 'Ana Cruz1' },
  ]);
});
