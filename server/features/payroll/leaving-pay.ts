import { eq } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { payslipDetails } from '@/server/db/schema/payslips';
import { findPayGroup } from '@/server/features/pay-groups/periods';
import { handle } from '@/server/http/handler';
import { termOn } from '@/server/rules/employee-terms';
import { withRegularItems } from '@/server/rules/pay/items/regular-allowances';
import { asFirstPaid, type LeavingFacts, leavingPayByLaw, leavingPayDue } from '@/server/rules/pay/leaving-pay';
import { sumOfParts } from '@/server/rules/pay/parts';
import { rateAt } from '@/server/rules/pay/rates';
import { reachOf } from '@/server/services/reach';
import { hasPayGroup } from '@/shared/access';
import { leavingApi } from '@/shared/api/leaving';
import { minuteOf } from '@/shared/company-time';
import { forbidden, invalid, notFound } from '@/shared/contract/api-error';
import { isRetirement } from '@/shared/leaving-causes';
import { sumOf } from '@/shared/money';
import { periodHolding } from '@/shared/pay-calendar';
import { wordLines } from '@/shared/pay-wording/lines';
import { findPayrollEmployments, type PayeeEmployment } from './employments';
import { loadLeavingFacts } from './leaving-facts';
import { loadTimeFacts } from './time-facts';

async function findLeavingPaid(db: Db, { position }: PayeeEmployment) {
  if (!position) return undefined;
  const { carry, payslipId } = payslipDetails;
  const [latest] = await db.select({ carry }).from(payslipDetails).where(eq(payslipId, position.payslipId));
  return latest?.carry.leaving;
}

function whyNone({ leavingCause, birthDate }: LeavingFacts) {
  if (!isRetirement(leavingCause)) return 'cause' as const;
  return birthDate ? ('not_eligible' as const) : ('no_birth_date' as const);
}

/** The final payslip's own rule, for a separation that need not be recorded yet. */
export const leavingPayHandler = handle(leavingApi.pay, async (context) => {
  const { db, clock, input } = context;
  const { separatedOn, leavingCause, leavingPay = null, exGratia = null } = input;
  const employments = await findPayrollEmployments(db, input.id);
  const stored = employments.find(({ id }) => id === input.employmentId);
  if (!stored) throw notFound('employment');
  if (separatedOn < stored.hiredOn) throw invalid({ separatedOn: 'The last day can’t be before the hire date.' });
  const payGroupId = termOn(stored.terms, 'payGroupId', separatedOn);
  if (!payGroupId) return { whyNoneByLaw: 'not_on_payroll' as const, lines: [], alreadyPaid: 0 };
  if (!hasPayGroup(reachOf(context), payGroupId))
    throw forbidden('On that day they are in a pay group that you don’t look after. Its payroll officer can see this.');

  const employment = { ...stored, separatedOn, leavingCause, leavingPay, exGratia };
  const group = await findPayGroup(db, payGroupId);
  const period = periodHolding(group, separatedOn);
  const span = { ...period, period, frequency: group.frequency, firstPeriodStart: group.firstPeriodStart };
  const [{ timeOf }, loaded, before] = await Promise.all([
    loadTimeFacts(db, [{ employment, span }], minuteOf(clock.now())),
    loadLeavingFacts(db, [{ employment, employments }], group.frequency),
    findLeavingPaid(db, stored),
  ]);
  const time = timeOf(span);
  const facts = asFirstPaid(withRegularItems(loaded.get(employment.id)!, time), before);
  const rate = rateAt(time, separatedOn);
  const due = leavingPayDue(facts, rate);
  return {
    whyNoneByLaw: leavingPayByLaw(facts, rate).amount ? null : whyNone(facts),
    lines: due.map(({ line, parts }) => ({ ...wordLines([line])[0]!, taxFree: parts.exempt ?? 0 })),
    alreadyPaid: sumOf(Object.values(before?.paid ?? {}), sumOfParts),
  };
});
