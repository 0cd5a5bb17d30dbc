import type { SheetKind } from '@/shared/api/imports';
import { BALANCE_FIELDS } from './balances';
import type { Fields } from './fields';
import { MASTERLIST_FIELDS } from './masterlist-fields';
import { EARNING_FIELDS, LOAN_FIELDS } from './pay-item-fields';
import { REGISTER_FIELDS } from './register';

export const FIELDS_OF: Record<SheetKind, Fields> = {
  employees: MASTERLIST_FIELDS,
  balances: BALANCE_FIELDS,
  loans: LOAN_FIELDS,
  earnings: EARNING_FIELDS,
  register: REGISTER_FIELDS,
};
