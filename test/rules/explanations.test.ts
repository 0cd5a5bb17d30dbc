import { expect, test } from 'vitest';
import { recoverStep } from '@/shared/pay-wording/earlier-steps';
import { wordLines } from '@/shared/pay-wording/lines';
import { wordStep } from '@/shared/pay-wording/steps';

const TEN_DAYS = Array(10).fill('2026-06-01');
const worded = (code, amount, workings) => wordLines([{ code, amount, workings, dates: TEN_DAYS }])[0];

// prettier-ignore
test.each([
  ['You worked 10 days at ₱800 a day.', 'basic', 8000_00, [['worked', 4800, 800_00, 480, 8000_00]]],
  ['Your hours of work add up to 9 days and 7 h 48 min at ₱800 a day.', 'basic', 7980_00, [['worked', 4788, 800_00, 480, 7980_00]]],
  ['Your hours of work add up to 15 days at ₱800 a day.', 'basic', 12_000_00, [['worked', 7200, 800_00, 480, 12_000_00]]],
  ['You worked 4 h at ₱90.50 an hour.', 'basic', 362_00, [['worked', 240, 90_50, 60, 362_00]]],
  ['You worked overtime: 2 h at ₱125 an hour.', 'overtime', 250_00, [['premium', 'overtime', [['ordinary', false]], 125, 120, 800_00, 480, 250_00]]],
  ['Too much was taken earlier this month, so this comes back to you.', 'sss', -25_00, [['taken_earlier', 250_00, -275_00]]],
  ['No income tax, because this pay is within what is tax-free.', 'tax', 0, [['taxable', 7000_00], ['below_brackets', 10_417_00]]],
  ['Income tax, sent to the BIR for you.', 'tax', 500_00, [['rests_on_hidden_pay', 500_00]]],
  ['A payment on what you borrowed from the company. This is all that was left to pay.', 'loan', 200_00, [['instalment', 500_00], ['beyond_balance', 500_00, -300_00]]],
  ['Earlier pay was corrected, and what was paid too much is taken back. This pay is too small for all of it, so ₱800 waits for a later payslip.', 'adjustment', 0, [['overpayment_deferred', -800_00, 800_00]]],
])('%s', (explanation, code, amount, workings) => {
  expect(worded(code, amount, workings).explanation).toBe(explanation);
});

// Each line's steps are as release 1.1.0 stored them.
test.each([
  [
    'basic',
    'Your salary of ₱26,100 a month, for 5 of this cutoff’s 11 days. Unpaid time takes ₱1,230 off it.',
    'Salary for 5 of 11 days: ₱26,100.00 × 12 ÷ 24 × 5 ÷ 11 = ₱5,931.82',
    'Less absence (₱1,200.00 a day of 8 h): 8 h × ₱150.00 = ₱1,200.00',
    'Less lateness and undertime (₱1,200.00 a day of 8 h): 12 min × ₱150.00 = ₱30.00',
    'In all: ₱5,931.82 − ₱1,200.00 − ₱30.00 = ₱4,701.82',
  ],
  [
    'premium',
    'Extra for working on a holiday, on top of basic pay: 7 h 30 min at ₱100 an hour.',
    'Premium pay, regular holiday (₱800.00 a day of 8 h): 7 h 30 min × ₱100.00 = ₱750.00',
  ],
  [
    'night',
    'Extra for working at night: 2 h at ₱19.50 an hour.',
    'Night differential, double special day on a rest day: 2 h × ₱100.00 × 0.195 = ₱39.00',
  ],
  [
    'sss',
    'Sent to SSS, for your pension and benefits. This is one cutoff’s part of ₱250 a month.',
    'The month’s pay, projected: ₱2,380.00 × 2 ÷ 1 = ₱4,760.00',
    'Salary credit for the bracket under ₱5,250.00: ₱5,000.00 × 5% = ₱250.00',
    'Due by cutoff 1 of 2: ₱250.00 × 1 ÷ 2 = ₱125.00',
  ],
  [
    'tax',
    'Income tax on your average pay this year, sent to the BIR for you.',
    'Cumulative average of this year’s taxable pay: (₱10,000.00 + ₱12,834.00) ÷ 2 = ₱11,417.00',
    'Bracket from ₱10,417.00: ₱0.00 + 15% × (₱11,417.00 − ₱10,417.00) = ₱150.00',
    'For 2 periods: ₱150.00 × 2 = ₱300.00',
    'Less tax already withheld: ₱300.00 − ₱100.00 = ₱200.00',
  ],
  [
    'thirteenth_month',
    'The ₱240,000 of basic pay that you earned in 2026, divided by 12. You already got ₱5,000 of it.',
    'A twelfth of basic pay in 2026: ₱240,000.00 ÷ 12 = ₱20,000.00',
    'Less what was already paid: ₱20,000.00 − ₱5,000.00 = ₱15,000.00',
  ],
  [
    'adjustment',
    'Earlier pay was corrected, and you are owed this much more.',
    'Basic pay as it now stands, less what was paid: ₱1,600.00 − ₱800.00 = ₱800.00',
  ],
])(
  'a line of %s that was posted in words is explained too, and keeps its arithmetic',
  (code, explanation, ...stored) => {
    const steps = stored.map((text) => ['verbatim', ...text.split(': ')]);
    const line = worded(code, 1, steps);
    expect(line).toMatchObject({ explanation, workings: stored });
    expect(steps.map((step) => recoverStep(step)[0])).not.toContain('verbatim');
    expect(line.steps).toMatchObject(steps.map((step) => wordStep(recoverStep(step))));
  },
);
