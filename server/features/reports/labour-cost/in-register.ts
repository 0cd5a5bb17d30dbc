import { type ListColumn, withTotals, words } from '@/server/features/reports/columns';
import { drawHeading, startTable } from '@/server/services/pdf/blocks';
import type { Paper } from '@/server/services/pdf/paper';
import type { NamedOfficeCost } from '@/shared/api/labour-costs';
import { formatPeso, sumOf } from '@/shared/money';
import { costCentreColumns, figureColumns } from './columns';

export interface InOffices {
  /** The one that bears most comes first. */
  offices: Pick<NamedOfficeCost, 'officeName' | 'client' | 'cost'>[];
}

const wordSplit = ({ offices }: InOffices) =>
  offices.length > 1 ? offices.map(({ officeName, cost }) => `${officeName} ${formatPeso(cost)}`).join(' · ') : null;

/** Only those that some payslip has anything for. */
export const officeColumns = (rows: InOffices[]): ListColumn<InOffices>[] =>
  [
    words<InOffices>('Office', ({ offices }) => offices[0]?.officeName, 24),
    words<InOffices>('Client', ({ offices }) => offices[0]?.client, 24),
    words('Cost by office', wordSplit, 60),
  ].filter(({ value }) => rows.some((row) => value(row)));

export function drawOfficeCosts(paper: Paper, offices: NamedOfficeCost[]) {
  if (!offices.length) return;
  const figures = figureColumns({ passedOn: sumOf(offices, ({ passedOn }) => passedOn) });
  const { columns, rows, isTotal } = withTotals<NamedOfficeCost>([...costCentreColumns(offices), ...figures], offices);
  paper.onNextPage = undefined;
  drawHeading(paper, 'Cost by office');
  const addRow = startTable(paper, columns);
  for (const row of rows) addRow(row, { total: isTotal(row) });
}
