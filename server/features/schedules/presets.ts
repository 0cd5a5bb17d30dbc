import { holidays } from '@/server/db/schema/holidays';
import { shifts } from '@/server/db/schema/shifts';
import { handle } from '@/server/http/handler';
import { isGroupHoliday } from '@/server/rules/attendance/own-holidays';
import { markFactsChanged } from '@/server/services/fact-changes';
import { presetApi } from '@/shared/api/presets';
import { shiftTerms } from '@/shared/api/shifts';
import { earlierOf, yearOf } from '@/shared/calendar';
import { countOf } from '@/shared/format';
import { NATIONAL_HOLIDAYS } from './national-holidays';
import { ALWAYS } from './shifts';

const COMMON_SHIFTS = [
  { name: 'Day shift', start: '08:00', end: '17:00', breakStart: '12:00' },
  { name: 'Late day shift', start: '09:00', end: '18:00', breakStart: '12:00' },
  { name: 'Early shift', start: '06:00', end: '15:00', breakStart: '10:00' },
  { name: 'Mid shift', start: '13:00', end: '22:00', breakStart: '17:00' },
  { name: 'Night shift', start: '22:00', end: '07:00', breakStart: '02:00' },
];

export const presetHandlers = [
  handle(presetApi.holidays, async ({ db, audit }) => {
    const existing = await db.select().from(holidays);
    // One that HR typed under another name counts too: a second on its date would be paid as a double holiday.
    const missing = NATIONAL_HOLIDAYS.filter(
      ({ date, name, type }) =>
        !existing.some(
          (held) =>
            held.date === date &&
            (held.name === name || (held.type === type && !held.officeIds.length && !isGroupHoliday(held))),
        ),
    );
    audit({
      subject: countOf(missing.length, 'holiday'),
      after: { added: missing.map(({ name, date }) => `${name} ${yearOf(date)}`) },
    });
    if (!missing.length) return { added: 0 };
    const [result] = await db
      .insert(holidays)
      .ignore()
      .values(missing.map((holiday) => ({ ...holiday, officeIds: [] })));
    await markFactsChanged(db, 'everyone', missing.map(({ date }) => date).reduce(earlierOf));
    return { added: result.affectedRows };
  }),

  handle(presetApi.shifts, async ({ db, audit }) => {
    const existing = (await db.select().from(shifts)).map(({ name, terms }) => ({ name, ...terms.at(-1) }));
    const missing = COMMON_SHIFTS.filter(
      ({ name, start, end }) =>
        !existing.some((held) => held.name === name || (held.start === start && held.end === end)),
    );
    audit({ subject: countOf(missing.length, 'shift'), after: { added: missing.map(({ name }) => name) } });
    if (!missing.length) return { added: 0 };
    const [result] = await db
      .insert(shifts)
      .ignore()
      .values(missing.map((shift) => ({ name: shift.name, terms: [{ ...shiftTerms.parse(shift), from: ALWAYS }] })));
    return { added: result.affectedRows };
  }),
];
