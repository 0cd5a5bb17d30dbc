import type { Demo } from '@/dev/demo/organisation';
import { pressing, type Stop } from '@/dev/tour/stop';
import { sssBenefitApi } from '@/shared/api/sss-benefits';

const firstBenefit = async ({ hr }: Demo) =>
  `/hr/sss-benefits/${(await hr(sssBenefitApi.list, {})).rows[0]?.requestId}`;

export const stops: Stop[] = [
  { name: 'hr-sss-benefits', as: 'hr', path: '/hr/sss-benefits' },
  { name: 'hr-sss-benefit', as: 'hr', path: firstBenefit },
  { name: 'hr-sss-benefit-credits', as: 'hr', path: firstBenefit, act: pressing('Fill in the months') },
];
