import { and, eq, ne } from 'drizzle-orm';
import { matching } from '@/server/db/paging';
import { employees } from '@/server/db/schema/employees';
import { type PayGroup, payGroups, payPeriods } from '@/server/db/schema/pay-groups';
import type { Feature } from '@/server/http/handler';
import { recordHandlers } from '@/server/http/record-handlers';
import { payGroupApi } from '@/shared/api/pay-groups';
import { conflict, invalid } from '@/shared/contract/api-error';
import { periodHolding } from '@/shared/pay-calendar';
import { paydayHandler } from './payday';
import { countPostedPeriods } from './periods';

type Calendar = Pick<PayGroup, 'frequency' | 'firstPeriodStart' | 'cutoffRules'>;

const cutoffsOf = ({ frequency, firstPeriodStart, cutoffRules: rules }: Calendar) =>
  [frequency, firstPeriodStart, rules.weekEndsOn, rules.firstCutoffDay, rules.lastCutoffDay].join();

const payGroupHandlers = recordHandlers(payGroupApi, {
  table: payGroups,
  noun: 'pay group',
  nameOf: (group) => group.name,
  where: ({ search }) => [matching(search, [payGroups.name])],
  usualOrder: [payGroups.name],
  sortable: { name: payGroups.name, frequency: payGroups.frequency },
  unique: { pay_groups_name: ['name', 'Another pay group has this name.'] },
  usedBy: [[employees.payGroupId, 'employee']],
  async beforeRemove({ db }, group) {
    if (await countPostedPeriods(db, group.id)) throw conflict('in_use', `${group.name} is used by posted payslips.`);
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
    return { firstPeriodStart };
  },
  async onChange({ db }, { before, after }) {
    if (!before || !after) return;
    if (cutoffsOf(before) === cutoffsOf(after) && before.cutoffRules.payLagDays === after.cutoffRules.payLagDays)
      return;
    // They open again with their new dates when they are next listed.
    await db.delete(payPeriods).where(and(eq(payPeriods.payGroupId, after.id), ne(payPeriods.status, 'posted')));
  },
});

export const payGroupsFeature: Feature = { handlers: [...payGroupHandlers, paydayHandler] };
