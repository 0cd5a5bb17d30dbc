import type { Db } from '@/server/db/connection';
import { loadEmployments } from '@/server/features/employees/history';
import { loadLaw } from '@/server/features/law/tables';
import { unbrokenDatesOn } from '@/server/rules/employment';
import {
  BENEFIT_PERCENT,
  benefitDatesOf,
  payableSickDays,
  qualifyingMonths,
  sssBenefitFor,
  usualMaternityDays,
} from '@/server/rules/statutory/sss-benefits';
import { type BenefitComputation, MOST_BENEFIT_DAYS } from '@/shared/api/sss-benefits';
import { type CalendarDate, daysBetween, inForceOn } from '@/shared/calendar';
import { loadSssLeave } from './leave';
import { loadSalaryCredits } from './salary-credits';
import type { Benefit } from './standing';

export const lengthOf = ({ start, end }: Benefit) => daysBetween(start, end) + 1;

export async function mostDaysOf(db: Db, benefit: Benefit) {
  if (benefit.kind === 'maternity') return Math.min(lengthOf(benefit), MOST_BENEFIT_DAYS);
  const claimedBefore = (await loadSssLeave(db, [benefit.employeeId]))
    .filter(({ kind, cancelled, requestId }) => kind === benefit.kind && !cancelled && requestId !== benefit.requestId)
    .flatMap((leave) => (leave.claim?.days ? benefitDatesOf(leave, leave.claim.days) : []));
  return Math.min(payableSickDays(benefit, claimedBefore), MOST_BENEFIT_DAYS);
}

/** Someone who has left claims the later days of a sickness from SSS. */
async function daysWhileEmployed(db: Db, { employeeId, start, end }: Benefit) {
  const { separatedOn } = unbrokenDatesOn((await loadEmployments(db, [employeeId])).get(employeeId)!, start);
  return Math.max(0, daysBetween(start, separatedOn ?? end) + 1);
}

/** What the salary credits give. A day or count that is left out is the confirmed one, or else the usual. */
export async function computeBenefit(
  db: Db,
  benefit: Benefit,
  chosen: { eventOn?: CalendarDate; days?: number },
): Promise<BenefitComputation> {
  const { kind, claim, employeeId } = benefit;
  const eventOn = chosen.eventOn ?? claim?.eventOn ?? benefit.start;
  const [law, months, mostDays] = await Promise.all([
    loadLaw(db),
    loadSalaryCredits(db, employeeId, qualifyingMonths(eventOn)),
    mostDaysOf(db, benefit),
  ]);
  const usualDays =
    kind === 'maternity'
      ? usualMaternityDays(lengthOf(benefit))
      : Math.min(mostDays, await daysWhileEmployed(db, benefit));
  const days = chosen.days ?? claim?.days ?? usualDays;
  const creditLimit = (inForceOn(law.sss, eventOn) ?? law.sss[0]!).regularCreditLimit;
  const { atMaximum, ...result } = sssBenefitFor(kind, days, months, creditLimit);
  const unknown = months.filter(({ source }) => source === 'missing' || source === 'incomplete');
  const monthsNeeded = atMaximum ? [] : unknown.map(({ month }) => month);
  return { ...result, eventOn, days, mostDays, percent: BENEFIT_PERCENT[kind], creditLimit, months, monthsNeeded };
}
