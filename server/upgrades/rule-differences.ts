import { eq, inArray } from 'drizzle-orm';
import { insertAll } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { factChanges } from '@/server/db/schema/fact-changes';
import { paidSpans } from '@/server/db/schema/pay-positions';
import { loadPayrollEmployments } from '@/server/features/employees/payroll-employments';
import { loadLaw } from '@/server/features/law/tables';
import { loadTimeFacts } from '@/server/features/payroll/time-facts';
import { partsLess, partsOf } from '@/server/rules/pay/parts';
import { timePay } from '@/server/rules/pay/time-pay';
import type { Clock } from '@/server/services/clock';
import { byId } from '@/shared/collections';
import { type Minute, minuteOf } from '@/shared/company-time';
import { hasCode } from '@/shared/contract/api-error';
import { stepForEveryone } from './for-everyone';
import { computeRelease1Days } from './release-1-days';

async function pinDifferences(db: Db, ids: string[], now: Minute) {
  const rows = await db
    .select()
    .from(paidSpans)
    .leftJoin(factChanges, eq(factChanges.employeeId, paidSpans.employeeId))
    .where(inArray(paidSpans.employeeId, ids));
  const law = await loadLaw(db);
  const employments = byId(ids.flatMap(await loadPayrollEmployments(db, ids)));
  const { timeOf } = await loadTimeFacts(
    db,
    rows.map(({ paid_spans: { employmentId, span } }) => ({ employment: employments.get(employmentId)!, span })),
    now,
  );
  const pinned = rows.flatMap(({ paid_spans: row, fact_changes: change }) => {
    const { span } = row;
    try {
      const hasWaitingCorrection = change && change.since <= row.closesAt;
      const byOldRules = hasWaitingCorrection ? partsOf(timePay(timeOf(span, computeRelease1Days), law)) : span.paid;
      const ruleDifference = partsLess(partsOf(timePay(timeOf(span), law)), byOldRules);
      return Object.keys(ruleDifference).length ? { ...row, span: { ...span, ruleDifference } } : [];
    } catch (fault) {
      // Someone whose rate or shift has since been removed has no days to compare, and must not stop the upgrade.
      if (hasCode(fault, 'bad_record')) return [];
      throw fault;
    }
  });
  await insertAll(db, paidSpans, pinned, { overwrite: [paidSpans.span] });
}

/** Records what today's rules alone would change in each period that is already posted, so that no adjustment pays it. */
export const pinRuleDifferences = (clock: Clock) =>
  stepForEveryone('pin-rule-differences-1.2', (db, ids) => pinDifferences(db, ids, minuteOf(clock.now())));
