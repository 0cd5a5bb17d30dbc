import type { Message } from '@/shared/api/messages';

/** What a tap on a message or a notification opens. */
export interface Subject {
  kind: Message['kind'] | 'outbox' | 'shift';
  subjectId?: string | null;
  /** Which message it is, where its kind leaves the screen open. */
  key?: Message['key'];
}

export interface Notice {
  title: string;
  body: string;
  subject: Subject;
}

export interface Reminder extends Omit<Notice, 'subject'> {
  at: number;
}

/** Made on the device itself. None of these throws, since the app works without them. */
export interface LocalNotifications {
  askPermission(): Promise<void>;
  show(notice: Notice): Promise<void>;
  /** Replaces those that were set before. */
  setReminders(reminders: Reminder[]): Promise<void>;
  /** Removes all that are set or showing. */
  clear(): Promise<void>;
  /** Includes the tap that started the app. Gives the function that stops listening. */
  onTap(open: (subject: Subject) => void): () => void;
}
