import { employerCostsOf, sharesOf } from '@/server/rules/pay/contributions';
import type { EmployerShares, WorkAtOffice } from '@/server/rules/pay/types';
import type { CostFigures } from '@/shared/api/labour-costs';
import { addsToNetPay, EARNING_SECTIONS, LINE_SECTIONS, type LineCode, type PayslipLine } from '@/shared/api/payslips';
import { type Centavos, sumOf, totalOf } from '@/shared/money';
import { type ByOffice, type OfficeId, splitBy } from './by-office';

/** What one office bears of a payslip that several share. */
export interface CostPart {
  /** Of each of the payslip's lines, in their order. What is withheld is no cost, and has zero. */
  lines: Centavos[];
  employer: EmployerShares;
  /** Pay of posted periods that came to it from other offices, or below zero left it for them. */
  moved: Centavos;
}

export interface OfficeCost extends CostFigures {
  officeId: OfficeId;
  part: CostPart | null;
}

/** It is in gross pay, but the money is someone else's. */
const PASSED_ON: LineCode[] = ['service_charge', 'maternity_benefit', 'sickness_benefit'];

interface Placing {
  /** The parts of the lines that have offices of their own. */
  placed: Map<PayslipLine, ByOffice>;
  /** What the other lines and the employer's shares follow. */
  usual: ByOffice;
  /** An office can have several entries, which are added up. */
  work: WorkAtOffice[];
  moved: ByOffice;
}

const partOfShares = (employer: EmployerShares, partOf: (amount: Centavos) => Centavos): EmployerShares => ({
  ...sharesOf((fund) => partOf(employer[fund])),
  compensation: partOf(employer.compensation),
  advanced: sharesOf((fund) => partOf(employer.advanced[fund])),
  prepaid: sharesOf((fund) => partOf(employer.prepaid[fund])),
  provident: { employee: partOf(employer.provident.employee), employer: partOf(employer.provident.employer) },
});

const bearsSomething = ({ officeId, part, ...figures }: OfficeCost) =>
  Object.values(figures).some(Boolean) ||
  part!.lines.some(Boolean) ||
  employerCostsOf(part!.employer).some(({ amount }) => amount);

/** A payslip's cost at each office, largest first. There is always one, and together they are its employer cost. */
export function officeCostsOf(
  { lines, employer }: { lines: PayslipLine[]; employer: EmployerShares },
  { placed, usual, work, moved }: Placing,
): OfficeCost[] {
  const officeIds = new Set([...usual.keys(), ...work.map(({ officeId }) => officeId)]);
  for (const parts of placed.values()) for (const officeId of parts.keys()) officeIds.add(officeId);

  const costs = [...officeIds].map((officeId): OfficeCost => {
    const usualPartOf = (amount: Centavos) =>
      officeIds.size === 1 ? amount : (splitBy(usual, amount).get(officeId) ?? 0);
    const partOf = (line: PayslipLine) =>
      placed.has(line) ? (placed.get(line)!.get(officeId) ?? 0) : usualPartOf(line.amount);
    const part: CostPart = {
      lines: lines.map((line) => (addsToNetPay(line.code) ? partOf(line) : 0)),
      employer: partOfShares(employer, usualPartOf),
      moved: moved.get(officeId) ?? 0,
    };
    const paidAs = (counts: (code: LineCode) => boolean) =>
      lines.reduce((sum, { code }, index) => (counts(code) ? sum + part.lines[index]! : sum), 0);
    const employerShares = totalOf(employerCostsOf(part.employer));
    const own = work.filter((each) => each.officeId === officeId);
    return {
      officeId,
      part,
      cost: paidAs((code) => EARNING_SECTIONS.includes(LINE_SECTIONS[code])) + part.moved + employerShares,
      employerShares,
      passedOn: paidAs((code) => PASSED_ON.includes(code)),
      overtimePay: sumOf(own, ({ overtimePay }) => overtimePay),
      absencePay: sumOf(own, ({ absencePay }) => absencePay),
      workedMin: sumOf(own, ({ workedMin }) => workedMin),
      overtimeMin: sumOf(own, ({ overtimeMin }) => overtimeMin),
      absenceMin: sumOf(own, ({ absenceMin }) => absenceMin),
    };
  });
  const borne = costs.length > 1 ? costs.filter(bearsSomething) : costs;
  return borne.length > 1 ? borne.sort((a, b) => b.cost - a.cost) : [{ ...(borne[0] ?? costs[0]!), part: null }];
}
