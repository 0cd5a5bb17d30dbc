import { z } from 'zod';
import type { GroupRule } from '@/shared/pay-wording/group-rules';
import type { Label } from '@/shared/pay-wording/labels';
import type { Step } from '@/shared/pay-wording/steps';
import { calendarDate, centavos, id, phrase } from './fields';
import { storedFormat } from './format';

export const lineCode = z.enum([
  'basic',
  'holiday',
  'premium',
  'overtime',
  'night',
  'allowance_nontaxable',
  'item_allowance',
  'item_pay',
  'other_comp',
  'bonus',
  'service_charge',
  'adjustment',
  'thirteenth_month',
  'leave_conversion',
  'separation_pay',
  'retirement_pay',
  'ex_gratia',
  'maternity_benefit',
  'maternity_top_up',
  'sickness_benefit',
  'reimbursement',
  'sss',
  'philhealth',
  'pagibig',
  'tax',
  'loan',
  'sss_loan',
  'pagibig_loan',
  'standing',
  'union_dues',
  'pagibig_extra',
  'mp2',
]);

const lineInWords = z.strictObject({
  code: lineCode,
  label: z.string(),
  amount: centavos,
  workings: z.array(z.string()),
  dates: z.array(calendarDate).optional(),
  sourceId: id.optional(),
});

const unpaidTime = z.strictObject({
  kind: z.enum([
    'lateness',
    'undertime',
    'long_break',
    'absence',
    'missing_punch',
    'clocked_in',
    'unpaid_leave',
    'maternity_leave',
    'suspension',
  ]),
  minutes: z.number(),
  amount: centavos,
});

const line = lineInWords.extend({
  label: phrase<Label>().optional(),
  workings: z.array(phrase<Step>()),
  unpaidTime: z.array(unpaidTime).optional(),
  groupRules: z.array(phrase<GroupRule>()).optional(),
});

/** Every step in words was written `Heading: arithmetic`. */
function verbatimStep(text: string): Step {
  const colon = text.lastIndexOf(': ');
  return ['verbatim', text.slice(0, colon), text.slice(colon + 2)];
}

export const storedLines = storedFormat('a payslip’s lines', z.array(lineInWords)).followedBy(z.array(line), (lines) =>
  lines.map((earlier): z.output<typeof line> => ({
    ...earlier,
    label: ['verbatim', earlier.label],
    workings: earlier.workings.map(verbatimStep),
  })),
);
