import { insertAll } from '@/server/db/bulk';
import { punches } from '@/server/db/schema/punches';
import { about, findEmployee } from '@/server/features/employees/lookup';
import { handle } from '@/server/http/handler';
import { markFactsChanged } from '@/server/services/fact-changes';
import { punchApi } from '@/shared/api/punches';
import { invalid } from '@/shared/contract/api-error';

export const hrPunchHandlers = [
  handle(punchApi.enter, async ({ db, clock, input, audit }) => {
    const { employeeId, reason } = input;
    const receivedAt = clock.now();
    audit(about(await findEmployee(db, employeeId)));
    const future = input.punches.findIndex(({ at }) => at > receivedAt);
    if (future >= 0) throw invalid({ [`punches.${future}.at`]: 'A punch can’t be in the future.' });
    await insertAll(
      db,
      punches,
      input.punches.map((punch) => ({
        ...punch,
        employeeId,
        receivedAt,
        status: 'accepted' as const,
        source: 'hr' as const,
        note: reason,
      })),
    );
    await markFactsChanged(db, [employeeId], new Date(Math.min(...input.punches.map(({ at }) => +at))));
  }),
];
