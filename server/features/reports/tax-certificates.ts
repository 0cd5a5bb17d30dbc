import { findEmployee, nameOf } from '@/server/features/employees/lookup';
import { certificateItems, type FormItem, hasSubstitutedFiling } from '@/server/rules/reports/tax-year';
import { drawFacts, drawHeading, drawSignatures } from '@/server/services/pdf/blocks';
import type { Cell, Paper } from '@/server/services/pdf/paper';
import { formatDate, formatRange } from '@/shared/format';
import { formatGovernmentNumber } from '@/shared/government-numbers';
import { formatAmount, formatPeso } from '@/shared/money';
import { filingName } from './columns';
import { documentsFile, nameOfFile, numberOf, signatoryOf } from './files';
import { chosen, type Maker, type Order } from './report';
import { loadReleased } from './tax-form-releases';
import { loadTaxYears, type PersonYear, summaryOfYears } from './tax-years';

const DECLARATION =
  'We declare, under the penalties of perjury, that this certificate was made in good faith and is, to the best of our knowledge, true and correct under the National Internal Revenue Code and its regulations.';
const SUBSTITUTED =
  'With one employer in the year and the right tax withheld, the employee is listed for substituted filing in BIR Form 1604-C.';

function cellsOf(item: FormItem | undefined): Cell[] {
  const style = item?.[1].startsWith('Total') ? 'strongCell' : 'cell';
  return [
    { text: item?.[0] ?? '', style: 'caption', share: 2.5 },
    { text: item?.[1] ?? '', style, share: 15 },
    { text: item ? formatAmount(item[2]) : '', style, share: 7, figure: true },
  ];
}

function drawItems(paper: Paper, heading: string, items: FormItem[]) {
  const half = Math.ceil(items.length / 2);
  drawHeading(paper, heading);
  for (let index = 0; index < half; index++)
    paper.row([...cellsOf(items[index]), { text: '' }, ...cellsOf(items[index + half])], { ruled: true, padding: 2.5 });
}

function drawCertificate(paper: Paper, person: PersonYear, order: Order) {
  const [{ employee, wage, previousEmployer }, { company }] = [person, order];
  paper.begin(
    `BIR Form 2316${person.final ? '' : ' (not final)'}`,
    'Certificate of Compensation Payment / Tax Withheld',
  );
  drawFacts(paper, [
    ['1 Year', String(person.year)],
    ['2 Period', formatRange(person.employed)],
    ['3 TIN', numberOf(employee, 'tin')],
    ['5 RDO code', company.rdoCode],
  ]);
  drawFacts(paper, [
    ['4 Employee', filingName(employee)],
    ['6 Address', employee.address],
  ]);
  drawFacts(paper, [
    ['7 Date of birth', employee.birthDate && formatDate(employee.birthDate)],
    ['8 Contact number', employee.phone],
    ['9, 10 Minimum wage: day, month', wage && `${formatPeso(wage.dailyRate)}, ${formatPeso(wage.monthlyRate)}`],
    ['11 Minimum wage earner', person.minimumWageEarner ? 'Yes' : 'No'],
  ]);
  drawHeading(paper, 'Present employer');
  drawFacts(paper, [
    ['12 TIN', numberOf(company, 'tin')],
    ['15 Type of employer', 'Main'],
  ]);
  drawFacts(paper, [
    ['13 Name', company.name],
    ['14 Address', [company.address, company.zipCode].filter(Boolean).join(' ')],
  ]);
  drawHeading(paper, 'Previous employer');
  drawFacts(paper, [
    ['16 TIN', previousEmployer?.tin && formatGovernmentNumber('tin', previousEmployer.tin)],
    ['17 Name', previousEmployer?.name],
    ['18 Address', previousEmployer?.address, 2],
  ]);
  paper.onNextPage = () => drawFacts(paper, [['4 Employee', filingName(employee)]]);
  const { summary, exempt, taxed } = certificateItems(person);
  drawItems(paper, 'Summary, in pesos', summary);
  drawItems(paper, 'Non-taxable compensation', exempt);
  drawItems(paper, 'Taxable compensation', taxed);
  drawSignatures(
    paper,
    [signatoryOf(order), { name: nameOf(employee), role: 'Employee’s signature and date' }],
    hasSubstitutedFiling(person) ? `${DECLARATION} ${SUBSTITUTED}` : DECLARATION,
  );
}

export const bir2316: Maker = async (order) => {
  const [year, { employeeId }] = [chosen(order, 'year'), order.choice];
  const subject = employeeId ? `${nameOf(await findEmployee(order.db, employeeId))}, ${year}` : String(year);
  const [people, released] = await Promise.all([
    loadTaxYears(order, year, employeeId),
    loadReleased(order.db, year, employeeId),
  ]);
  return {
    subject,
    ...summaryOfYears(people),
    release: {
      ready: people.filter(({ final, employee }) => final || released.has(employee.id)).length,
      released: released.size,
    },
    write: () =>
      documentsFile(order, nameOfFile(order, subject), people, people.length, (paper, person) =>
        drawCertificate(paper, person, order),
      ),
  };
};
