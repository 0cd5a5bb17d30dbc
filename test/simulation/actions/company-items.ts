import { importFile } from '@/dev/company/files';
import { termApi } from '@/shared/api/employments';
import { ownAmountApi, quantityApi } from '@/shared/api/pay-items';
import { addDays, datesIn, inForceOn } from '@/shared/calendar';
import { formatDay } from '@/shared/format';
import { formatPeso, pesos } from '@/shared/money';
import { dayOf } from '@/test/simulation/truth/days';
import { PAY_ITEMS, ridesOn } from '@/test/simulation/truth/pay-items';
import { isSettledOn } from '@/test/simulation/truth/people';

export const companyItems = {
  changesJob: {
    perYear: 0.4,
    happen({ person, date, enter }) {
      if (!isSettledOn(person, date) || date <= person.positions.at(-1).from) return;
      const position = ridesOn(person, date) ? 'Clerk' : 'Rider';
      person.positions.push({ from: date, position });
      enter(0, ({ hr, id }) => hr(termApi.set, { id, term: 'position', from: date, value: position }));
      return `${person.name} becomes a ${position.toLowerCase()}.`;
    },
  },

  sells: {
    perYear: 0.6,
    happen({ person, date, random, enter }) {
      if (!isSettledOn(person, date) || person.commissions.has(date)) return;
      const amount = pesos(random.between(100, 30_000));
      person.commissions.set(date, amount);
      const sheetOf = ({ employeeNo }) => `Employee no,Date,Commission\n${employeeNo},${date},${amount / 100}\n`;
      if (random.chance(0.2))
        enter(0, ({ hr, record }) => importFile(hr, 'quantities', sheetOf(record), { answers: { correction: 'add' } }));
      else
        enter(0, ({ hr, id, tapat }) =>
          hr(quantityApi.set, { id: tapat.idOf(PAY_ITEMS.commission), entries: [{ employeeId: id, date, amount }] }),
        );
      return `${person.name} earns a commission of ${formatPeso(amount)}.`;
    },
  },

  packsBoxes: {
    perYear: 0.6,
    happen({ company, person, date, random, enter, on }) {
      const spell = { start: date, end: addDays(date, random.between(5, 25)) };
      const dates = datesIn(spell);
      const fits = (day) => isSettledOn(person, day) && inForceOn(person.rates, day).kind !== 'monthly';
      if (person.pieceSpells.length || spell.end >= company.end || !dates.every(fits)) return;
      const price = pesos(random.between(6, 20));
      const made = dates
        .filter((day) => dayOf(person, day).stays.length)
        .map((day) => ({ date: day, quantity: random.between(40, 160) }));
      if (!made.length) return;
      person.pieceSpells.push(spell);
      for (const each of made) person.pieces.set(each.date, each.quantity * price);

      const setPrice =
        (from, amount) =>
        ({ hr, id, tapat }) =>
          hr(ownAmountApi.set, { id: tapat.idOf(PAY_ITEMS.boxes), employeeId: id, from, amount });
      enter(0, setPrice(date, price));
      on(spell.end).enter(1, ({ hr, id, tapat }) =>
        hr(quantityApi.set, {
          id: tapat.idOf(PAY_ITEMS.boxes),
          entries: made.map((each) => ({ ...each, employeeId: id })),
        }),
      );
      on(spell.end).enter(1, setPrice(addDays(spell.end, 1), null));
      return `${person.name} packs boxes at ${formatPeso(price)} each until ${formatDay(spell.end)}.`;
    },
  },
};
