import { earningApi } from '@/shared/api/earnings';
import { payrollApi } from '@/shared/api/payroll';
import { formatPeso, pesos } from '@/shared/money';
import { holdPay, releasePay } from '@/test/simulation/tapat/held-pay';
import { usualDeliveryOf } from '@/test/simulation/tapat/punches';
import { isSettledOn } from '@/test/simulation/truth/people';
import { bonusOf } from './pay-items';

/** An action while someone's cutoff is being paid. Each person has one at most in a cutoff. */
export const duringPayroll = (perYear, happen) => ({
  perYear,
  happen(scene) {
    const { person, date } = scene;
    const postingDay = usualDeliveryOf(person, date);
    if (!isSettledOn(person, date) || !isSettledOn(person, postingDay) || person.eventfulPaydays.has(postingDay))
      return;
    person.eventfulPaydays.add(postingDay);
    return happen({ ...scene, afterPosting: scene.on(postingDay).enter });
  },
});

export const paydays = {
  bonusUnderOpenDraft: duringPayroll(0.1, ({ person, date, random, onPayday, label }) => {
    const amount = pesos(1000 * random.between(1, 100));
    person.promised.set(label, amount);
    onPayday('drafted', async ({ colleague, id, record, run, tapat }) => {
      const bonus = bonusOf(id, label, amount, date);
      const { effect } = await colleague.preview(earningApi.create, bonus);
      const shown = effect.people[0]?.payslips.find(({ start }) => start === run.start)?.after;
      tapat.seen.previews.push({ record, run, shown });
      await colleague(earningApi.create, bonus);
      await colleague(payrollApi.computeOne, { id: run.id, employeeId: id });
    });
    return `While HR reads this cutoff’s draft, a colleague previews and adds ${formatPeso(amount)} for ${person.name}.`;
  }),

  held: duringPayroll(0.15, ({ person, random, onPayday, afterPosting }) => {
    const moment = person.paidInCash ? 'posted' : random.pick(['posted', 'downloaded']);
    const released = random.chance(0.8);
    onPayday(moment, holdPay);
    if (released) afterPosting(random.between(1, 9), releasePay, { onTime: true });
    return `HR holds ${person.name}’s pay for this cutoff${moment === 'downloaded' ? ' after downloading the bank file' : ''}${released ? ', and later releases it' : ''}.`;
  }),
};
