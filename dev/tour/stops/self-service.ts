import { answering } from '@/dev/tour/replies';
import { pressing, scrollingTo, type Stop } from '@/dev/tour/stop';
import { profileApi } from '@/shared/api/profile';
import { addDays } from '@/shared/calendar';

const NEW_EMAIL = 'ana.delacruz@example.test';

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
  { name: 'payslip-totals', as: 'employee', path: '/me/payslips', act: pressing(/Payday/) },
  { name: 'more', as: 'approver', path: '/me/more' },
  { name: 'announcements', as: 'employee', path: '/me/announcements' },
  { name: 'announcement', as: 'approver', path: '/me/announcements', act: pressing(/Annual physical/) },
  { name: 'profile', as: 'employee', path: '/me/profile' },
  { name: 'profile-contact', as: 'employee', path: '/me/profile/contact' },
  { name: 'profile-devices', as: 'employee', path: '/me/profile', act: scrollingTo('Request data deletion') },
  {
    name: 'profile-confirm-email',
    as: 'employee',
    path: '/me/profile/contact',
    given: [answering(profileApi.update, () => ({ emailToConfirm: NEW_EMAIL }))],
    async act(page) {
      await page.getByLabel('E-mail').fill(NEW_EMAIL);
      await pressing('Save')(page);
    },
  },
  { name: 'privacy-notice', as: 'employee', path: '/me/privacy' },
  { name: 'my-data', as: 'employee', path: '/me/data' },
  { name: 'my-data-deletion', as: 'employee', path: '/me/data', act: pressing('Request data deletion') },
];
