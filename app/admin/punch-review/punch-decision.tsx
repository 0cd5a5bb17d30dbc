import { useState } from 'react';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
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

/** Agreeing with a punch's result takes one press. Overruling it takes a reason. */
export function PunchDecision({
  punch: { id, status, inReview },
  withKeys,
}: {
  punch: PunchDetail;
  withKeys?: boolean;
}) {
  const [overruling, setOverruling] = useState<keyof typeof OVERRULINGS>();
  const uphold = useAction(() => call(punchReviewApi.uphold, { id }), { done: `The punch stays ${status}` });
  const accept = () => (status === 'accepted' ? uphold.run() : setOverruling('accept'));
  const reject = () => (status === 'rejected' ? uphold.run() : setOverruling('void'));
  useKeys(withKeys && inReview && !uphold.busy ? { a: accept, r: reject } : {});
  return (
    <Row wrap gap={8}>
      {(inReview || status !== 'accepted') && (
        <Button size="small" icon="checkmark" label="Accept" disabled={uphold.busy} onPress={accept} />
      )}
      {(inReview || status === 'accepted' || status === 'pending_sync') && (
        <Button
          kind="danger"
          size="small"
          icon="close"
          label={inReview ? 'Reject' : 'Void'}
          disabled={uphold.busy}
          onPress={reject}
        />
      )}
      {overruling && <ReasonDialog {...OVERRULINGS[overruling]} id={id} onClose={() => setOverruling(undefined)} />}
    </Row>
  );
}
