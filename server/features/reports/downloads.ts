import { loadEmployerNames, loadEmployers } from '@/server/features/company/employers';
import { findHistory } from '@/server/features/employees/history';
import { type Actor, handle } from '@/server/http/handler';
import { isEmployedIn } from '@/server/rules/employment';
import { writeAuditEntry } from '@/server/services/audit';
import type { Context } from '@/server/services/context';
import { reportApi, type ReportChoice } from '@/shared/api/reports';
import { ALL_TIME } from '@/shared/calendar';
import { conflict, forbidden, invalid } from '@/shared/contract/api-error';
import type { Route } from '@/shared/contract/route';
import { withEmployer } from '@/shared/employer-wording';
import { formatPeso } from '@/shared/money';
import { FILE_FORMATS, REPORTS } from '@/shared/report-catalogue';
import { readFileSettings } from './file-settings';
import { PREPARERS } from './preparers';
import { progressCounter, readProgress } from './progress';
import { chosen, firstFew } from './report';
import { releasingEmployerId } from './tax-form-releases';
import { employerOfFile } from './whose-file';

const MOST_OBSTACLES_LISTED = 200;

type Asked = ReportChoice & { progressId?: string };

async function prepare(context: Context, choice: Asked) {
  const { db } = context;
  const { formats, covers, narrows } = REPORTS[choice.report];
  const format = choice.format ?? formats[0];
  if (!formats.includes(format))
    throw invalid({ format: `This file comes as: ${formats.map((each) => FILE_FORMATS[each]).join(', ')}.` });
  if (choice.employeeId && !narrows && covers !== 'employee')
    throw invalid({ employeeId: 'This file always covers everyone.' });
  const employers = await loadEmployers(db);
  const employer = await employerOfFile(db, employers, choice);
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
    fileSettings: await readFileSettings(db, employer.id),
    withProgress: progressCounter(db, choice.progressId),
  });
  return {
    ...prepared,
    employerId: employer.id,
    employerName,
    totals,
    obstacles,
    warnings: warnings.filter((warning) => warning !== false),
  };
}

/** Every refusal comes before the first byte, and so does the entry in the audit log. */
async function send(context: Context & { actor: Actor }, { summary }: Route, choice: Asked) {
  const { subject, employerName, people, totals, obstacles, write } = await prepare(context, choice);
  if (!people) throw conflict('nothing_to_report', 'There is nothing to put in this file.');
  if (obstacles.length)
    throw conflict(
      'file_stopped',
      `This file can’t be made yet. ${firstFew(
        obstacles.map(({ name, message }) => `${name}: ${message}`),
        ' ',
      )}`,
      obstacles,
    );
  const file = await write();
  await writeAuditEntry(context, {
    actorId: context.actor.employeeId,
    action: summary,
    subject: withEmployer(`${REPORTS[choice.report].title}, ${subject}`, employerName),
    employeeId: choice.employeeId,
    after: {
      file: file.fileName,
      people,
      ...Object.fromEntries(totals.map(({ label, amount }) => [label, formatPeso(amount)])),
    },
  });
  return file;
}

export const downloadHandlers = [
  handle(reportApi.preview, async (context) => {
    const { obstacles, ...preview } = await prepare(context, context.input);
    return { ...preview, obstacles: obstacles.slice(0, MOST_OBSTACLES_LISTED), obstacleCount: obstacles.length };
  }),
  handle(reportApi.download, (context) => send(context, reportApi.download, context.input)),
  handle(reportApi.progress, ({ db, input }) => readProgress(db, input.id)),

  handle(reportApi.myEmployers, async ({ db, input, actor }) => {
    const [{ employments }, nameOfEmployer] = await Promise.all([
      findHistory(db, actor.employeeId),
      loadEmployerNames(db),
    ]);
    const ids = employments
      .filter((employment) => isEmployedIn({ ...ALL_TIME, ...input }, employment))
      .map(({ employerId }) => employerId);
    return [...new Set(ids)].map((employerId) => ({ employerId, employerName: nameOfEmployer(employerId) }));
  }),

  handle(reportApi.downloadMine, async (context) => {
    const { db, input, actor } = context;
    const choice = { ...input, employeeId: actor.employeeId };
    if (input.report === 'time_records' && actor.hasLeft)
      throw forbidden('After leaving, ask HR for your time records.');
    if (input.report === 'bir_2316')
      choice.employerId = await releasingEmployerId(db, { ...choice, year: chosen({ choice }, 'year') });
    return send(context, reportApi.downloadMine, choice);
  }),
];
