import type { Section } from '@/app/admin/section';
import { AdjustmentScreen, AdjustmentsScreen } from './adjustments';
import { AllowanceScreen, AllowancesScreen } from './allowances';
import { DeductionScreen } from './deduction';
import { DeductionFormScreen } from './deduction-form';
import { DeductionsScreen } from './deductions';
import { OpeningBalanceScreen } from './opening-balance';

export const payItemScreens = {
  Allowances: { screen: AllowancesScreen, linking: 'hr/allowances' },
  Allowance: { screen: AllowanceScreen, linking: 'hr/allowances/edit/:id?' },
  Deductions: { screen: DeductionsScreen, linking: 'hr/deductions' },
  Deduction: { screen: DeductionScreen, linking: 'hr/deductions/ledger/:id' },
  DeductionForm: { screen: DeductionFormScreen, linking: 'hr/deductions/edit/:id?' },
  Adjustments: { screen: AdjustmentsScreen, linking: 'hr/adjustments' },
  Adjustment: { screen: AdjustmentScreen, linking: 'hr/adjustments/edit/:id?' },
  OpeningBalance: { screen: OpeningBalanceScreen, linking: 'hr/employees/:employeeId/opening-balances' },
};

export const payItemSections: Section[] = [
  {
    screen: 'Allowances',
    label: 'Allowances',
    icon: 'gift-outline',
    color: 'blue',
    alsoFoundBy: [
      'Pay items',
      'Rice',
      'Meal',
      'Transport',
      'COLA',
      'Hazard pay',
      'Perfect attendance',
      'Commissions',
      'Piece rates',
      'Bonuses',
    ],
  },
  { screen: 'Deductions', label: 'Deductions', icon: 'remove-circle-outline', color: 'rose', alsoFoundBy: ['Loans'] },
  { screen: 'Adjustments', label: 'Adjustments', icon: 'create-outline', color: 'gold' },
];
