import { findPeriodId } from '@/dev/company/steps';
import type { Demo } from '@/dev/demo/organisation';
import { openingFirstRow, pressing, type Stop } from '@/dev/tour/stop';
import { deductionApi } from '@/shared/api/deductions';
import { earningApi } from '@/shared/api/earnings';
import { payrollApi } from '@/shared/api/payroll';
import { yearOf } from '@/shared/calendar';

export const firstRun = async ({ hr, payGroup, firstDay }: Demo) =>
  `/hr/payroll/${await findPeriodId(hr, payGroup.id, firstDay)}`;
export const draftRun = async ({ hr }: Demo) => `/hr/payroll/${(await hr(payrollApi.periods, {})).rows[0]?.id}`;
const loanId = async ({ hr }: Demo) => (await hr(deductionApi.list, {})).rows.find(({ kind }) => kind === 'loan')?.id;

export const stops: Stop[] = [
  { name: 'payslips', as: 'employee', path: '/me/payslips' },
  { name: 'payslip', as: 'employee', path: '/me/payslips', act: pressing(/Payday/, /^SSS/) },
  {
    name: 'payslip-changes',
    as: 'employee',
    path: '/me/payslips',
    act: (page) => pressing(/Payday/)(page).then(() => page.getByText('Change in net pay').scrollIntoViewIfNeeded()),
  },
  { name: 'pay-so-far', as: 'employee', path: '/me/pay-so-far' },
  { name: 'hr-payroll', as: 'hr', path: '/hr/payroll' },
  { name: 'hr-payroll-special-run', as: 'hr', path: '/hr/payroll', act: pressing('13th month or off-cycle') },
  { name: 'hr-payroll-held', as: 'hr', path: '/hr/payroll?tab=held' },
  { name: 'hr-payroll-draft', as: 'hr', path: draftRun },
  {
    name: 'hr-payroll-departments',
    as: 'hr',
    path: async (demo) => `${await draftRun(demo)}?tab=departments`,
    act: (page) => page.getByText('Warehouse').scrollIntoViewIfNeeded(),
  },
  { name: 'hr-payroll-problems', as: 'hr', path: async (demo) => `${await draftRun(demo)}/review/net_moved` },
  { name: 'hr-payroll-run', as: 'hr', path: firstRun },
  { name: 'hr-payroll-paid-outside', as: 'hr', path: '/hr', act: pressing(/to \d+ people/, 'Paid outside Tapat') },
  {
    name: 'hr-payslip',
    as: 'hr',
    path: firstRun,
    act: (page) => openingFirstRow(/Jun Abad/)(page).then(() => pressing(/Basic pay/)(page)),
  },
  { name: 'hr-pay-allowances', as: 'hr', path: '/hr/allowances?tab=people' },
  { name: 'hr-pay-allowance', as: 'hr', path: '/hr/allowances/edit' },
  {
    name: 'hr-pay-allowance-paid',
    as: 'hr',
    path: async ({ hr }) =>
      `/hr/allowances/edit/${(await hr(earningApi.list, {})).rows.find(({ paidThrough }) => paidThrough)?.id}`,
  },
  { name: 'hr-pay-deductions', as: 'hr', path: '/hr/deductions' },
  { name: 'hr-pay-deduction', as: 'hr', path: async (demo) => `/hr/deductions/ledger/${await loanId(demo)}` },
  {
    name: 'hr-pay-early-payment',
    as: 'hr',
    path: async (demo) => `/hr/deductions/ledger/${await loanId(demo)}`,
    act: pressing('Early payment'),
  },
  { name: 'hr-pay-deduction-form', as: 'hr', path: async (demo) => `/hr/deductions/edit/${await loanId(demo)}` },
  { name: 'hr-pay-adjustments', as: 'hr', path: '/hr/adjustments' },
  { name: 'hr-pay-adjustment', as: 'hr', path: '/hr/adjustments/edit' },
  {
    name: 'hr-pay-opening-balances',
    as: 'hr',
    path: ({ people, firstDay }) => `/hr/employees/${people[2]?.id}/opening-balances?year=${yearOf(firstDay)}`,
  },
  { name: 'hr-pay-rates', as: 'hr', path: '/hr/rates' },
  { name: 'hr-pay-rates-sss', as: 'hr', path: '/hr/rates?kind=sss' },
  { name: 'hr-pay-rates-tax', as: 'hr', path: '/hr/rates?kind=tax' },
  { name: 'hr-pay-rates-benefits', as: 'hr', path: '/hr/rates?kind=benefits' },
  { name: 'hr-pay-rates-wages', as: 'hr', path: '/hr/rates?kind=minimumWages' },
  { name: 'hr-pay-wage-raises', as: 'hr', path: '/hr/rates/raises' },
  { name: 'hr-pay-tax-table', as: 'hr', path: '/hr/rates/add?kind=tax' },
];
