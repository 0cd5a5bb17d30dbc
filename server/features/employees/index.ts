import { eq } from 'drizzle-orm';
import { employees } from '@/server/db/schema/employees';
import { type Feature, handle } from '@/server/http/handler';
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
import { openItemsHandler } from './open-items';
import { employeeHandlers } from './records';
import { termHandlers } from './term-entries';
import { wageRaiseHandlers } from './wage-raises';

export const employeesFeature: Feature = {
  handlers: [
    ...employeeHandlers,
    ...datedTermHandlers,
    bulkChangeHandler,
    ...wageRaiseHandlers,
    invitationHandler,
    ...employmentHandlers,
    ...termHandlers,
    openItemsHandler,
    contributionHandler,
    handle(workforceApi.departments, async ({ db }) => {
      const rows = await db
        .selectDistinct({ name: employees.department })
        .from(employees)
        .where(eq(employees.archived, false))
        .orderBy(employees.department);
      return rows.flatMap(({ name }) => name ?? []);
    }),
    handle(workforceApi.needsOf, async (context) => {
      const { needs } = await countNeeds(context, eq(employees.id, context.input.id));
      return codesOf(NEEDS).filter((need) => needs[need]);
    }),
  ],
  jobs: [followPlannedTerms],
};
