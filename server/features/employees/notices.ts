import type { SignInAssist } from '@/server/db/schema/accounts';
import type { Employee } from '@/server/db/schema/employees';
import type { Context } from '@/server/services/context';
import { enqueueAll } from '@/server/services/jobs/queue';
import { mailJob } from '@/server/services/mail-outbox';
import { loadLanguages, notify } from '@/server/services/messages';
import { notePayChanges } from '@/server/services/pay-changes/record';
import { isClearedFor } from '@/shared/clearance';
import { type MessagePhrase, wordMessage } from '@/shared/message-wording';
import { inLanguage } from '@/shared/translate';
import { loadAddressAssists } from './assists';

type Details = Pick<Employee, 'id' | 'email' | 'payMethod' | 'bankAccount'>;

function* noticesFor(before: Details, after: Details): Generator<MessagePhrase> {
  if (before.payMethod !== after.payMethod || before.bankAccount !== after.bankAccount) {
    const lastDigits = after.payMethod !== 'cash' && after.bankAccount ? after.bankAccount.slice(-4) : null;
    yield ['pay_account_changed', after.payMethod, lastDigits];
  }
  if (before.email !== after.email) yield ['email_changed', after.email];
}

function mailOf(phrase: MessagePhrase, to: string, assist: SignInAssist | undefined) {
  const hidesAccount = phrase[0] === 'pay_account_changed' && !isClearedFor('pay', assist);
  const { title, body } = wordMessage(hidesAccount ? ['pay_account_changed_unnamed'] : phrase);
  return { to, subject: title, text: body };
}

/** Nobody's pay or sign-in can be redirected in silence: they are told in the app, and at the old address and the new. */
export async function tellOfSensitiveChanges(context: Context, changes: { before: Details; after: Details }[]) {
  const accountOf = (details: Details) => ({ ...details, employeeId: details.id });
  notePayChanges(
    context.db,
    'account',
    changes.map(({ before, after }) => ({ before: accountOf(before), after: accountOf(after) })),
  );
  const notices = changes.flatMap(({ before, after }) => {
    const addresses = [...new Set([before.email, after.email])].filter((address) => address !== null);
    return [...noticesFor(before, after)].map((phrase) => ({
      phrase,
      employeeId: after.id,
      addresses,
    }));
  });
  if (!notices.length) return;
  const employeeIds = notices.map(({ employeeId }) => employeeId);
  const assistOf = await loadAddressAssists(context.db, employeeIds);
  const languageOf = await loadLanguages(context.db, employeeIds);
  await notify(
    context,
    notices.map(({ employeeId, phrase }) => ({ employeeId, kind: 'profile', phrase })),
  );
  await enqueueAll(
    context,
    mailJob,
    notices.flatMap(({ employeeId, addresses, phrase }) =>
      addresses.map((to) => inLanguage(languageOf(employeeId), () => mailOf(phrase, to, assistOf(employeeId, to)))),
    ),
  );
}
