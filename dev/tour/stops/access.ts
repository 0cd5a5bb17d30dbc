import { ROLE_HOLDERS } from '@/dev/demo/logins';
import { pressing, type Stop } from '@/dev/tour/stop';

export const stops: Stop[] = [
  { name: 'hr-access', as: 'hr', path: '/hr/access' },
  { name: 'hr-access-give', as: 'hr', path: '/hr/access', act: pressing('Give a role') },
  {
    name: 'hr-access-person',
    as: 'hr',
    path: ({ people }) => `/hr/access/person/${people[ROLE_HOLDERS.branch_manager]!.id}`,
  },
  { name: 'hr-access-roles', as: 'hr', path: '/hr/access/roles' },
  { name: 'hr-access-role', as: 'hr', path: '/hr/access/roles/edit' },
  { name: 'hr-access-keys', as: 'hr', path: '/hr/access/keys' },
  { name: 'hr-access-new-key', as: 'hr', path: '/hr/access/keys/new' },
  { name: 'branch-manager-home', as: 'branch_manager', path: '/hr' },
  { name: 'branch-manager-not-in-role', as: 'branch_manager', path: '/hr/payroll' },
  { name: 'branch-manager-employees', as: 'branch_manager', path: '/hr/employees' },
  { name: 'hr-officer-employee', as: 'hr_officer', path: ({ people }) => `/hr/employee/${people[2]!.id}` },
  {
    name: 'payroll-officer-employee-form',
    as: 'payroll_officer',
    path: ({ people }) => `/hr/employees/edit/${people[2]!.id}`,
  },
  { name: 'accountant-home', as: 'accountant', path: '/hr' },
];
