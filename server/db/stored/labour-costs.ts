import { z } from 'zod';
import { centavos } from './fields';
import { storedFormat } from './format';
import { employerShares } from './payslips';

export const storedCostPart = storedFormat(
  'an office’s part of a payslip',
  z.strictObject({ lines: z.array(centavos), employer: employerShares, moved: centavos }),
);
