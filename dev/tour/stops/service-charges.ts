import type { Stop } from '@/dev/tour/stop';
import { serviceChargeApi } from '@/shared/api/service-charges';

export const stops: Stop[] = [
  { name: 'hr-service-charges', as: 'hr', path: '/hr/service-charges' },
  {
    name: 'hr-service-charge',
    as: 'hr',
    path: async ({ hr }) => `/hr/service-charges/edit/${(await hr(serviceChargeApi.list, {})).rows[0]!.id}`,
  },
];
