import { z } from 'zod';
import { calendarDate } from './fields';
import { storedFormat } from './format';

export const storedRequestDays = storedFormat(
  'a request’s days',
  z.array(z.strictObject({ date: calendarDate, from: z.int().nullable(), to: z.int().nullable() })),
);
