import { messages } from '@/server/db/schema/messages';
import { presentMessage } from '@/server/features/messages/present';

/** Everyone's messages in words, oldest first. */
export const sentMessages = async (server) =>
  (await server.context.db.select().from(messages).orderBy(messages.id)).map(presentMessage);

export const titlesSentTo = async (server, { id }) =>
  (await sentMessages(server)).filter(({ employeeId }) => employeeId === id).map(({ title }) => title);
