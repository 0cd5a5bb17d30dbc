import { pressing, type Stop } from '@/dev/tour/stop';
import { addDays } from '@/shared/calendar';

export const stops: Stop[] = [
  { name: 'time-records', as: 'employee', path: '/me/time' },
  {
    name: 'time-records-month',
    as: 'employee',
    path: ({ today }) => `/me/time?by=month&period=${addDays(today, -20)}`,
  },
  {
    name: 'time-record-day',
    as: 'employee',
    path: ({ firstDay }) => `/me/time?period=${firstDay}`,
    act: pressing(/AM –/),
  },
  { name: 'more', as: 'approver', path: '/me/more' },
  { name: 'announcements', as: 'employee', path: '/me/announcements' },
  { name: 'announcement', as: 'approver', path: '/me/announcements', act: pressing(/Annual physical/) },
  { name: 'profile', as: 'employee', path: '/me/profile' },
  { name: 'profile-contact', as: 'employee', path: '/me/profile/contact' },
  { name: 'privacy-notice', as: 'employee', path: '/me/privacy' },
  { name: 'my-data', as: 'employee', path: '/me/data' },
];
