import { callAs } from '@/lib/api';
import { atEveryChance } from '@/lib/every-chance';
import { lastSeenBy, remember } from '@/lib/last-seen';
import { employeeSession } from '@/lib/owner';
import { isHeld } from '@/lib/session';
import { type Message, messageApi } from '@/shared/api/messages';
import { messageHandlers, type PushChannel } from './channel';

const POLL_MS = 30_000;

/** The unread messages that this device has not had yet. */
export async function collectMessages(): Promise<Message[]> {
  const session = employeeSession();
  if (!session) return [];
  const after = lastSeenBy(session).messageCursor;
  const { messages, cursor } = await callAs(session)(messageApi.collect, { after });
  const overtaken = !isHeld(session) || lastSeenBy(session).messageCursor !== after;
  if (overtaken || cursor === after) return [];
  await remember(session, { messageCursor: cursor });
  return messages.filter(({ readAt }) => !readAt);
}

const { emit, onMessage } = messageHandlers();

/** Reads the messages that our own server stores, so it needs no push service. */
export const storedMessages: PushChannel = {
  register: () => atEveryChance(async () => (await collectMessages()).forEach(emit), POLL_MS),
  onMessage,
};
