import { type Feature, handle } from '@/server/http/handler';
import { today } from '@/server/services/context';
import { reportApi } from '@/shared/api/reports';
import { downloadHandlers } from './downloads';
import { listDueFilings } from './due-filings';
import { fileSettingsHandlers } from './file-settings';
import { labourCostHandlers } from './labour-cost/routes';
import { payoutChangeHandlers } from './payout-changes';
import { payoutStatusHandlers } from './payout-status';
import { taxFormHandlers } from './tax-form-releases';

export const reports: Feature = {
  handlers: [
    ...downloadHandlers,
    ...fileSettingsHandlers,
    ...labourCostHandlers,
    ...taxFormHandlers,
    ...payoutStatusHandlers,
    ...payoutChangeHandlers,
    handle(reportApi.due, async (context) => ({ today: today(context), filings: await listDueFilings(context) })),
  ],
};
