import type { PayItemTerms } from '@/shared/api/pay-items';
import { formatDate } from '@/shared/format';
import { wordConditions, wordItemAmount, wordItemTax } from '@/shared/pay-item-wording';

/** `₱500.00 a month, pro rata, with no absence` */
export const whatItPays = (terms: PayItemTerms) => [wordItemAmount(terms), ...wordConditions(terms)].join(', ');

export const describeTerms = (terms: PayItemTerms) =>
  [whatItPays(terms), wordItemTax(terms), terms.endDate && `until ${formatDate(terms.endDate)}`]
    .filter(Boolean)
    .join(' · ');

/** The server names nobody where the item also reaches pay groups that the user can't see. */
export const whoGetsIt = ({ givenTo }: { givenTo: string[] }) => givenTo.join(', ') || 'Some of your people';
