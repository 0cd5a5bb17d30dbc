import { and, between, desc, eq, inArray, isNull } from 'drizzle-orm';
import { messages } from '@/server/db/schema/messages';
import type { StoredPunch } from '@/server/db/schema/punches';
import { presentMessage } from '@/server/features/messages/present';
import type { RequestContext } from '@/server/http/handler';
import type { Context } from '@/server/services/context';
import { notify } from '@/server/services/messages';
import { DAY_MS } from '@/shared/calendar';
import type { KioskProblem } from '@/shared/kiosk-wording';
import { inLanguage } from '@/shared/translate';

// Someone with no phone reads the messages about their punches at a kiosk, after their next one.

const SHOWN_FOR_MS = 14 * DAY_MS;
const MOST_SHOWN = 3;

type Reading = Context & Pick<RequestContext, 'language'>;
type Told = Pick<StoredPunch, 'employeeId' | 'type' | 'at'> & { id: string | null };

export const tellNotCounted = (context: Context, { id, employeeId, type, at }: Told, problem: KioskProblem) =>
  notify(context, [
    { employeeId, kind: 'punch', subjectId: id, phrase: ['kiosk_punch_not_counted', type, at.toISOString(), problem] },
  ]);

export async function noticesBefore({ db, language }: Reading, { employeeId, receivedAt }: StoredPunch) {
  const unread = await db
    .select()
    .from(messages)
    .where(
      and(
        eq(messages.employeeId, employeeId),
        eq(messages.kind, 'punch'),
        isNull(messages.readAt),
        between(messages.sentAt, new Date(+receivedAt - SHOWN_FOR_MS), receivedAt),
      ),
    )
    .orderBy(desc(messages.id))
    .limit(MOST_SHOWN);
  return inLanguage(language, () => unread.map(presentMessage));
}

export async function markNoticesRead(context: Reading, punch: StoredPunch) {
  const shownIds = (await noticesBefore(context, punch)).map(({ id }) => id);
  await context.db.update(messages).set({ readAt: context.clock.now() }).where(inArray(messages.id, shownIds));
}
