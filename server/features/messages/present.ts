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

const withheld = (message: StoredMessage): StoredMessage => ({ ...message, phrase: ['withheld'], subjectId: null });

/** For a sign-in that awaits confirmation. Old news of a profile is plain text, and may name a bank account. */
function withoutPay(message: StoredMessage): StoredMessage {
  const { kind, phrase } = message;
  if (phrase?.[0] === 'pay_account_changed') return { ...message, phrase: ['pay_account_changed_unnamed'] };
  return kind === 'payslip' || (kind === 'profile' && !phrase) ? withheld(message) : message;
}

function asShownTo({ assist }: Actor, message: StoredMessage) {
  if (message.kind === 'approval') return isClearedFor('approvals', assist) ? message : withheld(message);
  return isClearedFor('pay', assist) ? message : withoutPay(message);
}

export interface Reader {
  actor: Actor;
  language: Language;
}

export const presentMessagesTo = ({ actor, language }: Reader, stored: StoredMessage[]) =>
  inLanguage(language, () => stored.map((message) => presentMessage(asShownTo(actor, message))));
