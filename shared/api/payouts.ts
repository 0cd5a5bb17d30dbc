import { z } from 'zod';
import { SEES_POSTED_PAY } from '@/shared/access';
import { BANKS } from '@/shared/banks';
import { calendarDate, centavos, id, oneOf, wholeNumber, withId } from '@/shared/contract/fields';
import { nothing, route } from '@/shared/contract/route';
import { FILE_FORMATS } from '@/shared/report-catalogue';
import { PAY_METHODS } from './employees';
import { employerName } from './employers';
import { RUN_KINDS } from './payslips';

export const BATCH_WAITS_FOR_PAYROLL =
  'This pay is in no batch yet. Once a payroll officer has made it, you can download a copy.';

export const payoutApi = {
  makeBatch: route({
    method: 'POST',
    path: '/admin/pay-periods/:id/batches',
    scope: 'admin',
    permission: 'payroll',
    about: 'run',
    summary: 'Make a bank or cash batch',
    input: withId.extend({
      payMethod: oneOf(PAY_METHODS),
      /** Of the file that will be downloaded. No batch is made if that file can't be. */
      format: oneOf(FILE_FORMATS).optional(),
      date: calendarDate.optional(),
      /** From the preview. A batch that is no longer as it was shown is refused. */
      digest: z.string().max(40).optional(),
    }),
    output: z.object({ batch: z.number() }),
    slow: true,
  }),
  paidOutside: route({
    method: 'PUT',
    path: '/admin/pay-periods/:id/paid-outside',
    scope: 'admin',
    permission: 'payroll',
    about: 'run',
    summary: 'Say whether pay in no file was paid outside Tapat',
    input: withId.extend({
      paidOutside: z.boolean(),
      /** How many were shown as in no file. If that has changed, nothing is marked. */
      people: wholeNumber(0, 1_000_000).optional(),
    }),
    output: nothing,
  }),
  banksInUse: route({
    method: 'GET',
    path: '/admin/banks',
    scope: 'admin',
    permission: SEES_POSTED_PAY,
    summary: 'List the banks and wallets that have people or batches',
    input: z.object({ employerId: id.optional() }),
    output: z.array(
      z.object({
        payMethod: oneOf(BANKS),
        hasTemplate: z.boolean(),
        /** That of its last batch. */
        usualFormat: oneOf(FILE_FORMATS),
      }),
    ),
  }),
  waiting: route({
    method: 'GET',
    path: '/admin/waiting-pay',
    scope: 'admin',
    permission: SEES_POSTED_PAY,
    summary: 'List posted runs with pay that is in no file or on hold',
    input: nothing,
    output: z.array(
      z.object({
        id,
        kind: oneOf(RUN_KINDS),
        year: z.number().nullable(),
        start: calendarDate,
        end: calendarDate,
        payDate: calendarDate,
        payGroupName: z.string(),
        employerName,
        people: z.number(),
        /** How many of those people are on hold. */
        held: z.number(),
        amount: centavos,
      }),
    ),
  }),
};
