import { z } from 'zod';
import { calendarDate, centavos, payFrequency } from './fields';
import { storedFormat } from './format';

export const wageRegion = z.enum([
  'NCR',
  'CAR',
  'I',
  'II',
  'III',
  'IV-A',
  'IV-B',
  'V',
  'VI',
  'VII',
  'VIII',
  'IX',
  'X',
  'XI',
  'XII',
  'XIII',
  'BARMM',
]);
export const deMinimisKind = z.enum([
  'rice',
  'laundry',
  'dependants_medical',
  'clothing',
  'medical',
  'award',
  'gift',
  'productivity',
  'meal',
]);

const percent = z.number();
const dated = z.strictObject({ from: calendarDate, source: z.string() });
const dayKind = z.enum(['ordinary', 'special', 'double_special', 'regular', 'double_regular']);
const percentByDay = z.record(dayKind, percent);

const premiums = dated.extend({
  worked: percentByDay,
  workedOnRestDay: percentByDay,
  overtime: percent,
  overtimeOnPremiumDay: percent,
  night: percent,
  holidaysFollowShiftDay: z.boolean(),
  belowLawConfirmed: z.boolean().optional(),
});

const sss = dated.extend({
  employeePercent: percent,
  employerPercent: percent,
  lowestCredit: centavos,
  highestCredit: centavos,
  creditStep: centavos,
  regularCreditLimit: centavos,
  compensation: z.strictObject({ low: centavos, high: centavos, highFromCredit: centavos }),
});

const philhealth = dated.extend({ percent, floor: centavos, ceiling: centavos });

const pagibig = dated.extend({
  employeePercent: percent,
  employerPercent: percent,
  lowPay: centavos,
  lowPayPercent: percent,
  ceiling: centavos,
});

const tax = dated.extend({
  brackets: z.record(
    z.enum([...payFrequency.options, 'annual']),
    z.array(z.strictObject({ over: centavos, fixed: centavos, percent })),
  ),
});

const benefits = dated.extend({
  exclusion: centavos,
  ceilings: z.record(deMinimisKind.exclude(['meal']), centavos),
  mealPercent: percent,
  convertedLeaveDays: z.int(),
});

const minimumWage = dated.extend({ region: wageRegion, daily: centavos, lowestDaily: centavos.nullish() });

const otherTables = [sss, philhealth, pagibig, tax, benefits, minimumWage] as const;
const premiumsWithPolicy = premiums.extend({ restDayWorkNeedsApproval: z.boolean(), suspensionPaidAfterMin: z.int() });

export const storedLawTable = storedFormat('a table of the law', z.union([premiums, ...otherTables])).followedBy(
  z.union([premiumsWithPolicy, ...otherTables]),
  (table) => ('worked' in table ? { ...table, restDayWorkNeedsApproval: false, suspensionPaidAfterMin: 360 } : table),
);

const somePercentsByDay = z.record(dayKind, percent.nullable());

export const storedGroupRates = storedFormat(
  'a group’s premium rates',
  z.strictObject({
    worked: somePercentsByDay,
    workedOnRestDay: somePercentsByDay,
    overtime: percent.nullable(),
    overtimeOnPremiumDay: percent.nullable(),
    night: percent.nullable(),
    holidaysFollowShiftDay: z.boolean().nullable(),
    restDayWorkNeedsApproval: z.boolean().nullable(),
    suspensionPaidAfterMin: z.int().nullable(),
  }),
);
