import { readCompany } from '@/server/features/company/settings';
import { type Actor, handle } from '@/server/http/handler';
import { writeAuditEntry } from '@/server/services/audit';
import type { Context } from '@/server/services/context';
import { reportApi, type ReportChoice } from '@/shared/api/reports';
import { conflict, forbidden, invalid } from '@/shared/contract/api-error';
import type { Route } from '@/shared/contract/route';
import { formatPeso } from '@/shared/money';
import { FILE_FORMATS, REPORTS } from '@/shared/report-catalogue';
import { readFileSettings } from './file-settings';
import { MAKERS } from './makers';
import { progressCounter, readProgress } from './progress';
import { chosen, firstFew } from './report';
import { loadReleased } from './tax-form-releases';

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
  const [company, fileSettings] = await Promise.all([readCompany(db), readFileSettings(db)]);
  const {
    totals = [],
    obstacles = [],
    warnings = [],
    ...prepared
  } = await MAKERS[choice.report]({
    ...context,
    choice,
    format,
    company,
    fileSettings,
    counted: progressCounter(db, choice.progressId),
  });
  return { ...prepared, totals, obstacles, warnings: warnings.filter((warning) => warning !== false) };
}

/** Every refusal comes before the first byte, and so does the entry in the audit log. */
async function send(context: Context & { actor: Actor }, { summary }: Route, choice: Asked) {
  const { subject, people, totals, obstacles, write } = await prepare(context, choice);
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
    subject: `${REPORTS[choice.report].title}, ${subject}`,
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

  handle(reportApi.downloadMine, async (context) => {
    const { db, input, actor } = context;
    const choice = { ...input, employeeId: actor.employeeId };
    if (input.report === 'time_records' && actor.hasLeft)
      throw forbidden('After leaving, ask HR for your time records.');
    if (input.report === 'bir_2316' && !(await loadReleased(db, chosen({ choice }, 'year'), actor.employeeId)).size)
      throw conflict('not_released', 'HR has not released this tax form yet.');
    return send(context, reportApi.downloadMine, choice);
  }),
];
