import { loadEmployers } from '@/server/features/company/employers';
import { findEmployee, nameOf } from '@/server/features/employees/lookup';
import { wordEmployments } from '@/server/rules/reports/employments';
import { writeDate } from '@/server/rules/reports/plain-text';
import { certificateItems, hasSubstitutedFiling } from '@/server/rules/reports/tax-year';
import { BlankForm, type Comb } from '@/server/services/pdf/blank-form';
import { streamPdf } from '@/server/services/pdf/document';
import { type FormFiller, formFiller } from '@/server/services/pdf/form-entries';
import type { Employer } from '@/shared/api/employers';
import { mobileDigitsOf } from '@/shared/banks';
import { byId } from '@/shared/collections';
import { formatGovernmentNumber } from '@/shared/government-numbers';
import { type Boxes2316, drawBlank2316, LONG_BOND } from './blank-2316';
import { filingName } from './columns';
import { nameOfFile } from './files';
import { chosen, type PrepareReport, type ReportRequest } from './report';
import { loadReleased } from './tax-form-releases';
import { loadTaxYears, type PersonYear, summaryOfYears } from './tax-years';

type Party = Pick<Employer, 'name' | 'tin' | 'address'> & Partial<Pick<Employer, 'zipCode'>>;

/** A TIN with no branch code is the head office's, or a person's. */
function fillTin(fill: FormFiller, combs: Comb[], tin: string | null) {
  if (!tin) return;
  const groups = formatGovernmentNumber('tin', tin).split('-');
  combs.forEach((comb, index) => fill.digits(comb, (groups[index] ?? '').padStart(comb.places, '0')));
}

/** Only an employer has a ZIP code on record. Anyone else's is read from the end of their address. */
function fillAddress(
  fill: FormFiller,
  boxes: Boxes2316['present']['address'],
  { address, zipCode }: Omit<Party, 'name'>,
) {
  fill.text(boxes.text, address);
  fill.digits(boxes.code, zipCode ?? /[ ,](\d{4})$/.exec(address ?? '')?.[1]);
}

function fillEmployer(fill: FormFiller, boxes: Boxes2316['present'], employer: Party) {
  fillTin(fill, boxes.tin, employer.tin);
  fill.text(boxes.name, employer.name);
  fillAddress(fill, boxes.address, employer);
}

function fillEmployee(fill: FormFiller, boxes: Boxes2316['employee'], person: PersonYear, { rdoCode }: Employer) {
  const { employee, wage } = person;
  const phone = employee.phone?.replace(/\D/g, '') ?? '';
  fillTin(fill, boxes.tin, employee.tin);
  fill.text(boxes.name.text, filingName(employee));
  fill.digits(boxes.name.code, rdoCode);
  fillAddress(fill, boxes.address, employee);
  fill.digits(boxes.birthDate, employee.birthDate && writeDate(employee.birthDate, 'MMDDYYYY'));
  fill.digits(boxes.phone, mobileDigitsOf(phone) ? `0${mobileDigitsOf(phone)}` : phone);
  fill.amount(boxes.dailyWage, wage?.dailyRate);
  fill.amount(boxes.monthlyWage, wage?.monthlyRate);
  if (person.minimumWageEarner) fill.mark(boxes.minimumWageEarner);
}

function previousEmployersOf({ previousEmployer }: PersonYear, employers: Map<string, Employer>): Party[] {
  if (!previousEmployer) return [];
  const sisters = previousEmployer.employerIds.map((id) => employers.get(id)!);
  return previousEmployer.name || previousEmployer.tin ? [previousEmployer, ...sisters] : sisters;
}

/** What the form has no box for: a gap in its one period, a status that ended, and further previous employers. */
function* notesOn(person: PersonYear, furtherEmployers: Party[]) {
  const { employments, employed } = person;
  const hasLeftBefore = employments.some(({ separatedOn }) => separatedOn && separatedOn < employed.start);
  if (employments.length > 1 || hasLeftBefore) yield `Employed ${wordEmployments(employments, employed.end)}.`;
  if (person.hadMinimumWagePay && !person.minimumWageEarner) yield 'Minimum wage earner earlier in the year.';
  for (const { name, tin } of furtherEmployers)
    yield `Items 22 and 25B include ${name}${tin ? `, TIN ${formatGovernmentNumber('tin', tin)}` : ''}.`;
}

function certificateDrawer(pdf: PDFKit.PDFDocument, request: ReportRequest, employers: Map<string, Employer>) {
  const { employer, fileSettings } = request;
  const form = new BlankForm(pdf, LONG_BOND);
  const boxes = drawBlank2316(form);
  const addPage = form.finish();
  const fill = formFiller(pdf);
  return (person: PersonYear) => {
    const [previous, ...further] = previousEmployersOf(person, employers);
    addPage();
    if (!person.final) fill.text(boxes.stamp, 'NOT FINAL', { centred: true, size: 16 });
    fill.digits(boxes.year, String(person.year));
    fill.digits(boxes.from, writeDate(person.employed.start, 'MMDD'));
    fill.digits(boxes.to, writeDate(person.employed.end, 'MMDD'));
    fillEmployee(fill, boxes.employee, person, employer);
    fillEmployer(fill, boxes.present, employer);
    fill.mark(boxes.mainEmployer);
    if (previous) fillEmployer(fill, boxes.previous, previous);
    for (const [item, amount] of certificateItems(person)) fill.amount(boxes.amounts.get(item)!, amount);
    if (person.items.taxableAllowances) fill.text(boxes.otherRegular, 'Fixed allowances');
    if (person.items.taxableOther) fill.text(boxes.otherSupplementary, 'Other supplementary pay');
    for (const signers of hasSubstitutedFiling(person) ? [boxes.signers, boxes.substitutedSigners] : [boxes.signers]) {
      fill.text(signers.employer, fileSettings.signatoryName, { centred: true });
      fill.text(signers.employee, nameOf(person.employee), { centred: true });
    }
    fill.text(boxes.notes, [...notesOn(person, further)].join(' '), { size: 7 });
  };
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
      streamPdf(
        nameOfFile(request, subject),
        { size: LONG_BOND },
        request.withProgress(people, people.length),
        (pdf) => ({
          draw: certificateDrawer(pdf, request, employers),
        }),
      ),
  };
};
