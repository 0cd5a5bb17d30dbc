import { z } from 'zod';
import { optional, phone, text, wholeNumber } from '@/shared/contract/fields';
import { nothing, route } from '@/shared/contract/route';
import { governmentNumber } from './employees';

export const companyFields = z.object({
  /** 0 until the settings are first saved. */
  version: wholeNumber(0, 2_000_000_000).default(0),
  name: optional(text(100)),
  address: optional(text(250)),
  zipCode: optional(
    z
      .string()
      .trim()
      .regex(/^\d{4}$/, 'A ZIP code has 4 digits.'),
  ),
  phone: optional(phone),
  tin: governmentNumber('tin'),
  sss: governmentNumber('sss'),
  philhealth: governmentNumber('philhealth'),
  hdmf: governmentNumber('hdmf'),
  rdoCode: optional(text(4)),
  /** How long a punch keeps its selfie and location. */
  selfieRetentionDays: wholeNumber(7, 3650).default(90),
});
export type Company = z.output<typeof companyFields>;

export const companyApi = {
  get: route({
    method: 'GET',
    path: '/admin/company',
    scope: 'admin',
    permission: 'settings',
    about: 'company',
    summary: 'Read company settings',
    input: nothing,
    output: companyFields,
  }),
  update: route({
    method: 'PUT',
    path: '/admin/company',
    scope: 'admin',
    permission: 'settings',
    about: 'company',
    summary: 'Change company settings',
    input: companyFields,
    output: companyFields,
  }),
};
