import { and, gt, type SQL } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { employeeName, employees } from '@/server/db/schema/employees';
import { lacksNumberOn } from '@/server/features/employees/missing-numbers';
import type { Problem } from '@/shared/api/payroll';
import { comparableAccount } from '@/shared/banks';
import type { CalendarDate } from '@/shared/calendar';
import { codesOf } from '@/shared/collections';
import { GOVERNMENT_NUMBERS } from '@/shared/government-numbers';

/** The numbers are encrypted, and opening more than this many people's at once would keep punches waiting. */
const PEOPLE_PER_READ = 200;
const TIN_WITHOUT_BRANCH = 9;

async function loadNumbers(db: Db, which: SQL | undefined, date: CalendarDate, after = '') {
  const { id, sss, philhealth, hdmf, tin, payMethod, bankAccount } = employees;
  const rows = await db
    .select({ id, name: employeeName, lacks: lacksNumberOn(date), sss, philhealth, hdmf, tin, payMethod, bankAccount })
    .from(employees)
    .where(and(which, gt(id, after)))
    .orderBy(id)
    .limit(PEOPLE_PER_READ);
  return rows.map((row) => ({
    id: row.id,
    name: row.name,
    numbers: [
      ...codesOf(GOVERNMENT_NUMBERS)
        .filter((agency) => row[agency] || Number(row.lacks[agency]))
        .map((agency) => ({
          kind: agency,
          key: row[agency] && agency + row[agency].slice(0, agency === 'tin' ? TIN_WITHOUT_BRANCH : undefined),
        })),
      ...(row.payMethod === 'cash'
        ? []
        : [{ kind: 'bank' as const, key: row.bankAccount && row.payMethod + comparableAccount(row.bankAccount) }]),
    ],
  }));
}

/** Compares the bank and government numbers of some people, and gives a look-up of each one's problems. */
export async function checkNumbers(db: Db, among: SQL | undefined, date: CalendarDate) {
  type Holder = Awaited<ReturnType<typeof loadNumbers>>[number];
  const people = new Map<string, Holder>();
  const holders = new Map<string, Holder[]>();
  let page: Holder[] = [];
  do {
    page = await loadNumbers(db, among, date, page.at(-1)?.id);
    for (const person of page) {
      people.set(person.id, person);
      // Two holders are enough for everyone who shares a number to be shown another.
      for (const { key } of person.numbers)
        if (key) holders.set(key, [...(holders.get(key) ?? []), person].slice(0, 2));
    }
  } while (page.length === PEOPLE_PER_READ);

  return (employeeId: string): Problem[] => {
    const numbers = people.get(employeeId)?.numbers ?? [];
    const missing = numbers.filter(({ key }) => !key).map(({ kind }) => kind);
    const shared = numbers.flatMap(({ key, kind }): Problem[] => {
      const other = holders.get(key ?? '')?.find(({ id }) => id !== employeeId);
      return other ? [{ kind: 'shared_number', subjectId: other.id, detail: ['shared_number', kind, other.name] }] : [];
    });
    return missing.length ? [{ kind: 'missing_number', detail: ['missing_numbers', ...missing] }, ...shared] : shared;
  };
}
