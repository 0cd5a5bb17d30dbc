import { and, eq, inArray, isNull } from 'drizzle-orm';
import { insertAll } from '@/server/db/bulk';
import { messages } from '@/server/db/schema/messages';
import type { MessagePhrase } from '@/shared/message-wording';
import type { Context } from './context';

export type NewMessage = Pick<typeof messages.$inferInsert, 'employeeId' | 'kind' | 'subjectId'> & {
  phrase: MessagePhrase;
};

/** Stores messages for employees' apps to collect. Inside a transaction, nobody sees them unless it commits. */
export const notify = ({ db, clock }: Pick<Context, 'db' | 'clock'>, outgoing: NewMessage[]) =>
  insertAll(
    db,
    messages,
    outgoing.map((message) => ({ ...message, sentAt: clock.now() })),
  );

/** Marks these people's messages about a subject as read, since they reached it by another way. */
export const markDealtWith = ({ db, clock }: Pick<Context, 'db' | 'clock'>, subjectId: string, employeeIds: string[]) =>
  db
    .update(messages)
    .set({ readAt: clock.now() })
    .where(and(inArray(messages.employeeId, employeeIds), eq(messages.subjectId, subjectId), isNull(messages.readAt)));
