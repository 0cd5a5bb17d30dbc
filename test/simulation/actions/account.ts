import { termApi } from '@/shared/api/employments';
import { groupPremiumApi } from '@/shared/api/group-premiums';
import { holidayApi } from '@/shared/api/holidays';
import { addDays } from '@/shared/calendar';
import { formatDay } from '@/shared/format';
import { ACCOUNT } from '@/test/simulation/truth/company';
import { isSettledOn } from '@/test/simulation/truth/people';

export const accountRules = {
  nightPayAgreed: {
    ofCompany: true,
    perYear: 9,
    happen({ company, date, random, enter, label }) {
      if (company.nightPay.at(-1)?.from === date) return;
      const night = random.pick([20, 20, 35, company.nightPay.length ? null : 15]);
      company.nightPay.push({ from: date, percent: night });
      const table = { department: ACCOUNT, from: date, source: label, rates: { night } };
      // A return to the company's rates is entered after the table that it ends.
      enter(night ? random.between(-5, 20) : 21, ({ hr }) => hr(groupPremiumApi.add, table));
      return `The account’s night pay becomes ${night ? `${night}%` : 'the law’s again'}.`;
    },
  },

  clientHoliday: {
    ofCompany: true,
    perYear: 6,
    happen({ company, date, random, enter, label }) {
      company.clientHolidays.add(date);
      const holiday = { date, name: label, type: 'regular', departments: [ACCOUNT] };
      enter(random.between(-10, 20), ({ hr }) => hr(holidayApi.create, holiday));
      return 'The account keeps a holiday of its client’s.';
    },
  },

  /** Swaps are agreed before the story, so Tapat hears of them with the year's holidays. */
  holidaySwapped: {
    ofCompany: true,
    perYear: 9,
    happen({ company, date, random }) {
      const holiday = company.holidays.find(
        (each) => each.yearly && each.date >= date && each.type !== 'special_working' && !each.swappedTo,
      );
      const swappedTo = holiday && addDays(holiday.date, random.between(1, 25));
      const isTaken = (other) => other.swappedTo === swappedTo || (other.yearly && other.date === swappedTo);
      if (!holiday || company.holidays.some(isTaken)) return;
      holiday.swappedTo = swappedTo;
      company.falseHolidays.add(holiday.date).add(swappedTo);
      return `The account swaps the holiday of ${formatDay(holiday.date)} for ${formatDay(swappedTo)}.`;
    },
  },
};

export const accountMoves = {
  changesAccount: {
    perYear: 0.6,
    happen({ person, date, enter }) {
      const { from, isIn: wasIn } = person.account.at(-1);
      if (!isSettledOn(person, date) || from === date) return;
      person.account.push({ from: date, isIn: !wasIn });
      const move = { term: 'department', from: date, value: wasIn ? null : ACCOUNT };
      enter(-1, ({ hr, id }) => hr(termApi.set, { id, ...move }), { onTime: true });
      return `${person.name} ${wasIn ? 'leaves' : 'joins'} the account.`;
    },
  },
};
