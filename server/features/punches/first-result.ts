import type { ReviewMark } from '@/shared/api/punch-review';
import type { RejectReason } from '@/shared/api/punches';
import { resultColumns } from './intake';

type Refusals = Record<'time' | 'place', RejectReason | null>;

/** How a punch from a phone or a kiosk stands once its time and place are checked, and before its face is. */
export function firstResultColumns({ time, place }: Refusals, marks: ReviewMark[], faceExempt: boolean) {
  const refusal = time ?? place;
  const faceSoFar = faceExempt ? ('passed' as const) : ('waiting' as const);
  return {
    ...resultColumns(refusal, marks),
    ...(!faceExempt && !refusal && { status: 'pending_sync' as const, inReview: false }),
    // An outage or a flat battery is as likely as a trick, so HR judges it unasked.
    ...(time && { inReview: true, otherChecks: place ?? faceSoFar }),
  };
}
