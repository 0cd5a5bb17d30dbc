import type { LawTable } from '@/shared/api/law';
import type { WageRegion } from '@/shared/api/offices';
import type { CalendarDate } from '@/shared/calendar';
import { pesos } from '@/shared/money';

type Order = [region: WageRegion, from: CalendarDate, order: string, highestTier: number, lowestTier?: number];

/** Tiers go by area, sector and size. An order is given without its lowest where it has one tier, or the lowest is not known. */
const ORDERS: Order[] = [
  ['NCR', '2025-07-18', 'for NCR of July 2025', 695, 658],
  ['NCR', '2026-09-26', 'NCR-28', 755, 718],
  ['CAR', '2025-12-30', 'CAR-24', 505],
  ['CAR', '2027-01-02', 'for CAR of January 2027', 545],
  ['I', '2025-11-19', 'RB1-24', 505],
  ['I', '2026-12-14', 'for Region I of December 2026', 545, 505],
  ['I', '2027-05-20', 'for Region I of December 2026, second step', 545, 515],
  ['II', '2025-11-05', '2-24', 500],
  ['II', '2026-12-16', 'for Region II of December 2026', 530, 520],
  ['II', '2027-05-01', 'for Region II of December 2026, second step', 540, 530],
  ['III', '2026-04-16', 'RBIII-26', 600],
  ['III', '2026-12-30', 'for Region III of December 2026', 645, 560],
  ['IV-A', '2026-10-26', 'IVA-23', 645],
  ['IV-B', '2026-01-01', 'MIMAROPA-13', 455],
  ['V', '2026-04-08', 'RBV-23', 455],
  ['V', '2026-12-01', 'for Region V, step of December 2026', 480],
  ['VI', '2026-11-20', 'RBVI-30', 590],
  ['VII', '2026-10-14', 'ROVII-27', 582],
  ['VIII', '2026-06-01', 'VIII-25', 470],
  ['IX', '2026-06-01', 'RIX-24', 464],
  ['X', '2026-05-01', 'RX-24', 500],
  ['XI', '2026-09-01', 'XI-24', 540],
  ['XII', '2025-12-15', 'RXII-25', 460],
  ['XII', '2026-11-22', 'for Region XII of November 2026', 476, 459],
  ['XII', '2027-01-01', 'for Region XII of November 2026, second step', 501, 484],
  ['XIII', '2026-05-01', 'RXIII-20', 475],
  ['XIII', '2027-01-04', 'for Region XIII of January 2027', 498],
  ['XIII', '2027-05-01', 'for Region XIII of January 2027, second step', 518],
  ['BARMM', '2026-08-06', 'BARMM-05', 436],
  ['BARMM', '2026-12-01', 'for BARMM, step of December 2026', 461, 426],
];

export const MINIMUM_WAGES = ORDERS.map(([region, from, order, highestTier, lowestTier]): LawTable<'minimumWages'> => ({
  region,
  from,
  daily: pesos(highestTier),
  lowestDaily: lowestTier && pesos(lowestTier),
  source: `Wage Order ${order}`,
}));
