import { and, eq } from 'drizzle-orm';
import { employees } from '@/server/db/schema/employees';
import { type Feature, handle } from '@/server/http/handler';
import type { Context } from '@/server/services/context';
import { inReach } from '@/server/services/reach';
import { ANY_STAFF } from '@/shared/access';
import { NEEDS } from '@/shared/api/employees';
import { workforceApi } from '@/shared/api/workforce';
import { codesOf } from '@/shared/collections';
import { bulkChangeHandler } from './bulk-change';
import { contributionHandler } from './contributions';
import { datedTermHandlers } from './dated-terms';
import { employmentHandlers } from './employments';
import { countNeeds } from './filters';
import { followPlannedTerms } from './follow-history';
import { invitationHandler } from './invitations';
import { ofOneRecord } from './moves';
import { openItemsHandler } from './open-items';
import { accessTo } from './record-access';
import { employeeHandlers } from './records';
import { termHandlers } from './term-entries';

async function namesInUse(context: Context, field: 'department' | 'position') {
  const rows = await context.db
    .selectDistinct({ name: employees[field] })
    .from(employees)
    .where(and(eq(employees.archived, false), inReach(context)))
    .orderBy(employees[field]);
  return rows.flatMap(({ name }) => name ?? []);
}

export const employeesFeature: Feature = {
  handlers: [
    ...[...employeeHandlers, ...datedTermHandlers, ...employmentHandlers, ...termHandlers].map(ofOneRecord),
    bulkChangeHandler,
    invitationHandler,
    openItemsHandler,
    contributionHandler,
    handle(workforceApi.departments, (context) => namesInUse(context, 'department')),
    handle(workforceApi.positions, (context) => namesInUse(context, 'position')),
    handle(workforceApi.needsOf, async (context) => {
      const needs = await countNeeds(context, eq(employees.id, context.input.id));
      return codesOf(NEEDS).filter((need) => needs[need]);
    }),
    handle(workforceApi.permissionsOver, async (context) => {
      const access = await accessTo(context, context.input.id);
      return ANY_STAFF.filter((permission) => access[permission]);
    }),
  ],
  jobs: [followPlannedTerms],
};
