import { and, eq, inArray, isNull } from 'drizzle-orm';
import { insertAll, isAmong } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { type Employee, employees } from '@/server/db/schema/employees';
import { messages } from '@/server/db/schema/messages';
import { byId } from '@/shared/collections';
import { type MessagePhrase, wordMessage } from '@/shared/message-wording';
import { inLanguage } from '@/shared/translate';
import type { Context } from './context';
import { sendMail } from './mail-outbox';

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

/** For news of someone's account, which they may no longer be able to read in the app. */
export async function notifyAndMail(
  context: Context,
  { id, email, language }: Pick<Employee, 'id' | 'email' | 'language'>,
  phrase: MessagePhrase,
) {
  await notify(context, [{ employeeId: id, kind: 'profile', phrase }]);
  const { title, body } = inLanguage(language ?? 'en', () => wordMessage(phrase));
  if (email) await sendMail(context, { to: email, subject: title, text: body });
}

/** Gives a look-up of the language in which each of these people gets mail. */
export async function loadLanguages(db: Db, employeeIds: string[]) {
  const { id, language } = employees;
  const chosen = byId(await db.select({ id, language }).from(employees).where(isAmong(id, employeeIds)));
  return (employeeId: string) => chosen.get(employeeId)?.language ?? 'en';
}

/** Marks these people's messages about a subject as read, since they reached it by another way. */
export const markDealtWith = ({ db, clock }: Pick<Context, 'db' | 'clock'>, subjectId: string, employeeIds: string[]) =>
  db
    .update(messages)
    .set({ readAt: clock.now() })
    .where(and(inArray(messages.employeeId, employeeIds), eq(messages.subjectId, subjectId), isNull(messages.readAt)));
