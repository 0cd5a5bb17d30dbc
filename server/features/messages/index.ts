import { and, desc, eq, isNull } from 'drizzle-orm';
import { equalsIfGiven, readPage } from '@/server/db/paging';
import { messages } from '@/server/db/schema/messages';
import { type Actor, type Feature, handle } from '@/server/http/handler';
import { messageApi } from '@/shared/api/messages';
import { collectMessages } from './collect';
import { presentMessagesTo } from './present';

const sentTo = ({ employeeId }: Actor) => eq(messages.employeeId, employeeId);
const unreadBy = (actor: Actor) => and(sentTo(actor), isNull(messages.readAt));

export const messagesFeature: Feature = {
  handlers: [
    handle(messageApi.list, async ({ db, actor, language, input }) => {
      const { rows, total } = await readPage(
        input,
        db.select().from(messages).where(sentTo(actor)).orderBy(desc(messages.sentAt), desc(messages.id)),
        db.$count(messages, sentTo(actor)),
      );
      return { rows: presentMessagesTo({ actor, language }, rows), total };
    }),
    handle(messageApi.unread, async ({ db, actor }) => ({ count: await db.$count(messages, unreadBy(actor)) })),
    handle(messageApi.collect, (context) => collectMessages(context.db, context, context.input.after)),
    handle(messageApi.markRead, async ({ db, clock, actor, input }) => {
      await db
        .update(messages)
        .set({ readAt: clock.now() })
        .where(and(unreadBy(actor), equalsIfGiven(messages.id, input.id)));
    }),
  ],
};
