import { inArray } from 'drizzle-orm';
import { employees } from '@/server/db/schema/employees';
import { offices } from '@/server/db/schema/offices';
import { payGroups } from '@/server/db/schema/pay-groups';
import { NO_LONGER_EXISTS } from '@/server/http/references';
import type { Context } from '@/server/services/context';
import { reachedAmong, reachOf } from '@/server/services/reach';
import { hasPayGroup } from '@/shared/access';
import { type ItemAudience, NO_AUDIENCE } from '@/shared/api/pay-items';
import { codesOf } from '@/shared/collections';
import { forbidden, invalid } from '@/shared/contract/api-error';

const TABLE_OF_LIST = {
  payGroupIds: payGroups,
  withinPayGroupIds: payGroups,
  officeIds: offices,
  employeeIds: employees,
};

/** Gives the audience to store. With a limited reach it is confined to the caller's pay groups, and keeps whom they can't see. */
export async function checkAudience<Chosen extends ItemAudience>(
  context: Context,
  chosen: Chosen,
  before = NO_AUDIENCE,
) {
  const reach = reachOf(context);
  const isReached = await reachedAmong(context, [...chosen.employeeIds, ...before.employeeIds]);
  const isOwnGroup = (id: string) => hasPayGroup(reach, id);
  const mayChoose = {
    payGroupIds: isOwnGroup,
    withinPayGroupIds: isOwnGroup,
    officeIds: () => true,
    employeeIds: isReached,
  };
  for (const list of codesOf(TABLE_OF_LIST)) {
    const table = TABLE_OF_LIST[list];
    const added = [...new Set(chosen[list])].filter((id) => !before[list].includes(id));
    const exist = !added.length || (await context.db.$count(table, inArray(table.id, added))) === added.length;
    if (!added.every(mayChoose[list])) throw invalid({ [list]: 'Choose only those whose pay you look after.' });
    if (!exist) throw invalid({ [list]: NO_LONGER_EXISTS });
  }
  if (reach === 'everyone') return chosen;
  if (!reach.payGroups.length) throw forbidden('You look after no pay group yet.');
  return {
    ...chosen,
    withinPayGroupIds: chosen.withinPayGroupIds.length ? chosen.withinPayGroupIds : reach.payGroups,
    employeeIds: [...chosen.employeeIds, ...before.employeeIds.filter((id) => !isReached(id))],
  };
}
