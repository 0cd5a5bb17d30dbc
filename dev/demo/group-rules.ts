import { groupPremiumApi } from '@/shared/api/group-premiums';
import { holidayApi, holidaySwapApi } from '@/shared/api/holidays';
import { yearOf } from '@/shared/calendar';
import type { Demo } from './organisation';

/** Support works for an American client: more night pay, the Fourth of July, and a swapped holiday. */
export async function addGroupRules({ hr, firstDay, today }: Demo) {
  const department = 'Support';
  const year = yearOf(today);
  await hr(groupPremiumApi.add, {
    department,
    from: firstDay,
    source: 'Support’s client contract',
    rates: { night: 20 },
  });
  await hr(holidayApi.create, {
    name: 'US Independence Day',
    date: `${year}-07-04`,
    type: 'regular',
    departments: [department],
  });
  const [bonifacioDay] = (await hr(holidayApi.list, { date: `${year}-11-30` })).rows;
  if (bonifacioDay) await hr(holidaySwapApi.add, { id: bonifacioDay.id, department, date: `${year}-11-26` });
}
