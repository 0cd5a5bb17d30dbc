import { DAY_KINDS, type LawTable } from '@/shared/api/law';
import { inForceOn } from '@/shared/calendar';
import { codesOf } from '@/shared/collections';
import { wordOccasion } from '@/shared/pay-wording/labels';
import { LAW } from './tables';

/** Each rate of a company's table that is below the legal one, with the article that sets it. */
export function ratesBelowTheLaw(table: LawTable<'premiums'>): string[] {
  const legal = inForceOn(LAW.premiums, table.from)!;
  const rates = [
    ...(['worked', 'workedOnRestDay'] as const).flatMap((column) =>
      codesOf(DAY_KINDS).map((kind) => ({
        name: wordOccasion([kind, column !== 'worked']),
        set: table[column][kind],
        least: legal[column][kind],
        article: kind.endsWith('regular') ? 94 : 93,
      })),
    ),
    { name: 'overtime', set: table.overtime, least: legal.overtime, article: 87 },
    {
      name: 'overtime on rest days and holidays',
      set: table.overtimeOnPremiumDay,
      least: legal.overtimeOnPremiumDay,
      article: 87,
    },
    { name: 'night differential', set: table.night, least: legal.night, article: 86 },
  ];
  return rates
    .filter(({ set, least }) => set < least)
    .map(
      ({ name, set, least, article }) => `Labor Code Art. ${article} sets at least ${least}% for ${name}, not ${set}%.`,
    );
}
