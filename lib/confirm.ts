import { create } from 'zustand';
import type { Progress } from '@/shared/contract/follow-job';
import type { LastLook } from '@/shared/contract/preview';
import { t } from '@/shared/translate';

export interface Question {
  title: string;
  message?: string;
  /** What a write would do, or how much of that has been worked out. */
  look?: LastLook;
  progress?: Progress;
  /** Without one, it can only be declined. */
  action?: string;
  declining?: string;
  destructive?: boolean;
}

/** Ends work that the person chose not to go on with. It is no failure, so nothing shows it. */
export class Declined extends Error {
  constructor() {
    super(t('Nothing was saved.'));
  }
}

export const useOpenQuestion = create<{ question?: Question; answer?: (agreed: boolean) => void }>(() => ({}));

/** Asks in the app's own dialog, because `Alert.alert` shows nothing in a browser. */
export function confirm(question: Question): Promise<boolean> {
  useOpenQuestion.getState().answer?.(false);
  return new Promise((resolve) => {
    const answer = (agreed: boolean) => {
      useOpenQuestion.setState({}, true);
      resolve(agreed);
    };
    useOpenQuestion.setState({ question, answer });
  });
}

export const confirmDiscard = () =>
  confirm({
    title: t('Discard your changes?'),
    message: t('What you entered has not been saved.'),
    action: t('Discard'),
    declining: t('Keep editing'),
    destructive: true,
  });
