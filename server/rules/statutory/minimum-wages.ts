import type { LawTable } from '@/shared/api/law';
import type { WageRegion } from '@/shared/api/offices';
import type { CalendarDate } from '@/shared/calendar';
import { pesos } from '@/shared/money';

/** Each region's highest tier. Lower tiers apply by area, sector and size, so these only ever raise a warning. */
const ORDERS: [WageRegion, daily: number, from: CalendarDate, order: string][] = [
  ['NCR', 695, '2025-07-18', 'for NCR of July 2025'],
  ['NCR', 755, '2026-09-26', 'NCR-28'],
  ['CAR', 505, '2025-12-30', 'CAR-24'],
  ['I', 505, '2025-11-19', 'RB1-24'],
  ['II', 500, '2025-11-05', '2-24'],
  ['III', 600, '2026-04-16', 'RBIII-26'],
  ['IV-A', 645, '2026-10-26', 'IVA-23'],
  ['IV-B', 455, '2026-01-01', 'MIMAROPA-13'],
  ['V', 455, '2026-04-08', 'RBV-23'],
  ['VI', 590, '2026-11-20', 'RBVI-30'],
  ['VII', 582, '2026-10-14', 'ROVII-27'],
  ['VIII', 470, '2026-06-01', 'VIII-25'],
  ['IX', 464, '2026-06-01', 'RIX-24'],
  ['X', 500, '2026-05-01', 'RX-24'],
  ['XI', 540, '2026-09-01', 'XI-24'],
  ['XII', 460, '2025-12-15', 'RXII-25'],
  ['XIII', 475, '2026-05-01', 'RXIII-20'],
  ['BARMM', 436, '2026-08-06', 'BARMM-05'],
];

export const MINIMUM_WAGES = ORDERS.map(([region, daily, from, order]): LawTable<'minimumWages'> => ({
  region,
  from,
  daily: pesos(daily),
  source: `Wage Order ${order}`,
}));
