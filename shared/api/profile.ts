import { z } from 'zod';
import { calendarDate, email, id, oneOf, phone, text } from '@/shared/contract/fields';
import { nothing, route } from '@/shared/contract/route';
import { LANGUAGES } from '@/shared/languages';
import { FREQUENCIES } from '@/shared/pay-calendar';
import { oneTimeCode } from './auth';
import { EMPLOYMENT_STATUSES, ROLES } from './employees';
import { employerName } from './employers';

const detail = z.string().nullable();

const profile = z.object({
  id,
  name: z.string(),
  firstName: z.string(),
  employeeNo: z.string(),
  email: detail,
  phone: detail,
  address: detail,
  birthDate: detail,
  department: detail,
  position: detail,
  employmentStatus: oneOf(EMPLOYMENT_STATUSES),
  employerName,
  /** Of the employment that they are in, or else the next or the last. */
  hiredOn: calendarDate,
  separatedOn: detail,
  payFrequency: oneOf(FREQUENCIES).nullable(),
  taxStatus: detail,
  chartingType: detail,
  sss: detail,
  tin: detail,
  philhealth: detail,
  hdmf: detail,
  role: oneOf(ROLES),
  /** They hold a role, and can use it. `role` is `admin` only for an owner. */
  opensAdminArea: z.boolean(),
  /** They hold a role, but a colleague entered their address, and an owner has yet to confirm it. */
  awaitsOwner: z.boolean(),
  /** This sign-in awaits confirmation. The worker reads `reference` out to whoever confirms it. */
  unconfirmed: z.object({ reference: z.string(), hidesNumbers: z.boolean() }).nullable(),
  isApprover: z.boolean(),
  faceEnrolled: z.boolean(),
  deviceLimit: z.number(),
  hasLeft: z.boolean(),
  /** Of their mail. Null until they or their phone choose one. */
  language: oneOf(LANGUAGES).nullable(),
});

export const profileApi = {
  get: route({
    method: 'GET',
    path: '/profile',
    scope: 'mobile',
    summary: 'Read own profile',
    input: nothing,
    output: profile,
    openToLeavers: true,
  }),
  update: route({
    method: 'PATCH',
    path: '/profile',
    scope: 'mobile',
    summary: 'Change own contact details. A new e-mail address gets a code, and waits for it',
    input: z.object({ phone: phone.nullish(), address: text(250).nullish(), email: email.nullish() }),
    output: z.object({ emailToConfirm: z.string().nullable() }),
  }),
  setLanguage: route({
    method: 'PUT',
    path: '/profile/language',
    scope: 'mobile',
    summary: 'Choose the language of own mail, and of kiosks',
    input: z.object({ language: oneOf(LANGUAGES) }),
    output: nothing,
    openToLeavers: true,
  }),
  confirmEmail: route({
    method: 'POST',
    path: '/profile/email',
    scope: 'mobile',
    confirmedOnly: true,
    summary: 'Confirm a new e-mail address',
    input: z.object({ code: oneTimeCode }),
    output: nothing,
  }),
};
