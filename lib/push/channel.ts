import { notifications } from '@/lib/device/notifications';
import type { Message } from '@/shared/api/messages';

export type PushMessage = Pick<Message, 'kind' | 'subjectId' | 'title' | 'body'> & Partial<Pick<Message, 'key'>>;
type Handler = (message: PushMessage) => void;

/** How news reaches the app. Each method gives the function that undoes it. */
export interface PushChannel {
  /** Starts delivery for the employee who is signed in. */
  register(): () => void;
  onMessage(handler: Handler): () => void;
}

/** The handlers of one channel. */
export function messageHandlers() {
  const handlers = new Set<Handler>();
  return {
    emit: (message: PushMessage) => handlers.forEach((handler) => handler(message)),
    onMessage(handler: Handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
  };
}

export const showMessage = ({ title, body, kind, subjectId, key }: PushMessage) =>
  notifications.show({ title, body, subject: { kind, subjectId, key } });
