import type { Feature } from '@/server/http/handler';
import { computeDraftJob } from './draft';
import { paySoFarHandler } from './pay-so-far';
import { payslipHandlers } from './payslips';
import { periodHandlers } from './periods';
import { ownRequestPreviewHandler } from './request-pay';
import { reviewHandlers } from './review';

export const payroll: Feature = {
  handlers: [...periodHandlers, ...reviewHandlers, ...payslipHandlers, paySoFarHandler, ownRequestPreviewHandler],
  jobs: [computeDraftJob],
};
