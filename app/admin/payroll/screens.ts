import type { Section } from '@/app/admin/section';
import { PayrollChangesScreen } from './checker/changes';
import { AdminPayslipScreen } from './payslip';
import { PayrollScreen } from './periods';
import { PayrollProblemsScreen } from './problems';
import { PayrollRunScreen } from './run';

export const payrollScreens = {
  Payroll: { screen: PayrollScreen, linking: 'hr/payroll' },
  PayrollRun: { screen: PayrollRunScreen, linking: 'hr/payroll/:id' },
  PayrollProblems: { screen: PayrollProblemsScreen, linking: 'hr/payroll/:id/review/:kind' },
  PayrollChanges: { screen: PayrollChangesScreen, linking: 'hr/payroll/:id/changes/:kind' },
  AdminPayslip: { screen: AdminPayslipScreen, linking: 'hr/payslips/:id' },
};

export const payrollSections: Section[] = [
  {
    screen: 'Payroll',
    label: 'Run payroll',
    forReaders: { without: 'payroll', label: 'Payroll' },
    icon: 'cash-outline',
    color: 'green',
    alsoFoundBy: ['Payslips', '13th month', 'Final pay'],
    alsoHolds: ['AdminPayslip'],
  },
];
