import { useEffect, useState } from 'react';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { useAccess } from '@/hooks/use-access';
import { useAction } from '@/hooks/use-api';
import { useKeys } from '@/hooks/use-keys';
import { call } from '@/lib/api';
import { type PunchDetail, punchReviewApi } from '@/shared/api/punch-review';
import { ReasonDialog } from './reason-dialog';

const OVERRULINGS = {
  accept: {
    route: punchReviewApi.accept,
    title: 'Accept this punch',
    action: 'Accept punch',
    hint: 'It will count at its own time.',
    done: 'Punch accepted',
  },
  void: {
    route: punchReviewApi.void,
    title: 'Void this punch',
    action: 'Void punch',
    hint: 'It will not count.',
    done: 'Punch voided',
  },
};

/** Longer than the gap in a double press, and shorter than a look at a punch. */
const FIRST_LOOK_MS = 700;

/** In the queue a punch takes the place of the last, so a second press meant for that one must not decide it. */
function useHasJustArrived(inQueue: boolean) {
  const [justArrived, setJustArrived] = useState(inQueue);
  useEffect(() => {
    const timer = setTimeout(() => setJustArrived(false), FIRST_LOOK_MS);
    return () => clearTimeout(timer);
  }, []);
  return justArrived;
}

export interface QueueProps {
  inQueue?: boolean;
  onDecided?: () => void;
}

/** Agreeing with a punch's result takes one press. Overruling it takes a reason. */
export function PunchDecision({
  punch: { id, version, status, inReview },
  inQueue = false,
  onDecided,
}: QueueProps & { punch: PunchDetail }) {
  const [overruling, setOverruling] = useState<keyof typeof OVERRULINGS>();
  const uphold = useAction(() => call(punchReviewApi.uphold, { id, version }), {
    done: `The punch stays ${status}`,
    onDone: onDecided,
  });
  const disabled = useHasJustArrived(inQueue) || uphold.busy;
  const accept = () => (status === 'accepted' ? uphold.run() : setOverruling('accept'));
  const reject = () => (status === 'rejected' ? uphold.run() : setOverruling('void'));
  const mayDecide = useAccess().mayCall(punchReviewApi.accept);
  useKeys(mayDecide && inQueue && inReview && !disabled ? { a: accept, r: reject } : {});
  if (!mayDecide) return null;
  return (
    <Row wrap gap={8}>
      {(inReview || status !== 'accepted') && (
        <Button size="small" icon="checkmark" label="Accept" disabled={disabled} onPress={accept} />
      )}
      {(inReview || status === 'accepted' || status === 'pending_sync') && (
        <Button
          kind="danger"
          size="small"
          icon="close"
          label={inReview ? 'Reject' : 'Void'}
          disabled={disabled}
          onPress={reject}
        />
      )}
      {overruling && (
        <ReasonDialog
          {...OVERRULINGS[overruling]}
          {...{ id, version, onDecided }}
          onClose={() => setOverruling(undefined)}
        />
      )}
    </Row>
  );
}
