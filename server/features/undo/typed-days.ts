import { isDeepStrictEqual } from 'node:util';
import { employeeIdsOf } from '@/server/features/pay-items/employee-ids';
import { approverAmong, loadSheets, saveCells } from '@/server/features/timesheets/typed-cells';
import { cellOn } from '@/server/rules/timesheet/sheet';
import type { Context } from '@/server/services/context';
import { rangeHolding } from '@/shared/calendar';
import { formatDate } from '@/shared/format';
import type { Obstacle, Part } from './parts';

async function loadTypedDays({ db }: Context, parts: Part[]) {
  const typing = parts.filter(({ typedDays }) => typedDays);
  if (!typing.length) return [];
  const days = typing.flatMap(({ employeeId, typedDays }) => typedDays!.map((day) => ({ ...day, employeeId })));
  const sheets = await loadSheets(db, employeeIdsOf(typing), rangeHolding(days.map(({ after }) => after.date)));
  return days.map((day) => ({ ...day, sheet: sheets.get(day.employeeId)! }));
}

export async function findRetypedDays(context: Context, parts: Part[]): Promise<Obstacle[]> {
  const days = await loadTypedDays(context, parts);
  if (!days.length) return [];
  const mayApprove = await approverAmong(context, employeeIdsOf(parts));
  return days.flatMap(({ employeeId, sheet, before, after }) => {
    if (!isDeepStrictEqual(cellOn(sheet, after.date), after))
      return { employeeId, reason: `Their ${formatDate(after.date)} has been changed since.` };
    if (isDeepStrictEqual(before.overtime, after.overtime) || mayApprove(employeeId)) return [];
    return { employeeId, reason: 'It changed their approved overtime, which you can’t.' };
  });
}

export async function restoreTypedDays(context: Context, parts: Part[]) {
  const days = await loadTypedDays(context, parts);
  await saveCells(
    context,
    days.map(({ sheet, before }) => ({ sheet, cell: before })),
  );
}
