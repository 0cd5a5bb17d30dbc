import { requestApi } from '@/shared/api/requests';
import { addDays, daysBetween } from '@/shared/calendar';
import { clockOf, dateOfMinute } from '@/shared/company-time';
import { employmentOn, LATEST_DAYS } from '@/test/simulation/truth/people';

/** A request's times. Tapat works out the days that they fall on, unless the worker `namesDays`. */
export function timesToFile(date, [from, to], namesDays) {
  const dayOf = (minute) => (namesDays ? daysBetween(date, dateOfMinute(minute)) : null);
  return {
    ...(from && { timeFrom: clockOf(from), dayFrom: dayOf(from) }),
    ...(to && { timeTo: clockOf(to), dayTo: dayOf(to) }),
  };
}

/** A leaver's app shows only payslips, and stays so until their rehire is entered. */
export function hasTheApp(person, today) {
  const employment = employmentOn(person, today);
  return employment === person.employments[0] || employment?.hiredOn < addDays(today, -LATEST_DAYS);
}

/** The worker files for the scene's date, and each approver decides in turn. */
export function request({ person, date, random, enter }, daysAfter, claim, { rejected, leaveType } = {}) {
  enter(daysAfter, async ({ hr, worker, id, kept, tapat }) => {
    const fields = { ...claim, dateFrom: date, leaveTypeId: tapat.idOf(leaveType), reason: 'As agreed' };
    kept.request = hasTheApp(person, tapat.today)
      ? await worker(requestApi.file, fields)
      : await hr(requestApi.fileFor, { ...fields, employeeId: id });
  });
  const verdict = rejected ? { action: 'reject', remark: 'Not asked for' } : { action: 'approve' };
  enter(daysAfter + random.between(0, 2), async ({ kept, tapat }) => {
    for (const { tier } of kept.request?.waiting ?? [])
      await tapat.approvers[tier - 1](requestApi.decide, { id: kept.request.id, ...verdict });
  });
}
