import { openingFirstRow, pressing, type Stop } from '@/dev/tour/stop';
import { dateAt } from '@/shared/company-time';

const employeePage: Stop['path'] = ({ people }) => `/hr/employee/${people[2]?.id}`;

export const stops: Stop[] = [
  ...['employees', 'offices', 'shifts', 'holidays', 'pay-groups'].flatMap((section): Stop[] => [
    { name: `hr-${section}`, as: 'hr', path: `/hr/${section}` },
    { name: `hr-${section}-form`, as: 'hr', path: `/hr/${section}/edit` },
  ]),
  { name: 'hr-employees-filtered', as: 'hr', path: '/hr/employees?department=Warehouse', act: pressing('Select all') },
  { name: 'hr-employees-bulk', as: 'hr', path: '/hr/employees', act: pressing('Select all', 'Change') },
  { name: 'hr-employee', as: 'hr', path: employeePage },
  ...['time', 'requests', 'leave', 'pay', 'history'].map((tab): Stop => ({
    name: `hr-employee-tab-${tab}`,
    as: 'hr',
    path: ({ people }) => `/hr/employee/${people[2]?.id}?tab=${tab}`,
  })),
  {
    name: 'hr-employee-edit',
    as: 'hr',
    path: ({ people }) => `/hr/employees/edit/${people[2]?.id}`,
    act: pressing(/^Access/, /^Pay rules/),
  },
  { name: 'hr-employee-rate', as: 'hr', path: employeePage, act: pressing('New rate', 'Save') },
  { name: 'hr-employee-term', as: 'hr', path: employeePage, act: pressing('Other change', 'Minimum-wage status') },
  { name: 'hr-employee-separation', as: 'hr', path: employeePage, act: pressing('Separate', 'Continue') },
  {
    name: 'hr-employee-leaving-pay',
    as: 'hr',
    path: (demo) => `${employeePage(demo)}/separate`,
    async act(page) {
      await page.getByLabel('Last day', { exact: true }).fill(dateAt(Date.now()));
      await pressing(/^Cause:/)(page);
      await page.getByRole('radio', { name: 'Redundancy' }).click();
      await pressing('Continue')(page);
    },
  },
  { name: 'hr-employee-rehire', as: 'hr', path: (demo) => `${employeePage(demo)}/rehire` },
  { name: 'hr-employee-transfer', as: 'hr', path: (demo) => `${employeePage(demo)}/transfer` },
  {
    name: 'hr-office-zone',
    as: 'hr',
    path: ({ people }) => `/hr/offices/edit/${people[0]?.office.id}`,
    act: (page) => page.getByText('Drag the pin').scrollIntoViewIfNeeded(),
  },
  { name: 'hr-pay-group-periods', as: 'hr', path: ({ payGroup }) => `/hr/pay-groups/edit/${payGroup.id}` },
  { name: 'hr-company', as: 'hr', path: '/hr/company' },
  { name: 'hr-sister-company', as: 'hr', path: '/hr/company/sister' },
  { name: 'hr-audit-log', as: 'hr', path: '/hr/audit-log' },
  {
    name: 'hr-audit-entry',
    as: 'hr',
    path: '/hr/audit-log?changes.search=change+employee',
    act: openingFirstRow(/^Change employee$/),
  },
];
