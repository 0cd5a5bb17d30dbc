import { isDeepStrictEqual } from 'node:util';
import { and, desc, eq, gte, lte, ne } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { matching } from '@/server/db/paging';
import { suspensions } from '@/server/db/schema/suspensions';
import { refuseUnknownOffices } from '@/server/features/offices/lookup';
import { holdingAtReachedOffices, withReachedOffices } from '@/server/features/offices/reach';
import { handle } from '@/server/http/handler';
import { recordHandlers } from '@/server/http/record-handlers';
import { markFactsChanged } from '@/server/services/fact-changes';
import { inReach } from '@/server/services/reach';
import { suspensionApi } from '@/shared/api/suspensions';
import { DAY_MIN, midnightOf, minuteAt } from '@/shared/company-time';
import { forbidden, invalid } from '@/shared/contract/api-error';
import { formatSuspendedTimes } from '@/shared/suspension-wording';
import { coverageOf, paidAfterMinOn } from './suspension-coverage';
import { tellThoseCovered, timesOf } from './suspension-notices';
import { maySuspendAt, officesToSuspend } from './suspension-reach';

type Row = typeof suspensions.$inferSelect;

const startOf = ({ dateFrom, timeFrom }: Row) => minuteAt(dateFrom, timeFrom ?? '00:00');
const endOf = ({ dateTo, timeTo }: Row) => (timeTo ? minuteAt(dateTo, timeTo) : midnightOf(dateTo) + DAY_MIN);

function holds(outer: Row, inner: Row) {
  const holdsOffices =
    !outer.officeIds.length ||
    (inner.officeIds.length > 0 && inner.officeIds.every((id) => outer.officeIds.includes(id)));
  return holdsOffices && startOf(outer) <= startOf(inner) && endOf(outer) >= endOf(inner);
}

/** One that lies inside another adds nothing, unless it pays for a part of an unpaid one. */
async function refuseDuplicate(db: Db, suspension: Row) {
  const { id, archived, dateFrom, dateTo } = suspensions;
  const others = await db
    .select()
    .from(suspensions)
    .where(
      and(
        ne(id, suspension.id),
        eq(archived, false),
        lte(dateFrom, suspension.dateFrom),
        gte(dateTo, suspension.dateTo),
      ),
    )
    // Waits for one that a colleague is saving at this moment.
    .for('update');
  const earlier = others.find(
    (other) => holds(other, suspension) && (other.paid || !suspension.paid || holds(suspension, other)),
  );
  if (earlier)
    throw invalid({
      dateFrom: `“${earlier.reason}” already covers this: ${formatSuspendedTimes(earlier)}. Change that one under Holidays.`,
    });
}

const inForce = (row?: Row) => (row?.archived ? undefined : row);
const termsOf = (row?: Row) => row && [timesOf(row), row.officeIds.toSorted(), row.paid, row.reason];

export const suspensionHandlers = [
  ...recordHandlers(suspensionApi, {
    table: suspensions,
    noun: 'work suspension',
    nameOf: ({ reason }) => reason,
    reach: (context) => holdingAtReachedOffices(context, suspensions.officeIds),
    where: ({ search }) => [matching(search, [suspensions.reason])],
    usualOrder: [desc(suspensions.dateFrom), desc(suspensions.id)],
    sortable: { dateFrom: suspensions.dateFrom, reason: suspensions.reason },
    async toColumns(context, { officeIds: chosen, dateFrom, dateTo }) {
      const officeIds = officesToSuspend(context, chosen);
      await refuseUnknownOffices(context.db, chosen);
      return { officeIds, dateTo: dateTo ?? dateFrom };
    },
    present: (context, rows) =>
      withReachedOffices(
        context,
        rows.map((row) => ({ ...row, changeable: maySuspendAt(context, row.officeIds) })),
      ),
    async onChange(context, change) {
      if (change.before && !maySuspendAt(context, change.before.officeIds))
        throw forbidden('This covers other offices too, so only someone who looks after them all can change it.');
      const before = inForce(change.before);
      const after = inForce(change.after);
      if (isDeepStrictEqual(termsOf(before), termsOf(after))) return;
      if (after) await refuseDuplicate(context.db, after);
      for (const date of new Set([before?.dateFrom, after?.dateFrom]))
        if (date) await markFactsChanged(context.db, 'everyone', date);
      await tellThoseCovered(context, before, after);
    },
  }),

  handle(suspensionApi.coverage, async (context) => {
    const { db, input } = context;
    const officeIds = officesToSuspend(context, input.officeIds);
    const scope = { ...input, dateTo: input.dateTo ?? input.dateFrom, officeIds };
    const { employeeIds, shifts } = await coverageOf(db, scope, inReach(context));
    return { people: employeeIds.size, shifts, paidAfterMin: await paidAfterMinOn(db, input.dateFrom) };
  }),
];
