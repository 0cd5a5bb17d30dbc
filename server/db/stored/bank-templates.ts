import { z } from 'zod';
import { storedFormat } from './format';
import { columnContent } from './settings';

const text = z.string().nullable();

export const storedTemplateMatches = storedFormat(
  'a bank template’s matches',
  z.strictObject({
    sheet: z.int(),
    firstRow: z.int(),
    footerRow: z.int().nullable(),
    columns: z.array(z.strictObject({ holds: columnContent.nullable(), text })),
    cells: z.array(
      z.strictObject({ at: z.string(), holds: z.enum(['total', 'count', 'creditDate', 'batch', 'fixed']), text }),
    ),
    dateStyle: z.enum(['MM/DD/YYYY', 'DD/MM/YYYY', 'YYYY-MM-DD', 'MMDDYYYY', 'YYYYMMDD', 'Month D, YYYY']),
  }),
);
