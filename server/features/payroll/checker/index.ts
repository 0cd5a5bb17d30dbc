import { approvalHandlers } from './approval';
import { changeHandlers } from './changes';
import { payoutCheckHandlers } from './payout-checks';
import { settingHandlers } from './setting';
import { sharedAccountHandler } from './shared-accounts';
import { underWayHandler } from './under-way';

export const checkerHandlers = [
  ...settingHandlers,
  ...approvalHandlers,
  ...changeHandlers,
  ...payoutCheckHandlers,
  sharedAccountHandler,
  underWayHandler,
];
