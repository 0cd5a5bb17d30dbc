import { z } from 'zod';
import { storedFormat } from './format';

export const storedImportCounts = storedFormat(
  'an import’s counts',
  z.array(z.strictObject({ label: z.string(), count: z.number() })),
);

export const storedRowMends = storedFormat(
  'an upload’s corrections',
  z.array(z.strictObject({ rowKey: z.string(), leftOut: z.boolean(), cells: z.record(z.string(), z.string()) })),
);
