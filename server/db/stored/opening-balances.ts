import { z } from 'zod';
import { centavos, id } from './fields';
import { storedFormat } from './format';
import { fundShares, openingItem } from './payslips';

const items = z.record(openingItem, centavos);

const previousEmployer = z.strictObject({
  name: z.string().nullable(),
  tin: z.string().nullable(),
  address: z.string().nullable(),
  months: z.int().nullable(),
  items,
  tax: centavos,
});

export const storedOpeningBalance = storedFormat(
  'an opening balance',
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
    previousEmployer: previousEmployer.nullable(),
  }),
);
