import { type Feature, handle } from '@/server/http/handler';
import { today } from '@/server/services/context';
import { reportApi } from '@/shared/api/reports';
import { banksInUseHandler } from './banks-in-use';
import { downloadHandlers } from './downloads';
import { listDueFilings } from './due-filings';
import { fileSettingsHandlers } from './file-settings';
import { labourCostHandlers } from './labour-cost/routes';
import { payoutChangeHandlers } from './payout-changes';
import { payoutStatusHandlers } from './payout-status';
import { taxFormHandlers } from './tax-form-releases';
import { bankTemplateHandlers } from './templates/routes';

export const reports: Feature = {
  handlers: [
    ...downloadHandlers,
    ...fileSettingsHandlers,
    ...bankTemplateHandlers,
    banksInUseHandler,
    ...labourCostHandlers,
    ...taxFormHandlers,
    ...payoutStatusHandlers,
    ...payoutChangeHandlers,
    handle(reportApi.due, async (context) => ({ today: today(context), filings: await listDueFilings(context) })),
  ],
};
