import type { Db } from '@/server/db/connection';
import { findEmployee } from '@/server/features/employees/lookup';
import { type Context, today } from '@/server/services/context';
import { countOf } from '@/shared/format';
import { checkCashRequests } from './cash-requests';
import type { Fault } from './checked';
import { checkFormats } from './formats';
import { checkLabourCosts } from './labour-costs';
import { checkLeave } from './leave';
import { checkLoans } from './loans';
import { checkPaidOnce } from './paid-once';
import { checkPayslips } from './payslips';
import { checkServiceCharges } from './service-charges';
import { checkYears } from './years';

const MOST_LISTED = 100;

async function throwIfAny(db: Db, faults: Fault[], scope: string) {
  if (!faults.length) return;
  const lines = [`${countOf(faults.length, 'fault')} in ${scope}:`];
  for (const { employeeId, message } of faults.slice(0, MOST_LISTED)) {
    const owner =
      employeeId &&
      (await findEmployee(db, employeeId).then(
        ({ employeeNo }) => employeeNo,
        () => employeeId,
      ));
    lines.push(owner ? `Employee ${owner}: ${message}` : message);
  }
  throw new Error(lines.join('\n'));
}

/** Says what it checked, or throws what it found. It reads one snapshot, so servers can go on writing meanwhile. */
export const verifyBooks = (context: Pick<Context, 'db' | 'clock'>) =>
  context.db.transaction(
    async (db) => {
      // The other checks read these values, so they need them sound.
      await throwIfAny(db, await checkFormats(db), 'the stored values');
      const payslips = await checkPayslips(db);
      const loans = await checkLoans(db);
      const leave = await checkLeave(db, today(context));
      const faults = [payslips, loans, leave].flatMap((checked) => checked.faults);
      faults.push(...(await checkPaidOnce(db)), ...(await checkYears(db)));
      faults.push(...(await checkCashRequests(db)));
      faults.push(...(await checkLabourCosts(db)), ...(await checkServiceCharges(db)));
      const scope = `${countOf(payslips.count, 'payslip')}, ${countOf(loans.count, 'loan ledger')} and ${countOf(leave.count, 'leave ledger')}`;
      await throwIfAny(db, faults, scope);
      return `${scope} are consistent.`;
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
