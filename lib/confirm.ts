import { create } from 'zustand';

export interface Question {
  title: string;
  message: string;
  action: string;
  declining?: string;
  destructive?: boolean;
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
    title: 'Discard your changes?',
    message: 'What you entered has not been saved.',
    action: 'Discard',
    declining: 'Keep editing',
    destructive: true,
  });
