// A browser sets no reminders.
export const askOnceForExactAlarms = async () => false;
