import { z } from 'zod';
import type { Finding } from '@/shared/pay-wording/problems';
import { calendarDate, id, phrase } from './fields';
import { storedFormat } from './format';

const problemKind = z.enum([
  'missing_punch',
  'waiting_punch',
  'unpublished_roster',
  'clocked_in',
  'stray_punch',
  'pending_request',
  'unreleased_cash',
  'unapproved_overtime',
  'below_minimum',
  'missing_number',
  'shared_number',
  'deduction_short',
  'heavy_arrears',
  'not_covered',
  'net_moved',
  'maternity',
  'sickness',
  'benefit_cancelled',
  'after_leaving',
  'stopped_loan',
  'no_last_day',
  'final_pay_waits',
  'always_absent',
  'no_opening',
  'off_shift',
  'double_punch',
  'long_gap',
  'not_employed',
  'unplanned_work',
  'exempt_above_minimum',
  'may_be_exempt',
  'piece_count',
  'totals',
]);

const problemInWords = z.strictObject({
  kind: problemKind,
  detail: z.string(),
  date: calendarDate.optional(),
  subjectId: id.optional(),
});

const problem = problemInWords.extend({ detail: phrase<Finding>() });

export const storedProblems = storedFormat('a payslip’s problems', z.array(problemInWords)).followedBy(
  z.array(problem),
  (problems) =>
    problems.map((earlier): z.output<typeof problem> => ({ ...earlier, detail: ['verbatim', earlier.detail] })),
);
