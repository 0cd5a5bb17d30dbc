import { and, eq } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { employeeOffices, employees } from '@/server/db/schema/employees';
import { isActiveOn } from '@/server/db/schema/employments';
import { offices } from '@/server/db/schema/offices';
import type { StoredPayItem } from '@/server/db/schema/pay-catalogue';
import { loadLaw } from '@/server/features/law/tables';
import { loadGroupStandings } from '@/server/features/pay-groups/standings';
import { termsAsShown } from '@/server/rules/dated-terms';
import { raiseByWageOrder } from '@/server/rules/pay/wage-raises';
import { type Context, today } from '@/server/services/context';
import { reachedAmong, reachOf } from '@/server/services/reach';
import { hasPayGroup, SEES_PAY } from '@/shared/access';
import { hasAudience, type ItemAudience, NO_AUDIENCE } from '@/shared/api/pay-items';
import { addDays, type CalendarDate, inForceOn, laterOf } from '@/shared/calendar';
import { byId, idsOf } from '@/shared/collections';
import { countOf } from '@/shared/format';
import { isConfinedTo } from './item-access';
import { isHomeOffice, isInAudienceNow, isPaidOwnAmount } from './recipients';

type Groups = Awaited<ReturnType<typeof loadGroupStandings>>;

const getsItOn = (db: Db, { id, terms }: StoredPayItem, date: CalendarDate) =>
  isInAudienceNow(db, inForceOn(terms, date)!, isPaidOwnAmount(id, date));

async function groupsPaying(db: Db, item: StoredPayItem, date: CalendarDate, groups: Groups) {
  const theirs = await db
    .selectDistinct({ id: employees.payGroupId })
    .from(employees)
    .where(and(isActiveOn(date), getsItOn(db, item, date)));
  return theirs.flatMap(({ id }) => groups.get(id ?? '') ?? []);
}

/** With nobody left who gets it, any pay group may have paid it. */
const firstDayAfter = (paying: { postedThrough: CalendarDate }[], all: Groups, { startDate }: StoredPayItem) =>
  (paying.length ? paying : [...all.values()])
    .map(({ postedThrough }) => addDays(postedThrough, 1))
    .reduce(laterOf, startDate);

/** The first day of an item that no pay group of its people has posted. */
export async function firstUnpaidDayOf(db: Db, item: StoredPayItem, date: CalendarDate) {
  const groups = await loadGroupStandings(db);
  return firstDayAfter(await groupsPaying(db, item, date, groups), groups, item);
}

async function wageOrderRaiseOf(db: Db, item: StoredPayItem, date: CalendarDate) {
  if (item.terms[0]!.basis !== 'piece') return null;
  const areas = await db
    .selectDistinct({ wageRegion: offices.wageRegion, wageTier: offices.wageTier })
    .from(employees)
    .innerJoin(employeeOffices, and(eq(employeeOffices.employeeId, employees.id), isHomeOffice))
    .innerJoin(offices, eq(offices.id, employeeOffices.officeId))
    .where(getsItOn(db, item, date));
  return raiseByWageOrder(item, areas, await loadLaw(db), date) ?? null;
}

function wordAudience(audience: ItemAudience, nameOf: (id: string) => string) {
  const { everyone, payGroupIds, officeIds, departments, positions, employeeIds, withinPayGroupIds } = audience;
  if (everyone) return withinPayGroupIds.length ? withinPayGroupIds.map(nameOf) : ['Everyone'];
  const people = employeeIds.length ? [countOf(employeeIds.length, 'person', 'people')] : [];
  return [...payGroupIds.map(nameOf), ...officeIds.map(nameOf), ...departments, ...positions, ...people];
}

export async function presentItems(context: Context, items: StoredPayItem[]) {
  const { db } = context;
  const date = today(context);
  const chosen = items.flatMap(({ terms }) => terms.flatMap(({ employeeIds }) => employeeIds));
  const [groups, allOffices, isReached] = await Promise.all([
    loadGroupStandings(db),
    db.select({ id: offices.id, name: offices.name }).from(offices).then(byId),
    reachedAmong(context, chosen, SEES_PAY),
  ]);
  const nameOf = (id: string) => (groups.get(id) ?? allOffices.get(id))?.name ?? '(deleted since)';

  return Promise.all(
    items.map(async (item) => {
      const seesAll = isConfinedTo(reachOf(context, SEES_PAY), item);
      const history = item.terms.map((terms) =>
        seesAll ? { ...terms, employeeIds: terms.employeeIds.filter(isReached) } : { ...terms, ...NO_AUDIENCE },
      );
      const { from, ...shown } = termsAsShown(history, date);
      const earlier = history.filter((terms) => seesAll && terms.from < from);
      const changeable = isConfinedTo(reachOf(context, 'pay'), item);
      const paying = await groupsPaying(db, item, date, groups);
      const byOwnAmounts = seesAll && !hasAudience(inForceOn(item.terms, date)!);
      const { id, version, archived, name, startDate, accountCode } = item;
      return {
        ...{ id, version, archived, name, startDate, accountCode },
        ...shown,
        changeable,
        earlier: earlier.map((terms) => ({ ...terms, from: laterOf(terms.from, startDate) })),
        since: laterOf(from, startDate),
        unpaidFrom: laterOf(from, firstDayAfter(paying, groups, item)),
        paidByGroupIds: idsOf(paying).filter((each) => hasPayGroup(reachOf(context, SEES_PAY), each)),
        byOwnAmounts,
        givenTo: byOwnAmounts ? ['Those with their own amount'] : wordAudience(shown, nameOf),
        wageOrderRaise: changeable ? await wageOrderRaiseOf(db, item, date) : null,
      };
    }),
  );
}
