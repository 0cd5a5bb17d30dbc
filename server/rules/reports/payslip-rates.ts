import { Exact } from '@/server/rules/exact';
import type { PayslipTerms } from '@/server/rules/pay/types';
import type { RateKind } from '@/shared/api/employees';
import type { Centavos } from '@/shared/money';

/** A payslip's rate as it was agreed: by the hour, the day or the month. */
export function agreedRateOf({ rateKind, dailyRate, monthlyRate, eightHourRate }: PayslipTerms): Centavos {
  const rates: Record<RateKind, Centavos> = { hourly: eightHourRate / 8, daily: dailyRate, monthly: monthlyRate };
  return rates[rateKind];
}

export const wageOf = (dailyRate: Centavos, daysPerYear: number) => ({
  dailyRate,
  daysPerYear,
  monthlyRate: Exact.of(dailyRate * daysPerYear, 12).round(),
});

/** The BIR's forms ask for the wage of a full day, which a part-timer's daily rate is not. */
export const fullTimeWageOf = (terms: PayslipTerms): ReturnType<typeof wageOf> =>
  terms.eightHourRate === terms.dailyRate ? terms : wageOf(terms.eightHourRate, terms.daysPerYear);
