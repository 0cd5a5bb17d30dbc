import { describe, expect, test } from 'vitest';
import { sessionOf } from '@/dev/company/actors';
import { rosterEntries } from '@/server/db/schema/roster';
import { chainSetApi } from '@/shared/api/approval-chains';
import { adminApprovalApi, approvalApi } from '@/shared/api/approvals';
import { holidayApi } from '@/shared/api/holidays';
import { leaveTypeApi } from '@/shared/api/leave';
import { myScheduleApi } from '@/shared/api/my-schedule';
import { officeApi } from '@/shared/api/offices';
import { requestApi } from '@/shared/api/requests';
import { rosterApi } from '@/shared/api/roster';
import { scheduleRequestApi } from '@/shared/api/schedule-requests';
import { standInApi } from '@/shared/api/stand-ins';
import { suspensionApi } from '@/shared/api/suspensions';
import { teamApi } from '@/shared/api/team';
import { refusalOf, serverForTests } from '@/test/support/api';
import { CEBU } from '@/test/support/branches';
import { manila, setUpCompany } from '@/test/support/company';
import { setUpCrew } from '@/test/support/crew';
import { titlesSentTo } from '@/test/support/messages';
import { decide, OVERTIME } from '@/test/support/requests';

const server = serverForTests();

const [TUESDAY, WEDNESDAY, THURSDAY, FRIDAY, SATURDAY, SUNDAY] = [2, 3, 4, 5, 6, 7].map((day) => `2026-06-0${day}`);

const file = (person, claim) => person.call(scheduleRequestApi.file, { reason: 'Family matter', ...claim });
const swapWith = (colleague, date = TUESDAY, otherDate = undefined) => ({
  type: 'shift_swap',
  colleagueId: colleague.id,
  date,
  otherDate,
});
const answer = (person, { id }, agrees = true) => person.call(scheduleRequestApi.answer, { id, agrees });
const agreedSwap = async (person, colleague, ...dates) =>
  answer(colleague, await file(person, swapWith(colleague, ...dates)));
const cancel = (hr, { id }) => hr(requestApi.decideAsAdmin, { id, action: 'cancel', remark: 'Called off' });
const roster = (hr, { id }, date, entry) => hr(rosterApi.set, { entries: [{ employeeId: id, date, ...entry }] });
const addCebu = (hr) => hr(officeApi.create, { name: 'Cebu', ...CEBU, radiusM: 100, allowsBrowser: true });
const leaveOn = async (hr, dateFrom) => ({
  type: 'leave',
  dateFrom,
  reason: 'Rest',
  leaveTypeId: (await hr(leaveTypeApi.create, { name: 'Vacation' })).id,
});

const dayOf = async (person, wanted) =>
  (await person.call(myScheduleApi.get, {})).days.find(({ date }) => date === wanted);
const shiftsOn = (date, ...people) =>
  Promise.all(people.map(async (person) => (await dayOf(person, date)).shift?.name ?? 'rest'));

describe('a swap', () => {
  test('reaches the approver once the colleague agrees, and pays each for what they worked', async () => {
    const { ana, ben, marco, hr, payThrough } = await setUpCrew(server);
    expect((await ana.call(scheduleRequestApi.preview, swapWith(ben))).pay).toBe(70_00);
    const swap = await file(ana, swapWith(ben));
    expect(swap).toMatchObject({ status: 'pending_colleague', colleagueName: 'Ben Reyes', waiting: [] });
    expect(await refusalOf(marco.call(requestApi.get, { id: swap.id }))).toMatchObject({ status: 404 });
    expect(await hr(adminApprovalApi.count, {})).toEqual({ pending: 0 });
    expect(await refusalOf(hr(requestApi.decideAsAdmin, { id: swap.id, action: 'approve' }))).toMatchObject({
      status: 409,
    });
    expect(await refusalOf(answer(ana, swap))).toMatchObject({ status: 404 });
    expect((await ben.call(myScheduleApi.get, {})).swapsToAnswer).toEqual([{ id: swap.id, employeeName: 'Ana Cruz' }]);
    expect(await ben.call(scheduleRequestApi.pay, { id: swap.id })).toEqual({ pay: -70_00 });

    await answer(ben, swap);
    const [{ review }] = (await marco.call(approvalApi.queue, {})).rows;
    expect(review.people.find(({ employeeId }) => employeeId === ana.id).warnings).toMatchObject([
      { kind: 'short_turnaround', amount: 120 },
    ]);
    expect((await ben.call(requestApi.get, { id: swap.id })).review.people).toMatchObject([{ employeeId: ben.id }]);
    expect(await shiftsOn(TUESDAY, ana, ben)).toEqual(['Day shift', 'Night shift']);
    await decide(marco, swap, 'approve');
    expect(await shiftsOn(TUESDAY, ana, ben)).toEqual(['Night shift', 'Day shift']);
    expect(await titlesSentTo(server, ben)).toEqual([
      'Ana Cruz asks to swap shifts with you',
      'Shift swap request approved',
    ]);
    expect(await titlesSentTo(server, ana)).toEqual(['Ben Reyes agreed to your swap', 'Shift swap request approved']);

    server.clock.set(manila('2026-06-03 09:00'));
    await ana.enter(`${TUESDAY} 21:00 in`, `${WEDNESDAY} 06:00 out`);
    await ben.work(TUESDAY);
    expect((await payThrough('2026-06-15')).map(({ gross }) => gross)).toEqual([870_00, 800_00]);
  });

  test('of a rest day takes a second day, moves sites too, and is put back whole when HR cancels it', async () => {
    const { ana, ben, marco, hr, night } = await setUpCrew(server);
    const cebu = await addCebu(hr);
    await roster(hr, ben, SUNDAY, { shiftId: night.id, officeId: cebu.id });
    const readRoster = () => server.context.db.select().from(rosterEntries);
    const before = await readRoster();
    expect((await refusalOf(file(ana, swapWith(ben, WEDNESDAY)))).fields.otherDate).toMatch('lose a rest day');

    const swap = await decide(marco, await agreedSwap(ana, ben, WEDNESDAY, SUNDAY), 'approve');
    expect(await shiftsOn(WEDNESDAY, ana, ben)).toEqual(['rest', 'Day shift']);
    expect(await shiftsOn(SUNDAY, ana, ben)).toEqual(['Night shift', 'rest']);
    expect(await dayOf(ana, SUNDAY)).toMatchObject({ officeName: 'Cebu', restDay: false });

    const later = await decide(
      marco,
      await file(ben, { type: 'shift_change', date: WEDNESDAY, shiftId: night.id }),
      'approve',
    );
    expect(await refusalOf(cancel(hr, swap))).toMatchObject({ code: 'schedule_changed' });
    await cancel(hr, later);
    await cancel(hr, swap);
    expect(await readRoster()).toEqual(before);
  });

  test('can be declined, or backed out of until Tier 1 decides', async () => {
    const { ana, ben, marco } = await setUpCrew(server);
    expect((await answer(ben, await file(ana, swapWith(ben)), false)).status).toBe('rejected');
    const withdrawn = await decide(ana, await file(ana, swapWith(ben)), 'cancel');
    expect(await refusalOf(answer(ben, withdrawn))).toMatchObject({ code: 'already_decided' });
    await answer(ben, await agreedSwap(ana, ben), false);
    expect(await marco.call(approvalApi.count, {})).toEqual({ pending: 0 });
    const approved = await decide(marco, await agreedSwap(ana, ben), 'approve');
    expect(await refusalOf(answer(ben, approved, false))).toMatchObject({ code: 'already_decided' });
    expect((await ben.call(requestApi.mine, {})).total).toBe(4);
  });

  test('is never decided by its colleague, as approver, stand-in or HR', async () => {
    const { ana, marco, hr, appoint, crew, night } = await setUpCrew(server);
    const joy = await appoint({ role: 'hr_officer' }, { ...crew, firstName: 'Joy', shiftId: night.id });
    await hr(chainSetApi.set, { requestTypes: ['shift_swap'], tier1ApproverId: joy.id, tier2ApproverId: marco.id });
    await marco.call(standInApi.add, { standInId: joy.id, dateFrom: '2026-06-01', dateTo: FRIDAY });
    const { id, waiting } = await agreedSwap(ana, joy);
    expect(waiting).toMatchObject([{ tier: 1, approverId: marco.id, standInName: null, withHr: true }]);
    expect(await joy.call(approvalApi.count, {})).toEqual({ pending: 0 });
    expect(await joy.asStaff(adminApprovalApi.count, {})).toEqual({ pending: 0 });
    expect(await refusalOf(decide(joy, { id }, 'approve'))).toMatchObject({ status: 403 });
    expect(await refusalOf(joy.asStaff(requestApi.decideAsAdmin, { id, action: 'approve' }))).toMatchObject({
      status: 403,
    });
    expect(await refusalOf(hr(requestApi.reassign, { id, approverId: joy.id }))).toMatchObject({ status: 422 });
    await hr(requestApi.decideAsAdmin, { id, action: 'approve' });
    expect(await refusalOf(cancel(joy.asStaff, { id }))).toMatchObject({ status: 403 });
  });

  test('is offered only with workmates, and gives away no leave and no planned dismissal', async () => {
    const { ana, ben, hr, hire, crew, night } = await setUpCrew(server);
    const nights = { ...crew, shiftId: night.id };
    const stranger = await hire({ shiftId: night.id, department: 'Security' });
    const onLeave = await hire({ ...nights, firstName: 'Lea', lastName: 'Go' });
    await onLeave.approve(await leaveOn(hr, TUESDAY));
    await hire({ ...nights, separatedOn: '2026-06-01', leavingReason: 'resigned' });
    const dismissed = await hire({ ...nights, lastName: 'Tan', separatedOn: '2026-06-01' });

    const { colleagues } = await ana.call(scheduleRequestApi.colleagues, { date: TUESDAY });
    expect(colleagues.map(({ id }) => id)).toEqual([ben.id, dismissed.id]);
    expect((await refusalOf(file(ana, swapWith(stranger)))).message).toBe('Choose a colleague from the list.');
    expect((await refusalOf(file(ana, swapWith(onLeave)))).message).toBe('Lea Go can’t swap on 2 Jun 2026.');
  });

  test('is not approved for a day after someone leaves', async () => {
    const { ana, ben, marco } = await setUpCrew(server);
    const swap = await agreedSwap(ana, ben);
    await ben.change({ separatedOn: '2026-06-01', leavingReason: 'resigned' });
    expect((await refusalOf(decide(marco, swap, 'approve'))).message).toBe('Ben Reyes is not employed on 2 Jun 2026.');
  });

  test('is shown only to staff who reach both people, and to no app of release 1.1', async () => {
    const { ana, ben, hr, appoint, office } = await setUpCrew(server);
    await ben.change({ officeIds: [(await addCebu(hr)).id] });
    const { asStaff } = await appoint({ role: 'hr_officer', reach: 'offices', within: [office.id] });
    const { id } = await agreedSwap(ana, ben);
    expect((await asStaff(requestApi.all, {})).total).toBe(0);
    expect(await refusalOf(cancel(asStaff, { id }))).toMatchObject({ status: 404 });
    const headers = { Authorization: `Bearer ${(await sessionOf(server, ben.id, 'mobile')).token}` };
    expect(await (await fetch(`${server.url}/requests`, { headers })).json()).toEqual({ rows: [], total: 0 });
  });
});

test('a day takes one undecided request, and one that the roster or leave has overtaken is not approved', async () => {
  const { ana, ben, marco, hr, shift, night } = await setUpCrew(server);
  const swap = await file(ana, swapWith(ben));
  const second = file(ana, { type: 'shift_change', date: TUESDAY, shiftId: night.id });
  expect((await refusalOf(second)).message).toMatch('is still waiting');
  const bensOwn = await file(ben, { type: 'shift_change', date: TUESDAY, lastDate: THURSDAY, shiftId: shift.id });
  expect(bensOwn.dates).toEqual([TUESDAY, THURSDAY]);
  expect((await refusalOf(answer(ben, swap))).message).toMatch('is still waiting');

  await ben.call(requestApi.file, await leaveOn(hr, THURSDAY));
  expect((await refusalOf(decide(marco, bensOwn, 'approve'))).message).toMatch('Ben Reyes has leave on 4 Jun');
  await decide(marco, bensOwn, 'reject', 'You are on leave');
  await answer(ben, swap);
  await roster(hr, ben, TUESDAY, { restDay: true });
  expect((await refusalOf(decide(marco, swap, 'approve'))).message).toMatch('has changed since this was filed');
  expect(await shiftsOn(TUESDAY, ana, ben)).toEqual(['Day shift', 'rest']);
});

test('a moved rest day warns of a seventh day, and the old one is paid as an ordinary day', async () => {
  const { ana, marco, payThrough } = await setUpCrew(server);
  const moved = await file(ana, { type: 'rest_day_change', date: SUNDAY, otherDate: '2026-06-09' });
  const { review } = await marco.call(requestApi.get, { id: moved.id });
  expect(review.people[0].warnings).toMatchObject([{ kind: 'seventh_day', amount: 8 }]);
  await decide(marco, moved, 'approve');
  server.clock.set(manila('2026-06-10 09:00'));
  await ana.enter(`${SUNDAY} 08:00 in`, `${SUNDAY} 17:00 out`);
  expect((await payThrough('2026-06-15'))[0].gross).toBe(800_00);
});

test('a change of a shift that is worked and posted shows its hours, and the next payslip pays what was previewed', async () => {
  const { ana, marco, night, payThrough } = await setUpCrew(server);
  server.clock.set(manila('2026-06-08 07:00'));
  await ana.enter(`${FRIDAY} 21:00 in`, `${SATURDAY} 06:00 out`);
  const [first] = await payThrough('2026-06-15');
  const claim = { type: 'shift_change', date: FRIDAY, shiftId: night.id };
  const { pay, review } = await ana.call(scheduleRequestApi.preview, claim);
  expect(review.people[0].worked).toMatchObject([
    { before: { locked: true, regularMin: 0 }, after: { regularMin: 480 } },
  ]);
  await decide(marco, await file(ana, claim), 'approve');
  const [second] = await payThrough('2026-06-30');
  expect([first.gross, pay, second.gross]).toEqual([0, 870_00, 870_00]);
});

test('the schedule runs to the end of next month, and an office with one schedule is offered no changes to it', async () => {
  const { hr, hire } = await setUpCompany(server);
  const ana = await hire({ separatedOn: '2026-06-30' });
  await hr(holidayApi.create, { name: 'Independence Day', date: '2026-06-12', type: 'regular' });
  await hr(suspensionApi.create, { reason: 'Typhoon', dateFrom: TUESDAY, timeFrom: '13:00' });
  await hr(requestApi.fileFor, { ...(await leaveOn(hr, THURSDAY)), employeeId: ana.id, approved: true });
  const { days } = await ana.call(myScheduleApi.get, {});
  expect([days[0].date, days.at(-1).date]).toEqual(['2026-05-18', '2026-07-31']);
  expect(Object.fromEntries(days.map((day) => [day.date, day]))).toMatchObject({
    [TUESDAY]: { officeName: 'Makati', suspension: { reason: 'Typhoon', hours: { start: '13:00', end: '17:00' } } },
    [THURSDAY]: { leaves: [{ name: 'Vacation' }], startsAt: null },
    [SATURDAY]: { shift: null, restDay: true },
    '2026-06-12': { shift: null, holiday: 'Independence Day' },
  });
  expect(await ana.call(requestApi.types, {})).toEqual(['ot', 'leave', 'ob', 'missed_punch']);
});

describe('a supervisor', () => {
  test('files overtime for the whole team or for nobody, and their own tier counts as given', async () => {
    const { ana, ben, marco, hr, hire, crew, payThrough } = await setUpCrew(server);
    const grace = await hire({ firstName: 'Grace' });
    const carlo = await hire(crew);
    await hr(chainSetApi.set, { employeeId: carlo.id, tier1ApproverId: grace.id, tier2ApproverId: marco.id });
    const fileFor = (...people) =>
      marco.call(teamApi.fileOvertime, { ...OVERTIME, employeeIds: people.map(({ id }) => id) });
    await ben.call(requestApi.file, OVERTIME);
    expect((await refusalOf(fileFor(ana, grace))).message).toMatch('on your team');
    expect((await refusalOf(fileFor(ana, ben))).message).toMatch('Ben Reyes: This overlaps');

    expect(await fileFor(ana, carlo)).toEqual({ approved: 1, waiting: 1 });
    expect(await titlesSentTo(server, grace)).toEqual(['1 request waits for you']);
    const [waiting] = (await grace.call(approvalApi.queue, {})).rows;
    expect((await decide(grace, waiting, 'approve')).status).toBe('approved');
    server.clock.set(manila('2026-06-01 20:00'));
    await ana.enter('2026-06-01 08:00 in', '2026-06-01 19:00 out');
    expect((await payThrough('2026-06-15'))[0].gross).toBe(1050_00);
  });

  test('sees which workmates are away before approving leave, and the requester does not', async () => {
    const { ana, ben, marco, hr, hire } = await setUpCrew(server);
    const leave = await leaveOn(hr, THURSDAY);
    await ben.approve({ ...leave, dateTo: FRIDAY });
    await (await hire({ department: 'Security' })).approve(leave);
    const { id } = await ana.call(requestApi.file, leave);
    const away = { named: [{ name: 'Ben Reyes', start: THURSDAY, end: FRIDAY, pending: false }], more: 0 };
    expect((await marco.call(approvalApi.queue, {})).rows[0].alsoAway).toEqual(away);
    expect((await hr(requestApi.getAsAdmin, { id })).alsoAway).toEqual(away);
    expect((await ana.call(requestApi.get, { id })).alsoAway).toBeNull();
  });
});
