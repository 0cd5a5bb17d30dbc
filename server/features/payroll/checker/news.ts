import type { PeriodWithGroup } from '@/server/features/pay-groups/periods';
import { authorOf, loadAuthorNames } from '@/server/services/authors';
import type { Context } from '@/server/services/context';
import { sendMail } from '@/server/services/mail-outbox';
import { notify } from '@/server/services/messages';
import { type MessagePhrase, type QuotedRun, wordMessage } from '@/shared/message-wording';
import type { PayrollStaff } from './staff';

export const quoteRun = ({ group, kind, year, start, end }: PeriodWithGroup): QuotedRun => ({
  payGroupName: group.name,
  kind,
  year,
  start,
  end,
});

/** Tells colleagues, in the app and by mail, what the caller has done. `path` is where the mail leads. */
export async function tellStaff(
  context: Context,
  staff: PayrollStaff,
  path: string,
  news: (callersName: string) => MessagePhrase,
) {
  const author = await authorOf(context);
  const nameOf = await loadAuthorNames(context.db, [author]);
  const phrase = news(nameOf(author));
  const colleagues = staff.filter(({ id }) => id !== author.actorId);
  // With no subject, the message opens the admin area.
  await notify(
    context,
    colleagues.map(({ id }) => ({ employeeId: id, kind: 'approval', phrase })),
  );
  const { title, body } = wordMessage(phrase);
  const { PUBLIC_URL } = context.settings;
  const link = PUBLIC_URL ? `${PUBLIC_URL}${path}` : 'Open Tapat’s admin area to see it.';
  for (const { email } of colleagues)
    if (email) await sendMail(context, { to: email, subject: title, text: `${body}\n\n${link}` });
}
