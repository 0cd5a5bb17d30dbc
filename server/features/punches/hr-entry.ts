import { and, eq } from 'drizzle-orm';
import { offices } from '@/server/db/schema/offices';
import { about, findEmployee } from '@/server/features/employees/lookup';
import { officesInReach } from '@/server/features/offices/reach';
import { handle } from '@/server/http/handler';
import { punchApi } from '@/shared/api/punches';
import { invalid } from '@/shared/contract/api-error';
import { storePunches } from './intake';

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
