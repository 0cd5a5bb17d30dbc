import type { Feature } from '@/server/http/handler';
import { adjustmentHandlers } from './adjustments';
import { deductionHandlers } from './deductions';
import { earningHandlers } from './earnings';
import { openingBalanceHandlers } from './opening-balances';

export const payItems: Feature = {
  handlers: [...earningHandlers, ...deductionHandlers, ...adjustmentHandlers, ...openingBalanceHandlers],
};
