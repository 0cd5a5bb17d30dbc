import { PaySoFarScreen } from './pay-so-far';
import { PayslipScreen } from './payslip';

export const payslipScreens = {
  Payslip: { screen: PayslipScreen, linking: 'me/payslips/:id' },
  PaySoFar: { screen: PaySoFarScreen, linking: 'me/pay-so-far' },
};
