import { z } from 'zod';
import { centavos, id } from './fields';
import { storedFormat } from './format';
import { firstTaxItem, fundShares, taxItem } from './payslips';

const balanceWith = <Items extends z.ZodType>(items: Items) =>
  z.strictObject({
    employeeId: id,
    year: z.int(),
    periods: z.int(),
    basic: centavos,
    thirteenthMonth: centavos,
    items,
    tax: centavos,
    averaged: z.boolean(),
    month: fundShares.extend({ pay: centavos }),
    previousEmployer: z
      .strictObject({
        name: z.string().nullable(),
        tin: z.string().nullable(),
        address: z.string().nullable(),
        months: z.int().nullable(),
        items,
        tax: centavos,
      })
      .nullable(),
  });

const firstItems = z.record(firstTaxItem, centavos);
const allItems = z.record(taxItem, centavos);

const withEveryItem = (items: Partial<z.output<typeof allItems>>) =>
  Object.fromEntries(taxItem.options.map((item) => [item, items[item] ?? 0])) as z.output<typeof allItems>;

export const storedOpeningBalance = storedFormat('an opening balance', balanceWith(firstItems)).followedBy(
  balanceWith(allItems),
  ({ items, previousEmployer, ...balance }) => ({
    ...balance,
    items: withEveryItem(items),
    previousEmployer: previousEmployer && { ...previousEmployer, items: withEveryItem(previousEmployer.items) },
  }),
);
