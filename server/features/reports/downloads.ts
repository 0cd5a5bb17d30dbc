import { loadEmployerNames } from '@/server/features/company/employers';
import { findHistory } from '@/server/features/employees/history';
import { findPeriod } from '@/server/features/pay-groups/periods';
import { type Actor, handle } from '@/server/http/handler';
import { isEmployedIn } from '@/server/rules/employment';
import { writeAuditEntry } from '@/server/services/audit';
import type { Context } from '@/server/services/context';
import { withPermissions } from '@/server/services/reach';
import type { Reach } from '@/shared/access';
import { reportApi } from '@/shared/api/reports';
import { ALL_TIME } from '@/shared/calendar';
import { forbidden } from '@/shared/contract/api-error';
import type { Route } from '@/shared/contract/route';
import { REPORTS } from '@/shared/report-catalogue';
import { translatable } from '@/shared/translate';
import { admitToFile } from './file-access';
import { type Asked, prepare, prepareToWrite } from './prepare';
import { readProgress } from './progress';
import { chosen } from './report';
import { releasingEmployerId } from './tax-form-releases';

const MOST_OBSTACLES_LISTED = 200;

/** Every refusal comes before the first byte, and so does the entry in the audit log. */
async function send(context: Context & { actor: Actor }, { summary }: Route, choice: Asked, reach: Reach) {
  const { write, logged } = await prepareToWrite(context, choice, reach);
  const file = await write();
  const run = REPORTS[choice.report].covers === 'run' ? await findPeriod(context.db, choice.payPeriodId!) : undefined;
  // One person's other files can span pay groups, and whoever pays them now reads their entries.
  const totals = run || !choice.employeeId ? logged.after : {};
  await writeAuditEntry(context, {
    actorId: context.actor.employeeId,
    action: summary,
    subject: logged.subject,
    employeeId: choice.employeeId,
    payGroupId: run?.payGroupId,
    seenWith: REPORTS[choice.report].permission,
    after: { file: file.fileName, ...totals },
  });
  return file;
}

export const downloadHandlers = [
  handle(reportApi.preview, async (context) => {
    const reach = await admitToFile(context, context.input);
    const { obstacles, ...preview } = await prepare(context, context.input, reach);
    const listed = await withPermissions(context, obstacles.slice(0, MOST_OBSTACLES_LISTED));
    return { ...preview, obstacles: listed, obstacleCount: obstacles.length };
  }),
  handle(reportApi.download, async (context) =>
    send(context, reportApi.download, context.input, await admitToFile(context, context.input)),
  ),
  handle(reportApi.progress, (context) => readProgress(context, context.input.id)),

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
      throw forbidden(translatable('After leaving, ask HR for your time records.'));
    if (input.report === 'bir_2316')
      choice.employerId = await releasingEmployerId(db, { ...choice, year: chosen({ choice }, 'year') });
    // The choice holds it to their own pay, of which no pay group's part is hidden from them.
    return send(context, reportApi.downloadMine, choice, 'everyone');
  }),
];
