import { getTableColumns, getTableName, inArray, isNotNull, sql } from 'drizzle-orm';
import type { MySqlColumn } from 'drizzle-orm/mysql-core';
import { BATCH_ROWS } from '@/server/db/bulk';
import { SEALED_TYPE } from '@/server/db/columns';
import type { Db } from '@/server/db/connection';
import { unseal } from '@/server/db/data-key';
import { unpack } from '@/server/db/packed-json';
import { roleGrants } from '@/server/db/schema/access';
import { companySettings } from '@/server/db/schema/company';
import { employeeSchedules } from '@/server/db/schema/employees';
import { employeeTerms } from '@/server/db/schema/employments';
import { holidays } from '@/server/db/schema/holidays';
import { importFiles } from '@/server/db/schema/imports';
import { labourCosts } from '@/server/db/schema/labour-costs';
import { groupPremiums, lawTables } from '@/server/db/schema/law';
import { leaveTypes } from '@/server/db/schema/leave';
import { payChanges } from '@/server/db/schema/maker-checker';
import { messages } from '@/server/db/schema/messages';
import { payItems } from '@/server/db/schema/pay-catalogue';
import { payGroups, payPeriods, replacedDrafts } from '@/server/db/schema/pay-groups';
import { openingBalances } from '@/server/db/schema/pay-items';
import { paidSpans, payPositions } from '@/server/db/schema/pay-positions';
import { payslipDetails } from '@/server/db/schema/payslips';
import { punches } from '@/server/db/schema/punches';
import { bankTemplates, fileSettings } from '@/server/db/schema/reports';
import { requests } from '@/server/db/schema/requests';
import { shifts } from '@/server/db/schema/shifts';
import { suspensions } from '@/server/db/schema/suspensions';
import { timeTotals } from '@/server/db/schema/time-totals';
import { undoParts } from '@/server/db/schema/undo';
import { storedReachValues } from '@/server/db/stored/access';
import { storedTemplateMatches } from '@/server/db/stored/bank-templates';
import { storedCarry } from '@/server/db/stored/carry';
import { storedDays } from '@/server/db/stored/days';
import { storedTermValue } from '@/server/db/stored/employments';
import { storedIds, storedNames } from '@/server/db/stored/fields';
import type { StoredFormat } from '@/server/db/stored/format';
import { storedImportCounts, storedRowMends } from '@/server/db/stored/imports';
import { storedCostPart } from '@/server/db/stored/labour-costs';
import { storedGroupRates, storedLawTable } from '@/server/db/stored/law';
import { storedLeaveTerms } from '@/server/db/stored/leave';
import { storedMessage } from '@/server/db/stored/messages';
import { storedOpeningBalance } from '@/server/db/stored/opening-balances';
import { storedDateRanges, storedPaidSpan } from '@/server/db/stored/paid-spans';
import { storedPayChange } from '@/server/db/stored/pay-changes';
import {
  storedCitations,
  storedCutoffRules,
  storedReplacedPayslips,
  storedRunCosts,
  storedRunFailures,
} from '@/server/db/stored/pay-groups';
import { storedPayItemTerms } from '@/server/db/stored/pay-items';
import { storedLines } from '@/server/db/stored/payslip-lines';
import {
  storedApprovals,
  storedEmployerShares,
  storedLoanBalances,
  storedPayslipTerms,
  storedTaxItems,
  storedYearToDate,
} from '@/server/db/stored/payslips';
import { storedProblems } from '@/server/db/stored/problems';
import { storedReviewMarks } from '@/server/db/stored/punches';
import { storedRequestDays } from '@/server/db/stored/requests';
import { storedRestDays, storedShiftTerms } from '@/server/db/stored/schedules';
import { storedCompanySettings, storedFileSettings } from '@/server/db/stored/settings';
import { storedFigures } from '@/server/db/stored/time-totals';
import { storedReplaced } from '@/server/db/stored/undo';
import { batchesOf } from '@/shared/collections';
import type { Fault } from './checked';

type Format = Pick<StoredFormat<unknown>, 'faultIn'>;

export const JSON_COLUMNS: [MySqlColumn, Format][] = [
  [companySettings.settings, storedCompanySettings],
  [employeeSchedules.restDays, storedRestDays],
  [employeeTerms.value, storedTermValue],
  [bankTemplates.matches, storedTemplateMatches],
  [fileSettings.settings, storedFileSettings],
  [groupPremiums.rates, storedGroupRates],
  [holidays.departments, storedNames],
  [holidays.officeIds, storedIds],
  [holidays.payGroupIds, storedIds],
  [importFiles.mends, storedRowMends],
  [importFiles.saved, storedImportCounts],
  [labourCosts.part, storedCostPart],
  [lawTables.figures, storedLawTable],
  [leaveTypes.terms, storedLeaveTerms],
  [messages.phrase, storedMessage],
  [openingBalances.balance, storedOpeningBalance],
  [paidSpans.span, storedPaidSpan],
  [payChanges.change, storedPayChange],
  [payGroups.cutoffRules, storedCutoffRules],
  [payItems.terms, storedPayItemTerms],
  [payPeriods.citations, storedCitations],
  [payPeriods.costs, storedRunCosts],
  [payPeriods.employeeIds, storedIds],
  [payPeriods.failures, storedRunFailures],
  [payPositions.gaps, storedDateRanges],
  [payslipDetails.adjustedDays, storedDays],
  [payslipDetails.approvals, storedApprovals],
  [payslipDetails.carry, storedCarry],
  [payslipDetails.days, storedDays],
  [payslipDetails.employer, storedEmployerShares],
  [payslipDetails.items, storedTaxItems],
  [payslipDetails.lines, storedLines],
  [payslipDetails.loans, storedLoanBalances],
  [payslipDetails.problems, storedProblems],
  [payslipDetails.terms, storedPayslipTerms],
  [payslipDetails.yearToDate, storedYearToDate],
  [punches.marks, storedReviewMarks],
  [replacedDrafts.payslips, storedReplacedPayslips],
  [requests.days, storedRequestDays],
  [roleGrants.within, storedReachValues],
  [shifts.terms, storedShiftTerms],
  [suspensions.officeIds, storedIds],
  [timeTotals.figures, storedFigures],
  [undoParts.replaced, storedReplaced],
];

function faultIn(column: MySqlColumn, format: Format, stored: string | Buffer) {
  try {
    if (typeof stored === 'string') return format.faultIn(stored);
    return format.faultIn(column.getSQLType() === SEALED_TYPE ? String(unseal(stored)) : unpack(stored));
  } catch (error) {
    return `It can’t be read. ${(error as Error).message}`;
  }
}

async function checkColumn(db: Db, column: MySqlColumn, format: Format) {
  const { table } = column;
  // Each table's primary key begins with its first column.
  const key = Object.values<MySqlColumn>(getTableColumns(table))[0]!;
  const keys = (await db.selectDistinct({ key }).from(table).where(isNotNull(column))).map((row) => row.key);
  const faults: Fault[] = [];
  for (const batch of batchesOf(keys, BATCH_ROWS)) {
    const rows = await db
      .select({ key, stored: sql<string | Buffer | null>`${column}` })
      .from(table)
      .where(inArray(key, batch));
    for (const row of rows) {
      const fault = row.stored !== null && faultIn(column, format, row.stored);
      if (fault) faults.push({ message: `Row ${row.key} of ${getTableName(table)}: ${fault}` });
    }
  }
  return faults;
}

/** Holds every stored JSON value to its schema, which ordinary reading doesn't. */
export async function checkFormats(db: Db): Promise<Fault[]> {
  const faults: Fault[][] = [];
  for (const [column, format] of JSON_COLUMNS) faults.push(await checkColumn(db, column, format));
  return faults.flat();
}
