import { and, eq } from 'drizzle-orm';
import { isWithHr, punches, type StoredPunch, wasSentToHr } from '@/server/db/schema/punches';
import { withNeighbours } from '@/server/rules/attendance/attendance';
import { standingOn } from '@/server/rules/punches/standing';
import type { Context } from '@/server/services/context';
import type { PunchStanding } from '@/shared/api/punches';
import { dateAt, minuteOf } from '@/shared/company-time';
import { loadAttendance } from './attendance';
import { shiftDateOf } from './day';
import { loadFiledRequests } from './filed-requests';

type AskedPunch = Pick<StoredPunch, 'id' | 'type' | 'at'>;

async function readStandingOnItsDay({ db, clock }: Context, employeeId: string, punch: AskedPunch) {
  const range = withNeighbours({ start: dateAt(punch.at), end: dateAt(punch.at) });
  const [attendance] = await loadAttendance(db, [{ id: employeeId }], range, minuteOf(clock.now()));
  const date = shiftDateOf(punch, attendance!.days);
  const day = attendance!.days.find(({ plan }) => plan.date === date);
  const filed = await loadFiledRequests(db, employeeId, { start: date, end: date });
  const pending = filed.filter(({ status }) => status.startsWith('pending'));
  return day ? standingOn(day, { type: punch.type, at: minuteOf(punch.at) }, pending) : 'open';
}

/** What has become of a punch that a phone holds as refused. The server may never have stored it. */
export async function readPunchStanding(
  context: Context,
  employeeId: string,
  asked: AskedPunch,
): Promise<{ standing: PunchStanding; mayAppeal: boolean }> {
  const [stored] = await context.db
    .select()
    .from(punches)
    .where(and(eq(punches.id, asked.id), eq(punches.employeeId, employeeId)));
  if (stored?.status === 'accepted' || stored?.status === 'voided') return { standing: 'settled', mayAppeal: false };
  const onItsDay = await readStandingOnItsDay(context, employeeId, stored ?? asked);
  return {
    standing: onItsDay !== 'settled' && stored && isWithHr(stored) ? 'with_hr' : onItsDay,
    mayAppeal: stored?.status === 'rejected' && !wasSentToHr(stored),
  };
}
