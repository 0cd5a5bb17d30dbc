import type { ReviewMark } from '@/shared/api/punch-review';
import type { RejectReason } from '@/shared/api/punches';
import { resultColumns } from './intake';

type Refusals = Record<'time' | 'place', RejectReason | null>;

/** For a punch that goes to HR whatever its place and face show. */
export const otherChecksSoFar = ({ place }: Refusals, faceExempt: boolean) =>
  place ?? (faceExempt ? ('passed' as const) : ('waiting' as const));

/** How a punch from a phone or a kiosk stands once its time and place are checked, and before its face is. */
export function firstResultColumns(refusals: Refusals, marks: ReviewMark[], faceExempt: boolean) {
  const refusal = refusals.time ?? refusals.place;
  return {
    ...resultColumns(refusal, marks),
    ...(!faceExempt && !refusal && { status: 'pending_sync' as const, inReview: false }),
    // An outage or a flat battery is as likely as a trick, so HR judges it unasked.
    ...(refusals.time && { inReview: true, otherChecks: otherChecksSoFar(refusals, faceExempt) }),
  };
}
