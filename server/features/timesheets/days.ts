import { isDeepStrictEqual } from 'node:util';
import { byEmployee } from '@/server/features/employees/terms';
import { presentDay } from '@/server/features/time-records/present';
import { auditPeople } from '@/server/http/audit-people';
import { handle } from '@/server/http/handler';
import type { AttendanceDay } from '@/server/rules/attendance/types';
import { retype } from '@/server/rules/timesheet/retype';
import {
  cellOn,
  clockingsOf,
  daysWith,
  overtimeToApprove,
  type PersonSheet,
  scheduledStaysOf,
  shownAs,
  whyClosed,
} from '@/server/rules/timesheet/sheet';
import { writeTimes } from '@/server/rules/timesheet/typed-times';
import type { Context } from '@/server/services/context';
import { lockPeople } from '@/server/services/lock-people';
import { mapInTurns } from '@/server/services/turns';
import { noteForUndo, undoably } from '@/server/services/undo/record';
import { timesheetApi, type TypedEntry } from '@/shared/api/timesheets';
import { lengthOf } from '@/shared/attendance/spans';
import { isWithin, rangeHolding } from '@/shared/calendar';
import { idsOf } from '@/shared/collections';
import { type Minute, minuteOf } from '@/shared/company-time';
import { conflict, invalid } from '@/shared/contract/api-error';
import { formatDay, formatRange } from '@/shared/format';
import { findPeopleOf, readSheetPage } from './page';
import { approverAmong, loadSheets, saveCells } from './typed-cells';

const rangeOf = (entries: TypedEntry[]) => rangeHolding(entries.map(({ date }) => date));

const countsOf = (day: AttendanceDay, sheet: PersonSheet) => ({
  ...presentDay(day),
  unapprovedOtMin: lengthOf(overtimeToApprove(day, sheet)),
});

function presentSheetDay(day: AttendanceDay, sheet: PersonSheet, now: Minute) {
  const stays = scheduledStaysOf(day, sheet);
  const isOver = stays.length > 0 && stays.at(-1)![1] <= now;
  return {
    ...shownAs(day, sheet),
    date: day.plan.date,
    scheduled: isOver ? writeTimes(clockingsOf(stays), day.plan) : null,
    closed: whyClosed(day, now),
    counts: countsOf(day, sheet),
  };
}

async function readEntries(context: Context, ids: string[], entries: TypedEntry[]) {
  const now = minuteOf(context.clock.now());
  const sheets = await loadSheets(context.db, ids, rangeOf(entries));
  const mayApprove = await approverAmong(context, ids);
  const byPerson = await mapInTurns([...byEmployee(entries)], ([employeeId, own]) => {
    const sheet = sheets.get(employeeId)!;
    return retype(sheet, own, { now, mayApprove: mayApprove(employeeId) }).map((read) => ({
      ...read,
      employeeId,
      sheet,
    }));
  });
  return byPerson.flat();
}

export const dayHandlers = [
  handle(timesheetApi.sheet, async (context) => {
    const now = minuteOf(context.clock.now());
    const { people, ...page } = await readSheetPage(context, context.input);
    const sheets = await loadSheets(context.db, idsOf(people), page);
    const mayApprove = await approverAmong(context, idsOf(people));
    const rows = await mapInTurns(people, (person) => {
      const sheet = sheets.get(person.id)!;
      const days = daysWith(sheet, [], now).filter(({ plan }) => isWithin(plan.date, page));
      return {
        ...person,
        mayApproveOvertime: mayApprove(person.id),
        days: days.map((day) => presentSheetDay(day, sheet, now)),
      };
    });
    return { ...page, rows };
  }),

  handle(timesheetApi.check, async (context) => {
    const { days } = context.input;
    const { ids } = await findPeopleOf(context, days);
    const read = await readEntries(context, ids, days);
    return {
      rows: read.map(({ entry, fault, changedMeanwhile, day, sheet }) => ({
        ...entry,
        fault,
        changedMeanwhile,
        counts: day ? countsOf(day, sheet) : null,
      })),
    };
  }),

  handle(timesheetApi.save, async (context) => {
    const { db, input } = context;
    const { ids, names } = await findPeopleOf(context, input.days);
    await lockPeople(db, ids);
    const read = await readEntries(context, ids, input.days);
    const faulty = read.find(({ fault }) => fault);
    if (faulty) {
      const { entry, fault, changedMeanwhile } = faulty;
      const message = `${names.get(entry.employeeId)}, ${formatDay(entry.date)}: ${fault}`;
      throw changedMeanwhile
        ? conflict('edited_meanwhile', message)
        : invalid({ [`days.${input.days.indexOf(entry)}.text`]: message });
    }

    const changes = read
      .map((each) => ({ ...each, cell: each.cell!, before: cellOn(each.sheet, each.entry.date) }))
      .filter(({ cell, before }) => !isDeepStrictEqual(cell, before));
    const byPerson = [...byEmployee(changes)];
    const { undoId } = await undoably(
      context,
      { kind: 'timesheet', subject: formatRange(rangeOf(input.days)) },
      async () => {
        await saveCells(context, changes);
        for (const [employeeId, own] of byPerson)
          noteForUndo(db, employeeId, { typedDays: own.map(({ before, cell }) => ({ before, after: cell })) });
      },
    );
    await auditPeople(
      context,
      byPerson.map(([employeeId, own]) => ({
        employeeId,
        subject: names.get(employeeId),
        before: Object.fromEntries(own.map(({ entry, savedText }) => [entry.date, savedText || null])),
        after: Object.fromEntries(own.map(({ entry }) => [entry.date, entry.text || null])),
      })),
      { action: 'Type a person’s days in the timesheet', summary: { daysChanged: changes.length } },
    );
    return { undoId };
  }),
];
