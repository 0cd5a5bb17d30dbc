import { AdminPayslipScreen } from './payslip';
import { PayrollScreen } from './periods';
import { PayrollRunScreen } from './run';

export const payrollScreens = {
  Payroll: { screen: PayrollScreen, linking: 'hr/payroll' },
  PayrollRun: { screen: PayrollRunScreen, linking: 'hr/payroll/:id' },
  AdminPayslip: { screen: AdminPayslipScreen, linking: 'hr/payslips/:id' },
};
