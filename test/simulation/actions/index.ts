import { accountMoves, accountRules } from './account';
import { calendar } from './calendar';
import { cashRequests } from './cash-requests';
import { checking } from './checking';
import { companyItems } from './company-items';
import { employments, joining } from './employments';
import { mistakes } from './mistakes';
import { payItems } from './pay-items';
import { paydays } from './paydays';
import { rosters } from './rosters';
import { sites } from './sites';
import { slips } from './slips';
import { swaps } from './swaps';
import { terms } from './terms';
import { timeAway } from './time-away';
import { undoneChanges } from './undone-changes';
import { work } from './work';

/** The truth is settled a stage at a time, so an action can rely on all that the stages before it decided. */
const STAGES = [
  { ...calendar, ...accountRules },
  joining,
  { ...employments, ...terms },
  accountMoves,
  swaps,
  rosters,
  { ...timeAway, ...work },
  slips,
  { ...payItems, ...cashRequests, ...paydays },
  { ...mistakes, ...undoneChanges },
  checking,
  companyItems,
  sites,
];

export const ACTIONS = Object.fromEntries(
  STAGES.flatMap((actions, stage) => Object.entries(actions).map(([kind, action]) => [kind, { ...action, stage }])),
);
