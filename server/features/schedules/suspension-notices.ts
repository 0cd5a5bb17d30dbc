import { withOfficeNames } from '@/server/features/offices/lookup';
import type { Suspension } from '@/server/rules/attendance/types';
import type { Context } from '@/server/services/context';
import { notify } from '@/server/services/messages';
import type { MessagePhrase } from '@/shared/message-wording';
import { coverageOf, paidAfterMinOn } from './suspension-coverage';

export const timesOf = ({ dateFrom, dateTo, timeFrom, timeTo }: Suspension) => ({ dateFrom, dateTo, timeFrom, timeTo });

/** Tells each person that a suspension now covers them, has changed for them, or no longer covers them. */
export async function tellThoseCovered(
  context: Context,
  before: Suspension | undefined,
  after: Suspension | undefined,
) {
  const { db } = context;
  const coveredBy = async (suspension?: Suspension) =>
    suspension ? (await coverageOf(db, suspension)).employeeIds : new Set<string>();
  const tell = (employeeIds: string[], phrase: MessagePhrase) =>
    notify(
      context,
      employeeIds.map((employeeId) => ({ employeeId, kind: 'punch', phrase })),
    );
  const were = await coveredBy(before);
  const are = await coveredBy(after);

  const released = [...were].filter((id) => !are.has(id));
  if (before) await tell(released, ['suspension_withdrawn', timesOf(before), before.reason]);
  if (!after) return;

  const { officeNames } = (await withOfficeNames(db, [after]))[0]!;
  const paidAfterMin = after.paid ? 0 : await paidAfterMinOn(db, after.dateFrom);
  const terms = [timesOf(after), after.reason, officeNames, paidAfterMin] as const;
  const added = [...are].filter((id) => !were.has(id));
  const kept = [...are].filter((id) => were.has(id));
  await tell(added, ['work_suspended', ...terms]);
  await tell(kept, ['suspension_changed', ...terms]);
}
