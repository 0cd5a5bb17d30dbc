import type { Db } from '@/server/db/connection';
import type { RunFailure } from '@/server/db/schema/pay-groups';
import { withEmployeeNames } from '@/server/features/employees/lookup';
import type { PeriodWithGroup } from '@/server/features/pay-groups/periods';
import type { Context } from '@/server/services/context';
import { minuteOf } from '@/shared/company-time';
import { conflict } from '@/shared/contract/api-error';
import { refuseUnlessAsSeen } from './draft-changes';
import { refuseIfTooEarly } from './too-early';
import { whyOutOfTurn } from './turn';

// What stops a draft from being submitted or posted, as far as that can be told without computing it again.

export async function refuseUnlessDue({ db, clock }: Context, draft: PeriodWithGroup, seenVersion: number | undefined) {
  if (seenVersion) await refuseUnlessAsSeen(db, draft, seenVersion);
  const outOfTurn = await whyOutOfTurn(db, draft);
  if (outOfTurn) throw conflict('out_of_order', outOfTurn);
  refuseIfTooEarly(draft, [], minuteOf(clock.now()));
}

export async function refuseFailures(db: Db, failures: RunFailure[]) {
  if (!failures.length) return;
  const [first] = await withEmployeeNames(db, failures.slice(0, 1));
  throw conflict('bad_record', `${first!.employeeName} has no payslip. ${first!.message}`);
}
