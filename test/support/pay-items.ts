import { ownAmountApi, payItemApi, quantityApi } from '@/shared/api/pay-items';
import { wordLines } from '@/shared/pay-wording/lines';
import { setUpEmployments } from './employments';

export const RICE = { name: 'Rice', basis: 'month', amount: 2000_00, taxKind: 'de_minimis', deMinimis: 'rice' };
export const MEAL = { name: 'Meal', basis: 'day', amount: 50_00, taxKind: 'allowance' };
export const COMMISSION = { name: 'Commission', basis: 'amount', taxKind: 'commission', inThirteenthMonth: true };
export const COLA = { name: 'COLA', basis: 'paid_day', amount: 10_00, taxKind: 'cola', exemptAtMinimumWage: true };
export const SHIRTS = { name: 'Shirts', basis: 'piece', amount: 8_00 };

/** A payslip's lines of some codes, as amounts by their labels. */
export const linesOn = ({ lines }, ...codes) =>
  Object.fromEntries(
    wordLines(lines).flatMap(({ code, label, amount }) => (codes.includes(code) ? [[label, amount]] : [])),
  );
export const itemsOn = (payslip) => linesOn(payslip, 'item_allowance', 'item_pay');

export async function setUpItems(server, group = {}, now = undefined) {
  const company = await setUpEmployments(server, group, now);
  const { hr, payGroup } = company;

  /** From the first period, and for everyone unless `audience` says who. */
  async function give(terms, audience: object = { everyone: true }, by = hr) {
    const { id } = await by(payItemApi.create, { startDate: payGroup.firstPeriodStart, ...terms, ...audience });
    const read = (reader = by) => reader(payItemApi.get, { id });
    return {
      id,
      read,
      change: async (changes, editor = by) => editor(payItemApi.update, { ...(await read()), ...changes }),
      setOwn: (person, from, amount) => by(ownAmountApi.set, { id, employeeId: person.id, from, amount }),
      /** `enter(ana, { '2026-06-01': 80 })` */
      enter: (person, figures) =>
        by(quantityApi.set, {
          id,
          entries: Object.entries(figures).map(([date, figure]) => ({
            employeeId: person.id,
            date,
            [terms.basis === 'amount' ? 'amount' : 'quantity']: figure,
          })),
        }),
    };
  }
  return { ...company, give };
}
