import type { Employee } from '@/server/db/schema/employees';
import type { Context } from '@/server/services/context';
import { enqueueAll } from '@/server/services/jobs/queue';
import { mailJob } from '@/server/services/mail-outbox';
import { notify } from '@/server/services/messages';
import { PAY_METHODS } from '@/shared/api/employees';

type Details = Pick<Employee, 'id' | 'email' | 'payMethod' | 'bankAccount'>;

const WARNING = 'If you did not expect this, tell HR or your manager at once.';

function destinationOf({ payMethod, bankAccount }: Details) {
  if (payMethod === 'cash') return 'You are now paid in cash.';
  const bank = payMethod === 'other_bank' ? 'bank' : PAY_METHODS[payMethod];
  return `Your pay now goes to your ${bank} account${bankAccount ? ` ending in ${bankAccount.slice(-4)}` : ', whose number is not on record yet'}.`;
}

function* noticesFor(before: Details, after: Details) {
  if (before.payMethod !== after.payMethod || before.bankAccount !== after.bankAccount)
    yield { title: 'HR changed your bank account', body: `${destinationOf(after)} ${WARNING}` };
  if (before.email !== after.email)
    yield {
      title: 'HR changed your e-mail address',
      body: `${after.email ? `You now sign in to Tapat as ${after.email}.` : 'You now get your sign-in codes from HR.'} ${WARNING}`,
    };
}

/** Nobody's pay or sign-in can be redirected in silence: they are told in the app, and at the old address and the new. */
export async function tellOfSensitiveChanges(context: Context, changes: { before: Details; after: Details }[]) {
  const notices = changes.flatMap(({ before, after }) => {
    const addresses = [...new Set([before.email, after.email])].filter((address) => address !== null);
    return [...noticesFor(before, after)].map((notice) => ({ ...notice, employeeId: after.id, addresses }));
  });
  await notify(
    context,
    notices.map(({ employeeId, title, body }) => ({ employeeId, kind: 'profile', title, body })),
  );
  await enqueueAll(
    context,
    mailJob,
    notices.flatMap(({ addresses, title, body }) => addresses.map((to) => ({ to, subject: title, text: body }))),
  );
}
