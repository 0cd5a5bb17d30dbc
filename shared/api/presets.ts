import { z } from 'zod';
import { nothing, route } from '@/shared/contract/route';

const preset = (path: string, summary: string) =>
  route({
    method: 'POST',
    path,
    scope: 'admin',
    permission: 'settings',
    about: 'company',
    summary,
    input: nothing,
    output: z.object({ added: z.number() }),
  });

/** Set-up in one click. Each adds only what is missing. */
export const presetApi = {
  holidays: preset('/admin/holidays/national', 'Add the national holidays'),
  shifts: preset('/admin/shifts/common', 'Add the common shifts'),
};
