import type { Feature } from '@/server/http/handler';
import { rateHandlers } from './rates';
import { employeeHandlers } from './records';

export const employeesFeature: Feature = { handlers: [...employeeHandlers, ...rateHandlers] };
