import { text } from 'node:stream/consumers';
import { eq, isNotNull } from 'drizzle-orm';
import { employeeName, employees } from '@/server/db/schema/employees';
import { paidSpans } from '@/server/db/schema/pay-positions';
import { storedField } from '@/server/db/stored/format';
import { sumOfParts } from '@/server/rules/pay/parts';
import type { Context } from '@/server/services/context';
import { writeCsv } from '@/server/services/spreadsheets/write-csv';
import { type Command, withDatabase } from './command';

export async function listRuleDifferences({ db }: Pick<Context, 'db'>) {
  const rows = await db
    .select({ employeeNo: employees.employeeNo, name: employeeName, span: paidSpans.span })
    .from(paidSpans)
    .innerJoin(employees, eq(employees.id, paidSpans.employeeId))
    .where(isNotNull(storedField(paidSpans.span, 'ruleDifference')))
    .orderBy(employees.employeeNo, paidSpans.start);
  return text(
    writeCsv<(typeof rows)[number]>({
      name: 'Rule differences',
      rows: rows.filter(({ span }) => sumOfParts(span.ruleDifference!)),
      columns: [
        { header: 'Employee number', value: ({ employeeNo }) => employeeNo },
        { header: 'Name', value: ({ name }) => name },
        { header: 'From', value: ({ span }) => span.start },
        { header: 'To', value: ({ span }) => span.end },
        { header: 'More under today’s rules', kind: 'amount', value: ({ span }) => sumOfParts(span.ruleDifference!) },
      ],
    }),
  );
}

export const ruleDifferences: Command = {
  usage: '',
  summary: 'Lists, as CSV, the periods that an earlier release posted and that today’s rules would pay differently.',
  run: () => withDatabase(listRuleDifferences),
};
