import { importFile } from '@/dev/company/files';
import { adjustmentApi } from '@/shared/api/adjustments';
import { deductionApi, loanApi } from '@/shared/api/deductions';
import { earningApi } from '@/shared/api/earnings';
import { addDays } from '@/shared/calendar';
import { formatDay } from '@/shared/format';
import { formatPeso, pesos } from '@/shared/money';
import { canPayOffCycle, runSpecial } from '@/test/simulation/tapat/payroll';
import { groupOn, isSettledOn } from '@/test/simulation/truth/people';

export const bonusOf = (employeeId, name, amount, startDate) => ({
  employeeId,
  name,
  amount,
  startDate,
  kind: 'bonus',
  recurring: false,
});

export const bonusSheet = ({ employeeNo }, name, amount, date) =>
  `Employee no,Kind,Description,Amount,Date earned\n${employeeNo},Bonus,${name},${amount / 100},${date}\n`;

export const payItems = {
  bonus: {
    perYear: 0.6,
    happen({ person, date, random, enter, label }) {
      if (!isSettledOn(person, date)) return;
      const amount = pesos(500 * random.between(1, random.pick([10, 240])));
      person.promised.set(label, amount);
      if (random.chance(0.1))
        enter(0, ({ hr, record }) => importFile(hr, 'earnings', bonusSheet(record, label, amount, date)));
      else enter(0, ({ hr, id }) => hr(earningApi.create, bonusOf(id, label, amount, date)));
      return `${person.name} earns a bonus of ${formatPeso(amount)}.`;
    },
  },

  allowance: {
    perYear: 0.3,
    happen({ person, date, random, enter, label }) {
      if (!isSettledOn(person, date)) return;
      const allowance = {
        name: label,
        kind: random.pick(['allowance_nontaxable', 'other_comp']),
        amount: pesos(100 * random.between(2, 40)),
        recurring: true,
        startDate: date,
        endDate: addDays(date, random.between(30, 300)),
      };
      enter(0, ({ hr, id }) => hr(earningApi.create, { employeeId: id, ...allowance }), { onTime: true });
      return `${person.name} gets ${formatPeso(allowance.amount)} a cutoff until ${formatDay(allowance.endDate)}.`;
    },
  },

  adjustment: {
    perYear: 0.2,
    happen({ person, date, random, enter, label }) {
      if (!isSettledOn(person, date)) return;
      const amount = pesos(random.between(100, 9000));
      const offCycle = random.chance(0.2) && canPayOffCycle(date);
      person.promised.set(label, amount);
      const pay = async ({ hr, id, tapat }) => {
        await hr(adjustmentApi.create, { employeeId: id, part: 'taxable', amount, reason: label });
        if (offCycle) await runSpecial(tapat, groupOn(person, date), { kind: 'off_cycle', employeeIds: [id] });
      };
      enter(0, pay, { onTime: true });
      return `HR owes ${person.name} ${formatPeso(amount)}${offCycle ? ', and pays it off-cycle' : ''}.`;
    },
  },

  borrows: {
    perYear: 0.5,
    happen({ person, date, random, enter, label }) {
      if (!isSettledOn(person, date)) return;
      const principal = pesos(random.between(3000, 40_000));
      const terms = { name: label, principal, startDate: date, endDate: addDays(date, random.between(90, 300)) };
      const paidEarly = random.chance(0.3) ? pesos(500) : 0;
      person.loans.push({ ...terms, paidEarly });
      const lend = async ({ hr, id, kept }) => {
        kept.loan = await hr(deductionApi.create, { employeeId: id, ...terms });
      };
      const repay = ({ hr, kept, tapat }) =>
        hr(loanApi.payEarly, { id: kept.loan.id, amount: paidEarly, paidOn: tapat.today });
      enter(0, lend, { onTime: true });
      if (paidEarly) enter(20, repay, { onTime: true });
      return `${person.name} borrows ${formatPeso(principal)}${paidEarly ? `, and repays ${formatPeso(paidEarly)} early` : ''}.`;
    },
  },
};
