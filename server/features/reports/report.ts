import type { Employee } from '@/server/db/schema/employees';
import { nameOf } from '@/server/features/employees/lookup';
import { findPeriod, subjectOfRun } from '@/server/features/pay-groups/periods';
import type { Context } from '@/server/services/context';
import { hasEmployer, type Reach } from '@/shared/access';
import type { Employer } from '@/shared/api/employers';
import type { FileSettings } from '@/shared/api/file-settings';
import { LONGEST_REPORT_DAYS, type Obstacle, type Preview, type ReportChoice } from '@/shared/api/reports';
import { type DateRange, daysBetween } from '@/shared/calendar';
import { byId } from '@/shared/collections';
import { conflict, invalid } from '@/shared/contract/api-error';
import type { Download } from '@/shared/contract/route';
import type { Language } from '@/shared/languages';
import type { FileFormat } from '@/shared/report-catalogue';
import { translatable } from '@/shared/translate';
import type { Division } from './division';
import type { WithProgress } from './progress';

export interface ReportRequest extends Context {
  choice: ReportChoice;
  format: FileFormat;
  /** Of an employee's own payslip. Every other file is in English. */
  language?: Language;
  /** A file is about one employer, and holds nothing of another. */
  employer: Employer;
  /** Null where there is no other employer to tell it from. */
  employerName: string | null;
  /** Whose records it may show. */
  reach: Reach;
  division: Division;
  fileSettings: FileSettings;
  withProgress: WithProgress;
}

/** A file that has been checked and totalled, but not yet written. */
export interface PreparedReport extends Pick<Preview, 'subject' | 'people' | 'charts' | 'payout' | 'release'> {
  totals?: Preview['totals'];
  obstacles?: Obstacle[];
  warnings?: (string | false)[];
  /** Of a bank or cash file, which can be written only after this. It gives the batch's number. */
  makeBatch?: () => Promise<number>;
  write: () => Download | Promise<Download>;
}

export type PrepareReport = (request: ReportRequest) => Promise<PreparedReport>;

export function chosen<Field extends keyof ReportChoice>({ choice }: { choice: Partial<ReportChoice> }, field: Field) {
  const value = choice[field];
  if (value === undefined) throw invalid({ [field]: translatable('Choose what the file should cover.') });
  return value as NonNullable<ReportChoice[Field]>;
}

export async function chosenRun(request: ReportRequest, { orDraft = false } = {}) {
  const run = await findPeriod(request.db, chosen(request, 'payPeriodId'));
  if (run.status !== 'posted' && !orDraft)
    throw conflict('not_posted', translatable('This file can be made once the run is posted.'));
  return { ...run, subject: subjectOfRun(run) };
}

/** A list of people says so if its reader's reach may have left some of the employer's out. */
export const remarkOnReach = ({ reach, employer, choice }: ReportRequest) =>
  !choice.employeeId && !hasEmployer(reach, employer.id) && 'Limited to some offices, departments or pay groups.';

export function chosenDates(request: { choice: Partial<ReportChoice> }): DateRange {
  const start = chosen(request, 'start');
  const end = chosen(request, 'end');
  if (end < start) throw invalid({ end: 'The last day can’t be before the first.' });
  if (daysBetween(start, end) >= LONGEST_REPORT_DAYS) throw invalid({ end: 'Choose a year or less.' });
  return { start, end };
}

type Named = Pick<Employee, 'id' | 'firstName' | 'lastName' | 'suffix'>;

export const obstacleOf = (employee: Named, message: string): Obstacle => ({
  fixIn: 'employee',
  employeeId: employee.id,
  name: nameOf(employee),
  message,
});
export const companyObstacle = (message: string): Obstacle => ({ fixIn: 'company', name: 'Company settings', message });

/** Someone with two employments can have two payslips in one run. */
export const distinctPeople = (rows: { employee: Named }[]) => [...byId(rows.map(({ employee }) => employee)).values()];

const MOST_NAMED = 10;

export function firstFew(items: string[], separator = ', ') {
  const more = items.length - MOST_NAMED;
  return `${items.slice(0, MOST_NAMED).join(separator)}${more > 0 ? ` (and ${more.toLocaleString('en-US')} more)` : ''}`;
}

/** A warning that names the people it is about, if there are any. */
export const warningAbout = (people: { employee: Named }[], words: string) =>
  people.length > 0 && `${words}: ${firstFew(distinctPeople(people).map(nameOf))}`;
