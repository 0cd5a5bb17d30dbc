import { showDone, showError } from '@/lib/notices';
import type { LocalNotifications } from './notifications.types';

const nothing = async () => {};

// A closed page can't be woken without a push service, so a browser shows notices in the page and sets no reminders.
export const notifications: LocalNotifications = {
  askPermission: nothing,
  show: async ({ title, subject }) => (subject.kind === 'outbox' ? showError(new Error(title)) : showDone(title)),
  setReminders: nothing,
  clear: nothing,
  onTap: () => nothing,
};
