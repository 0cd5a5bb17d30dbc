import { loadHistories } from '@/server/features/employees/history';
import { entriesOf, termOn } from '@/server/rules/employee-terms';
import type { Context } from '@/server/services/context';
import { reachOf } from '@/server/services/reach';
import { hasPayGroup } from '@/shared/access';
import type { CalendarDate } from '@/shared/calendar';
import { dateAt } from '@/shared/company-time';
import type { PayFact } from '@/shared/pay-change-wording';

export const OF_ANOTHER_GROUP = 'Pay from their time in another pay group';

interface Change {
  employeeId: string;
  at: Date;
}

/** Gives the test of whether a fact tells what someone who has moved was paid outside the caller's reach. */
export async function loadHiddenFacts(context: Context, changes: Change[]) {
  const reach = reachOf(context);
  if (reach === 'everyone') return () => false;
  const historyOf = await loadHistories(context.db, [...new Set(changes.map(({ employeeId }) => employeeId))]);
  const isOutside = (payGroupId: string | null) => payGroupId !== null && !hasPayGroup(reach, payGroupId);

  return ({ employeeId, at }: Change, [key, fields]: PayFact) => {
    const { terms } = historyOf(employeeId);
    const wasOutsideOn = (date: CalendarDate) => isOutside(termOn(terms, 'payGroupId', date));
    switch (key) {
      case 'rate':
      case 'pay_item':
      case 'own_amount':
        return wasOutsideOn(fields.from);
      case 'item_entry':
        return wasOutsideOn(fields.date);
      case 'earning':
        return wasOutsideOn(fields.startDate);
      case 'service_charge':
        return wasOutsideOn(fields.end);
      case 'adjustment':
        return wasOutsideOn(dateAt(at));
      case 'employment':
        return fields.separatedOn !== null && wasOutsideOn(fields.separatedOn);
      // No one day says which group these are of.
      case 'released':
      case 'marked_unpaid':
      case 'opening_balance':
      case 'sss_benefit':
        return entriesOf(terms, 'payGroupId').some(({ value }) => isOutside(value));
      default:
        return false;
    }
  };
}
