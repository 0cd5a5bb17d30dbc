import { cashReleaseApi, cashRequestApi } from '@/shared/api/cash-requests';
import { requestApi } from '@/shared/api/requests';
import { addDays } from '@/shared/calendar';
import { countOf, formatDay } from '@/shared/format';
import { formatPeso, pesos } from '@/shared/money';
import { hasTheApp } from '@/test/simulation/tapat/requests';
import { isSettledOn } from '@/test/simulation/truth/people';

const fileAndApprove =
  (person, fields) =>
  async ({ hr, worker, id, kept, tapat }) => {
    kept.request = hasTheApp(person, tapat.today)
      ? await worker(cashRequestApi.file, fields)
      : await hr(cashRequestApi.fileFor, { ...fields, employeeId: id });
    await tapat.approvers[0](requestApi.decide, { id: kept.request.id, action: 'approve' });
  };

const release =
  (handedOverOn) =>
  ({ hr, kept }) =>
    hr(cashReleaseApi.release, { ids: [kept.request?.id], handedOverOn });

export const cashRequests = {
  asksForAdvance: {
    perYear: 0.8,
    happen({ person, date, random, enter, label }) {
      if (!isSettledOn(person, date) || person.advance) return;
      const terms = { amount: pesos(100 * random.between(3, 40)), instalments: random.between(1, 4) };
      const wait = random.between(0, 4);
      const handedOverOn = random.chance(0.8) ? addDays(date, wait) : null;
      person.advance = { ...terms, handedOverOn };
      enter(0, fileAndApprove(person, { ...terms, type: 'cash_advance', reason: label }), { onTime: true });
      if (handedOverOn) enter(wait, release(handedOverOn), { onTime: true });
      const outcome = handedOverOn ? `gets it on ${formatDay(handedOverOn)}` : 'never gets the cash';
      return `${person.name} is granted ${formatPeso(terms.amount)} over ${countOf(terms.instalments, 'payslip')}, and ${outcome}.`;
    },
  },

  claimsExpense: {
    perYear: 0.8,
    happen({ person, date, random, enter, label }) {
      if (!isSettledOn(person, date)) return;
      const amount = random.between(pesos(50), pesos(12_000));
      const inCash = random.chance(0.2);
      if (!inCash) person.expenses.push({ amount });
      enter(
        0,
        fileAndApprove(person, { type: 'reimbursement', amount, spentOn: date, noReceipt: true, reason: label }),
      );
      enter(random.between(0, 3), release(inCash ? date : null));
      return `${person.name} spends ${formatPeso(amount)} for the company, and is paid back ${inCash ? 'in cash' : 'with wages'}.`;
    },
  },
};
