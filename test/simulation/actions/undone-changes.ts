import { uploadFile } from '@/dev/company/files';
import { deductionApi, loanApi } from '@/shared/api/deductions';
import { importApi } from '@/shared/api/imports';
import { rosterApi } from '@/shared/api/roster';
import { undoApi } from '@/shared/api/undo';
import { workforceApi } from '@/shared/api/workforce';
import { addDays } from '@/shared/calendar';
import { followJob } from '@/shared/contract/follow-job';
import { pesos } from '@/shared/money';
import { terminalLog } from '@/test/simulation/tapat/punches';
import { ROSTER_SHIFTS } from '@/test/simulation/truth/shifts';
import { shiftInWords } from '@/test/simulation/words';
import { isNearRaise, mistake } from './mistake';
import { bonusSheet } from './pay-items';

/** A mistake that is taken back as a whole, by the `undoId` that its write answered. */
const undone = (perYear, plan) =>
  mistake(perYear, (scene) => ({
    atOnce: true,
    mend: ({ hr }, made) => made?.undoId && hr(undoApi.undo, { id: made.undoId }),
    ...plan(scene),
  }));

async function importOnce(hr, kind, contents, choices = {}) {
  const id = await uploadFile(hr, kind, contents);
  await followJob(hr, await hr(importApi.save, { id, choices }));
  return { undoId: id };
}

export const undoneChanges = {
  wrongBulkRaise: undone(0.5, ({ person, date }) => ({
    what: !isNearRaise(person, date) && 'a bulk raise of 10%',
    make: ({ hr, id }) =>
      hr(workforceApi.change, { people: { only: [id], count: 1 }, raisePercent: 10, effectiveFrom: date }),
  })),

  wrongRotation: undone(0.5, ({ date, random }) => {
    const shift = random.pick(ROSTER_SHIFTS);
    const dates = { from: addDays(date, -10), until: addDays(date, 10) };
    return {
      what: `three weeks of ${shiftInWords(shift)}`,
      make: ({ hr, id, tapat }) =>
        hr(rosterApi.rotate, { employeeIds: [id], ...dates, steps: [{ shiftId: tapat.idOf(shift), days: 1 }] }),
    };
  }),

  wrongBonusSheet: undone(0.2, ({ date, label }) => ({
    what: 'a bonus from a file',
    make: ({ hr, record }) => importOnce(hr, 'earnings', bonusSheet(record, label, pesos(7000), date)),
  })),

  wrongLog: undone(0.3, ({ day }) => {
    const taps = day.stays.map(([from]) => ({ type: 'out', at: from + 45 }));
    return {
      what: taps.length > 0 && 'someone else’s terminal log',
      make: ({ hr, record, tapat }) => importOnce(hr, 'punches', ...terminalLog(tapat, [{ record, taps }])),
    };
  }),

  wrongLoanPayment: undone(1, ({ person, date }) => ({
    what: person.loans.some(({ startDate }) => startDate < date) && 'a payment of their whole loan',
    async make({ hr, id, tapat }) {
      const { rows } = await hr(deductionApi.list, { employeeId: id, status: 'active' });
      const loan = rows.find(({ startDate }) => startDate < date);
      return loan && hr(loanApi.payEarly, { id: loan.id, amount: loan.balance, paidOn: tapat.today });
    },
  })),
};
