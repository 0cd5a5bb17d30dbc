import { z } from 'zod';
import { SEES_POSTED_PAY } from '@/shared/access';
import { id, optional, withId } from '@/shared/contract/fields';
import { nothing, route } from '@/shared/contract/route';
import { group, groupName } from './groups';
import { premiums } from './law';

const { shape } = premiums;
const multiplier = optional(shape.overtime);

const byDayKind = z
  .object({
    ordinary: multiplier,
    special: multiplier,
    double_special: multiplier,
    regular: multiplier,
    double_regular: multiplier,
  })
  .prefault({});

/** Each that is null follows the person's next group, and in the end the company's table. */
const rates = z.object({
  worked: byDayKind,
  workedOnRestDay: byDayKind,
  overtime: multiplier,
  overtimeOnPremiumDay: multiplier,
  night: optional(shape.night),
  holidaysFollowShiftDay: optional(z.boolean()),
  restDayWorkNeedsApproval: optional(z.boolean()),
  suspensionPaidAfterMin: optional(shape.suspensionPaidAfterMin),
});
export type GroupRates = z.output<typeof rates>;

const table = group.safeExtend({ from: shape.from, source: shape.source, rates: rates.prefault({}) });
export type GroupPremiums = z.output<typeof table>;

export const groupPremiumApi = {
  list: route({
    method: 'GET',
    path: '/admin/group-premiums',
    scope: 'admin',
    permission: SEES_POSTED_PAY,
    summary: 'List the premium rates of groups, oldest first',
    input: nothing,
    output: z.array(z.object({ ...table.shape, id, groupName })),
  }),
  /** It replaces the group's earlier table whole, so one with no rates takes the group back to the company's. */
  add: route({
    method: 'POST',
    path: '/admin/group-premiums',
    scope: 'admin',
    permission: 'pay',
    about: 'company',
    summary: 'Add a group’s premium rates',
    input: table.safeExtend({ belowLawConfirmed: z.boolean().default(false) }),
    output: withId,
  }),
  remove: route({
    method: 'DELETE',
    path: '/admin/group-premiums/:id',
    scope: 'admin',
    permission: 'pay',
    about: 'company',
    summary: 'Delete a group’s premium rates',
    input: withId,
    output: nothing,
  }),
};
