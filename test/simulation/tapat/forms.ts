import { payrollApi } from '@/shared/api/payroll';
import { reportApi } from '@/shared/api/reports';
import { monthOf, yearOf } from '@/shared/calendar';
import { groupBy } from '@/shared/collections';
import { sumOf } from '@/shared/money';
import { centavosIn, tableOf } from '@/test/support/reports';
import { sideBySide } from './connection';

const rowsOf = async (hr, choice) => (await tableOf(await hr(reportApi.download, { format: 'csv', ...choice }))).rows;

const totalsOf = async (hr, choice) =>
  Object.fromEntries((await hr(reportApi.preview, choice)).totals.map(({ label, amount }) => [label, amount]));

/** An employer's 2316 totals and alphalist. */
export async function readYear({ hr }, employerId, year) {
  const certificates = await totalsOf(hr, { report: 'bir_2316', employerId, year });
  const choice = { report: 'alphalist', format: 'xlsx', employerId, year };
  const alphalist = (certificates.Compensation ? await rowsOf(hr, choice) : []).map((row) => ({
    row,
    tin: row.TIN,
    gross: centavosIn(row['Present: gross']),
    tax: centavosIn(row['Withheld as adjusted']) - centavosIn(row['Withheld by previous employer']),
  }));
  return { employerId, year, gross: certificates.Compensation, tax: certificates['Tax withheld'], alphalist };
}

async function readReturn({ hr }, employerId, month) {
  const rows = await rowsOf(hr, { report: 'bir_1601c', employerId, month });
  const item = (number) => centavosIn(rows.find(({ Item }) => Item === number).Amount);
  return { employerId, month, gross: item('14'), withheld: item('25') };
}

async function readRemittances({ hr }, employerId, month) {
  const totals = {};
  for (const fund of ['sss', 'philhealth', 'pagibig'])
    totals[fund] = (await totalsOf(hr, { report: fund, employerId, month }))['Total to remit'];
  return { employerId, month, totals };
}

async function readJournal({ hr }, _employerId, payPeriodId) {
  const rows = await rowsOf(hr, { report: 'journal', payPeriodId });
  const credited = (row) => centavosIn(row.Credit) - centavosIn(row.Debit);
  const netPayable = rows.filter(({ Account }) => Account === 'Net pay payable');
  const { offices } = await hr(payrollApi.costs, { id: payPeriodId });
  return { offices, imbalance: sumOf(rows, credited), net: sumOf(netPayable, credited) };
}

/** Every form that the payslips call for, each with the payslips that it must agree with. */
export async function readForms(tapat, all) {
  async function readEach(read, subjectOf) {
    const forms = [];
    await sideBySide(groupBy(all, (payslip) => payslip.employerId + subjectOf(payslip)).values(), (payslips) =>
      tapat.attempt(async () => {
        forms.push({ ...(await read(tapat, payslips[0].employerId, subjectOf(payslips[0]))), payslips });
      }),
    );
    return forms;
  }
  return {
    years: await readEach(readYear, ({ payDate }) => yearOf(payDate)),
    returns: await readEach(readReturn, ({ payDate }) => monthOf(payDate)),
    remittances: await readEach(readRemittances, ({ month }) => month),
    journals: await readEach(readJournal, ({ payPeriodId }) => payPeriodId),
  };
}
