import { z } from 'zod';
import { centavos, id, weekday } from './fields';
import { storedFormat } from './format';
import { lineCode } from './payslip-lines';

export const storedCutoffRules = storedFormat(
  'cutoff rules',
  z.strictObject({ weekEndsOn: weekday, firstCutoffDay: z.int(), lastCutoffDay: z.int(), payLagDays: z.int() }),
);

export const storedRunFailures = storedFormat(
  'a run’s failures',
  z.array(z.strictObject({ employeeId: id, message: z.string() })),
);

export const storedCitations = storedFormat('a run’s citations', z.partialRecord(lineCode, z.string()));

export const storedRunCosts = storedFormat(
  'a run’s costs',
  z.strictObject({ gross: centavos, reimbursed: centavos.optional(), net: centavos, employerCost: centavos }),
);
