import { between } from 'drizzle-orm';
import { equalsIfGiven, matching } from '@/server/db/paging';
import { holidays } from '@/server/db/schema/holidays';
import { refuseUnknownOffices } from '@/server/features/offices/lookup';
import { holdingAtReachedOffices, withReachedOffices } from '@/server/features/offices/reach';
import { recordHandlers } from '@/server/http/record-handlers';
import { markFactsChanged } from '@/server/services/fact-changes';
import { holidayApi } from '@/shared/api/holidays';

export const holidayHandlers = recordHandlers(holidayApi, {
  table: holidays,
  noun: 'holiday',
  nameOf: (holiday) => holiday.name,
  reach: (context) => holdingAtReachedOffices(context, holidays.officeIds),
  where: ({ search, date, year, type }) => [
    equalsIfGiven(holidays.date, date),
    matching(search, [holidays.name]),
    equalsIfGiven(holidays.type, type),
    year ? between(holidays.date, `${year}-01-01`, `${year}-12-31`) : undefined,
  ],
  usualOrder: [holidays.date, holidays.name],
  sortable: { date: holidays.date, name: holidays.name, type: holidays.type },
  unique: { holidays_name: ['name', 'This date already has a holiday with this name.'] },
  async toColumns({ db }, { officeIds }) {
    await refuseUnknownOffices(db, officeIds);
    return { officeIds: [...new Set(officeIds)] };
  },
  present: withReachedOffices,
  async onChange({ db }, { before, after }) {
    for (const date of new Set([before?.date, after?.date])) if (date) await markFactsChanged(db, 'everyone', date);
  },
});
