import { deductionApi } from '@/shared/api/deductions';
import { leaveApi } from '@/shared/api/leave';
import { byId, groupBy } from '@/shared/collections';
import { LEAVE_TYPES } from '@/test/simulation/truth/company';
import { sideBySide } from './connection';
import { readForms } from './forms';
import { readPostedPayslips } from './payslips';
import { readDays } from './time-sheets';

export async function allRows(call, route, query = {}) {
  const rows = [];
  for (let total = Infinity; rows.length < total;) {
    const page = await call(route, { ...query, offset: rows.length, limit: 500 });
    rows.push(...page.rows);
    total = page.rows.length && page.total;
  }
  return rows;
}

/** All that Tapat says at the end of a story. `files` has each record's payslips, days, loans and leave ledger. */
export async function readEverything(tapat, records) {
  const { hr, seen } = tapat;
  const runs = byId(seen.runs);
  const posted = (await readPostedPayslips(tapat)).map((each) => ({ ...each, run: runs.get(each.payPeriodId) }));
  const payslips = groupBy(posted, ({ employeeId }) => employeeId);
  const loans = groupBy(await allRows(hr, deductionApi.list), ({ employeeId }) => employeeId);
  const files = records.map((record) => ({
    record,
    payslips: payslips.get(record.id) ?? [],
    loans: loans.get(record.id) ?? [],
  }));
  await sideBySide(files, (file) =>
    tapat.attempt(async () => {
      file.leave = await hr(leaveApi.ledger, { id: file.record.id, leaveTypeId: tapat.idOf(LEAVE_TYPES.vacation) });
      file.days = await readDays(tapat, file.record);
    }, file.record),
  );
  // After a refusal Tapat lacks part of someone's story, and the refusal is all that is reported of them.
  const refused = new Set(seen.refusals.map(({ record }) => record?.person));
  const whole = files.filter(({ record }) => !refused.has(record.person));
  return { ...seen, records, posted, files: whole, forms: await readForms(tapat, posted) };
}
