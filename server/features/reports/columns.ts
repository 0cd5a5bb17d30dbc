import type { Employee } from '@/server/db/schema/employees';
import type { Column } from '@/server/services/spreadsheets/table';
import { type Centavos, sumOf } from '@/shared/money';

export type ListColumn<Row> = Column<Row> & { summed?: boolean };

export const words = <Row>(
  header: string,
  value: (row: Row) => string | null | undefined,
  width?: number,
): ListColumn<Row> => ({ header, value, width });
/** An amount that has no total, such as a rate. */
export const figure = <Row>(header: string, value: (row: Row) => Centavos | null | undefined): ListColumn<Row> => ({
  header,
  kind: 'amount',
  value,
});
export const money = <Row>(header: string, value: (row: Row) => Centavos | null | undefined): ListColumn<Row> => ({
  ...figure(header, value),
  summed: true,
});

export const hours = <Row>(header: string, minutesOf: (row: Row) => number): ListColumn<Row> => ({
  // An amount is in hundredths, and so is written and totalled with two decimals.
  ...money(header, (row: Row) => Math.round((minutesOf(row) * 100) / 60)),
  width: 12,
});

export type Listed = Pick<Employee, 'employeeNo' | 'lastName' | 'firstName' | 'middleName' | 'suffix'>;

/** `Dela Cruz, Juan Jr. Santos` */
export const filingName = ({ lastName, firstName, suffix, middleName }: Listed) =>
  `${lastName}, ${[firstName, suffix, middleName].filter(Boolean).join(' ')}`;

export const WHO: ListColumn<{ employee: Listed }>[] = [
  words('Employee no.', ({ employee }) => employee.employeeNo),
  words('Name', ({ employee }) => filingName(employee), 32),
];
export const DEPARTMENT = words<{ employee: Employee }>('Department', ({ employee }) => employee.department, 20);

const TOTAL = Symbol('The row of totals');

/** Adds a last row with the totals of the columns that are summed, if any is. */
export function withTotals<Row>(columns: ListColumn<Row>[], rows: Row[]) {
  const totalOf = ({ summed, value }: ListColumn<Row>, index: number) =>
    summed ? sumOf(rows, (row) => Number(value(row) ?? 0)) : index ? null : 'Total';
  return {
    columns: columns.map(
      (column, index) =>
        ({
          ...column,
          value: (row: Row | typeof TOTAL) => (row === TOTAL ? totalOf(column, index) : column.value(row)),
        }) as Column<Row | typeof TOTAL>,
    ),
    rows: (columns.some(({ summed }) => summed) ? [...rows, TOTAL] : rows) as (Row | typeof TOTAL)[],
    isTotal: (row: unknown) => row === TOTAL,
  };
}
