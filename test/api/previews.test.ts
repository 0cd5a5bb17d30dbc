import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { payMeasurer } from '@/server/features/payroll/measure';
import { PEOPLE_PER_TRIAL } from '@/server/services/trial';
import { chainSetApi } from '@/shared/api/approval-chains';
import { rateApi, separationApi } from '@/shared/api/employees';
import { holidayApi } from '@/shared/api/holidays';
import { requestApi } from '@/shared/api/requests';
import { shiftApi } from '@/shared/api/shifts';
import { workforceApi } from '@/shared/api/workforce';
import { KEY_HEADER } from '@/shared/contract/idempotency';
import { ASK, BOOKMARK_HEADER, CONFIRM_HEADER, MOST_PEOPLE_LISTED, PREVIEW_HEADER } from '@/shared/contract/preview';
import { refusalOf, serverForTests } from '@/test/support/api';
import { manila } from '@/test/support/company';
import { SALARIED, setUpPayroll } from '@/test/support/payroll';
import { carefulCaller } from '@/test/support/previews';

const server = serverForTests();
let company;
let app;

beforeEach(async () => {
  company = await setUpPayroll(server, {}, '2026-06-19 09:00');
  app = await carefulCaller(server, company.admin.id);
});
afterEach(() => void vi.restoreAllMocks());

async function draftOf(person, date) {
  const { gross, net } = (await company.stored(await company.draft(date))).find((row) => row.employeeId === person.id);
  return { gross, net };
}
const raise = ({ id }, from, amount = 33_000_00) => ({ id, from, kind: 'monthly', amount });

/** Does something in each trial, once it has read its people and while it still holds its locks. */
function duringTrials(work, afterEachTrial = () => {}) {
  const { read } = payMeasurer;
  vi.spyOn(payMeasurer, 'read').mockImplementation(async (inside, people, options) => {
    const compare = await read(inside, people, options);
    await work(people);
    return (outside) => compare(outside).finally(afterEachTrial);
  });
}

test('a raise into a posted period is asked about, and saves what was shown', async () => {
  const ana = await company.hire(SALARIED);
  await company.run('2026-06-01');
  const before = await draftOf(ana, '2026-06-16');

  const look = await app.lastLook(rateApi.set, raise(ana, '2026-06-01'));
  expect(look.questions).toMatchObject([{ key: 'posted_pay', values: [1] }]);
  expect(await draftOf(ana, '2026-06-16')).toEqual(before);

  await app.save(rateApi.set, raise(ana, '2026-06-01'), look.token);
  expect(look.effect).toMatchObject({ affected: 1, gross: 3000_00, posted: 1500_00 });
  expect(look.effect.people).toMatchObject([
    {
      posted: [{ start: '2026-06-01', end: '2026-06-15', amount: 1500_00 }],
      payslips: [{ start: '2026-06-16', before, after: await draftOf(ana, '2026-06-16') }],
    },
  ]);
});

test('a flexible shift counts as worked until its latest end', async () => {
  const flexible = await company.hr(shiftApi.create, {
    name: 'Flex',
    start: '07:00',
    latestStart: '10:00',
    end: '16:00',
  });
  const ana = await company.hire({ shiftId: flexible.id });
  server.clock.set(manila('2026-06-19 17:00'));
  await ana.enter('2026-06-19 10:00 in');
  const { effect } = await app.preview(rateApi.set, { id: ana.id, from: '2026-06-19', kind: 'daily', amount: 900_00 });
  const [payslip] = effect.people[0].payslips.filter(({ start }) => start === '2026-06-16');
  expect(payslip).toMatchObject({ before: { gross: 8 * 800_00 }, after: { gross: 8 * 900_00 } });
});

test('a token holds for one write and one effect, and a confirmation that is sent twice acts once', async () => {
  const ana = await company.hire(SALARIED);
  await company.run('2026-06-01');
  const input = raise(ana, '2026-06-01');
  const first = await app.lastLook(rateApi.set, input);
  const other = await app.lastLook(rateApi.set, { ...input, amount: 34_000_00 }, first.token);
  expect(other.questions[0].key).toBe('effect_changed');

  await company.hr(rateApi.set, raise(ana, '2026-05-01', 31_000_00));
  const second = await app.lastLook(rateApi.set, input, first.token);
  expect(second).toMatchObject({ questions: [{ key: 'effect_changed' }, {}], effect: { posted: 1000_00 } });

  const key = { [KEY_HEADER]: randomUUID() };
  await refusalOf(app.send({ ...key, [CONFIRM_HEADER]: ASK }, rateApi.set, input));
  await app.send({ ...key, [CONFIRM_HEADER]: second.token }, rateApi.set, input);
  await app.send({ ...key, [CONFIRM_HEADER]: second.token }, rateApi.set, input);
  expect((await draftOf(ana, '2026-06-16')).gross).toBe(18_000_00);
});

test('the days to come count as scheduled, and a later period as if those before it were posted', async () => {
  const ana = await company.hire();
  await ana.work('2026-06-01', '2026-06-17');
  const input = { id: ana.id, from: '2026-06-16', kind: 'daily', amount: 900_00 };
  const [{ payslips }] = (await app.preview(rateApi.set, input)).effect.people;
  // Absent on the 18th, of eleven workdays.
  expect(payslips).toMatchObject([{ start: '2026-06-16', before: { gross: 8000_00 }, after: { gross: 9000_00 } }]);

  await app.save(rateApi.set, input);
  server.clock.set(manila('2026-07-01 09:00'));
  await ana.work('2026-06-19', '2026-06-30');
  await company.run('2026-06-01');
  expect(await draftOf(ana, '2026-06-16')).toEqual(payslips[0].after);
});

test('a change that starts months ahead shows on the payslip that it first reaches', async () => {
  const ana = await company.hire(SALARIED);
  expect((await app.preview(rateApi.set, raise(ana, '2026-09-01'))).effect.people).toMatchObject([
    { payslips: [{ start: '2026-09-01', before: { gross: 15_000_00 }, after: { gross: 16_500_00 } }] },
  ]);
});

test('a final pay is counted once, and no payslip follows it', async () => {
  const ana = await company.hire(SALARIED);
  await company.run('2026-06-01');
  server.clock.set(manila('2026-07-02 09:00'));
  app = await carefulCaller(server, company.admin.id);
  const leaving = { id: ana.id, separatedOn: '2026-06-25', leavingReason: 'resigned' };
  const { effect, token } = await app.preview(separationApi.set, leaving);
  await app.save(separationApi.set, leaving, token);
  expect(effect.people[0].payslips).toMatchObject([{ after: await draftOf(ana, '2026-06-16') }, { after: null }]);
});

test('what a colleague saves in the middle of a preview is not counted as its effect', async () => {
  const ana = await company.hire();
  let entered;
  duringTrials(() => (entered ??= ana.work('2026-06-02')));
  const { effect } = await app.preview(holidayApi.create, {
    name: 'Fiesta',
    date: '2026-06-09',
    type: 'special_working',
  });
  expect(entered).toBeDefined();
  expect(effect.affected).toBe(0);
});

test('an approver can preview a decision, and is told no pesos', async () => {
  const ana = await company.hire();
  const boss = await company.hire({ isApprover: true });
  await company.hr(chainSetApi.set, { employeeId: ana.id, tier1ApproverId: boss.id });
  await company.run('2026-06-01');
  const missed = { type: 'missed_punch', dateFrom: '2026-06-15', timeFrom: '08:00', timeTo: '17:00', reason: 'Forgot' };
  const decision = { id: (await ana.call(requestApi.file, missed)).id, action: 'approve' };
  const phone = await carefulCaller(server, boss.id, 'mobile');
  expect(await phone.preview(requestApi.decide, decision)).toMatchObject({ questions: [], effect: null });
  await phone.save(requestApi.decide, decision);
  expect((await draftOf(ana, '2026-06-16')).gross).toBe(800_00);
});

test('a change for many is measured in parts, with progress, and holds up nobody else’s punch', async () => {
  await company.hireMany(PEOPLE_PER_TRIAL + 10);
  const last = await company.hire({ rate: 1100_00, punchExempt: true, restDays: ['sun'] });
  const count = PEOPLE_PER_TRIAL + 11;
  const input = { people: { payGroupId: company.payGroup.id, count }, rate: 900_00, effectiveFrom: '2026-06-16' };
  let punched;
  const runOutOfTime = () => void vi.spyOn(performance, 'now').mockImplementation(() => Date.now() * 1000);
  duringTrials(() => (punched ??= last.enter('2026-06-19 08:00 in')), runOutOfTime);

  const { code, details } = await refusalOf(app.send({ [PREVIEW_HEADER]: 'true' }, workforceApi.change, input));
  expect({ code, ...details }).toMatchObject({ code: 'still_measuring', done: PEOPLE_PER_TRIAL, total: count });
  vi.restoreAllMocks();
  const goOn = { [PREVIEW_HEADER]: 'true', [BOOKMARK_HEADER]: details.bookmark };
  expect((await refusalOf(app.send(goOn, workforceApi.change, { ...input, rate: 1 }))).status).toBe(400);
  const { effect, questions, token } = await app.send(goOn, workforceApi.change, input);
  expect(effect).toMatchObject({ affected: count, gross: 13 * ((count - 1) * 100_00 - 200_00) });
  expect(effect.people).toHaveLength(MOST_PEOPLE_LISTED);
  expect(effect.people[0].employeeId).toBe(last.id);
  expect(questions).toMatchObject([{ key: 'rate_cut' }, { key: 'earned_pay_cut' }]);

  expect(await app.save(workforceApi.change, input, token)).toEqual({
    done: count,
    leftOut: 0,
    undoId: expect.any(String),
  });
});
