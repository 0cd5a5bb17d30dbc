import { desc } from 'drizzle-orm';
import { matching } from '@/server/db/paging';
import { suspensions } from '@/server/db/schema/suspensions';
import { refuseUnknownOffices } from '@/server/features/offices/lookup';
import { recordHandlers } from '@/server/http/record-handlers';
import { markFactsChanged } from '@/server/services/fact-changes';
import { suspensionApi } from '@/shared/api/suspensions';

export const suspensionHandlers = recordHandlers(suspensionApi, {
  table: suspensions,
  noun: 'work suspension',
  nameOf: ({ reason }) => reason,
  where: ({ search }) => [matching(search, [suspensions.reason])],
  usualOrder: [desc(suspensions.dateFrom), desc(suspensions.id)],
  sortable: { dateFrom: suspensions.dateFrom, reason: suspensions.reason },
  async toColumns({ db }, { officeIds, dateFrom, dateTo }) {
    await refuseUnknownOffices(db, officeIds);
    return { officeIds: [...new Set(officeIds)], dateTo: dateTo ?? dateFrom };
  },
  async onChange({ db }, { before, after }) {
    for (const date of new Set([before?.dateFrom, after?.dateFrom]))
      if (date) await markFactsChanged(db, 'everyone', date);
  },
});
