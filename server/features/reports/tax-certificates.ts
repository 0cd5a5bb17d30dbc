import { loadEmployers } from '@/server/features/company/employers';
import { findEmployee, nameOf } from '@/server/features/employees/lookup';
import { wordEmployments } from '@/server/rules/reports/employments';
import { certificateItems, type FormItem, hasSubstitutedFiling } from '@/server/rules/reports/tax-year';
import { drawFacts, drawHeading, drawSignatures } from '@/server/services/pdf/blocks';
import type { Cell, Paper } from '@/server/services/pdf/paper';
import type { Employer } from '@/shared/api/employers';
import { byId } from '@/shared/collections';
import { formatDate, formatRange } from '@/shared/format';
import { formatGovernmentNumber } from '@/shared/government-numbers';
import { formatAmount, formatPeso } from '@/shared/money';
import { filingName } from './columns';
import { documentsFile, nameOfFile, numberOf, signatoryOf } from './files';
import { chosen, type PrepareReport, type ReportRequest } from './report';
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

const addressOf = ({ address, zipCode }: Employer) => [address, zipCode].filter(Boolean).join(' ');

function wordMinimumWageStatus({ minimumWageEarner, hadMinimumWagePay }: PersonYear) {
  if (minimumWageEarner) return 'Yes';
  return hadMinimumWagePay ? 'Earlier in the year' : 'No';
}

/** The form has room for one, and its amounts add up all that there were. */
function drawPreviousEmployers(paper: Paper, { previousEmployer }: PersonYear, employers: Map<string, Employer>) {
  const sisters = (previousEmployer?.employerIds ?? [])
    .map((id) => employers.get(id)!)
    .map((sister) => ({ ...sister, address: addressOf(sister) }));
  const hasOutsider = previousEmployer?.name || previousEmployer?.tin;
  drawHeading(paper, 'Previous employer');
  for (const previous of hasOutsider || !sisters.length ? [previousEmployer, ...sisters] : sisters)
    drawFacts(paper, [
      ['16 TIN', previous?.tin && formatGovernmentNumber('tin', previous.tin)],
      ['17 Name', previous?.name],
      ['18 Address', previous?.address, 2],
    ]);
}

/** Says what the form's one period can't: that it has a gap, or that it is only when pay came. */
function noteOnPeriod({ employments, employed }: PersonYear) {
  const hasLeftBefore = employments.some(({ separatedOn }) => separatedOn && separatedOn < employed.start);
  return (employments.length > 1 || hasLeftBefore) && `Employed ${wordEmployments(employments, employed.end)}.`;
}

function drawCertificate(paper: Paper, person: PersonYear, request: ReportRequest, employers: Map<string, Employer>) {
  const { employee, wage } = person;
  const { employer } = request;
  paper.begin(
    `BIR Form 2316${person.final ? '' : ' (not final)'}`,
    'Certificate of Compensation Payment / Tax Withheld',
  );
  drawFacts(paper, [
    ['1 Year', String(person.year)],
    ['2 Period', formatRange(person.employed)],
    ['3 TIN', numberOf(employee, 'tin')],
    ['5 RDO code', employer.rdoCode],
  ]);
  const note = noteOnPeriod(person);
  if (note) paper.row([{ text: note, style: 'caption' }], { padding: 1 });
  drawFacts(paper, [
    ['4 Employee', filingName(employee)],
    ['6 Address', employee.address],
  ]);
  drawFacts(paper, [
    ['7 Date of birth', employee.birthDate && formatDate(employee.birthDate)],
    ['8 Contact number', employee.phone],
    ['9, 10 Minimum wage: day, month', wage && `${formatPeso(wage.dailyRate)}, ${formatPeso(wage.monthlyRate)}`],
    ['11 Minimum wage earner', wordMinimumWageStatus(person)],
  ]);
  drawHeading(paper, 'Present employer');
  drawFacts(paper, [
    ['12 TIN', numberOf(employer, 'tin')],
    ['15 Type of employer', 'Main'],
  ]);
  drawFacts(paper, [
    ['13 Name', employer.name],
    ['14 Address', addressOf(employer)],
  ]);
  drawPreviousEmployers(paper, person, employers);
  paper.onNextPage = () => drawFacts(paper, [['4 Employee', filingName(employee)]]);
  const { summary, exempt, taxed } = certificateItems(person);
  drawItems(paper, 'Summary, in pesos', summary);
  drawItems(paper, 'Non-taxable compensation', exempt);
  drawItems(paper, 'Taxable compensation', taxed);
  drawSignatures(
    paper,
    [signatoryOf(request), { name: nameOf(employee), role: 'Employee’s signature and date' }],
    hasSubstitutedFiling(person) ? `${DECLARATION} ${SUBSTITUTED}` : DECLARATION,
  );
}

export const bir2316: PrepareReport = async (request) => {
  const { db, employer } = request;
  const { employeeId } = request.choice;
  const year = chosen(request, 'year');
  const subject = employeeId ? `${nameOf(await findEmployee(db, employeeId))}, ${year}` : String(year);
  const [people, released, employers] = await Promise.all([
    loadTaxYears(request, employer, year, employeeId),
    loadReleased(db, employer, year, employeeId),
    loadEmployers(db).then(byId),
  ]);
  return {
    subject,
    ...summaryOfYears(people),
    release: {
      ready: people.filter(({ final, employee }) => final || released.has(employee.id)).length,
      released: released.size,
    },
    write: () =>
      documentsFile(request, nameOfFile(request, subject), people, people.length, (paper, person) =>
        drawCertificate(paper, person, request, employers),
      ),
  };
};
