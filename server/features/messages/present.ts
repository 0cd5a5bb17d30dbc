import type { messages } from '@/server/db/schema/messages';
import type { Actor } from '@/server/http/handler';
import { isClearedFor } from '@/shared/clearance';
import type { Language } from '@/shared/languages';
import { wordMessage } from '@/shared/message-wording';
import { keyAndValues } from '@/shared/pay-wording/phrase';
import { inLanguage } from '@/shared/translate';

type StoredMessage = typeof messages.$inferSelect;

export function presentMessage({ phrase, title, body, ...message }: StoredMessage) {
  if (phrase) return { ...message, ...wordMessage(phrase), ...keyAndValues(phrase) };
  return { ...message, title: title ?? '', body: body ?? '', key: null, values: [] };
}

/** For a sign-in that awaits confirmation. Old news of a profile is plain text, and may name a bank account. */
function withoutPayOrOthers(message: StoredMessage): StoredMessage {
  const { kind, phrase } = message;
  if (phrase?.[0] === 'pay_account_changed') return { ...message, phrase: ['pay_account_changed_unnamed'] };
  const isWithheld = kind === 'payslip' || kind === 'approval' || (kind === 'profile' && !phrase);
  return isWithheld ? { ...message, phrase: ['withheld'], subjectId: null } : message;
}

export interface Reader {
  actor: Actor;
  language: Language;
}

export function presentMessagesTo({ actor, language }: Reader, stored: StoredMessage[]) {
  const shown = isClearedFor('pay', actor.assist) ? stored : stored.map(withoutPayOrOthers);
  return inLanguage(language, () => shown.map(presentMessage));
}
