import type { Db } from '@/server/db/connection';
import { matching } from '@/server/db/paging';
import { employees } from '@/server/db/schema/employees';
import { employeeTerms } from '@/server/db/schema/employments';
import { holidays, holidaySwaps } from '@/server/db/schema/holidays';
import { groupPremiums } from '@/server/db/schema/law';
import { type PayGroup, payGroups } from '@/server/db/schema/pay-groups';
import { loadEmployerNames } from '@/server/features/company/employers';
import type { Feature } from '@/server/http/handler';
import { recordHandlers } from '@/server/http/record-handlers';
import { refuseIfInUse, refuseIfRolesName } from '@/server/http/references';
import { payGroupApi } from '@/shared/api/pay-groups';
import { conflict, invalid } from '@/shared/contract/api-error';
import { countOf } from '@/shared/format';
import { periodHolding } from '@/shared/pay-calendar';
import { dropUnpostedPeriods, moveUsualPaydays } from './calendar-change';
import { employerOfGroup, refuseArchivedEmployer } from './employer';
import { markGroupChanged, unpaidMembersOf } from './members';
import { paydayHandlers } from './payday';
import { countPostedPeriods } from './periods';

type Calendar = Pick<PayGroup, 'frequency' | 'firstPeriodStart' | 'cutoffRules'>;

const cutoffsOf = ({ frequency, firstPeriodStart, cutoffRules: rules }: Calendar) =>
  [frequency, firstPeriodStart, rules.weekEndsOn, rules.firstCutoffDay, rules.lastCutoffDay].join();

/** An archived group opens no more periods. */
async function refuseWhileItPays(db: Db, group: PayGroup) {
  const unpaid = (await unpaidMembersOf(db, group)).length;
  if (unpaid)
    throw conflict(
      'in_use',
      `${group.name} still pays ${countOf(unpaid, 'person', 'people')}. Move them to another pay group before you archive it.`,
    );
}

const payGroupHandlers = recordHandlers(payGroupApi, {
  table: payGroups,
  noun: 'pay group',
  nameOf: (group) => group.name,
  where: ({ search }) => [matching(search, [payGroups.name])],
  usualOrder: [payGroups.name],
  sortable: { name: payGroups.name, frequency: payGroups.frequency },
  unique: { pay_groups_name: ['name', 'Another pay group has this name.'] },
  usedBy: [
    [employees.payGroupId, 'employee'],
    [groupPremiums.payGroupId, 'premium table'],
    [holidaySwaps.payGroupId, 'holiday swap'],
  ],
  async beforeRemove({ db }, group) {
    if (await countPostedPeriods(db, group.id)) throw conflict('in_use', `${group.name} is used by posted payslips.`);
    await refuseIfInUse(db, group.id, group.name, [[employeeTerms.value, 'timeline entry', 'timeline entries']]);
    await refuseIfRolesName(db, group.id, group.name);
    const own = await db.$count(holidays, matching(group.id, [holidays.payGroupIds]));
    if (own) throw conflict('in_use', `${group.name} is used by ${countOf(own, 'holiday')}.`);
  },
  async toColumns({ db }, fields, before) {
    const firstPeriodStart = periodHolding(fields, fields.firstPeriodStart).start;
    if (
      before &&
      cutoffsOf(before) !== cutoffsOf({ ...fields, firstPeriodStart }) &&
      (await countPostedPeriods(db, before.id))
    ) {
      throw invalid({
        frequency: 'This group has posted payslips, so its cutoffs are fixed. Make a new group and move people to it.',
      });
    }
    return { firstPeriodStart, employerId: await employerOfGroup(db, fields.employerId, before) };
  },
  async present({ db }, groups) {
    const nameOfEmployer = await loadEmployerNames(db);
    return groups.map((group) => ({ ...group, employerName: nameOfEmployer(group.employerId) }));
  },
  async onChange({ db }, { before, after }) {
    if (after && !after.archived) await refuseArchivedEmployer(db, after);
    if (!before || !after) return;
    if (after.archived && !before.archived) await refuseWhileItPays(db, after);
    if (cutoffsOf(before) === cutoffsOf(after) && before.cutoffRules.payLagDays === after.cutoffRules.payLagDays)
      return;
    await markGroupChanged(db, after);
    if (cutoffsOf(before) === cutoffsOf(after)) await moveUsualPaydays(db, before, after);
    else await dropUnpostedPeriods(db, after);
  },
});

export const payGroupsFeature: Feature = { handlers: [...payGroupHandlers, ...paydayHandlers] };
