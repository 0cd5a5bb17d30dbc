import type { Db } from '@/server/db/connection';
import { findHistory } from '@/server/features/employees/history';
import { loadCatalogue, loadHeldItems } from '@/server/features/pay-catalogue/held-items';
import { daysGiven } from '@/server/rules/pay/items/given';
import { isSameName } from '@/server/rules/people/groups';
import { askFirst, isTrial } from '@/server/services/trial';
import type { EarningFields } from '@/shared/api/earnings';
import { ALL_TIME } from '@/shared/calendar';

/** HR may mean it as the person's own amount of a pay item, and would then pay both. */
export async function askIfBesideItem(db: Db, earning: EarningFields) {
  const { employeeId: id, name, deMinimis, recurring, startDate, endDate } = earning;
  if (!recurring || !isTrial(db)) return;
  const alike = (await loadCatalogue(db)).filter(
    (item) => isSameName(item.name, name) || (deMinimis && item.terms.at(-1)!.deMinimis === deMinimis),
  );
  if (!alike.length) return;
  const [history, heldBy] = await Promise.all([findHistory(db, id), loadHeldItems(db, alike, [id])]);
  const dates = { start: startDate, end: endDate ?? ALL_TIME.end };
  const given = heldBy(id).find((item) => daysGiven(item, { id, ...history }, dates).length);
  if (given) askFirst(db, ['earning_beside_item', given.name]);
}
