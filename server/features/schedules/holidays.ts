import { between } from 'drizzle-orm';
import { equalsIfGiven, matching } from '@/server/db/paging';
import { holidays } from '@/server/db/schema/holidays';
import { loadPayGroupNames, refuseUnknownDepartments } from '@/server/features/law/groups';
import { refuseUnknownOffices } from '@/server/features/offices/lookup';
import { holdingAtReachedOffices, withReachedOffices } from '@/server/features/offices/reach';
import { recordHandlers } from '@/server/http/record-handlers';
import { NO_LONGER_EXISTS } from '@/server/http/references';
import { markFactsChanged } from '@/server/services/fact-changes';
import { holidayApi } from '@/shared/api/holidays';
import { idsOf } from '@/shared/collections';
import { invalid } from '@/shared/contract/api-error';
import { loadNamedSwaps, markDaysOfHoliday } from './holiday-swaps';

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
  async toColumns({ db }, { officeIds, payGroupIds, departments }, before) {
    const payGroupNames = await loadPayGroupNames(db);
    const newDepartments = departments.filter((name) => !before?.departments.includes(name));
    await refuseUnknownOffices(db, officeIds);
    await refuseUnknownDepartments(db, 'departments', newDepartments);
    if (payGroupIds.some((id) => !payGroupNames.has(id))) throw invalid({ payGroupIds: NO_LONGER_EXISTS });
    return {
      officeIds: [...new Set(officeIds)],
      payGroupIds: [...new Set(payGroupIds)],
      departments: [...new Set(departments)],
    };
  },
  async present(context, rows) {
    const [named, payGroupNames, swapsOf] = await Promise.all([
      withReachedOffices(context, rows),
      loadPayGroupNames(context.db),
      loadNamedSwaps(context, idsOf(rows)),
    ]);
    return named.map((holiday) => ({
      ...holiday,
      payGroupNames: holiday.payGroupIds.flatMap((id) => payGroupNames.get(id) ?? []),
      swaps: swapsOf(holiday.id),
    }));
  },
  // Its swaps go with it, so their days are marked while they can still be read.
  beforeRemove: ({ db }, holiday) => markDaysOfHoliday(db, holiday),
  async onChange({ db }, { before, after }) {
    if (after) await markDaysOfHoliday(db, after);
    if (after && before && before.date !== after.date) await markFactsChanged(db, 'everyone', before.date);
  },
});
