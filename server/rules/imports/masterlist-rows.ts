import type { RateKind } from '@/shared/api/employees';
import { codesOf } from '@/shared/collections';
import type { Centavos } from '@/shared/money';
import { squashed, textOf } from './cells';
import type { MasterlistFields } from './masterlist-fields';
import { type Refuse, refuseRepeats, type SheetRow } from './sheet-reader';

/** The database tells employee numbers apart by neither case nor accents. */
export const numberKey = (employeeNo: string) => textOf(employeeNo).replace(/\p{L}+/gu, squashed);

/**
 * Splits full names, settles which rate counts, and refuses what two rows can't share. An hourly rate beside another is
 * most often worked out from it, so it is set aside as `alsoHourly`.
 */
export function masterlistRows(read: SheetRow<MasterlistFields>[], refuse: Refuse) {
  const rows = read.flatMap(({ row, values: { fullName, hourlyRate, dailyRate, monthlyRate, ...rest } }) => {
    const values = { ...fullName, ...rest };
    const listed: { row: number; values: typeof values; alsoHourly?: Centavos } = { row, values };
    const rates: Record<RateKind, Centavos | undefined> = {
      daily: dailyRate,
      monthly: monthlyRate,
      hourly: hourlyRate,
    };
    const firstGiven = codesOf(rates).find((kind) => rates[kind]);
    if (!firstGiven) return listed;
    if (!values.rateKind && dailyRate && monthlyRate) {
      refuse(row, 'dailyRate', 'This row has a daily and a monthly rate. Clear one, or add a “Rate is” column.');
      return [];
    }
    const rateKind = values.rateKind ?? firstGiven;
    if (!rates[rateKind]) {
      refuse(row, 'rateKind', `This row has no ${rateKind} rate.`);
      return [];
    }
    if (!values.rateKind && hourlyRate) listed.alsoHourly = hourlyRate;
    listed.values = { ...values, rateKind, rate: rates[rateKind] };
    return listed;
  });
  const distinct = refuseRepeats(rows, 'employeeNo', ({ values }) => numberKey(values.employeeNo), refuse);
  return refuseRepeats(distinct, 'email', ({ values }) => values.email, refuse);
}
export type MasterlistRow = ReturnType<typeof masterlistRows>[number];
