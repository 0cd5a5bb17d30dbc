import { altering, answering, losing } from '@/dev/tour/replies';
import type { Stop } from '@/dev/tour/stop';
import { myAnnouncementApi } from '@/shared/api/announcements';
import { loanApi } from '@/shared/api/deductions';
import { payslipApi } from '@/shared/api/payslips';
import { profileApi } from '@/shared/api/profile';
import { requestApi } from '@/shared/api/requests';
import { timeRecordApi } from '@/shared/api/time-records';

const noRows = () => ({ rows: [], total: 0 });
const noEstimate = answering(payslipApi.soFar, () => []);

export const stops: Stop[] = [
  {
    name: 'time-records-empty',
    as: 'employee',
    path: '/me/time',
    given: [altering(timeRecordApi.mine, (sheet) => ({ ...sheet, started: false }))],
  },
  { name: 'requests-empty', as: 'employee', path: '/me/requests', given: [answering(requestApi.mine, noRows)] },
  { name: 'requests-offline', as: 'employee', path: '/me/requests', given: [losing(requestApi.mine)], callFails: true },
  {
    name: 'announcements-empty',
    as: 'employee',
    path: '/me/announcements',
    given: [answering(myAnnouncementApi.list, noRows)],
  },
  {
    name: 'payslips-empty',
    as: 'employee',
    path: '/me/payslips',
    given: [answering(payslipApi.mine, noRows), answering(loanApi.mine, () => []), noEstimate],
  },
  {
    name: 'payslips-leaver',
    as: 'employee',
    path: '/me/payslips',
    given: [altering(profileApi.get, (profile) => ({ ...profile, hasLeft: true })), noEstimate],
  },
];
