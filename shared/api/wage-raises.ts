import { z } from 'zod';
import { addDays, type CalendarDate, inForceOn } from '@/shared/calendar';
import { calendarDate, centavos, id, oneOf, wholeNumber } from '@/shared/contract/fields';
import { listQuery, pageOf } from '@/shared/contract/records';
import { route } from '@/shared/contract/route';
import { RATE_KINDS } from './employees';
import type { Law } from './law';
import type { WageRegion } from './offices';
import { undoable } from './undo';

const NOTICE_DAYS = 60;

/** A wage order that has started, or is near enough for HR to prepare for it. */
export const isAnnounced = ({ from }: { from: CalendarDate }, today: CalendarDate) =>
  from <= addDays(today, NOTICE_DAYS);

/** A region's order with tiers, if the one in force or a coming one has them. */
export function tieredOrderIn({ minimumWages }: Law, region: WageRegion, today: CalendarDate) {
  const orders = minimumWages.filter((order) => order.region === region && isAnnounced(order, today));
  return [inForceOn(orders, today), ...orders.filter(({ from }) => from > today)].find((order) => order?.lowestDaily);
}

const wageRaise = z.object({
  from: calendarDate,
  kind: oneOf(RATE_KINDS),
  before: centavos,
  amount: centavos,
  /** For eight hours. */
  minimum: centavos,
  source: z.string(),
  /** Rounding up to the centavo takes it just past the minimum, so it comes with an exemption that keeps it free of tax. */
  needsExemption: z.boolean(),
});
export type WageRaise = z.output<typeof wageRaise>;

export const wageRaiseApi = {
  list: route({
    method: 'GET',
    path: '/admin/wage-raises',
    scope: 'admin',
    permission: 'pay',
    summary: 'List who is under a present or coming minimum wage',
    input: listQuery,
    output: pageOf(z.object({ id, name: z.string(), raises: z.array(wageRaise) })),
  }),
  give: route({
    method: 'POST',
    path: '/admin/wage-raises',
    scope: 'admin',
    permission: 'pay',
    summary: 'Raise employees to the minimum wage',
    /** `count` is how many HR saw, so that a list that has changed since is refused. */
    input: z.object({
      search: listQuery.shape.search,
      only: z.array(id).max(2000).optional(),
      except: z.array(id).max(2000).optional(),
      count: wholeNumber(1, 50_000),
    }),
    output: undoable.extend({ done: z.number() }),
    slow: true,
  }),
};
