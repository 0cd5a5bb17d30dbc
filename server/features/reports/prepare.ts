import { loadEmployers } from '@/server/features/company/employers';
import type { Context } from '@/server/services/context';
import type { Reach } from '@/shared/access';
import type { ReportChoice } from '@/shared/api/reports';
import { conflict, invalid } from '@/shared/contract/api-error';
import { withEmployer } from '@/shared/employer-wording';
import { formatPeso } from '@/shared/money';
import { FILE_FORMATS, REPORTS } from '@/shared/report-catalogue';
import { t, translatable } from '@/shared/translate';
import { chosenDivision, COVERS_EVERYONE } from './division';
import { readFileSettings } from './file-settings';
import { PREPARERS } from './preparers';
import { progressCounter } from './progress';
import { firstFew } from './report';
import { refuseUnlessWhole } from './whole-files';
import { employerOfFile } from './whose-file';

export type Asked = ReportChoice & { progressId?: string };

export async function prepare(context: Context, choice: Asked, reach: Reach) {
  const { db } = context;
  const { formats, covers, narrows } = REPORTS[choice.report];
  const format = choice.format ?? formats[0];
  if (!formats.includes(format))
    throw invalid({
      format: () =>
        t('This file comes as: {{formats}}.', { formats: formats.map((each) => FILE_FORMATS[each]).join(', ') }),
    });
  if (choice.employeeId && !narrows && covers !== 'employee') throw invalid({ employeeId: COVERS_EVERYONE });
  const division = await chosenDivision(context, choice);
  const employers = await loadEmployers(db);
  const employer = await employerOfFile(db, employers, choice);
  await refuseUnlessWhole(db, reach, { ...choice, employerId: employer.id });
  const employerName = employers.length > 1 ? employer.name : null;
  const {
    totals = [],
    obstacles = [],
    warnings = [],
    ...prepared
  } = await PREPARERS[choice.report]({
    ...context,
    choice,
    format,
    employer,
    employerName,
    reach,
    division,
    fileSettings: await readFileSettings(db, employer.id),
    withProgress: progressCounter(context, choice.progressId),
  });
  return {
    ...prepared,
    subject: division.named(prepared.subject),
    employerId: employer.id,
    employerName,
    totals,
    obstacles,
    warnings: warnings.filter((warning) => warning !== false),
  };
}

/** Refuses a file that is empty or stopped. `logged` is what the audit log says of it. */
export async function prepareToWrite(context: Context, choice: Asked, reach: Reach) {
  const { subject, employerName, people, totals, obstacles, write, makeBatch } = await prepare(context, choice, reach);
  if (!people) throw conflict('nothing_to_report', translatable('There is nothing to put in this file.'));
  if (obstacles.length)
    throw conflict(
      'file_stopped',
      () =>
        t('This file can’t be made yet. {{reasons}}', {
          reasons: firstFew(
            obstacles.map(({ name, message }) => `${name}: ${message}`),
            ' ',
          ),
        }),
      obstacles,
    );
  const logged = {
    subject: withEmployer(`${REPORTS[choice.report].title}, ${subject}`, employerName),
    after: { people, ...Object.fromEntries(totals.map(({ label, amount }) => [label, formatPeso(amount)])) },
  };
  return { write, makeBatch, logged };
}
