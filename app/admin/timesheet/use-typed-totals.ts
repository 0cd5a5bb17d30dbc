import { useMemo } from 'react';
import { type Edit, type TextCell, type TextRow, useTextGrid } from '@/components/grid/use-text-grid';
import { type RowOf, useApi } from '@/hooks/use-api';
import { call } from '@/lib/api';
import { timeTotalsApi } from '@/shared/api/timesheets';
import { batchesOf, codesOf, groupBy } from '@/shared/collections';
import type { Sent } from '@/shared/contract/route';
import { countOf, formatRange } from '@/shared/format';
import { type Figure, FIGURES, readFigure, tidyFigures, writeFigure } from '@/shared/time-figures';
import { useChecks } from './use-checks';

const ROWS_PER_CHECK = 8;

/** Columns that few employers need. Those that hold a figure, or that a night shift calls for, always show. */
export const MORE_COLUMNS = { night: 'Night hours', regular: 'Regular hours' };
export type MoreColumns = keyof typeof MORE_COLUMNS;

type Part = RowOf<typeof timeTotalsApi.sheet>;

export interface FigureCell extends TextCell {
  figure: Figure;
  part: Part;
}

const keyOf = (employeeId: string, start: string) => employeeId + start;

function columnsOf(parts: Part[], more: MoreColumns[]) {
  return codesOf(FIGURES).filter((figure) => {
    const { occasion } = FIGURES[figure];
    if (parts.some(({ figures }) => figure in figures)) return true;
    if (occasion && !parts.some(({ occasions }) => occasions.includes(occasion))) return false;
    if (figure === 'ordinaryMin') return more.includes('regular');
    return !figure.includes('Night') || more.includes('night') || parts.some(({ worksNights }) => worksNights);
  });
}

const rowOf = (part: Part, columns: Figure[], isWhole: boolean): TextRow<FigureCell> => ({
  key: keyOf(part.id, part.start),
  name: part.name,
  employeeNo: part.employeeNo,
  cells: columns.map((figure) => ({
    key: keyOf(part.id, part.start) + figure,
    label: `${part.name}, ${isWhole ? '' : `${formatRange(part)}, `}${FIGURES[figure].label}`,
    saved: writeFigure(figure, part.figures[figure]),
    readOnly: part.closed !== null,
    figure,
    part,
  })),
});

/** A row is saved whole, on the figures that it had when it was last typed in. One with an unreadable cell waits. */
function entriesOf(edits: Edit<FigureCell>[]) {
  const rows = [...groupBy(edits, ({ part }) => keyOf(part.id, part.start))].sort(([a], [b]) => (a < b ? -1 : 1));
  return rows.flatMap(([key, own]) => {
    const { id: employeeId, start, end, stamp: seen, figures: stored } = own.at(-1)!.part;
    const read = own.map(({ figure, text }) => ({ figure, ...readFigure(figure, text) }));
    if (read.some(({ fault }) => fault)) return [];
    const figures = tidyFigures({ ...stored, ...Object.fromEntries(read.map(({ figure, value }) => [figure, value])) });
    return { key, edits: own, entry: { employeeId, start, end, seen, figures } };
  });
}

/** A cutoff's totals as a grid, with whether each typed row fits its days. */
export function useTypedTotals(input: Sent<typeof timeTotalsApi.sheet>, more: MoreColumns[], source: string) {
  const query = useApi(timeTotalsApi.sheet, input, { keepPrevious: true });
  const { data } = query;
  const columns = useMemo(() => columnsOf(data?.rows ?? [], more), [data, more]);
  const rows = useMemo(
    () => data?.rows.map((part) => rowOf(part, columns, part.start === data.start && part.end === data.end)) ?? [],
    [data, columns],
  );
  const sheet = useTextGrid({
    rows,
    isValue: (text) => !readFigure('ordinaryMin', text).fault || !readFigure('lateMin', text).fault,
    headingsRefusal:
      'Nothing was pasted, since these columns may be in another order. Import matches them by their headings.',
  });
  const typed = entriesOf(Object.values(sheet.edits));
  const checks = useChecks(
    timeTotalsApi.check.path,
    batchesOf(
      typed.map(({ entry }) => entry),
      ROWS_PER_CHECK,
    ),
    (entries) => call(timeTotalsApi.check, { entries }),
    query.refetch,
  );
  const checked = new Map(checks.rows?.map((row) => [keyOf(row.employeeId, row.start), row]));
  const results = new Map(
    typed.map(({ key, entry, edits }) => {
      const result = checked.get(key);
      const isCurrent = JSON.stringify(tidyFigures(result?.figures ?? {})) === JSON.stringify(entry.figures);
      return [key, { examined: isCurrent ? result : undefined, lastTyped: edits.at(-1)!.figure }];
    }),
  );
  const resultOf = (part: Part) => results.get(keyOf(part.id, part.start)) ?? { examined: part, lastTyped: columns[0] };

  return {
    query,
    columns,
    sheet,
    warning: checks.error?.message,
    /** A fault of the whole row is put on the cell that was typed last. */
    faultOf({ figure, part }: FigureCell, text: string) {
      const { examined, lastTyped } = resultOf(part);
      return (
        readFigure(figure, text).fault ??
        examined?.faults.find((fault) => (fault.figure ?? lastTyped) === figure)?.message
      );
    },
    detailOf(_row: unknown, index: number) {
      const part = data!.rows[index]!;
      const { figures, daysWorked, workdays } = resultOf(part).examined ?? part;
      const days = `${Object.keys(figures).length ? `${daysWorked} of ` : ''}${countOf(workdays, 'workday')}`;
      return part.start === data!.start && part.end === data!.end ? days : `${formatRange(part)} · ${days}`;
    },
    async saveSound() {
      const faulty = (await checks.checkNow())
        .filter(({ faults }) => faults.length)
        .map((row) => keyOf(row.employeeId, row.start));
      const sound = typed.filter(({ key }) => !faulty.includes(key));
      if (!sound.length) return { saved: [], undoId: null };
      const { undoId } = await call(timeTotalsApi.save, {
        entries: sound.map(({ entry }) => entry),
        source: source.trim() || null,
      });
      await query.refetch();
      return { saved: sound.flatMap(({ edits }) => edits), undoId };
    },
  };
}
