import { z } from 'zod';
import { ANY_STAFF } from '@/shared/access';
import { id, text } from '@/shared/contract/fields';
import { recordApi } from '@/shared/contract/records';
import { nothing, route } from '@/shared/contract/route';
import { companyFields } from './company';

/** Company settings, less those that hold for the whole install. */
const details = companyFields.omit({ selfieRetentionDays: true });

export const employer = details.extend({ id, archived: z.boolean() });
export type Employer = z.output<typeof employer>;

const path = '/admin/employers';

export const employerApi = {
  ...recordApi({
    path,
    noun: 'employer',
    permission: 'settings',
    about: 'company',
    fields: details.omit({ version: true }).extend({ name: text(100) }),
    row: employer,
  }),
  list: route({
    method: 'GET',
    path,
    scope: 'admin',
    permission: ANY_STAFF,
    about: 'company',
    summary: 'List every employer, in the order in which they were added',
    input: nothing,
    output: z.array(employer.pick({ id: true, name: true, archived: true })),
  }),
};

/** Says whose a thing is. It is null where there is only one employer. */
export const employerName = z.string().nullable();
