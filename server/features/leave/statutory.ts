import type { z } from 'zod';
import { insertAll } from '@/server/db/bulk';
import { leaveTypes } from '@/server/db/schema/leave';
import { type Context, today } from '@/server/services/context';
import { creditTerms, leaveTypeFields } from '@/shared/api/leave';

const PAID_BY_SSS = { grant: 'per_event', paid: false, calendarDays: true } as const;

/** By the law that grants each, as DOLE's Handbook on Workers' Statutory Monetary Benefits gives them. */
const STATUTORY_LEAVE: Record<string, z.input<typeof leaveTypeFields>> = {
  'Labor Code 95': {
    name: 'Service incentive leave',
    grant: 'anniversary',
    days: 5,
    serviceMonths: 12,
    convertible: true,
  },
  // 105 days, 15 more for a solo parent, and 30 more by choice. The SSS benefit and its top-up replace pay for time.
  'RA 11210': { name: 'Maternity leave', kind: 'maternity', days: 150, ...PAID_BY_SSS },
  'RA 11199': { name: 'SSS sickness leave', kind: 'sss_sickness', days: 120, ...PAID_BY_SSS },
  'RA 8187': { name: 'Paternity leave', grant: 'per_event', days: 7 },
  'RA 11861': {
    name: 'Solo parent leave',
    grant: 'yearly',
    days: 7,
    serviceMonths: 6,
    carryOverDays: 0,
    proRata: false,
  },
  'RA 9262': { name: 'VAWC leave', grant: 'per_event', days: 10 },
  'RA 9710': { name: 'Special leave for women', grant: 'per_event', days: 60, serviceMonths: 6, calendarDays: true },
  // No law grants it, but without it an agreed day off can only be an absence.
  unpaid: { name: 'Unpaid leave', paid: false },
};

/** Adds those that the company does not have yet, and gives their names. */
export async function addStatutoryTypes(context: Context) {
  const existing = await context.db.select().from(leaveTypes);
  const missing = Object.entries(STATUTORY_LEAVE).filter(
    ([statute, { name }]) =>
      !existing.some((type) => type.statute === statute || type.name.toLowerCase() === name.toLowerCase()),
  );
  await insertAll(
    context.db,
    leaveTypes,
    missing.map(([statute, fields]) => ({
      ...leaveTypeFields.parse(fields),
      statute,
      dueInCashAfter: fields.convertible ? today(context) : null,
      terms: [{ ...creditTerms.parse(fields), from: today(context) }],
    })),
  );
  return missing.map(([, { name }]) => name);
}
