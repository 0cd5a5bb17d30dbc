import { eq, lt } from 'drizzle-orm';
import { undoParts, undoRecords } from '@/server/db/schema/undo';
import type { Context } from '@/server/services/context';
import { DAY_SECONDS, defineJob } from '@/server/services/jobs/queue';
import { UNDO_DAYS } from '@/shared/api/undo';
import { DAY_MS } from '@/shared/calendar';

export const oldestUndoable = ({ clock }: Context) => new Date(+clock.now() - UNDO_DAYS * DAY_MS);

export const expireUndoRecords = defineJob({
  kind: 'expire-undo-records',
  everySeconds: DAY_SECONDS,
  async run(context) {
    const { db } = context;
    const expired = await db
      .selectDistinct({ id: undoRecords.id })
      .from(undoRecords)
      .innerJoin(undoParts, eq(undoParts.undoId, undoRecords.id))
      .where(lt(undoRecords.madeAt, oldestUndoable(context)));
    for (const { id } of expired) await db.delete(undoParts).where(eq(undoParts.undoId, id));
  },
});
