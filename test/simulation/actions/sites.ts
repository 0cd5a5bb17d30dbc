import { termApi } from '@/shared/api/employments';
import { rosterApi } from '@/shared/api/roster';
import { serviceChargeApi } from '@/shared/api/service-charges';
import { addDays, datesIn, earlierOf, overlaps } from '@/shared/calendar';
import { formatDay, formatRange } from '@/shared/format';
import { formatPeso } from '@/shared/money';
import { SITE } from '@/test/simulation/truth/company';
import { isSettledOn } from '@/test/simulation/truth/people';

/** After this many days, every pay group has had a date's punches, and still has a payslip to correct it on. */
const DAYS_TO_SETTLE = 8;

/** A leaver has no pay to take a share back from, and a mended roster would lose its office. */
const canBeSent = (person, date) =>
  isSettledOn(person, date) && !person.employments[0].lastDay && !person.records.some(({ careless }) => careless);

export const sites = {
  sentToSite: {
    perYear: 6,
    happen({ company, person, date, random, enter }) {
      const end = earlierOf(addDays(date, random.between(0, 9)), company.end);
      const dates = datesIn({ start: date, end }).filter((each) => !person.roster.has(each));
      if (!canBeSent(person, date) || !dates.length) return;
      for (const each of dates) person.siteDays.add(each);
      enter(-1, ({ hr, id, tapat }) =>
        hr(rosterApi.set, {
          entries: dates.map((each) => ({ employeeId: id, date: each, officeId: tapat.idOf(SITE) })),
        }),
      );
      return `${person.name} works at ${SITE.name} until ${formatDay(end)}.`;
    },
  },

  becomesManager: {
    perYear: 0.3,
    happen({ person, date, enter }) {
      if (!canBeSent(person, date) || person.managerFrom) return;
      person.managerFrom = date;
      enter(0, ({ hr, id }) => hr(termApi.set, { id, term: 'managerial', value: true, from: date }));
      return `${person.name} becomes a manager.`;
    },
  },

  collectsServiceCharge: {
    ofCompany: true,
    perYear: 30,
    happen({ company, date, random, enter }) {
      const dates = { start: addDays(date, -random.between(6, 15)), end: date };
      const fits = dates.start >= company.start && date <= addDays(company.end, -DAYS_TO_SETTLE);
      if (!fits || company.pools.some((other) => overlaps(other, dates))) return;
      const pool = { ...dates, amount: random.between(100_000, 3_000_000), sharedBy: random.pick(['hours', 'days']) };
      const mistyped = random.chance(0.3) ? pool.amount + 900_00 : undefined;
      company.pools.push(pool);
      enter(1, async ({ hr, tapat, kept }) => {
        const entered = { ...pool, officeId: tapat.idOf(SITE), amount: mistyped ?? pool.amount };
        kept.pool = await hr(serviceChargeApi.create, entered);
      });
      if (mistyped) enter(20, ({ hr, kept }) => hr(serviceChargeApi.update, { ...kept.pool, amount: pool.amount }));
      return `${SITE.name} collects ${formatPeso(pool.amount)} for ${formatRange(dates)}, shared by ${pool.sharedBy}${mistyped ? '. HR mistypes it, and later corrects it' : ''}.`;
    },
  },
};
