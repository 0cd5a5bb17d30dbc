import { and, eq } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { offices } from '@/server/db/schema/offices';
import { about, findEmployee } from '@/server/features/employees/lookup';
import { officesInReach } from '@/server/features/offices/reach';
import { loadTimeTotals } from '@/server/features/schedules/time-totals';
import { handle } from '@/server/http/handler';
import { punchApi, type PunchType } from '@/shared/api/punches';
import { isWithin, rangeHolding } from '@/shared/calendar';
import { dateAt } from '@/shared/company-time';
import { invalid, noEffect } from '@/shared/contract/api-error';
import { formatRange } from '@/shared/format';
import { storePunches } from './intake';

/** An out may end a night shift that began before the totals do, so only ins are refused. */
async function refuseDaysWithTotals(db: Db, employeeId: string, entered: { type: PunchType; at: Date }[]) {
  const all = await loadTimeTotals(db, [employeeId], rangeHolding(entered.map(({ at }) => dateAt(at))));
  for (const [index, { type, at }] of entered.entries()) {
    const totals = type === 'in' && all.find((each) => isWithin(dateAt(at), each));
    if (totals)
      throw noEffect(
        `punches.${index}.at`,
        `${formatRange(totals)} is paid from totals, so a punch would add nothing.`,
      );
  }
}

export const hrPunchHandlers = [
  handle(punchApi.enter, async (context) => {
    const { db, clock, input, audit } = context;
    const { employeeId, officeId, reason } = input;
    const receivedAt = clock.now();
    audit(about(await findEmployee(db, employeeId)));
    const future = input.punches.findIndex(({ at }) => at > receivedAt);
    if (future >= 0) throw invalid({ [`punches.${future}.at`]: 'A punch can’t be in the future.' });
    if (officeId && !(await db.$count(offices, and(eq(offices.id, officeId), officesInReach(context, 'time')))))
      throw invalid({ officeId: 'Choose an office from the list.' });
    await refuseDaysWithTotals(db, employeeId, input.punches);
    await storePunches(
      db,
      input.punches.map((punch) => ({
        ...punch,
        employeeId,
        officeId,
        receivedAt,
        status: 'accepted' as const,
        source: 'hr' as const,
        note: reason,
      })),
    );
  }),
];
