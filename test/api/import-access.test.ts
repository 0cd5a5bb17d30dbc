import { expect, test } from 'vitest';
import { importFile, sampleTerminalLog, uploadFile } from '@/dev/company/files';
import { employeeApi } from '@/shared/api/employees';
import { importApi, parallelRunApi } from '@/shared/api/imports';
import { payrollApi } from '@/shared/api/payroll';
import { terminalNumberApi } from '@/shared/api/terminal-numbers';
import { undoApi } from '@/shared/api/undo';
import { workforceApi } from '@/shared/api/workforce';
import { followJob } from '@/shared/contract/follow-job';
import { refusalOf, serverForTests } from '@/test/support/api';
import { setUpConfidential } from '@/test/support/confidential';
import { previewOf, problemsOf } from '@/test/support/imports';

const server = serverForTests();

const statusOf = async (call) => (await refusalOf(call)).status;
const exportedBy = async ({ call }) =>
  Buffer.from((await call(importApi.exportMasterlist, { format: 'csv' })).bytes).toString();

test('each kind of file takes its own permission, and only its uploader opens it', async () => {
  const { hr, staff, staffPayroll, zed, executives } = await setUpConfidential(server);
  const officer = await staff('hr_officer');
  const payroll = await staff(staffPayroll);
  const bonuses = `Employee number,Amount\n${zed.employeeNo},5000\nE99,5000`;
  expect(await statusOf(uploadFile(officer.call, 'earnings', bonuses))).toBe(403);
  expect(await statusOf(officer.call(importApi.template, { kind: 'loans', format: 'csv' }))).toBe(403);
  expect(await problemsOf(payroll.call, 'earnings', bonuses, { earningKind: 'bonus', date: '2026-06-10' })).toEqual([
    '2 Employee number: Nobody whom you look after has this number.',
    '3 Employee number: Nobody whom you look after has this number.',
  ]);

  const id = await uploadFile(payroll.call, 'register', `Employee number,Net pay\n${zed.employeeNo},5000`);
  expect(await statusOf(hr(importApi.preview, { id }))).toBe(404);
  await officer.call(importApi.discard, { id });
  expect(await payroll.call(importApi.preview, { id })).toMatchObject({ id });
  const { rows } = await hr(payrollApi.periods, {});
  const choices = JSON.stringify({ payPeriodId: rows.find(({ payGroupId }) => payGroupId === executives.id).id });
  expect(await refusalOf(payroll.call(parallelRunApi.people, { id, choices }))).toMatchObject({ code: 'not_found' });
});

test('a masterlist is exported and read with only the cells that are the caller’s', async () => {
  const { hr, staff, inMakati, staffPayroll, ana, zed, makati, payGroup } = await setUpConfidential(server);
  const officer = await staff(inMakati('hr_officer'));
  const own = await exportedBy(officer);
  expect(own).toContain('03-1234567-1');
  expect(own).not.toMatch(/Zamora|Rate|Bank|1112223334/);
  expect(await importFile(officer.call, 'employees', own)).toMatchObject({ Unchanged: 1 });
  const both = await staff('hr_officer', staffPayroll);
  const mixed = await exportedBy(both);
  expect(mixed).toMatch(/1112223334[^]*Zamora/);
  expect(mixed).not.toMatch(/5432|Executives/);

  const guess = (rate) => previewOf(both.call, 'employees', `Employee number,Daily rate\n${zed.employeeNo},${rate}`);
  const [right, wrong] = await Promise.all([guess(5432.1), guess(99)]);
  for (const part of ['counts', 'problems', 'changes', 'leftOut']) expect(right[part]).toEqual(wrong[part]);
  expect(right.leftOut.rows).toMatchObject([
    { message: 'Only payroll can set these, which 1 row has: Rate is, Rate.' },
  ]);

  const header = 'Employee number,First name,Last name,Hire date,Position,Daily rate,E-mail\n';
  const file = `${header}${ana.employeeNo},Ana,Abad,,Clerk,999,\nN1,Nina,Nuevo,2026-06-01,,700,`;
  const choices = { officeId: makati.id, payGroupId: payGroup.id };
  expect(await problemsOf(officer.call, 'employees', file)).toEqual([
    expect.stringContaining('3 Employee number: You can add only'),
  ]);
  expect(await importFile(officer.call, 'employees', file, choices)).toMatchObject({ 'New people': 1, Changed: 1 });
  expect((await hr(employeeApi.list, { officeId: makati.id })).rows).toMatchObject([
    { position: 'Clerk', rate: 800_00 },
    { name: 'Nina Nuevo', rate: null, payGroupId: null },
  ]);

  const strangers = `${header}${zed.employeeNo},Ben,Uy,2026-06-01,,,\nN2,Ben,Sy,2026-06-01,,,${zed.email}`;
  expect(await problemsOf(officer.call, 'employees', strangers, choices)).toEqual([
    '2 Employee number: Someone whom you don’t look after has this number.',
    '3 E-mail: Another employee has this address.',
  ]);
  const payroll = await staff(staffPayroll);
  expect(await problemsOf(payroll.call, 'employees', `${header}${ana.employeeNo},Ana,Abad,,Boss,820,`)).toEqual([
    '2 Position: Your role can’t set this for them. Clear the cell, or leave the column out.',
  ]);
  const timekeeper = await staff('hr_officer', inMakati('timekeeper'));
  const moving = importFile(timekeeper.call, 'employees', `Employee number,Office\n${zed.employeeNo},Makati`);
  expect((await refusalOf(moving)).message).toContain('under more of your own roles');
});

test('a terminal’s log and numbers count only for the people in reach', async () => {
  const { hr, staff, inMakati, ana, zed, makati, cebu } = await setUpConfidential(server);
  const { call } = await staff(inMakati('branch_manager'));
  const officeId = makati.id;
  const match = (terminalNo, { id }) => ({ officeId, matches: [{ terminalNo, employeeId: id }] });
  await call(terminalNumberApi.match, match('1', ana));
  await hr(terminalNumberApi.match, match('2', zed));
  expect((await call(terminalNumberApi.list, {})).total).toBe(1);
  expect(await statusOf(call(terminalNumberApi.match, match('2', ana)))).toBe(422);
  expect(await statusOf(call(terminalNumberApi.match, match('3', zed)))).toBe(404);
  expect(await statusOf(call(terminalNumberApi.match, { ...match('3', ana), officeId: cebu.id }))).toBe(404);
  expect(await statusOf(call(terminalNumberApi.remove, { officeId, terminalNo: '2' }))).toBe(404);

  const day = { start: '2026-06-09', end: '2026-06-09' };
  const log = sampleTerminalLog([1, 2], day).join('\n');
  expect(JSON.stringify(await previewOf(call, 'punches', log, { officeId, ...day }))).not.toContain('Zamora');
  expect(await importFile(call, 'punches', log, { officeId, ...day })).toMatchObject({
    'New punches': 2,
    'Outside the dates': 0,
  });
});

test('an undo needs what the change needed, and covers only the people in reach', async () => {
  const { hr, staff, inMakati, staffPayroll, ana, zed, makati, cebu } = await setUpConfidential(server);
  const officer = await staff('hr_officer', inMakati('timekeeper'));
  const payroll = await staff(staffPayroll);
  const change = async (people, changes) => ({
    id: (
      await hr(workforceApi.change, { people: { only: people.map(({ id }) => id), count: people.length }, ...changes })
    ).undoId,
  });
  const raise = await change([ana, zed], { raisePercent: 10 });
  expect(await officer.call(undoApi.plan, raise)).toMatchObject({ refusal: { code: 'forbidden' }, steps: [] });
  expect(await statusOf(officer.call(undoApi.undo, raise))).toBe(403);
  expect(await payroll.call(undoApi.undo, raise)).toEqual({ done: 1, leftOut: 0 });
  expect(await hr(undoApi.plan, raise)).toMatchObject({ people: 1 });

  await zed.change({ officeIds: [makati.id] });
  const move = await change([zed], { officeIds: [cebu.id] });
  expect(await statusOf(payroll.call(undoApi.plan, move))).toBe(404);
  expect((await refusalOf(officer.call(undoApi.undo, move))).message).toContain('under more of your own roles');

  const id = await uploadFile(officer.call, 'employees', 'Employee number,Name,Hire date\nN1,"Nuevo, Nina",2026-06-01');
  await followJob(officer.call, await officer.call(importApi.save, { id }));
  expect(await officer.call(undoApi.undo, { id })).toEqual({ done: 1, leftOut: 0 });
});
