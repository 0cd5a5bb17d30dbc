import { type Effect, type LastLook, surprise } from '@/shared/contract/preview';
import type { Minute } from '@/shared/company-time';
import { presentQuestion, type Question } from '@/shared/question-wording';
import type { Tally } from './tally';

/** Within this time, a confirmation is measured as at the minute of the last look. */
const LAST_LOOK_MIN = 15;

// A token is the minute of its measuring, a dot, and the digest of the write, its effect and its questions.

export function minuteToMeasureAt(now: Minute, token = '') {
  const seenAt = Number.parseInt(token);
  return seenAt <= now && seenAt >= now - LAST_LOOK_MIN ? seenAt : now;
}

export const isAgreedTo = ({ digest }: Tally, token: string | undefined) => token?.split('.')[1] === digest;

export function lastLookAt(tally: Tally, effect: Effect | null, agreed: string | undefined): LastLook {
  const changed: Question[] = agreed && !isAgreedTo(tally, agreed) ? [['effect_changed']] : [];
  const unlisted: Question[] = tally.unlistedQuestions ? [['more_questions', tally.unlistedQuestions]] : [];
  const surprises = surprise.options.flatMap((kind): Question[] => {
    const count = tally.surprised[kind];
    return count ? [[kind, count]] : [];
  });
  return {
    questions: [
      ...changed.map(presentQuestion),
      ...tally.questions,
      ...[...unlisted, ...surprises].map(presentQuestion),
    ],
    effect,
    token: `${tally.asOf}.${tally.digest}`,
  };
}
