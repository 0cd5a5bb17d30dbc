import type { Demo } from '@/dev/demo/organisation';
import { pressing, type Stop } from '@/dev/tour/stop';
import { holidayApi } from '@/shared/api/holidays';

async function swappedHoliday({ hr }: Demo) {
  const { rows } = await hr(holidayApi.list, { limit: 500 });
  return `/hr/holidays/edit/${rows.find(({ swaps }) => swaps.length)?.id}`;
}

export const stops: Stop[] = [
  { name: 'hr-group-rates', as: 'hr', path: '/hr/rates/group' },
  { name: 'hr-holiday-swapped', as: 'hr', path: swappedHoliday },
  { name: 'hr-holiday-swap', as: 'hr', path: swappedHoliday, act: pressing('Add swap') },
];
