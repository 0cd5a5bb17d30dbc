import type { Feature } from '@/server/http/handler';
import { checkerHandlers } from './checker';
import { clearanceHandler } from './clearance';
import { computeAheadJob, computeDraftJob } from './draft';
import { leavingPayHandler } from './leaving-pay';
import { paySoFarHandler } from './pay-so-far';
import { payslipHandlers } from './payslips';
import { periodHandlers } from './periods';
import { ownRequestPreviewHandler } from './request-pay';
import { reviewHandlers } from './review';

export const payroll: Feature = {
  handlers: [
    ...periodHandlers,
    ...reviewHandlers,
    ...checkerHandlers,
    ...payslipHandlers,
    leavingPayHandler,
    clearanceHandler,
    paySoFarHandler,
    ownRequestPreviewHandler,
  ],
  jobs: [computeAheadJob, computeDraftJob],
};
