import { attendanceApi } from '@/shared/api/attendance';
import { earningApi } from '@/shared/api/earnings';
import { rateApi, separationApi } from '@/shared/api/employees';
import { employmentApi } from '@/shared/api/employments';
import { punchReviewApi } from '@/shared/api/punch-review';
import { requestApi } from '@/shared/api/requests';
import { rosterApi } from '@/shared/api/roster';
import { addDays, inForceOn } from '@/shared/calendar';
import { minuteOf } from '@/shared/company-time';
import { pesos } from '@/shared/money';
import { enterPunches } from '@/test/simulation/tapat/punches';
import { LEAVE_TYPES } from '@/test/simulation/truth/company';
import { ROSTER_SHIFTS } from '@/test/simulation/truth/shifts';
import { shiftInWords } from '@/test/simulation/words';
import { isNearRaise, mistake } from './mistake';
import { bonusOf } from './pay-items';

export const mistakes = {
  wrongRate: mistake(1, ({ person, date }) => {
    if (isNearRaise(person, date)) return;
    const { kind, amount } = inForceOn(person.rates, date);
    return {
      what: 'a raise by half',
      make: ({ hr, id }) => hr(rateApi.set, { id, from: date, kind, amount: Math.round(amount * 1.5) }),
      mend: ({ hr, id }) => hr(rateApi.remove, { id, from: date }),
    };
  }),

  wrongRoster: mistake(3, ({ person, date, random }) => {
    if (person.roster.has(date)) return;
    const shift = random.pick(ROSTER_SHIFTS);
    const set = ({ hr, id }, shiftId) => hr(rosterApi.set, { entries: [{ employeeId: id, date, shiftId }] });
    return {
      what: shiftInWords(shift),
      make: (desk) => set(desk, desk.tapat.idOf(shift)),
      mend: (desk) => set(desk, null),
    };
  }),

  wrongLeave: mistake(1, ({ company, date, day }) => {
    if (!day.workday || day.closed || company.falseHolidays.has(date)) return;
    const leave = { type: 'leave', dateFrom: date, reason: 'Sick', approved: true };
    return {
      what: 'a day of sick leave',
      make: ({ hr, id, tapat }) =>
        hr(requestApi.fileFor, { ...leave, employeeId: id, leaveTypeId: tapat.idOf(LEAVE_TYPES.sick) }),
      mend: ({ hr }, { id }) => hr(requestApi.decideAsAdmin, { id, action: 'cancel', remark: 'Someone else’s' }),
    };
  }),

  wrongPunch: mistake(1, ({ date, day }) => {
    if (!day.stays.length) return;
    const at = day.stays[0][0] + 90;
    async function mend({ hr, id }) {
      for (const days of [0, -1, 1]) {
        const { punches } = await hr(attendanceApi.day, { employeeId: id, date: addDays(date, days) });
        const wrong = punches.find((punch) => minuteOf(punch.at) === at);
        if (wrong) return hr(punchReviewApi.void, { id: wrong.id, reason: 'Someone else’s' });
      }
    }
    return {
      what: 'someone else’s clock-out',
      make: ({ hr, id }) => enterPunches(hr, id, [{ type: 'out', at }]),
      mend,
    };
  }),

  wrongLastDay: mistake(0.5, ({ date }) => ({
    what: 'a last day',
    atOnce: true,
    make: ({ hr, id }) => hr(separationApi.set, { id, separatedOn: date, leavingCause: 'redundancy' }),
    mend: ({ hr, id }) => hr(employmentApi.takeBackSeparation, { id }),
  })),

  wrongBonus: mistake(0.5, ({ date, label }) => ({
    what: 'a bonus',
    atOnce: true,
    make: ({ hr, id }) => hr(earningApi.create, bonusOf(id, label, pesos(5000), date)),
    mend: ({ hr }, { id }) => hr(earningApi.remove, { id }),
  })),
};
