import type { Settings } from '@/server/config/settings';
import { setDataKey } from '@/server/db/data-key';
import { migrateDatabase } from '@/server/db/migrate';
import type { UpgradeStep } from '@/server/db/upgrade-steps';
import type { Clock } from '@/server/services/clock';
import { rebuildEmployments } from './employments';
import { listLeaveThatExpired } from './expired-leave';
import { placeEarlierPayslips, sumEarlierRuns } from './labour-costs';
import { sendLatePunchesToHr } from './late-punches';
import { pinRuleDifferences } from './rule-differences';

/** Oldest first. They run after all the SQL migrations, so each is written against today's schema. */
const UPGRADE_STEPS: ((clock: Clock) => UpgradeStep)[] = [
  rebuildEmployments,
  pinRuleDifferences,
  listLeaveThatExpired,
  placeEarlierPayslips,
  sumEarlierRuns,
  sendLatePunchesToHr,
];

/** What a server or a command does before it uses the database. */
export async function prepareDatabase(settings: Settings, clock: Clock) {
  setDataKey(settings.DATA_KEY);
  await migrateDatabase(settings.DATABASE_URL, { steps: UPGRADE_STEPS.map((step) => step(clock)) });
}
