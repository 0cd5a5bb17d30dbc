import { z } from 'zod';
import type { PayFact } from '@/shared/pay-change-wording';
import { phrase } from './fields';
import { storedFormat } from './format';

const fact = phrase<PayFact>().nullable();

export const storedPayChange = storedFormat('a change to pay', z.strictObject({ before: fact, after: fact }));
