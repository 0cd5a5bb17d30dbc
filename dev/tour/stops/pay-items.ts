import type { Demo } from '@/dev/demo/organisation';
import { pressing, type Stop } from '@/dev/tour/stop';
import { payItemApi } from '@/shared/api/pay-items';

const ofItem =
  (screen: string, search: string) =>
  async ({ hr }: Demo) =>
    `/hr/allowances/${screen}/${(await hr(payItemApi.list, { search })).rows[0]?.id}`;

export const stops: Stop[] = [
  { name: 'hr-pay-items', as: 'hr', path: '/hr/allowances?tab=items' },
  { name: 'hr-pay-item', as: 'hr', path: ofItem('item', 'Rice') },
  { name: 'hr-pay-item-own-amount', as: 'hr', path: ofItem('item', 'Rice'), act: pressing('Own amount') },
  {
    name: 'hr-pay-item-new',
    as: 'hr',
    path: '/hr/allowances/edit-item',
    act: (page) => page.getByRole('radio', { name: 'Perfect attendance' }).click(),
  },
  { name: 'hr-pay-item-form', as: 'hr', path: ofItem('edit-item', 'meal') },
  { name: 'hr-pay-item-amounts', as: 'hr', path: ofItem('quantities', 'commission') },
  { name: 'hr-pay-item-pieces', as: 'hr', path: ofItem('quantities', 'Boxes') },
];
