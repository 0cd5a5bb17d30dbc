import type { RosterEntry } from '@/shared/api/roster';
import type { RosterSheet } from '@/shared/api/roster-sheets';
import { byDay, isUsual, keyOfDay } from './assignments';

/** The days that a sheet gives once its names and codes are matched, and those for which two lines disagree. */
export function entriesOfSheet({ dates, lines, names, codes }: RosterSheet) {
  const people = new Map(names.map(({ written, employeeId }) => [written, employeeId]));
  const meanings = new Map(codes.map(({ written, meaning }) => [written, meaning]));
  const given = lines.flatMap((line) => {
    const employeeId = people.get(line.name);
    return dates.flatMap((date, index): (RosterEntry & { written: string })[] => {
      const code = line.codes[index];
      const meaning = typeof code === 'string' && meanings.get(code);
      if (!employeeId || !meaning || isUsual(meaning)) return [];
      // A day keeps its office unless the sheet names one.
      return [{ ...meaning, officeId: meaning.officeId ?? undefined, employeeId, date, written: line.name }];
    });
  });
  const days = byDay(given);
  const clashes = given.filter((entry) => {
    const kept = days.get(keyOfDay(entry))!;
    return kept.shiftId !== entry.shiftId || kept.restDay !== entry.restDay || kept.officeId !== entry.officeId;
  });
  return { entries: [...days.values()].map(({ written, ...entry }) => entry), clashes };
}
