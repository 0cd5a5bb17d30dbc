import { addDays, inForceOn, isWithin } from '@/shared/calendar';
import { pesos, sumOf } from '@/shared/money';

const RIDERS = { positions: ['Rider'] };

/** What the company promises beside pay for time. */
export const PAY_ITEMS = {
  rice: {
    name: 'Rice',
    basis: 'month_end',
    amount: pesos(2000),
    taxKind: 'de_minimis',
    deMinimis: 'rice',
    everyone: true,
  },
  attendance: {
    name: 'Attendance',
    basis: 'month_end',
    amount: pesos(500),
    conditions: ['no_absence'],
    taxKind: 'benefits',
    everyone: true,
  },
  meal: {
    name: 'Meal',
    basis: 'day',
    amount: pesos(120),
    conditions: ['overtime'],
    leastOvertimeMin: 120,
    taxKind: 'de_minimis',
    deMinimis: 'meal',
    everyone: true,
  },
  fares: { name: 'Fares', basis: 'day', amount: pesos(60), taxKind: 'transport', ...RIDERS },
  hazard: {
    name: 'Hazard pay',
    basis: 'hour',
    amount: pesos(12),
    taxKind: 'hazard',
    exemptAtMinimumWage: true,
    ...RIDERS,
  },
  commission: { name: 'Commission', basis: 'amount', taxKind: 'commission', inThirteenthMonth: true, everyone: true },
  boxes: { name: 'Boxes', basis: 'piece', amount: pesos(8), positions: ['Packer'] },
};

export const ridesOn = (person, date) => inForceOn(person.positions, date).position === 'Rider';

export const isOnPieces = (person, date) => person.pieceSpells.some((spell) => isWithin(date, spell));

/** Of the last seven days with pieces, in the 31 before a date. */
export function averagePiecesBefore({ pieces }, date) {
  const last = [...pieces].filter(([day]) => day < date && day >= addDays(date, -31)).slice(-7);
  return sumOf(last, ([, earned]) => earned) / (last.length || 1);
}
