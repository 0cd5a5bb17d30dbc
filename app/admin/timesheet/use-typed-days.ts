import { useMemo } from 'react';
import type { CellLook } from '@/components/grid/text-cell';
import { type Edit, type TextCell, type TextRow, useTextGrid } from '@/components/grid/use-text-grid';
import { type RowOf, useApi } from '@/hooks/use-api';
import { call } from '@/lib/api';
import { CLOSED_DAYS, timesheetApi } from '@/shared/api/timesheets';
import { type CalendarDate, datesIn } from '@/shared/calendar';
import { groupBy } from '@/shared/collections';
import type { Sent } from '@/shared/contract/route';
import { countOf, formatDay } from '@/shared/format';
import { LONGEST_TYPED_DAY, readTypedDay } from '@/shared/typed-day';
import { describeDay, lookOfDay } from './day-words';
import { isDayOrTime, joinDayColumns } from './pasted-days';
import { useChecks } from './use-checks';

/** So many fit in an address that any proxy passes on. */
const DAYS_PER_CHECK = 36;

type Person = RowOf<typeof timesheetApi.sheet>;

export interface DayCell extends TextCell {
  employeeId: string;
  mayApproveOvertime: boolean;
  day: Person['days'][number];
}

const keyOf = (employeeId: string, date: CalendarDate) => employeeId + date;

const rowOf = (
  { id, name, employeeNo, days, mayApproveOvertime }: Person,
  dates: CalendarDate[],
): TextRow<DayCell> => ({
  key: id,
  name,
  employeeNo,
  cells: dates.map((date) => {
    const day = days.find((each) => each.date === date);
    const about = { key: keyOf(id, date), label: `${name}, ${formatDay(date)}`, employeeId: id, mayApproveOvertime };
    return day && { ...about, day, saved: day.text, readOnly: day.closed !== null && !day.text };
  }),
});

const entryOf = ({ employeeId, day, text, saved }: Edit<DayCell>) => ({
  employeeId,
  date: day.date,
  text: text.slice(0, LONGEST_TYPED_DAY),
  seen: saved,
});

/** One person's days bear on each other, so they stay in one batch. */
function batchesOfDays(edits: Edit<DayCell>[]) {
  const batches: ReturnType<typeof entryOf>[][] = [];
  const inOrder = [...edits].sort((a, b) => (a.key < b.key ? -1 : 1)).map(entryOf);
  for (const own of groupBy(inOrder, ({ employeeId }) => employeeId).values()) {
    const last = batches.at(-1);
    if (last && last.length + own.length <= DAYS_PER_CHECK) last.push(...own);
    else batches.push(own);
  }
  return batches;
}

/** Among several cells, only the empty workdays: exceptions may be typed before the rest, or after. */
const marking = (textOf: (cell: DayCell) => string) => (cells: Edit<DayCell>[]) =>
  cells
    .filter(({ day, text }) => !day.punched && (cells.length === 1 || (day.scheduled && !text)))
    .map((cell) => ({ ...cell, text: textOf(cell) }));

export const asPresent = marking(({ day }) => day.scheduled ?? 'P');
export const asAbsent = marking(() => 'A');

/** A cutoff's days as a grid, with what each typed one would count as. */
export function useTypedDays(input: Sent<typeof timesheetApi.sheet>) {
  const query = useApi(timesheetApi.sheet, input, { keepPrevious: true });
  const { data } = query;
  const dates = useMemo(() => (data ? datesIn(data) : []), [data]);
  const rows = useMemo(() => data?.rows.map((person) => rowOf(person, dates)) ?? [], [data, dates]);
  const sheet = useTextGrid({
    rows,
    isValue: isDayOrTime,
    joinColumns: joinDayColumns,
    letters: { p: asPresent, a: asAbsent },
    unfilled: {
      test: ({ day }, source) => day.punched || (!day.scheduled && source.day.scheduled !== null),
      reason: 'days off, and days with punches',
    },
  });
  const edits = Object.values(sheet.edits);
  const checks = useChecks(
    timesheetApi.check.path,
    batchesOfDays(edits),
    (days) => call(timesheetApi.check, { days }),
    query.refetch,
  );
  const checked = useMemo(
    () => new Map(checks.rows?.map((row) => [keyOf(row.employeeId, row.date), row])),
    [checks.rows],
  );

  function resultOf({ key, saved, day }: DayCell, text: string) {
    if (text === saved) return { fault: null, counts: day.counts };
    const result = checked.get(key);
    return result?.text === text.slice(0, LONGEST_TYPED_DAY) ? result : undefined;
  }
  const countsOf = (cell: DayCell, text: string) => resultOf(cell, text)?.counts ?? undefined;
  const faultOf = (cell: DayCell, text: string) => resultOf(cell, text)?.fault ?? undefined;

  function lookOf(cell: DayCell, text: string): CellLook {
    const { day, saved } = cell;
    const counts = countsOf(cell, text);
    const icon = day.punched ? 'finger-print' : undefined;
    if (faultOf(cell, text))
      return { invalid: true, note: readTypedDay(text).kind === 'slip' ? 'Unclear' : 'Check', icon: 'alert-circle' };
    if (day.doubled && text === saved) return { icon, note: 'Typed and punched', tone: 'warning' };
    return counts ? { icon, ...lookOfDay(counts) } : { note: '…' };
  }

  function describe(cell: DayCell, text: string) {
    const { closed, doubled, punched } = cell.day;
    const counts = countsOf(cell, text);
    if (closed && !text) return CLOSED_DAYS[closed];
    if (doubled && text === cell.saved)
      return 'Punches came for a day that was typed. Clear the cell to count only them.';
    return counts && `${punched ? 'Punched. ' : ''}${describeDay(counts)}`;
  }

  const hasUnpaidOvertime = (cell: Edit<DayCell>) => Boolean(countsOf(cell, cell.text)?.unapprovedOtMin);
  const unpaid = edits.filter(hasUnpaidOvertime).length;
  const overtimeWarning = unpaid
    ? `Overtime on ${countOf(unpaid, 'day')} is not approved, so it won’t be paid yet.`
    : undefined;

  return {
    query,
    dates,
    sheet,
    lookOf,
    countsOf,
    faultOf,
    describe,
    warning: checks.error?.message ?? overtimeWarning,
    withOvertimeApproved: (cells: Edit<DayCell>[]) =>
      cells
        .filter((cell) => cell.mayApproveOvertime && hasUnpaidOvertime(cell))
        .map((cell) => ({ ...cell, text: `${cell.text.trim()} OT` })),
    async saveSound() {
      const faulty = (await checks.checkNow())
        .filter(({ fault }) => fault)
        .map((row) => keyOf(row.employeeId, row.date));
      const saved = edits.filter(({ key }) => !faulty.includes(key));
      if (!saved.length) return { saved, undoId: null };
      const { undoId } = await call(timesheetApi.save, { days: saved.map(entryOf) });
      await query.refetch();
      return { saved, undoId };
    },
  };
}
