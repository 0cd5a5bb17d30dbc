import { z } from 'zod';

const anyOf = (...keys) => Object.fromEntries(keys.map((key) => [key, z.unknown().optional()]));
const only = (...keys) => z.strictObject(anyOf(...keys)).optional();

const payCase = z.strictObject({
  ...anyOf('from', 'frequency', 'region', 'holidays'),
  name: z.string(),
  employee: only('dailyRate', 'hourlyRate', 'monthlyRate', 'restDays', 'hired', 'separated', 'minimumWageEarner'),
  shift: only(
    'start',
    'end',
    'breakMin',
    'breakStart',
    'graceMin',
    'otThresholdMin',
    'latestStart',
    'gapsUnpaid',
    'breakPaid',
    'compressedWeek',
  ),
  earnings: z
    .array(
      z.strictObject({
        ...anyOf('kind', 'amount', 'recurring', 'startDate', 'endDate'),
        per: z.literal('day').optional(),
      }),
    )
    .optional(),
  loans: z.array(only('principal', 'startDate', 'endDate')).optional(),
  opening: only('periods', 'basic', 'taxable', 'tax', 'thirteenthMonth'),
  steps: z.array(z.unknown()),
  expect: z.looseObject({}),
});

/** A key that nothing reads would let a case pass without testing what its writer meant. */
export const misspellingsIn = (written) =>
  payCase
    .safeParse(written)
    .error?.issues.flatMap(({ path, keys, message }) =>
      keys
        ? keys.map((key) => `There is no key called "${[...path, key].join('.')}".`)
        : `${path.join('.')}: ${message}`,
    );
