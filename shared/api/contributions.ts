import { z } from 'zod';
import { SEES_PAY } from '@/shared/access';
import { calendarDate, oneOf, withId } from '@/shared/contract/fields';
import { route } from '@/shared/contract/route';
import { digits } from './employees';

export const COVERAGES = { table: 'By the table', exempt: 'Exempt', employer_only: 'Employer’s share only' };
/** The last two pay no share of their own, from the dates of PhilHealth's circulars. */
export const PHILHEALTH_COVERAGES = {
  ...COVERAGES,
  solo_parent: 'Solo parent',
  disability: 'Person with a disability',
};
export type Coverage = keyof typeof PHILHEALTH_COVERAGES;

/** The dated term that holds each fund's coverage. */
export const COVERAGE_TERMS = {
  sss: 'sssCoverage',
  philhealth: 'philhealthCoverage',
  pagibig: 'pagibigCoverage',
} as const;

export const EXEMPTION_GROUNDS = {
  foreigner: { fund: 'pagibig', reason: 'A foreigner pays no Pag-IBIG (Circular 421)' },
  aged_65: { fund: 'sss', reason: 'SSS contributions end at 65 (RA 11199)' },
  hired_after_60: { fund: 'sss', reason: 'Hired after 60 with no SSS number, and cover must begin by 60 (RA 11199)' },
} as const;
export type ExemptionGround = keyof typeof EXEMPTION_GROUNDS;

const suggestedExemption = z.object({ ground: oneOf(EXEMPTION_GROUNDS), from: calendarDate });
export type SuggestedExemption = z.output<typeof suggestedExemption>;

export const mp2Account = digits.length(12, 'MP2 account numbers have 12 digits.');

/** Coverage and savings are dated terms, and are set as those are. */
export const contributionApi = {
  get: route({
    method: 'GET',
    path: '/admin/employees/:id/contributions',
    scope: 'admin',
    permission: SEES_PAY,
    about: 'employee',
    summary: 'Read an employee’s MP2 account and suggested exemptions',
    input: withId,
    output: z.object({ mp2Account: z.string().nullable(), suggestions: z.array(suggestedExemption) }),
  }),
};
