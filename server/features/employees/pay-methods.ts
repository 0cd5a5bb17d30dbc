import { BATCH_ROWS, isAmong } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { employeeName, employees } from '@/server/db/schema/employees';
import type { Context } from '@/server/services/context';
import { askFirst } from '@/server/services/trial';
import type { PayMethod } from '@/shared/api/file-settings';
import type { PayAccount } from '@/shared/api/pay-changes';
import { isUsualAccount } from '@/shared/banks';
import { batchesOf } from '@/shared/collections';
import { tellOfSensitiveChanges } from './notices';
import { reviseEmployees } from './revise';

/** What was already stored passes. */
export function askAboutAccount(db: Db, name: string, { payMethod, bankAccount }: PayAccount, before?: PayAccount) {
  const isNew = payMethod !== before?.payMethod || bankAccount !== before.bankAccount;
  if (isNew && bankAccount && !isUsualAccount(payMethod, bankAccount))
    askFirst(db, ['odd_account', name, payMethod, bankAccount.length]);
}

/** Everyone keeps their account number. */
export async function setPayMethod(context: Context, ids: string[], payMethod: PayMethod) {
  const { db } = context;
  const { id, email, bankAccount } = employees;
  for (const batch of batchesOf(ids, BATCH_ROWS)) {
    const people = await db
      .select({ id, name: employeeName, email, payMethod: employees.payMethod, bankAccount })
      .from(employees)
      .where(isAmong(id, batch));
    const changes = people.map((before) => ({ before, after: { ...before, payMethod } }));
    for (const { before, after } of changes) askAboutAccount(db, before.name, after, before);
    await reviseEmployees(db, batch, { payMethod });
    await tellOfSensitiveChanges(context, changes);
  }
}
