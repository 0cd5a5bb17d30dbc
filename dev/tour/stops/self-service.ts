import { pressing, type Stop } from '@/dev/tour/stop';

export const stops: Stop[] = [
  { name: 'time-records', as: 'employee', path: '/me/time' },
  {
    name: 'time-record-day',
    as: 'employee',
    path: ({ firstDay }) => `/me/time?period=${firstDay}`,
    act: pressing(/AM –/),
  },
  { name: 'more', as: 'employee', path: '/me/more' },
];
