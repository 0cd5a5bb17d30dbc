import { and, eq } from 'drizzle-orm';
import { insertAll } from '@/server/db/bulk';
import { offices } from '@/server/db/schema/offices';
import { staffingNeeds } from '@/server/db/schema/roster-board';
import { loadShifts } from '@/server/features/schedules/facts';
import { handle } from '@/server/http/handler';
import { NO_LONGER_EXISTS } from '@/server/http/references';
import type { Context } from '@/server/services/context';
import { reachOf } from '@/server/services/reach';
import { covers } from '@/shared/access';
import { WEEKDAY_NAMES } from '@/shared/api/employees';
import { staffingNeedApi } from '@/shared/api/roster-board';
import { invalid, notFound } from '@/shared/contract/api-error';

async function findOwnOffice(context: Context, id: string) {
  const [office] = await context.db.select({ name: offices.name }).from(offices).where(eq(offices.id, id));
  if (!office || !covers(reachOf(context), 'offices', id)) throw notFound('office');
  return office;
}

const needsOf = ({ db }: Context, officeId: string) =>
  db.select().from(staffingNeeds).where(eq(staffingNeeds.officeId, officeId));

export const needHandlers = [
  handle(staffingNeedApi.get, async (context) => {
    await findOwnOffice(context, context.input.officeId);
    return { needs: await needsOf(context, context.input.officeId) };
  }),

  handle(staffingNeedApi.set, async (context) => {
    const { db, audit } = context;
    const { officeId, needs } = context.input;
    const office = await findOwnOffice(context, officeId);
    const shifts = await loadShifts(db);
    if (needs.some(({ shiftId }) => !shifts.has(shiftId))) throw invalid({ needs: NO_LONGER_EXISTS });
    const inWords = async () =>
      Object.fromEntries(
        (await needsOf(context, officeId)).map(({ shiftId, weekday, people }) => [
          `${shifts.get(shiftId)?.name}, ${WEEKDAY_NAMES[weekday]}`,
          people,
        ]),
      );
    const before = await inWords();
    const rows = needs.map((need) => ({ ...need, officeId }));
    await insertAll(db, staffingNeeds, rows, { overwrite: [staffingNeeds.people] });
    await db.delete(staffingNeeds).where(and(eq(staffingNeeds.officeId, officeId), eq(staffingNeeds.people, 0)));
    audit({ subject: office.name, before, after: await inWords() });
  }),
];
