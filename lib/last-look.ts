import { hasCode } from '@/shared/contract/api-error';
import type { Progress } from '@/shared/contract/follow-job';
import { ASK, CONFIRM_HEADER, type LastLook, type Send, untilMeasured } from '@/shared/contract/preview';
import { confirm, Declined, useOpenQuestion } from './confirm';

const showsProgress = () => Boolean(useOpenQuestion.getState().question?.progress);

/** Gives the function that shows how far a large write is measured, and that throws once Stop was pressed. */
function progressDialog() {
  let isOpened = false;
  return (progress: Progress) => {
    if (isOpened && !showsProgress()) throw new Declined();
    const question = { title: 'Working out what this changes', progress, declining: 'Stop' };
    if (isOpened) useOpenQuestion.setState({ question });
    else void confirm(question);
    isOpened = true;
  };
}

/** Sends a write that is saved at once unless it would surprise. Then its effect is shown, and only that is saved. */
export async function withLastLook<Reply>(send: Send<Reply>, agreed = ASK): Promise<Reply> {
  try {
    return await untilMeasured((headers) => send({ ...headers, [CONFIRM_HEADER]: agreed }), progressDialog());
  } catch (error) {
    if (!hasCode(error, 'needs_confirming')) throw error;
    const look = error.extra.details as LastLook;
    if (!(await confirm({ title: 'Check before you save', look, action: 'Confirm' }))) throw new Declined();
    return await withLastLook(send, look.token);
  } finally {
    if (showsProgress()) useOpenQuestion.getState().answer?.(false);
  }
}
