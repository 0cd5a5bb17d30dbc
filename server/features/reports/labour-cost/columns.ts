import { hours, type ListColumn, money, words } from '@/server/features/reports/columns';
import type { CostFigures, NamedOfficeCost } from '@/shared/api/labour-costs';

export const figureColumns = ({ passedOn }: Pick<CostFigures, 'passedOn'>): ListColumn<CostFigures>[] => [
  hours('Hours worked', ({ workedMin }) => workedMin),
  hours('Overtime hours', ({ overtimeMin }) => overtimeMin),
  hours('Hours absent', ({ absenceMin }) => absenceMin),
  money('Not paid for absence', ({ absencePay }) => absencePay),
  money('Pay without overtime', (row) => row.cost - row.overtimePay - row.passedOn - row.employerShares),
  money('Overtime pay', ({ overtimePay }) => overtimePay),
  ...(passedOn ? [money<CostFigures>('Service charge and SSS benefits', (row) => row.passedOn)] : []),
  money('Employer shares', ({ employerShares }) => employerShares),
  money('Labour cost', ({ cost }) => cost),
];

type CostCentre = Pick<NamedOfficeCost, 'officeName' | 'client'>;

/** The office, and its client where any has one. */
export const costCentreColumns = (centres: Partial<CostCentre>[]): ListColumn<Partial<CostCentre>>[] => [
  ...(centres.some(({ officeName }) => officeName)
    ? [words<Partial<CostCentre>>('Office', ({ officeName }) => officeName, 24)]
    : []),
  ...(centres.some(({ client }) => client) ? [words<Partial<CostCentre>>('Client', ({ client }) => client, 24)] : []),
];
