import { useNavigation } from '@react-navigation/native';
import type { Column } from '@/components/records/table';
import type { CostFigures, CostScope } from '@/shared/api/labour-costs';
import { formatPeso } from '@/shared/money';

/** The figures that open their people. */
export const FIGURES = {
  cost: 'Labour cost',
  overtimeMin: 'Overtime',
  absenceMin: 'Absence',
  workedMin: 'Hours worked',
};
export type Figure = keyof typeof FIGURES;

/** Whose people to list. `of` names the office or the client. */
export type PeopleScope = CostScope & { payPeriodId?: string; figure?: Figure; of?: string };

export function useOpenPeople(scope: PeopleScope) {
  const { navigate } = useNavigation();
  return (narrower: Partial<PeopleScope>) => navigate('CostPeople', { ...scope, ...narrower });
}

/** `7.5 h`, `1,204 h` */
export const inHours = (minutes: number) =>
  `${(minutes / 60).toLocaleString('en-US', { maximumFractionDigits: Math.abs(minutes) < 6000 ? 1 : 0 })} h`;

export const FIGURE_COLUMNS: Column<CostFigures>[] = [
  { title: 'Worked', sort: 'workedMin', numeric: true, cell: (row) => inHours(row.workedMin) },
  { title: 'Absent', sort: 'absenceMin', numeric: true, cell: (row) => inHours(row.absenceMin) },
  { title: 'Overtime', sort: 'overtimeMin', numeric: true, cell: (row) => inHours(row.overtimeMin) },
  { title: 'Overtime pay', sort: 'overtimePay', width: 1.3, numeric: true, cell: (row) => formatPeso(row.overtimePay) },
  { title: 'Labour cost', sort: 'cost', width: 1.5, numeric: true, cell: (row) => formatPeso(row.cost) },
];
