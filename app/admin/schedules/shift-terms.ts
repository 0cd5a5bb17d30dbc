import type { ShiftTerms } from '@/shared/api/shifts';
import { formatMinutes } from '@/shared/format';
import { formatShiftHours } from '@/shared/shift-wording';

export const describeHours = (terms: ShiftTerms) =>
  `${formatShiftHours(terms)}${terms.end <= terms.start ? ', next day' : ''}`;

export const describeBreak = ({ breakMin, breakPaid, gapsUnpaid }: ShiftTerms) =>
  [breakMin ? formatMinutes(breakMin) : 'None', breakMin && breakPaid && 'paid', gapsUnpaid && 'clocked']
    .filter(Boolean)
    .join(', ');

export const describeGrace = ({ graceMin }: ShiftTerms) => formatMinutes(graceMin);

export const describeShiftTerms = (terms: ShiftTerms) =>
  `${describeHours(terms)} · Break: ${describeBreak(terms)} · Grace: ${describeGrace(terms)}`;
