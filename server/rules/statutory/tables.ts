import type { Law } from '@/shared/api/law';
import { pesos } from '@/shared/money';
import { MINIMUM_WAGES } from './minimum-wages';

const sssCommon = {
  creditStep: pesos(500),
  regularCreditLimit: pesos(20_000),
  compensation: { low: pesos(10), high: pesos(30), highFromCredit: pesos(15_000) },
};
const pagIbigCommon = { employeePercent: 2, employerPercent: 2, lowPay: pesos(1500), lowPayPercent: 1 };

const brackets = (...rows: [over: number, fixed: number, percent: number][]) =>
  rows.map(([over, fixed, percent]) => ({ over: pesos(over), fixed: pesos(fixed), percent }));

const benefits2018 = {
  exclusion: pesos(90_000),
  ceilings: {
    rice: pesos(2000),
    laundry: pesos(300),
    dependants_medical: pesos(1500),
    clothing: pesos(6000),
    medical: pesos(10_000),
    award: pesos(10_000),
    gift: pesos(5000),
    productivity: pesos(10_000),
  },
  mealPercent: 25,
  convertedLeaveDays: 10,
};

export const LAW: Law = {
  sss: [
    {
      from: '2023-01-01',
      source: 'SSS Circular 2022-033',
      employeePercent: 4.5,
      employerPercent: 9.5,
      lowestCredit: pesos(4000),
      highestCredit: pesos(30_000),
      ...sssCommon,
    },
    {
      from: '2025-01-01',
      source: 'SSS Circular 2024-006',
      employeePercent: 5,
      employerPercent: 10,
      lowestCredit: pesos(5000),
      highestCredit: pesos(35_000),
      ...sssCommon,
    },
  ],
  philhealth: [
    {
      from: '2022-01-01',
      source: 'PhilHealth Circular 2020-0005',
      percent: 4,
      floor: pesos(10_000),
      ceiling: pesos(80_000),
    },
    {
      from: '2024-01-01',
      source: 'RA 11223 §10, PhilHealth Circular 2020-0005',
      percent: 5,
      floor: pesos(10_000),
      ceiling: pesos(100_000),
    },
  ],
  pagibig: [
    { from: '2023-01-01', source: 'RA 9679', ceiling: pesos(5000), ...pagIbigCommon },
    { from: '2024-02-01', source: 'Pag-IBIG Circular 460', ceiling: pesos(10_000), ...pagIbigCommon },
  ],
  tax: [
    {
      from: '2023-01-01',
      source: 'RA 10963, RR 11-2018 Annex E',
      brackets: {
        weekly: brackets(
          [4808, 0, 15],
          [7692, 432.6, 20],
          [15_385, 1971.2, 25],
          [38_462, 7740.45, 30],
          [153_846, 42_355.65, 35],
        ),
        semi_monthly: brackets(
          [10_417, 0, 15],
          [16_667, 937.5, 20],
          [33_333, 4270.7, 25],
          [83_333, 16_770.7, 30],
          [333_333, 91_770.7, 35],
        ),
        monthly: brackets(
          [20_833, 0, 15],
          [33_333, 1875, 20],
          [66_667, 8541.8, 25],
          [166_667, 33_541.8, 30],
          [666_667, 183_541.8, 35],
        ),
        annual: brackets(
          [250_000, 0, 15],
          [400_000, 22_500, 20],
          [800_000, 102_500, 25],
          [2_000_000, 402_500, 30],
          [8_000_000, 2_202_500, 35],
        ),
      },
    },
  ],
  premiums: [
    {
      from: '2023-01-01',
      source: 'Labor Code Arts. 86, 87, 93 and 94',
      worked: { ordinary: 100, special: 130, double_special: 150, regular: 200, double_regular: 300 },
      workedOnRestDay: { ordinary: 130, special: 150, double_special: 195, regular: 260, double_regular: 390 },
      overtime: 125,
      overtimeOnPremiumDay: 130,
      night: 10,
      holidaysFollowShiftDay: false,
      restDayWorkNeedsApproval: false,
      suspensionPaidAfterMin: 360,
    },
  ],
  benefits: [
    { from: '2018-01-01', source: 'RA 10963, RR 11-2018', ...benefits2018 },
    {
      from: '2025-02-14',
      source: 'RA 10963, RR 4-2025',
      ...benefits2018,
      ceilings: { ...benefits2018.ceilings, clothing: pesos(7000) },
    },
    {
      from: '2026-01-06',
      source: 'RA 10963, RR 29-2025',
      exclusion: pesos(90_000),
      ceilings: {
        rice: pesos(2500),
        laundry: pesos(400),
        dependants_medical: pesos(2000),
        clothing: pesos(8000),
        medical: pesos(12_000),
        award: pesos(12_000),
        gift: pesos(6000),
        productivity: pesos(12_000),
      },
      mealPercent: 30,
      convertedLeaveDays: 12,
    },
  ],
  minimumWages: MINIMUM_WAGES,
};
