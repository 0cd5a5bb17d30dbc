import { readSigners } from '@/server/features/payroll/checker/standing';
import { loadOfficeCosts, loadPayslipCosts } from '@/server/features/payroll/office-costs';
import { agreedRateOf } from '@/server/rules/reports/payslip-rates';
import { paidAs } from '@/server/rules/reports/remittance';
import { drawSignatures } from '@/server/services/pdf/blocks';
import {
  EARNING_SECTIONS,
  LINE_NAMES,
  LINE_SECTIONS,
  type LineCode,
  PAYSLIP_KINDS,
  PAYSLIP_SECTIONS,
  type PayslipSection,
} from '@/shared/api/payslips';
import { codesOf } from '@/shared/collections';
import { type Centavos, sumOf } from '@/shared/money';
import { figure, type ListColumn, type Listed, money, WHO, words } from './columns';
import { listFile } from './files';
import { itemColumns, itemsAmong, type WithItems } from './item-columns';
import { drawOfficeCosts, type InOffices, officeColumns } from './labour-cost/in-register';
import { draftPay, inRun, type PayslipWith, postedPay } from './posted-pay';
import { hourColumns, loadHours, type WithHours } from './register-hours';
import { chosenRun, type PrepareReport } from './report';

type Row = PayslipWith<'terms'> &
  InOffices &
  WithHours &
  WithItems & { employee: Listed; amounts: Partial<Record<LineCode, Centavos>> };

const ALWAYS_SHOWN: LineCode[] = ['basic', 'sss', 'philhealth', 'pagibig', 'tax'];

const codesIn = (...sections: PayslipSection[]) =>
  codesOf(LINE_SECTIONS).filter((code) => sections.includes(LINE_SECTIONS[code]));

const isHourly = ({ terms }: Row) => terms.rateKind === 'hourly';
const HOURLY_RATE = figure<Row>('Hourly rate', (row) => (isHourly(row) ? agreedRateOf(row.terms) : null));

function columnsFor(rows: Row[], { draft, onPaper }: { draft: boolean; onPaper: boolean }): ListColumn<Row>[] {
  const byLine = (...sections: PayslipSection[]) =>
    codesIn(...sections).flatMap((code) => {
      const ofItems = itemColumns(rows, code);
      if (ofItems.length) return ofItems;
      const isShown = ALWAYS_SHOWN.includes(code) || rows.some(({ amounts }) => amounts[code]);
      return isShown ? money<Row>(LINE_NAMES[code], ({ amounts }) => amounts[code] ?? 0) : [];
    });
  const bySection = (...sections: PayslipSection[]) =>
    sections.map((section) => {
      const codes = codesIn(section);
      return money<Row>(PAYSLIP_SECTIONS[section], ({ amounts }) => sumOf(codes, (code) => amounts[code] ?? 0));
    });
  const amountsOf = onPaper ? bySection : byLine;
  const pay: ListColumn<Row>[] = [
    ...amountsOf(...EARNING_SECTIONS),
    money('Gross pay', ({ gross }) => gross),
    ...byLine('contributions', 'tax'),
    ...amountsOf('deductions'),
    ...byLine('reimbursements'),
    money('Net pay', ({ net }) => net),
  ];
  const status = words<Row>('Status', ({ held }) => (draft ? 'Draft' : held ? 'On hold' : 'Posted'), 10);
  if (onPaper) return [...WHO, status, ...hourColumns(rows, onPaper), ...pay];
  return [
    ...WHO,
    status,
    words('Department', ({ department }) => department, 20),
    words('Kind', ({ kind }) => PAYSLIP_KINDS[kind]),
    figure('Daily rate', ({ terms }) => terms.dailyRate),
    ...(rows.some(isHourly) ? [HOURLY_RATE] : []),
    ...pay,
    money('Taxable pay', ({ taxable }) => taxable),
    money('Employer cost', ({ employerCost }) => employerCost),
    ...hourColumns(rows, onPaper),
    ...officeColumns(rows),
  ];
}

export const register: PrepareReport = async (request) => {
  const run = await chosenRun(request, { orDraft: true });
  const draft = run.status !== 'posted';
  const inDivision = request.division.payslipsOf(run);
  const pay = draft
    ? draftPay(request.db, run, inDivision)
    : postedPay(request.db, request.employer, inRun(run), inDivision);
  const [ids, totals] = await Promise.all([pay.people(), pay.totals()]);
  return {
    subject: run.subject,
    people: ids.length,
    totals,
    warnings: [draft && 'This run is not posted, so every page of its register says “Draft”.'],
    async write() {
      const rows: Row[] = [];
      const officesOf = await loadPayslipCosts(request.db, run);
      const officeCosts = inDivision ? [] : await loadOfficeCosts(request.db, run.id);
      const timeOf = await loadHours(request.db, run);
      for await (const { employee, payslips } of pay.each(ids, ['lines', 'terms']))
        for (const { lines, ...payslip } of payslips)
          rows.push({
            ...payslip,
            employee,
            offices: officesOf?.(payslip) ?? [],
            time: timeOf(payslip.employmentId, lines),
            payItems: itemsAmong(lines),
            amounts: Object.fromEntries(lines.map(({ code }) => [code, paidAs({ lines }, code)])),
          });
      const { preparedBy, approvedBy } = await readSigners(request.db, run);
      return listFile(request, {
        subject: run.subject,
        remark: approvedBy && `Prepared by ${preparedBy} · Approved by ${approvedBy}`,
        draft,
        rows,
        columns: columnsFor(rows, { draft, onPaper: request.format === 'pdf' }),
        print: {
          below(paper) {
            drawOfficeCosts(paper, officeCosts);
            drawSignatures(paper, [
              { role: 'Prepared by', name: preparedBy },
              { role: 'Checked by' },
              { role: 'Approved by', name: approvedBy },
            ]);
          },
        },
      });
    },
  };
};
