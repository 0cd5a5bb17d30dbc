import { eq, getTableColumns, isNotNull, sql } from 'drizzle-orm';
import { employments } from '@/server/db/schema/employments';
import { payslipDetails, payslips } from '@/server/db/schema/payslips';

// Payslips alone are read from the database. The API gives their lines one payslip at a time, which would double a run's cost.

const { lines, items, days, employer, yearToDate } = payslipDetails;
const { id, payDate, gross, contributions, taxable, tax, net } = payslips;

const sealed = [
  payDate,
  gross,
  contributions,
  taxable,
  tax,
  net,
  lines,
  items,
  employer,
  yearToDate,
  sql`md5(${days})`,
];
const seal = sql`md5(concat_ws('|', ${sql.join(sealed, sql`, `)}))`;

const select = ({ server }, columns) =>
  server.context.db.select(columns).from(payslips).innerJoin(payslipDetails, eq(payslipDetails.payslipId, id));

/** A fingerprint of each of a run's payslips, with its locked days. */
export const readSeals = (tapat, runId) =>
  select(tapat, { id, employeeId: payslips.employeeId, seal }).where(eq(payslips.payPeriodId, runId));

/** Each person's are in the order of posting. */
export const readPostedPayslips = (tapat) =>
  select(tapat, { ...getTableColumns(payslips), lines, employer, seal, hiredOn: employments.hiredOn })
    .innerJoin(employments, eq(employments.id, payslips.employmentId))
    .where(isNotNull(payslips.serial))
    .then((rows) => rows.sort((a, b) => a.serial - b.serial));
