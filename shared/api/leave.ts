import { z } from 'zod';
import { text } from '@/shared/contract/fields';
import { recordApi, storedRecord } from '@/shared/contract/records';

const leaveTypeFields = z.object({
  name: text(60),
  paid: z.boolean().default(true),
});

export const leaveTypeApi = recordApi({
  path: '/admin/leave-types',
  noun: 'leave type',
  fields: leaveTypeFields,
  row: leaveTypeFields.extend(storedRecord),
});
