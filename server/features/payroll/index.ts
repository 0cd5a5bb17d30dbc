import type { Feature } from '@/server/http/handler';
import { computeDraftJob } from './draft';
import { payslipHandlers } from './payslips';
import { periodHandlers } from './periods';

export const payroll: Feature = { handlers: [...periodHandlers, ...payslipHandlers], jobs: [computeDraftJob] };
