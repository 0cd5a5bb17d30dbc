import { HOLIDAY_TYPES, holidayApi } from '@/shared/api/holidays';
import { suspensionApi } from '@/shared/api/suspensions';
import { addDays, isWithin } from '@/shared/calendar';
import { formatDay, formatRange } from '@/shared/format';

const anyDayOff = ({ pick }) => pick(['regular', 'special_non_working']);

export const calendar = {
  holidayDeclared: {
    ofCompany: true,
    perYear: 4,
    happen({ company, date, random, enter, label }) {
      const holiday = { date, type: anyDayOff(random) };
      company.holidays.push(holiday);
      enter(random.between(-10, 20), ({ hr }) => hr(holidayApi.create, { ...holiday, name: label }));
      return `It is declared a ${HOLIDAY_TYPES[holiday.type].toLowerCase()}.`;
    },
  },

  holidayMoved: {
    ofCompany: true,
    perYear: 3,
    happen({ company, date, random, enter, label }) {
      const holiday = { date: addDays(date, random.between(1, 3)), type: anyDayOff(random) };
      company.holidays.push(holiday);
      company.falseHolidays.add(date);
      enter(-20, async ({ hr, kept }) => {
        kept.holiday = await hr(holidayApi.create, { ...holiday, date, name: label });
      });
      enter(random.between(-5, 20), ({ hr, kept }) => hr(holidayApi.update, { ...kept.holiday, ...holiday }));
      return `Its ${HOLIDAY_TYPES[holiday.type].toLowerCase()} is moved to ${formatDay(holiday.date)}.`;
    },
  },

  paysAhead: {
    ofCompany: true,
    perYear: 18,
    happen({ company, date, random }) {
      const group = random.pick(company.groups);
      // A later payslip must be left to settle it.
      const period = company.periods
        .get(group)
        .slice(1, -1)
        .find((each) => isWithin(date, each));
      if (!period || group.paidAhead.has(period.end)) return;
      const day = addDays(period.end, -random.between(1, 3));
      group.paidAhead.set(period.end, day);
      return `The ${group.name} payroll of ${formatRange(period)} is paid ahead, on ${formatDay(day)}.`;
    },
  },

  typhoon: {
    ofCompany: true,
    perYear: 3,
    happen({ company, date, random, enter }) {
      if (company.closedDates.has(date)) return;
      company.closedDates.add(date);
      const paid = random.chance(0.5);
      enter(random.between(0, 15), ({ hr }) => hr(suspensionApi.create, { reason: 'Typhoon', dateFrom: date, paid }));
      return `A typhoon suspends work, ${paid ? 'with' : 'without'} pay.`;
    },
  },
};
