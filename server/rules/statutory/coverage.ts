import { type TermEntry, termOn } from '@/server/rules/employee-terms';
import { type Coverage, COVERAGE_TERMS } from '@/shared/api/contributions';
import type { CalendarDate } from '@/shared/calendar';
import type { Step } from '@/shared/pay-wording/steps';
import type { MonthlyShares, sssFor } from './amounts';

/** Who pays no PhilHealth share of their own, and since when. The employer still remits its half. */
const WAIVERS: Partial<Record<Coverage, { from: CalendarDate; source: string }>> = {
  solo_parent: { from: '2026-09-26', source: 'PhilHealth Circular 2026-0015' },
  disability: { from: '2026-10-09', source: 'PhilHealth Circular 2026-0017' },
};

export function coverageOn(terms: TermEntry[], fund: keyof typeof COVERAGE_TERMS, date: CalendarDate): Coverage {
  const coverage = termOn(terms, COVERAGE_TERMS[fund], date);
  const waiver = WAIVERS[coverage];
  return waiver && date < waiver.from ? 'table' : coverage;
}

/** What is left of a table's amounts under someone's coverage. */
export function sharesUnder(coverage: Coverage, shares: MonthlyShares): MonthlyShares {
  if (coverage === 'table') return shares;
  if (coverage === 'exempt') return { base: 0, employee: 0, employer: 0, workings: [['exempt_from_fund', 0]] };
  const waiver = WAIVERS[coverage];
  const step: Step = waiver ? ['share_waived', waiver.source] : ['employer_share_only', 0];
  return { ...shares, employee: 0, workings: [step] };
}

export function sssSharesUnder(coverage: Coverage, shares: ReturnType<typeof sssFor>) {
  if (coverage === 'table') return shares;
  const employerPays = coverage !== 'exempt';
  return {
    ...sharesUnder(coverage, shares),
    provident: { employee: 0, employer: employerPays ? shares.provident.employer : 0 },
    compensation: employerPays ? shares.compensation : 0,
  };
}
