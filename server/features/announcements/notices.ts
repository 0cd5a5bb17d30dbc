import { and, eq, notInArray, type SQL } from 'drizzle-orm';
import { idBatches } from '@/server/db/id-batches';
import { employees } from '@/server/db/schema/employees';
import { messages } from '@/server/db/schema/messages';
import type { Context } from '@/server/services/context';
import { notify } from '@/server/services/messages';
import type { ChosenReach } from '@/shared/api/access';
import { idsOf } from '@/shared/collections';
import type { MessagePhrase } from '@/shared/message-wording';
import { type Announcement, inAudience } from './audience';
import { excerptOf } from './reading';

type MessageChange = Partial<typeof messages.$inferInsert>;

const quoting = ({ title, body }: Announcement): MessagePhrase => ['announcement', title, excerptOf(body)];
const withdrawn = ({ clock }: Context): MessageChange => ({ phrase: ['announcement_withdrawn'], readAt: clock.now() });

async function changeMessages({ db }: Context, which: SQL | undefined, change: MessageChange) {
  for (const batch of await idBatches(db, messages, which))
    await db
      .update(messages)
      .set({ ...change, title: null, body: null })
      .where(batch);
}

/** Tells those of its audience who have not been told, and takes it back from anyone else. */
export async function tellAudience(context: Context, announcement: Announcement, addressedTo: ChosenReach) {
  const { db } = context;
  const { id: subjectId } = announcement;
  const aboutIt = eq(messages.subjectId, subjectId);
  const audience = () => db.select({ id: employees.id }).from(employees).where(inAudience(context, addressedTo));
  const told = new Set(idsOf(await db.select({ id: messages.employeeId }).from(messages).where(aboutIt)));
  // With no subject, the message no longer lets its person open the announcement.
  if (told.size)
    await changeMessages(context, and(aboutIt, notInArray(messages.employeeId, audience())), {
      ...withdrawn(context),
      subjectId: null,
    });
  if (announcement.archived) return;
  const phrase = quoting(announcement);
  const untold = idsOf(await audience()).filter((id) => !told.has(id));
  await notify(
    context,
    untold.map((employeeId) => ({ employeeId, kind: 'announcement', subjectId, phrase })),
  );
}

/** Each person's message quotes the announcement, so it follows a correction and must not outlive a withdrawal. */
export const reviseMessages = (context: Context, id: string, announcement: Announcement | undefined) =>
  changeMessages(
    context,
    eq(messages.subjectId, id),
    announcement && !announcement.archived ? { phrase: quoting(announcement) } : withdrawn(context),
  );
