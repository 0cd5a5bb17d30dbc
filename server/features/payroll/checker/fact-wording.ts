import { validate as isId } from 'uuid';
import type { Db } from '@/server/db/connection';
import { leaveTypes } from '@/server/db/schema/leave';
import { offices } from '@/server/db/schema/offices';
import { payItems } from '@/server/db/schema/pay-catalogue';
import { payGroups } from '@/server/db/schema/pay-groups';
import { shifts } from '@/server/db/schema/shifts';
import { byId } from '@/shared/collections';
import { type PayFact, wordPayFact } from '@/shared/pay-change-wording';

/** Gives the way to word a fact, with today's name for each record that it refers to. */
export async function loadFactWording(db: Db) {
  const records = await Promise.all(
    [offices, shifts, payGroups, payItems, leaveTypes].map((table) =>
      db.select({ id: table.id, name: table.name }).from(table),
    ),
  );
  const named = byId(records.flat());
  const withName = (value: unknown) => (isId(value) ? (named.get(String(value))?.name ?? '(deleted since)') : value);
  return (fact: PayFact | null) => {
    if (!fact) return null;
    const fields = Object.entries(fact[1]).map(([field, value]) => [field, withName(value)]);
    return wordPayFact([fact[0], Object.fromEntries(fields)] as PayFact);
  };
}
