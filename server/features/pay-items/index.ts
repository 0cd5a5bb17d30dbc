import type { Feature } from '@/server/http/handler';
import { deductionHandlers } from './deductions';
import { earningHandlers } from './earnings';

export const payItems: Feature = { handlers: [...earningHandlers, ...deductionHandlers] };
