import type { Feature } from '@/server/http/handler';
import { adjustmentHandlers } from './adjustments';
import { deductionHandlers } from './deductions';
import { earningHandlers } from './earnings';
import { loanPaymentHandlers } from './loan-payments';
import { loanScheduleHandlers } from './loan-schedule';
import { openingBalanceHandlers } from './opening-balances';
import { unpayableHandler } from './pay-states';

export const payItems: Feature = {
  handlers: [
    ...earningHandlers,
    ...deductionHandlers,
    ...loanPaymentHandlers,
    ...loanScheduleHandlers,
    ...adjustmentHandlers,
    unpayableHandler,
    ...openingBalanceHandlers,
  ],
};
