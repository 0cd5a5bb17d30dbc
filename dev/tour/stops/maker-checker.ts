import { altering } from '@/dev/tour/replies';
import { pressing, scrollingTo, type Stop } from '@/dev/tour/stop';
import { payoutCheckApi, runApprovalApi } from '@/shared/api/maker-checker';
import { draftRun, firstRun } from './payroll';

const SOME_ID = '00000000-0000-7000-8000-00000000000a';
const BY_HELEN = { by: 'Helen Ramos', at: '2026-06-16T09:30:00+08:00' };

const submitted = altering(runApprovalApi.get, (approval) => ({
  ...approval,
  required: true,
  state: 'submitted' as const,
  submissionId: SOME_ID,
  whyNotYou: null,
  history: [{ ...BY_HELEN, kind: 'submitted' as const, remark: 'It has the fares for the stock count.' }],
}));

const accountChanged = altering(payoutCheckApi.list, () => ({
  total: 1,
  confirmable: { payslips: 1, digest: SOME_ID },
  rows: [
    {
      payslipId: SOME_ID,
      employeeName: 'Jun Abad',
      amount: 8120_50,
      account: { payMethod: 'bdo' as const, bankAccount: '000000000009' },
      checkedAccount: { payMethod: 'cash' as const, bankAccount: null },
      accountChanged: BY_HELEN,
      markedUnpaid: null,
      sharedWith: [],
      paid: false,
      digest: SOME_ID,
    },
  ],
}));

export const stops: Stop[] = [
  { name: 'hr-maker-checker', as: 'hr', path: '/hr/access', act: scrollingTo('Maker and checker') },
  { name: 'checker-run', as: 'payroll_approver', path: draftRun, given: [submitted] },
  { name: 'checker-send-back', as: 'payroll_approver', path: draftRun, given: [submitted], act: pressing('Send back') },
  {
    name: 'checker-changes',
    as: 'payroll_approver',
    path: async (demo) => `${await firstRun(demo)}/changes/deduction`,
  },
  { name: 'checker-payouts', as: 'payroll_approver', path: firstRun, given: [accountChanged] },
];
