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

/** `before` is null for someone who had no payslip. */
export const storedReplacedPayslips = storedFormat(
  'a replaced draft’s payslips',
  z.array(
    z.strictObject({
      employeeId: id,
      employmentId: id,
      before: z.strictObject({ net: centavos, amountsDigest: z.string() }).nullable(),
    }),
  ),
);

export const storedCitations = storedFormat('a run’s citations', z.partialRecord(lineCode, z.string()));

export const storedRunCosts = storedFormat(
  'a run’s costs',
  z.strictObject({ gross: centavos, reimbursed: centavos.optional(), net: centavos, employerCost: centavos }),
);
