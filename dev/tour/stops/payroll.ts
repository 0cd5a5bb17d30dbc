import { findPeriodId } from '@/dev/company/steps';
import { openingFirstRow, pressing, type Stop } from '@/dev/tour/stop';

const firstRun: Stop['path'] = async ({ hr, payGroup, firstDay }) =>
  `/hr/payroll/${await findPeriodId(hr, payGroup.id, firstDay)}`;

export const stops: Stop[] = [
  { name: 'payslips', as: 'employee', path: '/me/payslips' },
  { name: 'payslip', as: 'employee', path: '/me/payslips', act: pressing(/Payday/, /Basic pay/) },
  { name: 'hr-payroll', as: 'hr', path: '/hr/payroll' },
  { name: 'hr-payroll-run', as: 'hr', path: firstRun },
  { name: 'hr-payslip', as: 'hr', path: firstRun, act: openingFirstRow(/Jun Abad/) },
];
