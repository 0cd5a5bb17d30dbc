import { PayslipScreen } from './payslip';

export const payslipScreens = { Payslip: { screen: PayslipScreen, linking: 'me/payslips/:id' } };
