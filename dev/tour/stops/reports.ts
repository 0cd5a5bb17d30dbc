import type { Stop } from '@/dev/tour/stop';
import { endOfMonth, monthOf } from '@/shared/calendar';

export const stops: Stop[] = [
  { name: 'hr-reports', as: 'hr', path: '/hr/reports' },
  { name: 'hr-reports-bank', as: 'hr', path: '/hr/reports/bpi' },
  { name: 'hr-reports-template', as: 'hr', path: '/hr/reports/other_bank/template' },
  { name: 'hr-reports-no-template', as: 'hr', path: '/hr/reports/gcash/template' },
  { name: 'hr-reports-sss', as: 'hr', path: ({ firstDay }) => `/hr/reports/sss?month=${monthOf(firstDay)}` },
  { name: 'hr-reports-labour-cost', as: 'hr', path: '/hr/reports/labour_cost' },
  { name: 'hr-reports-labour-cost-people', as: 'hr', path: '/hr/reports/labour_cost/people?figure=overtimeMin' },
  { name: 'hr-reports-2316', as: 'hr', path: '/hr/reports/bir_2316' },
  {
    name: 'hr-reports-attendance',
    as: 'hr',
    path: ({ firstDay }) => `/hr/reports/attendance?start=${firstDay}&end=${endOfMonth(firstDay)}`,
  },
  {
    name: 'hr-reports-settings',
    as: 'hr',
    path: '/hr/reports/settings',
    act: (page) => page.getByText('Column 1').scrollIntoViewIfNeeded(),
  },
  {
    name: 'hr-reports-due',
    as: 'hr',
    path: '/hr',
    act: (page) => page.getByText('SSS contributions').scrollIntoViewIfNeeded(),
  },
];
