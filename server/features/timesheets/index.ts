import type { Feature } from '@/server/http/handler';
import { dayHandlers } from './days';
import { totalsHandlers } from './totals';

export const timesheets: Feature = { handlers: [...dayHandlers, ...totalsHandlers] };
