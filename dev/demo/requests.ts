import { chainSetApi } from '@/shared/api/approval-chains';
import { leaveApi, leaveTypeApi } from '@/shared/api/leave';
import { requestPreviewApi } from '@/shared/api/request-previews';
import { requestApi } from '@/shared/api/requests';
import { standInApi } from '@/shared/api/stand-ins';
import { type TimeRecord, timeRecordApi } from '@/shared/api/time-records';
import { workforceApi } from '@/shared/api/workforce';
import { addDays, type CalendarDate, HOUR_MS, weekdayOf } from '@/shared/calendar';
import { idsOf } from '@/shared/collections';
import { clockAt, instantAt } from '@/shared/company-time';
import type { Sent } from '@/shared/contract/route';
import type { Demo } from './organisation';

type Person = Demo['people'][number];
type Fields = Sent<typeof requestApi.file>;
type Verdict = { action: 'approve' | 'reject'; remark?: string };

const BOTH_APPROVE: Verdict[] = [{ action: 'approve' }, { action: 'approve' }];
const OVERTIME_REASONS = ['Late delivery to receive', 'Month-end closing', 'Covered for a teammate', 'Stock count'];
const PEOPLE_WITH_HISTORY = 12;
/** Days this recent are left unfiled, for whoever opens the demo. */
const RECENT_DAYS = 4;

/** Files on the morning of a date, and has each waiting tier give its verdict an hour after the last. */
async function play(
  { server, people }: Demo,
  person: Person,
  filedOn: CalendarDate,
  fields: Fields,
  verdicts: Verdict[] = [],
) {
  const now = server.clock.now();
  let at = +instantAt(filedOn, '09:10');
  server.clock.set(new Date(at));
  let request = await person.call(requestApi.file, fields);
  for (const verdict of verdicts) {
    const approver = people.find(({ id }) => id === request.waiting[0]?.approverId);
    server.clock.set(new Date((at += HOUR_MS)));
    if (approver) request = await approver.call(requestApi.decide, { id: request.id, ...verdict });
  }
  server.clock.set(now);
}

/** On some days that the demo is loaded, a planned leave or trip falls on holidays alone. */
const playIfPossible: typeof play = async (demo, person, filedOn, fields, verdicts) => {
  const { refusal } = await person.call(requestPreviewApi.preview, { ...fields, dates: fields.dates?.join() });
  if (!refusal) await play(demo, person, filedOn, fields, verdicts);
};

async function settledDays({ firstDay, today }: Demo, person: Person) {
  const days: TimeRecord[] = [];
  for (let period: CalendarDate | null = firstDay; period;) {
    const sheet: { days: TimeRecord[]; next: CalendarDate | null } = await person.call(timeRecordApi.mine, { period });
    days.push(...sheet.days);
    period = sheet.next;
  }
  return days.filter(({ date }) => date < addDays(today, -RECENT_DAYS));
}

/** The request that explains a day's punches, if they need one. */
function requestFor({ random }: Demo, day: TimeRecord, sickLeaveId: string): Fields | undefined {
  const { date: dateFrom, shift, exceptions, lastOut } = day;
  if (exceptions.includes('absent')) return { type: 'leave', leaveTypeId: sickLeaveId, dateFrom, reason: 'Fever' };
  if (exceptions.includes('no_out'))
    return { type: 'missed_punch', dateFrom, timeTo: shift.end, reason: 'My phone’s battery was flat' };
  if (lastOut && day.otMin >= 60)
    return {
      type: 'ot',
      dateFrom,
      timeFrom: shift.end,
      timeTo: clockAt(lastOut),
      reason: OVERTIME_REASONS[random.between(0, OVERTIME_REASONS.length - 1)]!,
    };
  return undefined;
}

export async function addRequests(demo: Demo) {
  const { hr, people, today } = demo;
  const [helen, marco, ana, noel, liza, jomar, grace] = people as [
    Person,
    Person,
    Person,
    Person,
    Person,
    Person,
    Person,
  ];
  const reportTo = ({ id: supervisorId }: Person, team: Person[]) =>
    hr(workforceApi.change, { people: { only: idsOf(team), count: team.length }, supervisorId });
  await reportTo(helen, [marco]);
  await reportTo(marco, people.slice(2));
  await hr(chainSetApi.set, { tier1Superior: 'supervisor' });
  await hr(chainSetApi.set, { requestTypes: ['ot'], tier1Superior: 'supervisor', tier2Superior: 'next_up' });
  await hr(chainSetApi.set, {
    employeeId: grace.id,
    requestTypes: ['leave'],
    tier1ApproverId: liza.id,
    tier2ApproverId: marco.id,
  });

  await hr(leaveApi.addStatutory, {});
  const effectiveFrom = addDays(today, -180);
  const vacation = await hr(leaveTypeApi.create, {
    name: 'Vacation leave',
    grant: 'monthly',
    days: 15,
    carryOverDays: 10,
    convertible: true,
    effectiveFrom,
  });
  const sick = await hr(leaveTypeApi.create, {
    name: 'Sick leave',
    kind: 'sick',
    grant: 'yearly',
    days: 10,
    carryOverDays: 0,
    effectiveFrom,
  });
  await hr(leaveApi.adjust, {
    id: ana.id,
    leaveTypeId: vacation.id,
    days: 1,
    note: 'For helping at the company outing',
  });

  const history = [];
  for (const person of people.slice(2, 2 + PEOPLE_WITH_HISTORY))
    for (const day of await settledDays(demo, person))
      history.push({ person, date: day.date, fields: requestFor(demo, day, sick.id) });
  for (const { person, date, fields } of history.sort((a, b) => a.date.localeCompare(b.date)))
    if (fields) await play(demo, person, addDays(date, 1), fields, BOTH_APPROVE);

  const yesterday = addDays(today, -1);
  const monday = [7, 8, 9, 10, 11, 12, 13]
    .map((days) => addDays(today, days))
    .find((date) => weekdayOf(date) === 'mon')!;
  const holiday = (first: number, last: number, reason: string): Fields => ({
    type: 'leave',
    leaveTypeId: vacation.id,
    dateFrom: addDays(monday, first),
    dateTo: addDays(monday, last),
    reason,
  });
  const overtime = (reason: string): Fields => ({
    type: 'ot',
    dateFrom: yesterday,
    timeFrom: '17:00',
    timeTo: '19:00',
    reason,
  });

  await playIfPossible(demo, ana, addDays(today, -3), holiday(0, 1, 'Town fiesta'), [
    { action: 'reject', remark: 'Those are stock count days. Later that week is fine.' },
  ]);
  await playIfPossible(demo, ana, addDays(today, -2), holiday(2, 4, 'Family visit to Iloilo'));
  await playIfPossible(demo, grace, addDays(today, -2), { ...holiday(4, 4, 'Passport appointment'), half: 'first' }, [
    { action: 'approve', remark: 'I can cover the morning.' },
  ]);
  await playIfPossible(demo, ana, yesterday, overtime('Late dispatches'), [
    { action: 'approve', remark: 'I asked her to stay.' },
  ]);
  await playIfPossible(demo, liza, yesterday, overtime('Month-end closing'));
  await playIfPossible(demo, jomar, yesterday, {
    type: 'ob',
    dateFrom: monday,
    timeFrom: '13:00',
    timeTo: '17:00',
    reason: 'Stock count at a client’s site',
  });
  await playIfPossible(demo, noel, yesterday, holiday(7, 8, 'My daughter’s recital'), BOTH_APPROVE);
  await playIfPossible(demo, marco, yesterday, holiday(10, 11, 'A wedding in Tagaytay'));
  await marco.call(standInApi.add, { standInId: liza.id, dateFrom: addDays(monday, 10), dateTo: addDays(monday, 11) });
}
