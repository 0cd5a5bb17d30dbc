import { and, inArray } from 'drizzle-orm';
import { employees } from '@/server/db/schema/employees';
import { isActiveOn } from '@/server/db/schema/employments';
import type { StoredRequest } from '@/server/db/schema/requests';
import { findEmployee, nameOf } from '@/server/features/employees/lookup';
import { BY_NAME } from '@/server/features/schedules/people';
import { handle } from '@/server/http/handler';
import { announcedOnly } from '@/server/services/announced-only';
import { today } from '@/server/services/context';
import { markFactsChanged } from '@/server/services/fact-changes';
import { lockPeople } from '@/server/services/lock-people';
import { requestFields } from '@/shared/api/requests';
import { teamApi } from '@/shared/api/team';
import { invalid } from '@/shared/contract/api-error';
import { say, translatable, type Words } from '@/shared/translate';
import { examineClaim } from './claim';
import { submitRequest } from './file';
import { sendDigests } from './notices';
import { onTeamOf } from './team';

/** It is filed for everyone or for nobody, so that a corrected form can be sent again. */
export const teamOvertimeHandler = handle(teamApi.fileOvertime, async (context) => {
  const { db, actor, input } = context;
  const ids = [...new Set(input.employeeIds)];
  const team = await db
    .select()
    .from(employees)
    .where(and(inArray(employees.id, ids), isActiveOn(today(context)), await onTeamOf(db, actor.employeeId)))
    .orderBy(...BY_NAME);
  if (team.length < ids.length)
    throw invalid({ employeeIds: translatable('Choose only people who are on your team.') });
  await lockPeople(db, ids);

  const fields = requestFields.parse({ ...input, type: 'ot' });
  const filing = { ...fields, filerId: actor.employeeId, byApprover: true };
  const filed: StoredRequest[] = [];
  const refusals: Words[] = [];
  for (const employee of team) {
    const { request, refusal } = await examineClaim(announcedOnly(context), employee, fields);
    if (refusal) refusals.push(() => `${nameOf(employee)}: ${Object.values(refusal).map(say).join(' ')}`);
    else filed.push((await submitRequest(context, { ...filing, employee }, request)).after);
  }
  if (refusals.length) throw invalid({ employeeIds: () => refusals.map(say).join('\n') });

  const approved = filed.filter(({ status }) => status === 'approved').map(({ employeeId }) => employeeId);
  const waiting = filed.filter(({ status }) => status !== 'approved');
  const filerName = nameOf(await findEmployee(db, actor.employeeId));
  await markFactsChanged(db, approved, input.dateFrom);
  await sendDigests(context, waiting, (theirs, queue) => ['team_overtime_filed', theirs.length, queue, filerName]);
  return { approved: approved.length, waiting: waiting.length };
});
