import type { SheetKind } from '@/shared/api/imports';
import { BALANCE_FIELDS } from './balances';
import type { Fields } from './fields';
import { leaveBalanceFields } from './leave-balances';
import { MASTERLIST_FIELDS } from './masterlist-fields';
import { EARNING_FIELDS, LOAN_FIELDS } from './pay-item-fields';
import { type EnteredItem, quantityFields } from './quantity-fields';
import { TOTALS_FIELDS } from './totals-fields';
import { REGISTER_FIELDS } from './register-rows';

/** For reading a file without the company's own. */
const USUAL_LEAVE_TYPES = [
  { id: 'vacation', name: 'Vacation leave' },
  { id: 'sick', name: 'Sick leave' },
  { id: 'incentive', name: 'Service incentive leave' },
];

const USUAL_ITEMS: EnteredItem[] = [{ id: 'commission', name: 'Commission', figure: 'amount' }];

export const FIELDS_OF: Record<SheetKind, Fields> = {
  employees: MASTERLIST_FIELDS,
  balances: BALANCE_FIELDS,
  leave: leaveBalanceFields(USUAL_LEAVE_TYPES),
  loans: LOAN_FIELDS,
  earnings: EARNING_FIELDS,
  quantities: quantityFields(USUAL_ITEMS),
  totals: TOTALS_FIELDS,
  register: REGISTER_FIELDS,
};
