import type { Employee } from '@/server/db/schema/employees';
import { employedIn } from '@/server/db/schema/employments';
import { loadLeaveBalances } from '@/server/features/leave/balances';
import { idsByName } from '@/server/features/schedules/people';
import { today } from '@/server/services/context';
import type { LeaveCredits } from '@/shared/api/leave';
import { formatDate } from '@/shared/format';
import { DEPARTMENT, type ListColumn, WHO, words } from './columns';
import { listFile } from './files';
import { employeesInBatches } from './people';
import type { Maker } from './report';

type Row = LeaveCredits & { employee: Employee; name: string; convertible: boolean };

const days = (header: string, part: keyof LeaveCredits): ListColumn<Row> => ({
  header,
  kind: 'number',
  value: (row) => row[part],
});

export const leaveBalances: Maker = async (order) => {
  const { db } = order;
  const date = order.choice.date ?? today(order);
  const rows: Row[] = [];
  for await (const people of employeesInBatches(db, await idsByName(db, employedIn({ start: date, end: date })))) {
    const balances = await loadLeaveBalances(db, people, date);
    for (const employee of people)
      for (const { credits, name, convertible } of balances.get(employee.id) ?? [])
        if (credits) rows.push({ ...credits, employee, name, convertible });
  }
  const subject = formatDate(date);
  return {
    subject,
    people: new Set(rows.map(({ employee }) => employee)).size,
    write: () =>
      listFile<Row>(order, {
        subject,
        rows,
        columns: [
          ...WHO,
          DEPARTMENT,
          words('Leave', ({ name }) => name, 26),
          words('Converts to cash', ({ convertible }) => (convertible ? 'Yes' : 'No'), 17),
          days('Balance in days', 'balance'),
          days('Booked', 'booked'),
          days('Pending', 'pending'),
          days('Available', 'available'),
        ],
      }),
  };
};
