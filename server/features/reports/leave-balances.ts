import { and } from 'drizzle-orm';
import type { Employee } from '@/server/db/schema/employees';
import { loadDatedTerms } from '@/server/features/employees/history';
import { loadLeaveBalances } from '@/server/features/leave/balances';
import { idsByName } from '@/server/features/schedules/people';
import { today } from '@/server/services/context';
import { peopleIn } from '@/server/services/reach';
import type { LeaveCredits } from '@/shared/api/leave';
import { idsOf } from '@/shared/collections';
import { formatDate } from '@/shared/format';
import { DEPARTMENT, type ListColumn, WHO, words } from './columns';
import { listFile } from './files';
import { employedBy, employeesInBatches, inDepartmentOn } from './people';
import { type PrepareReport, remarkOnReach } from './report';

type Row = LeaveCredits & { employee: Employee; name: string; convertible: boolean };

const days = (header: string, part: keyof LeaveCredits): ListColumn<Row> => ({
  header,
  kind: 'number',
  value: (row) => row[part],
});

export const leaveBalances: PrepareReport = async (request) => {
  const { db, employer, reach } = request;
  const date = request.choice.date ?? today(request);
  const rows: Row[] = [];
  const ids = await idsByName(
    db,
    and(peopleIn(reach), request.division.peopleOn(date), employedBy(db, employer, { start: date, end: date })),
  );
  for await (const people of employeesInBatches(db, ids)) {
    const terms = await loadDatedTerms(db, idsOf(people), ['department']);
    const balances = await loadLeaveBalances(db, people, date);
    for (const employee of people.map((person) => inDepartmentOn(date, person, terms.get(person.id))))
      for (const { credits, name, convertible } of balances.get(employee.id) ?? [])
        if (credits) rows.push({ ...credits, employee, name, convertible });
  }
  const subject = formatDate(date);
  return {
    subject,
    people: new Set(rows.map(({ employee }) => employee)).size,
    warnings: [remarkOnReach(request)],
    write: () =>
      listFile<Row>(request, {
        subject,
        remark: remarkOnReach(request) || undefined,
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
