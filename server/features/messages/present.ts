import type { messages } from '@/server/db/schema/messages';
import { wordMessage } from '@/shared/message-wording';
import { keyAndValues } from '@/shared/pay-wording/phrase';

export function presentMessage({ phrase, title, body, ...message }: typeof messages.$inferSelect) {
  if (phrase) return { ...message, ...wordMessage(phrase), ...keyAndValues(phrase) };
  return { ...message, title: title ?? '', body: body ?? '', key: null, values: [] };
}
