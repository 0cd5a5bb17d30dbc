import { z } from 'zod';
import { storedFormat } from './format';

export const storedImportCounts = storedFormat(
  'an import’s counts',
  z.array(z.strictObject({ label: z.string(), count: z.number() })),
);
