import { squashed, textOf } from './cells';
import type { MasterlistFields } from './masterlist-fields';
import { type Refuse, refuseRepeats, type SheetRow } from './sheet-reader';

/** The database tells employee numbers apart by neither case nor accents. */
export const numberKey = (employeeNo: string) => textOf(employeeNo).replace(/\p{L}+/gu, squashed);

/** Splits full names, settles which rate counts, and refuses what two rows can't share. */
export function masterlistRows(read: SheetRow<MasterlistFields>[], refuse: Refuse) {
  const rows = read.flatMap(({ row, values: { fullName, dailyRate, monthlyRate, ...rest } }) => {
    const values = { ...fullName, ...rest };
    if (!dailyRate && !monthlyRate) return { row, values };
    const rateKind = values.rateKind ?? (dailyRate && monthlyRate ? undefined : dailyRate ? 'daily' : 'monthly');
    const rate = rateKind && { daily: dailyRate, monthly: monthlyRate, hourly: undefined }[rateKind];
    if (rate) return { row, values: { ...values, rate, rateKind } as typeof values };
    refuse(
      row,
      rateKind ? 'rateKind' : 'dailyRate',
      rateKind
        ? `This row has no ${rateKind} rate.`
        : 'This row has a daily and a monthly rate. Clear one, or add a “Rate is” column.',
    );
    return [];
  });
  const distinct = refuseRepeats(rows, 'employeeNo', ({ values }) => numberKey(values.employeeNo), refuse);
  return refuseRepeats(distinct, 'email', ({ values }) => values.email, refuse);
}
export type MasterlistRow = ReturnType<typeof masterlistRows>[number];
